import { useMutationState } from '@tanstack/react-query';

import { mutationKeys } from '../../api/queryKeys';
import { usePushStatus } from './push';
import { usePermissionStore } from './store';

function dismissPrompt() {
  usePermissionStore.setState({ isPromptDismissed: true });
}

/**
 * The prompt opens after a like, until the member answers it. When the like created a match, the
 * prompt waits until the id of that match is in `dismissedMatchIds`, so that it follows its sheet.
 */
export function usePermissionPrompt(dismissedMatchIds) {
  const pushStatus = usePushStatus();
  const isPromptDismissed = usePermissionStore((state) => state.isPromptDismissed);
  const likeResults = useMutationState({
    filters: { mutationKey: mutationKeys.like, status: 'success' },
    select: (mutation) => mutation.state.data,
  });
  const hasLiked = likeResults.some(({ match }) => !match || dismissedMatchIds.includes(match.id));

  return {
    isOpen: hasLiked && pushStatus === 'not_requested' && !isPromptDismissed,
    dismissPrompt,
  };
}
