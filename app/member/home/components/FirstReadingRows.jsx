import { useNavigation } from '@react-navigation/native';

import { BIOMETRIC_TYPE_BY_FACTOR } from '../../../../domain/healthScore';
import ListRow from '../../../../src/components/ListRow';
import RowGroup from '../../../../src/components/RowGroup';
import Section from '../../../../src/components/Section';
import { useIsOnline } from '../../../../src/hooks/useDeviceState';

const ROWS_BY_FACTOR = {
  bmi: { icon: 'scale', title: 'Add your weight' },
  systolic: { icon: 'heart', title: 'Add your blood pressure' },
};

/** Links to the forms of the readings that give a new member a health score. */
export default function FirstReadingRows({ scores }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  if (scores.health !== null || !isOnline) {
    return null;
  }
  const missingFactors = scores.healthFactors.filter(
    ({ id, reading }) => id in ROWS_BY_FACTOR && !reading,
  );
  return (
    <Section title="Get your health score">
      <RowGroup>
        {missingFactors.map(({ id }) => (
          <ListRow
            key={id}
            {...ROWS_BY_FACTOR[id]}
            onPress={() =>
              navigation.navigate('BiometricForm', { type: BIOMETRIC_TYPE_BY_FACTOR[id] })
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
