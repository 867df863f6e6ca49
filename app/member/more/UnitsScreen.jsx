import { useAccountSettings } from './useAccountSettings';
import { CONVERTIBLE_MEASURES } from '../../../domain/units';
import Card from '../../../src/components/Card';
import Field from '../../../src/components/form/Field';
import UnitSelect from '../../../src/components/form/UnitSelect';
import Screen from '../../../src/components/Screen';
import Text from '../../../src/components/Text';

const MEASURE_LABELS = {
  weight: 'Weight',
  height: 'Height',
  waist: 'Waist',
  glucose: 'Glucose',
  hba1c: 'HbA1c',
  ldl: 'LDL cholesterol',
};

export default function UnitsScreen() {
  const { settings, saveSettings } = useAccountSettings();

  return (
    <Screen title="Units">
      <Text tone="secondaryText">
        Choose the units you know best. Earlier readings are shown in them too.
      </Text>
      <Card>
        {CONVERTIBLE_MEASURES.map((measure) => (
          <Field key={measure} label={MEASURE_LABELS[measure]}>
            <UnitSelect
              label={`${MEASURE_LABELS[measure]} unit`}
              measure={measure}
              units={settings.units}
              onChange={(units) => saveSettings({ units })}
            />
          </Field>
        ))}
      </Card>
    </Screen>
  );
}
