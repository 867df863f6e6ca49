import { useController } from 'react-hook-form';

import { BIOMETRIC_DEFINITIONS, getBiometricUnit } from '../../../../../domain/biometrics';
import Columns from '../../../../../src/components/Columns';
import FormTextField from '../../../../../src/components/form/FormTextField';
import UnitSelect from '../../../../../src/components/form/UnitSelect';
import Text from '../../../../../src/components/Text';
import { validateNumber, validateOptionalNumber } from '../readingForm';

const HINTS_BY_TYPE = {
  weight_kg: 'Mornings, before breakfast, give the steadiest trend.',
  systolic: 'Rest for five minutes before you measure. The bottom number is optional.',
  waist_cm: 'Measure halfway between your lowest rib and your hip bone.',
  glucose_mmol: 'Use the unit that your meter shows.',
  hba1c_pct: 'This comes from a blood test.',
  ldl_mmol: 'This comes from a blood test.',
  resting_hr: 'Measure after sitting quietly for five minutes.',
};

export default function ReadingFields({ control, type, autoFocus }) {
  const { field: unitsField } = useController({ control, name: 'units' });
  const { label, measure } = BIOMETRIC_DEFINITIONS[type];
  const { symbol } = getBiometricUnit(type, unitsField.value);
  const fieldProps = { control, suffix: symbol, maxLength: 10 };

  return (
    <>
      {type === 'systolic' ? (
        <Columns>
          <FormTextField
            {...fieldProps}
            name="value"
            label="Top (systolic)"
            autoFocus={autoFocus}
            inputMode="numeric"
            validate={validateNumber}
          />
          <FormTextField
            {...fieldProps}
            name="diastolic"
            label="Bottom (diastolic)"
            inputMode="numeric"
            validate={validateOptionalNumber}
          />
        </Columns>
      ) : (
        <FormTextField
          {...fieldProps}
          name="value"
          label={label}
          autoFocus={autoFocus}
          inputMode="decimal"
          validate={validateNumber}
        />
      )}
      <UnitSelect
        label={`${label} unit`}
        measure={measure}
        units={unitsField.value}
        onChange={unitsField.onChange}
      />
      <Text variant="secondary">{HINTS_BY_TYPE[type]}</Text>
    </>
  );
}
