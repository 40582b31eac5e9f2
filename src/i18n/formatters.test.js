import {
  formatDay,
  formatDetails,
  formatPrice,
  formatRelativeTime,
  formatTime,
} from './formatters';
import { i18n } from './i18n';

afterEach(async () => {
  jest.useRealTimers();
  await i18n.changeLanguage('en');
});

test.each([
  ['en', 'short', 'Sat, Jan 16'],
  ['en', 'medium', 'Sat, Jan 16'],
  ['ja', 'short', '1/16(土)'],
  ['ja', 'long', '2027年1月16日'],
])('formats a day in %s with the %s format as %s', async (language, format, expected) => {
  await i18n.changeLanguage(language);

  expect(formatDay('2027-01-16', format)).toBe(expected);
});

test('formats a time in Japan Standard Time', () => {
  expect(formatTime('2027-01-15T23:24:00Z')).toBe('8:24');
});

test.each([
  ['2027-01-16T12:00:30+09:00', 'Now'],
  ['2027-01-16T11:58:00+09:00', '2 min'],
  ['2027-01-16T00:00:00+09:00', '12 h'],
  ['2027-01-15T23:59:00+09:00', 'Yesterday'],
  ['2027-01-12T09:00:00+09:00', 'Tue'],
  ['2027-01-09T09:00:00+09:00', 'Jan 9'],
  ['2026-12-20T09:00:00+09:00', 'Dec 20, 2026'],
])('formats %s at noon on 16 January 2027 as %s', (instant, expected) => {
  jest.useFakeTimers({ now: new Date('2027-01-16T12:00:00+09:00') });

  expect(formatRelativeTime(instant)).toBe(expected);
});

test('omits empty details', () => {
  expect(formatDetails(['Tokyo', null, 'Avg 96'])).toBe('Tokyo · Avg 96');
});

test('groups the digits of a price', () => {
  expect(formatPrice(14400, 'JPY')).toBe('¥14,400');
});
