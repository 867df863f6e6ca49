import moment from 'moment';
import { useController } from 'react-hook-form';

import PickerField from './PickerField';
import { toDeviceDate } from '../../utils/dateFormat';

/** A react-hook-form field whose value is a calendar date, today or earlier. */
export default function FormDateField({ control, name, label = 'Date' }) {
  const { field } = useController({ control, name });

  return (
    <PickerField
      label={label}
      mode="date"
      value={moment(field.value).toDate()}
      onChange={(date) => field.onChange(toDeviceDate(date))}
    />
  );
}
