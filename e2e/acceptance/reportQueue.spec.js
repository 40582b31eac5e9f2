import { expect, pressSheetButton, test } from '../support';
import { openReportSheet } from '../support/safety';

test('a report of solicitation is confirmed and appears in the moderator queue', async ({
  createMember,
  moderator,
  openApp,
  openConsole,
  t,
}) => {
  const target = await createMember({ gender: 'man' });
  const page = await openApp(await createMember());

  await openReportSheet(page, t, target);
  await page.getByRole('textbox', { name: 'Note (optional)' }).fill('He sells club memberships.');
  await pressSheetButton(page, 'Business or solicitation');

  await expect(page.getByRole('heading', { name: 'Report sent' })).toBeVisible();
  const consolePage = await openConsole(moderator);
  await consolePage.getByRole('link', { name: 'Reports' }).click();
  await expect(consolePage.getByRole('button', { name: /^Ren/ })).toContainText(
    'Business or solicitation',
  );
  await expect(consolePage.getByText('He sells club memberships.')).toBeVisible();
});
