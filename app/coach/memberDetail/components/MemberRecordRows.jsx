import { useNavigation } from '@react-navigation/native';

import ListRow from '../../../../src/components/ListRow';
import RowGroup from '../../../../src/components/RowGroup';
import { ASSESSMENT_DETAILS } from '../../../onboarding/assessments/assessmentDetails';
import { useMedicationsQuery } from '../../../onboarding/medications/useMedicationsQuery';

export default function MemberRecordRows() {
  const navigation = useNavigation();
  const medicationNames = useMedicationsQuery().data?.items.map(({ name }) => name);

  return (
    <RowGroup>
      <ListRow
        icon="medkit"
        tone="accent"
        title="Conditions and medications"
        subtitle={medicationNames?.join(', ')}
        onPress={() => navigation.navigate('MemberProfile')}
      />
      {Object.entries(ASSESSMENT_DETAILS).map(([kind, { icon, tone, title }]) => (
        <ListRow
          key={kind}
          icon={icon}
          tone={tone}
          title={title}
          onPress={() => navigation.navigate('Answers', { kind })}
        />
      ))}
      <ListRow
        icon="calendar"
        tone="warning"
        title="Weekly review"
        onPress={() => navigation.navigate('WeeklyReview')}
      />
    </RowGroup>
  );
}
