import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { withChatWrites } from '../stores/writes/chat';
import { useAccount, useDevice } from './contexts';
import { useInFront } from './useInFront';
import { useUnread } from './useUnread';
import { useWrites } from './useWrites';

/** A conversation for as long as it is on screen: caught up, marked as read, and with its pushes held back. */
export function useChat(conversationId: string) {
  const { timelines, userId } = useAccount();
  const { pushes } = useDevice();
  const timeline = useStore(timelines.store, (all) => all[conversationId]);
  const failure = useStore(timelines.faults, (all) => all[conversationId]);
  const writes = useWrites('chat', (write) => write.conversationId === conversationId && write.kind !== 'chat.read');
  const runIsQueued =
    useWrites('run', (write) => write.kind === 'run.create' && write.runId === conversationId).length > 0;
  const [focused, inFront] = [useIsFocused(), useInFront()];
  const { seeking, firstUnreadId } = useUnread(conversationId, focused && inFront && !runIsQueued);

  useFocusEffect(
    useCallback(() => {
      pushes.setOpenConversation(conversationId);
      return () => pushes.setOpenConversation(null);
    }, [conversationId, pushes]),
  );

  const stored = timeline?.messages;
  const messages = useMemo(() => withChatWrites(stored ?? [], writes, userId), [stored, writes, userId]);
  const ready = timeline ? !seeking : runIsQueued || messages.length > 0;
  return { messages, ready, failure, firstUnreadId, hasOlder: timeline?.hasOlder ?? false };
}
