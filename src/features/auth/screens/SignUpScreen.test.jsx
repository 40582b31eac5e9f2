import { fireEvent, screen } from '@testing-library/react-native';

import { ROUTES } from '../../../routes/names';
import { buildTokens, enterText, fakeApi, getCurrentRoute, pressButton } from '../../../testing';
import { addToDay, getToday } from '../../../utils/days';
import { openFromWelcome } from '../testing';

async function fillSignUpForm({ email = 'misaki@example.com', birthDate = '1990-04-01' } = {}) {
  const { user, platform } = await openFromWelcome('Create an account');
  await enterText('E-mail', email);
  await enterText('Password', 'fairway-2027');
  await pressButton(user, 'Birth date');
  fireEvent.changeText(screen.getByTestId('date-time-picker'), birthDate);
  await user.press(screen.getByRole('checkbox'));
  return { user, platform };
}

test('creates the account with the form values and the mailed code', async () => {
  fakeApi.on('POST /auth/signup', buildTokens());
  const { user } = await fillSignUpForm();

  await pressButton(user, 'Continue');
  await enterText('6-digit code', '482913');

  expect(await screen.findByText('Signed in')).toBeOnTheScreen();
  expect(fakeApi.getRequests('POST /auth/signup')[0].body).toEqual({
    email: 'misaki@example.com',
    password: 'fairway-2027',
    birthDate: '1990-04-01',
    code: '482913',
  });
});

test('refuses a 17-year-old before requesting a code', async () => {
  const { user } = await fillSignUpForm({ birthDate: addToDay(getToday(), -17, 'year') });

  await pressButton(user, 'Continue');

  expect(await screen.findByText('You must be 18 or older.')).toBeOnTheScreen();
  expect(fakeApi.getRequests('POST /auth/code')).toEqual([]);
});

test('shows an error under each empty field', async () => {
  const { user } = await openFromWelcome('Create an account');

  await pressButton(user, 'Continue');

  const errors = await screen.findAllByRole('alert');
  expect(errors.map((error) => error.props.children)).toEqual([
    'Enter an address like name@example.com.',
    'Use at least 8 characters.',
    'Choose your birth date.',
    'Please agree before you continue.',
  ]);
});

test('normalizes a full-width e-mail address', async () => {
  const { user } = await fillSignUpForm({ email: ' ｍｉｓａｋｉ＠ｅｘａｍｐｌｅ．ｃｏｍ ' });

  await pressButton(user, 'Continue');

  expect(await screen.findByText('misaki@example.com')).toBeOnTheScreen();
});

test("shows the server's field error and keeps the typed address", async () => {
  const { user } = await fillSignUpForm({ email: 'taro.@example.com' });
  fakeApi.failOn('POST /auth/code', 422, 'invalid_request', { email: 'nonstandard_email' });

  await pressButton(user, 'Continue');

  expect(await screen.findByText(/Please use another address/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('taro.@example.com');
});

test('continues to the code screen when a code was sent within the last minute', async () => {
  const { user } = await fillSignUpForm();
  fakeApi.failOn('POST /auth/code', 429, 'code_recently_sent');

  await pressButton(user, 'Continue');

  expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
});

test('leads to sign-in when the address already has an account', async () => {
  fakeApi.failOn('POST /auth/signup', 409, 'email_taken');
  const { user } = await fillSignUpForm();

  await pressButton(user, 'Continue');
  await enterText('6-digit code', '482913');

  expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
  expect(screen.getByText('You already have an account')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('misaki@example.com');
});

test.each([
  ['Terms of Service', 'terms'],
  ['Privacy Policy', 'privacy'],
])('links to the %s', async (label, document) => {
  const { user } = await openFromWelcome('Create an account');

  await pressButton(user, label);

  expect(getCurrentRoute()).toEqual({ name: ROUTES.LEGAL_DOCUMENT, params: { document } });
});

test.each([
  ['Keep editing', ROUTES.SIGN_UP],
  ['Discard', ROUTES.LANDING],
])('asks before leaving a filled form: %s', async (answer, expectedRouteName) => {
  const { user } = await fillSignUpForm();

  await pressButton(user, 'Back');
  await pressButton(user, answer);

  expect(getCurrentRoute().name).toBe(expectedRouteName);
});
