import { screen } from '@testing-library/react-native';

import { ROUTES } from '../../../routes/names';
import {
  buildCurrentUser,
  fakeApi,
  getCurrentRoute,
  pressButton,
  renderScreen,
} from '../../../testing';
import { addToDay, getToday } from '../../../utils/days';
import { servePosts } from '../../feed/testing';
import { OwnProfileScreen } from './OwnProfileScreen';

function renderProfileTab(profile) {
  servePosts([]);
  return renderScreen(OwnProfileScreen, { currentUser: buildCurrentUser({ profile }) });
}

test.each([
  ['Settings', ROUTES.ACCOUNT_SETTINGS],
  ['Edit profile', ROUTES.PROFILE_EDITOR],
  ['See my profile as others do', ROUTES.PROFILE_DETAIL],
  ['Verify my ID', ROUTES.VERIFICATION],
  [/^Days I can play/, ROUTES.CALENDAR],
  [/^Identity/, ROUTES.VERIFICATION],
  [/^Premium/, ROUTES.PLANS],
])('the button %s opens %s', async (buttonName, expectedRouteName) => {
  const { user } = await renderProfileTab({ gender: 'man', verification: 'none' });

  await pressButton(user, buttonName);

  expect(getCurrentRoute().name).toBe(expectedRouteName);
});

test.each(['none', 'pending', 'rejected'])(
  'says what needs verification while it is %s',
  async (verification) => {
    await renderProfileTab({ verification });

    expect(screen.getByText(/Messages and posting need/)).toBeOnTheScreen();
  },
);

test('shows no verification prompt to a verified member', async () => {
  await renderProfileTab({ verification: 'approved' });

  expect(screen.getByRole('button', { name: 'Identity, Verified' })).toBeOnTheScreen();
  expect(screen.queryByText(/Messages and posting need/)).toBeNull();
});

test('shows no Premium row to a woman', async () => {
  await renderProfileTab({ gender: 'woman' });

  expect(screen.queryByText('Premium')).toBeNull();
});

test('counts the marked days', async () => {
  const items = [1, 2].map((offset) => ({
    day: addToDay(getToday(), offset, 'day'),
    slot: 'full',
  }));
  fakeApi.on('GET /me/availability', { items });

  await renderProfileTab();

  expect(await screen.findByRole('button', { name: 'Days I can play, 2 days' })).toBeOnTheScreen();
});

test('says that a paused profile is hidden', async () => {
  await renderProfileTab({ visibility: 'paused' });

  expect(screen.getByText('Your profile is paused')).toBeOnTheScreen();
});

test('a verified member without posts can write the first one', async () => {
  const { user } = await renderProfileTab({ verification: 'approved' });

  await pressButton(user, 'Write the first post');

  expect(getCurrentRoute().name).toBe(ROUTES.COMPOSE_POST);
});
