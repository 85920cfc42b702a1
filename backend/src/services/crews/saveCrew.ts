import { randomInt, randomUUID } from 'node:crypto';
import { type CrewChanges, DAY_MS, INVITE_ALPHABET, INVITE_LENGTH, type NewCrew } from '@chatpace/contract';
import { atomically, type Context } from '../../core/context';
import { Refusal } from '../../core/refusal';
import { isDatabaseFault } from '../../db/faults';
import { requireMember, requireOwner } from '../access/crews';
import { readMe } from '../accounts/readMe';
import { announceToCrew } from '../announce';
import { reanchorSeries } from '../runs/series';
import { throttle } from '../throttle';
import { readCrew } from './readCrews';
import { freeSlug } from './slugs';

const NEW_CREWS = { max: 100, perMs: DAY_MS };

const newInviteCode = () =>
  Array.from({ length: INVITE_LENGTH }, () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)]).join('');

export function updateCrew(
  outer: Context,
  userId: string,
  crewId: string,
  changes: CrewChanges & { inviteCode?: string },
) {
  return atomically(outer, async (ctx) => {
    await requireOwner(ctx, userId, crewId);
    const crew = await ctx.db.selectFrom('crews').selectAll().where('id', '=', crewId).executeTakeFirstOrThrow();
    if (changes.ownerId) await requireMember(ctx, changes.ownerId, crewId);
    if (changes.timeZone && changes.timeZone !== crew.timeZone) await reanchorSeries(ctx, crewId, crew.timeZone);

    const isPublic = (changes.visibility ?? crew.visibility) === 'public';
    const publicSince = isPublic ? (crew.publicSince ?? ctx.clock.now()) : null;
    const slug =
      changes.slug ?? crew.slug ?? (isPublic ? await freeSlug(ctx, crewId, changes.name ?? crew.name) : null);
    try {
      await ctx.db
        .updateTable('crews')
        .set({ ...changes, publicSince, slug })
        .where('id', '=', crewId)
        .execute();
    } catch (error) {
      throw isDatabaseFault(error, 'duplicate', 'crews_slug_key') ? new Refusal('slug_taken') : error;
    }
    await announceToCrew(ctx, crewId, { type: 'crew.changed', crewId });
    return readCrew(ctx, userId, crewId);
  });
}

export const renewInvite = (ctx: Context, userId: string, crewId: string) =>
  updateCrew(ctx, userId, crewId, { inviteCode: newInviteCode() });

/** A crew starts private, and takes its creator's choices by the same rules as any later change. */
export async function createCrew(outer: Context, userId: string, { id = randomUUID(), ...choices }: NewCrew) {
  await throttle(outer, `new-crew:${userId}`, NEW_CREWS);
  return atomically(outer, async (ctx) => {
    const { timeZone } = await readMe(ctx, userId);
    const now = ctx.clock.now();
    const added = await ctx.db
      .insertInto('crews')
      .values({
        id,
        name: choices.name,
        visibility: 'private',
        timeZone,
        ownerId: userId,
        inviteCode: newInviteCode(),
        createdAt: now,
      })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!added) return readCrew(ctx, userId, id);

    await ctx.db.insertInto('memberships').values({ crewId: id, userId, joinedAt: now }).execute();
    await ctx.db.insertInto('conversations').values({ id, type: 'crew', crewId: id }).execute();
    return updateCrew(ctx, userId, id, choices);
  });
}
