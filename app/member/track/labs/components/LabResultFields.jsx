import { useController, useWatch } from 'react-hook-form';

import {
  findScoredTest,
  MAX_LAB_TEST_LENGTH,
  MAX_LAB_UNIT_LENGTH,
} from '../../../../../domain/labs';
import { getUnit } from '../../../../../domain/units';
import ChipSelect from '../../../../../src/components/ChipSelect';
import FormTextField from '../../../../../src/components/form/FormTextField';
import UnitSelect from '../../../../../src/components/form/UnitSelect';
import { OTHER_TEST, SUGGESTED_UNITS_BY_TEST } from '../commonTests';
import { getTestName, validateLabValue, validateTestName } from '../labResultForm';

function UnitTextField({ control, suggestedUnits }) {
  const { field } = useController({ control, name: 'unitText' });

  return (
    <>
      <FormTextField
        control={control}
        name="unitText"
        label="Unit, if there is one"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_LAB_UNIT_LENGTH}
      />
      {suggestedUnits && (
        <ChipSelect
          label="Usual units"
          options={suggestedUnits.map((unit) => ({ value: unit, label: unit }))}
          value={field.value}
          onChange={field.onChange}
        />
      )}
    </>
  );
}

export default function LabResultFields({ control }) {
  const [testChoice, otherTest] = useWatch({ control, name: ['testChoice', 'otherTest'] });
  const { field: unitsField } = useController({ control, name: 'units' });
  const scoredTest = findScoredTest(getTestName({ testChoice, otherTest }));

  return (
    <>
      {testChoice === OTHER_TEST && (
        <FormTextField
          control={control}
          name="otherTest"
          label="Test name"
          autoCorrect={false}
          maxLength={MAX_LAB_TEST_LENGTH}
          validate={validateTestName}
        />
      )}
      <FormTextField
        control={control}
        name="value"
        label="Result"
        inputMode="decimal"
        maxLength={12}
        suffix={scoredTest && getUnit(scoredTest.measure, unitsField.value).symbol}
        hint={scoredTest && 'This is also added to Biometrics.'}
        validate={validateLabValue}
      />
      {scoredTest ? (
        <UnitSelect
          label="Unit"
          measure={scoredTest.measure}
          units={unitsField.value}
          onChange={unitsField.onChange}
        />
      ) : (
        <UnitTextField control={control} suggestedUnits={SUGGESTED_UNITS_BY_TEST[testChoice]} />
      )}
    </>
  );
}
