import type { NewRun, Place, RaceDraft } from '@chatpace/contract';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type HomeTabRoutes = Record<'Crews' | 'MyRaces' | 'Inbox' | 'Profile', undefined>;
export type CrewTabRoutes = Record<'Board' | 'Chat' | 'CrewRaces' | 'Spots' | 'Members', undefined>;

type InCrew<Params = unknown> = { crewId: string } & Params;

export type Routes = {
  Welcome: undefined;
  Code: { email: string };

  Home: NavigatorScreenParams<HomeTabRoutes> | undefined;
  CreateCrew: undefined;
  JoinCrew: undefined;
  Dm: { conversationId: string } | { userId: string };
  Photo: { path: string };
  Race: { raceId: string };
  AddRace: { crewId?: string };
  RaceForm: { raceId?: string; crewId?: string; draft?: RaceDraft & { sourceUrl?: string }; unreadable?: boolean };
  Report: { userId: string; messageId?: string };
  EditName: undefined;
  Mutes: undefined;
  Blocked: undefined;
  DeleteAccount: undefined;

  Crew: InCrew<{ screen?: keyof CrewTabRoutes }>;
  CrewSettings: InCrew;
  CrewDetails: InCrew;
  CrewAddress: InCrew;
  ManageMembers: InCrew;
  DeleteCrew: InCrew;
  Run: InCrew<{ runId: string; tab?: 'details' | 'thread' | 'photos' }>;
  /** With `refused`, the form mends a run that the server would not take. */
  RunForm: InCrew<{ editId?: string; copyId?: string; refused?: NewRun }>;
  CancelRun: InCrew<{ runId: string }>;
  /** An id that no spot has yet makes a new one. */
  SpotForm: InCrew<{ spotId: string; place?: Place }>;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

/** The stack that shows one of a crew's tabs, with Crews behind it. */
export const crewStack = (crewId: string, screen?: keyof CrewTabRoutes) => ({
  index: 1,
  routes: [{ name: 'Home' as const }, { name: 'Crew' as const, params: { crewId, screen } }],
});

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way of typing its hooks
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
