import { useEffect } from 'react';

import { setApiUrl } from '../api/httpClient';
import { clearQueryCache } from '../api/queryClient';
import { usePlatform } from '../platform';
import { persistTokens, restoreSession } from '../store/sessionPersistence';
import { onSignOut } from '../store/sessionStore';

/** Restores the session at launch, stores its tokens, and clears the device's caches at its end. */
export function useSessionLifecycle() {
  const platform = usePlatform();

  useEffect(() => {
    setApiUrl(platform.config.apiUrl);
    const unsubscribers = [
      persistTokens(platform),
      onSignOut(clearQueryCache),
      onSignOut(() => platform.imageCache.clearImages()),
      onSignOut(() => platform.localNotifications.clearNotifications()),
    ];
    restoreSession(platform);
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [platform]);
}
