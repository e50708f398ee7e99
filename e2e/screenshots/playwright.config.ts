import { defineConfig } from '@playwright/test';
import { baseConfig } from '../support/base-config';

const COLOR_SCHEMES = ['dark', 'light'] as const;
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

export default defineConfig(baseConfig, {
  testMatch: '*.screens.ts',
  use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
  projects: COLOR_SCHEMES.flatMap(colorScheme =>
    VIEWPORTS.map(viewport => ({
      name: `${colorScheme}-${viewport.width}`,
      use: { colorScheme, viewport },
    })),
  ),
});
