import { addToDay, getToday } from '../../src/utils/days';
import { captureScreen, expect, failRoute, goOffline, holdRoute, test } from '../support';
import { findCalendarDay, markDays, openCalendar } from '../support/calendar';

test('calendar with a round', { tag: '@main' }, async ({ accounts, openApp, t }) => {
  const misaki = await accounts.signInTestLogin('Misaki');
  await markDays([misaki], [addToDay(getToday(), 10, 'day')], 'pm');
  const page = await openApp(misaki);
  await openCalendar(page, t);
  const roundRow = page.getByRole('button', { name: /^Kawabe Riverside Links/ });
  await expect(roundRow).toBeVisible();
  await captureScreen(page, 'calendar');

  await roundRow.click();
  await expect(page.getByText(t('rounds:detail.openChat'))).toBeInViewport();
  await captureScreen(page, 'round-detail');

  await page.getByRole('button', { name: t('rounds:cancellation.accepted.action') }).click();
  await expect(page.getByText(t('rounds:cancellation.accepted.keep'))).toBeInViewport();
  await captureScreen(page, 'round-cancellation');
});

test('loading, empty and offline', { tag: '@main' }, async ({ createMember, openApp, t }) => {
  let releaseRoute;
  const page = await openApp(await createMember(), {
    beforeLaunch: async (newPage) => {
      releaseRoute = await holdRoute(newPage, 'GET /me/availability');
    },
  });
  await openCalendar(page, t);
  await captureScreen(page, 'loading');

  releaseRoute();
  await expect(page.getByText(t('rounds:list.empty'))).toBeVisible();
  await captureScreen(page, 'empty');

  await goOffline(page);
  await (await findCalendarDay(page, t, addToDay(getToday(), 4, 'month'))).click();
  await expect(page.getByText(t('common:errors.network_error'))).toBeInViewport();
  await captureScreen(page, 'offline');
});

test('errors', async ({ accounts, openApp, t }) => {
  let restoreRoute;
  const page = await openApp(await accounts.signInTestLogin('Kenta'), {
    beforeLaunch: async (newPage) => {
      await failRoute(newPage, 'GET /rounds');
      restoreRoute = await failRoute(newPage, 'GET /me/availability');
    },
  });
  await openCalendar(page, t);
  const retryButton = page.getByRole('button', { name: t('common:actions.retry') });
  await expect(retryButton).toBeVisible();
  await captureScreen(page, 'error');

  restoreRoute();
  await retryButton.click();
  await expect(page.getByText(t('rounds:list.error'))).toBeVisible();
  await captureScreen(page, 'rounds-error');
});
