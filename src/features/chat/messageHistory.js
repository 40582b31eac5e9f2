/**
 * The cached messages of each match: pages of consecutive sequence numbers, newest first. Messages
 * never change, so a refetch starts at the last cached one.
 */
import { fetchMessages } from '../../api/matches';
import { getPageItems } from '../../api/pagedQuery';
import { queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';

const PAGE_SIZE = 50;
// New messages extend the first page. The limit keeps the stored cache small.
const MAX_PAGE_SIZE = 200;

function getQueryKey(matchId) {
  return [...queryKeys.messages, matchId];
}

function getLastSequence(history) {
  return history.pages[0].items[0]?.sequence ?? 0;
}

/** A copy from before the member's verification has no body, and does not count. */
export function isMessageCached({ matchId, id, body }) {
  const latestMessages = queryClient.getQueryData(getQueryKey(matchId))?.pages[0].items ?? [];
  return latestMessages.some((message) => message.id === id && message.body === body);
}

function findReusablePage(matchId, cursor) {
  const history = queryClient.getQueryData(getQueryKey(matchId));
  const page = history?.pages[history.pageParams.indexOf(cursor)];
  // A body is null until the member is verified.
  const isReusable =
    page && page.items.length <= MAX_PAGE_SIZE && page.items.every(({ body }) => body !== null);
  return isReusable ? page : null;
}

/** Extends `firstPage` with the messages after it. If those fill a page, they replace it. */
async function fetchMissedMessages(matchId, firstPage, signal) {
  const [lastMessage, ...earlierMessages] = firstPage.items;
  // Fetch `lastMessage` again: a server that was restored from a backup reuses sequence numbers.
  const afterSequence = lastMessage ? lastMessage.sequence - 1 : 0;
  const items = [];
  let cursor = null;
  do {
    const page = await fetchMessages(matchId, { cursor, afterSequence, limit: PAGE_SIZE, signal });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor && items.length < MAX_PAGE_SIZE);

  if (cursor) {
    return { items, nextCursor: cursor };
  }
  if (lastMessage && lastMessage.id !== items.at(-1)?.id) {
    return fetchMessages(matchId, { limit: PAGE_SIZE, signal });
  }
  return { ...firstPage, items: [...items, ...earlierMessages] };
}

function loadPage(matchId, cursor, signal) {
  const cachedPage = findReusablePage(matchId, cursor);
  if (!cachedPage) {
    return fetchMessages(matchId, { cursor, limit: PAGE_SIZE, signal });
  }
  return cursor ? cachedPage : fetchMissedMessages(matchId, cachedPage, signal);
}

function selectOldestFirst(history) {
  return getPageItems(history).reverse();
}

export function buildHistoryOptions(matchId) {
  return {
    queryKey: getQueryKey(matchId),
    queryFn: ({ pageParam, signal }) => loadPage(matchId, pageParam, signal),
    initialPageParam: null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: selectOldestFirst,
    staleTime: 0,
  };
}

export async function prefetchHistory({ id, lastMessage }) {
  if (lastMessage && !isMessageCached(lastMessage)) {
    await queryClient.prefetchInfiniteQuery(buildHistoryOptions(id));
  }
}

function appendIfConsecutive(message) {
  queryClient.setQueryData(getQueryKey(message.matchId), (history) => {
    if (!history || message.sequence !== getLastSequence(history) + 1) {
      return undefined;
    }
    const [firstPage, ...olderPages] = history.pages;
    const items = [message, ...firstPage.items];
    return { ...history, pages: [{ ...firstPage, items }, ...olderPages] };
  });
}

/** Adds a stored message to its history. A repeat changes nothing, and a gap causes a refetch. */
export async function addToHistory(message) {
  const queryKey = getQueryKey(message.matchId);
  appendIfConsecutive(message);

  // Wait for a fetch in progress: its result replaces the history, and can predate the message.
  await queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' }, { cancelRefetch: false });
  appendIfConsecutive(message);

  if (!isMessageCached(message)) {
    await queryClient.invalidateQueries({ queryKey });
  }
}
