import { useQuery } from '@tanstack/react-query';

import { useSessionStore } from '../store/sessionStore';
import { httpClient } from './httpClient';
import { queryKeys } from './queryKeys';

/** @returns {Promise<import('./schema').components['schemas']['Account']>} */
function fetchCurrentUser() {
  return httpClient.get('/me');
}

/** The query of `GET /me`, for the navigator that waits for it. Features use `useCurrentUser`. */
export function useCurrentUserQuery() {
  const isSignedIn = useSessionStore((state) => state.status === 'signed_in');

  return useQuery({ queryKey: queryKeys.me, queryFn: fetchCurrentUser, enabled: isSignedIn });
}

/**
 * Returns the signed-in user. It is loaded before any signed-in screen mounts, and its `profile`
 * is null only in Profile Setup.
 */
export function useCurrentUser() {
  return useCurrentUserQuery().data;
}
