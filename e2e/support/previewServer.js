import path from 'node:path';

import { build, preview } from 'vite';

import { createApiProxy, PREVIEW_PATH } from '../../dev/preview/apiProxy.mjs';

function getBuildDirectory() {
  return path.join(process.env.E2E_TEMPORARY_DIRECTORY, 'preview');
}

/** A build loads faster than Vite's development server, and a saved file does not reload it. */
export async function buildPreview() {
  // Only React's development build reports invalid props and keys, and those reports fail a test.
  process.env.NODE_ENV = 'development';
  await build({
    configFile: path.join(__dirname, '../../dev/preview/vite.config.mjs'),
    mode: 'development',
    logLevel: 'error',
    build: { outDir: getBuildDirectory(), minify: false, reportCompressedSize: false },
  });
}

/** Serves the build on a free port, with a proxy to the API on `apiPort`. */
export function startPreviewServer(apiPort) {
  return preview({
    configFile: false,
    base: PREVIEW_PATH,
    logLevel: 'silent',
    build: { outDir: getBuildDirectory() },
    preview: { host: '127.0.0.1', port: 0, proxy: createApiProxy(apiPort) },
  });
}
