import { httpClient } from './httpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['MatchCategory']} category
 * @returns {Promise<Schemas['Page_MatchResponse_']>}
 */
export function fetchMatches(category, { cursor, signal }) {
  return httpClient.get('/matches', { params: { category, cursor }, signal });
}

/** @returns {Promise<Schemas['MatchResponse']>} */
export function fetchMatch(matchId) {
  return httpClient.get(`/matches/${matchId}`);
}

/** @returns {Promise<Schemas['UnreadCount']>} */
export function fetchUnreadCount({ signal }) {
  return httpClient.get('/matches/unread-count', { signal });
}

export function acknowledgeMatch(matchId) {
  return httpClient.put(`/matches/${matchId}/acknowledgement`);
}

/** @returns {Promise<Schemas['Page_MessageResponse_']>} Newest first. */
export function fetchMessages(matchId, { cursor, afterSequence, limit, signal }) {
  return httpClient.get(`/matches/${matchId}/messages`, {
    params: { cursor, afterSequence, limit },
    signal,
  });
}

export function saveReadPosition(matchId, sequence) {
  return httpClient.put(`/matches/${matchId}/read-position`, { sequence });
}
