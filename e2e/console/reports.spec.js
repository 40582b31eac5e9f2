import { test as baseTest, expect, matchMembers, sendMessage } from '../support';
import { publishPost } from '../support/feed';
import { confirmAction } from './dialogs';

const test = baseTest.extend({
  reporter: async ({ createMember }, provide) => provide(await createMember({ nickname: 'Aoi' })),
  target: async ({ createMember }, provide) => provide(await createMember({ nickname: 'Rika' })),
  openReports: ({ moderator, openConsole }, provide) =>
    provide(async () => {
      const page = await openConsole(moderator);
      await page.getByRole('link', { name: 'Reports' }).click();
      return page;
    }),
});

function reportMember(reporter, target, fields) {
  const body = { targetUserId: target.userId, reason: 'solicitation', ...fields };
  return reporter.api.post('/reports', body);
}

test('suspending refuses the requests of the target', async ({ openReports, reporter, target }) => {
  await reportMember(reporter, target);
  const page = await openReports();

  await confirmAction(page, 'Suspend');

  await expect(page.getByText('No open reports')).toBeVisible();
  await expect(target.api.get('/me')).rejects.toThrow('Account suspended');
});

test('canceling the confirmation decides nothing', async ({
  moderator,
  openReports,
  reporter,
  target,
}) => {
  await reportMember(reporter, target);
  const page = await openReports();
  await page.getByRole('button', { name: 'Suspend' }).click();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('button', { name: 'Dismiss' })).toBeEnabled();
  expect(await moderator.api.get('/moderation/queue-counts')).toMatchObject({ reportCount: 1 });
});

test('removing a post hides it from the feed', async ({ openReports, reporter, target }) => {
  const post = await publishPost(target, 'Lessons at half price');
  await reportMember(reporter, target, { postId: post.id });
  const page = await openReports();

  await confirmAction(page, 'Remove post');

  await expect(page.getByText('No open reports')).toBeVisible();
  expect(await reporter.api.get('/posts')).toMatchObject({ items: [] });
});

test("dismissing moves a report to the history and shows the target's next", async ({
  createMember,
  openReports,
  reporter,
  target,
}) => {
  await reportMember(reporter, target, { reason: 'fake' });
  await reportMember(await createMember(), target, { note: 'Sells lessons' });
  const page = await openReports();

  await page.getByRole('button', { name: 'Dismiss' }).click();

  await expect(page.getByText('Sells lessons')).toBeVisible();
  await expect(page.getByRole('region', { name: 'History' })).toContainText('Fake profile');
});

test('a reported conversation stays readable after the target deletes the account', async ({
  openReports,
  reporter,
  target,
}) => {
  const match = await matchMembers(reporter, target);
  await sendMessage(target, match.id, 'I know a good investment');
  await reportMember(reporter, target, { matchId: match.id });
  await target.api.delete('/me');

  const page = await openReports();

  await expect(page.getByRole('heading', { name: 'Deleted user' })).toBeVisible();
  await expect(page.getByText('I know a good investment')).toBeVisible();
});

test('markup in a nickname, caption and note is shown as text', async ({
  createMember,
  openReports,
  reporter,
}) => {
  const nickname = '<b>Rika</b>';
  const caption = '<img src=x onerror="alert(1)"> &amp;';
  const note = '<script>alert("note")</script>';
  const author = await createMember({ nickname });
  const post = await publishPost(author, caption);
  await reportMember(reporter, author, { postId: post.id, note });

  const page = await openReports();

  await expect(page.getByRole('button', { name: nickname })).toBeVisible();
  await expect(page.getByRole('heading', { name: nickname })).toBeVisible();
  await expect(page.getByText(caption)).toBeVisible();
  await expect(page.getByText(note)).toBeVisible();
});
