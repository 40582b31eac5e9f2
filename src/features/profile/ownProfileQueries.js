import { useMutation, useQueryClient } from '@tanstack/react-query';

import { saveProfile } from '../../api/ownProfile';
import { queryKeys } from '../../api/queryKeys';
import { clearSetupDraft } from './store';

const PROFILE_TAB_KEYS = [
  queryKeys.me,
  queryKeys.availability,
  queryKeys.posts,
  queryKeys.subscription,
];
// These show the member's own nickname and photo.
const DEPENDENT_KEYS = [queryKeys.posts, queryKeys.profiles];

function invalidateKeys(queryClient, keys) {
  return Promise.all(keys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

export function useSaveProfile() {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: saveProfile,
    onSuccess: async (profile) => {
      clearSetupDraft();
      // A response to an earlier `GET /me` would restore the previous profile.
      await queryClient.cancelQueries({ queryKey: queryKeys.me });
      queryClient.setQueryData(queryKeys.me, (user) => user && { ...user, profile });
      invalidateKeys(queryClient, DEPENDENT_KEYS);
      // A refetch would keep the top cards, which were ranked by the previous prefecture and level.
      queryClient.resetQueries({ queryKey: queryKeys.candidates });
    },
    meta: { hasErrorToast: false },
  });
}

/** Returns a function that refetches everything that the Profile tab shows. */
export function useRefetchOwnProfile() {
  const queryClient = useQueryClient();
  return () => invalidateKeys(queryClient, PROFILE_TAB_KEYS);
}
