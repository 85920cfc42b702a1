import { type Message, type NewMessage, photoPath } from '@chatpace/contract';
import type { Context } from '../../core/context';
import { notFound, Refusal } from '../../core/refusal';
import { messagesSeenBy, requireReader, requireWritable } from '../access/conversations';
import { requireUploader } from '../access/photos';
import { requireRaceViewer } from '../access/races';
import { findGif } from './gifs';
import { BLANK, reactionsColumn, toMessage } from './toMessage';
import type { Unwritten } from './writeMessages';

function required(draft: NewMessage, field: 'body' | 'photoId' | 'gifId' | 'refId') {
  const value = draft[field];
  if (!value) throw new Refusal('invalid', { [field]: `Needed in a ${draft.kind} message` });
  return value;
}

async function contentOf(ctx: Context, senderId: string, draft: NewMessage): Promise<Partial<Unwritten>> {
  switch (draft.kind) {
    case 'text':
      return { body: required(draft, 'body'), mentions: draft.mentions };
    case 'photo': {
      const photoId = required(draft, 'photoId');
      const { width, height } = await requireUploader(ctx, senderId, photoId);
      return {
        body: draft.body,
        mentions: draft.mentions,
        mediaUrl: photoPath(photoId),
        mediaWidth: width,
        mediaHeight: height,
      };
    }
    case 'gif': {
      const gif = findGif(required(draft, 'gifId'));
      if (!gif) throw notFound();
      return { body: gif.title, mediaUrl: gif.url, mediaWidth: gif.width, mediaHeight: gif.height };
    }
    case 'raceCard': {
      const refId = required(draft, 'refId');
      if ((await requireReader(ctx, senderId, draft.conversationId)).type !== 'dm') throw new Refusal('not_allowed');
      await requireRaceViewer(ctx, senderId, refId);
      return { refId };
    }
  }
}

/** Sends a message through `write`. A resend answers with the message as it stands, and writes nothing. */
export async function sendMessage(
  ctx: Context,
  senderId: string,
  draft: NewMessage,
  write: (message: Unwritten) => Promise<Message | undefined>,
) {
  const { id, conversationId, kind, replyToId = null } = draft;
  let refusal: Refusal | undefined;
  try {
    const written = await write({
      id,
      conversationId,
      senderId,
      kind,
      ...BLANK,
      replyToId,
      ...(await contentOf(ctx, senderId, draft)),
    });
    if (written) return written;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    refusal = error;
  }

  const earlier = await messagesSeenBy(ctx.db, senderId)
    .selectAll()
    .select(reactionsColumn)
    .where('id', '=', id)
    .executeTakeFirst();
  if (earlier?.senderId === senderId && earlier.conversationId === conversationId) return toMessage(earlier);
  requireWritable(await requireReader(ctx, senderId, conversationId));
  throw refusal ?? new Refusal('id_taken');
}
