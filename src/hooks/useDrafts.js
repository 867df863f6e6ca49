import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../context/ServicesContext';

/** Loads the stored drafts. A component that calls useDraft renders only once this returns true. */
export function useAreDraftsLoaded() {
  const { draftStore } = useServices();

  useEffect(() => {
    draftStore.getState().loadDrafts();
  }, [draftStore]);

  return useStore(draftStore, (state) => state.drafts !== null);
}

/** `draft` is undefined while there are no unsent values under name. */
export function useDraft(name) {
  const { draftStore } = useServices();
  return {
    draft: useStore(draftStore, (state) => state.drafts?.[name]),
    saveDraft: (values) => draftStore.getState().saveDraft(name, values),
    removeDraft: () => draftStore.getState().removeDraft(name),
  };
}
