import { useNavigation } from '@react-navigation/native';

import { BIOMETRIC_DEFINITIONS, getBiometricUnit } from '../../../../domain/biometrics';
import { BIOMETRIC_TYPE_BY_FACTOR } from '../../../../domain/healthScore';
import { describePointRecovery } from '../../../../domain/healthTargets';
import { floorTo } from '../../../../domain/numbers';
import { formatStoredValue } from '../../../../domain/units';
import Badge from '../../../../src/components/Badge';
import CheckMark from '../../../../src/components/CheckMark';
import ListRow from '../../../../src/components/ListRow';
import Text from '../../../../src/components/Text';
import { useViewedMember } from '../../../../src/context/ViewedMemberContext';
import { useIsOnline, useTodayDate } from '../../../../src/hooks/useDeviceState';
import { formatShortDate } from '../../../../src/utils/dateFormat';

const ICONS_BY_FACTOR = {
  bmi: 'scale',
  systolic: 'heart',
  hba1c: 'water',
  ldl: 'flask',
  waist: 'resize',
  smoking: 'logo-no-smoking',
};

function getTitle({ id, value, reading }, units) {
  if (id === 'smoking') {
    return { true: 'Smoker', false: 'Non-smoker', null: 'Smoking' }[value];
  }
  const type = BIOMETRIC_TYPE_BY_FACTOR[id];
  const { label } = BIOMETRIC_DEFINITIONS[type];
  if (value === null) {
    return label;
  }
  return id === 'bmi'
    ? `BMI ${floorTo(value, 1).toFixed(1)}`
    : `${label} ${formatStoredValue(reading.value, getBiometricUnit(type, units))}`;
}

function describeSource({ id, reading }, units, todayDate) {
  if (id === 'smoking') {
    return 'From the profile';
  }
  if (!reading) {
    return id === 'hba1c' || id === 'ldl' ? 'From a blood test' : 'Can be measured at home';
  }
  const date = formatShortDate(reading.localDate, todayDate);
  if (id === 'bmi') {
    return `${formatStoredValue(reading.value, getBiometricUnit(reading.type, units))} on ${date}`;
  }
  return reading.source === 'lab' ? `Lab result, ${date}` : `Measured ${date}`;
}

export default function HealthFactorRow({ factor }) {
  const navigation = useNavigation();
  const { member, isOwner } = useViewedMember();
  const isOnline = useIsOnline();
  const todayDate = useTodayDate();
  const type = BIOMETRIC_TYPE_BY_FACTOR[factor.id];
  const rowProps = {
    icon: ICONS_BY_FACTOR[factor.id],
    title: getTitle(factor, member.units),
    subtitle: describeSource(factor, member.units, todayDate),
  };

  if (factor.deduction > 0) {
    const openArticles = () => navigation.navigate('FactorArticles', { scoreFactor: factor.id });
    return (
      <ListRow
        {...rowProps}
        tone="warning"
        trailing={null}
        detail={<Badge tone="warning" label={`−${factor.deduction}`} />}
        onPress={isOwner ? openArticles : undefined}
      >
        <Text variant="secondary" tone="text">
          {describePointRecovery(factor, member)}
        </Text>
        {isOwner && (
          <Text variant="secondary" tone="primary" isBold>
            Read what helps
          </Text>
        )}
      </ListRow>
    );
  }
  if (factor.value !== null) {
    return (
      <ListRow {...rowProps} tone="success" trailing={<CheckMark isChecked tone="success" />} />
    );
  }
  if (!isOwner || !isOnline || !type) {
    return <ListRow {...rowProps} tone="secondaryText" />;
  }
  return (
    <ListRow
      {...rowProps}
      tone="secondaryText"
      trailing={null}
      detail={
        <Text tone="primary" isBold>
          Add
        </Text>
      }
      onPress={() => navigation.navigate('BiometricForm', { type })}
    />
  );
}
