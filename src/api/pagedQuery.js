import { useInfiniteQuery } from '@tanstack/react-query';

/** Returns the items of all pages. Data without pages has none. */
export function getPageItems(data) {
  return data?.pages?.flatMap((page) => page.items) ?? [];
}

/**
 * `useInfiniteQuery` for a route that returns `{items, nextCursor}`. The result's `data` is the
 * items of all loaded pages. Further options pass through.
 *
 * @param {object} options
 * @param {import('@tanstack/react-query').QueryKey} options.queryKey
 * @param {(page: {cursor: string | null, signal: AbortSignal}) => Promise<object>} options.fetchPage
 */
export function usePagedQuery({ fetchPage, ...options }) {
  return useInfiniteQuery({
    queryFn: ({ pageParam, signal }) => fetchPage({ cursor: pageParam, signal }),
    initialPageParam: null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: getPageItems,
    ...options,
  });
}

/**
 * Builds an updater for `setQueryData` or `setQueriesData` that passes the items of each page
 * through `updateItems`. Data without pages stays unchanged.
 */
export function buildPagesUpdater(updateItems) {
  return (data) =>
    data?.pages && {
      ...data,
      pages: data.pages.map((page) => ({ ...page, items: updateItems(page.items) })),
    };
}
