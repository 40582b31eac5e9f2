import { getImagePath, uploadImage } from './members';
import { addLibraryPhotos } from './profileForms';

export async function publishPost(member, caption) {
  const imageKeys = [await uploadImage(member, 'post', 'scene-bunker')];
  return member.api.post('/posts', { imageKeys, caption });
}

export function openFeed(page, t) {
  return page.getByRole('tab', { name: t('shell:tabs.feed') }).click();
}

/** Finds the Feed's compose button, or the publish button while Compose Post is open. */
export function findPostButton(page, t) {
  return page.getByRole('button', { name: t('feed:compose.action'), exact: true });
}

/** Opens Compose Post from the Feed, fills it in and presses Post. */
export async function submitPost(page, t, caption, imageNames = ['scene-fuji-fairway']) {
  await findPostButton(page, t).click();
  await addLibraryPhotos(page, t, t('photos:grid.add'), ...imageNames.map(getImagePath));
  await page.getByRole('textbox', { name: t('feed:compose.caption') }).fill(caption);
  await findPostButton(page, t).click();
}
