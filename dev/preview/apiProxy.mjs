export const PREVIEW_PATH = '/preview/';

/** Returns Vite's proxy option that forwards every other path to the API, on the same origin. */
export function createApiProxy(apiPort) {
  return { [`^(?!${PREVIEW_PATH}|/$)`]: { target: `http://127.0.0.1:${apiPort}`, ws: true } };
}
