import type { Context } from '../../core/context';
import { notFound, Refusal } from '../../core/refusal';
import { anyOf } from '../../db/expressions';

/** A member's place in a crew. */
export interface Standing {
  crewId: string;
  userId: string;
  ownerId: string;
  timeZone: string;
  visibleFrom: Date | null;
}

/**
 * To anyone but a member, a crew does not exist. In a transaction this also holds the membership,
 * so a removal waits for the write and then clears up after it.
 */
export function requireMember({ db }: Context, userId: string, crewId: string): Promise<Standing> {
  return db
    .selectFrom('memberships')
    .innerJoin('crews', 'crews.id', 'memberships.crewId')
    .select(['crewId', 'userId', 'ownerId', 'timeZone', 'visibleFrom'])
    .where('crewId', '=', crewId)
    .where('userId', '=', userId)
    .$if(db.isTransaction, (query) => query.forKeyShare('memberships'))
    .executeTakeFirstOrThrow(notFound);
}

/** Makes changes to a crew's owner, members and settings take turns. */
export async function lockCrew({ db }: Context, crewId: string) {
  await db.selectFrom('crews').select('id').where('id', '=', crewId).forNoKeyUpdate().execute();
}

export async function requireOwner(ctx: Context, userId: string, crewId: string) {
  if (ctx.db.isTransaction) await lockCrew(ctx, crewId);
  const standing = await requireMember(ctx, userId, crewId);
  if (standing.ownerId !== userId) throw new Refusal('not_allowed');
  return standing;
}

export function requireCreatorOrOwner({ userId, ownerId }: Standing, createdBy: string | null) {
  if (userId !== createdBy && userId !== ownerId) throw new Refusal('not_allowed');
}

export async function memberIdsOf({ db }: Context, crewIds: string[]) {
  const rows = await db.selectFrom('memberships').select('userId').where('crewId', '=', anyOf(crewIds)).execute();
  return rows.map((row) => row.userId);
}
