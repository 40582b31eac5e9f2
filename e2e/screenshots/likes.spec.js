import { captureScreen, expect, failRoute, goOffline, holdRoute, openTab, test } from '../support';

test('received and sent', { tag: '@main' }, async ({ accounts, openApp, t }) => {
  const page = await openApp(await accounts.signInTestLogin('Kenta'));
  await openTab(page, t, 'likes');
  await expect(page.getByRole('button', { name: /^Haruka,? \d+/ })).toBeVisible();
  await captureScreen(page, 'received');

  await page.getByRole('tab', { name: t('likes:sent') }).click();
  await expect(page.getByRole('button', { name: /^Sakura/ })).toBeVisible();
  await captureScreen(page, 'sent');

  await goOffline(page);
  await expect(page.getByText(t('common:offline'), { exact: true })).toBeVisible();
  await captureScreen(page, 'offline');
});

test('loading, error and empty', async ({ createMember, openApp, t }) => {
  const page = await openApp(await createMember());
  const restoreRoute = await failRoute(page, 'GET /likes');
  const releaseRoute = await holdRoute(page, 'GET /likes');
  await openTab(page, t, 'likes');
  await expect(page.getByRole('tab', { name: t('likes:sent') })).toBeVisible();
  await captureScreen(page, 'loading');

  releaseRoute();
  await expect(page.getByText(t('common:errorState.title'))).toBeVisible();
  await captureScreen(page, 'error');

  restoreRoute();
  await page.getByRole('button', { name: t('common:actions.retry') }).click();
  await expect(page.getByText(t('likes:empty.received.title'))).toBeVisible();
  await captureScreen(page, 'empty');

  await page.getByRole('tab', { name: t('likes:sent') }).click();
  await expect(page.getByText(t('likes:empty.sent.title'))).toBeVisible();
  await captureScreen(page, 'sent-empty');
});
