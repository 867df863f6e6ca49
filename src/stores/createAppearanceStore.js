import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** appearance is 'system', 'light' or 'dark'. It belongs to the phone and survives sign-out. */
export function createAppearanceStore({ storage }) {
  return createStore(
    persist(
      (set) => ({ appearance: 'system', setAppearance: (appearance) => set({ appearance }) }),
      {
        name: 'appearance',
        storage: createJSONStorage(() => storage),
      },
    ),
  );
}
