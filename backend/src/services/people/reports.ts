import { randomUUID } from 'node:crypto';
import { HOUR_MS, type NewReport } from '@chatpace/contract';
import { atomically, type Context } from '../../core/context';
import { type Job, queueJobs } from '../../core/jobs';
import { notFound } from '../../core/refusal';
import { supportAddress } from '../../core/settings';
import { requireAcquaintance } from '../access/people';
import { readMessage } from '../chat/readMessages';
import { throttle } from '../throttle';

const REPORTS = { max: 20, perMs: HOUR_MS };

export const mailReportJob: Job<{ id: string }> = {
  name: 'mailReport',
  maxAttempts: 25,
  async run({ db, mail, settings }, { id }) {
    const report = await db
      .selectFrom('reports')
      .innerJoin('users as reported', 'reported.id', 'reportedId')
      .leftJoin('users as reporter', 'reporter.id', 'reporterId')
      .select([
        'reportedId',
        'reporterId',
        'messageId',
        'messageText',
        'reason',
        'reported.displayName as about',
        'reporter.displayName as by',
      ])
      .where('reports.id', '=', id)
      .executeTakeFirst();
    if (!report) return;
    const paragraphs = [
      `About: ${report.about} (${report.reportedId})`,
      `From: ${report.reporterId ? `${report.by} (${report.reporterId})` : 'a deleted account'}`,
      `Reason:\n${report.reason}`,
      report.messageId && `Message ${report.messageId}:\n${report.messageText}`,
    ];
    await mail.send({
      to: supportAddress(settings),
      subject: `Chatpace report ${id}`,
      text: paragraphs.filter(Boolean).join('\n\n'),
    });
  },
};

/** A reported message is copied, so that editing or deleting it afterwards hides nothing from support. */
export async function fileReport(
  outer: Context,
  reporterId: string,
  { id = randomUUID(), userId, messageId, reason }: NewReport,
) {
  await throttle(outer, `report:${reporterId}`, REPORTS);
  return atomically(outer, async (ctx) => {
    await requireAcquaintance(ctx, reporterId, userId);
    const message = messageId ? await readMessage(ctx, reporterId, messageId) : null;
    if (message && message.senderId !== userId) throw notFound();

    const messageText = message && [message.body, message.mediaUrl, message.refId].filter(Boolean).join('\n');
    const added = await ctx.db
      .insertInto('reports')
      .values({ id, reporterId, reportedId: userId, messageId, messageText, reason, createdAt: ctx.clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .execute();
    await queueJobs(ctx, mailReportJob, added);
    return { id };
  });
}
