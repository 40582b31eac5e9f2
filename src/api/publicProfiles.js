import { httpClient } from './httpClient';

/** @returns {Promise<import('./schema').components['schemas']['PublicProfile']>} */
export function fetchPublicProfile(userId, { signal }) {
  return httpClient.get(`/profiles/${userId}`, { signal });
}
