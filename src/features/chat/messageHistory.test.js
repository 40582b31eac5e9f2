import { InfiniteQueryObserver } from '@tanstack/react-query';

import { queryClient } from '../../api/queryClient';
import { fakeApi } from '../../testing';
import { addToHistory, buildHistoryOptions, prefetchHistory } from './messageHistory';
import { serveConversation, storeNumberedMessages } from './testing';

const MESSAGES_ROUTE = 'GET /matches/:matchId/messages';

async function observeHistory(storedMessageCount) {
  const server = serveConversation();
  storeNumberedMessages(server, storedMessageCount);
  const observer = new InfiniteQueryObserver(queryClient, buildHistoryOptions(server.match.id));
  observer.subscribe(() => {});
  await observer.refetch();
  return { server, observer, getMessages: () => observer.getCurrentResult().data };
}

async function loadAllPages(observer) {
  while (observer.getCurrentResult().hasNextPage) {
    await observer.fetchNextPage();
  }
}

test('pages through the whole history, oldest message first', async () => {
  const { server, observer, getMessages } = await observeHistory(130);

  await loadAllPages(observer);

  expect(getMessages()).toEqual(server.messages);
});

test('a catch-up starts at the last cached message', async () => {
  const { server, observer, getMessages } = await observeHistory(130);
  await loadAllPages(observer);
  storeNumberedMessages(server, 2);
  const earlierRequestCount = fakeApi.getRequests(MESSAGES_ROUTE).length;

  await observer.refetch();

  expect(fakeApi.getRequests(MESSAGES_ROUTE).slice(earlierRequestCount)).toMatchObject([
    { query: { afterSequence: 129 } },
  ]);
  expect(getMessages()).toEqual(server.messages);
});

test.each([51, 121, 200, 201])(
  'missing %i messages leaves no gap or repeat',
  async (missedCount) => {
    const { server, observer, getMessages } = await observeHistory(70);
    await loadAllPages(observer);
    storeNumberedMessages(server, missedCount);

    await observer.refetch();
    await loadAllPages(observer);

    expect(getMessages()).toEqual(server.messages);
  },
);

test.each([0, 2, 4])(
  'a server that lost 2 messages in a restore and stored %i more replaces the history',
  async (newMessageCount) => {
    const { server, observer, getMessages } = await observeHistory(5);
    server.messages.splice(-2);
    storeNumberedMessages(server, newMessageCount);

    await observer.refetch();

    expect(getMessages()).toEqual(server.messages);
  },
);

test('a prefetch replaces a message that was cached before verification', async () => {
  const { server, getMessages } = await observeHistory(0);
  const lastMessage = server.storeMessage();
  await addToHistory({ ...lastMessage, body: null });

  await prefetchHistory({ ...server.match, lastMessage });

  expect(getMessages()).toEqual([lastMessage]);
});

test('adds a repeated message once', async () => {
  const { server, getMessages } = await observeHistory(1);
  const message = server.storeMessage();

  await Promise.all([addToHistory(message), addToHistory(message)]);

  expect(getMessages()).toEqual(server.messages);
});

test('a gap before a new message causes a catch-up', async () => {
  const { server, getMessages } = await observeHistory(1);
  storeNumberedMessages(server, 3);

  await addToHistory(server.messages.at(-1));

  expect(getMessages()).toEqual(server.messages);
});

test('keeps a message that arrives while an older page loads', async () => {
  const { server, observer, getMessages } = await observeHistory(70);
  const olderPage = observer.fetchNextPage();

  await Promise.all([addToHistory(server.storeMessage()), olderPage]);

  expect(getMessages()).toEqual(server.messages);
});
