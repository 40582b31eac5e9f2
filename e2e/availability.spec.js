import { addToDay, getLastPlannableDay, getToday } from '../src/utils/days';
import { expect, goOffline, goOnline, test } from './support';
import { findCalendarDay, markDays, openCalendar } from './support/calendar';

const DAY = addToDay(getToday(), 6, 'day');

async function fetchAvailability(member) {
  return (await member.api.get('/me/availability')).items;
}

test('the server saves the last day that Calendar offers', async ({ createMember, openApp, t }) => {
  const member = await createMember();
  const page = await openApp(member);
  await openCalendar(page, t);
  const lastDay = getLastPlannableDay();
  const dayCell = await findCalendarDay(page, t, lastDay);

  await dayCell.click();

  await expect.poll(() => fetchAvailability(member)).toEqual([{ day: lastDay, slot: 'full' }]);
});

test('an offline edit is not replayed on reconnection', async ({ createMember, openApp, t }) => {
  const member = await createMember();
  const page = await openApp(member);
  await openCalendar(page, t);
  const dayCell = await findCalendarDay(page, t, DAY);
  await dayCell.waitFor();
  await goOffline(page);

  await dayCell.click();
  await expect(page.getByText(/wasn’t saved$/)).toBeVisible();
  await Promise.all([page.waitForResponse('**/me/availability'), goOnline(page)]);

  await expect(dayCell).not.toBeChecked();
  expect(await fetchAvailability(member)).toEqual([]);
});

test('Calendar leads to the members who are free', async ({ createMember, openApp, t }) => {
  const member = await createMember();
  const freeMember = await createMember({
    nickname: 'Mei',
    prefecture: '01',
    skillLevel: 'beginner',
  });
  await createMember({ nickname: 'Nao' });
  await markDays([freeMember], [DAY]);
  const page = await openApp(member);
  await expect(page.getByRole('button', { name: /^Nao, / })).toBeVisible();
  await openCalendar(page, t);

  await (await findCalendarDay(page, t, DAY)).click();
  await page.getByRole('button', { name: 'See who’s free on my days' }).click();

  await expect(page.getByRole('button', { name: /^Mei, / })).toBeVisible();
  await expect(page.getByText(/^Nao, /)).toHaveCount(0);
});
