import { useMutation } from '@tanstack/react-query';

import { saveProfile } from '../../api/ownProfile';
import { queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import { storeOwnProfile } from '../../api/useCurrentUser';
import { clearSetupDraft } from './store';

const PROFILE_TAB_KEYS = [
  queryKeys.me,
  queryKeys.availability,
  queryKeys.posts,
  queryKeys.subscription,
];
// These show the member's own nickname and photo.
const DEPENDENT_KEYS = [queryKeys.posts, queryKeys.profiles];

function invalidateKeys(keys) {
  return Promise.all(keys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

export function useSaveProfile() {
  return useMutation({
    mutationFn: saveProfile,
    onSuccess: async (profile) => {
      clearSetupDraft();
      await storeOwnProfile(profile);
      invalidateKeys(DEPENDENT_KEYS);
      // A refetch would keep the top cards, which were ranked by the previous prefecture and level.
      queryClient.resetQueries({ queryKey: queryKeys.candidates });
    },
    meta: { hasErrorToast: false },
  });
}

/** Refetches everything that the Profile tab shows. */
export function refetchOwnProfile() {
  return invalidateKeys(PROFILE_TAB_KEYS);
}
