import Screen from '../../../../src/components/Screen';
import { useViewedMember } from '../../../../src/context/ViewedMemberContext';
import { getMemberName } from '../../memberText';

/** A Screen whose subtitle names the viewed member. */
export default function MemberScreen(props) {
  const { member } = useViewedMember();
  return <Screen subtitle={getMemberName(member)} {...props} />;
}
