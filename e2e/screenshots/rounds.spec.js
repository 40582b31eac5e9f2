import { addToDay, getToday } from '../../src/utils/days';
import {
  captureScreen,
  expect,
  failRoute,
  getButton,
  holdRoute,
  LONGEST_NICKNAME,
  matchMembers,
  pickDateTime,
  pressButton,
  test,
} from '../support';
import { markDays, openCalendar } from '../support/calendar';
import { createMatchedPair, openConversation } from '../support/chat';
import { createAcceptedRound, proposeRound } from '../support/rounds';

const LONGEST_ROUND = {
  course: '日和ヒルズインターナショナルゴルフリゾート'.repeat(3).slice(0, 60),
  meetingPoint: 'the ticket gates at the east exit of Kaihin-Makuhari Station',
  costSplit: 'proposer_pays',
};

test('sending an invitation', { tag: '@main' }, async ({ createMember, openApp, t }) => {
  const { woman, man } = await createMatchedPair(createMember);
  const days = [6, 7, 13, 20].map((dayCount) => addToDay(getToday(), dayCount, 'day'));
  await markDays([woman, man], days);
  await markDays([man], [days[1]], 'am');
  const page = await openApp(woman);
  await openConversation(page, t, 'Ren');
  const submitButton = getButton(page, t('rounds:invitation.submit'));

  await pressButton(page, t('chat:composer.invite'));
  await expect(submitButton).toBeInViewport();
  await captureScreen(page, 'invitation-empty');

  await submitButton.click();
  await expect(page.getByText(t('rounds:validation.summary'))).toBeVisible();
  await captureScreen(page, 'invitation-errors');

  await page.getByRole('radio').first().click();
  await pickDateTime(page.getByRole('button', { name: t('rounds:invitation.teeTime') }), '08:24');
  await page.getByLabel(t('rounds:invitation.course')).fill('Hiyori Hills Golf Club');
  await captureScreen(page, 'invitation');

  await submitButton.click();
  await expect(getButton(page, t('rounds:cancellation.proposed.action'))).toBeVisible();
  await captureScreen(page, 'card-sent');
});

test('longest text', { tag: '@main' }, async ({ createMember, openApp, t }) => {
  const member = await createMember();
  const partner = await createMember({ nickname: LONGEST_NICKNAME });
  const match = await matchMembers(member, partner);
  await createAcceptedRound(member, partner, match.id, { type: 'range', teeTime: '19:00' });
  await proposeRound(partner, match.id, LONGEST_ROUND);
  const page = await openApp(member);
  await openConversation(page, t, LONGEST_NICKNAME);
  await expect(getButton(page, t('rounds:card.accept'))).toBeInViewport();
  await captureScreen(page, 'card-longest');

  await pressButton(page, t('rounds:card.accept'));
  await expect(getButton(page, t('rounds:notNow'))).toBeInViewport();
  await captureScreen(page, 'same-day');

  await pressButton(page, t('rounds:sameDay.confirm'));
  const toast = page.getByText(t('rounds:results.accepted'));
  await expect(toast).toBeVisible();
  await expect(toast).toBeHidden();
  await pressButton(page, t('common:actions.back'));
  await openCalendar(page, t);
  await getButton(page, /^Hiyori Hills/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'list-longest');

  await page.getByRole('button', { name: LONGEST_ROUND.course }).click();
  await expect(getButton(page, t('rounds:detail.openChat'))).toBeInViewport();
  await captureScreen(page, 'detail-longest');
});

test('without premium', { tag: '@main' }, async ({ createMember, openApp, t }) => {
  const { woman, man, match } = await createMatchedPair(createMember);
  const canceledRound = await proposeRound(woman, match.id, { course: 'Kawabe Riverside Links' });
  await woman.api.post(`/rounds/${canceledRound.id}/cancel`);
  await proposeRound(woman, match.id);
  const page = await openApp(man);
  await openConversation(page, t, 'Aoi');
  await expect(getButton(page, t('rounds:card.decline'))).toBeInViewport();
  await captureScreen(page, 'card-no-premium');

  await pressButton(page, t('rounds:card.decline'));
  await expect(getButton(page, t('rounds:notNow'))).toBeInViewport();
  await captureScreen(page, 'decline');
});

test('loading, error and unverified', async ({ createMember, openApp, t }) => {
  const { woman, man, match } = await createMatchedPair(createMember, { verification: 'none' });
  await proposeRound(woman, match.id);
  let restoreRoute;
  let releaseRoute;
  const page = await openApp(man, {
    beforeLaunch: async (blankPage) => {
      restoreRoute = await failRoute(blankPage, 'GET /rounds/*');
      releaseRoute = await holdRoute(blankPage, 'GET /rounds/*');
    },
  });
  await openConversation(page, t, 'Aoi');
  await expect(page.getByRole('group', { name: t('rounds:card.label') })).toBeVisible();
  await captureScreen(page, 'card-loading');

  releaseRoute();
  await expect(getButton(page, t('common:actions.retry'))).toBeVisible();
  await captureScreen(page, 'card-error');

  restoreRoute();
  await pressButton(page, t('common:actions.retry'));
  await expect(page.getByText(t('rounds:card.hiddenDetails'))).toBeVisible();
  await captureScreen(page, 'card-unverified');
});
