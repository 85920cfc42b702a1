import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { withChatWrites } from '../stores/writes/chat';
import { useAccount, useDevice } from './contexts';
import { useInFront } from './useInFront';
import { useWrites } from './useWrites';

/** A conversation for as long as it is on screen: caught up, marked as read, and with its pushes held back. */
export function useChat(conversationId: string) {
  const { timelines, outbox, userId } = useAccount();
  const { pushes } = useDevice();
  const timeline = useStore(timelines.store, (all) => all[conversationId]);
  const failure = useStore(timelines.faults, (all) => all[conversationId]);
  const writes = useWrites('chat', (write) => write.conversationId === conversationId && write.kind !== 'chat.read');
  const runIsQueued =
    useWrites('run', (write) => write.kind === 'run.create' && write.runId === conversationId).length > 0;
  /** Undefined until the read marker has been looked at, which must come before it is moved. */
  const [firstUnreadId, setFirstUnreadId] = useState<string | null>();

  useFocusEffect(
    useCallback(() => {
      if (runIsQueued) return;
      let readSeq: number | undefined;
      function placeDivider() {
        const current = timelines.get(conversationId);
        if (!current) return;
        const read = (readSeq ??= current.readSeq);
        const first = current.messages.find(
          (message) => message.seq > read && message.senderId !== userId && !message.deletedAt,
        );
        setFirstUnreadId((earlier) => first?.id ?? earlier ?? null);
      }
      // By what the phone holds, and again after the catch-up. What comes later is read as it comes.
      placeDivider();
      const stopAwaitingFirstPage = timelines.store.subscribe(() => readSeq === undefined && placeDivider());
      const stopWatching = timelines.watch(conversationId, placeDivider);
      pushes.setOpenConversation(conversationId);
      return () => {
        stopAwaitingFirstPage();
        stopWatching();
        pushes.setOpenConversation(null);
      };
    }, [conversationId, timelines, pushes, userId, runIsQueued]),
  );

  const [focused, inFront] = [useIsFocused(), useInFront()];
  const placed = firstUnreadId !== undefined;
  const seq = timeline?.messages.at(-1)?.seq ?? 0;
  const hasUnread = seq > (timeline?.readSeq ?? 0);
  useEffect(() => {
    if (!(focused && inFront && placed && hasUnread)) return;
    timelines.markRead(conversationId, seq);
    void outbox.add({ kind: 'chat.read', conversationId, seq });
  }, [focused, inFront, placed, hasUnread, seq, conversationId, timelines, outbox]);

  const stored = timeline?.messages;
  const messages = useMemo(() => withChatWrites(stored ?? [], writes, userId), [stored, writes, userId]);
  const ready = timeline ? placed : runIsQueued || messages.length > 0;
  return { messages, ready, failure, firstUnreadId, hasOlder: timeline?.hasOlder ?? false };
}
