import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import DateTimePicker from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const INITIAL_DATE = new Date('2027-01-08T09:00:00Z');

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  DateTimePickerAndroid.open.mockClear();
});

test('a re-render does not reopen the dialog', () => {
  render(<DateTimePicker mode="date" value={INITIAL_DATE} onSelect={() => {}} />);

  screen.rerender(<DateTimePicker mode="date" value={INITIAL_DATE} onSelect={() => {}} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('onSelect receives the chosen date', () => {
  const onSelect = jest.fn();
  render(<DateTimePicker mode="date" value={INITIAL_DATE} onSelect={onSelect} />);

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date('2027-01-01T09:00:00Z'));

  expect(onSelect).toHaveBeenCalledWith(new Date('2027-01-01T09:00:00Z'));
});
