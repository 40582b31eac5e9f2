import { reloadQueries } from './queryClient';
import { queryKeys } from './queryKeys';

const DEPENDENT_QUERY_KEYS = [
  queryKeys.availability,
  queryKeys.likes,
  queryKeys.matches,
  queryKeys.profiles,
];

/** Reloads the member's marked days, and the `overlappingDays` of likes, matches and profiles. */
export function reloadAvailabilityQueries() {
  DEPENDENT_QUERY_KEYS.forEach((queryKey) => reloadQueries(queryKey));
}
