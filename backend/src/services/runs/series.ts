import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { atomically, type Context } from '../../core/context';
import { daysAway } from '../../core/zones';
import { onBoard } from '../access/runs';
import { insertRun, postRunCard, type RunRow } from './lifecycle';

const DATES_AHEAD = 2;

/** Counted from the anchor each time, so that a week in a skipped hour doesn't shift the ones after it. */
export const startOfWeek = (
  { anchorAt, anchorWeek }: { anchorAt: Date; anchorWeek: number },
  week: number,
  timeZone: string,
) => daysAway(anchorAt, timeZone, 7 * (week - anchorWeek));

/** Keeps a weekly run's next two dates on the Board, and the card of the first in the chat. */
export function extendSeries(outer: Context, seriesId: string) {
  return atomically(outer, async (ctx) => {
    const series = await ctx.db
      .selectFrom('runSeries')
      .innerJoin('crews', 'crews.id', 'crewId')
      .selectAll('runSeries')
      .select('timeZone')
      .where('runSeries.id', '=', seriesId)
      .forNoKeyUpdate('runSeries')
      .executeTakeFirst();
    if (!series) return;

    const { crewId, createdBy, template } = series;
    const dates = ctx.db
      .selectFrom('runs')
      .selectAll()
      .where('seriesId', '=', seriesId)
      .where(onBoard(ctx))
      .orderBy('startsAt');
    let missing = series.ended ? 0 : DATES_AHEAD - (await dates.execute()).length;
    let seriesWeek = series.nextWeek;
    for (; missing > 0; seriesWeek++) {
      const startsAt = startOfWeek(series, seriesWeek, series.timeZone);
      if (startsAt < ctx.clock.now()) continue;
      await insertRun(ctx, { ...template, id: randomUUID(), crewId, createdBy, seriesId, seriesWeek, startsAt });
      missing--;
    }
    await ctx.db.updateTable('runSeries').set({ nextWeek: seriesWeek }).where('id', '=', seriesId).execute();

    const next = await dates.executeTakeFirst();
    if (next && !next.cardPosted) await postRunCard(ctx, next);
  });
}

export async function extendAllSeries(ctx: Context) {
  const dates = sql`from runs where runs.series_id = run_series.id and ${onBoard(ctx)}`;
  const due = await ctx.db
    .selectFrom('runSeries')
    .select('id')
    .where(
      sql<boolean>`(not ended and (select count(*) ${dates}) < ${DATES_AHEAD}) or not (select card_posted ${dates} order by starts_at limit 1)`,
    )
    .execute();
  for (const { id } of due) await extendSeries(ctx, id);
}

/** The upcoming dates of a run's series that come after it. */
export const laterDates = (ctx: Context, { seriesId, seriesWeek }: RunRow) =>
  ctx.db
    .selectFrom('runs')
    .selectAll()
    .where('seriesId', '=', seriesId)
    .where('seriesWeek', '>', seriesWeek)
    .where(onBoard(ctx))
    .forNoKeyUpdate()
    .execute();

/** When a crew changes zone, its weekly runs go on from the moments that already stand on the Board. */
export async function reanchorSeries({ db }: Context, crewId: string, oldZone: string) {
  for (const series of await db
    .selectFrom('runSeries')
    .selectAll()
    .where('crewId', '=', crewId)
    .forNoKeyUpdate()
    .execute()) {
    const anchorWeek = series.nextWeek - 1;
    await db
      .updateTable('runSeries')
      .set({ anchorWeek, anchorAt: startOfWeek(series, anchorWeek, oldZone) })
      .where('id', '=', series.id)
      .execute();
  }
}
