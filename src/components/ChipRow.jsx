import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACE } from '../constants/layout';

/** Wraps its chips onto more lines or, with isScrollable, scrolls them to the screen's edges. */
export default function ChipRow({ isScrollable = false, scrollViewRef, ...props }) {
  if (!isScrollable) {
    return <View {...props} style={[styles.row, styles.wrapping]} />;
  }
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <View {...props} style={[styles.row, styles.scrolling]} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  wrapping: { flexWrap: 'wrap' },
  scrolling: { paddingHorizontal: SPACE.lg },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.lg },
});
