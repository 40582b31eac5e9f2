import { useContext } from 'react';

import { showErrorToast } from '../../components';
import { usePlatform } from '../../platform';
import { useAcceptRound } from './queries';
import { OpenRoundSheetContext } from './sheetContext';

/** Returns a function that accepts `roundId`, or opens the warning about a round on the same day. */
export function useInvitationAcceptance(roundId) {
  const { haptics } = usePlatform();
  const openSheet = useContext(OpenRoundSheetContext);
  const acceptMutation = useAcceptRound(roundId);

  return async function acceptInvitation({ confirmSameDay }) {
    try {
      await acceptMutation.mutateAsync({ confirmSameDay });
      haptics.triggerFeedback('success');
    } catch (error) {
      if (error.code === 'round_on_same_day') {
        openSheet({ name: 'sameDay', roundId });
      } else {
        showErrorToast(error);
      }
    }
  };
}
