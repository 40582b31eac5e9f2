import { useQuery } from '@tanstack/react-query';

import { fetchAvailability } from '../../api/availability';
import { queryKeys } from '../../api/queryKeys';

/** The query of the member's marked days that the server has stored, as `[{day, slot}]`. */
export function useAvailability() {
  return useQuery({ queryKey: queryKeys.availability, queryFn: fetchAvailability });
}
