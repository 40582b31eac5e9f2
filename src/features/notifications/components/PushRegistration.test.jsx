import { act, waitFor } from '@testing-library/react-native';

import { useLanguageStore } from '../../../i18n';
import { endSession, startSession } from '../../../store/sessionStore';
import {
  buildCurrentUser,
  buildPlatform,
  buildTokens,
  fakeApi,
  fakeNetwork,
} from '../../../testing';
import { renderApp } from '../../../testing/renderApp';
import { buildPush, PUSH_TOKEN } from '../testing';

const ROUTE = 'PUT /me/push-token';

function expectLastRegistration(request) {
  return waitFor(() => expect(fakeApi.getRequests(ROUTE).at(-1)).toMatchObject(request));
}

/** Launches the app at Profile Setup, which is the first screen after a sign-up. */
async function launchWithPermission() {
  fakeApi.on(ROUTE, null);
  await renderApp({
    currentUser: buildCurrentUser({ profile: null }),
    platform: buildPlatform({ push: buildPush({ hasPermission: true }) }),
  });
  await waitFor(() => expect(fakeApi.getRequests(ROUTE)).toHaveLength(1));
}

beforeEach(() => useLanguageStore.getState().setPreference('device'));

test('registers the token at launch', async () => {
  await launchWithPermission();

  await expectLastRegistration({ body: { token: PUSH_TOKEN } });
});

test('registers the same token for the next member of the device', async () => {
  await launchWithPermission();
  await act(() => endSession('voluntary'));
  const tokens = buildTokens();

  await act(async () => startSession(tokens));

  await expectLastRegistration({
    body: { token: PUSH_TOKEN },
    headers: { Authorization: `Bearer ${tokens.accessToken}` },
  });
});

test('registers again in a new language', async () => {
  await launchWithPermission();

  await act(async () => useLanguageStore.getState().setPreference('ja'));

  await expectLastRegistration({ headers: { 'Accept-Language': 'ja' } });
});

test('registers again after an outage', async () => {
  await launchWithPermission();
  await fakeNetwork.setOnline(false);

  await fakeNetwork.setOnline(true);

  await waitFor(() => expect(fakeApi.getRequests(ROUTE)).toHaveLength(2));
});
