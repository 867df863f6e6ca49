import { useState } from 'react';

import { CONVERTIBLE_MEASURES, getUnit } from '../../../domain/units';
import Field from '../../../src/components/form/Field';
import UnitSelect from '../../../src/components/form/UnitSelect';
import Screen from '../../../src/components/Screen';
import SubmitButton from '../../../src/components/SubmitButton';
import Text from '../../../src/components/Text';
import { useServices } from '../../../src/context/ServicesContext';
import { useAccount } from '../../../src/hooks/useAccount';
import { useApiMutation } from '../../../src/hooks/useApiMutation';
import { useDiscardConfirmation } from '../../../src/hooks/useDiscardConfirmation';

const MEASURE_LABELS = {
  weight: 'Weight',
  height: 'Height',
  waist: 'Waist',
  glucose: 'Glucose',
  hba1c: 'HbA1c',
  ldl: 'LDL cholesterol',
};

export default function UnitsScreen() {
  const { session } = useServices();
  const account = useAccount();
  const [units, setUnits] = useState(account.units);
  const closeScreen = useDiscardConfirmation(
    CONVERTIBLE_MEASURES.some(
      (measure) => getUnit(measure, units) !== getUnit(measure, account.units),
    ),
  );
  const save = useApiMutation(session.updateProfile, {
    hasInlineError: true,
    successMessage: 'Units saved',
    onSuccess: () => closeScreen(),
  });

  return (
    <Screen
      title="Units"
      footer={<SubmitButton mutation={save} onPress={() => save.mutate({ units })} />}
    >
      <Text tone="secondaryText">
        Choose the units you know best. Earlier readings are shown in them too.
      </Text>

      {CONVERTIBLE_MEASURES.map((measure) => (
        <Field key={measure} label={MEASURE_LABELS[measure]}>
          <UnitSelect
            label={`${MEASURE_LABELS[measure]} unit`}
            measure={measure}
            units={units}
            onChange={setUnits}
          />
        </Field>
      ))}
    </Screen>
  );
}
