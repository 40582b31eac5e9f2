import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { ROUTES } from '../../../routes/names';
import { fakeApi, fakeSocket, navigateTo, pressButton } from '../../../testing';
import {
  currentUser,
  renderConversation,
  serveConversation,
  storeNumberedMessages,
} from '../testing';
import * as messageRowModule from './MessageRow';

const READ_POSITION_ROUTE = 'PUT /matches/:matchId/read-position';

function setForeground(isForeground) {
  return act(async () => focusManager.setFocused(isForeground));
}

beforeEach(() => focusManager.setFocused(true));

describe('a conversation of 5,000 loaded messages', () => {
  function renderLongConversation() {
    const server = serveConversation();
    storeNumberedMessages(server, 5000);
    fakeApi.on('GET /matches/:matchId/messages', server.listMessages({ query: { limit: 5000 } }));
    return renderConversation(server);
  }

  test('mounts only the visible rows', async () => {
    await renderLongConversation();

    expect(await screen.findByText('4995')).toBeOnTheScreen();
    expect(screen.getAllByRole('article').length).toBeLessThan(30);
  });

  test('re-renders no row while the member types', async () => {
    const renderRow = jest.spyOn(messageRowModule, 'MessageRow');
    const getRenderedKeys = () => renderRow.mock.calls.map(([{ row }]) => row.key);
    const { user } = await renderLongConversation();
    await screen.findByText('4995');
    const mountedKeys = getRenderedKeys();
    renderRow.mockClear();

    await user.type(screen.getByLabelText('Message'), 'Hello');

    expect(mountedKeys).not.toEqual([]);
    expect(getRenderedKeys().filter((key) => mountedKeys.includes(key))).toEqual([]);
  });
});

describe('catch-up', () => {
  test('follows a reconnect', async () => {
    const server = serveConversation();
    await renderConversation(server);
    server.storeMessage();

    await fakeSocket.disconnect();

    expect(await screen.findByText('Tee time Saturday?')).toBeOnTheScreen();
  });

  test('follows a return to the foreground', async () => {
    const server = serveConversation();
    await renderConversation(server);
    await setForeground(false);
    server.storeMessage();

    await setForeground(true);

    expect(await screen.findByText('Tee time Saturday?')).toBeOnTheScreen();
  });

  test('reveals the locked messages after verification', async () => {
    const server = serveConversation();
    const message = server.storeMessage({ body: null });
    await renderConversation(server);
    await screen.findByText('Readable once you’re verified');
    message.body = 'Tee time Saturday?';

    await fakeSocket.emit('account:updated', {});

    expect(await screen.findByText('Tee time Saturday?')).toBeOnTheScreen();
  });
});

test('Retry loads the history after a failure', async () => {
  const server = serveConversation();
  server.storeMessage();
  fakeApi.failOn('GET /matches/:matchId/messages', 503, 'database_unavailable');
  const { user } = await renderConversation(server);
  fakeApi.on('GET /matches/:matchId/messages', server.listMessages);

  await pressButton(user, 'Retry');

  expect(await screen.findByText('Tee time Saturday?')).toBeOnTheScreen();
});

describe('read receipts', () => {
  test('an own message becomes "Read" when the partner reads it', async () => {
    const { match, storeMessage } = serveConversation();
    storeMessage({ senderId: currentUser.id });
    await renderConversation({ match });
    await screen.findByText(/· Sent$/);
    match.partnerReadSequence = 1;

    await fakeSocket.emit('message:read', {
      matchId: match.id,
      readerId: match.partner.userId,
      sequence: 1,
    });

    expect(await screen.findByText(/· Read$/)).toBeOnTheScreen();
  });

  test('a message on the screen is marked as read', async () => {
    const server = serveConversation();
    await renderConversation(server);

    await fakeSocket.emit('message:new', server.storeMessage());

    await waitFor(() =>
      expect(fakeApi.getRequests(READ_POSITION_ROUTE)).toMatchObject([{ body: { sequence: 1 } }]),
    );
  });

  test.each([
    ['the app is in the background', () => setForeground(false)],
    ['another screen covers the conversation', () => navigateTo(ROUTES.PLANS)],
  ])('a message stays unread while %s', async (_description, hideConversation) => {
    const server = serveConversation();
    await renderConversation(server);
    await hideConversation();

    await fakeSocket.emit('message:new', server.storeMessage());

    await screen.findByText('Tee time Saturday?', { includeHiddenElements: true });
    expect(fakeApi.getRequests(READ_POSITION_ROUTE)).toEqual([]);
  });
});
