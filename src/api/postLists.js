/** Edits the cached lists of posts. */
import { buildPagesUpdater } from './pagedQuery';
import { applyConfirmedChange, reloadQueries } from './queryClient';
import { queryKeys } from './queryKeys';

export function updatePostLists(updatePosts) {
  return applyConfirmedChange(queryKeys.posts, buildPagesUpdater(updatePosts));
}

export function removeListedPost(postId) {
  return updatePostLists((posts) => posts.filter(({ id }) => id !== postId));
}

export function removePostsByAuthor(userId) {
  return updatePostLists((posts) => posts.filter(({ author }) => author.userId !== userId));
}

/** `post_not_found` does not say whether the author is unavailable too, so the lists also reload. */
export async function removeUnavailablePost(postId) {
  await removeListedPost(postId);
  reloadQueries(queryKeys.posts);
}
