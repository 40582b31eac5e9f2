import { reloadQueries } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import { useSocketEvent } from '../../api/useSocketEvent';

function reloadRelationships() {
  reloadQueries(queryKeys.likes);
  reloadQueries(queryKeys.profiles);
}

export function useLikeEvents() {
  useSocketEvent('like:new', reloadRelationships);
  useSocketEvent('match:new', reloadRelationships);
}
