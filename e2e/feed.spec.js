import { dropNextResponse, expect, holdRoute, openTab, pressSheetButton, test } from './support';
import { getPostButton, publishPost, submitPost } from './support/feed';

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

test('a retry after a lost response leaves one post, with the edited caption', async ({
  createMember,
  openApp,
  t,
}) => {
  const page = await openApp(await createMember());
  await openTab(page, t, 'feed');
  await dropNextResponse(page, 'POST /posts');
  await submitPost(page, t, 'Front nine in 64');
  await page.getByText(/^Can’t connect/).waitFor();

  await page.getByRole('textbox', { name: 'Caption' }).fill('Front nine in 46');
  await getPostButton(page, t).click();

  await expect(page.getByRole('article')).toHaveText([/Front nine in 46/]);
});

test('a like made while the next page loads stays', async ({ createMember, openApp, t }) => {
  const member = await createMember();
  for (let number = 1; number <= 21; number += 1) {
    await publishPost(member, `Post ${number}.`);
  }
  const page = await openApp(member);
  const findPost = (caption) => page.getByRole('article').filter({ hasText: caption });
  await openTab(page, t, 'feed');
  await findPost('Post 21.').hover();
  const releaseNextPage = await holdRoute(page, 'GET /posts');
  await page.mouse.wheel(0, 20_000);

  await Promise.all([
    page.waitForResponse('**/like'),
    findPost('Post 2.').getByRole('button', { name: 'Like, 0 likes' }).click(),
  ]);
  releaseNextPage();

  await findPost('Post 1.').waitFor();
  await expect(findPost('Post 2.').getByRole('button', { name: 'Unlike, 1 like' })).toBeVisible();
});

test("a block from a member's posts returns to the Feed without them", async ({
  createMember,
  openApp,
  t,
}) => {
  const reader = await createMember();
  const author = await createMember({ gender: 'man' });
  await publishPost(reader, 'Own post');
  for (let number = 1; number <= 8; number += 1) {
    await publishPost(author, `Post ${number}`);
  }
  const page = await openApp(reader);
  await openTab(page, t, 'feed');
  await page.getByRole('button', { name: /^Ren/ }).first().click();
  await page.getByRole('button', { name: 'See all' }).click();
  await page.getByRole('button', { name: 'Report post by Ren' }).first().click();
  await pressSheetButton(page, 'Inappropriate content');

  await pressSheetButton(page, 'Block');

  await expect(page.getByRole('article')).toHaveText([/Own post/]);
});
