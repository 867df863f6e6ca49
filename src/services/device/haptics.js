import { selectionAsync } from 'expo-haptics';

export const haptics = {
  playSelection() {
    // A phone without a haptic engine rejects; the action that asked for feedback goes on.
    selectionAsync().catch(() => {});
  },
};
