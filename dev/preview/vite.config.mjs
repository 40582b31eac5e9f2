import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

import { API_PORT, PREVIEW_PORT } from '../ports.mjs';
import { createApiProxy, PREVIEW_PATH } from './apiProxy.mjs';
import { workletsPlugin } from './workletsPlugin.mjs';

// Libraries publish their browser implementations as `.web.js` files, and some publish JSX in `.js`.
const extensions = [
  '.web.js',
  '.web.jsx',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.jsx',
  '.ts',
  '.tsx',
  '.json',
];
const moduleTypes = { '.js': 'jsx' };

export default defineConfig({
  root: import.meta.dirname,
  base: PREVIEW_PATH,
  plugins: [workletsPlugin, react()],
  define: { __DEV__: 'true', global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: {
    rolldownOptions: { moduleTypes, plugins: [workletsPlugin], resolve: { extensions } },
  },
  build: { rolldownOptions: { moduleTypes } },
  server: { port: PREVIEW_PORT, strictPort: true, proxy: createApiProxy(API_PORT) },
});
