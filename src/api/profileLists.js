/** Reads and edits the cached lists of public profiles: candidates and likes. */
import { buildPagesUpdater } from './pagedQuery';
import { applyConfirmedChange, queryClient } from './queryClient';
import { queryKeys } from './queryKeys';

const LIST_KEYS = [queryKeys.candidates, queryKeys.likes];

function findProfileInList(list, userId) {
  return list?.pages?.flatMap((page) => page.items).find((profile) => profile.userId === userId);
}

export function findListedProfile(userId) {
  return LIST_KEYS.flatMap((queryKey) => queryClient.getQueriesData({ queryKey }))
    .map(([, list]) => findProfileInList(list, userId))
    .find(Boolean);
}

/** Returns the query key of each cached list of candidates that contains `userId`. */
export function findDeckKeys(userId) {
  return queryClient
    .getQueriesData({ queryKey: queryKeys.candidates })
    .filter(([, list]) => findProfileInList(list, userId))
    .map(([queryKey]) => queryKey);
}

export async function removeListedProfile(userId) {
  const updater = buildPagesUpdater((items) => items.filter((item) => item.userId !== userId));
  await Promise.all(LIST_KEYS.map((queryKey) => applyConfirmedChange(queryKey, updater)));
}
