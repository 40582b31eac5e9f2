import { uploadImage } from './members';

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
