import type { RsvpStatus, Run, RunState } from '@chatpace/contract';
import type { Generated } from 'kysely';

export type RunTemplate = Pick<Run, 'title' | 'activity' | 'spotId' | 'distanceKm' | 'paceNote' | 'details'>;

export interface RunTables {
  runSeries: {
    id: string;
    crewId: string;
    createdBy: string;
    template: RunTemplate;
    anchorAt: Date;
    anchorWeek: number;
    nextWeek: number;
    ended: Generated<boolean>;
  };
  runs: RunTemplate & {
    id: string;
    crewId: string;
    seriesId: string | null;
    seriesWeek: Generated<number>;
    cardPosted: Generated<boolean>;
    startsAt: Date;
    createdBy: string;
    state: Generated<RunState>;
    cancelReason: string | null;
    cancelledAt: Date | null;
  };
  rsvps: { runId: string; userId: string; status: RsvpStatus; updatedAt: Date };
  addedDetails: { runId: string; messageId: string };
}
