import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';

import { useServices } from '../context/ServicesContext';

export function useIsOnline() {
  return useStore(useServices().deviceStore, (state) => state.isOnline);
}

export function useIsInForeground() {
  return useStore(useServices().deviceStore, (state) => state.isInForeground);
}

/** True while the enclosing screen is focused and the app is in the foreground. */
export function useIsScreenVisible() {
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  return isFocused && isInForeground;
}

export function useTodayDate() {
  return useStore(useServices().deviceStore, (state) => state.todayDate);
}
