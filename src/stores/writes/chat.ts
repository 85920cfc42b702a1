import type { ClientFrame, Message, NewMessage } from '@chatpace/contract';
import type { Handling, Queued } from '../../services/outbox';
import { changing } from '../../utils/lists';
import type { AccountParts } from '../accountParts';
import { applyMessage, applyRead } from '../chatEvents';
import { uploadPhoto } from './uploadPhoto';

/** What a photo or a GIF looks like until the server has answered. */
export type MediaPreview = Pick<Message, 'mediaUrl' | 'mediaWidth' | 'mediaHeight'>;

export type ChatWrite = { conversationId: string } & (
  | { kind: 'chat.send'; message: Omit<NewMessage, 'conversationId'>; media?: MediaPreview }
  | { kind: 'chat.edit'; messageId: string; body: string; mentions: string[] }
  | { kind: 'chat.delete'; messageId: string }
  | { kind: 'chat.react'; messageId: string; emoji: string; on: boolean }
  | { kind: 'chat.read'; seq: number }
);

export function handleChat(parts: AccountParts, write: ChatWrite, key: string): Handling<ChatWrite> {
  const { conversationId } = write;
  // A thread has its run's id, and that run may itself still be waiting.
  const place = { lane: `chat:${conversationId}`, after: `run:${conversationId}` };
  async function ask(frame: ClientFrame) {
    const message = await parts.socket.ask(frame);
    if (message) applyMessage(parts, message);
  }

  switch (write.kind) {
    case 'chat.send': {
      const { photoId, refId } = write.message;
      return {
        ...place,
        ...(refId && { after: `race:${refId}` }),
        async send() {
          if (photoId) {
            // The upload is wasted unless the message can follow it.
            await ask({ type: 'ping' });
            await uploadPhoto(parts, photoId);
          }
          await ask({ type: 'message.send', conversationId, ...write.message });
        },
        cleanUp: () => photoId && parts.photoFiles.drop(photoId),
      };
    }
    case 'chat.edit':
      return {
        ...place,
        send: () =>
          ask({ type: 'message.edit', key, messageId: write.messageId, body: write.body, mentions: write.mentions }),
      };
    case 'chat.delete':
      return { ...place, send: () => ask({ type: 'message.delete', messageId: write.messageId }) };
    case 'chat.react':
      return {
        ...place,
        send: () => ask({ type: 'reaction.set', key, messageId: write.messageId, emoji: write.emoji, on: write.on }),
        onRefused: parts.warn,
      };
    case 'chat.read':
      return {
        lane: `read:${conversationId}`,
        send: () =>
          ask({ type: 'read', conversationId, seq: write.seq }).then(() => applyRead(parts, conversationId, write.seq)),
        replaces: (earlier) => earlier.kind === 'chat.read' && earlier.seq <= write.seq,
        onRefused: () => undefined,
      };
  }
}

export interface ShownMessage extends Message {
  /** The write that would make this message, while the server doesn't have it. */
  unsent?: Queued<Extract<ChatWrite, { kind: 'chat.send' }>>;
  /** An edit or a delete is waiting. */
  waiting?: boolean;
}

const NO_MEDIA = { mediaUrl: null, mediaWidth: null, mediaHeight: null };

/** A conversation's messages as they will be once its waiting writes are through. */
export function withChatWrites(messages: ShownMessage[], entries: Queued<ChatWrite>[], userId: string) {
  return entries.reduce<ShownMessage[]>((shown, entry) => {
    if (entry.kind === 'chat.send') {
      const { id, kind, body, mentions, refId = null, replyToId = null } = entry.message;
      if (shown.some((message) => message.id === id)) return shown;
      const content = { id, kind, body, mentions, refId, replyToId, ...(entry.media ?? NO_MEDIA) };
      const origin = { conversationId: entry.conversationId, senderId: userId, createdAt: entry.queuedAt };
      return [
        ...shown,
        { ...content, ...origin, seq: 0, rev: 0, reactions: [], editedAt: null, deletedAt: null, unsent: entry },
      ];
    }
    if (entry.refusal || entry.kind === 'chat.read') return shown;

    return changing(shown, entry.messageId, (message) => {
      if (message.deletedAt) return message;
      if (entry.kind === 'chat.edit')
        return { ...message, body: entry.body, mentions: entry.mentions, editedAt: entry.queuedAt, waiting: true };
      if (entry.kind === 'chat.delete')
        return { ...message, body: '', reactions: [], deletedAt: entry.queuedAt, waiting: true };
      const others = message.reactions.filter(
        (reaction) => reaction.userId !== userId || reaction.emoji !== entry.emoji,
      );
      return { ...message, reactions: entry.on ? [...others, { userId, emoji: entry.emoji }] : others };
    });
  }, messages);
}
