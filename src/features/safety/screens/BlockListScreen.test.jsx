import { screen } from '@testing-library/react-native';

import { buildId, buildPage, fakeApi, pressButton, renderScreen } from '../../../testing';
import { BlockListScreen } from './BlockListScreen';

const blockedMember = { userId: buildId(), nickname: 'Kenta', blockedAt: '2027-01-08T16:00:00Z' };

beforeEach(() => {
  fakeApi.on('GET /blocks', buildPage([blockedMember]));
});

async function unblockMember(user) {
  await pressButton(user, 'Unblock Kenta');
  await screen.findByText('Unblock Kenta?');
  await pressButton(user, 'Unblock');
}

test('shows the day of a block in Japan time', async () => {
  await renderScreen(BlockListScreen);

  expect(await screen.findByText('Jan 9, 2027')).toBeOnTheScreen();
});

test('shows the empty state after the last member is unblocked', async () => {
  fakeApi.on(`DELETE /blocks/${blockedMember.userId}`, () =>
    fakeApi.on('GET /blocks', buildPage()),
  );
  const { user } = await renderScreen(BlockListScreen);

  await unblockMember(user);

  expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen();
});

test('keeps the member in the list when unblocking fails', async () => {
  fakeApi.failOn('DELETE /blocks/:userId', 503, 'database_unavailable');
  const { user } = await renderScreen(BlockListScreen);

  await unblockMember(user);
  await screen.findByText(/^Teeyori is unavailable/);
  await pressButton(user, 'Cancel');

  expect(await screen.findByRole('button', { name: 'Unblock Kenta' })).toBeOnTheScreen();
});
