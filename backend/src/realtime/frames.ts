import { ClientEvent, type Message, MINUTE_MS } from '@chatpace/contract';
import type { Context } from '../core/context';
import { Refusal } from '../core/refusal';
import { toRefusal } from '../core/toRefusal';
import { deleteMessage, editMessage, setReaction } from '../services/chat/changeMessage';
import { sendMessage } from '../services/chat/sendMessage';
import { markRead, showTyping } from '../services/chat/signals';
import { onceFor } from '../services/once';
import { type Hub, type Link, tell } from './hub';
import { createSendQueue } from './sendQueue';

export function decode(data: Buffer): { ref?: unknown } | null {
  try {
    return JSON.parse(data.toString()) as { ref?: unknown } | null;
  } catch {
    throw new Refusal('invalid');
  }
}

/** Answers the frames of signed-in sockets. */
export function createFrameHandler(ctx: Context, hub: Hub) {
  const enqueue = createSendQueue(ctx, hub);
  const framesThisMinute = new Map<string, number>();
  let minuteEnds = 0;

  function count(userId: string) {
    if (Date.now() >= minuteEnds) {
      framesThisMinute.clear();
      minuteEnds = Date.now() + MINUTE_MS;
    }
    const frames = (framesThisMinute.get(userId) ?? 0) + 1;
    framesThisMinute.set(userId, frames);
    if (frames > ctx.settings.FRAMES_PER_MINUTE) throw new Refusal('slow_down');
  }

  function act(userId: string, event: ClientEvent): Promise<Message | void> | undefined {
    switch (event.type) {
      case 'message.send':
        return sendMessage(ctx, userId, event, enqueue);
      case 'message.edit':
        return onceFor(ctx, userId, event.key)((ctx) => editMessage(ctx, userId, event));
      case 'message.delete':
        return deleteMessage(ctx, userId, event.messageId);
      case 'reaction.set':
        return onceFor(ctx, userId, event.key)((ctx) => setReaction(ctx, userId, event));
      case 'typing':
        return showTyping(ctx, userId, event.conversationId);
      case 'read':
        return markRead(ctx, userId, event.conversationId, event.seq);
      case 'ping':
        return undefined;
      case 'auth':
        throw new Refusal('invalid');
    }
  }

  return async (link: Link, data: Buffer) => {
    let ref: number | undefined;
    try {
      const frame = decode(data);
      if (Number.isSafeInteger(frame?.ref)) ref = frame?.ref as number;
      count(link.userId);
      const message = (await act(link.userId, ClientEvent.parse(frame))) ?? undefined;
      if (ref !== undefined) tell(link, { type: 'ack', ref, message });
    } catch (error) {
      tell(link, { type: 'refused', ref, error: toRefusal(error, ctx.log).problem });
    }
  };
}
