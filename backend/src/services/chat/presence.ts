import { sql } from 'kysely';
import { atomically, type Context } from '../../core/context';
import { anyOf } from '../../db/expressions';
import { crewmatesOf } from '../access/people';
import { announce } from '../announce';

// Leases run on the database's clock, the one that all processes share.
const NOW = sql<Date>`now()`;
const LEASE_END = sql<Date>`now() + interval '75 seconds'`;

const present = ({ db }: Context) => db.selectFrom('presence').select('presence.userId').where('expiresAt', '>', NOW);

/** Tells a user's crewmates whether any process holds a socket of theirs. Processes take turns, so the last word is true. */
function announcePresence(outer: Context, userId: string) {
  return atomically(outer, async (ctx) => {
    await sql`select pg_advisory_xact_lock(hashtext(${userId}))`.execute(ctx.db);
    const online = Boolean(await present(ctx).where('userId', '=', userId).executeTakeFirst());
    const mates = await crewmatesOf(ctx.db, userId).select('theirs.userId').execute();
    await announce(
      ctx,
      mates.map((mate) => mate.userId),
      { type: 'presence', userId, online },
    );
  });
}

/** Starts or renews the leases of users who have a socket on this process. */
export async function holdPresence(ctx: Context, processId: string, userIds: string[]) {
  const leases = await ctx.db
    .insertInto('presence')
    .columns(['userId', 'processId', 'expiresAt'])
    .expression(
      ctx.db
        .selectFrom('users')
        .select(['id', sql`${processId}::uuid`.as('process'), LEASE_END.as('end')])
        .where('id', '=', anyOf(userIds)),
    )
    .onConflict((conflict) => conflict.columns(['userId', 'processId']).doUpdateSet({ expiresAt: LEASE_END }))
    .returning(['userId', sql<boolean>`xmax = 0`.as('isNew')])
    .execute();
  for (const { userId, isNew } of leases) if (isNew) await announcePresence(ctx, userId);
}

export async function dropPresence(ctx: Context, processId: string, userId: string) {
  await ctx.db
    .deleteFrom('presence')
    .where((eb) => eb.and({ userId, processId }))
    .execute();
  await announcePresence(ctx, userId);
}

export async function sweepPresence(ctx: Context) {
  const lapsed = await ctx.db.deleteFrom('presence').where('expiresAt', '<=', NOW).returning('userId').execute();
  for (const { userId } of lapsed) await announcePresence(ctx, userId);
}

export async function onlineCrewmates(ctx: Context, userId: string) {
  const rows = await crewmatesOf(ctx.db, userId)
    .select('theirs.userId')
    .distinct()
    .where('theirs.userId', 'in', present(ctx))
    .execute();
  return rows.map((row) => row.userId);
}

/** Tells someone who joined a crew and their new crewmates which of them are online. */
export async function introducePresence(ctx: Context, userId: string) {
  await announcePresence(ctx, userId);
  for (const mateId of await onlineCrewmates(ctx, userId))
    await announce(ctx, [userId], { type: 'presence', userId: mateId, online: true });
}
