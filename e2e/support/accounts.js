import { expect } from '@playwright/test';

import { createApiClient } from './apiClient';

const PASSWORD = 'browser-test-password';

/**
 * @typedef {object} Account
 * @property {string} userId
 * @property {string} email
 * @property {string} password
 * @property {{accessToken: string, refreshToken: string}} tokens
 * @property {import('axios').AxiosInstance} api Calls the API as this account.
 */

/** Signs accounts up and in through the public API, with codes from the server's mail sink. */
export function createAccountClient(apiUrl) {
  const api = createApiClient(apiUrl);
  const readCounts = new Map();
  let signUpCount = 0;

  async function buildAccount({ email, password }, tokens) {
    const accountApi = createApiClient(apiUrl, tokens.accessToken);
    const { id, profile } = await accountApi.get('/me');
    return { ...profile, userId: id, email, password, tokens, api: accountApi };
  }

  /** Waits for a mail to `email` that no earlier call has read, and returns the newest code. */
  async function readMailedCode(email) {
    const fetchMail = () => api.get('/dev/mail', { params: { to: email } });
    await expect
      .poll(async () => (await fetchMail()).length, `a new mail to ${email}`)
      .toBeGreaterThan(readCounts.get(email) ?? 0);
    const messages = await fetchMail();
    readCounts.set(email, messages.length);
    return messages[0].code;
  }

  async function requestCode(email) {
    await api.post('/auth/code', { email });
    return readMailedCode(email);
  }

  /** @returns {Promise<Account>} A new account without a profile. */
  async function signUp({ birthDate = '1992-04-01' } = {}) {
    signUpCount += 1;
    const credentials = { email: `member${signUpCount}@example.com`, password: PASSWORD };
    const code = await requestCode(credentials.email);
    const tokens = await api.post('/auth/signup', { ...credentials, birthDate, code });
    return { ...(await buildAccount(credentials, tokens)), birthDate };
  }

  /** Returns the tokens of a further session, as on another device. */
  async function createSession({ email }) {
    return api.post('/auth/login', { email, code: await requestCode(email) });
  }

  /** @returns {Promise<Account>} The development server's test login named `name`. */
  async function signInTestLogin(name) {
    const logins = await api.get('/dev/logins');
    const { email, password, role } = logins.find((login) => login.name === name);
    const code = await requestCode(email);
    const body = role === 'moderator' ? { email, code, password } : { email, code };
    return buildAccount({ email, password }, await api.post('/auth/login', body));
  }

  return { createSession, readMailedCode, signInTestLogin, signUp };
}
