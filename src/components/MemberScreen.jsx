import Screen from './Screen';
import { getMemberName } from '../../domain/profile';
import { useViewedMember } from '../context/ViewedMemberContext';

/** A Screen of the viewed member's records. A coach sees that member's name as its subtitle. */
export default function MemberScreen(props) {
  const { member, isOwner } = useViewedMember();
  return <Screen subtitle={isOwner ? undefined : getMemberName(member)} {...props} />;
}
