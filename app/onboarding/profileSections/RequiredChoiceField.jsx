import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import Card from '../../../src/components/Card';
import Field from '../../../src/components/form/Field';
import RadioGroup from '../../../src/components/RadioGroup';
import { SPACE } from '../../../src/constants/layout';

/** Chooses one of options, each { value, label }, for a field that is null until then. */
export default function RequiredChoiceField({ control, name, label, options, requiredMessage }) {
  const { field, fieldState } = useController({
    control,
    name,
    // react-hook-form's `required` rule would refuse the value false.
    rules: { validate: (value) => value !== null || requiredMessage },
  });

  return (
    <Field errorMessage={fieldState.error?.message}>
      <Card style={styles.card}>
        <RadioGroup
          isHorizontal
          label={label}
          options={options}
          value={field.value}
          onChange={field.onChange}
        />
      </Card>
    </Field>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.xs },
});
