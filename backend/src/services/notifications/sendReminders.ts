import { atomically, type Context } from '../../core/context';
import { type Job, queueJobs } from '../../core/jobs';
import { dayIn } from '../../core/zones';
import { reminderTime } from './planReminders';
import { type Attendance, runToTellOf } from './runAttendee';
import { sendPush } from './sendPush';

export const pushReminderJob: Job<Attendance> = {
  name: 'pushReminder',
  maxAttempts: 8,
  async run(ctx, attendance) {
    const now = ctx.clock.now();
    const run = await runToTellOf(ctx, attendance, 'notifyReminders');
    if (run?.state !== 'upcoming' || run.startsAt <= now || reminderTime(run.startsAt, run.userZone) > now) return;
    const day = dayIn(run.startsAt, run.userZone) === dayIn(now, run.userZone) ? 'Today' : 'Tomorrow';
    await sendPush(ctx, attendance.userId, { title: `${day}: ${run.title}`, body: run.whenAndWhere, data: run.data });
  },
};

/** Marking a reminder and queueing its push are one transaction, so only one process ever takes it. */
export async function sendDueReminders(outer: Context) {
  if (!outer.push) return;
  await atomically(outer, async (ctx) => {
    const now = ctx.clock.now();
    const due = await ctx.db
      .updateTable('reminders')
      .set({ sentAt: now })
      .where('sentAt', 'is', null)
      .where('sendAt', '<=', now)
      .returning(['runId', 'userId'])
      .execute();
    await queueJobs(ctx, pushReminderJob, due);
  });
}
