import { useStore } from 'zustand';

import { useServices } from '../context/ServicesContext';

/** Returns the signed-in Member, or null. */
export function useAccount() {
  return useStore(useServices().sessionStore, (state) => state.account);
}
