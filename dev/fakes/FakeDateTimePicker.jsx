import moment from 'moment';
import { useState } from 'react';

import Button from '../../src/components/Button';
import Dialog from '../../src/components/Dialog';
import TextField from '../../src/components/form/TextField';

const FORMATS_BY_MODE = { date: 'YYYY-MM-DD', time: 'HH:mm' };

export default function FakeDateTimePicker({ mode, value, maximumDate, onSelect, onDismiss }) {
  const format = FORMATS_BY_MODE[mode];
  const [text, setText] = useState(moment(value).format(format));
  const selection = moment(text, format, true);
  const isValid = selection.isValid() && !(maximumDate && selection.isAfter(maximumDate));

  return (
    <Dialog title={`Choose a ${mode}`} onDismiss={onDismiss}>
      <TextField label={format} value={text} onChangeText={setText} />
      <Button label="Done" isDisabled={!isValid} onPress={() => onSelect(selection.toDate())} />
    </Dialog>
  );
}
