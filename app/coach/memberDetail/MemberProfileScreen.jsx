import ValueRow from './components/ValueRow';
import { CONDITION_LABELS, PILLAR_LABELS } from '../../../domain/profile';
import EmptyState from '../../../src/components/EmptyState';
import ListRow from '../../../src/components/ListRow';
import MemberScreen from '../../../src/components/MemberScreen';
import PagedList from '../../../src/components/PagedList';
import RowGroup from '../../../src/components/RowGroup';
import Section from '../../../src/components/Section';
import { useViewedMember } from '../../../src/context/ViewedMemberContext';
import { useMedicationsQuery } from '../../onboarding/medications/useMedicationsQuery';

const SMOKER_LABELS = { true: 'Yes', false: 'No' };

function joinLabels(values, labelsByValue) {
  return values.map((value) => labelsByValue[value]).join(', ') || 'None listed';
}

export default function MemberProfileScreen() {
  const { member } = useViewedMember();
  const query = useMedicationsQuery();

  return (
    <MemberScreen title="Conditions and medications" query={query} isScrollable={false}>
      <PagedList
        query={query}
        header={
          <>
            <RowGroup>
              <ValueRow
                label="Conditions"
                value={joinLabels(member.conditions, CONDITION_LABELS)}
              />
              <ValueRow label="Smoker" value={SMOKER_LABELS[member.smoker]} />
              <ValueRow label="Goals" value={joinLabels(member.goals, PILLAR_LABELS)} />
              <ValueRow label="E-mail address" value={member.email} />
            </RowGroup>
            <Section title="Medications" />
          </>
        }
        emptyState={<EmptyState icon="medkit" tone="accent" title="No medications listed" />}
        renderItem={({ name }) => <ListRow icon="medkit" tone="accent" title={name} />}
      />
    </MemberScreen>
  );
}
