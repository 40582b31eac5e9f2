import { getToday } from '../src/utils/days';
import {
  expect,
  getButton,
  goOffline,
  matchMembers,
  pickDateTime,
  pressButton,
  test,
} from './support';
import { findCalendarDay, markDays, openCalendar } from './support/calendar';
import { createMatchedPair, openConversation } from './support/chat';
import { createAcceptedRound, proposeRound, ROUND_DAY } from './support/rounds';

async function expectRoundOnCalendar(page, t, partnerName) {
  await pressButton(page, 'Back');
  await openCalendar(page, t);
  await expect(await findCalendarDay(page, t, ROUND_DAY)).toHaveAccessibleName(/Round$/);
  await expect(getButton(page, /^Hiyori Hills Golf Club/)).toContainText(
    `8:24 with ${partnerName}`,
  );
}

/** Returns the contents of the app's storage as JSON. */
async function readStorage(page) {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

test('two matched members get the same round on both calendars', async ({
  createMember,
  openApp,
  t,
}) => {
  const { woman, man } = await createMatchedPair(createMember, { hasPremium: true });
  await markDays([woman, man], [ROUND_DAY]);
  const womanPage = await openApp(woman);
  const manPage = await openApp(man);
  await openConversation(womanPage, t, 'Ren');
  await openConversation(manPage, t, 'Aoi');

  await pressButton(womanPage, 'Invite to a round');
  await womanPage.getByRole('radiogroup', { name: 'You’re both free' }).getByRole('radio').click();
  await pickDateTime(getButton(womanPage, /^Tee time/), '08:24');
  await womanPage.getByRole('textbox', { name: 'Course' }).fill('Hiyori Hills Golf Club');
  await pressButton(womanPage, 'Send invitation');
  await pressButton(manPage, 'Accept');

  await expect(womanPage.getByText('Round confirmed', { exact: true })).toBeVisible();
  await expectRoundOnCalendar(womanPage, t, 'Ren');
  await expectRoundOnCalendar(manPage, t, 'Aoi');
});

test('a man without premium declines an invitation', async ({ createMember, openApp, t }) => {
  const { woman, man, match } = await createMatchedPair(createMember);
  const round = await proposeRound(woman, match.id);
  const page = await openApp(man);
  await openConversation(page, t, 'Aoi');

  await pressButton(page, 'Decline');
  await pressButton(page, 'Decline invitation');

  await expect(page.getByText('Invitation declined')).toBeVisible();
  expect(await woman.api.get(`/rounds/${round.id}`)).toMatchObject({ state: 'declined' });
});

test('a man whose plan has lapsed cancels, which restores the day for both', async ({
  createMember,
  openApp,
  t,
}) => {
  const { woman, man, match } = await createMatchedPair(createMember, { hasPremium: true });
  await markDays([woman, man], [ROUND_DAY], 'am');
  await createAcceptedRound(woman, man, match.id);
  await man.api.post('/dev/billing/events', { type: 'renewal_failed' });
  const womanPage = await openApp(woman);
  const manPage = await openApp(man);
  await openCalendar(womanPage, t);
  await openCalendar(manPage, t);
  const womanDayCell = await findCalendarDay(womanPage, t, ROUND_DAY);
  const manDayCell = await findCalendarDay(manPage, t, ROUND_DAY);
  await expect(womanDayCell).toHaveAccessibleName(/Round$/);

  await pressButton(manPage, /^Hiyori Hills Golf Club/);
  await pressButton(manPage, 'Cancel round');
  await pressButton(manPage.getByRole('dialog', { name: 'Cancel this round?' }), 'Cancel round');

  await expect(manDayCell).toHaveAccessibleName(/Morning$/);
  await expect(womanDayCell).toHaveAccessibleName(/Morning$/);
});

test('an unverified member sees an invitation without its details', async ({
  createMember,
  openApp,
  t,
}) => {
  const { woman, man, match } = await createMatchedPair(createMember, { verification: 'none' });
  await proposeRound(woman, match.id, { meetingPoint: 'Chiba Station' });
  const page = await openApp(man);

  await openConversation(page, t, 'Aoi');

  const card = page.getByRole('group', { name: 'Round invitation' });
  await expect(card).toContainText('The day and course appear once your ID is verified.');
  await expect(card).not.toContainText(/Hiyori|8:24|Chiba/);
});

test('an invitation that was never opened is readable offline after an app restart', async ({
  createMember,
  openApp,
  t,
}) => {
  const { woman, man, match } = await createMatchedPair(createMember);
  await proposeRound(woman, match.id, { meetingPoint: 'Chiba Station' });
  const page = await openApp(man);
  await expect.poll(() => readStorage(page)).toContain('Chiba Station');
  await goOffline(page);
  await page.reload();

  await openConversation(page, t, 'Aoi');

  await expect(page.getByRole('group', { name: 'Round invitation' })).toContainText(
    /Hiyori Hills Golf Club.*Tee off 8:24.*Meet at Chiba Station/,
  );
});

test('a past tee time is refused under its field', async ({ createMember, openApp, t }) => {
  const { woman } = await createMatchedPair(createMember);
  const page = await openApp(woman);
  await openConversation(page, t, 'Ren');
  await pressButton(page, 'Invite to a round');

  await pickDateTime(getButton(page, /^Day/), getToday());
  await pickDateTime(getButton(page, /^Tee time/), '00:00');
  await page.getByRole('textbox', { name: 'Course' }).fill('Hiyori Hills Golf Club');
  await pressButton(page, 'Send invitation');

  await expect(page.getByText('That tee time has already passed.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Course' })).toHaveValue('Hiyori Hills Golf Club');
});

test('accepting a second round on one day asks first', async ({ createMember, openApp, t }) => {
  const { woman, man, match } = await createMatchedPair(createMember, { hasPremium: true });
  const friend = await createMember({ nickname: 'Mei' });
  await createAcceptedRound(friend, woman, (await matchMembers(woman, friend)).id);
  await proposeRound(man, match.id, { teeTime: '19:00', type: 'range' });
  const page = await openApp(woman);
  await openConversation(page, t, 'Ren');

  await pressButton(page, 'Accept');
  await pressButton(page, 'Accept anyway');

  await expect(page.getByText('Round confirmed', { exact: true })).toBeVisible();
  expect((await woman.api.get('/rounds')).items).toHaveLength(2);
});
