import { en } from '../../server/src/teeyori/console/scripts/locales/en';
import { ja } from '../../server/src/teeyori/console/scripts/locales/ja';
import { test as baseTest, captureScreen, expect, failRoute, holdRoute } from '../support';

const test = baseTest.extend({
  messages: ({ language }, provide) => provide({ en, ja }[language]),
});

test('sign-in', async ({ messages, moderator, openConsole }) => {
  const page = await openConsole(null);
  await page.getByLabel(messages['signIn.email']).fill(moderator.email);
  await page.getByLabel(messages['signIn.password']).fill('incorrect password');
  await page.keyboard.press('Enter');
  await expect(page.getByText(messages['error.invalid_credentials'])).toBeVisible();
  await captureScreen(page, 'sign-in');

  await page.getByLabel(messages['signIn.password']).fill(moderator.password);
  await page.keyboard.press('Enter');
  await expect(page.getByLabel(messages['signIn.code'])).toBeVisible();
  await captureScreen(page, 'sign-in-code');
});

test('verification queue', async ({ messages, moderator, openConsole }) => {
  const page = await openConsole(moderator);
  const approveButton = page.getByRole('button', { name: messages['verification.approve'] });
  await expect(approveButton).toBeEnabled();
  await captureScreen(page, 'verification');

  await page.setViewportSize({ width: 1024, height: 768 });
  await page.keyboard.press('z');
  await captureScreen(page, 'verification-zoomed-narrow');

  await page.setViewportSize({ width: 1440, height: 900 });
  const restoreImages = await failRoute(page, 'GET /media/*');
  await approveButton.click();
  const retryButtons = page.getByRole('button', { name: messages.retry });
  await expect(retryButtons).toHaveCount(3);
  await captureScreen(page, 'verification-image-error');

  restoreImages();
  await page.getByRole('button', { name: messages.refresh }).click();
  await approveButton.click();
  await expect(page.getByText(messages['verification.emptyTitle'])).toBeVisible();
  await captureScreen(page, 'verification-empty');
});

test('report queue', async ({ messages, moderator, openConsole }) => {
  const page = await openConsole(moderator);
  const restoreReports = await failRoute(page, 'GET /moderation/reports');
  const releaseReports = await holdRoute(page, 'GET /moderation/reports');
  await page.getByRole('link', { name: messages['navigation.reports'] }).click();
  await expect(page.getByRole('heading', { name: messages['reports.title'] })).toBeVisible();
  await captureScreen(page, 'reports-loading');

  releaseReports();
  await expect(page.getByText(messages.loadFailed)).toBeVisible();
  await captureScreen(page, 'reports-error');

  restoreReports();
  await page.getByRole('button', { name: messages.retry }).click();
  const suspendButton = page.getByRole('button', { name: messages['suspend.action'] });
  await expect(suspendButton).toBeEnabled();
  await captureScreen(page, 'reports-post');

  await page.getByRole('button', { name: 'Satoshi' }).click();
  await expect(suspendButton).toBeEnabled();
  await captureScreen(page, 'reports-conversation');

  await suspendButton.click();
  await captureScreen(page, 'reports-confirmation');
});

test('empty report queue', async ({ messages, moderator, openConsole }) => {
  const groups = await moderator.api.get('/moderation/reports');
  for (const { targetUserId } of groups.items) {
    const reports = await moderator.api.get(`/moderation/members/${targetUserId}/reports`);
    for (const { id } of reports.items) {
      await moderator.api.post(`/moderation/reports/${id}/resolve`, { action: 'dismiss' });
    }
  }
  const page = await openConsole(moderator);
  await page.getByRole('link', { name: messages['navigation.reports'] }).click();
  await expect(page.getByText(messages['reports.emptyTitle'])).toBeVisible();
  await captureScreen(page, 'reports-empty');
});

test('members and audit log', async ({ messages, moderator, openConsole }) => {
  const page = await openConsole(moderator);
  await expect(page.getByRole('img', { name: messages['image.document'] })).toBeVisible();
  await page.getByRole('link', { name: messages['navigation.members'], exact: true }).click();
  await page.getByText(messages['reportState.actioned']).click();
  await expect(page.getByRole('button', { name: messages['reinstate.action'] })).toBeEnabled();
  await captureScreen(page, 'members');

  await page.getByRole('searchbox').fill('Nobody');
  await page.keyboard.press('Enter');
  await expect(page.getByText(messages['searchResults.emptyTitle'])).toBeVisible();
  await captureScreen(page, 'members-empty');

  await page.getByRole('link', { name: messages['navigation.audit'] }).click();
  await expect(page.getByRole('table')).toBeVisible();
  await captureScreen(page, 'audit-log');
});
