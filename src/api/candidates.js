import { httpClient } from './httpClient';

/**
 * @param {import('./schema').paths['/candidates']['get']['parameters']['query']} params
 * @returns {Promise<import('./schema').components['schemas']['CandidateList']>} In rank order.
 */
export function fetchCandidates(params, { signal }) {
  return httpClient.get('/candidates', { params, signal });
}
