import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { type Area, type Entry, isIn, type WriteIn } from '../stores/writes';
import { useAccount } from './contexts';

/** One area's outbox entries. The list stays the same object until one of them changes. */
export function useWrites<A extends Area>(area: A, matches: (write: WriteIn<A>) => boolean = () => true) {
  const select = ({ entries }: { entries: Entry[] }) => entries.filter((entry) => isIn(area, entry) && matches(entry));
  return useStore(useAccount().outbox.store, useShallow(select)) as Entry<WriteIn<A>>[];
}
