import { useSocketEvent } from '../../api/useSocketEvent';
import { reloadRoundQueries, useUpcomingRounds } from './queries';

export function useRoundEvents() {
  // Only an active query is reloaded. This keeps the offline cache current while Calendar is closed.
  useUpcomingRounds();
  useSocketEvent('round:updated', reloadRoundQueries);
}
