import { expect, test } from './support';
import { publishPost } from './support/feed';

test("a post's tile opens the member's posts at that post", async ({ createMember, openApp }) => {
  const member = await createMember();
  for (const caption of ['Oldest post', 'Second post', 'Third post', 'Newest post']) {
    await publishPost(member, caption);
  }
  const page = await openApp(member);
  await page.getByRole('tab', { name: 'Profile' }).click();

  await page.getByRole('button', { name: 'Second post' }).click();

  await expect(page.getByRole('article').getByText('Second post')).toBeInViewport();
});
