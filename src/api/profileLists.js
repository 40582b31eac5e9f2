/** Reads and edits the cached lists of public profiles: candidates and likes. */
import { buildPagesUpdater, getPageItems } from './pagedQuery';
import { applyConfirmedChange, getCachedItems, queryClient } from './queryClient';
import { queryKeys } from './queryKeys';

const LIST_KEYS = [queryKeys.candidates, queryKeys.likes];

export function findListedProfile(userId) {
  return LIST_KEYS.flatMap(getCachedItems).find((profile) => profile.userId === userId);
}

/** Returns the query key of each cached list of candidates that contains `userId`. */
export function findDeckKeys(userId) {
  return queryClient
    .getQueriesData({ queryKey: queryKeys.candidates })
    .filter(([, list]) => getPageItems(list).some((profile) => profile.userId === userId))
    .map(([queryKey]) => queryKey);
}

export async function removeListedProfile(userId) {
  const updater = buildPagesUpdater((items) => items.filter((item) => item.userId !== userId));
  await Promise.all(LIST_KEYS.map((queryKey) => applyConfirmedChange(queryKey, updater)));
}
