interface Identified {
  id: string;
}

export const without = <T extends Identified>(list: T[], id: string) => list.filter((item) => item.id !== id);

export const changing = <T extends Identified>(list: T[], id: string, change: (item: T) => T) =>
  list.map((item) => (item.id === id ? change(item) : item));

/** The list with this item in its old place, or else at the end. */
export const including = <T extends Identified>(list: T[], item: T) =>
  list.some(({ id }) => id === item.id) ? changing(list, item.id, () => item) : [...list, item];

/** The fields of `after` that differ from `before`. Sending only those lets other people's changes survive. */
export function changedFields<T extends object>(before: { [K in keyof T]?: unknown }, after: T) {
  const differing = Object.entries(after).filter(
    ([key, value]) => JSON.stringify(value) !== JSON.stringify(before[key as keyof T]),
  );
  return Object.fromEntries(differing) as Partial<T>;
}
