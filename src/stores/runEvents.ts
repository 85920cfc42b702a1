import type { Run } from '@chatpace/contract';
import { changing } from '../utils/lists';
import type { AccountParts } from './accountParts';

type Reply = Run['rsvps'][number];

export const statusIn = (run: Run, userId: string) => run.rsvps.find((rsvp) => rsvp.userId === userId)?.status ?? null;

export const withRsvp = <T extends Run>(run: T, { userId, status }: Reply): T => ({
  ...run,
  rsvps: [...run.rsvps.filter((rsvp) => rsvp.userId !== userId), { userId, status }],
});

/** Changes a run wherever the cache holds it. */
export function patchRun({ cache, queries }: AccountParts, crewId: string, runId: string, change: (run: Run) => Run) {
  cache.patch(queries.board(crewId), (runs) => changing(runs, runId, change));
  cache.patch(queries.run(crewId, runId), change);
}

export function refreshRun({ cache, queries, timelines }: AccountParts, crewId: string, runId: string) {
  timelines.loadIfAwaited(runId);
  for (const query of [
    queries.board(crewId),
    queries.cancelled(crewId),
    queries.pastRuns(crewId),
    queries.run(crewId, runId),
  ]) {
    cache.refresh(query.queryKey);
  }
}
