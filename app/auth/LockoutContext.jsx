import { createContext, useContext, useEffect } from 'react';

import { useCountdown } from './useCountdown';
import { useServices } from '../../src/context/ServicesContext';

const STORAGE_KEY = 'lockoutEndMs';

const LockoutContext = createContext(null);

// The server enforces the lockout, and reports it again if the stored copy is lost.
function ignoreStorageError() {}

/** Counts down the server's lockout of this installation, also after a restart. */
export function LockoutProvider({ children }) {
  const { clock, storage } = useServices();
  const { remainingSeconds, isRunning, setEndMs } = useCountdown();

  useEffect(() => {
    storage
      .getItem(STORAGE_KEY)
      .then((storedEndMs) => storedEndMs && setEndMs(Number(storedEndMs)))
      .catch(ignoreStorageError);
  }, [setEndMs, storage]);

  function startLockout(durationSeconds) {
    const endMs = clock.now().getTime() + durationSeconds * 1000;
    setEndMs(endMs);
    storage.setItem(STORAGE_KEY, String(endMs)).catch(ignoreStorageError);
  }

  return (
    <LockoutContext value={{ isLocked: isRunning, remainingSeconds, startLockout }}>
      {children}
    </LockoutContext>
  );
}

export function useLockout() {
  return useContext(LockoutContext);
}
