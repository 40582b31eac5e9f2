import { addToDay, getToday } from '../../src/utils/days';
import { expect, test } from '../support';
import { fillSignUpForm } from '../support/authForms';

test('a 17-year-old is refused and no account is created', async ({ accounts, openApp, t }) => {
  const email = 'minor@example.com';
  const birthDate = addToDay(getToday(), -17, 'year');
  const page = await openApp();
  await fillSignUpForm(page, t, { email, password: 'fairway-2027', birthDate });

  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByText('You must be 18 or older.')).toBeVisible();
  await expect(accounts.createSession({ email })).rejects.toThrow('account_not_found');
});
