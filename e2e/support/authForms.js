import { pickDateTime } from './device';

/** Fills in the sign-up form, starting at Welcome. */
export async function fillSignUpForm(page, t, { email, password, birthDate }) {
  await page.getByRole('button', { name: t('auth:signUp.action') }).click();
  await page.getByRole('textbox', { name: t('auth:fields.email') }).fill(email);
  await page.getByRole('textbox', { name: t('auth:fields.password') }).fill(password);
  await pickDateTime(page.getByRole('button', { name: t('auth:fields.birthDate') }), birthDate);
  await page.getByRole('checkbox').click();
}

/** Signs in with a password, starting at Welcome. */
export async function submitSignInForm(page, t, { email, password }) {
  const signInButton = page.getByRole('button', { name: t('auth:signIn.action') });
  await signInButton.click();
  await page.getByRole('textbox', { name: t('auth:fields.email') }).fill(email);
  await page.getByRole('textbox', { name: t('auth:fields.password') }).fill(password);
  await signInButton.click();
}

export async function enterCode(page, t, code) {
  await page.getByRole('textbox', { name: t('auth:code.label') }).fill(code);
}
