import {
  captureScreen,
  changeDeviceSettings,
  expect,
  failRoute,
  holdRoute,
  openSettings,
  pressButton,
  pressRow,
  test,
} from '../support';
import { getBanner, NEW_INSTALL_SETTINGS } from '../support/notifications';

test('permission prompt and banner', { tag: '@main' }, async ({ createMember, openApp, t }) => {
  const member = await createMember({ gender: 'man' });
  const page = await openApp(member, { deviceSettings: NEW_INSTALL_SETTINGS });
  await pressButton(page, t('common:actions.like'));
  await expect(page.getByRole('dialog', { name: t('notifications:prompt.title') })).toBeVisible();
  await captureScreen(page, 'prompt');

  await page.getByRole('button', { name: t('notifications:prompt.dismiss') }).click();
  const sender = await createMember({ nickname: 'W'.repeat(20) });
  await sender.api.put(`/likes/${member.userId}`);
  await expect(getBanner(page, t, 'like', sender.nickname)).toBeVisible();
  await captureScreen(page, 'banner');
});

test('preferences', { tag: '@main' }, async ({ accounts, openApp, t }) => {
  const page = await openApp(await accounts.signInTestLogin('Misaki'), {
    deviceSettings: { hasNotificationPermission: false },
  });
  const restoreRoute = await failRoute(page, 'GET /me/notification-preferences');
  const releaseRoute = await holdRoute(page, 'GET /me/notification-preferences');
  await openSettings(page, t);
  await pressRow(page, t('settings:notifications'));
  await expect(page.getByRole('progressbar', { name: t('common:loading') })).toBeVisible();
  await captureScreen(page, 'loading');

  releaseRoute();
  await expect(page.getByText(t('common:errorState.title'))).toBeVisible();
  await captureScreen(page, 'error');

  restoreRoute();
  await page.getByRole('button', { name: t('common:actions.retry') }).click();
  await page.getByRole('switch').first().click();
  await captureScreen(page, 'not-requested');

  await page.getByRole('button', { name: t('notifications:prompt.action') }).click();
  await expect(page.getByText(t('notifications:pushStatus.denied.message'))).toBeVisible();
  await captureScreen(page, 'denied');

  await changeDeviceSettings(page, { hasNotificationPermission: true });
  await expect(page.getByText(t('notifications:pushStatus.enabledTitle'))).toBeVisible();
  await captureScreen(page, 'preferences');
});
