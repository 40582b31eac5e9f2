import {
  expect,
  goOffline,
  openSettings,
  openTab,
  pressRow,
  pressSheetButton,
  sendMessage,
  test,
} from './support';
import { submitSignInForm } from './support/authForms';
import { getTopCard } from './support/candidates';
import { createMatchedPair, openConversation } from './support/chat';
import { publishPost } from './support/feed';
import { blockTopCandidate, openReportSheet } from './support/safety';

test('the blocked author of a cached post is in no list after an offline restart', async ({
  createMember,
  openApp,
  t,
}) => {
  const member = await createMember();
  const author = await createMember({ gender: 'man' });
  const otherAuthor = await createMember({ nickname: 'Yui', prefecture: '12' });
  for (const sender of [author, otherAuthor]) {
    await publishPost(sender, `A bunker shot by ${sender.nickname}`);
    await sender.api.put(`/likes/${member.userId}`);
  }
  const page = await openApp(member);
  for (const tabKey of ['likes', 'feed', 'candidates']) {
    await openTab(page, t, tabKey);
    await page
      .getByRole('button', { name: /\bRen\b/ })
      .first()
      .waitFor();
  }

  await blockTopCandidate(page, t, author);
  await goOffline(page);
  await page.reload();

  for (const tabKey of ['likes', 'feed', 'candidates']) {
    await openTab(page, t, tabKey);
    await expect(page.getByRole('button', { name: /\bYui\b/ }).first()).toBeVisible();
    await expect(page.getByText(/\bRen\b/)).toHaveCount(0);
  }
});

test('an unblocked member returns to Discover', async ({ createMember, openApp, t }) => {
  const target = await createMember({ gender: 'man' });
  const page = await openApp(await createMember());
  await blockTopCandidate(page, t, target);
  await openSettings(page, t);
  await pressRow(page, 'Blocked list');

  await page.getByRole('button', { name: 'Unblock Ren' }).click();
  await pressSheetButton(page, 'Unblock');

  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await openTab(page, t, 'candidates');
  await expect(getTopCard(page, target)).toBeVisible();
});

test('a member who was blocked can still report the conversation', async ({
  createMember,
  moderator,
  openApp,
  t,
}) => {
  const { woman, man, match } = await createMatchedPair(createMember, { hasPremium: true });
  await sendMessage(man, match.id, 'Transfer the green fee to me first.');
  await man.api.put(`/blocks/${woman.userId}`);
  const page = await openApp(woman);
  await openConversation(page, t, 'Ren');

  await openReportSheet(page, t, man);
  await pressSheetButton(page, 'Harassment');

  await expect(page.getByRole('heading', { name: 'Report sent' })).toBeVisible();
  const { items } = await moderator.api.get(`/moderation/members/${man.userId}/reports`);
  expect(items[0].evidence.messages).toMatchObject([
    { body: 'Transfer the green fee to me first.' },
  ]);
});

test('an open app shows "Account suspended" as soon as the member is suspended', async ({
  createMember,
  moderator,
  openApp,
  t,
}) => {
  const member = await createMember();
  const page = await openApp(member);
  await openSettings(page, t);

  await moderator.api.post(`/moderation/members/${member.userId}/suspend`);

  await expect(page.getByText('Account suspended')).toBeVisible();
  await expect(page.getByText(member.email)).toBeHidden();
});

test('sign-in is refused with "Account suspended" for a suspended member', async ({
  createMember,
  moderator,
  openApp,
  t,
}) => {
  const member = await createMember();
  await moderator.api.post(`/moderation/members/${member.userId}/suspend`);
  const page = await openApp(null);

  await submitSignInForm(page, t, member);

  await expect(page.getByText('Account suspended')).toBeVisible();
});
