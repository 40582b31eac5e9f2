import {
  captureScreen,
  expect,
  failRoute,
  goOffline,
  holdRoute,
  LONGEST_NICKNAME,
  matchMembers,
  openSettings,
  pressRow,
  pressSheetButton,
  test,
} from '../support';
import { openConversation } from '../support/chat';
import { openReportSheet } from '../support/safety';

test('report and block', { tag: '@main' }, async ({ accounts, openApp, t }) => {
  const member = await accounts.signInTestLogin('Misaki');
  const { items } = await member.api.get('/candidates');
  const page = await openApp(member);
  await openReportSheet(page, t, items[0]);
  await expect(page.getByRole('textbox')).toBeInViewport();
  await captureScreen(page, 'report');

  const releaseReport = await holdRoute(page, 'POST /reports');
  await pressSheetButton(page, t('safety:report.reasons.solicitation'));
  await captureScreen(page, 'report-sending');

  releaseReport();
  await expect(page.getByText(t('safety:report.outcomes.sent.title'))).toBeInViewport();
  await captureScreen(page, 'report-sent');

  await pressSheetButton(page, t('common:actions.done'));
  await openReportSheet(page, t, items[0]);
  await pressSheetButton(page, t('safety:report.reasons.fake'));
  await expect(page.getByText(t('safety:report.outcomes.duplicate.title'))).toBeInViewport();
  await captureScreen(page, 'report-duplicate');
});

test('longest text', { tag: '@main' }, async ({ createMember, openApp, t }) => {
  const member = await createMember();
  const partner = await createMember({ gender: 'man', nickname: LONGEST_NICKNAME });
  await matchMembers(member, partner);
  const page = await openApp(member);
  await openConversation(page, t, LONGEST_NICKNAME);
  await openReportSheet(page, t, partner);
  await page.getByRole('textbox').fill('He keeps asking me to invest. '.repeat(11));
  await pressSheetButton(page, t('safety:report.reasons.other'));
  await expect(page.getByText(t('common:validation.tooLong', { max: 300 }))).toBeInViewport();
  await captureScreen(page, 'report-too-long');

  await page.keyboard.press('Escape');
  await expect(page.getByText(t('safety:report.discard.title'))).toBeInViewport();
  await captureScreen(page, 'report-discard');

  await pressSheetButton(page, t('shell:unsavedChanges.discard'));
  await page.getByRole('button', { name: t('chat:header.menu') }).click();
  await pressSheetButton(page, t('chat:menu.block'));
  await expect(page.getByText(t('safety:block.effects.hidden'))).toBeInViewport();
  await captureScreen(page, 'block');
});

test('blocked list', { tag: '@main' }, async ({ accounts, createMember, openApp, t }) => {
  const member = await accounts.signInTestLogin('Misaki');
  const { items } = await member.api.get('/candidates?limit=3');
  for (const { userId } of [await createMember({ nickname: LONGEST_NICKNAME }), ...items]) {
    await member.api.put(`/blocks/${userId}`);
  }
  const page = await openApp(member);
  await openSettings(page, t);
  await pressRow(page, t('safety:blockList.title'));
  await expect(page.getByText(LONGEST_NICKNAME)).toBeVisible();
  await captureScreen(page, 'blocked-list');

  await page
    .getByRole('button', { name: t('safety:unblock.label', { nickname: items[0].nickname }) })
    .click();
  await goOffline(page);
  await pressSheetButton(page, t('safety:unblock.confirm'));
  await expect(page.getByText(t('common:errors.network_error'))).toBeVisible();
  await captureScreen(page, 'unblock-offline');
});

test('blocked list without content', async ({ createMember, openApp, t }) => {
  const page = await openApp(await createMember());
  await openSettings(page, t);
  const restoreBlocks = await failRoute(page, 'GET /blocks');
  const releaseBlocks = await holdRoute(page, 'GET /blocks');
  await pressRow(page, t('safety:blockList.title'));
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'blocked-list-loading');

  releaseBlocks();
  await expect(page.getByRole('heading', { name: t('common:errorState.title') })).toBeVisible();
  await captureScreen(page, 'blocked-list-error');

  restoreBlocks();
  await page.getByRole('button', { name: t('common:actions.retry') }).click();
  await expect(page.getByText(t('safety:blockList.empty.title'))).toBeVisible();
  await captureScreen(page, 'blocked-list-empty');
});

test('advice', { tag: '@main' }, async ({ accounts, openApp, t }) => {
  const page = await openApp(await accounts.signInTestLogin('Misaki'));
  await openSettings(page, t);
  await pressRow(page, t('safety:advice.title'));
  await expect(page.getByText(t('safety:advice.headline'))).toBeVisible();
  await captureScreen(page, 'advice');

  await page.getByText('#8891').scrollIntoViewIfNeeded();
  await captureScreen(page, 'advice-helplines');
});
