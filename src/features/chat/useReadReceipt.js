import { useIsFocused } from '@react-navigation/native';
import { focusManager, useMutation } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { saveReadPosition } from '../../api/matches';
import { useIsOffline } from '../../store/connectivityStore';

function useIsForeground() {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}

/** Marks the partner's `messages` as read while the conversation is on the screen. */
export function useReadReceipt(match, messages) {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOffline = useIsOffline();
  const { mutate: markAsRead } = useMutation({
    mutationFn: (sequence) => saveReadPosition(match.id, sequence),
    meta: { hasErrorToast: false },
  });

  const lastReadable = messages.findLast(
    ({ senderId, body }) => senderId === match.partner.userId && body !== null,
  );
  const sequence = lastReadable?.sequence ?? 0;
  const shouldMark = sequence > match.readSequence && isFocused && isForeground && !isOffline;

  useEffect(() => {
    if (shouldMark) {
      markAsRead(sequence);
    }
  }, [markAsRead, sequence, shouldMark]);
}
