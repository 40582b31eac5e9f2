import { httpClient } from './httpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['VerificationStatus']>} */
export function fetchVerification() {
  return httpClient.get('/me/verification');
}

/**
 * @param {Schemas['VerificationSubmission']} submission
 * @returns {Promise<Schemas['VerificationStatus']>}
 */
export function submitVerification(submission) {
  return httpClient.post('/me/verification', submission);
}
