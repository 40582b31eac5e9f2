import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';

import { queryClient } from '../api/queryClient';
import { persistOptions } from '../api/queryPersistence';
import { LaunchScreen } from '../navigation/LaunchScreen';
import { usePlatform } from '../platform';
import { useSessionStore } from '../store/sessionStore';
import { useConnectivity } from './useConnectivity';
import { useSessionLifecycle } from './useSessionLifecycle';

/** Restores the session, and only then the query cache, which a launch without tokens deletes. */
export function SessionProvider({ children }) {
  const { version } = usePlatform().config;
  const isRestoring = useSessionStore((state) => state.status === 'restoring');

  useSessionLifecycle();
  useConnectivity();

  if (isRestoring) {
    return <LaunchScreen />;
  }
  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={{ ...persistOptions, buster: version }}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
