import { useTheme } from 'react-native-paper';

/** Returns the current colour tokens. A component's `tone` prop is the name of one of them. */
export function useColors() {
  return useTheme().tokens;
}
