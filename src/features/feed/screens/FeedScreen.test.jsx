import { screen } from '@testing-library/react-native';

import { ROUTES } from '../../../routes/names';
import {
  buildCurrentUser,
  buildProfileSummary,
  fakeApi,
  fakeNetwork,
  getCurrentRoute,
  pressButton,
  quitApp,
  renderScreen,
} from '../../../testing';
import { buildPost, servePosts } from '../testing';
import { FeedScreen } from './FeedScreen';

const currentUser = buildCurrentUser();
const post = buildPost();
const ownPost = buildPost({ author: buildProfileSummary({ userId: currentUser.id }) });

test('invites the first post when the Feed is empty', async () => {
  servePosts([]);
  const { user } = await renderScreen(FeedScreen);

  await pressButton(user, 'Write the first post');

  expect(getCurrentRoute()).toEqual({ name: ROUTES.COMPOSE_POST });
});

test('leads an unverified member from the compose button to Verification', async () => {
  servePosts([post]);
  const { user } = await renderScreen(FeedScreen, {
    currentUser: buildCurrentUser({ profile: { verification: 'none' } }),
  });

  await pressButton(user, 'Post');
  await pressButton(user, 'Verify my ID');

  expect(getCurrentRoute()).toEqual({ name: ROUTES.VERIFICATION });
});

test("opens the profile of a post's author", async () => {
  servePosts([post]);
  const { user } = await renderScreen(FeedScreen);

  await pressButton(user, /^Kenta/);

  expect(getCurrentRoute()).toEqual({
    name: ROUTES.PROFILE_DETAIL,
    params: { userId: post.author.userId },
  });
});

test('shows consecutive blank lines of a caption as one', async () => {
  servePosts([buildPost({ caption: `Out 45${'\n'.repeat(200)}In 48` })]);

  await renderScreen(FeedScreen);

  expect((await screen.findByText(/^Out 45/)).children).toEqual(['Out 45\n\nIn 48']);
});

test('shows a like before the server answers', async () => {
  servePosts([post]);
  fakeApi.hold('PUT /posts/:postId/like');
  const { user } = await renderScreen(FeedScreen);

  await pressButton(user, 'Like, 2 likes');

  expect(await screen.findByRole('button', { name: 'Unlike, 3 likes' })).toBeOnTheScreen();
});

test("shows the server's like count after a like is removed", async () => {
  servePosts([buildPost({ isLiked: true })]);
  fakeApi.on('DELETE /posts/:postId/like', { isLiked: false, likeCount: 7 });
  const { user } = await renderScreen(FeedScreen);

  await pressButton(user, 'Unlike, 2 likes');

  expect(await screen.findByRole('button', { name: 'Like, 7 likes' })).toBeOnTheScreen();
});

test('reverts a failed like with a toast', async () => {
  servePosts([post]);
  fakeApi.failOn('PUT /posts/:postId/like', 503, 'database_unavailable');
  const { user } = await renderScreen(FeedScreen);

  await pressButton(user, 'Like, 2 likes');

  expect(await screen.findByText(/^Teeyori is unavailable/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Like, 2 likes' })).toBeOnTheScreen();
});

test('removes a post that a like finds unavailable', async () => {
  servePosts([post]);
  fakeApi.failOn('PUT /posts/:postId/like', 404, 'post_not_found');
  const { user } = await renderScreen(FeedScreen);
  await screen.findByText(post.caption);
  fakeApi.hold('GET /posts');

  await pressButton(user, 'Like, 2 likes');

  expect(await screen.findByText('This post is no longer available.')).toBeOnTheScreen();
  expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
});

test("removes the author's other posts when a like finds the author unavailable", async () => {
  servePosts([post, buildPost({ author: post.author, caption: 'Range day.', likeCount: 5 })]);
  fakeApi.failOn('PUT /posts/:postId/like', 404, 'post_not_found');
  const { user } = await renderScreen(FeedScreen);
  await screen.findByText('Range day.');
  servePosts([]);

  await pressButton(user, 'Like, 2 likes');

  expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
});

test('removes a post that a report finds unavailable', async () => {
  servePosts([post]);
  fakeApi.failOn('POST /reports', 404, 'post_not_found');
  const { user } = await renderScreen(FeedScreen);
  await pressButton(user, 'Report post by Kenta');
  fakeApi.hold('GET /posts');

  await pressButton(user, 'Inappropriate content');

  expect(
    await screen.findByText('No posts yet', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test('includes the post in a report', async () => {
  servePosts([post]);
  fakeApi.on('POST /reports', {});
  const { user } = await renderScreen(FeedScreen);

  await pressButton(user, 'Report post by Kenta');
  await pressButton(user, 'Inappropriate content');

  await screen.findByText('Report sent');
  expect(fakeApi.getRequests('POST /reports')[0].body).toMatchObject({
    targetUserId: post.author.userId,
    postId: post.id,
  });
});

test('deletes an own post after confirmation', async () => {
  servePosts([ownPost]);
  fakeApi.on('DELETE /posts/:postId', null);
  const { user } = await renderScreen(FeedScreen, { currentUser });

  await pressButton(user, 'Delete post');
  await pressButton(user, 'Delete');

  expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
});

test('removes an own post that an earlier attempt deleted', async () => {
  servePosts([ownPost]);
  fakeApi.failOn('DELETE /posts/:postId', 404, 'post_not_found');
  const { user } = await renderScreen(FeedScreen, { currentUser });

  await pressButton(user, 'Delete post');
  await pressButton(user, 'Delete');

  expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
});

test('labels a removed post for its author', async () => {
  servePosts([{ ...ownPost, removed: true }]);

  await renderScreen(FeedScreen, { currentUser });

  expect(await screen.findByText('Removed')).toBeOnTheScreen();
});

test('shows the cached posts after an offline cold start', async () => {
  servePosts([post]);
  const { platform } = await renderScreen(FeedScreen, { currentUser });
  await screen.findByText(post.caption);
  await quitApp(platform);
  await fakeNetwork.setOnline(false);

  await renderScreen(FeedScreen, { currentUser, platform });

  expect(await screen.findByText(post.caption)).toBeOnTheScreen();
});
