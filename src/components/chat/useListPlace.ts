import type { FlashListRef, ViewToken } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useAccount } from '../../hooks/contexts';
import { unreadAfter } from '../../hooks/useUnread';
import type { ChatRow } from './chatRows';

const END = 'end';
/** Within this many pixels of the end, a new message takes the reader along. */
const NEAR_END = 80;
const ROUNDING = 2;
/** For a moment after it loads, the list scrolls by itself to where it first guessed that a row would be. */
const SETTLES_MS = 150;

const indexOf = (rows: readonly ChatRow[], id?: string) => rows.findIndex(({ message }) => message.id === id);

function offsetOf(list: FlashListRef<ChatRow>, anchor: string) {
  const layout = anchor !== END && list.getLayout(indexOf(list.props.data ?? [], anchor));
  return layout ? list.getFirstItemOffset() + layout.y : Infinity;
}

/**
 * Holds a chat at its first unread message or at its end, whatever changes size, until the reader scrolls away.
 * From then on it counts what they have not seen.
 */
export function useListPlace(rows: ChatRow[], firstUnreadId?: string) {
  const { userId } = useAccount();
  const list = useRef<FlashListRef<ChatRow>>(null);
  /** A message's id, or END. */
  const anchor = useRef<string | null>(END);
  const settled = useRef(false);
  const lastOffset = useRef(0);
  const wasAway = useRef(false);
  const [openAt] = useState(() => indexOf(rows, firstUnreadId));
  const [away, setAway] = useState(false);
  const [seenSeq, setSeenSeq] = useState(rows.at(openAt)?.message.seq ?? 0);

  const noteDistance = useCallback((toEnd: number) => {
    wasAway.current = anchor.current !== END && toEnd > (anchor.current ? ROUNDING : NEAR_END);
    setAway(wasAway.current);
  }, []);

  const hold = useCallback(() => {
    if (!list.current || !anchor.current) return;
    const offset = offsetOf(list.current, anchor.current);
    // The list's own scrollToEnd waits for a timer, and so shows a frame in the wrong place.
    if (offset === Infinity) return list.current.getNativeScrollRef()?.scrollToEnd({ animated: false });
    list.current.scrollToOffset({ offset, animated: false });
    const content = list.current.getFirstItemOffset() + list.current.getChildContainerDimensions().height;
    noteDistance(content - list.current.getWindowSize().height - offset);
  }, [noteDistance]);

  const jump = useCallback(
    (place = END) => {
      anchor.current = place;
      hold();
    },
    [hold],
  );

  const [lastId, idBefore] = [rows.at(-1)?.message.id, rows.at(-2)?.message.id];
  const justSent = !!rows.at(-1)?.message.unsent;
  const formerLastId = useRef(lastId);
  useLayoutEffect(() => {
    if (lastId === formerLastId.current) return;
    const cameAlone = idBefore === formerLastId.current;
    formerLastId.current = lastId;
    if (justSent || (cameAlone && !wasAway.current)) anchor.current = END;
  }, [lastId, idBefore, justSent]);
  useLayoutEffect(() => {
    if (!firstUnreadId || wasAway.current) return;
    anchor.current = firstUnreadId;
    setSeenSeq(list.current?.props.data?.find(({ message }) => message.id === firstUnreadId)?.message.seq ?? 0);
  }, [firstUnreadId]);

  const listProps = useMemo(
    () => ({
      ref: list,
      initialScrollIndex: openAt < 0 ? undefined : openAt,
      onCommitLayoutEffect: hold,
      onContentSizeChange: hold,
      onLayout() {
        // The keyboard or a taller input bar must not cover an end that was in view.
        if (settled.current && !wasAway.current) anchor.current = END;
        hold();
      },
      onLoad: () => void setTimeout(() => requestAnimationFrame(() => (settled.current = true)), SETTLES_MS),
      onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
        const offset = nativeEvent.contentOffset.y;
        const end = nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height;
        if (!list.current || !settled.current) {
          lastOffset.current = offset;
          return hold();
        }
        if (anchor.current) {
          // Only the reader moves the list further from its anchor.
          const wanted = Math.min(end, offsetOf(list.current, anchor.current));
          if (Math.abs(wanted - offset) > Math.max(ROUNDING, Math.abs(wanted - lastOffset.current)))
            anchor.current = null;
        }
        if (end - offset <= ROUNDING) anchor.current ??= END;
        lastOffset.current = offset;
        noteDistance(end - offset);
      },
      viewabilityConfig: { minimumViewTime: 0 },
      onViewableItemsChanged({ viewableItems }: { viewableItems: ViewToken<ChatRow | undefined>[] }) {
        setSeenSeq((seen) => Math.max(seen, ...viewableItems.map(({ item }) => item?.message.seq ?? 0)));
      },
    }),
    [hold, noteDistance, openAt],
  );

  const below = away ? rows.map(({ message }) => message) : [];
  return { away, unseen: unreadAfter(seenSeq, below, userId).length, jump, listProps };
}
