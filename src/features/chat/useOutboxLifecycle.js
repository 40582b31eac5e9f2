import { useEffect } from 'react';

import { queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import { useCurrentUser } from '../../api/useCurrentUser';
import { usePlatform } from '../../platform';
import { onSignOut } from '../../store/sessionStore';
import { appStorage } from '../../store/storage';
import { addToHistory, isMessageCached } from './messageHistory';
import { openOutbox } from './outbox';
import { useOutboxStore } from './store';

async function addAcknowledgedMessage(message) {
  useOutboxStore.setState(({ acknowledgedMessages }) => ({
    acknowledgedMessages: [...acknowledgedMessages.filter(({ id }) => id !== message.id), message],
  }));
  await addToHistory(message);
  useOutboxStore.setState(({ acknowledgedMessages }) => ({
    acknowledgedMessages: acknowledgedMessages.filter((item) => !isMessageCached(item)),
  }));
}

function handleAcknowledgement({ message }) {
  if (message) {
    addAcknowledgedMessage(message);
  } else {
    // A refusal means that the cached send restrictions are out of date.
    queryClient.invalidateQueries({ queryKey: queryKeys.matches });
  }
}

/** Keeps the signed-in member's outbox open. Its messages survive a forced sign-out. */
export function useOutboxLifecycle() {
  const userId = useCurrentUser().id;
  const { crashReporter } = usePlatform();

  useEffect(() => {
    const outbox = openOutbox({
      userId,
      storage: appStorage,
      onChange: useOutboxStore.setState,
      onAcknowledge: handleAcknowledgement,
      onError: crashReporter.reportError,
    });
    useOutboxStore.setState({ outbox });
    const unsubscribe = onSignOut(
      (reason) => ['voluntary', 'deleted'].includes(reason) && outbox.discardAll(),
    );

    return () => {
      unsubscribe();
      outbox.close();
      useOutboxStore.setState(useOutboxStore.getInitialState());
    };
  }, [crashReporter, userId]);
}
