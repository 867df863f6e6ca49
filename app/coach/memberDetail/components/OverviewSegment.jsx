import CurrentProgramme from './CurrentProgramme';
import MemberLayout from './MemberLayout';
import MemberRecordRows from './MemberRecordRows';
import MemberScoresCard from './MemberScoresCard';
import OpenAlerts from './OpenAlerts';
import { isProfileComplete } from '../../../../domain/profile';
import Notice from '../../../../src/components/Notice';
import QueryContent from '../../../../src/components/QueryContent';
import { useViewedMember } from '../../../../src/context/ViewedMemberContext';
import { useScoresQuery } from '../../../member/scores/useScoresQuery';
import BiometricChartCard from '../../../member/track/biometrics/components/BiometricChartCard';

export default function OverviewSegment() {
  const { member } = useViewedMember();
  const query = useScoresQuery();

  return (
    <MemberLayout query={query} isScrollable>
      <OpenAlerts />
      {!isProfileComplete(member) && (
        <Notice message="This member has not finished their profile yet." />
      )}
      <QueryContent query={query} skeletonCardCount={1}>
        {(scores) => <MemberScoresCard scores={scores} />}
      </QueryContent>
      <BiometricChartCard type="weight_kg" isTitleVisible />
      <CurrentProgramme />
      <MemberRecordRows />
    </MemberLayout>
  );
}
