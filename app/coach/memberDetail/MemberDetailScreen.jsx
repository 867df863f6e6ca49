import LogsSegment from './components/LogsSegment';
import MemberLayout from './components/MemberLayout';
import OverviewSegment from './components/OverviewSegment';
import PlanSegment from './components/PlanSegment';
import IconButton from '../../../src/components/IconButton';
import { useIsOnline } from '../../../src/hooks/useDeviceState';
import LabsSegment from '../../member/track/labs/LabsSegment';

function LabsLayout({ query, onAdd, children }) {
  const isOnline = useIsOnline();

  return (
    <MemberLayout
      query={query}
      headerAction={
        <IconButton
          icon="add"
          label="Add a lab result"
          tone="primary"
          isDisabled={!isOnline}
          onPress={onAdd}
        />
      }
    >
      {children}
    </MemberLayout>
  );
}

export default function MemberDetailScreen({ route }) {
  const segment = route.params?.segment;

  if (segment === 'logs') return <LogsSegment />;
  if (segment === 'labs') return <LabsSegment Layout={LabsLayout} />;
  if (segment === 'plan') return <PlanSegment />;
  return <OverviewSegment />;
}
