import AnswersScreen from './AnswersScreen';
import MemberDetailScreen from './MemberDetailScreen';
import MemberProfileScreen from './MemberProfileScreen';
import MemberProgrammesScreen from './MemberProgrammesScreen';
import MemberThreadScreen from './MemberThreadScreen';
import RecommendationFormScreen from './RecommendationFormScreen';
import { useMemberQuery } from './useMemberQuery';
import Button from '../../../src/components/Button';
import EmptyState from '../../../src/components/EmptyState';
import QueryContent from '../../../src/components/QueryContent';
import Screen from '../../../src/components/Screen';
import ScreenStack from '../../../src/components/shell/ScreenStack';
import { ViewedMemberContext } from '../../../src/context/ViewedMemberContext';
import { PROGRAMME_SCREENS } from '../../member/coach/programmes/screens';
import WeeklyReviewScreen from '../../member/progress/weeklyReview/WeeklyReviewScreen';
import { SCORE_SCREENS } from '../../member/scores/screens';
import { LAB_SCREENS } from '../../member/track/labs/screens';

const SCREENS = {
  MemberDetail: MemberDetailScreen,
  MemberProfile: MemberProfileScreen,
  MemberProgrammes: MemberProgrammesScreen,
  MemberThread: MemberThreadScreen,
  Answers: AnswersScreen,
  RecommendationForm: RecommendationFormScreen,
  WeeklyReview: WeeklyReviewScreen,
  ...LAB_SCREENS,
  ...PROGRAMME_SCREENS,
  ...SCORE_SCREENS,
};

/** Route param: memberId. Holds the screens about that member, and provides their Member. */
export default function CoachedMemberNavigator({ navigation, route }) {
  const query = useMemberQuery(route.params.memberId);

  if (query.data) {
    return (
      <ViewedMemberContext value={query.data}>
        {/* Each navigation checks again that the member is still assigned. */}
        <ScreenStack screens={SCREENS} screenListeners={{ state: query.refetch }} />
      </ViewedMemberContext>
    );
  }
  return (
    <Screen title="Member" query={query}>
      {query.error?.status === 404 ? (
        <EmptyState
          icon="person-remove"
          title="No longer your member"
          message="They have moved to another coach or closed their account."
        >
          <Button label="Back to members" variant="secondary" onPress={navigation.goBack} />
        </EmptyState>
      ) : (
        <QueryContent query={query} />
      )}
    </Screen>
  );
}
