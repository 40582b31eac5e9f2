import { httpClient } from './httpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['ProfileRequest']} request
 * @returns {Promise<Schemas['OwnProfile']>}
 */
export function saveProfile(request) {
  return httpClient.put('/me/profile', request);
}
