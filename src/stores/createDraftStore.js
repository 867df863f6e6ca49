import { createStore } from 'zustand';

const STORAGE_KEY = 'drafts';

/**
 * Holds form values that are not sent yet, by draft name, and keeps them across restarts. `drafts`
 * is null until loadDrafts has finished.
 */
export function createDraftStore({ encryptedStorage, session, sessionStore }) {
  const store = createStore((set, get) => {
    function setDrafts(drafts) {
      set({ drafts });
      // After a failed write the drafts are still in memory, and the next change writes them again.
      encryptedStorage.setItem(STORAGE_KEY, drafts).catch(() => {});
    }

    return {
      drafts: null,

      async loadDrafts() {
        const { token } = sessionStore.getState();
        // Unreadable drafts must not block the forms.
        const storedDrafts = await encryptedStorage.getItem(STORAGE_KEY).catch(() => null);
        const isSameSession = sessionStore.getState().token === token;
        if (isSameSession && get().drafts === null) {
          set({ drafts: storedDrafts ?? {} });
        }
      },

      saveDraft: (name, values) => setDrafts({ ...get().drafts, [name]: values }),

      removeDraft(name) {
        if (get().drafts?.[name]) {
          const { [name]: removedDraft, ...otherDrafts } = get().drafts;
          setDrafts(otherDrafts);
        }
      },
    };
  });

  // The session service erases encryptedStorage itself.
  session.addSignOutHandler(() => store.setState({ drafts: null }));
  return store;
}
