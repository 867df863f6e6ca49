import { StyleSheet, View } from 'react-native';

import Icon from './Icon';
import Text from './Text';
import { toTint } from '../constants/colors';
import { RADIUS, SPACE } from '../constants/layout';
import { useColors } from '../hooks/useColors';

export default function Badge({ label, icon, tone = 'primary', style }) {
  const backgroundColor = toTint(useColors()[tone]);

  return (
    <View style={[styles.row, style]}>
      <View style={[styles.badge, { backgroundColor }]}>
        {icon && <Icon name={icon} size={14} tone={tone} />}
        <Text variant="secondary" isBold tone={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The outer row keeps the badge as wide as its label inside a column.
  row: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.card,
  },
});
