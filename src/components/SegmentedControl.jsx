import { StyleSheet, View } from 'react-native';

import Text from './Text';
import Touchable from './Touchable';
import { RADIUS } from '../constants/layout';
import { useColors } from '../hooks/useColors';

/** Chooses one of options, each { value, label }. Segments wrap when text is enlarged. */
export default function SegmentedControl({ label, options, value, onChange }) {
  const colors = useColors();

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.control, { backgroundColor: colors.card, borderColor: colors.divider }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}
          >
            <Text variant="secondary" isBold tone={isSelected ? 'onFill' : 'secondaryText'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: RADIUS.field,
    borderWidth: 1,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: RADIUS.small,
  },
});
