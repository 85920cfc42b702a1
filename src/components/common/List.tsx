import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../hooks/contexts';
import { motion, size, space } from '../../theme';
import { Parked } from './Parked';

/** Pixels of rows kept ready beyond each edge. */
export const DRAWN_AHEAD = 250;

interface Props<Item> extends FlashListProps<Item> {
  /** What a pull waits for. */
  query: { isFetching: boolean; failureCount: number };
  /** The index of a row that the user has just saved. The list scrolls to it. */
  savedAt?: number;
}

/** A screen's list, which can be pulled to refresh. Its end stays clear of a floating button. */
export function List<Item>({ query, savedAt = -1, ...list }: Props<Item>) {
  const { tryAgain } = useAccount();
  const [pulled, setPulled] = useState(false);
  if (pulled && (!query.isFetching || query.failureCount > 0)) setPulled(false);

  const rows = useRef<FlashListRef<Item>>(null);
  const lastSavedAt = useRef(savedAt);
  useEffect(() => {
    const show = () => void rows.current?.scrollToIndex({ index: savedAt, viewPosition: 0.5, animated: true });
    // The form or sheet slides away first. By then the write may be through, so the timer is left to run.
    if (savedAt >= 0 && savedAt !== lastSavedAt.current) setTimeout(show, motion.slow);
    lastSavedAt.current = savedAt;
  }, [savedAt]);

  function refresh() {
    tryAgain();
    // Queries report on a timer of their own, so this one follows theirs.
    setTimeout(() => setPulled(true));
  }

  return (
    <Parked>
      <FlashList
        ref={rows}
        drawDistance={DRAWN_AHEAD}
        refreshing={pulled}
        onRefresh={refresh}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        {...list}
      />
    </Parked>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: size.control.large + space.wide },
});
