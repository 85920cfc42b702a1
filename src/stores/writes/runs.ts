import {
  api,
  boardOrder,
  type Cancellation,
  type NewRun,
  type RsvpStatus,
  type Run,
  type RunChanges,
  type Spot,
  withAddedLine,
} from '@chatpace/contract';
import type { Handling, Queued } from '../../services/outbox';
import { including } from '../../utils/lists';
import type { AccountParts } from '../accountParts';
import { patchRun, refreshRun, statusIn, withRsvp } from '../runEvents';

/** A `spot`, `name` or `text` here is only for showing the write while it waits. */
export type RunWrite = { crewId: string; runId: string } & (
  | { kind: 'run.create'; run: NewRun; spot: Spot | null }
  | { kind: 'run.update'; changes: RunChanges; spot: Spot | null }
  | { kind: 'run.cancel'; cancellation: Cancellation }
  | { kind: 'run.rsvp'; status: RsvpStatus }
  | { kind: 'run.addToDetails'; messageId: string; name: string; text: string }
);

export function handleRun(parts: AccountParts, write: RunWrite): Handling<RunWrite> {
  const { call, cache, queries, userId } = parts;
  const { crewId, runId } = write;
  const lane = `run:${runId}`;
  const params = { id: runId };

  function keep(run: Run) {
    // The answer can come after the crew was cleared from the phone.
    if (cache.peek(queries.crews)?.every(({ id }) => id !== crewId)) return;
    cache.patch(queries.board(crewId), (runs) => boardOrder(including(runs, run), 0));
    cache.client.setQueryData(queries.run(crewId, runId).queryKey, run);
    refreshRun(parts, crewId, runId);
  }

  switch (write.kind) {
    case 'run.create':
      return {
        lane,
        after: `spot:${write.run.spotId}`,
        send: () => call(api.createRun, { params: { id: crewId }, body: { ...write.run, id: runId } }).then(keep),
        replaces: (earlier) => earlier.kind === 'run.create',
      };
    case 'run.update':
      return {
        lane,
        after: `spot:${write.changes.spotId}`,
        send: () => call(api.updateRun, { params, body: write.changes }).then(keep),
      };
    case 'run.cancel':
      return { lane, send: () => call(api.cancelRun, { params, body: write.cancellation }).then(keep) };
    case 'run.addToDetails':
      return {
        lane,
        after: `chat:${runId}`,
        send: () => call(api.addToDetails, { params, body: { messageId: write.messageId } }).then(keep),
      };
    case 'run.rsvp': {
      const { status } = write;
      return {
        lane,
        async send() {
          await call(api.setRsvp, { params, body: { status } });
          const onBoard = cache.peek(queries.board(crewId))?.find((run) => run.id === runId);
          if (onBoard && statusIn(onBoard, userId) === status) return;
          // Either the event has not come, or another device's came after it. This one run tells which.
          patchRun(parts, crewId, runId, (run) => withRsvp(run, { userId, status }));
          const refresh = () => refreshRun(parts, crewId, runId);
          call(api.getRun, { params }).then((run) => statusIn(run, userId) === status || refresh(), refresh);
        },
        replaces: (earlier) => earlier.kind === 'run.rsvp',
        onRefused: parts.warn,
      };
    }
  }
}

export interface ShownRun extends Run {
  /** It, or a change to it, has not reached the crew. */
  waiting?: boolean;
  rsvpWaiting?: boolean;
}

function withWrite(run: ShownRun, write: RunWrite, userId: string): ShownRun {
  switch (write.kind) {
    case 'run.create':
      return run;
    case 'run.update':
      return {
        ...run,
        ...write.changes,
        spot: write.changes.spotId === undefined ? run.spot : write.spot,
        waiting: true,
      };
    case 'run.cancel':
      return { ...run, state: 'cancelled', cancelReason: write.cancellation.reason || null, waiting: true };
    case 'run.addToDetails':
      return run.details.endsWith(write.text)
        ? run
        : { ...run, details: withAddedLine(run.details, write.name, write.text), waiting: true };
    case 'run.rsvp':
      return { ...withRsvp(run, { userId, status: write.status }), rsvpWaiting: true };
  }
}

const reachesLater = (write: RunWrite) =>
  (write.kind === 'run.update' && write.changes.reach === 'later') ||
  (write.kind === 'run.cancel' && write.cancellation.reach === 'later');

/** Runs as they will be once these writes are through. A run that none of them touches stays the same object. */
export function withRunWrites(runs: ShownRun[], entries: Queued<RunWrite>[], userId: string) {
  return entries.reduce<ShownRun[]>((shown, entry) => {
    const { runId: id, crewId } = entry;
    if (entry.refusal) return shown;
    if (entry.kind !== 'run.create' || shown.some((run) => run.id === id)) {
      const target = shown.find((run) => run.id === id);
      return shown.map((run) => {
        if (run === target) return withWrite(run, entry, userId);
        if (
          !target ||
          !reachesLater(entry) ||
          run.seriesId !== (target.seriesId ?? id) ||
          run.startsAt < target.startsAt
        )
          return run;
        // Only the server can tell a later date's new time.
        return entry.kind === 'run.cancel' ? withWrite(run, entry, userId) : { ...run, waiting: true };
      });
    }
    const origin = { id, crewId, conversationId: id, seriesId: entry.run.weekly ? id : null, createdBy: userId };
    const fresh = { state: 'upcoming', cancelReason: null, threadCount: 0, waiting: true } as const;
    return [...shown, { ...entry.run, ...origin, ...fresh, spot: entry.spot, rsvps: [{ userId, status: 'in' }] }];
  }, runs);
}
