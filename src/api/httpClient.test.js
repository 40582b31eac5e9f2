import { i18n } from '../i18n';
import { endSession, startSession, useSessionStore } from '../store/sessionStore';
import { buildHttpError, buildTimeoutError, buildTokens, fakeApi, fakeSocket } from '../testing';
import { httpClient } from './httpClient';
import { openSocket } from './socketClient';

/** Starts a session whose access token `GET /me` and the socket refuse until it is refreshed. */
function startExpiredSession() {
  const newTokens = buildTokens();
  startSession(buildTokens());
  fakeApi.on('POST /auth/refresh', newTokens);
  fakeApi.on('GET /me', ({ headers }) => {
    if (headers.Authorization !== `Bearer ${newTokens.accessToken}`) {
      throw buildHttpError(401, 'invalid_token');
    }
    return { role: 'member' };
  });
  fakeSocket.onHandshake(({ token }) => token !== newTokens.accessToken && 'invalid_token');
}

afterEach(() => i18n.changeLanguage('en'));

test("sends the app's language", async () => {
  fakeApi.on('GET /health', {});
  await i18n.changeLanguage('ja');

  await httpClient.get('/health');

  expect(fakeApi.getRequests('GET /health')[0].headers['Accept-Language']).toBe('ja');
});

test("rejects with the code, status and fields of the API's error", async () => {
  fakeApi.failOn('POST /auth/code', 422, 'invalid_request', { email: 'invalid_email' });

  await expect(httpClient.post('/auth/code', {})).rejects.toMatchObject({
    code: 'invalid_request',
    status: 422,
    fields: { email: 'invalid_email' },
  });
});

test.each([
  ['a timeout', buildTimeoutError(), true],
  ["a proxy's 502", buildHttpError(502), true],
  ["the API's own 503", buildHttpError(503, 'billing_unavailable'), false],
])('sets isConnectionError for %s', async (_, error, isConnectionError) => {
  fakeApi.on('GET /me', () => Promise.reject(error));

  await expect(httpClient.get('/me')).rejects.toMatchObject({ isConnectionError });
});

test('five requests and the socket handshake share one refresh', async () => {
  startExpiredSession();

  const closeSocket = openSocket('http://localhost');
  const bodies = await Promise.all(Array.from({ length: 5 }, () => httpClient.get('/me')));
  await fakeSocket.waitForConnection();
  closeSocket();

  expect(bodies).toEqual(Array(5).fill({ role: 'member' }));
  expect(fakeApi.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('a 401 that arrives after the refresh causes no second refresh', async () => {
  startExpiredSession();
  const refreshingRequest = httpClient.get('/me');
  const respond = jest.fn().mockReturnValue({});
  respond.mockImplementationOnce(async () => {
    await refreshingRequest;
    throw buildHttpError(401, 'invalid_token');
  });
  fakeApi.on('GET /likes', respond);

  await httpClient.get('/likes');

  expect(fakeApi.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test.each([
  [401, 'invalid_token', 'expired'],
  [401, 'account_deleted', 'deleted'],
  [403, 'account_suspended', 'suspended'],
])('a refresh that gets %i %s signs out as %s', async (status, code, signOutReason) => {
  startExpiredSession();
  fakeApi.failOn('POST /auth/refresh', status, code);

  await expect(httpClient.get('/me')).rejects.toMatchObject({ code });

  expect(useSessionStore.getState()).toMatchObject({ status: 'signed_out', signOutReason });
});

test('a request of a suspended account signs out', async () => {
  startSession(buildTokens());
  fakeApi.failOn('GET /me', 403, 'account_suspended');

  await expect(httpClient.get('/me')).rejects.toMatchObject({ status: 403 });

  expect(useSessionStore.getState().signOutReason).toBe('suspended');
});

test('a refresh that completes after a sign-out stores no tokens', async () => {
  startExpiredSession();
  fakeApi.on('POST /auth/refresh', async () => {
    await endSession('voluntary');
    return buildTokens();
  });

  await expect(httpClient.get('/me')).rejects.toMatchObject({ status: 401 });

  expect(useSessionStore.getState().tokens).toBeNull();
});

test("does not repeat one member's request with the next member's token", async () => {
  startSession(buildTokens());
  fakeApi.on('POST /posts', async () => {
    await endSession('voluntary');
    startSession(buildTokens());
    throw buildHttpError(401, 'invalid_token');
  });

  await expect(httpClient.post('/posts', {})).rejects.toMatchObject({ status: 401 });

  expect(fakeApi.getRequests('POST /posts')).toHaveLength(1);
});
