import { AppState } from 'react-native';

export const appState = {
  /** listener receives whether the app is in the foreground. iOS's brief 'inactive' counts as that. */
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state !== 'background'),
    );
    return () => subscription.remove();
  },
};
