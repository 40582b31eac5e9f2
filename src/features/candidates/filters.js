import { addToDay } from '../../utils/days';
import { AVERAGE_SCORE_RANGE, MINIMUM_AGE } from '../../utils/golf';

const SEARCH_WINDOW_DAYS = 30;

/** The upper limit also includes older members. */
export const AGE_RANGE = { min: MINIMUM_AGE, max: 80 };

export const UNRESTRICTED_FILTERS = {
  gender: null,
  requireAvailabilityOverlap: false,
  prefectures: [],
  ageRange: AGE_RANGE,
  skillLevels: [],
  averageScoreRange: AVERAGE_SCORE_RANGE,
  purposes: [],
  requireVerified: false,
};

export function isFullRange(range, limits) {
  return range.min === limits.min && range.max === limits.max;
}

export function countActiveFilters(filters) {
  return [
    filters.gender !== null,
    filters.requireAvailabilityOverlap,
    filters.prefectures.length > 0,
    !isFullRange(filters.ageRange, AGE_RANGE),
    filters.skillLevels.length > 0,
    !isFullRange(filters.averageScoreRange, AVERAGE_SCORE_RANGE),
    filters.purposes.length > 0,
    filters.requireVerified,
  ].filter(Boolean).length;
}

/** Returns the days of `availability` from `today` through `today` + 29, which ranking compares. */
export function getSearchableDays(availability, today) {
  const endDay = addToDay(today, SEARCH_WINDOW_DAYS, 'day');
  return availability.map(({ day }) => day).filter((day) => day >= today && day < endDay);
}

/** Returns the query parameters of `GET /candidates`. `day` is null for any day. */
export function buildSearchParams({ ageRange, averageScoreRange, ...filters }, day) {
  return {
    ...filters,
    ageMin: ageRange.min,
    ageMax: ageRange.max,
    averageScoreMin: averageScoreRange.min,
    averageScoreMax: averageScoreRange.max,
    day,
  };
}
