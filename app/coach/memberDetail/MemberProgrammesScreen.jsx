import MemberScreen from '../../../src/components/MemberScreen';
import ProgrammesSegment from '../../member/coach/programmes/ProgrammesSegment';

function ProgrammesLayout(props) {
  return <MemberScreen title="Programmes" isScrollable={false} {...props} />;
}

export default function MemberProgrammesScreen() {
  return <ProgrammesSegment Layout={ProgrammesLayout} />;
}
