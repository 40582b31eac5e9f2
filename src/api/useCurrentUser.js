import { useQuery } from '@tanstack/react-query';

import { useSessionStore } from '../store/sessionStore';
import { httpClient } from './httpClient';
import { queryClient } from './queryClient';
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

export async function storeOwnProfile(profile) {
  // A response to an earlier `GET /me` would restore the previous profile.
  await queryClient.cancelQueries({ queryKey: queryKeys.me });
  queryClient.setQueryData(queryKeys.me, (user) => user && { ...user, profile });
}
