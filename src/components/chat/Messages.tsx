import { MessageKind } from '@chatpace/contract';
import { memo, useMemo } from 'react';
import { useChat } from '../../hooks/useChat';
import { Blank, Unloaded } from '../common';
import { useChatPlace } from './chatContext';
import { MessageList } from './MessageList';

export const Messages = memo(function Messages({ emptyText }: { emptyText: string }) {
  const { messages, ready, failure, firstUnreadId, hasOlder } = useChat(useChatPlace().conversationId);
  // A newer server may have kinds that this version can't draw.
  const known = useMemo(() => messages.filter((message) => MessageKind.options.includes(message.kind)), [messages]);

  if (!ready) return <Unloaded shape="chat" failure={failure} />;
  if (known.length === 0) return <Blank icon="chatbubbles-outline" text={emptyText} />;
  return <MessageList messages={known} firstUnreadId={firstUnreadId} hasOlder={hasOlder} />;
});
