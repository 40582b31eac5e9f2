import { screen } from '@testing-library/react-native';

import { buildTokens, enterText, fakeApi, pressButton } from '../../../testing';
import { openFromWelcome } from '../testing';

async function signInWithPassword() {
  const { user, platform } = await openFromWelcome('Sign in');
  await enterText('E-mail', 'misaki@example.com');
  await enterText('Password', 'fairway-2027');
  await pressButton(user, 'Sign in');
  return { platform };
}

test('stores the tokens of a sign-in in the keychain', async () => {
  const tokens = buildTokens();
  fakeApi.on('POST /auth/login', tokens);

  const { platform } = await signInWithPassword();

  await screen.findByText('Signed in');
  expect(await platform.tokenStorage.loadTokens()).toEqual(tokens);
});

test.each([
  [401, 'invalid_credentials', 'The e-mail address or password is incorrect.'],
  [403, 'account_suspended', 'Account suspended'],
  [403, 'second_factor_required', /sign in to the web console/],
  [429, 'rate_limited', /Too many attempts/],
])('explains %i %s', async (status, code, expectedText) => {
  fakeApi.failOn('POST /auth/login', status, code);

  await signInWithPassword();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('resets the password of the typed address', async () => {
  fakeApi.on('POST /auth/password-reset', buildTokens());
  const { user } = await openFromWelcome('Sign in');
  await enterText('E-mail', 'misaki@example.com');

  await pressButton(user, 'Forgot your password?');
  await enterText('New password', 'new-fairway');
  await pressButton(user, 'Send code');
  await enterText('6-digit code', '482913');

  expect(await screen.findByText('Signed in')).toBeOnTheScreen();
  expect(fakeApi.getRequests('POST /auth/password-reset')[0].body).toEqual({
    email: 'misaki@example.com',
    password: 'new-fairway',
    code: '482913',
  });
});
