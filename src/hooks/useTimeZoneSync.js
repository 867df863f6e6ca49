import { useEffect } from 'react';

import { useAccount } from './useAccount';
import { useIsInForeground, useIsOnline } from './useDeviceState';
import { useServices } from '../context/ServicesContext';

/** Keeps the account's timeZone equal to the phone's. A failed update repeats on the next foreground. */
export function useTimeZoneSync() {
  const { cacheStore, clock, session } = useServices();
  const storedTimeZone = useAccount()?.timeZone;
  const isInForeground = useIsInForeground();
  const isOnline = useIsOnline();

  useEffect(() => {
    const timeZone = clock.getTimeZone();
    if (storedTimeZone && storedTimeZone !== timeZone && isInForeground && isOnline) {
      session
        .updateProfile({ timeZone })
        .then(cacheStore.getState().invalidateEntries)
        .catch(() => {});
    }
  }, [cacheStore, clock, isInForeground, isOnline, session, storedTimeZone]);
}
