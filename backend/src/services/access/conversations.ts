import { sql } from 'kysely';
import type { Context } from '../../core/context';
import { notFound, Refusal } from '../../core/refusal';
import type { Database } from '../../db/connect';

/** A user's place in a conversation, with its counter as it stands. */
export function requireReader({ db }: Context, userId: string, conversationId: string) {
  return db
    .selectFrom('conversationMembers')
    .innerJoin('conversations', 'conversations.id', 'conversationId')
    .select(['type', 'crewId', 'rev', 'visibleFrom', 'writable'])
    .where('conversationId', '=', conversationId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(notFound);
}

export function requireWritable({ writable }: { writable: boolean }) {
  if (!writable) throw new Refusal('read_only');
}

/** Whether the `messages` row in scope is new enough for the `conversation_members` row in scope. */
export const inView = sql<boolean>`messages.created_at >= coalesce(conversation_members.visible_from, '-infinity')`;

/** Everyone who may see the `messages` row in scope. */
export const messageReaders = sql<string[]>`array(
  select user_id from conversation_members where conversation_id = messages.conversation_id and ${inView}
)`;

/** For finding a few messages by id or photo. A page of one conversation starts from `requireReader`. */
export const messagesSeenBy = (db: Database, userId: string) =>
  db.selectFrom('messages').where(sql<boolean>`exists (
    select from conversation_members
    where conversation_id = messages.conversation_id and user_id = ${userId} and ${inView}
    offset 0
  )`);
