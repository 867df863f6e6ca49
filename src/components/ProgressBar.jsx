import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../constants/layout';
import { useColors } from '../hooks/useColors';

export default function ProgressBar({ label, value, max, tone = 'primary' }) {
  const colors = useColors();
  const percentage = Math.round(Math.max(0, Math.min(value / max, 1)) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: colors.divider }]}
    >
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: RADIUS.pill },
});
