/** A day is a `YYYY-MM-DD` string in Japan Standard Time. Days compare correctly as strings. */
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

const DAY_FORMAT = 'YYYY-MM-DD';
// Japan has no daylight saving time, and the dayjs timezone plugin is unreliable on Hermes.
const JAPAN_OFFSET_HOURS = 9;

/** How far ahead a member can mark a day or propose a round. */
export const PLANNING_MONTH_COUNT = 6;

/** Return a UTC-mode dayjs value whose fields are the clock time in Japan at `instant`. */
export function getJapanClockTime(instant) {
  return dayjs.utc(instant).add(JAPAN_OFFSET_HOURS, 'hour');
}

/** Return `day` as a dayjs value that does not depend on the device's time zone. */
export function parseDay(day) {
  return dayjs.utc(day);
}

/** Return the Unix time in milliseconds at which the clock in Japan shows `time` (`HH:MM`) on `day`. */
export function getJapanInstant(day, time) {
  return dayjs.utc(`${day}T${time}`).subtract(JAPAN_OFFSET_HOURS, 'hour').valueOf();
}

export function getJapanDay(instant) {
  return getJapanClockTime(instant).format(DAY_FORMAT);
}

export function getToday() {
  return getJapanDay(Date.now());
}

/** Add `amount` of `unit` ('day', 'month' or 'year') to `day`. `amount` may be negative. */
export function addToDay(day, amount, unit) {
  return parseDay(day).add(amount, unit).format(DAY_FORMAT);
}

export function getLastPlannableDay() {
  return addToDay(getToday(), PLANNING_MONTH_COUNT, 'month');
}

export function countDaysBetween(startDay, endDay) {
  return parseDay(endDay).diff(parseDay(startDay), 'day');
}

/** Return the age on `today`. A birth date of 29 February gains a year on 1 March in a common year. */
export function calculateAge(birthDate, today = getToday()) {
  const yearDifference = parseDay(today).year() - parseDay(birthDate).year();
  const isBeforeBirthday = parseDay(today).format('MM-DD') < parseDay(birthDate).format('MM-DD');
  return isBeforeBirthday ? yearDifference - 1 : yearDifference;
}
