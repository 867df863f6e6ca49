import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import Button from '../../components/Button';
import Dialog from '../../components/Dialog';

// Mounting it opens Android's own dialog.
function AndroidPicker({ onSelect, ...props }) {
  return <NativeDateTimePicker {...props} onValueChange={(event, date) => onSelect(date)} />;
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
