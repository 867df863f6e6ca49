import { StyleSheet, View } from 'react-native';

import CheckMark from './CheckMark';
import Text from './Text';
import Touchable from './Touchable';
import { RADIUS, SPACE } from '../constants/layout';
import { useColors } from '../hooks/useColors';

/** Chooses one of options, each { value, label }. label names the group for screen readers. */
export default function RadioGroup({
  label,
  options,
  value,
  onChange,
  isHorizontal = false,
  style,
}) {
  const colors = useColors();

  return (
    <View role="radiogroup" aria-label={label} style={[isHorizontal && styles.horizontal, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.option, isSelected && { backgroundColor: colors.selected }]}
          >
            <CheckMark isChecked={isSelected} />
            <Text>{option.label}</Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  horizontal: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.sm,
    borderRadius: RADIUS.field,
  },
});
