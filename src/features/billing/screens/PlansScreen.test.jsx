import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { unavailableBilling } from '../../../platform/unavailableServices';
import { ROUTES } from '../../../routes/names';
import { fakeApi, getCurrentRoute, pressButton } from '../../../testing';
import { buildBilling, buildSubscription, renderPlans } from '../testing';

const STORE_ERROR = /^The store can’t be reached/;

test('offers three plans with their total, monthly price and saving', async () => {
  await renderPlans();

  const [month1, month6, month12] = await screen.findAllByRole('radio');

  expect(month1).toHaveAccessibleName('1 month, ¥3,800, ¥3,800 a month');
  expect(month6).toHaveAccessibleName('6 months, ¥14,400, ¥2,400 a month, Save 36%');
  expect(month12).toHaveAccessibleName('12 months, ¥20,400, ¥1,700 a month, Save 55%');
});

test('states the renewal terms of the selected plan', async () => {
  const { user } = await renderPlans();

  await user.press(await screen.findByRole('radio', { name: /^12 months/ }));

  expect(screen.getByText('Renews every 12 months until you cancel.')).toBeOnTheScreen();
});

test.each([
  { state: 'active', hasPremium: true, text: 'Renews on Jul 9, 2027' },
  { state: 'active', hasPremium: false, text: /as soon as the store confirms your payment/ },
  { state: 'canceled_active', hasPremium: true, text: 'Ends on Jul 9, 2027' },
  { state: 'past_due', hasPremium: false, text: /^Sending is paused/ },
  { state: 'expired', hasPremium: false, text: 'Premium ended on Jul 9, 2027' },
])('explains state $state with hasPremium $hasPremium', async ({ text, ...fields }) => {
  await renderPlans({ subscription: buildSubscription(fields) });

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('Manage opens the management URL', async () => {
  const subscription = buildSubscription();
  const { user } = await renderPlans({ subscription });

  await pressButton(user, 'Manage');

  expect(Linking.openURL).toHaveBeenCalledWith(subscription.managementUrl);
});

test('a billing event shows the state that the server reports, whatever its type', async () => {
  const { billing } = await renderPlans({ subscription: buildSubscription() });
  await screen.findByText('Active');
  fakeApi.on('GET /me/subscription', buildSubscription({ state: 'past_due', hasPremium: false }));
  const [eventListener] = billing.onEvent.mock.lastCall;

  await act(() => eventListener({ type: 'payment_succeeded' }));

  expect(await screen.findByText('Payment failed')).toBeOnTheScreen();
});

test('leads an unverified man to Verification', async () => {
  const { user } = await renderPlans({ verification: 'none' });

  await pressButton(user, 'Verify my ID');

  expect(getCurrentRoute()).toEqual({ name: ROUTES.VERIFICATION });
});

describe('when Billing is unreachable', () => {
  test('shows an error in place of the plans', async () => {
    await renderPlans({ billing: unavailableBilling });

    expect(await screen.findByText(STORE_ERROR)).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
  });

  test('Retry loads the plans', async () => {
    const { user, billing } = await renderPlans({ billing: { ...unavailableBilling } });
    await screen.findByText(STORE_ERROR);
    billing.getPlans = buildBilling().getPlans;

    await pressButton(user, 'Retry');

    expect(await screen.findAllByRole('radio')).toHaveLength(3);
  });

  test('a subscriber still sees his plan', async () => {
    await renderPlans({ billing: unavailableBilling, subscription: buildSubscription() });

    expect(await screen.findByText(STORE_ERROR)).toBeOnTheScreen();
    expect(screen.getByText('Renews on Jul 9, 2027')).toBeOnTheScreen();
  });
});
