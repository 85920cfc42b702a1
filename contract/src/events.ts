import { z } from 'zod';
import { Id, line } from './fields';
import { Mentions, Message, MessageBody, NewMessage } from './messages';
import { Person } from './people';
import { Problem } from './problems';
import { Rsvp } from './runs';

/** The close code for a token that is wrong or has ended. The app signs out on it, and reconnects on any other. */
export const CLOSE_SIGNED_OUT = 4401;

/** A typing sign lasts this long, and whoever is typing repeats it at half of that. */
export const TYPING_LASTS_MS = 6000;

const frame = <T extends string, S extends z.ZodRawShape>(type: T, shape: S) =>
  z.object({ type: z.literal(type), ...shape });

/** A frame that carries a `ref` is answered by an `ack` or a `refused` with the same one. */
const ref = z.int().optional();
/** What `WRITE_KEY_HEADER` is to a request. */
const key = z.string().max(200).optional();

export const ClientEvent = z.discriminatedUnion('type', [
  frame('auth', { token: z.string().max(200) }),
  frame('ping', { ref }),
  frame('message.send', { ref, ...NewMessage.shape }),
  frame('message.edit', { ref, key, messageId: Id, body: MessageBody.min(1), mentions: Mentions }),
  frame('message.delete', { ref, messageId: Id }),
  frame('reaction.set', { ref, key, messageId: Id, emoji: line(32).min(1), on: z.boolean().default(true) }),
  frame('typing', { ref, conversationId: Id }),
  frame('read', { ref, conversationId: Id, seq: z.int32().min(0) }),
]);
export type ClientEvent = z.infer<typeof ClientEvent>;
export type ClientFrame = z.input<typeof ClientEvent>;

export const ServerEvent = z.discriminatedUnion('type', [
  /** `online` holds the user's crewmates who are connected now. */
  frame('ready', { userId: Id, online: z.array(Id) }),
  /** After a send, edit, delete or reaction, `message` is the message as it now stands. */
  frame('ack', { ref: z.int(), message: Message.optional() }),
  frame('refused', { ref, error: Problem }),
  frame('message.new', { message: Message }),
  frame('message.updated', { message: Message }),
  frame('reaction', { message: Message }),
  frame('typing', { conversationId: Id, userId: Id }),
  frame('presence', { userId: Id, online: z.boolean() }),
  /** The user's own read marker moved, on any of their devices. */
  frame('read', { conversationId: Id, seq: z.int() }),
  frame('rsvp.changed', { crewId: Id, ...Rsvp.shape }),
  frame('person.changed', { person: Person }),

  // The rest say only what is out of date. The app fetches it again, as whoever it is signed in as.
  frame('run.changed', { crewId: Id, runId: Id }),
  frame('race.changed', { raceId: Id }),
  frame('spots.changed', { crewId: Id }),
  /** Its settings or its members. */
  frame('crew.changed', { crewId: Id }),
  /** The user is no longer in it. */
  frame('crew.gone', { crewId: Id }),
  /** Direct messages were started, or became writable or read-only. */
  frame('conversation.changed', { conversationId: Id }),
  /** Their account was deleted. */
  frame('person.gone', { userId: Id }),
  /** The user's profile, mutes or blocks. */
  frame('me.changed', {}),
]);
export type ServerEvent = z.infer<typeof ServerEvent>;
