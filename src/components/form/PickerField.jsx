import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { CONTROL_HEIGHT, RADIUS, SPACE } from '../../constants/layout';
import { useServices } from '../../context/ServicesContext';
import { useColors } from '../../hooks/useColors';
import { useTodayDate } from '../../hooks/useDeviceState';
import { formatDay, formatTime, toDeviceDate } from '../../utils/dateFormat';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import Field from './Field';

/** Opens the platform's picker for value, a Date. mode is 'date', up to today, or 'time'. */
export default function PickerField({ label, mode, value, onChange }) {
  const { clock, DateTimePicker } = useServices();
  const colors = useColors();
  const todayDate = useTodayDate();
  const [isOpen, setIsOpen] = useState(false);
  const isDate = mode === 'date';
  const valueText = isDate ? formatDay(toDeviceDate(value), todayDate) : formatTime(value);

  function handleSelect(selectedValue) {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <Field label={label}>
      <Touchable
        aria-label={`${label}: ${valueText}`}
        onPress={() => setIsOpen(true)}
        style={[styles.box, { backgroundColor: colors.input, borderColor: colors.inputBorder }]}
      >
        <Icon name={isDate ? 'calendar-outline' : 'time-outline'} />
        <Text>{valueText}</Text>
      </Touchable>
      {isOpen && (
        <DateTimePicker
          mode={mode}
          value={value}
          maximumDate={isDate ? clock.now() : undefined}
          onSelect={handleSelect}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.field,
    borderWidth: 1,
  },
});
