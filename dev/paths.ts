import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
export const VITE_PATH = path.join(PROJECT_DIRECTORY, 'node_modules/vite/bin/vite.js');
export const VITE_CONFIG_PATH = path.join(PROJECT_DIRECTORY, 'dev/preview/vite.config.mts');
export const BYTECODE_CACHE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules/.cache/python');
