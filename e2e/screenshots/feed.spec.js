import {
  captureScreen,
  expect,
  failRoute,
  getImagePath,
  goOffline,
  goOnline,
  holdRoute,
  openTab,
  test,
} from '../support';
import { getPostButton, publishPost } from '../support/feed';
import { addLibraryPhotos } from '../support/photos';

test('posts and composing', { tag: '@main' }, async ({ accounts, openApp, t }) => {
  const page = await openApp(await accounts.signInTestLogin('Kenta'));
  await openTab(page, t, 'feed');
  await expect(page.getByRole('article').first()).toBeVisible();
  await captureScreen(page, 'posts');

  await getPostButton(page, t).click();
  const captionField = page.getByRole('textbox', { name: t('feed:compose.caption') });
  await expect(captionField).toBeVisible();
  await captureScreen(page, 'compose-empty');

  const releaseUploads = await holdRoute(page, 'POST /media');
  const imagePaths = ['scene-cherry-blossom-hole', 'scene-clubhouse-lunch'].map(getImagePath);
  await addLibraryPhotos(page, t, t('photos:grid.add'), ...imagePaths);
  await captionField.fill('Front nine in 46, then katsu curry.');
  await captureScreen(page, 'compose-uploading');

  releaseUploads();
  await captionField.fill('あ'.repeat(301));
  await getPostButton(page, t).click();
  await expect(page.getByText(t('common:validation.tooLong', { max: 300 }))).toBeVisible();
  await captureScreen(page, 'compose-too-long');

  await failRoute(page, 'POST /posts', { status: 504, code: 'timeout' });
  await captionField.fill('Front nine in 46, then katsu curry.');
  await getPostButton(page, t).click();
  await expect(page.getByRole('button', { name: t('common:actions.retry') })).toBeVisible();
  await captureScreen(page, 'compose-timeout');
});

test('loading, error, empty and locked', async ({ createMember, openApp, t }) => {
  const page = await openApp(await createMember({ verification: 'none' }));
  await failRoute(page, 'GET /posts');
  const releaseRoute = await holdRoute(page, 'GET /posts');
  await openTab(page, t, 'feed');
  await expect(getPostButton(page, t)).toBeVisible();
  await captureScreen(page, 'loading');

  releaseRoute();
  await expect(page.getByText(t('common:errorState.title'))).toBeVisible();
  await captureScreen(page, 'error');

  await page.route('**/posts', (route) => route.fulfill({ json: { items: [], nextCursor: null } }));
  await page.getByRole('button', { name: t('common:actions.retry') }).click();
  await expect(page.getByText(t('feed:empty.title'))).toBeVisible();
  await captureScreen(page, 'empty');

  await getPostButton(page, t).click();
  await expect(page.getByRole('heading', { name: t('feed:verifyToPost.title') })).toBeVisible();
  await captureScreen(page, 'locked');
});

test('locked during the ID review', async ({ accounts, openApp, t }) => {
  const page = await openApp(await accounts.signInTestLogin('Hina'));
  await openTab(page, t, 'feed');
  await expect(page.getByRole('article').first()).toBeVisible();
  await getPostButton(page, t).click();
  await expect(page.getByText(t('feed:verifyToPost.pending.message'))).toBeInViewport();
  await captureScreen(page, 'locked-in-review');
});

test('removed post with the longest text', async ({ createMember, moderator, openApp, t }) => {
  const author = await createMember({ nickname: 'あ'.repeat(20) });
  const post = await publishPost(author, 'あ'.repeat(300));
  const reporter = await createMember({ verification: 'none' });
  await reporter.api.post('/reports', {
    targetUserId: author.userId,
    postId: post.id,
    reason: 'inappropriate',
  });
  const reports = await moderator.api.get('/moderation/reports');
  const report = reports.items.find(({ targetUserId }) => targetUserId === author.userId);
  await moderator.api.post(`/moderation/reports/${report.id}/resolve`, { action: 'remove_post' });
  const page = await openApp(author);
  await openTab(page, t, 'profile');
  const postTile = page.getByRole('button', { name: t('feed:member.openPost') });
  await postTile.scrollIntoViewIfNeeded();
  await captureScreen(page, 'removed-tile');

  await postTile.click();
  await expect(page.getByText(t('feed:post.removedMessage'))).toBeVisible();
  await captureScreen(page, 'member-posts-removed');

  await page.getByRole('button', { name: t('feed:post.delete') }).click();
  await expect(page.getByRole('heading', { name: t('feed:deletion.title') })).toBeVisible();
  await captureScreen(page, 'deletion');
});

test('offline', async ({ accounts, openApp, t }) => {
  const page = await openApp(await accounts.signInTestLogin('Misaki'));
  await expect(page.getByRole('tablist')).toBeVisible();
  await goOffline(page);
  await openTab(page, t, 'feed');
  await expect(
    page.getByRole('heading', { name: t('common:errorState.offlineTitle') }),
  ).toBeVisible();
  await captureScreen(page, 'offline-uncached');

  await goOnline(page);
  await expect(page.getByRole('article').first()).toBeVisible();
  await goOffline(page);
  await expect(page.getByText(t('common:offline'), { exact: true })).toBeVisible();
  await captureScreen(page, 'offline');
});
