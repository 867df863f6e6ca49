import { LockoutProvider } from './LockoutContext';
import PrivacyNoticeScreen from './PrivacyNoticeScreen';
import VerifyScreen from './VerifyScreen';
import WelcomeScreen from './WelcomeScreen';
import ScreenStack from '../../src/components/shell/ScreenStack';

const SCREENS = {
  Welcome: WelcomeScreen,
  Verify: VerifyScreen,
  PrivacyNotice: PrivacyNoticeScreen,
};

export default function AuthNavigator() {
  return (
    <LockoutProvider>
      <ScreenStack screens={SCREENS} />
    </LockoutProvider>
  );
}
