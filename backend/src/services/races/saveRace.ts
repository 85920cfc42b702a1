import { randomUUID } from 'node:crypto';
import type { NewRace, RaceChanges } from '@chatpace/contract';
import { atomically, type Context } from '../../core/context';
import { requireMember } from '../access/crews';
import { requireRaceOwner } from '../access/races';
import { postCard } from '../chat/writeMessages';
import { announceRace } from './announceRace';
import { readRace } from './readRaces';

/** A crew that is newly ticked gets the race's card, unless its chat still holds one from before. */
async function share(ctx: Context, ownerId: string, raceId: string, crewIds: string[]) {
  const before = await ctx.db.deleteFrom('raceShares').where('raceId', '=', raceId).returning('crewId').execute();
  for (const crewId of [...new Set(crewIds)].sort()) {
    await requireMember(ctx, ownerId, crewId);
    await ctx.db.insertInto('raceShares').values({ raceId, crewId }).execute();
    if (before.some((shared) => shared.crewId === crewId)) continue;

    const card = { conversationId: crewId, kind: 'raceCard', refId: raceId } as const;
    const posted = await ctx.db
      .selectFrom('messages')
      .select('id')
      .where((eb) => eb.and(card))
      .executeTakeFirst();
    if (!posted) await postCard(ctx, { ...card, senderId: ownerId });
  }
}

export function createRace(outer: Context, userId: string, { id = randomUUID(), crewIds, status, ...fields }: NewRace) {
  return atomically(outer, async (ctx) => {
    const added = await ctx.db
      .insertInto('races')
      .values({ ...fields, id, ownerId: userId, stampAnnounced: false })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    await requireRaceOwner(ctx, userId, id);
    if (added) {
      await ctx.db.insertInto('raceParticipants').values({ raceId: id, userId, status }).execute();
      await share(ctx, userId, id, crewIds);
      await announceRace(ctx, id);
    }
    return readRace(ctx, userId, id);
  });
}

export function updateRace(outer: Context, userId: string, raceId: string, { crewIds, ...fields }: RaceChanges) {
  return atomically(outer, async (ctx) => {
    await requireRaceOwner(ctx, userId, raceId);
    // Crews that are about to lose the race hear of it too.
    if (crewIds) await announceRace(ctx, raceId);
    await ctx.db
      .updateTable('races')
      .set({ ...fields, stampAnnounced: false })
      .where('id', '=', raceId)
      .execute();
    if (crewIds) await share(ctx, userId, raceId, crewIds);
    await announceRace(ctx, raceId);
    return readRace(ctx, userId, raceId);
  });
}

export function deleteRace(outer: Context, userId: string, raceId: string) {
  return atomically(outer, async (ctx) => {
    await requireRaceOwner(ctx, userId, raceId);
    await announceRace(ctx, raceId);
    await ctx.db.deleteFrom('races').where('id', '=', raceId).execute();
  });
}
