import { useSocketEvent } from '../../api/useSocketEvent';
import { reloadRoundQueries } from './queries';

export function useRoundEvents() {
  useSocketEvent('round:updated', reloadRoundQueries);
}
