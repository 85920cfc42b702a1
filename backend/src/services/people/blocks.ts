import { atomically, type Context } from '../../core/context';
import { Refusal } from '../../core/refusal';
import { requireAcquaintance } from '../access/people';
import { announce } from '../announce';
import { toPerson } from './readPeople';

export async function listBlocks({ db }: Context, userId: string) {
  const rows = await db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blockedId')
    .select(['id', 'displayName', 'avatarId'])
    .where('userId', '=', userId)
    .orderBy('displayName')
    .execute();
  return rows.map(toPerson);
}

export function setBlock(outer: Context, userId: string, blockedId: string, on: boolean) {
  return atomically(outer, async (ctx) => {
    const { db } = ctx;
    if (on) {
      if (userId === blockedId) throw new Refusal('not_allowed');
      await requireAcquaintance(ctx, userId, blockedId);
      await db
        .insertInto('blocks')
        .values({ userId, blockedId })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    } else {
      await db
        .deleteFrom('blocks')
        .where((eb) => eb.and({ userId, blockedId }))
        .execute();
    }

    await announce(ctx, [userId], { type: 'me.changed' });
    const dm = await db
      .selectFrom('dmSides')
      .select('conversationId')
      .where((eb) => eb.and({ userId, peerId: blockedId }))
      .executeTakeFirst();
    if (dm) await announce(ctx, [userId, blockedId], { type: 'conversation.changed', ...dm });
  });
}
