import { type Conversation, LIMITS, type Message } from '@chatpace/contract';
import { changing } from '../utils/lists';
import type { AccountParts } from './accountParts';
import { refreshRun } from './runEvents';

function withMessage(conversation: Conversation, message: Message, userId: string): Conversation {
  const isUnread = message.rev === message.seq && message.senderId !== userId && message.seq > conversation.readSeq;
  return {
    ...conversation,
    rev: message.rev,
    unreadCount: Math.min(conversation.unreadCount + Number(isUnread), LIMITS.unread),
    lastMessage: message.seq >= (conversation.lastMessage?.seq ?? 0) ? message : conversation.lastMessage,
  };
}

/** A conversation that isn't listed is a thread, or is new. Any list that is on its way could hold a new one. */
function refreshUnlisted(parts: AccountParts, id: string) {
  const { cache, queries, timelines } = parts;
  const crewIds = cache.peek(queries.crews)?.map((crew) => crew.id) ?? [];
  const holdsRun = (crewId: string) =>
    cache.peek(queries.run(crewId, id)) ?? cache.peek(queries.board(crewId))?.some((run) => run.id === id);
  const crewId = timelines.get(id)?.crewId ?? crewIds.find(holdsRun);
  if (crewId && crewId !== id) return refreshRun(parts, crewId, id);

  cache.refresh(queries.conversations.queryKey);
  for (const each of crewIds) refreshRun(parts, each, id);
}

/** Takes in a new or changed message, from an event or as the answer to a write. */
export function applyMessage(parts: AccountParts, message: Message) {
  const { cache, queries, timelines, liveness, userId } = parts;
  const id = message.conversationId;
  timelines.receive(message);
  cache.patch(queries.message(message.id), (quoted) => (quoted.rev > message.rev ? quoted : message));
  if (message.kind === 'photo') cache.refresh(queries.photos(id).queryKey);
  if (message.senderId && message.rev === message.seq) liveness.setTyping(id, message.senderId, false);

  const listed = cache.peek(queries.conversations)?.find((conversation) => conversation.id === id);
  if (!listed) {
    refreshUnlisted(parts, id);
  } else if (message.rev === listed.rev + 1 && !message.deletedAt) {
    cache.patch(queries.conversations, (all) =>
      changing(all, id, (conversation) => withMessage(conversation, message, userId)),
    );
  } else if (message.rev > listed.rev) {
    cache.refresh(queries.conversations.queryKey);
  }
}

export function withRead(conversation: Conversation, seq: number): Conversation {
  if (seq <= conversation.readSeq) return conversation;
  return {
    ...conversation,
    readSeq: seq,
    unreadCount: seq >= (conversation.lastMessage?.seq ?? 0) ? 0 : conversation.unreadCount,
  };
}

export function applyRead({ cache, queries, timelines }: AccountParts, id: string, seq: number) {
  timelines.markRead(id, seq);
  cache.patch(queries.conversations, (all) => changing(all, id, (conversation) => withRead(conversation, seq)));
  // Only the server can count what is left of a chat that was read in part.
  if (cache.peek(queries.conversations)?.some((each) => each.id === id && each.unreadCount > 0))
    cache.refresh(queries.conversations.queryKey);
}
