import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { queryKeys } from '../../api/queryKeys';
import { useCurrentUser } from '../../api/useCurrentUser';
import { useSocketEvent } from '../../api/useSocketEvent';
import { useIsOffline } from '../../store/connectivityStore';
import { addToHistory, prefetchHistory } from './messageHistory';
import { matchKeys, useMatchList } from './queries';
import { useOutboxLifecycle } from './useOutboxLifecycle';

const PREFETCHED_CONVERSATION_COUNT = 8;

/** Caches the latest conversations, so that they can be read offline without an earlier visit. */
function useConversationPrefetch() {
  const { data: matches } = useMatchList('conversations');
  const isOffline = useIsOffline();

  useEffect(() => {
    if (matches && !isOffline) {
      matches.slice(0, PREFETCHED_CONVERSATION_COUNT).forEach(prefetchHistory);
    }
  }, [isOffline, matches]);
}

export function useChatEvents() {
  const queryClient = useQueryClient();
  const userId = useCurrentUser().id;

  useOutboxLifecycle();
  useConversationPrefetch();

  async function reloadQueries(queryKey) {
    // Invalidation alone keeps a first fetch in progress, whose result can predate the event.
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
  }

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
