import {
  captureScreen,
  changeDeviceSettings,
  expect,
  goOffline,
  holdRoute,
  openFromProfileTab,
  test,
} from '../support';
import { completeCheckout, emitBillingEvent } from '../support/billing';

function openPlans(page, t) {
  return openFromProfileTab(page, t, t('billing:title'));
}

test('purchase', { tag: '@main' }, async ({ accounts, openApp, t }) => {
  const page = await openApp(await accounts.signInTestLogin('Sho'));
  const releasePlans = await holdRoute(page, 'GET /dev/billing/plans');
  await openPlans(page, t);
  await expect(page.getByRole('progressbar', { name: t('common:loading') })).toBeVisible();
  await captureScreen(page, 'loading');

  releasePlans();
  await expect(page.getByRole('radiogroup')).toBeVisible();
  await captureScreen(page, 'plans');

  const releaseSubscription = await holdRoute(page, 'GET /me/subscription');
  await completeCheckout(page, t, '¥20,400');
  await expect(page.getByText(t('billing:awaitingConfirmation.title'))).toBeVisible();
  await captureScreen(page, 'awaiting-confirmation');

  releaseSubscription();
  await expect(page.getByRole('dialog', { name: t('billing:confirmation.title') })).toBeVisible();
  await captureScreen(page, 'confirmation');
});

test('subscription states', { tag: '@main' }, async ({ accounts, openApp, t }) => {
  const kenta = await accounts.signInTestLogin('Kenta');
  const page = await openApp(kenta);
  await openPlans(page, t);
  const captureState = async (state) => {
    await expect(page.getByText(t(`billing:states.${state}.message`))).toBeVisible();
    await captureScreen(page, state.replace('_', '-'));
  };

  await captureState('active');
  await emitBillingEvent(kenta, 'canceled');
  await captureState('canceled_active');
  await emitBillingEvent(kenta, 'period_ended');
  await captureState('expired');
  await emitBillingEvent(kenta, 'payment_succeeded');
  await emitBillingEvent(kenta, 'renewal_failed');
  await captureState('past_due');

  await page.getByRole('radio', { name: '¥20,400' }).click();
  await captureScreen(page, 'plan-change');

  await page.getByRole('button', { name: t('common:actions.back') }).click();
  await goOffline(page);
  await openPlans(page, t);
  await expect(page.getByRole('button', { name: t('common:actions.retry') })).toBeVisible();
  await captureScreen(page, 'offline');
});

test(
  'unreachable store and unverified member',
  { tag: '@main' },
  async ({ accounts, openApp, t }) => {
    const page = await openApp(await accounts.signInTestLogin('Takumi'), {
      deviceSettings: { isBillingUnreachable: true },
    });
    await openPlans(page, t);
    await expect(page.getByText(t('billing:errors.billing_unavailable'))).toBeVisible();
    await captureScreen(page, 'error');

    await changeDeviceSettings(page, { isBillingUnreachable: false });
    await page.getByRole('button', { name: t('common:actions.retry') }).click();
    await expect(page.getByText(t('billing:verification.title'))).toBeVisible();
    await captureScreen(page, 'unverified');
  },
);
