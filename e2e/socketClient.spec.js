// Runs the app's own socket client in Node against the real server.
import { setApiUrl } from '../src/api/httpClient';
import { onSocketEvent, openSocket } from '../src/api/socketClient';
import { startSession, useSessionStore } from '../src/store/sessionStore';
import { expect, test as baseTest } from './support';

const test = baseTest.extend({
  /** Opens the socket with `tokens`, and returns a function that counts its connections. */
  connectSocket: async ({ server }, provide) => {
    let connectionCount = 0;
    let closeSocket;
    const unsubscribe = onSocketEvent('connect', () => {
      connectionCount += 1;
    });
    await provide((tokens) => {
      setApiUrl(server.url);
      startSession(tokens);
      closeSocket = openSocket(server.url);
      return () => connectionCount;
    });
    unsubscribe();
    closeSocket?.();
  },
});

test('a refused handshake is repeated with a refreshed token', async ({
  accounts,
  connectSocket,
}) => {
  const { tokens } = await accounts.signUp();

  const getConnectionCount = connectSocket({ ...tokens, accessToken: 'expired' });

  await expect.poll(getConnectionCount).toBe(1);
});

test('the socket reconnects after a server restart', async ({
  accounts,
  connectSocket,
  server,
}) => {
  const getConnectionCount = connectSocket((await accounts.signUp()).tokens);
  await expect.poll(getConnectionCount).toBe(1);

  await server.stop();
  await server.start();

  await expect.poll(getConnectionCount).toBe(2);
});

test('a revocation ends the session', async ({ accounts, connectSocket }) => {
  const { api, tokens } = await accounts.signUp();
  await expect.poll(connectSocket(tokens)).toBe(1);

  await api.post('/auth/logout', { refreshToken: tokens.refreshToken });

  await expect.poll(() => useSessionStore.getState().signOutReason).toBe('expired');
});
