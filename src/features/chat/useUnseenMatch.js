import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { acknowledgeMatch } from '../../api/matches';
import { buildPagesUpdater } from '../../api/pagedQuery';
import { queryClient } from '../../api/queryClient';
import { matchKeys } from '../../api/queryKeys';
import { useIsOffline } from '../../store/connectivityStore';
import { useMatchList } from './queries';
import { useMatchSheetStore } from './store';

/** Returns the oldest match whose sheet was not dismissed, and acknowledges the dismissed ones. */
export function useUnseenMatch() {
  const isOffline = useIsOffline();
  const { data: matches = [] } = useMatchList('unacknowledged');
  const dismissedMatchIds = useMatchSheetStore((state) => state.dismissedMatchIds);
  const { mutate: sendAcknowledgement } = useMutation({
    mutationFn: acknowledgeMatch,
    onSuccess: (_response, matchId) =>
      queryClient.setQueryData(
        [...matchKeys.lists, 'unacknowledged'],
        buildPagesUpdater((items) => items.filter(({ id }) => id !== matchId)),
      ),
    meta: { hasErrorToast: false },
  });

  const dismissedMatchId = matches.find(({ id }) => dismissedMatchIds.includes(id))?.id;

  useEffect(() => {
    if (dismissedMatchId && !isOffline) {
      sendAcknowledgement(dismissedMatchId);
    }
  }, [dismissedMatchId, isOffline, sendAcknowledgement]);

  return matches.findLast(({ id, partner }) => partner.profile && !dismissedMatchIds.includes(id));
}
