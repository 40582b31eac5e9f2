import { screen } from '@testing-library/react-native';

import { unavailableBilling } from '../../../platform/unavailableServices';
import { ROUTES } from '../../../routes/names';
import { fakeApi, getCurrentRoute, pressButton } from '../../../testing';
import { buildBilling, buildSubscription, renderPlans } from '../testing';

test('purchases the selected plan', async () => {
  const { user, billing } = await renderPlans();
  await user.press(await screen.findByRole('radio', { name: /^1 month/ }));

  await pressButton(user, 'Subscribe for ¥3,800');

  expect(billing.purchase.mock.calls).toEqual([['month1']]);
});

test('offers no second payment while the server has not confirmed the first', async () => {
  const { user } = await renderPlans();

  await pressButton(user, /^Subscribe/);

  expect(await screen.findByText('Confirming your payment')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Subscribe/ })).not.toBeOnTheScreen();
});

test.each([
  { verification: 'approved', routeName: ROUTES.TABS },
  { verification: 'none', routeName: ROUTES.VERIFICATION },
])(
  'a confirmed purchase continues to $routeName when verification is $verification',
  async ({ verification, routeName }) => {
    const { user } = await renderPlans({ verification });
    await pressButton(user, /^Subscribe/);
    fakeApi.on('GET /me/subscription', buildSubscription());

    await pressButton(user, 'Continue');

    expect(getCurrentRoute()).toEqual({ name: routeName });
  },
);

test('a failed purchase shows an error and can be repeated', async () => {
  const billing = buildBilling({ purchase: unavailableBilling.purchase });
  const { user } = await renderPlans({ billing });

  await pressButton(user, /^Subscribe/);

  expect(await screen.findByText(/^The store can’t be reached/)).toBeOnTheScreen();
  expect(
    await screen.findByRole('button', { name: /^Subscribe/, disabled: false }),
  ).toBeOnTheScreen();
});

test('a subscriber cannot buy his current plan again', async () => {
  await renderPlans({ subscription: buildSubscription({ plan: 'month1' }) });

  expect(await screen.findByRole('radio', { name: /^1 month.*Current plan$/ })).toBeChecked();
  expect(screen.queryByRole('button', { name: /¥/ })).not.toBeOnTheScreen();
});

test('a subscriber can switch to another plan', async () => {
  const { user, billing } = await renderPlans({ subscription: buildSubscription() });
  await user.press(await screen.findByRole('radio', { name: /^12 months/ }));

  await pressButton(user, 'Switch for ¥20,400');

  expect(billing.purchase).toHaveBeenCalledWith('month12');
});

test('a switch is not confirmed while the server reports the previous plan', async () => {
  const { user } = await renderPlans({ subscription: buildSubscription() });
  await user.press(await screen.findByRole('radio', { name: /^12 months/ }));

  await pressButton(user, 'Switch for ¥20,400');

  expect(await screen.findByText('Confirming your payment')).toBeOnTheScreen();
});

test('an expired plan can be bought again', async () => {
  await renderPlans({ subscription: buildSubscription({ state: 'expired', hasPremium: false }) });

  expect(await screen.findByRole('button', { name: 'Subscribe for ¥14,400' })).toBeEnabled();
});

test('Restore shows the restored plan', async () => {
  const restore = async () => fakeApi.on('GET /me/subscription', buildSubscription());
  const { user } = await renderPlans({ billing: buildBilling({ restore }) });

  await pressButton(user, 'Restore purchase');

  expect(await screen.findByText('Your Premium plan is restored.')).toBeOnTheScreen();
  expect(await screen.findByText('Renews on Jul 9, 2027')).toBeOnTheScreen();
});

test('Restore says when there is nothing to restore', async () => {
  const { user } = await renderPlans();

  await pressButton(user, 'Restore purchase');

  expect(await screen.findByText('We found no active plan to restore.')).toBeOnTheScreen();
});
