import { screen } from '@testing-library/react-native';

import { unavailablePush } from '../../../platform/unavailableServices';
import { buildPlatform, fakeApi, fakeNetwork, pressButton, renderScreen } from '../../../testing';
import { buildPush } from '../testing';
import { NotificationPreferencesScreen } from './NotificationPreferencesScreen';

const SAVE_ROUTE = 'PUT /me/notification-preferences/:type';

function renderPreferences(push = buildPush()) {
  const preferences = { like: true, match: true, message: true, round: false, verification: true };
  fakeApi.on('GET /me/notification-preferences', preferences);
  fakeApi.on(SAVE_ROUTE, ({ params, body }) =>
    Object.assign(preferences, { [params.type]: body.isEnabled }),
  );
  return renderScreen(NotificationPreferencesScreen, { platform: buildPlatform({ push }) });
}

test('shows the stored value of each of the five types', async () => {
  await renderPreferences();

  expect(await screen.findAllByRole('switch', { checked: true })).toHaveLength(4);
  expect(screen.getByRole('switch', { checked: false })).toHaveAccessibleName(/^Rounds/);
});

test('a switch saves its type', async () => {
  const { user } = await renderPreferences();

  await user.press(await screen.findByRole('switch', { name: /^Likes/ }));

  expect(await screen.findByRole('switch', { name: /^Likes/, checked: false })).toBeOnTheScreen();
  expect(fakeApi.getRequests(SAVE_ROUTE)).toMatchObject([
    { path: '/me/notification-preferences/like', body: { isEnabled: false } },
  ]);
});

test('a switch returns to its stored value when the save fails', async () => {
  const { user } = await renderPreferences();
  const likeSwitch = await screen.findByRole('switch', { name: /^Likes/ });
  await fakeNetwork.setOnline(false);

  await user.press(likeSwitch);

  expect(await screen.findByText(/^Can’t connect/)).toBeOnTheScreen();
  expect(await screen.findByRole('switch', { name: /^Likes/, checked: true })).toBeOnTheScreen();
});

test('requests permission', async () => {
  const { user } = await renderPreferences();

  await pressButton(user, 'Turn on notifications');

  expect(await screen.findByText('Notifications are on')).toBeOnTheScreen();
});

test('links to the system settings after a refusal', async () => {
  const { user, platform } = await renderPreferences(buildPush({ grantsPermission: false }));
  await pressButton(user, 'Turn on notifications');

  await pressButton(user, 'Open Settings');

  expect(platform.openSystemSettings).toHaveBeenCalled();
});

test('offers no permission request when push is unavailable', async () => {
  await renderPreferences(unavailablePush);

  expect(await screen.findByText('Alerts appear only in the app')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Turn on notifications' })).not.toBeOnTheScreen();
});
