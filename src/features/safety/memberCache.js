/** Edits every cached query that can show another member. */
import { buildPagesUpdater } from '../../api/pagedQuery';
import { getCachedItems, queryClient, reloadQueries } from '../../api/queryClient';
import { matchKeys, queryKeys, roundKeys } from '../../api/queryKeys';

const MEMBER_QUERY_KEYS = [
  queryKeys.candidates,
  queryKeys.likes,
  queryKeys.matches,
  queryKeys.posts,
  queryKeys.profiles,
  queryKeys.rounds,
];

function filterPagedLists(queryKey, shouldKeep) {
  queryClient.setQueriesData(
    { queryKey },
    buildPagesUpdater((items) => items.filter(shouldKeep)),
  );
}

function findCachedMatch(partnerId) {
  const openedMatches = queryClient
    .getQueriesData({ queryKey: matchKeys.details })
    .map(([, match]) => match);
  return [...openedMatches, ...getCachedItems(matchKeys.lists)].find(
    (match) => match?.partner.userId === partnerId,
  );
}

function removeConversation(partnerId) {
  const match = findCachedMatch(partnerId);
  if (match) {
    queryClient.removeQueries({ queryKey: [...matchKeys.details, match.id] });
    queryClient.removeQueries({ queryKey: [...queryKeys.messages, match.id] });
  }
}

export function reloadMemberQueries() {
  MEMBER_QUERY_KEYS.forEach((queryKey) => reloadQueries(queryKey));
}

/** Invalidation alone would leave `userId` in the lists that are inactive or fail to refetch. */
export async function removeCachedMember(userId) {
  // The response of a fetch in progress can still contain the member.
  await Promise.all(MEMBER_QUERY_KEYS.map((queryKey) => queryClient.cancelQueries({ queryKey })));

  const isOtherMember = (member) => member.userId !== userId;
  removeConversation(userId);
  filterPagedLists(queryKeys.candidates, isOtherMember);
  filterPagedLists(queryKeys.likes, isOtherMember);
  filterPagedLists(queryKeys.matches, (match) => isOtherMember(match.partner));
  filterPagedLists(queryKeys.posts, (post) => isOtherMember(post.author));
  queryClient.setQueryData(roundKeys.upcoming, (rounds) =>
    rounds?.filter((round) => isOtherMember(round.partner)),
  );
  queryClient.setQueryData([...queryKeys.profiles, userId], null);
}
