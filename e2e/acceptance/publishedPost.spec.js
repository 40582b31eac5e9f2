import { expect, openTab, test } from '../support';
import { getTopCard } from '../support/candidates';
import { publishPost, submitPost } from '../support/feed';

test('a post with two images appears at the top of the Feed and on Profile Detail', async ({
  createMember,
  openApp,
  t,
}) => {
  const reader = await createMember({ gender: 'man' });
  await publishPost(reader, 'An older post');
  const author = await createMember();
  const page = await openApp(author);
  await openTab(page, t, 'feed');

  await submitPost(page, t, 'Front nine in 46', ['scene-fuji-fairway', 'scene-clubhouse-lunch']);

  const topPost = page.getByRole('article').first();
  await expect(topPost.getByText('Front nine in 46')).toBeInViewport();
  await expect(topPost.getByText('1/2')).toBeVisible();
  const readerPage = await openApp(reader);
  await getTopCard(readerPage, author).click();
  await expect(readerPage.getByRole('button', { name: 'Front nine in 46' })).toBeVisible();
});
