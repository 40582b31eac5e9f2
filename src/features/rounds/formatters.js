import { i18n } from '../../i18n';

const PRACTICE_TYPES = ['range', 'simulator'];

/** Formats `teeTime` (`HH:MM`) without a leading zero, like every other time in the app. */
export function formatTeeTime(teeTime) {
  return teeTime.replace(/^0/, '');
}

/** Formats "Tee off 8:24", or "Starts 19:00" for practice. */
export function formatStartTime({ type, teeTime }) {
  const key = PRACTICE_TYPES.includes(type) ? 'rounds:startTime' : 'rounds:teeOffTime';
  return i18n.t(key, { time: formatTeeTime(teeTime) });
}
