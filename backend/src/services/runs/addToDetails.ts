import { LIMITS, withAddedLine } from '@chatpace/contract';
import { atomically, type Context } from '../../core/context';
import { notFound, Refusal } from '../../core/refusal';
import { readMessage } from '../chat/readMessages';
import { namesIn } from '../people/names';
import { announceRun, holdRun } from './lifecycle';
import { readRun } from './readRuns';

export function addToDetails(outer: Context, userId: string, runId: string, messageId: string) {
  return atomically(outer, async (ctx) => {
    const { run } = await holdRun(ctx, userId, runId);
    const firstTime = await ctx.db
      .insertInto('addedDetails')
      .values({ runId, messageId })
      .onConflict((conflict) => conflict.doNothing())
      .returning('runId')
      .executeTakeFirst();

    if (firstTime) {
      const message = await readMessage(ctx, userId, messageId);
      if (message.conversationId !== runId || message.kind !== 'text') throw notFound();
      if (message.deletedAt) throw new Refusal('message_deleted');
      const names = await namesIn(ctx, [message]);
      const details = withAddedLine(run.details, names.of(message.senderId), names.spell(message));
      if (details.length > LIMITS.runDetails) throw new Refusal('details_full');
      await ctx.db.updateTable('runs').set({ details }).where('id', '=', runId).execute();
      await announceRun(ctx, run);
    }
    return readRun(ctx, userId, runId);
  });
}
