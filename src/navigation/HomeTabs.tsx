import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { HomeTabRoutes } from '../config/routes';
import { InboxScreen } from '../screens/chat/InboxScreen';
import { CrewsScreen } from '../screens/crews/CrewsScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { MyRacesScreen } from '../screens/races/MyRacesScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<HomeTabRoutes>();

export function HomeTabs() {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(bar) => <TabBar {...bar} />}>
      <Tabs.Screen name="Crews" component={CrewsScreen} />
      <Tabs.Screen name="MyRaces" component={MyRacesScreen} />
      <Tabs.Screen name="Inbox" component={InboxScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
