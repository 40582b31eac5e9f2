import { expect, test } from './support';
import { enterCode, fillSignUpForm, submitSignInForm } from './support/authForms';

const SIGN_UP_VALUES = {
  email: 'new@example.com',
  password: 'fairway-2027',
  birthDate: '1990-04-01',
};

for (const { timezoneId, time } of [
  { timezoneId: 'Asia/Tokyo', time: '2027-01-09T08:30:00+09:00' },
  { timezoneId: 'America/Los_Angeles', time: '2027-01-09T20:00:00-08:00' },
]) {
  test(`sign-up shows and stores the picked birth date in ${timezoneId}`, async ({
    accounts,
    openApp,
    t,
  }) => {
    const page = await openApp(null, {
      timezoneId,
      beforeLaunch: (blankPage) => blankPage.clock.setSystemTime(time),
    });

    await fillSignUpForm(page, t, SIGN_UP_VALUES);
    await expect(page.getByText('Apr 1, 1990')).toBeVisible();
    await page.getByRole('button', { name: 'Continue' }).click();
    const accountResponse = page.waitForResponse('**/me');
    await enterCode(page, t, await accounts.readMailedCode(SIGN_UP_VALUES.email));

    expect(await (await accountResponse).json()).toMatchObject({ signupBirthDate: '1990-04-01' });
  });
}

test('sign-up with a registered address leads to sign-in', async ({
  accounts,
  createMember,
  openApp,
  t,
}) => {
  const { email, password } = await createMember({ verification: 'none' });
  const page = await openApp();

  await fillSignUpForm(page, t, { ...SIGN_UP_VALUES, email });
  await page.getByRole('button', { name: 'Continue' }).click();
  await enterCode(page, t, await accounts.readMailedCode(email));
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();

  await expect(page.getByRole('tab', { name: 'Discover' })).toBeVisible();
});

test('a sign-in with a password survives a restart', async ({ createMember, openApp, t }) => {
  const page = await openApp();
  await submitSignInForm(page, t, await createMember({ verification: 'none' }));
  await page.getByRole('tab', { name: 'Discover' }).waitFor();

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Discover' })).toBeVisible();
});

test('a member signs in with a mailed code', async ({ accounts, createMember, openApp, t }) => {
  const { email } = await createMember({ verification: 'none' });
  const page = await openApp();

  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('radio', { name: 'With a code' }).click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email.toUpperCase());
  await page.getByRole('button', { name: 'Send code' }).click();
  await enterCode(page, t, await accounts.readMailedCode(email));

  await expect(page.getByRole('tab', { name: 'Discover' })).toBeVisible();
});

test('a password reset signs in this device and signs out the other', async ({
  accounts,
  createMember,
  openApp,
  t,
}) => {
  const member = await createMember({ verification: 'none' });
  const otherPage = await openApp(member);
  await otherPage.getByRole('tab', { name: 'Discover' }).waitFor();
  const page = await openApp();

  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(member.email);
  await page.getByRole('button', { name: 'Forgot your password?' }).click();
  await page.getByRole('textbox', { name: 'New password' }).fill('another-fairway');
  await page.getByRole('button', { name: 'Send code' }).click();
  await enterCode(page, t, await accounts.readMailedCode(member.email));

  await expect(page.getByRole('tab', { name: 'Discover' })).toBeVisible();
  await expect(otherPage.getByText('Your session has ended')).toBeVisible();
});

test('the Offline bar disappears by itself when the server returns', async ({
  createMember,
  openApp,
  server,
}) => {
  const page = await openApp(await createMember({ verification: 'none' }));
  await page.getByRole('tab', { name: 'Discover' }).waitFor();
  await server.stop();
  await page.reload();
  await page.getByText('Offline', { exact: true }).waitFor();

  await server.start();

  await expect(page.getByText('Offline', { exact: true })).toBeHidden();
  await expect(page.getByRole('tab', { name: 'Discover' })).toBeVisible();
});
