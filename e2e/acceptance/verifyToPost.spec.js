import { expect, test } from '../support';
import { findPostButton, openFeed } from '../support/feed';

test('a member with pending verification is prompted to verify instead of posting', async ({
  createMember,
  openApp,
  t,
}) => {
  const member = await createMember({ verification: 'pending' });
  const page = await openApp(member);
  await openFeed(page, t);

  await findPostButton(page, t).click();

  await expect(page.getByRole('heading', { name: 'Verify to post' })).toBeVisible();
  expect((await member.api.get('/posts')).items).toEqual([]);
});
