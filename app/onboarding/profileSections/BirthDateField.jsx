import { useController } from 'react-hook-form';

import { validateBirthDate } from './basicsForm';
import Columns from '../../../src/components/Columns';
import Field from '../../../src/components/form/Field';
import TextField from '../../../src/components/form/TextField';
import { useTodayDate } from '../../../src/hooks/useDeviceState';

export default function BirthDateField({ control }) {
  const todayDate = useTodayDate();
  const { field, fieldState } = useController({
    control,
    name: 'birthDate',
    rules: { validate: (texts) => validateBirthDate(texts, todayDate) },
  });
  const { ref, value, onChange } = field;

  function getInputProps(partName) {
    return {
      inputMode: 'numeric',
      value: value[partName],
      onChangeText: (text) => onChange({ ...value, [partName]: text }),
    };
  }

  return (
    <Field errorMessage={fieldState.error?.message}>
      <Columns>
        <TextField ref={ref} label="Day" placeholder="DD" maxLength={2} {...getInputProps('day')} />
        <TextField label="Month" placeholder="MM" maxLength={2} {...getInputProps('month')} />
        <TextField label="Year" placeholder="YYYY" maxLength={4} {...getInputProps('year')} />
      </Columns>
    </Field>
  );
}
