import { getLanguage, t } from './i18n.js';

const TIME_ZONE = 'Asia/Tokyo';
const MINUTE_MS = 60_000;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

function formatInJapan(isoText, locale, options) {
  return new Date(isoText).toLocaleString(locale, { ...options, timeZone: TIME_ZONE });
}

export function formatDate(isoText) {
  return formatInJapan(isoText, getLanguage(), { dateStyle: 'long' });
}

/** Formats a date with its era, as a driver's licence prints it: 平成6年5月12日. */
export function formatJapaneseEraDate(isoText) {
  return formatInJapan(isoText, 'ja-u-ca-japanese', { dateStyle: 'long' });
}

export function formatDateTime(isoText) {
  const options = { dateStyle: 'medium', timeStyle: 'short', hourCycle: 'h23' };
  return formatInJapan(isoText, getLanguage(), options);
}

export function formatWaitingTime(isoText) {
  const minutes = Math.max(1, Math.floor((Date.now() - new Date(isoText)) / MINUTE_MS));
  if (minutes < MINUTES_PER_HOUR) {
    return t('waiting.minutes', minutes);
  }
  if (minutes < MINUTES_PER_DAY) {
    return t('waiting.hours', Math.floor(minutes / MINUTES_PER_HOUR));
  }
  return t('waiting.days', Math.floor(minutes / MINUTES_PER_DAY));
}

export function formatMemberName({ nickname, status }) {
  return nickname ?? t(status === 'deleted' ? 'member.deleted' : 'member.withoutProfile');
}
