import { startSession } from '../store/sessionStore';
import { buildTokens, fakeNetwork, fakeSocket } from '../testing';
import { emitWithAck, onSocketEvent, openSocket, reconnectSocket } from './socketClient';

let closeSocket;

function openMemberSocket() {
  startSession(buildTokens());
  closeSocket = openSocket('http://localhost');
}

afterEach(() => {
  closeSocket();
  jest.useRealTimers();
});

test('resolves an emit to its acknowledgement', async () => {
  fakeSocket.on('message:send', () => ({ error: 'closed' }));
  openMemberSocket();
  await fakeSocket.waitForConnection();

  await expect(emitWithAck('message:send', {})).resolves.toEqual({ error: 'closed' });
});

test('does not buffer an emit while disconnected', async () => {
  openMemberSocket();

  await expect(emitWithAck('message:send', {})).rejects.toMatchObject({ isConnectionError: true });

  await fakeSocket.waitForConnection();
  expect(fakeSocket.getPayloads('message:send')).toEqual([]);
});

test.each([
  ['is lost', () => Promise.reject(new Error('operation has timed out'))],
  ['reports an expired token', () => ({ error: 'temporary_failure', reason: 'invalid_token' })],
])('repeats the handshake when an acknowledgement %s', async (_, acknowledge) => {
  const handleHandshake = jest.fn();
  fakeSocket.onHandshake(handleHandshake);
  fakeSocket.on('message:send', acknowledge);
  openMemberSocket();
  await fakeSocket.waitForConnection();

  await expect(emitWithAck('message:send', {})).rejects.toMatchObject({ isConnectionError: true });

  await fakeSocket.waitForConnection();
  expect(handleHandshake).toHaveBeenCalledTimes(2);
});

test('keeps subscriptions across a disconnect by the server', async () => {
  const listener = jest.fn();
  const unsubscribe = onSocketEvent('match:new', listener);
  openMemberSocket();

  await fakeSocket.disconnect();
  await fakeSocket.emit('match:new', { matchId: 'match-1' });
  unsubscribe();

  expect(listener).toHaveBeenCalledWith({ matchId: 'match-1' });
});

test('retries a repeatedly refused handshake once at once, then every 5 seconds', async () => {
  jest.useFakeTimers();
  const refuseHandshake = jest.fn(() => 'database_unavailable');
  fakeSocket.onHandshake(refuseHandshake);
  openMemberSocket();

  await jest.advanceTimersByTimeAsync(11_000);

  expect(refuseHandshake).toHaveBeenCalledTimes(4);
});

test('reconnectSocket connects a socket whose last attempt failed', async () => {
  const handleHandshake = jest.fn();
  fakeSocket.onHandshake(handleHandshake);
  openMemberSocket();
  await fakeNetwork.setOnline(false);
  await fakeNetwork.setOnline(true);

  reconnectSocket();

  await fakeSocket.waitForConnection();
  expect(handleHandshake).toHaveBeenCalledTimes(1);
});
