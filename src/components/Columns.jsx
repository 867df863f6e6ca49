import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../constants/layout';
import { useHasLargeText } from '../hooks/useHasLargeText';

/** Lays its children out in equal columns, or stacks them when text is enlarged. */
export default function Columns({ children }) {
  const hasLargeText = useHasLargeText();

  return (
    <View style={[styles.container, !hasLargeText && styles.row]}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={!hasLargeText && styles.column}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
