import { httpClient } from './httpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @param {Schemas['CodeRequest']} request */
export function requestCode(request) {
  return httpClient.post('/auth/code', request);
}

/**
 * @param {Schemas['SignUpRequest']} request
 * @returns {Promise<Schemas['TokenPair']>}
 */
export function signUp(request) {
  return httpClient.post('/auth/signup', request);
}

/**
 * @param {Schemas['SignInRequest']} request
 * @returns {Promise<Schemas['TokenPair']>}
 */
export function signIn(request) {
  return httpClient.post('/auth/login', request);
}

/**
 * @param {Schemas['PasswordResetRequest']} request
 * @returns {Promise<Schemas['TokenPair']>}
 */
export function resetPassword(request) {
  return httpClient.post('/auth/password-reset', request);
}

export function revokeSession(refreshToken) {
  return httpClient.post('/auth/logout', { refreshToken });
}
