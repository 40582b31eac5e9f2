import { getButton } from './controls';
import { getImagePath, uploadImage } from './members';
import { addLibraryPhotos } from './photos';

export async function publishPost(member, caption) {
  const imageKeys = [await uploadImage(member, 'post', 'scene-bunker')];
  return member.api.post('/posts', { imageKeys, caption });
}

/** Returns the Feed's compose button, or the publish button while Compose Post is open. */
export function getPostButton(page, t) {
  return getButton(page, t('feed:compose.action'));
}

/** Opens Compose Post from the Feed, fills it in and presses Post. */
export async function submitPost(page, t, caption, imageNames = ['scene-fuji-fairway']) {
  await getPostButton(page, t).click();
  await addLibraryPhotos(page, t, t('photos:grid.add'), ...imageNames.map(getImagePath));
  await page.getByRole('textbox', { name: t('feed:compose.caption') }).fill(caption);
  await getPostButton(page, t).click();
}
