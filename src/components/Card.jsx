import { StyleSheet, View } from 'react-native';

import Touchable from './Touchable';
import { RADIUS, SPACE } from '../constants/layout';
import { useColors } from '../hooks/useColors';

/** With onPress, the whole card is one control, and other props go to Touchable. */
export default function Card({ isSelected = false, hasPadding = true, style, ...props }) {
  const colors = useColors();
  const Container = props.onPress ? Touchable : View;
  const colorStyle = isSelected
    ? {
        backgroundColor: colors.selected,
        borderColor: colors.primary,
        boxShadow: `inset 0 0 0 1px ${colors.primary}`,
      }
    : {
        backgroundColor: colors.card,
        borderColor: colors.divider,
        boxShadow: `0 2px 8px ${colors.shadow}`,
      };

  return (
    <Container
      {...props}
      style={[styles.card, hasPadding ? styles.padded : styles.clipped, colorStyle, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1 },
  padded: { padding: SPACE.lg, gap: SPACE.md },
  clipped: { overflow: 'hidden' },
});
