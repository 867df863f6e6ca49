import { AppState } from 'react-native';

// iOS's brief 'inactive' state counts as the foreground.
const isForegroundState = (state) => state !== 'background';

export const appState = {
  checkIsInForeground: () => isForegroundState(AppState.currentState),

  /** listener receives whether the app is in the foreground. */
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(isForegroundState(state)),
    );
    return () => subscription.remove();
  },
};
