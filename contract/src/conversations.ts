import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { ById, Id, Instant } from './fields';
import { Message } from './messages';

export const ConversationType = z.enum(['crew', 'runThread', 'dm']);
export type ConversationType = z.infer<typeof ConversationType>;

export const Conversation = z.object({
  id: Id,
  type: ConversationType,
  crewId: Id.nullable(),
  runId: Id.nullable(),
  /** Direct messages only. A deleted account is left out. */
  memberIds: z.array(Id),
  /** False for direct messages with no shared crew, or with a block. */
  writable: z.boolean(),
  rev: z.int(),
  readSeq: z.int(),
  unreadCount: z.int(),
  lastMessage: Message.nullable(),
});
export type Conversation = z.infer<typeof Conversation>;

/** Messages in `seq` order, with every change up to `rev`. Those before `visibleFrom` are hidden from this reader. */
const Messages = z.object({
  messages: z.array(Message),
  rev: z.int(),
  crewId: Id.nullable(),
  visibleFrom: Instant.nullable(),
  readSeq: z.int(),
});

export const MessagePage = Messages.extend({ hasOlder: z.boolean() });
export type MessagePage = z.infer<typeof MessagePage>;

/** Every message changed above the cursor, up to `rev`. With `tooFar` it holds none: start from the newest page. */
export const CatchUp = Messages.extend({ tooFar: z.boolean() });
export type CatchUp = z.infer<typeof CatchUp>;

const Counter = z.coerce.number<number>().pipe(z.int32().min(0));

export const conversationRoutes = {
  listConversations: {
    method: 'GET',
    path: '/conversations',
    summary: 'Your crew chats and direct messages, with unread counts',
    answer: z.array(Conversation),
  },
  openDm: {
    method: 'POST',
    path: '/conversations',
    summary: 'Find or start your direct messages with someone',
    body: z.object({ userId: Id }),
    answer: Conversation,
  },
  getConversation: {
    method: 'GET',
    path: '/conversations/:id',
    summary: 'One conversation',
    params: ById,
    answer: Conversation,
  },
  listMessages: {
    method: 'GET',
    path: '/conversations/:id/messages',
    summary: 'The newest page of messages, or the page below a seq',
    params: ById,
    query: z.object({ before: Counter.optional() }),
    answer: MessagePage,
  },
  catchUp: {
    method: 'GET',
    path: '/conversations/:id/changes',
    summary: 'Messages written or changed above a rev',
    params: ById,
    query: z.object({ after: Counter }),
    answer: CatchUp,
  },
  listPhotos: {
    method: 'GET',
    path: '/conversations/:id/photos',
    summary: 'A page of a conversation’s photo messages',
    params: ById,
    query: z.object({ before: Counter.optional() }),
    answer: MessagePage,
  },
  getMessage: {
    method: 'GET',
    path: '/messages/:id',
    summary: 'One message, for a quote',
    params: ById,
    answer: Message,
  },
} as const satisfies Endpoints;
