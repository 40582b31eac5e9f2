import { expect, openTab, test } from '../support';
import { getPostButton } from '../support/feed';

test('a member with pending verification is prompted to verify instead of posting', async ({
  createMember,
  openApp,
  t,
}) => {
  const member = await createMember({ verification: 'pending' });
  const page = await openApp(member);
  await openTab(page, t, 'feed');

  await getPostButton(page, t).click();

  await expect(page.getByRole('heading', { name: 'Verify to post' })).toBeVisible();
  expect((await member.api.get('/posts')).items).toEqual([]);
});
