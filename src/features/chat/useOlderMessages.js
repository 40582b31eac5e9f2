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
  const [firstVisibleSequence, setFirstVisibleSequence] = useState(Infinity);
  const isNearStart =
    hasNextPage && firstVisibleSequence - data[0].sequence < PRELOADED_MESSAGE_COUNT;
  const shouldFetch = isNearStart && !isFetching && !isFetchNextPageError;

  useEffect(() => {
    if (shouldFetch) {
      fetchNextPage();
    }
  }, [data, fetchNextPage, shouldFetch]);

  return ({ viewableItems }) =>
    setFirstVisibleSequence(viewableItems[0]?.item?.message.sequence ?? Infinity);
}
