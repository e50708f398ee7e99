import path from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const root = import.meta.dirname;
// React Native libraries publish their browser implementations as `.web.js`.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

export default defineConfig(({ mode }) => ({
  root,
  appType: 'mpa',
  logLevel: 'warn',
  clearScreen: false,
  plugins: [react()],
  // Globals that Metro defines.
  define: { __DEV__: String(mode !== 'production'), global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  server: { host: '127.0.0.1', strictPort: true },
  build: {
    outDir: 'build',
    emptyOutDir: true,
    // The app is one bundle, as it is on a phone.
    chunkSizeWarningLimit: 2000,
    rolldownOptions: {
      input: [path.join(root, 'index.html'), path.join(root, 'app.html')],
    },
  },
}));
