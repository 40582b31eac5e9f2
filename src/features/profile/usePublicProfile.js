import { useQuery } from '@tanstack/react-query';

import { removePostsByAuthor } from '../../api/postLists';
import { findListedProfile, removeListedProfile } from '../../api/profileLists';
import { fetchPublicProfile } from '../../api/publicProfiles';
import { queryKeys } from '../../api/queryKeys';

// An error would leave the previous profile in the cache, where it stays readable offline.
async function fetchProfileOrNull(userId, { signal }) {
  try {
    return await fetchPublicProfile(userId, { signal });
  } catch (error) {
    if (error.code !== 'member_not_found') {
      throw error;
    }
    await Promise.all([removeListedProfile(userId), removePostsByAuthor(userId)]);
    return null;
  }
}

/**
 * `data` is null when the viewer may not see the member. It starts from the row of a cached list,
 * so that a profile opens at once, also offline.
 */
export function usePublicProfile(userId) {
  return useQuery({
    queryKey: [...queryKeys.profiles, userId],
    queryFn: ({ signal }) => fetchProfileOrNull(userId, { signal }),
    initialData: () => findListedProfile(userId),
    staleTime: 0,
  });
}
