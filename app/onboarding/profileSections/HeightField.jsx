import { useController } from 'react-hook-form';

import { parseCentimetres, parseFeetAndInches, validateHeight } from './heightFieldValue';
import Columns from '../../../src/components/Columns';
import Field from '../../../src/components/form/Field';
import TextField from '../../../src/components/form/TextField';
import UnitSelect from '../../../src/components/form/UnitSelect';

export default function HeightField({ control }) {
  const { field: unitsField } = useController({
    control,
    name: 'units',
    rules: { deps: 'height' },
  });
  const { field, fieldState } = useController({
    control,
    name: 'height',
    rules: { validate: validateHeight },
  });
  const { ref, value, onChange } = field;

  return (
    <>
      <Field errorMessage={fieldState.error?.message}>
        {unitsField.value.height === 'cm' ? (
          <TextField
            ref={ref}
            label="Height"
            isLabelHidden
            suffix="cm"
            inputMode="decimal"
            maxLength={6}
            value={value.centimetres}
            onChangeText={(text) => onChange(parseCentimetres(text))}
          />
        ) : (
          <Columns>
            <TextField
              ref={ref}
              label="Feet"
              isLabelHidden
              suffix="ft"
              inputMode="numeric"
              maxLength={4}
              value={value.feet}
              onChangeText={(text) => onChange(parseFeetAndInches(text, value.inches))}
            />
            <TextField
              label="Inches"
              isLabelHidden
              suffix="in"
              inputMode="decimal"
              maxLength={5}
              value={value.inches}
              onChangeText={(text) => onChange(parseFeetAndInches(value.feet, text))}
            />
          </Columns>
        )}
      </Field>
      <UnitSelect
        label="Height unit"
        measure="height"
        units={unitsField.value}
        onChange={unitsField.onChange}
      />
    </>
  );
}
