import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../hooks/contexts';
import { size, space } from '../../theme';
import { Parked } from './Parked';

interface Props<Item> extends FlashListProps<Item> {
  /** What a pull waits for. */
  query: { isFetching: boolean; failureCount: number };
}

/** A screen's list, which can be pulled to refresh. Its end stays clear of a floating button. */
export function List<Item>({ query, ...list }: Props<Item>) {
  const { tryAgain } = useAccount();
  const [pulled, setPulled] = useState(false);
  if (pulled && (!query.isFetching || query.failureCount > 0)) setPulled(false);

  function refresh() {
    tryAgain();
    // Queries report on a timer of their own, so this one follows theirs.
    setTimeout(() => setPulled(true));
  }

  return (
    <Parked>
      <FlashList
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
