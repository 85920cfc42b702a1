import type { FlashListRef, ViewToken } from '@shopify/flash-list';
import { type RefObject, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useAccount } from '../../hooks/contexts';
import type { ShownMessage } from '../../stores/writes/chat';

/** Within this many pixels of the end, the reader counts as being at it. */
const NEAR_END = 80;

/** Keeps a chat at its end while the reader is there, and counts what they have not seen while they are not. */
export function useListEnd(list: RefObject<FlashListRef<ShownMessage> | null>, rows: ShownMessage[], openAt?: number) {
  const { userId } = useAccount();
  const following = useRef(openAt === undefined);
  const lastOffset = useRef(0);
  const [away, setAway] = useState(false);
  const [seenSeq, setSeenSeq] = useState(() => rows.at(openAt ?? -1)?.seq ?? 0);

  const follow = useCallback(() => {
    if (following.current) list.current?.scrollToEnd({ animated: false });
  }, [list]);

  const jump = useCallback(() => {
    following.current = true;
    follow();
  }, [follow]);

  const justSent = rows.at(-1)?.unsent?.entryId;
  useEffect(() => {
    if (justSent) jump();
  }, [justSent, jump]);

  const listeners = useMemo(
    () => ({
      onContentSizeChange: follow,
      onLayout: follow,
      onLoad() {
        const content = list.current?.getChildContainerDimensions().height ?? 0;
        if (content <= (list.current?.getWindowSize().height ?? 0)) following.current = true;
      },
      onScroll({
        nativeEvent: { contentOffset, contentSize, layoutMeasurement },
      }: NativeSyntheticEvent<NativeScrollEvent>) {
        // Content that grows leaves the reader following. Only their own scrolling up stops that.
        if (contentSize.height - layoutMeasurement.height - contentOffset.y < NEAR_END) following.current = true;
        else if (contentOffset.y < lastOffset.current) following.current = false;
        lastOffset.current = contentOffset.y;
        setAway(!following.current);
      },
      onViewableItemsChanged({ viewableItems }: { viewableItems: ViewToken<ShownMessage>[] }) {
        setSeenSeq((seen) => Math.max(seen, ...viewableItems.map(({ item }) => item.seq)));
      },
    }),
    [follow, list],
  );

  const unseen = away
    ? rows.filter(({ seq, senderId, deletedAt }) => seq > seenSeq && senderId !== userId && !deletedAt).length
    : 0;
  return { away, unseen, jump, listeners };
}
