import { expect, test } from '../support';

const PAGE_SIZE = 50;

const getEntryRows = (page, member) => page.getByRole('row', { name: member.nickname });

test('viewing a request is in the audit log', async ({ createMember, moderator, openConsole }) => {
  await createMember({ nickname: 'Hina', verification: 'pending' });
  const page = await openConsole(moderator);
  await expect(page.getByRole('img', { name: 'ID document' })).toBeVisible();

  await page.getByRole('link', { name: 'Audit log' }).click();

  const expectedName = `ID viewed Hina ID document ${moderator.email}`;
  await expect(page.getByRole('row', { name: expectedName })).toBeVisible();
});

test('the audit log is filtered by action', async ({ createMember, moderator, openConsole }) => {
  const member = await createMember();
  await moderator.api.post(`/moderation/members/${member.userId}/suspend`);
  const page = await openConsole(moderator);
  await page.getByRole('link', { name: 'Audit log' }).click();

  await page.getByRole('radio', { name: 'ID approved' }).check();

  await expect(getEntryRows(page, member)).toHaveText([/ID approved/]);
});

test('Load more appends the next page', async ({ createMember, moderator, openConsole }) => {
  const member = await createMember();
  for (let entryCount = 0; entryCount < PAGE_SIZE; entryCount += 2) {
    await moderator.api.post(`/moderation/members/${member.userId}/suspend`);
    await moderator.api.post(`/moderation/members/${member.userId}/reinstate`);
  }
  const page = await openConsole(moderator);
  await page.getByRole('link', { name: 'Audit log' }).click();

  await page.getByRole('button', { name: 'Load more' }).click();

  await expect(getEntryRows(page, member)).toHaveCount(PAGE_SIZE + 1);
  await expect(page.getByRole('button', { name: 'Load more' })).toBeHidden();
});
