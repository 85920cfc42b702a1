import { GOING, RUN_LASTS_MS, runPath } from '@chatpace/contract';
import type { Context } from '../../core/context';
import { type Job, queueJobs } from '../../core/jobs';
import { type Attendance, runToTellOf } from './runAttendee';
import { sendPush } from './sendPush';

type Notice = Attendance & { change: 'moved' | 'cancelled' };

async function compose(ctx: Context, notice: Notice) {
  const run = await runToTellOf(ctx, notice, 'notifyRunChanges');
  if (!run || run.startsAt.getTime() + RUN_LASTS_MS <= ctx.clock.now().getTime()) return null;
  if (notice.change === 'cancelled') {
    return { ...run, title: `Cancelled: ${run.title}`, body: [run.when, run.cancelReason].filter(Boolean).join(' · ') };
  }
  return run.state === 'upcoming' ? { ...run, title: `Moved: ${run.title}`, body: `Now ${run.whenAndWhere}` } : null;
}

export const pushRunNoticeJob: Job<Notice> = {
  name: 'pushRunNotice',
  maxAttempts: 8,
  async run(ctx, notice) {
    const push = await compose(ctx, notice);
    if (push) await sendPush(ctx, notice.userId, push);
  },
};

export const mailRunNoticeJob: Job<Notice> = {
  name: 'mailRunNotice',
  maxAttempts: 8,
  async run(ctx, notice) {
    const mail = await compose(ctx, notice);
    if (!mail) return;
    const link = ctx.settings.PUBLIC_URL + runPath(notice.runId);
    const why = `You answered In or Considering in ${mail.crewName}. To stop these, turn off "Run changes" in your Chatpace profile.`;
    await ctx.mail.send({
      to: mail.email,
      subject: mail.title,
      text: `${mail.title}\n${mail.body}\n\n${link}\n\n${why}\n`,
    });
  },
};

/** Tells everyone who is going, but for the one who made the change. */
export async function noticeRunChange(ctx: Context, actorId: string, runId: string, change: Notice['change']) {
  const going = await ctx.db
    .selectFrom('rsvps')
    .select('userId')
    .where('runId', '=', runId)
    .where('status', 'in', GOING)
    .where('userId', '<>', actorId)
    .execute();
  const notices = going.map(({ userId }) => ({ runId, userId, change }));
  if (ctx.push) await queueJobs(ctx, pushRunNoticeJob, notices);
  await queueJobs(ctx, mailRunNoticeJob, notices);
}
