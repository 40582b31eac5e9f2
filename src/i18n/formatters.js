/** Formatters for the current language. Instants are shown in Japan Standard Time. */
import dayjs from 'dayjs';
import 'dayjs/locale/ja';

import {
  countDaysBetween,
  getJapanClockTime,
  getJapanDay,
  getToday,
  parseDay,
} from '../utils/days';
import { i18n } from './i18n';

const DAYS_PER_WEEK = 7;
const MINUTES_PER_HOUR = 60;

/**
 * @param {string} day `YYYY-MM-DD`.
 * @param {'weekday'|'dayOfMonth'|'short'|'monthDay'|'medium'|'long'|'full'|'month'} [format]
 */
export function formatDay(day, format = 'medium') {
  return parseDay(day)
    .locale(i18n.language)
    .format(i18n.t(`dayFormats.${format}`));
}

export function formatTime(instant) {
  return getJapanClockTime(instant).format('H:mm');
}

/** Format a past `day` as "Today", "Yesterday" or a date, with the year unless it is this year. */
export function formatRelativeDay(day, format = 'medium') {
  const today = getToday();
  const elapsedDays = countDaysBetween(day, today);
  if (elapsedDays === 0) {
    return i18n.t('relativeTime.today');
  }
  if (elapsedDays === 1) {
    return i18n.t('relativeTime.yesterday');
  }
  return formatDay(day, parseDay(day).isSame(parseDay(today), 'year') ? format : 'long');
}

/** Format a past `instant` for a list row: "Now", "2 min", "1 h", "Yesterday", "Tue" or "Jan 2". */
export function formatRelativeTime(instant) {
  const minutes = dayjs().diff(instant, 'minute');
  if (minutes < 1) {
    return i18n.t('relativeTime.now');
  }
  if (minutes < MINUTES_PER_HOUR) {
    return i18n.t('relativeTime.minutes', { minutes });
  }
  const day = getJapanDay(instant);
  const elapsedDays = countDaysBetween(day, getToday());
  if (elapsedDays === 0) {
    return i18n.t('relativeTime.hours', { hours: Math.floor(minutes / MINUTES_PER_HOUR) });
  }
  return formatRelativeDay(day, elapsedDays < DAYS_PER_WEEK ? 'weekday' : 'monthDay');
}

/** Join items of one kind: "Tokyo, Chiba". */
export function formatList(items) {
  return items.join(i18n.t('separators.list'));
}

/** Join different facts and omit the empty ones: "Tokyo · Avg 96". */
export function formatDetails(details) {
  return details.filter(Boolean).join(i18n.t('separators.details'));
}

/** Format a price as "¥3,800" in both languages. The locale `ja-JP` has a full-width yen sign. */
export function formatPrice(amount, currency) {
  return amount.toLocaleString('en-US', { style: 'currency', currency });
}
