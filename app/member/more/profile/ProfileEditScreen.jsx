import { formatHeight } from '../../../../domain/height';
import {
  calculateAge,
  CONDITION_LABELS,
  PILLAR_LABELS,
  SEX_LABELS,
} from '../../../../domain/profile';
import ListRow from '../../../../src/components/ListRow';
import RowGroup from '../../../../src/components/RowGroup';
import Screen from '../../../../src/components/Screen';
import Text from '../../../../src/components/Text';
import { useAccount } from '../../../../src/hooks/useAccount';
import { useTodayDate } from '../../../../src/hooks/useDeviceState';
import { useMedicationsQuery } from '../../../onboarding/medications/useMedicationsQuery';
import { PROFILE_SECTIONS } from '../../../onboarding/profileSections/profileSections';

function joinDetails(details) {
  return details.filter(Boolean).join(' · ') || 'None added';
}

function describeBasics({ displayName, sex, birthDate, heightCm, units }, todayDate) {
  return joinDetails([
    displayName,
    SEX_LABELS[sex],
    birthDate && `Age ${calculateAge(birthDate, todayDate)}`,
    heightCm && formatHeight(heightCm, units),
  ]);
}

function describeHealthHistory({ smoker, conditions }) {
  const conditionLabels = conditions.map((condition) => CONDITION_LABELS[condition]);
  return joinDetails([smoker ? 'Smoker' : 'Non-smoker', ...conditionLabels]);
}

export default function ProfileEditScreen({ navigation }) {
  const account = useAccount();
  const todayDate = useTodayDate();
  const medicationsQuery = useMedicationsQuery();
  const medicationNames = medicationsQuery.data?.items.map(({ name }) => name);

  function getSectionRowProps(sectionName) {
    return {
      title: PROFILE_SECTIONS[sectionName].title,
      onPress: () => navigation.navigate('ProfileSection', { sectionName }),
    };
  }

  return (
    <Screen title="Your profile" query={medicationsQuery}>
      <RowGroup>
        <ListRow
          {...getSectionRowProps('basics')}
          icon="person"
          subtitle={describeBasics(account, todayDate)}
        />
        <ListRow
          {...getSectionRowProps('healthHistory')}
          icon="heart"
          tone="accent"
          subtitle={describeHealthHistory(account)}
        />
        <ListRow
          title="Medications"
          icon="medkit"
          tone="warning"
          subtitle={medicationNames && joinDetails(medicationNames)}
          onPress={() => navigation.navigate('Medications')}
        />
        <ListRow
          {...getSectionRowProps('goals')}
          icon="flag"
          tone="success"
          subtitle={joinDetails(account.goals.map((pillar) => PILLAR_LABELS[pillar]))}
        />
      </RowGroup>
      <Text variant="secondary">
        Your height, your sex and whether you smoke are used in your health score.
      </Text>
    </Screen>
  );
}
