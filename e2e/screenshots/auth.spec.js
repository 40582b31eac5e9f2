import { addToDay, getToday } from '../../src/utils/days';
import { captureScreen, expect, failRoute, holdRoute, pressButton, test } from '../support';
import { enterCode, fillSignUpForm, submitSignInForm } from '../support/authForms';

const CREDENTIALS = { email: 'hinata@example.com', password: 'fairway-2027' };

async function captureWithText(page, text, name) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, name);
}

test('welcome', { tag: '@main' }, async ({ openApp, t }) => {
  const page = await openApp();

  for (const slide of ['match', 'calendar', 'safety']) {
    await page.getByRole('heading', { name: t(`auth:landing.slides.${slide}.title`) }).waitFor();
    await captureScreen(page, `welcome-${slide}`);
    await pressButton(page, t('auth:landing.nextSlide'));
  }
});

test('sign-up', { tag: '@main' }, async ({ accounts, openApp, t }) => {
  const { email } = await accounts.signInTestLogin('Misaki');
  const page = await openApp();

  await pressButton(page, t('auth:signUp.action'));
  await captureWithText(page, t('auth:signUp.title'), 'sign-up');
  await pressButton(page, t('common:actions.continue'));
  await captureWithText(page, t('auth:validation.email'), 'sign-up-errors');
  await pressButton(page, t('common:actions.back'));

  await fillSignUpForm(page, t, { ...CREDENTIALS, birthDate: addToDay(getToday(), -17, 'year') });
  await pressButton(page, t('common:actions.continue'));
  await captureWithText(page, t('auth:errors.underage'), 'sign-up-underage');
  await pressButton(page, t('common:actions.back'));
  await captureWithText(page, t('shell:unsavedChanges.title'), 'sign-up-discard');
  await pressButton(page, t('shell:unsavedChanges.discard'));

  await fillSignUpForm(page, t, { ...CREDENTIALS, email, birthDate: '1994-05-12' });
  await pressButton(page, t('common:actions.continue'));
  await enterCode(page, t, '482');
  await captureWithText(page, t('auth:code.title'), 'code');
  await enterCode(page, t, await accounts.readMailedCode(email));
  await captureWithText(page, t('auth:notices.existingAccount'), 'sign-in-existing-account');
});

test('sign-in', { tag: '@main' }, async ({ accounts, openApp, t }) => {
  const page = await openApp();

  await submitSignInForm(page, t, CREDENTIALS);
  await captureWithText(page, t('auth:errors.invalid_credentials'), 'sign-in-error');
  await pressButton(page, t('auth:signIn.forgotPassword'));
  await captureWithText(page, t('auth:passwordReset.title'), 'password-reset');
  await pressButton(page, t('common:actions.back'));

  await page.getByRole('radio', { name: t('auth:signIn.methods.code') }).click();
  await captureWithText(page, t('auth:signIn.codeHint'), 'sign-in-by-code');
  await pressButton(page, t('auth:code.send'));
  const code = await accounts.readMailedCode(CREDENTIALS.email);
  await enterCode(
    page,
    t,
    code.replace(/^./, (digit) => (Number(digit) + 1) % 10),
  );
  await captureWithText(page, t('auth:errors.invalid_code'), 'code-error');
  await enterCode(page, t, code);
  await captureWithText(page, t('auth:errors.account_not_found'), 'code-unknown-account');
});

test('launch', async ({ accounts, openApp, t }) => {
  let releaseAccount;
  const page = await openApp(await accounts.signInTestLogin('Misaki'), {
    beforeLaunch: async (blankPage) => {
      await failRoute(blankPage, 'GET /me');
      releaseAccount = await holdRoute(blankPage, 'GET /me');
    },
  });

  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'launch');
  releaseAccount();
  await captureWithText(page, t('common:errorState.title'), 'launch-error');
});

for (const { name, error, textKey } of [
  {
    name: 'expired',
    error: { status: 401, code: 'invalid_token' },
    textKey: 'notices.expiredTitle',
  },
  {
    name: 'suspended',
    error: { status: 403, code: 'account_suspended' },
    textKey: 'errors.account_suspended',
  },
]) {
  test(`${name} session`, async ({ accounts, openApp, t }) => {
    const page = await openApp(await accounts.signInTestLogin('Misaki'), {
      beforeLaunch: async (blankPage) => {
        await failRoute(blankPage, 'GET /me', error);
        await failRoute(blankPage, 'POST /auth/refresh', error);
      },
    });

    await captureWithText(page, t(`auth:${textKey}`), `welcome-${name}`);
  });
}
