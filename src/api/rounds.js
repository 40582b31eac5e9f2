import { httpClient } from './httpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_UpcomingRound_']>} Accepted rounds from today, soonest first. */
export function fetchUpcomingRounds({ cursor, signal }) {
  return httpClient.get('/rounds', { params: { cursor }, signal });
}

/** @returns {Promise<Schemas['RoundResponse']>} */
export function fetchRound(roundId, { signal }) {
  return httpClient.get(`/rounds/${roundId}`, { signal });
}

/**
 * @param {string} matchId
 * @param {Schemas['RoundProposal']} proposal
 * @returns {Promise<Schemas['RoundResponse']>}
 */
export function proposeRound(matchId, proposal) {
  return httpClient.post(`/matches/${matchId}/rounds`, proposal);
}

/**
 * @param {string} roundId
 * @param {Schemas['RoundAcceptance']} acceptance
 * @returns {Promise<Schemas['RoundResponse']>}
 */
export function acceptRound(roundId, acceptance) {
  return httpClient.post(`/rounds/${roundId}/accept`, acceptance);
}

/** @returns {Promise<Schemas['RoundResponse']>} */
export function declineRound(roundId) {
  return httpClient.post(`/rounds/${roundId}/decline`);
}

/** @returns {Promise<Schemas['RoundResponse']>} */
export function cancelRound(roundId) {
  return httpClient.post(`/rounds/${roundId}/cancel`);
}
