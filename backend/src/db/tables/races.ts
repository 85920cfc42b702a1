import type { RaceKind, RaceStatus } from '@chatpace/contract';

export interface RaceTables {
  races: {
    id: string;
    ownerId: string;
    name: string;
    kind: RaceKind;
    date: string;
    location: string;
    distanceKm: number | null;
    sourceUrl: string | null;
    details: string;
    stampAnnounced: boolean;
  };
  raceParticipants: { raceId: string; userId: string; status: RaceStatus; finishSeconds: number | null };
  raceShares: { raceId: string; crewId: string };
}
