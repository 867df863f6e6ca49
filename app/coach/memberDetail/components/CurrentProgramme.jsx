import { useNavigation } from '@react-navigation/native';

import { findActiveEnrolment } from '../../../../domain/programmeProgress';
import ListRow from '../../../../src/components/ListRow';
import QueryContent from '../../../../src/components/QueryContent';
import RowGroup from '../../../../src/components/RowGroup';
import ActiveProgrammeCard from '../../../member/coach/programmes/components/ActiveProgrammeCard';
import { useEnrolmentsQuery } from '../../../member/coach/programmes/useEnrolmentsQuery';

export default function CurrentProgramme() {
  const navigation = useNavigation();
  const query = useEnrolmentsQuery();

  function renderEnrolments(enrolments) {
    const enrolment = findActiveEnrolment(enrolments);
    if (enrolment) {
      return <ActiveProgrammeCard enrolment={enrolment} />;
    }
    return (
      <RowGroup>
        <ListRow
          icon="flag"
          title="Assign a programme"
          subtitle="None is in progress"
          onPress={() => navigation.navigate('MemberProgrammes')}
        />
      </RowGroup>
    );
  }

  return (
    <QueryContent query={query} skeletonCardCount={1}>
      {renderEnrolments}
    </QueryContent>
  );
}
