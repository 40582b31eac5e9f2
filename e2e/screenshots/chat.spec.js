import {
  captureScreen,
  expect,
  failRoute,
  goOffline,
  goOnline,
  holdRoute,
  LONGEST_NICKNAME,
  matchMembers,
  openTab,
  pressButton,
  sendMessage,
  test,
} from '../support';
import { openConversation, submitMessage } from '../support/chat';

const LONGEST_MESSAGE = 'The back nine has water on five holes. '.repeat(26).slice(0, 1000);

async function likeEachOther(member, partner) {
  await member.api.put(`/likes/${partner.userId}`);
  await partner.api.put(`/likes/${member.userId}`);
}

test('list and conversation', { tag: '@main' }, async ({ accounts, openApp, t }) => {
  const page = await openApp(await accounts.signInTestLogin('Kenta'));
  await openTab(page, t, 'matches');
  await expect(page.getByText(t('chat:list.newMatches'))).toBeVisible();
  await captureScreen(page, 'list');

  await openConversation(page, t, 'Misaki');
  await expect(page.getByText('Hiyori Hills Golf Club')).toBeVisible();
  await captureScreen(page, 'conversation');

  await pressButton(page, t('chat:header.menu'));
  await expect(page.getByText(t('chat:menu.block'))).toBeInViewport();
  await captureScreen(page, 'menu');
  await page.keyboard.press('Escape');

  await goOffline(page);
  await submitMessage(page, t, 'Perfect, I’ll bring the coffee');
  await expect(page.getByText(t('chat:message.waiting'), { exact: true })).toBeInViewport();
  await captureScreen(page, 'conversation-offline');

  await pressButton(page, t('common:actions.back'));
  await captureScreen(page, 'list-offline');
});

test('match sheet', { tag: '@main' }, async ({ accounts, createMember, openApp, t }) => {
  const misaki = await accounts.signInTestLogin('Misaki');
  const friend = await createMember({ gender: 'man', nickname: LONGEST_NICKNAME });
  const { items } = await misaki.api.get('/candidates');
  await misaki.api.put(`/likes/${items.find(({ nickname }) => nickname === 'Jun').userId}`);
  await likeEachOther(misaki, friend);
  const page = await openApp(misaki);
  await expect(page.getByLabel(t('chat:matchSheet.photosWithHeart'))).toBeInViewport();
  await captureScreen(page, 'match-sheet');

  await pressButton(page, t('chat:matchSheet.keepBrowsing'));
  await expect(page.getByLabel(t('chat:matchSheet.photosWithHeart'))).toBeHidden();
  await captureScreen(page, 'match-sheet-flag');

  await pressButton(page, t('chat:matchSheet.openChat'));
  await expect(page.getByLabel(t('chat:matchSheet.photosWithFlag'))).toBeHidden();
  await captureScreen(page, 'conversation-empty');

  await sendMessage(misaki, (await friend.api.get('/matches')).items[0].id, LONGEST_MESSAGE);
  await expect(page.getByRole('article')).toBeVisible();
  await page.getByRole('textbox').fill(`${LONGEST_MESSAGE} Really.`);
  await captureScreen(page, 'conversation-longest');
});

for (const [name, login, partner] of [
  ['premium-needed', 'Sho', 'Misaki'],
  ['unverified', 'Takumi', 'Haruka'],
  ['in-review', 'Hina', 'Yui'],
]) {
  test(`locked conversation: ${name}`, { tag: '@main' }, async ({ accounts, openApp, t }) => {
    const page = await openApp(await accounts.signInTestLogin(login));
    await openConversation(page, t, partner);
    await expect(page.getByRole('article').first()).toBeVisible();
    await captureScreen(page, name);
  });
}

test('deleted partner', async ({ accounts, createMember, openApp, t }) => {
  const misaki = await accounts.signInTestLogin('Misaki');
  const partner = await createMember({ gender: 'man', hasPremium: true });
  const match = await matchMembers(misaki, partner);
  await sendMessage(partner, match.id, 'Tee time Saturday?');
  const page = await openApp(misaki);
  await openConversation(page, t, 'Ren');
  await expect(page.getByRole('article')).toBeVisible();
  await goOffline(page);
  await submitMessage(page, t, 'Yes, let’s!');
  await partner.api.delete('/me');
  await goOnline(page);
  await expect(page.getByText(t('chat:refusals.closed'))).toBeVisible();
  await expect(page.getByText(t('chat:restrictions.closed.message'))).toBeVisible();
  await captureScreen(page, 'closed');

  await pressButton(page, t('common:actions.back'));
  await captureScreen(page, 'list-deleted-user');
});

test('suspended partner', async ({ accounts, moderator, openApp, t }) => {
  const partner = await accounts.signInTestLogin('Sho');
  await moderator.api.post(`/moderation/members/${partner.userId}/suspend`);
  const page = await openApp(await accounts.signInTestLogin('Misaki'));
  await openTab(page, t, 'matches');
  const matchRow = page.getByRole('button', { name: 'Tee time Saturday?' });
  await matchRow.click();
  await expect(page.getByText(t('chat:restrictions.partner_unavailable.message'))).toBeVisible();
  await expect(page.getByRole('article').first()).toBeVisible();
  await captureScreen(page, 'partner-unavailable');

  await pressButton(page, t('common:actions.back'));
  await failRoute(page, 'GET /matches/*-*', { status: 404, code: 'match_not_found' });
  await page.getByRole('button', { name: /^Naoki/ }).click();
  await expect(page.getByText(t('chat:notFound.title'))).toBeVisible();
  await captureScreen(page, 'conversation-not-found');
});

test('list states', async ({ createMember, openApp, t }) => {
  const member = await createMember();
  let releaseRoute;
  let restoreRoute;
  const page = await openApp(member, {
    beforeLaunch: async (blankPage) => {
      restoreRoute = await failRoute(blankPage, 'GET /matches');
      releaseRoute = await holdRoute(blankPage, 'GET /matches');
    },
  });
  await openTab(page, t, 'matches');
  await captureScreen(page, 'list-loading');

  releaseRoute();
  await expect(page.getByText(t('common:errorState.title'))).toBeVisible();
  await captureScreen(page, 'list-error');

  restoreRoute();
  await pressButton(page, t('common:actions.retry'));
  await expect(page.getByText(t('chat:list.noMatches.title'))).toBeVisible();
  await captureScreen(page, 'list-empty');

  await member.api.put('/me/notification-preferences/match', { isEnabled: false });
  await likeEachOther(member, await createMember({ gender: 'man' }));
  await pressButton(page, t('chat:matchSheet.keepBrowsing'));
  await expect(page.getByLabel(t('chat:matchSheet.photosWithFlag'))).toBeHidden();
  await captureScreen(page, 'list-no-messages');
});

test('history states', async ({ accounts, openApp, t }) => {
  let releaseRoute;
  const page = await openApp(await accounts.signInTestLogin('Misaki'), {
    beforeLaunch: async (blankPage) => {
      await failRoute(blankPage, 'GET /matches/*/messages');
      releaseRoute = await holdRoute(blankPage, 'GET /matches/*/messages');
    },
  });
  await openConversation(page, t, 'Naoki');
  await captureScreen(page, 'conversation-loading');

  releaseRoute();
  await expect(page.getByText(t('chat:historyError'))).toBeVisible();
  await captureScreen(page, 'conversation-error');
});
