import { useEffect } from 'react';

import { usePlatform } from '../platform';
import { useIsOffline } from '../store/connectivityStore';
import { saveQueryCache } from './queryClient';

/**
 * Saves the query cache without delay when the account of `userId` has loaded and when connectivity
 * changes. An app that ends just afterwards can then still start offline.
 */
export function useQueryCacheCheckpoints(userId) {
  const { config, crashReporter } = usePlatform();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (userId) {
      saveQueryCache(config.version).catch((error) => crashReporter.reportError(error));
    }
  }, [config, crashReporter, isOffline, userId]);
}
