import AssignButton from './components/AssignButton';
import JoinButton from './components/JoinButton';
import LeaveButton from './components/LeaveButton';
import ProgrammeWeeks from './components/ProgrammeWeeks';
import ProgressCard from './components/ProgressCard';
import { formatPillarAndLength } from './programmeText';
import { useEnrolmentsQuery } from './useEnrolmentsQuery';
import { useProgrammeQuery } from './useProgrammeQuery';
import { findActiveEnrolment, findCurrentEnrolment } from '../../../../domain/programmeProgress';
import Notice from '../../../../src/components/Notice';
import QueryContent from '../../../../src/components/QueryContent';
import Screen from '../../../../src/components/Screen';
import SummaryCard from '../../../../src/components/SummaryCard';
import Text from '../../../../src/components/Text';
import { PILLAR_STYLES } from '../../../../src/constants/pillars';
import { useViewedMember } from '../../../../src/context/ViewedMemberContext';
import { formatCount } from '../../../../src/utils/textFormat';

function ProgrammeAction({ programme, enrolments }) {
  const { isOwner } = useViewedMember();
  const enrolment = findCurrentEnrolment(enrolments, programme.id);

  if (enrolment?.status === 'active') {
    return isOwner && <LeaveButton enrolment={enrolment} />;
  }
  if (programme.archivedAt) {
    return null;
  }
  if (!isOwner) {
    return <AssignButton programme={programme} />;
  }
  return (
    <JoinButton
      label={enrolment ? 'Start again' : 'Join programme'}
      programme={programme}
      activeEnrolment={findActiveEnrolment(enrolments)}
    />
  );
}

function ProgrammeContent({ programme, enrolments }) {
  const enrolment = findCurrentEnrolment(enrolments, programme.id);

  if (enrolment) {
    return (
      <>
        <ProgressCard programme={programme} enrolment={enrolment} />
        <ProgrammeWeeks programme={programme} enrolment={enrolment} />
        {/* The summary holds safety advice, which a member enrolled by their coach has not seen. */}
        <Notice message={programme.summary} />
      </>
    );
  }
  return (
    <>
      <SummaryCard
        {...PILLAR_STYLES[programme.pillar]}
        title={formatCount(programme.tasks.length, 'small task')}
        subtitle="Self-paced, one week after another"
      >
        <Text>{programme.summary}</Text>
      </SummaryCard>
      <ProgrammeWeeks programme={programme} />
    </>
  );
}

export default function ProgrammeDetailScreen({ route }) {
  const programmeQuery = useProgrammeQuery(route.params.programmeId);
  const enrolmentsQuery = useEnrolmentsQuery();
  const programme = programmeQuery.data;
  const enrolments = enrolmentsQuery.data;
  // The content needs both responses, so the first that is missing decides the screen's state.
  const query = programme ? enrolmentsQuery : programmeQuery;

  return (
    <Screen
      title={programme?.title ?? 'Programme'}
      subtitle={programme && formatPillarAndLength(programme)}
      query={query}
      footer={query.data && <ProgrammeAction programme={programme} enrolments={enrolments} />}
    >
      <QueryContent query={query}>
        {() => <ProgrammeContent programme={programme} enrolments={enrolments} />}
      </QueryContent>
    </Screen>
  );
}
