import { GOING } from '@chatpace/contract';
import type { Context } from '../../core/context';
import { whenIn } from '../../core/zones';
import { listenersIn, type Occasion, wants } from './listeners';

export interface Attendance {
  runId: string;
  userId: string;
}

/** The run as it is now, if this user is still going and wants to hear of it. */
export async function runToTellOf(ctx: Context, { runId, userId }: Attendance, occasion: Occasion) {
  const run = await listenersIn(ctx, [runId])
    .innerJoin('runs', 'runs.id', 'conversations.runId')
    .innerJoin('crews', 'crews.id', 'runs.crewId')
    .innerJoin('rsvps', (join) => join.onRef('rsvps.runId', '=', 'runs.id').onRef('rsvps.userId', '=', 'users.id'))
    .leftJoin('spots', 'spots.id', 'runs.spotId')
    .select(['runs.crewId', 'title', 'startsAt', 'state', 'cancelReason', 'spots.name as spotName', 'email'])
    .select(['crews.name as crewName', 'crews.timeZone as crewZone', 'users.timeZone as userZone'])
    .where('users.id', '=', userId)
    .where('rsvps.status', 'in', GOING)
    .executeTakeFirst();
  if (!run || !wants(run, occasion)) return null;

  const [there, here] = [whenIn(run.startsAt, run.crewZone), whenIn(run.startsAt, run.userZone)];
  const when = there === here ? there : `${there} (your time: ${here})`;
  return {
    ...run,
    when,
    whenAndWhere: `${when} · ${run.spotName ?? 'Spot to be announced'}`,
    data: { crewId: run.crewId, runId },
  };
}
