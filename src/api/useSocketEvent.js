import { useEffect, useEffectEvent } from 'react';

import { onSocketEvent } from './socketClient';

/** Subscribes as `onSocketEvent` does while the component is mounted. `listener` needs no memo. */
export function useSocketEvent(eventName, listener) {
  const handleEvent = useEffectEvent(listener);

  useEffect(() => onSocketEvent(eventName, (payload) => handleEvent(payload)), [eventName]);
}
