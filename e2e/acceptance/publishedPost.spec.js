import { expect, getImagePath, test } from '../support';
import { findPostButton, openFeed, publishPost } from '../support/feed';
import { addLibraryPhotos } from '../support/profileForms';

test('a post with two images appears at the top of the Feed and on Profile Detail', async ({
  createMember,
  openApp,
  t,
}) => {
  const reader = await createMember({ gender: 'man' });
  await publishPost(reader, 'An older post');
  const page = await openApp(await createMember());
  await openFeed(page, t);

  await findPostButton(page, t).click();
  const imagePaths = ['scene-fuji-fairway', 'scene-clubhouse-lunch'].map(getImagePath);
  await addLibraryPhotos(page, t, 'Add photos', ...imagePaths);
  await page.getByRole('textbox', { name: 'Caption' }).fill('Front nine in 46');
  await findPostButton(page, t).click();

  const topPost = page.getByRole('article').first();
  await expect(topPost.getByText('Front nine in 46')).toBeInViewport();
  await expect(topPost.getByText('1/2')).toBeVisible();
  const readerPage = await openApp(reader);
  await readerPage.getByRole('button', { name: /^Aoi, / }).click();
  await expect(readerPage.getByRole('button', { name: 'Front nine in 46' })).toBeVisible();
});
