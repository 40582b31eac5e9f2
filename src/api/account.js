import { ignoreErrorCode } from './ApiError';
import { httpClient } from './httpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['Visibility']} visibility
 * @returns {Promise<Schemas['OwnProfile']>}
 */
export function saveVisibility(visibility) {
  return httpClient.put('/me/visibility', { visibility });
}

/** @returns {Promise<Schemas['AccountExport']>} */
export function fetchAccountExport() {
  return httpClient.get('/me/export');
}

/** Also revokes every session of the account. A repeat succeeds. */
export function deleteAccount() {
  return httpClient.delete('/me').catch(ignoreErrorCode('account_deleted'));
}
