import { screen } from '@testing-library/react-native';

import { ROUTES } from '../../../routes/names';
import {
  buildPage,
  buildPublicProfile,
  fakeApi,
  fakeSocket,
  getCurrentRoute,
  pressButton,
  renderScreen,
} from '../../../testing';
import { MatchSheetHost } from '../../chat/components/MatchSheetHost';
import { buildMatch } from '../../chat/testing';
import { useLikeEvents } from '../events';
import { serveProfiles } from '../testing';
import { LikeListScreen } from './LikeListScreen';

const sender = buildPublicProfile({ nickname: 'Jun', relationship: 'likes_you' });
const recipient = buildPublicProfile({ nickname: 'Sho', relationship: 'liked' });

function LikeListWithMatchSheet(screenProps) {
  return (
    <>
      <LikeListScreen {...screenProps} />
      <MatchSheetHost />
    </>
  );
}

test('lists only the received likes at first', async () => {
  serveProfiles([sender, recipient]);

  await renderScreen(LikeListScreen);

  expect(await screen.findByText('Jun, 29')).toBeOnTheScreen();
  expect(screen.queryByText('Sho, 29')).not.toBeOnTheScreen();
});

test('lists the sent likes, without buttons, under Sent', async () => {
  serveProfiles([sender, recipient]);
  const { user } = await renderScreen(LikeListScreen);

  await user.press(screen.getByRole('tab', { name: 'Sent' }));

  expect(await screen.findByText('Sho, 29')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Like|Skip)/ })).not.toBeOnTheScreen();
});

test('opens the profile of a pressed member', async () => {
  serveProfiles([sender]);
  const { user } = await renderScreen(LikeListScreen);

  await pressButton(user, /^Jun, 29/);

  expect(getCurrentRoute()).toEqual({
    name: ROUTES.PROFILE_DETAIL,
    params: { userId: sender.userId },
  });
});

test('shows the match sheet after a like-back, without a socket event', async () => {
  const matches = [];
  serveProfiles([sender]);
  fakeApi.on('GET /matches', () => buildPage(matches));
  fakeApi.on('PUT /likes/:userId', () => {
    matches.push(buildMatch({ isAcknowledged: false }));
    return { match: { id: matches[0].id }, remainingLikeCount: 99 };
  });
  const { user } = await renderScreen(LikeListWithMatchSheet);
  await fakeSocket.waitForConnection();

  await pressButton(user, 'Like Jun back');

  expect(await screen.findByText("It's a match")).toBeOnTheScreen();
});

test('keeps a received like when the like-back fails', async () => {
  serveProfiles([sender]);
  fakeApi.failOn('PUT /likes/:userId', 429, 'like_limit_reached');
  const { user } = await renderScreen(LikeListScreen);

  await pressButton(user, 'Like Jun back');

  expect(await screen.findByText(/100 likes a day/)).toBeOnTheScreen();
  expect(await screen.findByText('Jun, 29')).toBeOnTheScreen();
});

test('restores a skipped like with Undo', async () => {
  serveProfiles([sender]);
  const { user } = await renderScreen(LikeListScreen);
  await pressButton(user, 'Skip Jun');
  await screen.findByText('No new likes');

  await pressButton(user, 'Undo');

  expect(await screen.findByText('Jun, 29')).toBeOnTheScreen();
});

test('adds a new like to the list and the count when it arrives', async () => {
  serveProfiles([]);
  await renderScreen(LikeListScreen, { useEvents: useLikeEvents });
  await fakeSocket.waitForConnection();
  await screen.findByText('No new likes');
  serveProfiles([sender]);

  await fakeSocket.emit('like:new', { userId: sender.userId });

  expect(await screen.findByText('Jun, 29')).toBeOnTheScreen();
  expect(await screen.findByRole('tab', { name: 'Received · 1' })).toBeOnTheScreen();
});
