import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { ById, ChosenInstant, Id, Instant, Kilometres, line, prose } from './fields';
import { HOUR_MS, LIMITS } from './limits';
import { Spot } from './spots';

/** A run is past this long after its start. */
export const RUN_LASTS_MS = 3 * HOUR_MS;

export const RsvpStatus = z.enum(['in', 'considering', 'out']);
export type RsvpStatus = z.infer<typeof RsvpStatus>;

export const Activity = z.enum(['run', 'ride']);
export type Activity = z.infer<typeof Activity>;

export const RunState = z.enum(['upcoming', 'past', 'cancelled']);
export type RunState = z.infer<typeof RunState>;

export const Rsvp = z.object({ runId: Id, userId: Id, status: RsvpStatus, updatedAt: Instant });
export type Rsvp = z.infer<typeof Rsvp>;

export const Run = z.object({
  id: Id,
  crewId: Id,
  /** The thread. It has the run's own id, so that a run that is still queued can be written in. */
  conversationId: Id,
  /** Set on every date of a weekly run. */
  seriesId: Id.nullable(),
  title: z.string(),
  activity: Activity,
  startsAt: Instant,
  spotId: Id.nullable(),
  spot: Spot.nullable(),
  distanceKm: z.number().nullable(),
  paceNote: z.string(),
  details: z.string(),
  createdBy: Id,
  state: RunState,
  cancelReason: z.string().nullable(),
  /** Oldest answer first. */
  rsvps: z.array(Rsvp.pick({ userId: true, status: true })),
  /** The thread's messages that the viewer may see. */
  threadCount: z.int(),
});
export type Run = z.infer<typeof Run>;

export const RunFields = z.object({
  title: line(LIMITS.runTitle).min(1),
  activity: Activity,
  startsAt: ChosenInstant,
  spotId: Id.nullable(),
  distanceKm: Kilometres.nullable(),
  paceNote: line(LIMITS.paceNote),
  details: prose(LIMITS.runDetails),
});

export const NewRun = RunFields.extend({
  id: Id.optional(),
  activity: Activity.default('run'),
  spotId: RunFields.shape.spotId.default(null),
  distanceKm: RunFields.shape.distanceKm.default(null),
  paceNote: RunFields.shape.paceNote.default(''),
  details: RunFields.shape.details.default(''),
  weekly: z.boolean().default(false),
});
export type NewRun = z.infer<typeof NewRun>;

/** For a weekly run: this date alone, or this and later ones. */
export const Reach = z.enum(['this', 'later']);
export type Reach = z.infer<typeof Reach>;

export const RunChanges = RunFields.partial().extend({
  reach: Reach.default('this'),
  /** The details that the edit began from. What "Add to details" has appended since is then kept. */
  detailsBefore: RunFields.shape.details.optional(),
});
export type RunChanges = z.infer<typeof RunChanges>;

export const Cancellation = z.object({ reason: line(LIMITS.cancelReason).default(''), reach: Reach.default('this') });
export type Cancellation = z.infer<typeof Cancellation>;

export const runRoutes = {
  getBoard: {
    method: 'GET',
    path: '/crews/:id/runs',
    summary: 'Upcoming runs, soonest first',
    params: ById,
    answer: z.array(Run),
  },
  createRun: {
    method: 'POST',
    path: '/crews/:id/runs',
    summary: 'Post a run, and its card in the crew’s chat',
    status: 201,
    params: ById,
    body: NewRun,
    answer: Run,
  },
  listCancelledRuns: {
    method: 'GET',
    path: '/crews/:id/cancelled-runs',
    summary: 'Cancelled runs, not yet started, that you were In for or Considering',
    params: ById,
    answer: z.array(Run),
  },
  listPastRuns: {
    method: 'GET',
    path: '/crews/:id/past-runs',
    summary: 'Past and cancelled runs, latest first',
    params: ById,
    query: z.object({ before: Id.optional() }),
    answer: z.object({ runs: z.array(Run), next: Id.nullable() }),
  },
  getRun: { method: 'GET', path: '/runs/:id', summary: 'One run', params: ById, answer: Run },
  updateRun: {
    method: 'PATCH',
    path: '/runs/:id',
    summary: 'Change a run',
    params: ById,
    body: RunChanges,
    answer: Run,
  },
  cancelRun: {
    method: 'POST',
    path: '/runs/:id/cancel',
    summary: 'Cancel a run',
    params: ById,
    body: Cancellation,
    answer: Run,
  },
  setRsvp: {
    method: 'PUT',
    path: '/runs/:id/rsvp',
    summary: 'Set your RSVP',
    params: ById,
    body: z.object({ status: RsvpStatus }),
    answer: Rsvp,
  },
  addToDetails: {
    method: 'POST',
    path: '/runs/:id/details',
    summary: 'Append a thread message to the details',
    params: ById,
    body: z.object({ messageId: Id }),
    answer: Run,
  },
} as const satisfies Endpoints;
