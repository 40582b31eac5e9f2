import { screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '../../api/queryClient';
import { buildPage, fakeApi, fakeNetwork, fakeSocket, quitApp, renderScreen } from '../../testing';
import { useChatEvents } from '../chat/events';
import { currentUser, renderConversation, serveConversation } from '../chat/testing';
import { useRoundEvents } from './events';
import { buildRoundOptions } from './queries';
import { buildRound } from './testing';

const ROUND_ROUTE = 'GET /rounds/:roundId';

let server;

beforeEach(() => {
  server = serveConversation();
  fakeApi.on('GET /rounds', buildPage());
  fakeApi.on('GET /matches', ({ query }) => {
    const match = { ...server.match, lastMessage: server.messages.at(-1) };
    return buildPage(query.category === 'conversations' ? [match] : []);
  });
});

function serveRound(round) {
  fakeApi.on(ROUND_ROUTE, round);
  return round;
}

function storeInvitation(fields) {
  const round = serveRound(buildRound({ proposerId: server.match.partner.userId, ...fields }));
  server.storeMessage({ roundId: round.id });
  return round;
}

function useEvents() {
  useChatEvents();
  useRoundEvents();
}

/** Launches the app on a screen that shows no conversation. */
async function launchApp() {
  const { platform } = await renderScreen(() => null, { currentUser, useEvents });
  await fakeSocket.waitForConnection();
  return platform;
}

function waitUntilCached(round) {
  const { queryKey } = buildRoundOptions(round.id);
  return waitFor(() => expect(queryClient.getQueryData(queryKey)).toEqual(round));
}

async function restartOfflineInConversation(platform) {
  await quitApp(platform);
  await fakeNetwork.setOnline(false);
  await renderConversation(server, { platform, useEvents });
}

test.each([
  ['proposed', { state: 'proposed' }],
  ['accepted', { state: 'accepted' }],
  ['in progress', { state: 'accepted', isPast: true }],
])('a round that is %s and was never opened is readable offline', async (_description, fields) => {
  const round = storeInvitation({ ...fields, meetingPoint: 'Chiba Station' });
  const platform = await launchApp();
  await waitUntilCached(round);

  await restartOfflineInConversation(platform);

  expect(await screen.findByText('Meet at Chiba Station')).toBeOnTheScreen();
});

test('an invitation that arrives outside its conversation is readable offline', async () => {
  server.storeMessage();
  const platform = await launchApp();
  const round = storeInvitation();
  await fakeSocket.emit('message:new', server.messages.at(-1));
  await waitUntilCached(round);

  await restartOfflineInConversation(platform);

  expect(await screen.findByText('Hiyori Hills Golf Club')).toBeOnTheScreen();
});

test('a cancellation that arrives outside its conversation is shown offline', async () => {
  const round = storeInvitation({ state: 'accepted' });
  const platform = await launchApp();
  await waitUntilCached(round);
  const canceledRound = serveRound({ ...round, state: 'canceled' });
  await fakeSocket.emit('round:updated', canceledRound);
  await waitUntilCached(canceledRound);

  await restartOfflineInConversation(platform);

  expect(await screen.findByText('Canceled')).toBeOnTheScreen();
});

test('verification replaces a cached round that has no details', async () => {
  const lockedRound = storeInvitation({ state: 'declined', day: null, course: null });
  const platform = await launchApp();
  await waitUntilCached(lockedRound);
  const round = serveRound(buildRound({ id: lockedRound.id, state: 'declined' }));
  await fakeSocket.emit('account:updated', {});
  await waitUntilCached(round);

  await restartOfflineInConversation(platform);

  expect(await screen.findByText('Hiyori Hills Golf Club')).toBeOnTheScreen();
});

test('a reconnect does not fetch a round that can no longer change', async () => {
  const round = storeInvitation({ state: 'declined' });
  await launchApp();
  await waitUntilCached(round);
  const roundRequestCount = fakeApi.getRequests(ROUND_ROUTE).length;
  const listRequestCount = fakeApi.getRequests('GET /rounds').length;

  await fakeSocket.disconnect();

  await waitFor(() =>
    expect(fakeApi.getRequests('GET /rounds').length).toBeGreaterThan(listRequestCount),
  );
  expect(fakeApi.getRequests(ROUND_ROUTE)).toHaveLength(roundRequestCount);
});
