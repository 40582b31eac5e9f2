import { expect, failRoute, test } from '../support';

async function submitPassword(page, { email, password }) {
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Continue' }).click();
}

async function submitCode(page, code) {
  await page.getByLabel('6-digit code').fill(code);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

test('a moderator signs in with a password and a mailed code', async ({
  accounts,
  moderator,
  openConsole,
}) => {
  const page = await openConsole(null);

  await submitPassword(page, moderator);
  await submitCode(page, await accounts.readMailedCode(moderator.email));

  await expect(page.getByText('No one is waiting')).toBeVisible();
});

test('a wrong password is reported under its field', async ({ moderator, openConsole }) => {
  const page = await openConsole(null);

  await submitPassword(page, { ...moderator, password: 'incorrect password' });

  await expect(page.getByLabel('Password')).toHaveAccessibleDescription(/password is incorrect/);
});

test('a wrong code is reported under its field', async ({ accounts, moderator, openConsole }) => {
  const page = await openConsole(null);
  await submitPassword(page, moderator);
  const code = await accounts.readMailedCode(moderator.email);

  await submitCode(
    page,
    code.replace(/\d/, (digit) => 9 - digit),
  );

  await expect(page.getByLabel('6-digit code')).toHaveAccessibleDescription(/code is incorrect/);
});

test('a member cannot sign in', async ({ accounts, openConsole }) => {
  const page = await openConsole(null);

  await submitPassword(page, await accounts.signUp());

  await expect(page.getByLabel('E-mail')).toHaveAccessibleDescription(/not a moderator/);
});

test('an invalid access token is refreshed', async ({ moderator, openConsole }) => {
  const page = await openConsole({ tokens: { ...moderator.tokens, accessToken: 'expired' } });

  await expect(page.getByText('No one is waiting')).toBeVisible();
});

test('an unavailable refresh route does not end the session', async ({
  moderator,
  openConsole,
}) => {
  const page = await openConsole(moderator);
  await failRoute(page, 'GET /moderation/reports', { status: 401, code: 'invalid_token' });
  await failRoute(page, 'POST /auth/refresh');

  await page.getByRole('link', { name: 'Reports' }).click();

  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});

test('a revoked session returns to sign-in', async ({ moderator, openConsole }) => {
  await moderator.api.post('/auth/logout', { refreshToken: moderator.tokens.refreshToken });

  const page = await openConsole(moderator);

  await expect(page.getByText('Your session has ended.')).toBeVisible();
  await expect(page.getByLabel('Password')).toBeVisible();
});

test('signing out revokes the tokens', async ({ moderator, openConsole }) => {
  const page = await openConsole(moderator);
  const logoutResponse = page.waitForResponse('**/auth/logout');

  await page.getByRole('button', { name: 'Sign out' }).click();

  await logoutResponse;
  await expect(page.getByLabel('Password')).toBeVisible();
  await expect(moderator.api.get('/me')).rejects.toThrow('invalid_token');
});
