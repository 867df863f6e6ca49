import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import CoachScreen from './coach/CoachScreen';
import HomeScreen from './home/HomeScreen';
import LearnScreen from './learn/LearnScreen';
import MoreScreen from './more/MoreScreen';
import { useReminderNavigation } from './progress/reminders/useReminderNavigation';
import { useForegroundSync } from './track/activity/useForegroundSync';
import TrackScreen from './track/TrackScreen';
import TabBar from '../../src/components/shell/TabBar';

const Tabs = createBottomTabNavigator();

const ICONS_BY_ROUTE_NAME = {
  Home: 'home',
  Track: 'stats-chart',
  Coach: 'chatbubbles',
  Learn: 'book',
  More: 'grid',
};

export default function MemberTabs() {
  useForegroundSync();
  useReminderNavigation();

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} iconsByRouteName={ICONS_BY_ROUTE_NAME} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Track" component={TrackScreen} initialParams={{ segment: 'biometrics' }} />
      <Tabs.Screen name="Coach" component={CoachScreen} initialParams={{ segment: 'messages' }} />
      <Tabs.Screen name="Learn" component={LearnScreen} />
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}
