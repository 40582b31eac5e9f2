import 'dayjs/locale/ja';

import { getToday, parseDay } from '../../src/utils/days';
import { openTab } from './navigation';

/** Opens Calendar from any tab. */
export async function openCalendar(page, t) {
  await openTab(page, t, 'profile');
  await page.getByRole('button', { name: t('profile:own.availability') }).click();
}

/** Moves Calendar from the current month to that of `day`, and returns the cell of `day`. */
export async function findCalendarDay(page, t, day) {
  const monthCount = parseDay(day).diff(parseDay(getToday()).startOf('month'), 'month');
  for (let month = 0; month < monthCount; month += 1) {
    await page.getByRole('button', { name: t('availability:nextMonth') }).click();
  }
  const name = new RegExp(`^${parseDay(day).locale(t.lng).format(t('common:dayFormats.full'))}`);
  // A day that has a round is a button.
  return page.getByRole('checkbox', { name }).or(page.getByRole('button', { name }));
}

export async function markDays(members, days, slot = 'full') {
  for (const member of members) {
    await Promise.all(days.map((day) => member.api.put(`/me/availability/${day}`, { slot })));
  }
}
