import { act, screen, waitFor } from '@testing-library/react-native';

import { Text } from '../../../components';
import { ROUTES } from '../../../routes/names';
import {
  buildId,
  buildPage,
  fakeApi,
  fakeNetwork,
  fakeSocket,
  getCurrentRoute,
  pressButton,
  quitApp,
  renderScreen,
} from '../../../testing';
import { useChatEvents } from '../events';
import { useUnreadMessageCount } from '../queries';
import { useOutboxStore } from '../store';
import {
  buildClosedMatch,
  buildMatch,
  buildMessage,
  currentUser,
  renderConversation,
  serveConversation,
} from '../testing';
import { MatchListScreen } from './MatchListScreen';

function serveMatches(matchesByCategory) {
  fakeApi.on('GET /matches', ({ query }) => buildPage(matchesByCategory[query.category]));
}

function buildConversation(messageFields, matchFields) {
  const match = buildMatch(matchFields);
  return { ...match, lastMessage: buildMessage(match, messageFields) };
}

function renderMatchList() {
  return renderScreen(MatchListScreen, { currentUser, useEvents: useChatEvents });
}

test.each([
  ['Tee time Saturday?', {}],
  ['You: Tee time Saturday?', { senderId: currentUser.id }],
  ['Invited you to a round', { body: '', roundId: buildId() }],
  ['You sent a round invitation', { body: '', roundId: buildId(), senderId: currentUser.id }],
  ['Readable once you’re verified', { body: null }],
])('previews the last message as "%s"', async (preview, messageFields) => {
  serveMatches({ conversations: [buildConversation(messageFields)] });

  await renderMatchList();

  expect(await screen.findByText(preview)).toBeOnTheScreen();
});

test.each([
  ['Waiting to send: Hello', () => new Promise(() => {})],
  ['Not sent: Hello', () => ({ error: 'not_allowed', reason: 'premium_required' })],
])('previews an unsent message as "%s"', async (preview, acknowledgeSend) => {
  const match = buildConversation();
  serveMatches({ conversations: [match] });
  fakeSocket.on('message:send', acknowledgeSend);
  await renderMatchList();

  await act(() => useOutboxStore.getState().outbox.enqueue(match.id, 'Hello'));

  expect(await screen.findByText(preview)).toBeOnTheScreen();
});

test('shows the unread count of a conversation', async () => {
  serveMatches({ conversations: [buildConversation({}, { unreadCount: 2 })] });

  await renderMatchList();

  expect(await screen.findByRole('button', { name: /Kenta, 2 unread messages/ })).toBeOnTheScreen();
});

test('names a deleted partner "Deleted user"', async () => {
  serveMatches({ conversations: [buildClosedMatch({ nickname: null })] });

  await renderMatchList();

  expect(await screen.findByText('Deleted user')).toBeOnTheScreen();
});

test('a new match opens its conversation', async () => {
  const match = buildMatch();
  serveMatches({ new: [match] });
  const { user } = await renderMatchList();

  await pressButton(user, 'Kenta, new match');

  expect(getCurrentRoute()).toEqual({ name: ROUTES.CONVERSATION, params: { matchId: match.id } });
});

test('the first message moves a new match to the conversations', async () => {
  const match = buildMatch();
  const lastMessage = buildMessage(match);
  serveMatches({ new: [match] });
  await renderMatchList();
  await screen.findByText('New matches');
  serveMatches({ conversations: [{ ...match, lastMessage }] });

  await fakeSocket.emit('message:new', lastMessage);

  expect(await screen.findByText('Tee time Saturday?')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('New matches')).not.toBeOnTheScreen());
});

test('a new message updates the count of the tab badge', async () => {
  function UnreadCount() {
    return <Text>{useUnreadMessageCount()} unread</Text>;
  }
  fakeApi.on('GET /matches/unread-count', { unreadCount: 1 });
  await renderScreen(UnreadCount, { useEvents: useChatEvents });
  await screen.findByText('1 unread');
  fakeApi.on('GET /matches/unread-count', { unreadCount: 2 });

  await fakeSocket.emit('message:new', buildMessage(buildMatch()));

  expect(await screen.findByText('2 unread')).toBeOnTheScreen();
});

test('the empty state leads to Discover', async () => {
  serveMatches({});
  const { user } = await renderMatchList();

  await pressButton(user, 'Find golfers');

  expect(getCurrentRoute()).toEqual({ name: ROUTES.CANDIDATES });
});

test('Retry reloads both lists after a failure', async () => {
  fakeApi.failOn('GET /matches', 503, 'database_unavailable');
  const { user } = await renderMatchList();
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  serveMatches({ new: [buildMatch()], conversations: [buildConversation()] });

  await user.press(retryButton);

  expect(await screen.findByText('New matches')).toBeOnTheScreen();
  expect(screen.getByText('Tee time Saturday?')).toBeOnTheScreen();
});

test('a recent conversation that was never opened is readable offline after a cold start', async () => {
  const server = serveConversation();
  server.storeMessage({ body: 'Meet at the first tee' });
  serveMatches({ conversations: [{ ...server.match, lastMessage: server.storeMessage() }] });
  const { platform } = await renderMatchList();
  await waitFor(() => expect(fakeApi.getRequests('GET /matches/:id/messages')).not.toEqual([]));
  await quitApp(platform);
  await fakeNetwork.setOnline(false);

  await renderConversation(server, { platform });

  expect(await screen.findByText('Meet at the first tee')).toBeOnTheScreen();
});

test('a new match is listed offline without an earlier visit', async () => {
  serveMatches({ new: [buildMatch()] });
  const { platform } = await renderScreen(() => null, { currentUser, useEvents: useChatEvents });
  await fakeSocket.waitForConnection();
  await quitApp(platform);
  await fakeNetwork.setOnline(false);

  await renderScreen(MatchListScreen, { currentUser, platform });

  expect(await screen.findByRole('button', { name: 'Kenta, new match' })).toBeOnTheScreen();
});
