import { randomUUID } from 'node:crypto';
import { type Conversation, LIMITS } from '@chatpace/contract';
import { sql } from 'kysely';
import { atomically, type Context } from '../../core/context';
import { notFound, Refusal } from '../../core/refusal';
import { anyOf } from '../../db/expressions';
import { inView, requireWritable } from '../access/conversations';
import { requireAcquaintance } from '../access/people';
import { announce } from '../announce';
import { reactionsColumn, toMessage } from './toMessage';

async function describe({ db }: Context, userId: string, ids: string[]): Promise<Conversation[]> {
  const readSeq = sql<number>`coalesce(read_markers.seq, 0)`;
  // Hidden messages are the oldest, so they are dropped after the limit, and never walked through.
  const newest = (count: number, which = sql`true`) => sql`(
    select id, created_at from messages where conversation_id = conversations.id and ${which}
    order by seq desc limit ${count}
  ) messages where ${inView}`;
  const unread = sql`messages.seq > ${readSeq} and sender_id is distinct from ${userId} and deleted_at is null`;
  const rows = await db
    .selectFrom('conversationMembers')
    .innerJoin('conversations', 'conversations.id', 'conversationMembers.conversationId')
    .leftJoin('readMarkers', (join) =>
      join.onRef('readMarkers.conversationId', '=', 'conversations.id').on('readMarkers.userId', '=', userId),
    )
    .selectAll('conversations')
    .select([
      'writable',
      readSeq.as('readSeq'),
      sql<string[]>`array(select user_id from dm_sides where conversation_id = conversations.id order by user_id)`.as(
        'memberIds',
      ),
      sql<string | null>`(select id from ${newest(1)})`.as('lastId'),
      sql<number>`(select count(*) from ${newest(LIMITS.unread, unread)})`.as('unreadCount'),
    ])
    .where('conversationMembers.userId', '=', userId)
    .where('conversationMembers.conversationId', '=', anyOf(ids))
    .orderBy('conversations.id')
    .execute();

  const lastIds = rows.flatMap((row) => row.lastId ?? []);
  const last = await db
    .selectFrom('messages')
    .selectAll()
    .select(reactionsColumn)
    .where('id', '=', anyOf(lastIds))
    .execute();
  const lastById = new Map<string | null, (typeof last)[number]>(last.map((message) => [message.id, message]));
  return rows.map(({ lastId, ...row }) => {
    const message = lastById.get(lastId);
    return { ...row, lastMessage: message ? toMessage(message) : null };
  });
}

export async function listConversations(ctx: Context, userId: string) {
  const rows = await ctx.db
    .selectFrom('memberships')
    .select('crewId as id')
    .where('userId', '=', userId)
    .unionAll(ctx.db.selectFrom('dmSides').select('conversationId as id').where('userId', '=', userId))
    .execute();
  return describe(
    ctx,
    userId,
    rows.map((row) => row.id),
  );
}

export async function readConversation(ctx: Context, userId: string, conversationId: string) {
  const [conversation] = await describe(ctx, userId, [conversationId]);
  if (!conversation) throw notFound();
  return conversation;
}

export function openDm(outer: Context, userId: string, peerId: string) {
  return atomically(outer, async (ctx) => {
    if (peerId === userId) throw new Refusal('read_only');
    await requireAcquaintance(ctx, userId, peerId);
    // Two people who write to each other at the same moment get one conversation.
    await sql`select pg_advisory_xact_lock(hashtext(${[userId, peerId].sort().join()}))`.execute(ctx.db);
    const known = await ctx.db
      .selectFrom('dmSides')
      .select('conversationId')
      .where((eb) => eb.and({ userId, peerId }))
      .executeTakeFirst();
    if (known) return readConversation(ctx, userId, known.conversationId);

    const conversationId = randomUUID();
    await ctx.db.insertInto('conversations').values({ id: conversationId, type: 'dm' }).execute();
    await ctx.db
      .insertInto('dmSides')
      .values([
        { conversationId, userId, peerId },
        { conversationId, userId: peerId, peerId: userId },
      ])
      .execute();
    const conversation = await readConversation(ctx, userId, conversationId);
    requireWritable(conversation);
    await announce(ctx, [userId, peerId], { type: 'conversation.changed', conversationId });
    return conversation;
  });
}
