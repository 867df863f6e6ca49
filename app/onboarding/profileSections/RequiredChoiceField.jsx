import { useController } from 'react-hook-form';

import Field from '../../../src/components/form/Field';
import SegmentedControl from '../../../src/components/SegmentedControl';

/** A SegmentedControl bound to a field that is null until the member chooses. */
export default function RequiredChoiceField({ control, name, label, options, requiredMessage }) {
  const { field, fieldState } = useController({
    control,
    name,
    // react-hook-form's `required` rule would refuse the value false.
    rules: { validate: (value) => value !== null || requiredMessage },
  });

  return (
    <Field errorMessage={fieldState.error?.message}>
      <SegmentedControl
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
