import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

import { pdfPrintPlugin } from '../standIns/pdfPrintPlugin';

// Third-party packages ship their browser implementations as `.web.*` files, some with JSX in `.js`.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.mjs', '.js', '.tsx', '.ts', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [react(), pdfPrintPlugin()],
  define: {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode === 'development'),
    'import.meta.env.API_URL': JSON.stringify(process.env.API_URL ?? 'http://localhost:8000'),
  },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: {
    minify: mode === 'production',
    reportCompressedSize: false,
    rolldownOptions: { moduleTypes },
  },
  clearScreen: false,
}));
