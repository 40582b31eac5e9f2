import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 250;

function getSecondsUntil(deadline) {
  return Math.max(0, Math.ceil((deadline - Date.now()) / 1000));
}

/**
 * Returns the seconds until `deadline`, a time in milliseconds. It reads the clock at each tick,
 * because timers pause while the member is in the mail app.
 */
export function useCountdown(deadline) {
  const [secondCount, setSecondCount] = useState(() => getSecondsUntil(deadline));

  useEffect(() => {
    const updateCount = () => setSecondCount(getSecondsUntil(deadline));
    updateCount();
    const timer = setInterval(updateCount, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [deadline]);

  return secondCount;
}
