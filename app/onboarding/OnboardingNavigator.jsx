import ProfileBuilderScreen from './ProfileBuilderScreen';
import ScreenStack from '../../src/components/shell/ScreenStack';

const SCREENS = { ProfileBuilder: ProfileBuilderScreen };

export default function OnboardingNavigator() {
  return <ScreenStack screens={SCREENS} />;
}
