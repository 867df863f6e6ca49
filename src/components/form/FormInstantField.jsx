import moment from 'moment';
import { useController } from 'react-hook-form';

import { isFutureInstant } from '../../../domain/dates';
import { useServices } from '../../context/ServicesContext';
import Columns from '../Columns';
import Field from './Field';
import PickerField from './PickerField';

/** A react-hook-form field whose value is an ISO 8601 instant that is not in the future. */
export default function FormInstantField({ control, name }) {
  const { clock } = useServices();
  const validate = (instant) =>
    !isFutureInstant(instant, clock.now()) || 'Choose a time that has already passed.';
  const { field, fieldState } = useController({ control, name, rules: { validate } });
  const value = new Date(field.value);

  const setParts = (parts) => field.onChange(moment(value).set(parts).toISOString());
  const setDate = (date) =>
    setParts({ year: date.getFullYear(), month: date.getMonth(), date: date.getDate() });
  const setTime = (time) => setParts({ hour: time.getHours(), minute: time.getMinutes() });

  return (
    <Field errorMessage={fieldState.error?.message}>
      <Columns>
        <PickerField label="Date" mode="date" value={value} onChange={setDate} />
        <PickerField label="Time" mode="time" value={value} onChange={setTime} />
      </Columns>
    </Field>
  );
}
