import type { Mute, MuteChoice } from '@chatpace/contract';
import { atomically, type Context } from '../../core/context';
import { requireReader } from '../access/conversations';
import { announce } from '../announce';

export async function listMutes({ db, clock }: Context, userId: string): Promise<Mute[]> {
  const rows = await db
    .selectFrom('mutes')
    .select(['conversationId', 'level', 'until'])
    .where('userId', '=', userId)
    .where((eb) => eb('until', 'is', null).or('until', '>', clock.now()))
    .orderBy('conversationId')
    .execute();
  return rows.map((row) => ({ ...row, until: row.until?.toISOString() ?? null }));
}

export function mute(outer: Context, userId: string, conversationId: string, choice: MuteChoice): Promise<Mute> {
  return atomically(outer, async (ctx) => {
    await requireReader(ctx, userId, conversationId);
    const { level } = choice;
    const until = choice.until ? new Date(choice.until) : null;
    await ctx.db
      .insertInto('mutes')
      .values({ conversationId, userId, level, until })
      .onConflict((conflict) => conflict.columns(['conversationId', 'userId']).doUpdateSet({ level, until }))
      .execute();
    await announce(ctx, [userId], { type: 'me.changed' });
    return { conversationId, level, until: until?.toISOString() ?? null };
  });
}

export function unmute(outer: Context, userId: string, conversationId: string) {
  return atomically(outer, async (ctx) => {
    await requireReader(ctx, userId, conversationId);
    await ctx.db
      .deleteFrom('mutes')
      .where((eb) => eb.and({ conversationId, userId }))
      .execute();
    await announce(ctx, [userId], { type: 'me.changed' });
  });
}
