import { StyleSheet } from 'react-native';

import Text from './Text';
import Touchable from './Touchable';
import { MIN_TOUCH_SIZE, SPACE } from '../constants/layout';
import { useColors } from '../hooks/useColors';

export default function Chip({ label, isSelected = false, ...props }) {
  const colors = useColors();
  const colorStyle = isSelected
    ? { backgroundColor: colors.selected, borderColor: colors.primary }
    : { backgroundColor: colors.card, borderColor: colors.divider };

  return (
    <Touchable {...props} style={[styles.chip, colorStyle]}>
      <Text variant="secondary" isBold tone={isSelected ? 'primary' : 'secondaryText'}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
  },
});
