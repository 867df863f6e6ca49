import { PROGRAMME_SCREENS } from './coach/programmes/screens';
import { LEARN_SCREENS } from './learn/screens';
import MemberTabs from './MemberTabs';
import { BENEFIT_SCREENS } from './more/benefits/screens';
import { PROFILE_SCREENS } from './more/profile/screens';
import { MORE_SCREENS } from './more/screens';
import { SHARING_SCREENS } from './more/sharing/screens';
import { PROGRESS_SCREENS } from './progress/screens';
import { SCORE_SCREENS } from './scores/screens';
import { ACTIVITY_SCREENS } from './track/activity/screens';
import { BIOMETRIC_SCREENS } from './track/biometrics/screens';
import { FOOD_SCREENS } from './track/food/screens';
import { LAB_SCREENS } from './track/labs/screens';
import ScreenStack from '../../src/components/shell/ScreenStack';

const SCREENS = {
  Tabs: MemberTabs,
  ...ACTIVITY_SCREENS,
  ...BENEFIT_SCREENS,
  ...BIOMETRIC_SCREENS,
  ...FOOD_SCREENS,
  ...LAB_SCREENS,
  ...LEARN_SCREENS,
  ...MORE_SCREENS,
  ...PROFILE_SCREENS,
  ...PROGRAMME_SCREENS,
  ...PROGRESS_SCREENS,
  ...SCORE_SCREENS,
  ...SHARING_SCREENS,
};

export default function MemberNavigator() {
  return <ScreenStack screens={SCREENS} />;
}
