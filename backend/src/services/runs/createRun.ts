import { randomUUID } from 'node:crypto';
import type { NewRun } from '@chatpace/contract';
import { atomically, type Context } from '../../core/context';
import { Refusal } from '../../core/refusal';
import { requireMember } from '../access/crews';
import { requireSpotOf } from '../spots';
import { insertRun, postRunCard, requireFuture } from './lifecycle';
import { readRun } from './readRuns';
import { setRsvp } from './rsvp';
import { extendSeries } from './series';

export function createRun(
  outer: Context,
  userId: string,
  crewId: string,
  { id = randomUUID(), weekly, startsAt: start, ...template }: NewRun,
) {
  return atomically(outer, async (ctx) => {
    await requireMember(ctx, userId, crewId);
    await requireSpotOf(ctx, crewId, template.spotId);
    const startsAt = new Date(start);
    const origin = { id, crewId, createdBy: userId };

    if (await insertRun(ctx, { ...template, ...origin, startsAt })) {
      requireFuture(ctx, startsAt);
      await setRsvp(ctx, userId, id, 'in');
      await postRunCard(ctx, origin);
      if (weekly) {
        await ctx.db
          .insertInto('runSeries')
          .values({ ...origin, template, anchorAt: startsAt, anchorWeek: 0, nextWeek: 1 })
          .execute();
        await ctx.db.updateTable('runs').set({ seriesId: id }).where('id', '=', id).execute();
        await extendSeries(ctx, id);
      }
    }

    const run = await readRun(ctx, userId, id);
    if (run.crewId !== crewId) throw new Refusal('id_taken');
    return run;
  });
}
