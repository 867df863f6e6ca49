import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import Button from '../../components/Button';
import Dialog from '../../components/Dialog';

// The library's component reopens the dialog when a callback prop changes, which resets its selection.
function AndroidPicker({ mode, value, maximumDate, onSelect, onDismiss }) {
  const openDialog = useEffectEvent(() => {
    const onValueChange = (event, date) => onSelect(date);
    DateTimePickerAndroid.open({ mode, value, maximumDate, onValueChange, onDismiss });
  });

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

// The iOS picker is an inline view, so it needs a dialog around it.
function IosPicker({ mode, value, maximumDate, onSelect, onDismiss }) {
  const theme = useTheme();
  const [selectedValue, setSelectedValue] = useState(value);

  return (
    <Dialog title={`Choose a ${mode}`} onDismiss={onDismiss}>
      <NativeDateTimePicker
        display="spinner"
        mode={mode}
        value={selectedValue}
        maximumDate={maximumDate}
        themeVariant={theme.dark ? 'dark' : 'light'}
        onValueChange={(event, date) => setSelectedValue(date)}
        style={styles.picker}
      />
      <Button label="Done" onPress={() => onSelect(selectedValue)} />
    </Dialog>
  );
}

/** Open while mounted. Props: mode ('date' or 'time'), value, maximumDate, onSelect and onDismiss. */
export default function DateTimePicker(props) {
  return Platform.OS === 'ios' ? <IosPicker {...props} /> : <AndroidPicker {...props} />;
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
