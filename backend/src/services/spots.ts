import { randomUUID } from 'node:crypto';
import type { NewSpot, Spot, SpotChanges } from '@chatpace/contract';
import { atomically, type Context } from '../core/context';
import { notFound, Refusal } from '../core/refusal';
import { requireCreatorOrOwner, requireMember } from './access/crews';
import { onBoard } from './access/runs';
import { announceToCrew } from './announce';
import { noticeRunChange } from './notifications/runNotices';

export const SPOT_COLUMNS = [
  'spots.id',
  'spots.crewId',
  'spots.name',
  'spots.lat',
  'spots.lng',
  'spots.note',
  'spots.createdBy',
] as const;

const selectSpots = ({ db }: Context) => db.selectFrom('spots').select(SPOT_COLUMNS);

export async function listSpots(ctx: Context, userId: string, crewId: string): Promise<Spot[]> {
  await requireMember(ctx, userId, crewId);
  return selectSpots(ctx)
    .where('crewId', '=', crewId)
    .where('removedAt', 'is', null)
    .orderBy('name')
    .orderBy('id')
    .execute();
}

/** A removed spot passes too, since a run that was queued or copied may still name it. */
export async function requireSpotOf(ctx: Context, crewId: string, id: string | null | undefined) {
  if (!id) return;
  await selectSpots(ctx)
    .where((eb) => eb.and({ id, crewId }))
    .executeTakeFirstOrThrow(() => new Refusal('invalid', { spotId: 'Not one of this crew’s spots' }));
}

export function createSpot(
  outer: Context,
  userId: string,
  crewId: string,
  { id = randomUUID(), ...fields }: NewSpot,
): Promise<Spot> {
  return atomically(outer, async (ctx) => {
    await requireMember(ctx, userId, crewId);
    const origin = { id, crewId, createdBy: userId };
    await ctx.db
      .insertInto('spots')
      .values({ ...fields, ...origin })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await announceToCrew(ctx, crewId, { type: 'spots.changed', crewId });
    return selectSpots(ctx)
      .where((eb) => eb.and(origin))
      .executeTakeFirstOrThrow(() => new Refusal('id_taken'));
  });
}

/** Moving a pin moves every upcoming run that meets there. */
async function noticeRunsAt(ctx: Context, actorId: string, crewId: string, spotId: string) {
  const runs = ctx.db
    .selectFrom('runs')
    .select('id')
    .where((eb) => eb.and({ crewId, spotId }))
    .where(onBoard(ctx));
  for (const run of await runs.execute()) await noticeRunChange(ctx, actorId, run.id, 'moved');
}

export function updateSpot(
  outer: Context,
  userId: string,
  id: string,
  changes: SpotChanges & { removedAt?: Date },
): Promise<Spot> {
  return atomically(outer, async (ctx) => {
    const { crewId, createdBy, lat, lng } = await selectSpots(ctx)
      .where('id', '=', id)
      .executeTakeFirstOrThrow(notFound);
    requireCreatorOrOwner(await requireMember(ctx, userId, crewId), createdBy);
    if ((changes.lat ?? lat) !== lat || (changes.lng ?? lng) !== lng) await noticeRunsAt(ctx, userId, crewId, id);
    await announceToCrew(ctx, crewId, { type: 'spots.changed', crewId });
    return ctx.db
      .updateTable('spots')
      .set({ ...changes, id })
      .where('id', '=', id)
      .returning(SPOT_COLUMNS)
      .executeTakeFirstOrThrow(notFound);
  });
}

export async function removeSpot(ctx: Context, userId: string, id: string) {
  await updateSpot(ctx, userId, id, { removedAt: ctx.clock.now() });
}
