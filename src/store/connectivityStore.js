import { create } from 'zustand';

export const useConnectivityStore = create(() => ({
  /** The last report of the platform's network status adapter. */
  hasNetwork: true,
  /** False from a request that the server did not answer until the next successful request. */
  isServerResponding: true,
}));

export function selectIsOffline({ hasNetwork, isServerResponding }) {
  return !hasNetwork || !isServerResponding;
}

/** @returns {boolean} Whether the Offline bar is shown. */
export function useIsOffline() {
  return useConnectivityStore(selectIsOffline);
}
