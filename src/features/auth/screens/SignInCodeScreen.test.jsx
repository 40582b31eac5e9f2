import { screen } from '@testing-library/react-native';

import { buildTokens, enterText, fakeApi, fakeNetwork, pressButton } from '../../../testing';
import { openFromWelcome } from '../testing';

async function openCodeScreen() {
  fakeApi.on('POST /auth/login', buildTokens());
  const { user } = await openFromWelcome('Sign in');
  await user.press(screen.getByRole('radio', { name: 'With a code' }));
  await enterText('E-mail', 'misaki@example.com');
  await pressButton(user, 'Send code');
  await screen.findByLabelText('6-digit code');
  return { user };
}

afterEach(() => jest.useRealTimers());

test('submits full-width digits once, at the sixth', async () => {
  await openCodeScreen();

  await enterText('6-digit code', '４８２９１');
  await enterText('6-digit code', '４８２９１３');

  await screen.findByText('Signed in');
  expect(fakeApi.getBodies('POST /auth/login')).toEqual([
    { email: 'misaki@example.com', code: '482913' },
  ]);
});

test('empties the field after a wrong code', async () => {
  await openCodeScreen();
  fakeApi.failOn('POST /auth/login', 401, 'invalid_code');

  await enterText('6-digit code', '000000');

  expect(await screen.findByText(/That code is wrong or has expired/)).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test('keeps the code for another attempt after a network failure', async () => {
  const { user } = await openCodeScreen();
  await fakeNetwork.setOnline(false);
  await enterText('6-digit code', '482913');
  await screen.findByText(/Can’t connect/);
  await fakeNetwork.setOnline(true);

  await pressButton(user, 'Continue');

  expect(await screen.findByText('Signed in')).toBeOnTheScreen();
});

test('leads to sign-up when the address has no account', async () => {
  const { user } = await openCodeScreen();
  fakeApi.failOn('POST /auth/login', 404, 'account_not_found');

  await enterText('6-digit code', '482913');
  await pressButton(user, 'Create an account');

  expect(await screen.findByText('Create your account')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('misaki@example.com');
});

test('offers another code after 60 seconds, also if timers were paused', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  const { user } = await openCodeScreen();
  expect(screen.getByText(/Send again in/)).toBeOnTheScreen();

  jest.setSystemTime(Date.now() + 60_000);
  await pressButton(user, 'Send again');

  expect(await screen.findByText('We sent you a new code.')).toBeOnTheScreen();
  expect(fakeApi.getRequests('POST /auth/code')).toHaveLength(2);
});
