import { fireEvent, screen } from '@testing-library/react-native';

import { formatDay } from '../../../i18n';
import { fakeApi, pressButton } from '../../../testing';
import { addToDay, getToday } from '../../../utils/days';
import { serveProfiles } from '../../likes/testing';
import { UNRESTRICTED_FILTERS } from '../filters';
import { useSearchStore } from '../store';
import { buildCandidates, findTopCard, renderCandidates, waitForIdleQueries } from '../testing';

const tomorrow = addToDay(getToday(), 1, 'day');

async function getLastSearch() {
  await waitForIdleQueries();
  return fakeApi.getRequests('GET /candidates').at(-1).query;
}

async function openFilters(storedFilters) {
  useSearchStore.setState({ filters: { ...UNRESTRICTED_FILTERS, ...storedFilters } });
  const result = await renderCandidates();
  await pressButton(result.user, /^Filters/);
  await screen.findByRole('button', { name: 'Apply' });
  return result;
}

function adjustThumb(name, actionName) {
  fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

beforeEach(() => serveProfiles([]));

test.each([
  { role: 'radio', name: 'Men', expected: { gender: 'man' } },
  { role: 'switch', name: /^Free on my dates/, expected: { requireAvailabilityOverlap: true } },
  { role: 'checkbox', name: 'Beginner', expected: { skillLevels: ['beginner'] } },
  { role: 'checkbox', name: 'Golf friend', expected: { purposes: ['golf_friend'] } },
  { role: 'switch', name: /^Verified only/, expected: { requireVerified: true } },
])('Apply searches with $expected', async ({ role, name, expected }) => {
  const { user } = await openFilters();

  await user.press(screen.getByRole(role, { name }));
  await pressButton(user, 'Apply');

  expect(await getLastSearch()).toMatchObject(expected);
});

test.each([
  { thumb: 'Age, minimum', action: 'increment', expected: { ageMin: 19, ageMax: 80 } },
  {
    thumb: 'Average score, maximum',
    action: 'decrement',
    expected: { averageScoreMin: 60, averageScoreMax: 149 },
  },
])('a screen reader can $action "$thumb"', async ({ thumb, action, expected }) => {
  const { user } = await openFilters();

  adjustThumb(thumb, action);
  await pressButton(user, 'Apply');

  expect(await getLastSearch()).toMatchObject(expected);
});

test('the minimum of a range cannot exceed its maximum', async () => {
  await openFilters({ ageRange: { min: 30, max: 30 } });

  adjustThumb('Age, minimum', 'increment');

  expect(screen.getByRole('adjustable', { name: 'Age, minimum' })).toHaveAccessibilityValue({
    now: 30,
  });
});

test('Clear resets the filters', async () => {
  const { user } = await openFilters({ gender: 'man', prefectures: ['13'] });

  await pressButton(user, 'Clear');
  await pressButton(user, 'Apply');

  expect(await getLastSearch()).toMatchObject({ gender: null, prefectures: [] });
});

test('dismissing the sheet applies nothing', async () => {
  const { user } = await openFilters();
  await user.press(screen.getByRole('radio', { name: 'Men' }));

  await pressButton(user, 'Dismiss sheet');

  expect(await getLastSearch()).toMatchObject({ gender: null });
});

test('Apply refreshes the deck when no filter changed', async () => {
  const [candidate] = buildCandidates(1);
  const { user } = await openFilters();
  serveProfiles([candidate]);

  await pressButton(user, 'Apply');

  expect(await findTopCard(candidate)).toBeOnTheScreen();
});

test('Apply refreshes the deck when a change was reverted', async () => {
  const [candidate] = buildCandidates(1);
  const { user } = await openFilters();
  await user.press(screen.getByRole('radio', { name: 'Men' }));
  await user.press(screen.getByRole('radio', { name: 'Everyone' }));
  serveProfiles([candidate]);

  await pressButton(user, 'Apply');

  expect(await findTopCard(candidate)).toBeOnTheScreen();
});

test('the header names the prefectures and counts the active filters', async () => {
  useSearchStore.setState({
    filters: { ...UNRESTRICTED_FILTERS, gender: 'man', prefectures: ['13', '12'] },
  });

  await renderCandidates();

  expect(screen.getByText('Tokyo, Chiba')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Filters, 2 active' })).toBeOnTheScreen();
});

test('selecting one of the marked days searches for that day', async () => {
  fakeApi.on('GET /me/availability', { items: [{ day: tomorrow, slot: 'am' }] });
  const { user } = await renderCandidates();

  await user.press(await screen.findByRole('radio', { name: formatDay(tomorrow, 'full') }));

  expect(await getLastSearch()).toMatchObject({ day: tomorrow });
});

test('a selected day that is no longer marked is not sent', async () => {
  useSearchStore.setState({ selectedDay: tomorrow });
  fakeApi.on('GET /me/availability', { items: [] });

  await renderCandidates();

  expect(await getLastSearch()).toMatchObject({ day: null });
});
