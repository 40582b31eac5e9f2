import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { useLanguageStore } from '../../../i18n';
import { ROUTES } from '../../../routes/names';
import { useSessionStore } from '../../../store/sessionStore';
import {
  buildCurrentUser,
  fakeApi,
  fakeNetwork,
  getCurrentRoute,
  pressButton,
  renderScreen,
} from '../../../testing';
import { useOutboxStore } from '../../chat/store';
import { AccountSettingsScreen } from './AccountSettingsScreen';

function renderSettings(profile) {
  return renderScreen(AccountSettingsScreen, { currentUser: buildCurrentUser({ profile }) });
}

async function selectOption(user, rowName, optionName) {
  await pressButton(user, rowName);
  await user.press(await screen.findByRole('radio', { name: optionName }));
}

beforeEach(() => {
  useLanguageStore.setState({ preference: 'device' });
  useOutboxStore.setState({ messages: [] });
});

test.each([
  ['Edit profile', { name: ROUTES.PROFILE_EDITOR }],
  ['Identity, Verified', { name: ROUTES.VERIFICATION }],
  [/^Premium/, { name: ROUTES.PLANS }],
  ['Blocked list', { name: ROUTES.BLOCK_LIST }],
  ['Safety advice', { name: ROUTES.SAFETY_ADVICE }],
  ['Notifications', { name: ROUTES.NOTIFICATION_PREFERENCES }],
  ['Terms of Service', { name: ROUTES.LEGAL_DOCUMENT, params: { document: 'terms' } }],
  ['Privacy Policy', { name: ROUTES.LEGAL_DOCUMENT, params: { document: 'privacy' } }],
])('the row %s opens its screen', async (rowName, expectedRoute) => {
  const { user } = await renderSettings({ gender: 'man' });

  await pressButton(user, rowName);

  expect(getCurrentRoute()).toEqual(expectedRoute);
});

test('shows no Premium row to a woman', async () => {
  await renderSettings({ gender: 'woman' });

  await screen.findByRole('button', { name: 'Edit profile' });

  expect(screen.queryByText('Premium')).not.toBeOnTheScreen();
});

test('opens a mail to the support address', async () => {
  const { user } = await renderSettings();

  await pressButton(user, /^Contact support/);

  expect(Linking.openURL).toHaveBeenCalledWith('mailto:support@example.com');
});

test('applies the selected language at once', async () => {
  const { user } = await renderSettings();

  await selectOption(user, /^Language/, '日本語');

  expect(await screen.findByRole('heading', { name: '設定' })).toBeOnTheScreen();
});

describe('visibility', () => {
  test('shows the saved option in its row', async () => {
    const { user, currentUser } = await renderSettings();
    fakeApi.on('PUT /me/visibility', ({ body }) => ({ ...currentUser.profile, ...body }));

    await selectOption(user, /^Visibility/, /^Verified only/);

    expect(
      await screen.findByRole('button', { name: 'Visibility, Verified only' }),
    ).toBeOnTheScreen();
  });

  test('keeps the previous option when saving fails', async () => {
    const { user } = await renderSettings();
    fakeApi.failOn('PUT /me/visibility', 503, 'database_unavailable');

    await selectOption(user, /^Visibility/, /^Paused/);

    expect(await screen.findByText(/^Teeyori is unavailable/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /^Everyone/ })).toBeChecked();
  });
});

describe('sign-out', () => {
  test('ends the session after the confirmation', async () => {
    const { user } = await renderSettings();
    await pressButton(user, 'Sign out');
    await screen.findByText('Sign out?');

    await pressButton(user, 'Sign out');

    await waitFor(() => expect(useSessionStore.getState().signOutReason).toBe('voluntary'));
  });

  test('warns that unsent messages are discarded', async () => {
    const { user } = await renderSettings();
    await act(async () => useOutboxStore.setState({ messages: [{ body: 'A' }, { body: 'B' }] }));

    await pressButton(user, 'Sign out');

    expect(await screen.findByText('2 unsent messages will be discarded')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Discard and sign out' })).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  async function confirmDeletion(user) {
    await pressButton(user, 'Delete account');
    await user.press(await screen.findByRole('checkbox'));
    await pressButton(user, 'Delete my account');
  }

  test('warns a man that store billing continues', async () => {
    const { user } = await renderSettings({ gender: 'man' });

    await pressButton(user, 'Delete account');

    expect(await screen.findByText('Store billing continues')).toBeOnTheScreen();
  });

  test('offers the download first', async () => {
    const data = { account: { email: 'misaki@example.com' } };
    fakeApi.on('GET /me/export', data);
    const { user, platform } = await renderSettings();
    await pressButton(user, 'Delete account');

    await pressButton(user, 'Download my data, Save a copy before you go');

    await waitFor(() =>
      expect(platform.sharing.shareJsonFile).toHaveBeenCalledWith({
        fileName: expect.stringMatching(/^teeyori-[\d-]{10}\.json$/),
        data,
      }),
    );
  });

  test('is disabled until the member acknowledges it', async () => {
    const { user } = await renderSettings();

    await pressButton(user, 'Delete account');

    expect(await screen.findByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  test('ends the session after the server confirms it', async () => {
    fakeApi.on('DELETE /me', null);
    const { user } = await renderSettings();

    await confirmDeletion(user);

    await waitFor(() => expect(useSessionStore.getState().signOutReason).toBe('deleted'));
  });

  test('keeps the session when it fails offline', async () => {
    const { user } = await renderSettings();
    await fakeNetwork.setOnline(false);

    await confirmDeletion(user);

    expect(await screen.findByText(/^Can’t connect/)).toBeOnTheScreen();
    expect(useSessionStore.getState().status).toBe('signed_in');
  });
});
