import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { registerPushToken } from '../../api/notifications';
import { reloadQueries } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import { usePlatform } from '../../platform';
import { useIsOffline } from '../../store/connectivityStore';
import { useSessionStore } from '../../store/sessionStore';
import { usePermissionStore } from './store';

/** Returns the device's push token: null without permission, and undefined until it is known. */
function usePushToken() {
  const { push } = usePlatform();
  const isSignedIn = useSessionStore((state) => state.status === 'signed_in');

  return useQuery({
    queryKey: queryKeys.pushToken,
    queryFn: () => push.getToken(),
    enabled: isSignedIn && push.isAvailable,
    // Each return to the foreground refetches: the system settings can change the permission.
    staleTime: 0,
  }).data;
}

/** @returns {'unavailable' | 'unknown' | 'granted' | 'not_requested' | 'denied'} */
export function usePushStatus() {
  const { push } = usePlatform();
  const token = usePushToken();
  const isPermissionRequested = usePermissionStore((state) => state.isPermissionRequested);

  if (!push.isAvailable) {
    return 'unavailable';
  }
  if (token === null) {
    return isPermissionRequested ? 'denied' : 'not_requested';
  }
  return token ? 'granted' : 'unknown';
}

export function useRequestPushPermission() {
  const { push } = usePlatform();

  return useMutation({
    mutationFn: () => push.requestPermission(),
    onSuccess: async () => {
      await reloadQueries(queryKeys.pushToken);
      usePermissionStore.setState({ isPermissionRequested: true });
    },
  });
}

/**
 * Registers the device's token at sign-in, which takes it from the device's previous member. It
 * registers again in a new language, and after an outage, in which a registration can have failed.
 */
export function usePushRegistration() {
  const token = usePushToken();
  const { language } = useTranslation().i18n;
  const isOffline = useIsOffline();
  const sessionId = useSessionStore((state) => state.tokens && state.sessionId);
  const { mutate: registerToken } = useMutation({
    mutationFn: registerPushToken,
    retry: 2,
    scope: { id: 'pushToken' },
    meta: { hasErrorToast: false },
  });

  useEffect(() => {
    if (token && sessionId && !isOffline) {
      registerToken(token);
    }
  }, [isOffline, language, registerToken, sessionId, token]);
}
