import { LIMITS, type RunChanges } from '@chatpace/contract';
import { atomically, type Context } from '../../core/context';
import { Refusal } from '../../core/refusal';
import type { RunTemplate } from '../../db/tables/runs';
import { planReminders } from '../notifications/planReminders';
import { noticeRunChange } from '../notifications/runNotices';
import { requireSpotOf } from '../spots';
import { announceRun, holdRun, requireFuture, requireUpcoming, type RunRow } from './lifecycle';
import { readRun } from './readRuns';
import { extendSeries, laterDates, startOfWeek } from './series';

type DateChanges = Partial<RunTemplate> & { startsAt: Date; detailsBefore?: string };

/** The lines that "Add to details" has put after `before`. */
function linesAddedSince(before: string, details: string) {
  const added = details.startsWith(before) ? details.slice(before.length).trimStart() : '';
  return added.startsWith('— ') ? added : '';
}

async function changeDate(
  ctx: Context,
  userId: string,
  run: RunRow,
  { startsAt, detailsBefore, ...fields }: DateChanges,
) {
  const added = linesAddedSince(detailsBefore ?? run.details, run.details);
  if (fields.details?.includes(added) === false) fields.details = `${fields.details}\n\n${added}`.trimStart();
  if ((fields.details?.length ?? 0) > LIMITS.runDetails) throw new Refusal('details_full');
  await ctx.db
    .updateTable('runs')
    .set({ ...fields, startsAt })
    .where('id', '=', run.id)
    .execute();
  const retimed = startsAt.getTime() !== run.startsAt.getTime();
  if (retimed) await planReminders(ctx, { runId: run.id }, true);
  if (retimed || (fields.spotId !== undefined && fields.spotId !== run.spotId))
    await noticeRunChange(ctx, userId, run.id, 'moved');
  await announceRun(ctx, run);
}

/** Writes only the fields that are given, so that changes to different fields all survive. */
export function updateRun(
  outer: Context,
  userId: string,
  runId: string,
  { reach, startsAt: start, detailsBefore, ...fields }: RunChanges,
) {
  return atomically(outer, async (ctx) => {
    const { run, series, timeZone } = await holdRun(ctx, userId, runId);
    requireUpcoming(ctx, run);
    await requireSpotOf(ctx, run.crewId, fields.spotId);
    const startsAt = start ? new Date(start) : run.startsAt;
    const retimed = startsAt.getTime() !== run.startsAt.getTime();
    if (retimed) requireFuture(ctx, startsAt);
    await changeDate(ctx, userId, run, { ...fields, startsAt, detailsBefore });

    if (series && reach === 'later') {
      const anchor = { anchorAt: startsAt, anchorWeek: run.seriesWeek };
      const template = { ...series.template, ...fields };
      await ctx.db
        .updateTable('runSeries')
        .set({ template, ...(retimed && anchor) })
        .where('id', '=', series.id)
        .execute();
      for (const later of await laterDates(ctx, run)) {
        await changeDate(ctx, userId, later, {
          ...fields,
          startsAt: retimed ? startOfWeek(anchor, later.seriesWeek, timeZone) : later.startsAt,
          detailsBefore: series.template.details,
        });
      }
    }
    if (series) await extendSeries(ctx, series.id);
    return readRun(ctx, userId, runId);
  });
}
