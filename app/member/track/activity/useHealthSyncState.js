import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../../../src/context/ServicesContext';

/** Returns the state of createHealthSyncStore, and loads its connection. */
export function useHealthSyncState() {
  const { connection, pendingOperation, loadConnection } = useStore(useServices().healthSync.store);

  useEffect(() => {
    loadConnection();
  }, [loadConnection]);

  return { connection, pendingOperation };
}
