import type { Crew, Membership } from '@chatpace/contract';
import { sql } from 'kysely';
import type { Context } from '../../core/context';
import { notFound } from '../../core/refusal';
import { requireMember } from '../access/crews';

export const memberCount =
  sql<number>`(select count(*) from memberships everyone where everyone.crew_id = crews.id)`.as('memberCount');

export async function listCrews({ db }: Context, userId: string, onlyId?: string): Promise<Crew[]> {
  const query = db
    .selectFrom('crews')
    .innerJoin('memberships', 'crewId', 'crews.id')
    .select([
      'id',
      'id as conversationId',
      'name',
      'description',
      'visibility',
      'slug',
      'timeZone',
      'ownerId',
      'inviteCode',
      'createdAt',
      memberCount,
    ])
    .where('userId', '=', userId)
    .orderBy('joinedAt')
    .orderBy('id');
  const rows = await (onlyId ? query.where('id', '=', onlyId) : query).execute();
  return rows.map(({ inviteCode, createdAt, ...crew }) => ({
    ...crew,
    ...(crew.ownerId === userId && { inviteCode }),
    createdAt: createdAt.toISOString(),
  }));
}

export async function readCrew(ctx: Context, userId: string, crewId: string) {
  const [crew] = await listCrews(ctx, userId, crewId);
  if (!crew) throw notFound();
  return crew;
}

export async function listMembers(ctx: Context, userId: string, crewId: string): Promise<Membership[]> {
  const { ownerId } = await requireMember(ctx, userId, crewId);
  const rows = await ctx.db
    .selectFrom('memberships')
    .select(['userId', 'joinedAt'])
    .where('crewId', '=', crewId)
    .orderBy('joinedAt')
    .orderBy('userId')
    .execute();
  return rows.map((row) => ({
    crewId,
    userId: row.userId,
    role: row.userId === ownerId ? 'owner' : 'member',
    joinedAt: row.joinedAt.toISOString(),
  }));
}
