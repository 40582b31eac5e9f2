import { isHolidayAt } from 'japanese-holidays';

import { addToDay, parseDay } from '../../utils/days';

export const DAYS_PER_WEEK = 7;

/** Returns the weeks, from Sunday to Saturday, that cover the month of `day`. */
export function buildMonthWeeks(day) {
  const monthStart = addToDay(day, 1 - parseDay(day).date(), 'day');
  const leadingDayCount = parseDay(monthStart).day();
  const weekCount = Math.ceil((leadingDayCount + parseDay(day).daysInMonth()) / DAYS_PER_WEEK);

  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) =>
      addToDay(monthStart, weekIndex * DAYS_PER_WEEK + dayIndex - leadingDayCount, 'day'),
    ),
  );
}

export function isSameMonth(day, otherDay) {
  return parseDay(day).isSame(parseDay(otherDay), 'month');
}

/** Whether `day` is a Japanese public holiday, substitute holidays included. */
export function isPublicHoliday(day) {
  return Boolean(isHolidayAt(parseDay(day).toDate()));
}
