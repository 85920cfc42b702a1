import type { Context } from '../../core/context';
import { requireReader, requireWritable } from '../access/conversations';
import { announce } from '../announce';

/** A read marker only moves forward, and never past what has been written. */
export async function markRead(ctx: Context, userId: string, conversationId: string, upTo = Infinity) {
  const seq = Math.min(upTo, (await requireReader(ctx, userId, conversationId)).rev);
  const marker = await ctx.db
    .insertInto('readMarkers')
    .values({ conversationId, userId, seq })
    .onConflict((conflict) =>
      conflict
        .columns(['conversationId', 'userId'])
        .doUpdateSet((eb) => ({ seq: eb.fn('greatest', ['readMarkers.seq', 'excluded.seq']) })),
    )
    .returning('seq')
    .executeTakeFirstOrThrow();
  await announce(ctx, [userId], { type: 'read', conversationId, seq: marker.seq });
}

export async function showTyping(ctx: Context, userId: string, conversationId: string) {
  requireWritable(await requireReader(ctx, userId, conversationId));
  const others = await ctx.db
    .selectFrom('conversationMembers')
    .select('userId')
    .where('conversationId', '=', conversationId)
    .where('userId', '<>', userId)
    .execute();
  await announce(
    ctx,
    others.map((other) => other.userId),
    { type: 'typing', conversationId, userId },
  );
}
