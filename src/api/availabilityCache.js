import { reloadQueries } from './queryClient';
import { queryKeys } from './queryKeys';

const DEPENDENT_QUERY_KEYS = [
  queryKeys.availability,
  queryKeys.candidates,
  queryKeys.likes,
  queryKeys.matches,
  queryKeys.profiles,
];

/** Reloads the member's marked days, and every query whose profiles have `overlappingDays`. */
export function reloadAvailabilityQueries() {
  DEPENDENT_QUERY_KEYS.forEach((queryKey) => reloadQueries(queryKey));
}
