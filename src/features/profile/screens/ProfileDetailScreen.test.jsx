import { screen, waitFor } from '@testing-library/react-native';

import { getCachedItems } from '../../../api/queryClient';
import { queryKeys } from '../../../api/queryKeys';
import { ROUTES } from '../../../routes/names';
import {
  buildCurrentUser,
  buildId,
  buildPublicProfile,
  fakeApi,
  fakeSocket,
  getCurrentRoute,
  pressButton,
  renderScreen,
} from '../../../testing';
import { buildPost, servePosts } from '../../feed/testing';
import { serveProfiles } from '../../likes/testing';
import { ProfileDetailScreen } from './ProfileDetailScreen';

async function renderProfile(profile, { posts = [], ...options } = {}) {
  serveProfiles([profile]);
  servePosts(posts);
  const result = await renderScreen(ProfileDetailScreen, {
    params: { userId: profile.userId },
    ...options,
  });
  await screen.findByRole('heading', { name: `${profile.nickname}, ${profile.age}` });
  return result;
}

test('lists each shared day with its slot', async () => {
  const overlappingDays = [
    { day: '2027-01-16', slot: 'full' },
    { day: '2027-01-17', slot: 'am' },
  ];

  await renderProfile(buildPublicProfile({ overlappingDays }));

  expect(screen.getByText('Sat, Jan 16 · Full day')).toBeOnTheScreen();
  expect(screen.getByText('Sun, Jan 17 · AM')).toBeOnTheScreen();
});

test('shows the badge of a verified member', async () => {
  await renderProfile(buildPublicProfile({ isVerified: true }));

  expect(screen.getByRole('img', { name: 'ID verified' })).toBeOnTheScreen();
});

test('opens a pressed post', async () => {
  const profile = buildPublicProfile();
  const post = buildPost();
  const { user } = await renderProfile(profile, { posts: [post] });

  await pressButton(user, /^Open post/);

  expect(getCurrentRoute()).toEqual({
    name: ROUTES.MEMBER_POSTS,
    params: { userId: profile.userId, postId: post.id },
  });
});

test('replaces the buttons with "Like sent" after a like', async () => {
  const { user } = await renderProfile(buildPublicProfile());

  await pressButton(user, 'Like');

  expect(await screen.findByText('Like sent')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Skip' })).not.toBeOnTheScreen();
});

test('offers Like again after a failure', async () => {
  const { user } = await renderProfile(buildPublicProfile());
  fakeApi.failOn('PUT /likes/:userId', 429, 'like_limit_reached');

  await pressButton(user, 'Like');

  expect(await screen.findByText(/100 likes a day/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Like' })).toBeOnTheScreen();
});

test('offers the chat after a like-back', async () => {
  const { user } = await renderProfile(buildPublicProfile({ relationship: 'likes_you' }));

  await pressButton(user, 'Like Kenta back');

  expect(await screen.findByRole('button', { name: 'Open chat' })).toBeOnTheScreen();
});

test('opens the conversation of a matched member', async () => {
  const matchId = buildId();
  const { user } = await renderProfile(buildPublicProfile({ relationship: 'matched', matchId }));

  await pressButton(user, 'Open chat');

  expect(getCurrentRoute()).toEqual({ name: ROUTES.CONVERSATION, params: { matchId } });
});

test('sends a skip and returns to the previous screen', async () => {
  const { user } = await renderProfile(buildPublicProfile());

  await pressButton(user, 'Skip');

  await waitFor(() => expect(fakeApi.getRequests('PUT /skips/:userId')).toHaveLength(1));
  expect(getCurrentRoute().name).toBe(ROUTES.TABS);
});

test('returns to the previous screen after a block', async () => {
  fakeApi.on('PUT /blocks/:userId', null);
  const { user } = await renderProfile(buildPublicProfile());
  await pressButton(user, 'Block Kenta');

  await pressButton(user, 'Block');

  await waitFor(() => expect(getCurrentRoute().name).toBe(ROUTES.TABS));
});

test('replaces a loaded profile that has become unavailable', async () => {
  await renderProfile(buildPublicProfile());
  serveProfiles([]);

  await fakeSocket.emit('account:updated', {});

  expect(await screen.findByText('This profile isn’t available')).toBeOnTheScreen();
});

test('removes the cached posts of a member who has become unavailable', async () => {
  const profile = buildPublicProfile();
  await renderProfile(profile, { posts: [buildPost({ author: profile })] });
  await waitFor(() => expect(getCachedItems(queryKeys.posts)).toHaveLength(1));
  serveProfiles([]);
  fakeApi.failOn('GET /posts', 503, 'database_unavailable');

  await fakeSocket.emit('account:updated', {});

  await screen.findByText('This profile isn’t available');
  expect(getCachedItems(queryKeys.posts)).toEqual([]);
});

test('shows the own profile without Like, Skip, Report or Block', async () => {
  const currentUser = buildCurrentUser();

  await renderProfile(buildPublicProfile({ userId: currentUser.id }), { currentUser });

  expect(screen.getByText('This is how other members see you.')).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', { name: /^(Like|Skip|Report|Block)/ })).toEqual([]);
});
