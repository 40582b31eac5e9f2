import { useEffect, useState } from 'react';

const PRELOADED_MESSAGE_COUNT = 15;

/**
 * Loads older pages while few messages remain above the visible ones. Unlike `onStartReached`,
 * which fires once, this resumes after a catch-up has delayed or canceled the fetch.
 *
 * @returns {Function} The list's `onViewableItemsChanged` handler.
 */
export function useOlderMessages(historyQuery) {
  const { data, hasNextPage, isFetching, isFetchNextPageError, fetchNextPage } = historyQuery;
  const [approachedMessageId, setApproachedMessageId] = useState(null);
  const oldestMessageId = data?.[0]?.id;
  const shouldFetch =
    approachedMessageId === oldestMessageId && !isFetching && !isFetchNextPageError;

  useEffect(() => {
    if (shouldFetch) {
      fetchNextPage();
    }
  }, [fetchNextPage, shouldFetch]);

  return ({ viewableItems }) => {
    if (hasNextPage && viewableItems[0]?.index < PRELOADED_MESSAGE_COUNT) {
      setApproachedMessageId(oldestMessageId);
    }
  };
}
