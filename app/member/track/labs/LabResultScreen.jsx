import LabResultForm from './components/LabResultForm';
import MemberScreen from '../../../../src/components/MemberScreen';
import QueryContent from '../../../../src/components/QueryContent';
import { useServices } from '../../../../src/context/ServicesContext';
import { useViewedMember } from '../../../../src/context/ViewedMemberContext';
import { useApiQuery } from '../../../../src/hooks/useApiQuery';
import { useTodayDate } from '../../../../src/hooks/useDeviceState';

const EDIT_TITLE = 'Edit lab result';

function FetchedResultForm({ labResultId }) {
  const { api } = useServices();
  const { memberId } = useViewedMember();
  const query = useApiQuery(['labResult', labResultId, memberId], () =>
    api.labs.getResult(labResultId, { memberId }),
  );

  if (!query.data) {
    return (
      <MemberScreen title={EDIT_TITLE} query={query}>
        <QueryContent query={query} />
      </MemberScreen>
    );
  }
  // The key resets the form when the fetched result differs from the cached one.
  return (
    <LabResultForm key={JSON.stringify(query.data)} title={EDIT_TITLE} storedResult={query.data} />
  );
}

/** Route params: `labResult` or `labResultId` to correct a result, or the `takenAt` of a new one. */
export default function LabResultScreen({ route }) {
  const todayDate = useTodayDate();
  const { labResult, labResultId, takenAt = todayDate } = route.params ?? {};

  if (labResultId) {
    return <FetchedResultForm labResultId={labResultId} />;
  }
  return (
    <LabResultForm
      title={labResult ? EDIT_TITLE : 'Add a lab result'}
      storedResult={labResult}
      takenAt={takenAt}
    />
  );
}
