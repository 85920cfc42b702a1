import { z } from 'zod';
import { Id, Instant, prose } from './fields';
import { LIMITS } from './limits';

export const MessageKind = z.enum(['text', 'photo', 'gif', 'runCard', 'raceCard']);
export type MessageKind = z.infer<typeof MessageKind>;

export const MessageBody = prose(LIMITS.messageBody);

export const Reaction = z.object({ userId: Id, emoji: z.string() });
export type Reaction = z.infer<typeof Reaction>;

export const Message = z.object({
  /** Made by the sender, so that a resend is recognised. */
  id: Id,
  conversationId: Id,
  /** The conversation's counter when the message was written. It fixes the order. */
  seq: z.int(),
  /** The conversation's counter at the last edit, delete or reaction. */
  rev: z.int(),
  /** Null once the account is deleted. */
  senderId: Id.nullable(),
  kind: MessageKind,
  /** A mention stands in it as `<@user id>`. */
  body: z.string(),
  /** A card's run or race. */
  refId: Id.nullable(),
  replyToId: Id.nullable(),
  /** A path on the server. */
  mediaUrl: z.string().nullable(),
  mediaWidth: z.int().nullable(),
  mediaHeight: z.int().nullable(),
  mentions: z.array(Id),
  /** Oldest first. */
  reactions: z.array(Reaction),
  createdAt: Instant,
  editedAt: Instant.nullable(),
  deletedAt: Instant.nullable(),
});
export type Message = z.infer<typeof Message>;

export const Mentions = z.array(Id).max(LIMITS.mentions).default([]);

/** Text needs a `body`, a photo a `photoId`, a GIF a `gifId`, and a race card (direct messages only) a `refId`. */
export const NewMessage = z.object({
  id: Id,
  conversationId: Id,
  kind: MessageKind.exclude(['runCard']).default('text'),
  body: MessageBody.default(''),
  mentions: Mentions,
  replyToId: Id.optional(),
  photoId: Id.optional(),
  gifId: z.string().max(40).optional(),
  refId: Id.optional(),
});
export type NewMessage = z.infer<typeof NewMessage>;
