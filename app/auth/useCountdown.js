import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../../src/context/ServicesContext';

const TICK_INTERVAL_MS = 1000;

function measureCountdown(endMs, now) {
  return { endMs, remainingSeconds: Math.max(0, Math.ceil((endMs - now) / 1000)) };
}

/** Each tick reads the clock, because timers pause while the app is in the background. */
export function useCountdown() {
  const { clock } = useServices();
  const [{ endMs, remainingSeconds }, setCountdown] = useState({ endMs: 0, remainingSeconds: 0 });
  const isRunning = remainingSeconds > 0;

  const setEndMs = useCallback(
    (newEndMs) => setCountdown(measureCountdown(newEndMs, clock.now())),
    [clock],
  );

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const intervalId = setInterval(() => setEndMs(endMs), TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [endMs, isRunning, setEndMs]);

  return { remainingSeconds, isRunning, setEndMs };
}

/** "14:05". */
export function formatCountdown(secondCount) {
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}
