import { type Message, spellMentions } from '@chatpace/contract';
import type { Context } from '../../core/context';
import { anyOf } from '../../db/expressions';

/**
 * The names behind these messages, for writing them as plain text. A mention gives a name only if that person is
 * in the conversation, so a made-up one reveals nobody.
 */
export async function namesIn({ db }: Context, messages: Pick<Message, 'conversationId' | 'senderId' | 'mentions'>[]) {
  const senderIds = [...new Set(messages.flatMap((message) => message.senderId ?? []))];
  const senders = await db
    .selectFrom('users')
    .select(['id', 'displayName'])
    .where('id', '=', anyOf(senderIds))
    .execute();
  const names = new Map<string | null, string | null>(
    senders.map((sender) => [sender.id, sender.displayName ?? 'New member']),
  );

  const mentioning = messages.filter((message) => message.mentions.length > 0);
  if (mentioning.length > 0) {
    const mentioned = await db
      .selectFrom('conversationMembers')
      .innerJoin('users', 'users.id', 'userId')
      .select(['conversationId', 'userId', 'displayName'])
      .where('conversationId', '=', anyOf(mentioning.map((message) => message.conversationId)))
      .where('userId', '=', anyOf(mentioning.flatMap((message) => message.mentions)))
      .execute();
    for (const { conversationId, userId, displayName } of mentioned) names.set(conversationId + userId, displayName);
  }

  return {
    of: (senderId: string | null) => names.get(senderId) ?? 'Deleted user',
    spell: ({ conversationId, body }: Pick<Message, 'conversationId' | 'body'>) =>
      spellMentions(body, (userId) => names.get(conversationId + userId) ?? 'someone'),
  };
}
