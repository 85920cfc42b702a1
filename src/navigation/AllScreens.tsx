import { CrewScope } from '../components/crews/CrewScope';
import { DmScreen } from '../screens/chat/DmScreen';
import { PhotoScreen } from '../screens/chat/PhotoScreen';
import { CreateCrewScreen } from '../screens/crews/CreateCrewScreen';
import { CrewAddressScreen } from '../screens/crews/CrewAddressScreen';
import { CrewDetailsScreen } from '../screens/crews/CrewDetailsScreen';
import { CrewSettingsScreen } from '../screens/crews/CrewSettingsScreen';
import { DeleteCrewScreen } from '../screens/crews/DeleteCrewScreen';
import { JoinCrewScreen } from '../screens/crews/JoinCrewScreen';
import { ManageMembersScreen } from '../screens/crews/ManageMembersScreen';
import { BlockedScreen } from '../screens/profile/BlockedScreen';
import { DeleteAccountScreen } from '../screens/profile/DeleteAccountScreen';
import { EditNameScreen } from '../screens/profile/EditNameScreen';
import { MutesScreen } from '../screens/profile/MutesScreen';
import { ReportScreen } from '../screens/profile/ReportScreen';
import { AddRaceScreen } from '../screens/races/AddRaceScreen';
import { RaceScreen } from '../screens/races/RaceScreen';
import { RaceFormScreen } from '../screens/races/RaceFormScreen';
import { CancelRunScreen } from '../screens/runs/CancelRunScreen';
import { RunScreen } from '../screens/runs/RunScreen';
import { RunFormScreen } from '../screens/runs/RunFormScreen';
import { SpotFormScreen } from '../screens/spots/SpotFormScreen';
import { CrewTabs } from './CrewTabs';
import { HomeTabs } from './HomeTabs';
import { Pages } from './ThemedNavigation';

export function AllScreens() {
  return (
    <Pages.Navigator screenOptions={{ headerShown: false }}>
      <Pages.Screen name="Home" component={HomeTabs} />
      <Pages.Screen name="CreateCrew" component={CreateCrewScreen} />
      <Pages.Screen name="JoinCrew" component={JoinCrewScreen} />
      <Pages.Screen name="Dm" component={DmScreen} />
      <Pages.Screen name="Photo" component={PhotoScreen} options={{ animation: 'fade' }} />
      <Pages.Screen name="Race" component={RaceScreen} />
      <Pages.Screen name="AddRace" component={AddRaceScreen} />
      <Pages.Screen name="RaceForm" component={RaceFormScreen} />
      <Pages.Screen name="Report" component={ReportScreen} />
      <Pages.Screen name="EditName" component={EditNameScreen} />
      <Pages.Screen name="Mutes" component={MutesScreen} />
      <Pages.Screen name="Blocked" component={BlockedScreen} />
      <Pages.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Pages.Group
        screenLayout={({ route, children }) => (
          <CrewScope crewId={(route.params as { crewId: string }).crewId}>{children}</CrewScope>
        )}
      >
        <Pages.Screen name="Crew" component={CrewTabs} />
        <Pages.Screen name="CrewSettings" component={CrewSettingsScreen} />
        <Pages.Screen name="CrewDetails" component={CrewDetailsScreen} />
        <Pages.Screen name="CrewAddress" component={CrewAddressScreen} />
        <Pages.Screen name="ManageMembers" component={ManageMembersScreen} />
        <Pages.Screen name="DeleteCrew" component={DeleteCrewScreen} />
        <Pages.Screen name="Run" component={RunScreen} />
        <Pages.Screen name="RunForm" component={RunFormScreen} />
        <Pages.Screen name="CancelRun" component={CancelRunScreen} />
        <Pages.Screen name="SpotForm" component={SpotFormScreen} />
      </Pages.Group>
    </Pages.Navigator>
  );
}
