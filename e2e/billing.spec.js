import { changeDeviceSettings, expect, openFromProfileTab, test } from './support';
import { emitBillingEvent, startCheckout } from './support/billing';
import { createMatchedPair, openConversation, submitMessage } from './support/chat';

test.describe('in the open chat of a subscriber', () => {
  let man;
  let page;

  test.beforeEach(async ({ createMember, openApp, t }) => {
    ({ man } = await createMatchedPair(createMember, { hasPremium: true }));
    page = await openApp(man);
    await openConversation(page, t, 'Aoi');
    await page.getByRole('textbox', { name: 'Message' }).waitFor();
  });

  test('a cancellation allows sending until the period ends', async ({ t }) => {
    await emitBillingEvent(man, 'canceled');
    await submitMessage(page, t, 'See you on the first tee.');
    await expect(page.getByText(/· Sent$/)).toBeVisible();

    await emitBillingEvent(man, 'period_ended');

    await expect(page.getByText('Premium needed to send')).toBeVisible();
    await expect(page.getByRole('textbox')).toBeHidden();
  });

  test('a failed renewal locks sending until a payment succeeds', async () => {
    await emitBillingEvent(man, 'renewal_failed');
    await expect(page.getByText('Premium needed to send')).toBeVisible();
    await expect(page.getByRole('textbox')).toBeHidden();

    await emitBillingEvent(man, 'payment_succeeded');

    await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
  });
});

test('a cancellation on the page that Manage opens appears on Plans', async ({
  createMember,
  openApp,
  t,
}) => {
  const page = await openApp(await createMember({ gender: 'man', hasPremium: true }));
  await openFromProfileTab(page, t, 'Premium');

  const [storePage] = await Promise.all([
    page.context().waitForEvent('page'),
    page.getByRole('button', { name: 'Manage' }).click(),
  ]);
  await storePage.getByRole('button', { name: 'Cancel subscription' }).click();

  await expect(page.getByText('Canceled', { exact: true })).toBeVisible();
});

test('dismissing the payment sheet buys nothing', async ({ createMember, openApp, t }) => {
  const man = await createMember({ gender: 'man' });
  const page = await openApp(man);
  await openFromProfileTab(page, t, 'Premium');
  await startCheckout(page, t, '¥3,800');

  await page.keyboard.press('Escape');

  await expect(page.getByRole('button', { name: 'Subscribe for ¥3,800' })).toBeEnabled();
  expect(await man.api.get('/me/subscription')).toMatchObject({ state: null });
});

test('a purchase while billing is unreachable shows an error and changes nothing', async ({
  createMember,
  openApp,
  t,
}) => {
  const man = await createMember({ gender: 'man' });
  // A refetch of the plans from the unreachable store would remove the Subscribe button.
  const page = await openApp(man, { shouldAwaitSocket: true });
  await openFromProfileTab(page, t, 'Premium');
  await page.getByRole('radiogroup', { name: 'Plans' }).waitFor();
  await changeDeviceSettings(page, { isBillingUnreachable: true });

  await page.getByRole('button', { name: 'Subscribe for ¥14,400' }).click();

  await expect(page.getByText('The store can’t be reached right now.')).toBeVisible();
  expect(await man.api.get('/me/subscription')).toMatchObject({ state: null });
});

test('a pressed plan stays in view on a small screen', async ({ createMember, openApp, t }) => {
  const subscriber = await createMember({ gender: 'man', hasPremium: true });
  const page = await openApp(subscriber, { screenSize: 'small' });
  await openFromProfileTab(page, t, 'Premium');
  const lastPlan = page.getByRole('radio', { name: '12 months' });

  await lastPlan.click();

  await expect(page.getByRole('button', { name: 'Switch for ¥20,400' })).toBeInViewport();
  await expect(lastPlan).toBeInViewport({ ratio: 1 });
});
