import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WIDTH = 280;

/** True when the text size leaves too little width for side-by-side layouts. */
export function useHasLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
