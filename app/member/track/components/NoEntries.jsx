import EmptyState from '../../../../src/components/EmptyState';
import { useViewedMember } from '../../../../src/context/ViewedMemberContext';

export default function NoEntries({ icon, tone }) {
  const { isOwner } = useViewedMember();
  return (
    <EmptyState
      icon={icon}
      tone={tone}
      title={isOwner ? 'No entries yet — add your first' : 'No entries yet'}
    />
  );
}
