import { useSocketEvent } from '../../api/useSocketEvent';
import { reloadRoundQueries, useUpcomingRounds } from './queries';
import { useRoundPrefetch } from './useRoundPrefetch';

export function useRoundEvents() {
  // Only an active query is reloaded. This keeps the offline cache current while Calendar is closed.
  useUpcomingRounds();
  useRoundPrefetch();
  useSocketEvent('round:updated', reloadRoundQueries);
}
