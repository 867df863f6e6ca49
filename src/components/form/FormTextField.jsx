import { useController } from 'react-hook-form';

import TextField from './TextField';

/** A TextField bound to react-hook-form. validate(text, formValues) returns true or an error message. */
export default function FormTextField({ control, name, validate, ...props }) {
  const { field, fieldState } = useController({ control, name, rules: { validate } });
  const { ref, value, onChange, onBlur } = field;

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message}
      {...props}
    />
  );
}
