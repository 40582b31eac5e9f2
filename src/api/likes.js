import { httpClient } from './httpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['LikeDirection']} direction
 * @returns {Promise<Schemas['Page_PublicProfile_']>}
 */
export function fetchLikePage(direction, { cursor, signal }) {
  return httpClient.get('/likes', { params: { direction, cursor }, signal });
}

/** @returns {Promise<Schemas['LikeSummary']>} */
export function fetchLikeSummary({ signal }) {
  return httpClient.get('/likes/summary', { signal });
}

/** @returns {Promise<Schemas['LikeResult']>} */
export function createLike(userId) {
  return httpClient.put(`/likes/${userId}`);
}

export function createSkip(userId) {
  return httpClient.put(`/skips/${userId}`);
}

export function deleteSkip(userId) {
  return httpClient.delete(`/skips/${userId}`);
}
