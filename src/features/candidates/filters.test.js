import { countActiveFilters, UNRESTRICTED_FILTERS, getSearchableDays } from './filters';

test('the unrestricted filters are inactive, also after a restore from storage', () => {
  const restoredFilters = JSON.parse(JSON.stringify(UNRESTRICTED_FILTERS));

  expect(countActiveFilters(restoredFilters)).toBe(0);
});

test.each([
  { gender: 'man' },
  { requireAvailabilityOverlap: true },
  { prefectures: ['12', '13'] },
  { ageRange: { min: 30, max: 40 } },
  { skillLevels: ['beginner'] },
  { averageScoreRange: { min: 60, max: 149 } },
  { purposes: ['golf_friend'] },
  { requireVerified: true },
])('%j is one active filter', (changes) => {
  expect(countActiveFilters({ ...UNRESTRICTED_FILTERS, ...changes })).toBe(1);
});

test('the searchable days run from today through today + 29', () => {
  const availability = ['2027-01-09', '2027-01-10', '2027-02-08', '2027-02-09'].map((day) => ({
    day,
    slot: 'full',
  }));

  expect(getSearchableDays(availability, '2027-01-10')).toEqual(['2027-01-10', '2027-02-08']);
});
