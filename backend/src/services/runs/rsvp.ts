import type { Rsvp, RsvpStatus } from '@chatpace/contract';
import { atomically, type Context } from '../../core/context';
import { notFound } from '../../core/refusal';
import { runsSeenBy } from '../access/runs';
import { announceToCrew } from '../announce';
import { planReminders } from '../notifications/planReminders';
import { requireUpcoming } from './lifecycle';

/** A run's RSVPs take turns, so their events leave in the order that a fetch lists them. The same status again writes nothing. */
export function setRsvp(outer: Context, userId: string, runId: string, status: RsvpStatus): Promise<Rsvp> {
  return atomically(outer, async (ctx) => {
    const run = await runsSeenBy(ctx, userId)
      .select(['runs.id', 'runs.crewId', 'state', 'startsAt'])
      .where('runs.id', '=', runId)
      .forKeyShare('memberships')
      .forNoKeyUpdate('runs')
      .executeTakeFirstOrThrow(notFound);
    requireUpcoming(ctx, run);

    const answer = { runId, userId, status };
    const same = await ctx.db
      .selectFrom('rsvps')
      .select('updatedAt')
      .where((eb) => eb.and(answer))
      .executeTakeFirst();
    const updatedAt = same?.updatedAt ?? ctx.clock.now();
    const rsvp = { ...answer, updatedAt: updatedAt.toISOString() };
    if (same) return rsvp;

    await ctx.db
      .insertInto('rsvps')
      .values({ ...answer, updatedAt })
      .onConflict((conflict) => conflict.columns(['runId', 'userId']).doUpdateSet({ status, updatedAt }))
      .execute();
    await planReminders(ctx, { runId, userId });
    await announceToCrew(ctx, run.crewId, { type: 'rsvp.changed', crewId: run.crewId, ...rsvp });
    return rsvp;
  });
}
