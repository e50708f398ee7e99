import path from 'node:path';

export const DEV_DIRECTORY = path.resolve(__dirname, '..');
export const PROJECT_DIRECTORY = path.dirname(DEV_DIRECTORY);
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');
export const VITE_CONFIG_PATH = path.join(
  DEV_DIRECTORY,
  'preview/vite.config.mts',
);
