import { waitFor } from '@testing-library/react-native';

import { openSocket, reconnectSocket } from '../../api/socketClient';
import { startSession } from '../../store/sessionStore';
import { appStorage } from '../../store/storage';
import { buildTokens } from '../../testing/factories';
import { fakeApi } from '../../testing/fakeApi';
import { fakeNetwork } from '../../testing/fakeNetwork';
import { fakeSocket } from '../../testing/fakeSocket';
import { openOutbox } from './outbox';

const MATCH_ID = 'match-1';

let closeFunctions;

beforeEach(() => {
  startSession(buildTokens());
  fakeSocket.on('message:send', (message) => ({ message }));
  closeFunctions = [openSocket('http://localhost')];
});

afterEach(() => closeFunctions.forEach((close) => close()));

function openTestOutbox({ userId = 'misaki' } = {}) {
  const state = {};
  const onChange = jest.fn((change) => Object.assign(state, change));
  const deliveredBodies = [];
  const outbox = openOutbox({
    userId,
    storage: appStorage,
    onChange,
    onAcknowledge: ({ message }) => message && deliveredBodies.push(message.body),
    onError: console.error,
  });
  closeFunctions.push(outbox.close);
  return { outbox, state, onChange, deliveredBodies };
}

function enqueueAll(outbox, bodies) {
  return Promise.all(bodies.map((body) => outbox.enqueue(MATCH_ID, body)));
}

/** Answers the first `message:send` with `acknowledgement`, and accepts the others. */
function failFirstSend(acknowledgement) {
  fakeSocket.on(
    'message:send',
    jest.fn((message) => ({ message })).mockReturnValueOnce(acknowledgement),
  );
}

test('stores a message before sending it', async () => {
  let storedValue;
  fakeSocket.on('message:send', async (message) => {
    storedValue = await appStorage.getItem('outbox:misaki');
    return { message };
  });
  const { outbox } = openTestOutbox();

  await outbox.enqueue(MATCH_ID, 'Tee time Saturday?');

  await waitFor(() => expect(storedValue).toContain('Tee time Saturday?'));
});

test('deletes an acknowledged message from storage', async () => {
  const { outbox } = openTestOutbox();

  await outbox.enqueue(MATCH_ID, 'A');

  await waitFor(async () => expect(await appStorage.getItem('outbox:misaki')).toBeNull());
});

test('sends no message before the previous one is acknowledged', async () => {
  failFirstSend(new Promise(() => {}));
  const { outbox } = openTestOutbox();

  await enqueueAll(outbox, ['A', 'B', 'C']);

  await waitFor(() => expect(fakeSocket.getPayloads('message:send')).not.toEqual([]));
  expect(fakeSocket.getPayloads('message:send')).toMatchObject([{ body: 'A' }]);
});

test('keeps the order after a temporary failure', async () => {
  failFirstSend({ error: 'temporary_failure', reason: 'rate_limited' });
  const { outbox, deliveredBodies } = openTestOutbox();

  await enqueueAll(outbox, ['A', 'B']);

  await waitFor(() => expect(deliveredBodies).toEqual(['A', 'B']));
});

test('resends by itself after a temporary failure', async () => {
  failFirstSend({ error: 'temporary_failure', reason: 'server_error' });
  const { outbox, state, deliveredBodies } = openTestOutbox();

  await outbox.enqueue(MATCH_ID, 'A');

  await waitFor(() => expect(state.isWaiting).toBe(true));
  await waitFor(() => expect(deliveredBodies).toEqual(['A']));
});

test('a prompt reconnection is not reported as waiting', async () => {
  failFirstSend({ error: 'temporary_failure', reason: 'invalid_token' });
  const { outbox, onChange, deliveredBodies } = openTestOutbox();

  await outbox.enqueue(MATCH_ID, 'A');

  await waitFor(() => expect(deliveredBodies).toEqual(['A']));
  expect(onChange).not.toHaveBeenCalledWith({ isWaiting: true });
});

test('a lasting disconnection is reported as waiting', async () => {
  await fakeNetwork.setOnline(false);
  await fakeSocket.disconnect();
  const { outbox, state } = openTestOutbox();

  await outbox.enqueue(MATCH_ID, 'A');

  await waitFor(() => expect(state.isWaiting).toBe(true));
});

test('a refused message stays, and does not block later messages', async () => {
  failFirstSend({ error: 'closed' });
  const { outbox, state, deliveredBodies } = openTestOutbox();

  await enqueueAll(outbox, ['A', 'B']);

  await waitFor(() => expect(state.messages).toMatchObject([{ body: 'A', refusal: 'closed' }]));
  expect(deliveredBodies).toEqual(['B']);
});

test('drops a message whose match does not exist', async () => {
  failFirstSend({ error: 'not_allowed', reason: 'match_not_found' });
  const { outbox, state } = openTestOutbox();

  await outbox.enqueue(MATCH_ID, 'A');

  await waitFor(() => expect(state.messages).toEqual([]));
});

test("does not restore another member's messages", async () => {
  await fakeNetwork.setOnline(false);
  await fakeSocket.disconnect();
  const { outbox } = openTestOutbox({ userId: 'misaki' });
  await outbox.enqueue(MATCH_ID, 'A');
  outbox.close();

  const { state } = openTestOutbox({ userId: 'kenta' });

  await waitFor(() => expect(state.messages).toEqual([]));
});

test('delivers after one refresh when the token expired while the server was down', async () => {
  const newTokens = buildTokens();
  await fakeNetwork.setOnline(false);
  await fakeSocket.disconnect();
  const { outbox, deliveredBodies } = openTestOutbox();
  await outbox.enqueue(MATCH_ID, 'A');
  fakeApi.on('POST /auth/refresh', newTokens);
  fakeSocket.onHandshake(({ token }) => token !== newTokens.accessToken && 'invalid_token');

  await fakeNetwork.setOnline(true);
  reconnectSocket();

  await waitFor(() => expect(deliveredBodies).toEqual(['A']));
  expect(fakeApi.getRequests('POST /auth/refresh')).toHaveLength(1);
});
