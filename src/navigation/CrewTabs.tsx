import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import type { CrewTabRoutes } from '../config/routes';
import { useAccount, useCrew } from '../hooks/contexts';
import { CrewChatScreen } from '../screens/chat/CrewChatScreen';
import { MembersScreen } from '../screens/crews/MembersScreen';
import { CrewRacesScreen } from '../screens/races/CrewRacesScreen';
import { BoardScreen } from '../screens/runs/BoardScreen';
import { SpotsScreen } from '../screens/spots/SpotsScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<CrewTabRoutes>();

export function CrewTabs() {
  const { memory } = useAccount();
  const { id } = useCrew();
  useEffect(() => void memory.setState({ lastCrewId: id }), [memory, id]);

  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(bar) => <TabBar {...bar} />}>
      <Tabs.Screen name="Board" component={BoardScreen} />
      <Tabs.Screen name="Chat" component={CrewChatScreen} />
      <Tabs.Screen name="CrewRaces" component={CrewRacesScreen} />
      <Tabs.Screen name="Spots" component={SpotsScreen} />
      <Tabs.Screen name="Members" component={MembersScreen} />
    </Tabs.Navigator>
  );
}
