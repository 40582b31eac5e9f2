import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { checkHealth } from '../api/httpClient';
import { reconnectSocket } from '../api/socketClient';
import { usePlatform } from '../platform';
import { useConnectivityStore, useIsOffline } from '../store/connectivityStore';

const HEALTH_CHECK_INTERVAL_MS = 5_000;

/** Tracks the network and the app state, and resumes queries and the socket when either returns. */
export function useConnectivity() {
  const { networkStatus } = usePlatform();
  const isOffline = useIsOffline();
  const isAwaitingServer = useConnectivityStore(
    (state) => state.hasNetwork && !state.isServerResponding,
  );

  useEffect(
    () =>
      networkStatus.onChange((hasNetwork) => {
        if (hasNetwork !== useConnectivityStore.getState().hasNetwork) {
          useConnectivityStore.setState({ hasNetwork, isServerResponding: hasNetwork });
        }
      }),
    [networkStatus],
  );

  useEffect(() => {
    onlineManager.setOnline(!isOffline);
  }, [isOffline]);

  useEffect(() => {
    if (!isAwaitingServer) {
      return undefined;
    }
    const timer = setInterval(checkHealth, HEALTH_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isAwaitingServer]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      const isActive = appState === 'active';
      focusManager.setFocused(isActive);
      if (isActive) {
        networkStatus.refreshStatus();
        reconnectSocket();
      }
    });
    return () => subscription.remove();
  }, [networkStatus]);
}
