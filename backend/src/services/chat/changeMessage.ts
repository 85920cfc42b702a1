import type { Message } from '@chatpace/contract';
import type { Updateable } from 'kysely';
import { atomically, type Context } from '../../core/context';
import { notFound, Refusal } from '../../core/refusal';
import type { Tables } from '../../db/tables';
import { requireReader, requireWritable } from '../access/conversations';
import { requireCreatorOrOwner, requireMember } from '../access/crews';
import { announceMessage, type MessageEventType } from '../announce';
import { releasePhotos } from '../photos/releasePhotos';
import { readMessage } from './readMessages';
import { BLANK } from './toMessage';

const ONE_EMOJI = new RegExp('^(\\p{RGI_Emoji}|\\p{Extended_Pictographic}\\uFE0F?)$', 'v');
const REACTIONS_PER_PERSON = 20;

/** Gives the columns to change, or null if the message already is as asked. */
type Change = (
  ctx: Context,
  message: Message,
  place: { crewId: string | null; writable: boolean; nextRev: number },
) => Promise<Updateable<Tables['messages']> | null> | Updateable<Tables['messages']> | null;

function changeMessage(outer: Context, userId: string, messageId: string, type: MessageEventType, change: Change) {
  return atomically(outer, async (ctx) => {
    const { conversationId } = await readMessage(ctx, userId, messageId);
    await ctx.db
      .selectFrom('conversations')
      .select('id')
      .where('id', '=', conversationId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(notFound);
    const place = await requireReader(ctx, userId, conversationId);
    const message = await readMessage(ctx, userId, messageId);

    const rev = place.rev + 1;
    const columns = await change(ctx, message, { ...place, nextRev: rev });
    if (!columns) return message;

    await ctx.db.updateTable('conversations').set({ rev }).where('id', '=', conversationId).execute();
    await ctx.db
      .updateTable('messages')
      .set({ ...columns, rev })
      .where('id', '=', messageId)
      .execute();
    await announceMessage(ctx, messageId, type);
    return readMessage(ctx, userId, messageId);
  });
}

export const editMessage = (
  outer: Context,
  userId: string,
  { messageId, body, mentions }: { messageId: string; body: string; mentions: string[] },
) =>
  changeMessage(outer, userId, messageId, 'message.updated', (ctx, message, place) => {
    if (message.senderId !== userId || message.kind !== 'text') throw new Refusal('not_allowed');
    if (message.deletedAt) throw new Refusal('message_deleted');
    requireWritable(place);
    return message.body === body ? null : { body, mentions, editedAt: ctx.clock.now() };
  });

export const deleteMessage = (outer: Context, userId: string, messageId: string) =>
  changeMessage(outer, userId, messageId, 'message.updated', async (ctx, message, { crewId }) => {
    if (crewId) requireCreatorOrOwner(await requireMember(ctx, userId, crewId), message.senderId);
    else if (message.senderId !== userId) throw new Refusal('not_allowed');
    if (message.deletedAt) return null;

    await ctx.db.deleteFrom('reactions').where('messageId', '=', messageId).execute();
    await releasePhotos(ctx, [message]);
    return { ...BLANK, deletedAt: ctx.clock.now() };
  });

export const setReaction = (
  outer: Context,
  userId: string,
  { messageId, emoji, on }: { messageId: string; emoji: string; on: boolean },
) =>
  changeMessage(outer, userId, messageId, 'reaction', async ({ db }, message, place) => {
    if (!ONE_EMOJI.test(emoji)) throw new Refusal('invalid', { emoji: 'Must be one emoji' });
    if (message.deletedAt) throw new Refusal('message_deleted');
    requireWritable(place);

    const mine = message.reactions.filter((reaction) => reaction.userId === userId);
    if (mine.some((reaction) => reaction.emoji === emoji) === on) return null;
    if (on && mine.length >= REACTIONS_PER_PERSON) throw new Refusal('too_many_reactions');

    if (on) await db.insertInto('reactions').values({ messageId, userId, emoji, rev: place.nextRev }).execute();
    else
      await db
        .deleteFrom('reactions')
        .where((eb) => eb.and({ messageId, userId, emoji }))
        .execute();
    return {};
  });
