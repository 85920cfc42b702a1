import { GOING, LIMITS, type Run } from '@chatpace/contract';
import { sql } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../core/context';
import { notFound } from '../../core/refusal';
import { requireMember } from '../access/crews';
import { onBoard, runsSeenBy } from '../access/runs';
import { SPOT_COLUMNS } from '../spots';

const selectRuns = (ctx: Context, userId: string) =>
  runsSeenBy(ctx, userId)
    .select([
      'runs.id',
      'runs.id as conversationId',
      'runs.crewId',
      'seriesId',
      'title',
      'activity',
      'startsAt',
      'spotId',
    ])
    .select(['distanceKm', 'paceNote', 'details', 'createdBy', 'cancelReason'])
    .select((eb) => [
      sql<Run['state']>`case when runs.state = 'cancelled' or ${onBoard(ctx)} then runs.state else 'past' end`.as(
        'state',
      ),
      jsonObjectFrom(eb.selectFrom('spots').select(SPOT_COLUMNS).whereRef('spots.id', '=', 'runs.spotId')).as('spot'),
      jsonArrayFrom(
        eb
          .selectFrom('rsvps')
          .select(['rsvps.userId', 'status'])
          .whereRef('runId', '=', 'runs.id')
          .orderBy('updatedAt')
          .orderBy('rsvps.userId'),
      ).as('rsvps'),
      sql<number>`(
        select count(*) from messages
        where conversation_id = runs.id and deleted_at is null
          and created_at >= coalesce(memberships.visible_from, '-infinity')
      )`.as('threadCount'),
    ]);

const toRun = (row: Omit<Run, 'startsAt'> & { startsAt: Date }): Run => ({
  ...row,
  startsAt: row.startsAt.toISOString(),
});

type RunQuery = ReturnType<typeof selectRuns>;

async function readCrewRuns(ctx: Context, userId: string, crewId: string, narrow: (query: RunQuery) => RunQuery) {
  await requireMember(ctx, userId, crewId);
  return (await narrow(selectRuns(ctx, userId).where('runs.crewId', '=', crewId)).execute()).map(toRun);
}

export const readRun = async (ctx: Context, userId: string, runId: string) =>
  toRun(await selectRuns(ctx, userId).where('runs.id', '=', runId).executeTakeFirstOrThrow(notFound));

export const readBoard = (ctx: Context, userId: string, crewId: string) =>
  readCrewRuns(ctx, userId, crewId, (query) => query.where(onBoard(ctx)).orderBy('startsAt').orderBy('runs.id'));

export const readCancelled = (ctx: Context, userId: string, crewId: string) =>
  readCrewRuns(ctx, userId, crewId, (query) =>
    query
      .where('runs.state', '=', 'cancelled')
      .where('startsAt', '>', ctx.clock.now())
      .where(
        'runs.id',
        'in',
        ctx.db.selectFrom('rsvps').select('runId').where('userId', '=', userId).where('status', 'in', GOING),
      )
      .orderBy('startsAt')
      .orderBy('runs.id'),
  );

export async function readPastRuns(ctx: Context, userId: string, crewId: string, before?: string) {
  const found = await readCrewRuns(ctx, userId, crewId, (query) =>
    query
      .where((eb) => eb.not(onBoard(ctx)))
      .where(
        before
          ? sql<boolean>`(runs.starts_at, runs.id) < (select starts_at, id from runs where id = ${before} and crew_id = ${crewId})`
          : sql.lit(true),
      )
      .orderBy('startsAt', 'desc')
      .orderBy('runs.id', 'desc')
      .limit(LIMITS.pastRunPage + 1),
  );
  const runs = found.slice(0, LIMITS.pastRunPage);
  return { runs, next: found.length > runs.length ? (runs.at(-1)?.id ?? null) : null };
}
