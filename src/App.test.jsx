import { screen, waitFor } from '@testing-library/react-native';

import { queryClient } from './api/queryClient';
import { queryKeys } from './api/queryKeys';
import { ROUTES } from './routes/names';
import {
  buildCurrentUser,
  buildHttpError,
  buildPlatform,
  buildTimeoutError,
  buildTokens,
  fakeApi,
  fakeNetwork,
  fakeSocket,
  getCurrentRoute,
  quitApp,
} from './testing';
import { renderApp } from './testing/renderApp';

function findDiscoverTab() {
  return screen.findByRole('tab', { name: 'Discover' });
}

function findSignUpButton() {
  return screen.findByRole('button', { name: 'Create an account' });
}

async function launchAsMember() {
  const result = await renderApp({ currentUser: buildCurrentUser() });
  await findDiscoverTab();
  return result;
}

/** Returns the platform of a device on which a member has used and then quit the app. */
async function prepareUsedDevice() {
  const { platform } = await launchAsMember();
  await quitApp(platform);
  return platform;
}

describe('launch', () => {
  test('resumes at Profile Setup for a member without a profile', async () => {
    await renderApp({ currentUser: buildCurrentUser({ profile: null }) });

    await waitFor(() => expect(getCurrentRoute().name).toBe(ROUTES.PROFILE_SETUP));
  });

  test('clears the tokens that the keychain kept from an earlier installation', async () => {
    const platform = buildPlatform();
    await platform.tokenStorage.saveTokens(buildTokens());

    await renderApp({ platform });

    expect(await findSignUpButton()).toBeOnTheScreen();
    expect(await platform.tokenStorage.loadTokens()).toBeNull();
  });

  test('shows Welcome when reading the keychain throws', async () => {
    const platform = await prepareUsedDevice();
    platform.tokenStorage.loadTokens.mockRejectedValue(new Error('Keystore key is invalid'));

    await renderApp({ platform });

    expect(await findSignUpButton()).toBeOnTheScreen();
  });

  test("a launch without tokens discards the previous member's cached data", async () => {
    const platform = await prepareUsedDevice();
    await platform.tokenStorage.clearTokens();

    await renderApp({ platform });

    await findSignUpButton();
    expect(queryClient.getQueryData(queryKeys.me)).toBeUndefined();
  });

  test('opens from the cache without a network', async () => {
    const platform = await prepareUsedDevice();
    await fakeNetwork.setOnline(false);

    await renderApp({ platform });

    expect(await findDiscoverTab()).toBeOnTheScreen();
    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  test.each([
    [
      'times out',
      () => fakeApi.on('POST /auth/refresh', () => Promise.reject(buildTimeoutError())),
    ],
    ['gets a 503', () => fakeApi.failOn('POST /auth/refresh', 503, 'database_unavailable')],
  ])('stays signed in behind the Offline bar when the refresh %s', async (_, failRefresh) => {
    const platform = await prepareUsedDevice();
    fakeApi.failOn('GET /me', 401, 'invalid_token');
    fakeSocket.onHandshake(() => 'invalid_token');
    failRefresh();

    await renderApp({ platform });

    expect(await screen.findByText('Offline')).toBeOnTheScreen();
    expect(await findDiscoverTab()).toBeOnTheScreen();
    expect(await platform.tokenStorage.loadTokens()).not.toBeNull();
  });

  test('offers a retry when the account is neither cached nor loadable', async () => {
    const { user } = await renderApp({
      currentUser: () => Promise.reject(buildHttpError(500, 'internal_error')),
    });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    fakeApi.on('GET /me', buildCurrentUser());

    await user.press(retryButton);

    expect(await findDiscoverTab()).toBeOnTheScreen();
  });

  test('identifies the member to the crash reporter by id', async () => {
    const currentUser = buildCurrentUser();

    const { platform } = await renderApp({ currentUser });

    await waitFor(() =>
      expect(platform.crashReporter.setUserId).toHaveBeenLastCalledWith(currentUser.id),
    );
  });
});

describe('open app', () => {
  test('stores refreshed tokens in the keychain', async () => {
    const { platform } = await launchAsMember();
    const tokens = buildTokens();
    fakeApi.on('POST /auth/refresh', tokens);
    fakeSocket.onHandshake(({ token }) => token !== tokens.accessToken && 'invalid_token');

    await fakeSocket.disconnect();

    await waitFor(() => expect(platform.tokenStorage.saveTokens).toHaveBeenLastCalledWith(tokens));
  });

  test('returns to Welcome with a notice when the session is revoked', async () => {
    const { platform } = await launchAsMember();
    fakeSocket.onHandshake(() => 'invalid_token');
    fakeApi.failOn('POST /auth/refresh', 401, 'invalid_token');

    await fakeSocket.disconnect();

    expect(await screen.findByText('Your session has ended')).toBeOnTheScreen();
    expect(await platform.tokenStorage.loadTokens()).toBeNull();
  });

  test('shows "Account suspended" as soon as the server closes the socket', async () => {
    await launchAsMember();
    fakeSocket.onHandshake(() => 'account_suspended');

    await fakeSocket.disconnect();

    expect(await screen.findByText('Account suspended')).toBeOnTheScreen();
  });

  test('hides the Offline bar when the network returns', async () => {
    await launchAsMember();
    await fakeNetwork.setOnline(false);
    const offlineBar = screen.getByText('Offline');

    await fakeNetwork.setOnline(true);

    expect(offlineBar).not.toBeOnTheScreen();
  });
});
