import { expect, test } from '../support';
import { confirmAction } from './dialogs';

async function searchMembers(page, query) {
  await page.getByRole('link', { name: 'Members' }).click();
  await page.getByRole('searchbox').fill(query);
  await page.keyboard.press('Enter');
}

test('a search finds a nickname with URL syntax in it', async ({
  createMember,
  moderator,
  openConsole,
}) => {
  const member = await createMember({ nickname: 'Par? #1 & 100%' });
  const page = await openConsole(moderator);

  await searchMembers(page, 'par? #1 & 100%');

  await expect(page.getByRole('heading', { name: member.nickname })).toBeVisible();
});

test('a search without a result says so', async ({ moderator, openConsole }) => {
  const page = await openConsole(moderator);

  await searchMembers(page, 'Nobody');

  await expect(page.getByText('No member found')).toBeVisible();
});

test('a member is suspended from the search results', async ({
  createMember,
  moderator,
  openConsole,
}) => {
  const member = await createMember();
  const page = await openConsole(moderator);
  await searchMembers(page, member.email);

  await confirmAction(page, 'Suspend');

  await expect(page.getByRole('button', { name: 'Reinstate' })).toBeVisible();
  await expect(member.api.get('/me')).rejects.toThrow('Account suspended');
});

test('a reinstated member can sign in again', async ({
  accounts,
  createMember,
  moderator,
  openConsole,
}) => {
  const member = await createMember();
  await moderator.api.post(`/moderation/members/${member.userId}/suspend`);
  const page = await openConsole(moderator);
  await page.getByRole('link', { name: 'Members' }).click();

  await confirmAction(page, 'Reinstate');

  await expect(page.getByText('No one is suspended')).toBeVisible();
  expect(await accounts.createSession(member)).toHaveProperty('accessToken');
});
