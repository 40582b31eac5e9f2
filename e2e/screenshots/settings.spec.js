import { captureScreen, expect, goOffline, openSettings, pressRow, test } from '../support';
import { openConversation, submitMessage } from '../support/chat';

async function captureSheet(page, rowTitle, name) {
  await pressRow(page, rowTitle);
  await expect(page.getByRole('dialog')).toBeInViewport();
  await captureScreen(page, name);
  await page.keyboard.press('Escape');
}

test('settings and its sheets', { tag: '@main' }, async ({ accounts, openApp, t }) => {
  const page = await openApp(await accounts.signInTestLogin('Kenta'));
  await openSettings(page, t);
  await captureScreen(page, 'top');

  await page.getByRole('img', { name: t('common:appName') }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'bottom');

  await captureSheet(page, t('settings:visibility.title'), 'visibility');
  await captureSheet(page, t('settings:language.title'), 'language');
  await captureSheet(page, t('auth:signOut'), 'sign-out');
  await captureSheet(page, t('settings:deletion.action'), 'deletion');
});

test('legal documents', { tag: '@main' }, async ({ accounts, openApp, t }) => {
  const page = await openApp(await accounts.signInTestLogin('Misaki'));
  await openSettings(page, t);
  for (const documentName of ['terms', 'privacy']) {
    await pressRow(page, t(`legal:${documentName}.title`));
    await expect(page.getByText(t(`legal:${documentName}.summary`))).toBeVisible();
    await captureScreen(page, documentName);
    await page.getByRole('button', { name: t('common:actions.back') }).click();
  }
});

test('sign-out with an unsent message', async ({ accounts, openApp, t }) => {
  const page = await openApp(await accounts.signInTestLogin('Misaki'));
  await openConversation(page, t, 'Kenta');
  await goOffline(page);
  await submitMessage(page, t, 'Running ten minutes late');
  await page.getByRole('button', { name: t('common:actions.back') }).click();
  await openSettings(page, t);
  await captureSheet(page, t('auth:signOut'), 'sign-out-unsent');
});
