import { useEffect } from 'react';

import { usePlatform } from '../platform';
import { useConnectivityStore } from '../store/connectivityStore';
import { reloadQueries } from './queryClient';
import { openSocket } from './socketClient';
import { useSocketEvent } from './useSocketEvent';

/** Holds the socket open while the component is mounted and the device has a network. */
export function useSocketConnection() {
  const { apiUrl } = usePlatform().config;
  const hasNetwork = useConnectivityStore((state) => state.hasNetwork);

  useEffect(() => (hasNetwork ? openSocket(apiUrl) : undefined), [apiUrl, hasNetwork]);

  // The server does not replay the events that it emitted before this connection.
  useSocketEvent('connect', () => reloadQueries());
  // Verification and subscription changes alter what almost every route returns.
  useSocketEvent('account:updated', () => reloadQueries());
}
