import { type Invite, MINUTE_MS, readInvite } from '@chatpace/contract';
import { atomically, type Context } from '../../core/context';
import { Refusal } from '../../core/refusal';
import { announceToCrew } from '../announce';
import { introducePresence } from '../chat/presence';
import { markRead } from '../chat/signals';
import { throttle } from '../throttle';
import { readCrew } from './readCrews';

const JOINS = { max: 30, perMs: 10 * MINUTE_MS };

/** A slug leads to a crew only while that crew is public. */
export function crewInvitedTo({ db }: Context, invite: Invite) {
  const crews = db.selectFrom('crews');
  if ('slug' in invite) return crews.where('slug', '=', invite.slug).where('visibility', '=', 'public');
  const read = readInvite(invite.inviteCode);
  return crews.where('inviteCode', '=', read && 'inviteCode' in read ? read.inviteCode : '');
}

export async function joinCrew(outer: Context, userId: string, invite: Invite) {
  await throttle(outer, `join:${userId}`, JOINS);
  return atomically(outer, async (ctx) => {
    const { id: crewId, publicSince } = await crewInvitedTo(ctx, invite)
      .select(['id', 'publicSince'])
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => new Refusal('dead_invite'));
    const former = await ctx.db
      .deleteFrom('formerMembers')
      .where((eb) => eb.and({ crewId, userId }))
      .returning('barred')
      .executeTakeFirst();
    if (former?.barred) throw new Refusal('removed_from_crew');

    const isNew = await ctx.db
      .insertInto('memberships')
      .values({ crewId, userId, visibleFrom: publicSince, joinedAt: ctx.clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returning('userId')
      .executeTakeFirst();
    // An invite opens the whole history, also to someone who first came by the page.
    if ('inviteCode' in invite)
      await ctx.db
        .updateTable('memberships')
        .set({ visibleFrom: null })
        .where((eb) => eb.and({ crewId, userId }))
        .execute();

    await announceToCrew(ctx, crewId, { type: 'crew.changed', crewId });
    if (isNew) {
      await markRead(ctx, userId, crewId);
      await introducePresence(ctx, userId);
    }
    return readCrew(ctx, userId, crewId);
  });
}
