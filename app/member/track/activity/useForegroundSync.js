import { useEffect } from 'react';

import { useUrgentSampleAdvice } from './useUrgentSampleAdvice';
import { useServices } from '../../../../src/context/ServicesContext';
import { useIsInForeground, useIsOnline } from '../../../../src/hooks/useDeviceState';

/** Runs a sync that is due on opening the app, on returning to it and on going back online. */
export function useForegroundSync() {
  const { healthSync } = useServices();
  const isInForeground = useIsInForeground();
  const isOnline = useIsOnline();
  useUrgentSampleAdvice();

  useEffect(() => {
    if (isInForeground && isOnline) {
      healthSync.syncIfDue();
    }
  }, [healthSync, isInForeground, isOnline]);
}
