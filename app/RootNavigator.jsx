import { NavigationContainer } from '@react-navigation/native';
import { useTheme } from 'react-native-paper';
import { useStore } from 'zustand';

import { isProfileComplete } from '../domain/profile';
import AuthNavigator from './auth/AuthNavigator';
import CoachNavigator from './coach/CoachNavigator';
import MemberNavigator from './member/MemberNavigator';
import OnboardingNavigator from './onboarding/OnboardingNavigator';
import RecoveryScreen from './RecoveryScreen';
import { useServices } from '../src/context/ServicesContext';
import { useTimeZoneSync } from '../src/hooks/useTimeZoneSync';

function RoleNavigator({ account }) {
  if (!account) return <AuthNavigator />;
  if (account.role === 'coach') return <CoachNavigator />;
  return isProfileComplete(account) ? <MemberNavigator /> : <OnboardingNavigator />;
}

export default function RootNavigator() {
  const { session, sessionStore } = useServices();
  const { status, account } = useStore(sessionStore);
  const { navigationTheme } = useTheme();
  useTimeZoneSync();

  if (status === 'loading') {
    return null;
  }
  if (status === 'failed') {
    return <RecoveryScreen onRetry={session.loadSession} />;
  }
  return (
    <NavigationContainer
      key={account?.id}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <RoleNavigator account={account} />
    </NavigationContainer>
  );
}
