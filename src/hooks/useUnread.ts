import { LIMITS, type Message } from '@chatpace/contract';
import { useEffect, useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { Timeline, Timelines } from '../stores/timelines';
import { useAccount } from './contexts';

/** A chat whose first unread message is further back than this opens at its end. */
const MOST_PAGES = 10;
/** How long the pages back to that message may take before the chat shows without them. */
const PATIENCE_MS = 2000;

export const unreadAfter = (readSeq: number, messages: Message[], userId: string) =>
  messages.filter(({ seq, senderId, deletedAt }) => seq > readSeq && senderId !== userId && !deletedAt);

const countUnread = (timeline: Timeline, userId: string) =>
  unreadAfter(timeline.readSeq, timeline.messages, userId).length;

function mustPageBack(timeline: Timeline | undefined, toSeq: number) {
  const missing = (timeline?.oldestSeq ?? 0) - toSeq;
  return missing > 0 && missing <= MOST_PAGES * LIMITS.messagePage;
}

/** Loads every message after this seq, unless it is too far back. Resolves to whether they are all here. */
export async function pageBack(timelines: Timelines, id: string, toSeq: number) {
  for (let page = 0; page < MOST_PAGES && mustPageBack(timelines.get(id), toSeq); page++) await timelines.loadOlder(id);
  return (timelines.get(id)?.oldestSeq ?? Infinity) <= toSeq;
}

/** While the user is `looking`, keeps a conversation caught up and read, and tells where they had left off. */
export function useUnread(conversationId: string, looking: boolean) {
  const { timelines, outbox, userId } = useAccount();
  const timeline = useStore(timelines.store, (all) => all[conversationId]);
  const [leftOffAt, setLeftOffAt] = useState(() =>
    timeline && countUnread(timeline, userId) > 0 ? timeline.readSeq : Infinity,
  );
  const [gaveUpOn, setGaveUpOn] = useState<number>();

  useLayoutEffect(() => {
    if (!looking) return;
    let [opening, noted] = [true, false];
    function noteUnread() {
      const current = timelines.get(conversationId);
      // Once the chat is open, a lone message is read as it comes. Several at once are a catch-up.
      if (!current || countUnread(current, userId) < (opening ? 1 : 2)) return;
      if (!opening || !noted) setLeftOffAt(current.readSeq);
      noted = true;
    }
    noteUnread();
    const stops = [timelines.store.subscribe(noteUnread), timelines.watch(conversationId, () => (opening = false))];
    return () => stops.forEach((stop) => stop());
  }, [looking, conversationId, timelines, userId]);

  const seeking = gaveUpOn !== leftOffAt && mustPageBack(timeline, leftOffAt);
  useEffect(() => {
    if (!seeking) return;
    const giveUp = () => setGaveUpOn(leftOffAt);
    const timer = setTimeout(giveUp, PATIENCE_MS);
    pageBack(timelines, conversationId, leftOffAt).catch(giveUp);
    return () => clearTimeout(timer);
  }, [seeking, leftOffAt, conversationId, timelines]);

  const seq = timeline?.messages.at(-1)?.seq ?? 0;
  const reading = looking && !seeking && seq > (timeline?.readSeq ?? 0);
  useEffect(() => {
    if (!reading) return;
    timelines.markRead(conversationId, seq);
    void outbox.add({ kind: 'chat.read', conversationId, seq });
  }, [reading, seq, conversationId, timelines, outbox]);

  const held = timeline && timeline.oldestSeq <= leftOffAt ? timeline.messages : [];
  return { seeking, firstUnreadId: held.find(({ seq, senderId }) => seq > leftOffAt && senderId !== userId)?.id };
}
