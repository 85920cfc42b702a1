import { atomically, type Context } from '../../core/context';
import { notFound, Refusal } from '../../core/refusal';
import { lockCrew, requireMember, requireOwner } from '../access/crews';
import { announce, announceToCrew } from '../announce';
import { releaseRuns } from '../runs/releaseRuns';

/** Removing oneself is leaving. Removing someone else is the owner's right, and bars them even if they left first. */
export function removeMember(outer: Context, actorId: string, crewId: string, userId: string) {
  return atomically(outer, async (ctx) => {
    const { db } = ctx;
    await lockCrew(ctx, crewId);
    const { ownerId } = await requireMember(ctx, actorId, crewId);
    const barred = actorId !== userId;
    if (barred && actorId !== ownerId) throw new Refusal('not_allowed');
    if (userId === ownerId) throw new Refusal('transfer_first');

    const wasMember = await db
      .deleteFrom('memberships')
      .where((eb) => eb.and({ crewId, userId }))
      .returning('userId')
      .executeTakeFirst();
    if (wasMember) {
      await db.insertInto('formerMembers').values({ crewId, userId, barred, leftAt: ctx.clock.now() }).execute();
    } else {
      await db
        .updateTable('formerMembers')
        .set({ barred })
        .where((eb) => eb.and({ crewId, userId }))
        .returning('userId')
        .executeTakeFirstOrThrow(notFound);
    }
    await releaseRuns(ctx, { crewId, userId, ownerId });
    const theirRaces = db.selectFrom('races').select('id').where('ownerId', '=', userId);
    await db.deleteFrom('raceShares').where('crewId', '=', crewId).where('raceId', 'in', theirRaces).execute();
    const chats = db.selectFrom('conversations').select('id').where('crewId', '=', crewId);
    await db.deleteFrom('mutes').where('userId', '=', userId).where('conversationId', 'in', chats).execute();

    await announce(ctx, [userId], { type: 'crew.gone', crewId });
    await announceToCrew(ctx, crewId, { type: 'crew.changed', crewId });
  });
}

export async function listRemovals(ctx: Context, ownerId: string, crewId: string) {
  await requireOwner(ctx, ownerId, crewId);
  const rows = await ctx.db
    .selectFrom('formerMembers')
    .select('userId')
    .where((eb) => eb.and({ crewId, barred: true }))
    .orderBy('leftAt')
    .execute();
  return rows.map((row) => row.userId);
}

export function liftRemoval(outer: Context, ownerId: string, crewId: string, userId: string) {
  return atomically(outer, async (ctx) => {
    await requireOwner(ctx, ownerId, crewId);
    await ctx.db
      .updateTable('formerMembers')
      .set({ barred: false })
      .where((eb) => eb.and({ crewId, userId }))
      .execute();
    await announce(ctx, [ownerId], { type: 'crew.changed', crewId });
  });
}
