import { createStore } from 'zustand';

import { toDeviceDate } from '../utils/dateFormat';

const REFRESH_INTERVAL_MS = 10_000;

/** Tracks the connection, whether the app is in the foreground, and the phone's calendar date. */
export function createDeviceStore({ appState, clock, network }) {
  return createStore((set, get) => ({
    isOnline: true,
    isInForeground: true,
    todayDate: toDeviceDate(clock.now()),

    async refreshState() {
      set({ todayDate: toDeviceDate(clock.now()) });
      // An unknown connection state must not disable saving.
      set({ isOnline: await network.checkIsOnline().catch(() => true) });
    },

    /** Returns the function that stops monitoring. */
    startMonitoring() {
      const { refreshState } = get();
      // iOS mounts the app when it launches it for a background task.
      set({ isInForeground: appState.checkIsInForeground() });
      const unsubscribeFromNetwork = network.subscribe((isOnline) => set({ isOnline }));
      const unsubscribeFromAppState = appState.subscribe((isInForeground) => {
        set({ isInForeground });
        refreshState();
      });
      // Android can miss the event for a restored connection, and no event reports midnight.
      const intervalId = setInterval(refreshState, REFRESH_INTERVAL_MS);
      refreshState();

      return () => {
        unsubscribeFromNetwork();
        unsubscribeFromAppState();
        clearInterval(intervalId);
      };
    },
  }));
}
