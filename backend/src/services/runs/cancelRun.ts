import type { Cancellation } from '@chatpace/contract';
import { atomically, type Context } from '../../core/context';
import { planReminders } from '../notifications/planReminders';
import { noticeRunChange } from '../notifications/runNotices';
import { announceRun, holdRun, requireUpcoming } from './lifecycle';
import { readRun } from './readRuns';
import { extendSeries, laterDates } from './series';

export function cancelRun(outer: Context, userId: string, runId: string, { reason, reach }: Cancellation) {
  return atomically(outer, async (ctx) => {
    const { run, series } = await holdRun(ctx, userId, runId);
    const dates = run.state === 'cancelled' ? [] : [run];
    if (series && reach === 'later') {
      await ctx.db.updateTable('runSeries').set({ ended: true }).where('id', '=', series.id).execute();
      dates.push(...(await laterDates(ctx, run)));
    }

    for (const date of dates) {
      requireUpcoming(ctx, date);
      await ctx.db
        .updateTable('runs')
        .set({ state: 'cancelled', cancelReason: reason || null, cancelledAt: ctx.clock.now() })
        .where('id', '=', date.id)
        .execute();
      await planReminders(ctx, { runId: date.id });
      await noticeRunChange(ctx, userId, date.id, 'cancelled');
      await announceRun(ctx, date);
    }
    if (series) await extendSeries(ctx, series.id);
    return readRun(ctx, userId, runId);
  });
}
