import type { Activity, RsvpStatus, RunState } from '@chatpace/contract';
import type { Generated } from 'kysely';

export interface RunTables {
  runs: {
    id: string;
    crewId: string;
    seriesId: string | null;
    title: string;
    activity: Activity;
    startsAt: Date;
    spotId: string | null;
    distanceKm: number | null;
    paceNote: string;
    details: string;
    createdBy: string;
    state: Generated<RunState>;
    cancelReason: string | null;
  };
  rsvps: { runId: string; userId: string; status: RsvpStatus; updatedAt: Date };
}
