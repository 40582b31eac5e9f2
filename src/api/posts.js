import { ignoreErrorCode } from './ApiError';
import { httpClient } from './httpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {string | null} authorId Null lists the posts of every visible member.
 * @returns {Promise<Schemas['Page_FeedPost_']>}
 */
export function fetchPosts(authorId, { cursor, signal }) {
  return httpClient.get('/posts', { params: { authorId, cursor }, signal });
}

/**
 * A repeat with the same `imageKeys` only updates the caption, so a retry never posts twice.
 *
 * @param {Schemas['PostRequest']} post
 * @returns {Promise<Schemas['FeedPost']>}
 */
export function createPost(post) {
  return httpClient.post('/posts', post);
}

/** A repeat succeeds. */
export function deletePost(postId) {
  return httpClient.delete(`/posts/${postId}`).catch(ignoreErrorCode('post_not_found'));
}

/** @returns {Promise<Schemas['PostLikeState']>} */
export function setPostLike(postId, isLiked) {
  const url = `/posts/${postId}/like`;
  return isLiked ? httpClient.put(url) : httpClient.delete(url);
}
