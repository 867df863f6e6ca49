import Badge from '../../../../../src/components/Badge';
import { useViewedMember } from '../../../../../src/context/ViewedMemberContext';

/** status is 'uploaded' or 'reviewed'. */
export default function ReviewStatusBadge({ status }) {
  const { isOwner } = useViewedMember();

  if (status === 'reviewed') {
    return <Badge tone="success" icon="checkmark-circle" label="Reviewed" />;
  }
  return <Badge tone="warning" icon="time" label={isOwner ? 'Not reviewed yet' : 'To review'} />;
}
