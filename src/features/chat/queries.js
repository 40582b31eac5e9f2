import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { fetchMatch, fetchMatches, fetchUnreadCount } from '../../api/matches';
import { usePagedQuery } from '../../api/pagedQuery';
import { getCachedItems, queryClient } from '../../api/queryClient';
import { matchKeys } from '../../api/queryKeys';
import { buildHistoryOptions } from './messageHistory';
import { useOutboxStore } from './store';

/** Keeps the conversations that are not open as current as their rows, for a later offline visit. */
function updateInactiveDetails(page) {
  for (const match of page.items) {
    queryClient.setQueriesData(
      { queryKey: [...matchKeys.details, match.id], type: 'inactive' },
      match,
    );
  }
  return page;
}

/** @param {'new' | 'conversations' | 'unacknowledged'} category */
export function useMatchList(category) {
  return usePagedQuery({
    queryKey: [...matchKeys.lists, category],
    fetchPage: (page) => fetchMatches(category, page).then(updateInactiveDetails),
  });
}

function findListedMatch(matchId) {
  return getCachedItems(matchKeys.lists).find((match) => match.id === matchId);
}

/** Starts from the row of a cached list, so that a conversation opens at once, also offline. */
export function useMatch(matchId) {
  return useQuery({
    queryKey: [...matchKeys.details, matchId],
    queryFn: () => fetchMatch(matchId),
    initialData: () => findListedMatch(matchId),
    staleTime: 0,
  });
}

/** `data` is the loaded messages, oldest first. The next page has older ones. */
export function useMessageHistory(matchId) {
  return useInfiniteQuery(buildHistoryOptions(matchId));
}

export function useUnreadMessageCount() {
  const { data } = useQuery({ queryKey: matchKeys.unreadCount, queryFn: fetchUnreadCount });
  return data?.unreadCount ?? 0;
}

/** Counts the messages that a voluntary sign-out would discard. */
export function useUnsentMessageCount() {
  return useOutboxStore((state) => state.messages.length);
}
