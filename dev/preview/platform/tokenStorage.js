import { TOKENS_KEY } from '../storageKeys';

/** @type {import('../../../src/platform/types').TokenStorage} */
export const tokenStorage = {
  loadTokens: async () => JSON.parse(localStorage.getItem(TOKENS_KEY)),
  saveTokens: async (tokens) => localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
  clearTokens: async () => localStorage.removeItem(TOKENS_KEY),
};
