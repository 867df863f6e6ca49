import { createStore } from 'zustand';

const STORAGE_KEY = 'healthConnection';

const INITIAL_CONNECTION = {
  isEnabled: false,
  includesBiometrics: false,
  lastSyncedAt: null,
  problemCode: null,
  latestUrgentSample: null,
  advisedSampleId: null,
};

/**
 * `connection` is kept on the phone, and is null until it has loaded. Its problemCode says why the
 * last operation failed or found nothing. pendingOperation is the running operation's name, or null.
 */
export function createHealthSyncStore({ encryptedStorage, sessionStore }) {
  return createStore((set, get) => ({
    connection: null,
    pendingOperation: null,

    async loadConnection() {
      const { token } = sessionStore.getState();
      const storedConnection = get().connection ?? (await encryptedStorage.getItem(STORAGE_KEY));
      // A sign-out or an update can happen while the read is pending.
      if (sessionStore.getState().token === token) {
        set({ connection: get().connection ?? storedConnection ?? INITIAL_CONNECTION });
      }
    },

    async updateConnection(changes) {
      const connection = { ...get().connection, ...changes };
      set({ connection });
      await encryptedStorage.setItem(STORAGE_KEY, connection);
    },

    resetState: () => set({ connection: null, pendingOperation: null }),
  }));
}
