import type { Message } from '@chatpace/contract';
import { useAccount } from '../../hooks/contexts';

/** The user's own reactions to a message. */
export function useReact({ id: messageId, conversationId, reactions }: Message) {
  const { outbox, userId } = useAccount();
  const has = (emoji: string) => reactions.some((reaction) => reaction.userId === userId && reaction.emoji === emoji);
  return {
    has,
    toggle: (emoji: string) =>
      void outbox.add({ kind: 'chat.react', conversationId, messageId, emoji, on: !has(emoji) }),
  };
}
