import { useEffect } from 'react';

import { reloadQueries } from '../../api/queryClient';
import { matchKeys, queryKeys } from '../../api/queryKeys';
import { useCurrentUser } from '../../api/useCurrentUser';
import { useSocketEvent } from '../../api/useSocketEvent';
import { useIsOffline } from '../../store/connectivityStore';
import { addToHistory, prefetchHistory } from './messageHistory';
import { useMatchList } from './queries';
import { useOutboxLifecycle } from './useOutboxLifecycle';

const PREFETCHED_CONVERSATION_COUNT = 8;

/** Caches both lists and the latest conversations, so that they open offline without a visit. */
function useMatchPrefetch() {
  useMatchList('new');
  const { data: matches } = useMatchList('conversations');
  const isOffline = useIsOffline();

  useEffect(() => {
    if (matches && !isOffline) {
      matches.slice(0, PREFETCHED_CONVERSATION_COUNT).forEach(prefetchHistory);
    }
  }, [isOffline, matches]);
}

export function useChatEvents() {
  const userId = useCurrentUser().id;

  useOutboxLifecycle();
  useMatchPrefetch();

  useSocketEvent('match:new', () => reloadQueries(queryKeys.matches));
  useSocketEvent('match:closed', () => reloadQueries(queryKeys.matches));

  useSocketEvent('message:new', (message) => {
    addToHistory(message);
    reloadQueries([...matchKeys.lists, 'conversations']);
    if (message.sequence === 1) {
      reloadQueries([...matchKeys.lists, 'new']);
    }
    if (message.senderId !== userId) {
      reloadQueries(matchKeys.unreadCount);
    }
  });

  useSocketEvent('message:read', ({ matchId, readerId }) => {
    reloadQueries([...matchKeys.details, matchId]);
    if (readerId === userId) {
      reloadQueries([...matchKeys.lists, 'conversations']);
      reloadQueries(matchKeys.unreadCount);
    }
  });
}
