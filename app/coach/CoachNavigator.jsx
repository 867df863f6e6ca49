import CoachAccountScreen from './account/CoachAccountScreen';
import CoachedMemberNavigator from './memberDetail/CoachedMemberNavigator';
import MemberListScreen from './memberList/MemberListScreen';
import SavedRepliesScreen from './savedReplies/SavedRepliesScreen';
import SavedReplyFormScreen from './savedReplies/SavedReplyFormScreen';
import ScreenStack from '../../src/components/shell/ScreenStack';

const SCREENS = {
  MemberList: MemberListScreen,
  CoachedMember: CoachedMemberNavigator,
  CoachAccount: CoachAccountScreen,
  SavedReplies: SavedRepliesScreen,
  SavedReplyForm: SavedReplyFormScreen,
};

export default function CoachNavigator() {
  return <ScreenStack screens={SCREENS} />;
}
