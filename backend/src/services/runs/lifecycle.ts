import { RUN_LASTS_MS, stateAt } from '@chatpace/contract';
import type { Insertable } from 'kysely';
import { atomically, type Context } from '../../core/context';
import { notFound, Refusal } from '../../core/refusal';
import type { Row } from '../../db/connect';
import type { Tables } from '../../db/tables';
import { requireCreatorOrOwner, requireMember } from '../access/crews';
import { runsSeenBy } from '../access/runs';
import { announceToCrew } from '../announce';
import { postCard } from '../chat/writeMessages';

export type RunRow = Row<'runs'>;

export const announceRun = (ctx: Context, { id, crewId }: Pick<RunRow, 'id' | 'crewId'>) =>
  announceToCrew(ctx, crewId, { type: 'run.changed', crewId, runId: id });

/** Adds a run with its thread. False if its id is taken. */
export async function insertRun(ctx: Context, run: Insertable<Tables['runs']>) {
  const { id, crewId } = run;
  const added = await ctx.db
    .insertInto('runs')
    .values(run)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!added) return false;
  await ctx.db.insertInto('conversations').values({ id, type: 'runThread', crewId, runId: id }).execute();
  await announceRun(ctx, run);
  return true;
}

export async function postRunCard(
  ctx: Context,
  { id, crewId, createdBy }: Pick<RunRow, 'id' | 'crewId' | 'createdBy'>,
) {
  await ctx.db.updateTable('runs').set({ cardPosted: true }).where('id', '=', id).execute();
  await postCard(ctx, { conversationId: crewId, senderId: createdBy, kind: 'runCard', refId: id });
}

/** Holds a run for a change by its creator or the crew's owner. A weekly run's series is held first. */
export async function holdRun(ctx: Context, userId: string, runId: string) {
  const query = runsSeenBy(ctx, userId).selectAll('runs').where('runs.id', '=', runId);
  const { crewId, seriesId } = await query.executeTakeFirstOrThrow(notFound);
  const standing = await requireMember(ctx, userId, crewId);
  const series = await ctx.db
    .selectFrom('runSeries')
    .selectAll()
    .where('id', '=', seriesId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  const run = await query.forNoKeyUpdate('runs').executeTakeFirstOrThrow(notFound);
  requireCreatorOrOwner(standing, (series ?? run).createdBy);
  return { run, series, timeZone: standing.timeZone };
}

export function requireUpcoming({ clock }: Context, run: Pick<RunRow, 'id' | 'state' | 'startsAt'>) {
  const state = stateAt(run, clock.now().getTime());
  if (state !== 'upcoming') throw new Refusal(`run_${state}`);
}

export function requireFuture({ clock }: Context, startsAt: Date) {
  if (startsAt < clock.now()) throw new Refusal('starts_in_past');
}

export function archiveRuns(outer: Context) {
  return atomically(outer, async (ctx) => {
    const over = await ctx.db
      .updateTable('runs')
      .set({ state: 'past' })
      .where('state', '=', 'upcoming')
      .where('startsAt', '<=', new Date(ctx.clock.now().getTime() - RUN_LASTS_MS))
      .returning(['id', 'crewId'])
      .execute();
    for (const run of over) await announceRun(ctx, run);
  });
}
