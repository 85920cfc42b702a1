import type { KeyValueStorage } from '../device/device';

// In characters. Android's storage holds 6 MB in all and about 2 MB a value, and the outbox must always find room.
const ITEM_ROOM = 600_000;
const SHELF_ROOM = 1_500_000;
const SAVE_AFTER_MS = 300;

/** A list that is too long keeps its start. Anything else that is too large is not kept. */
function fit(value: unknown): string | null {
  const kept: string[] = [];
  let room = ITEM_ROOM;
  for (const item of Array.isArray(value) ? value : [value]) {
    const text = JSON.stringify(item) as string | undefined;
    if (!text || (room -= text.length + 1) < 0) break;
    kept.push(text);
  }
  return Array.isArray(value) ? `[${kept.join()}]` : (kept[0] ?? null);
}

export async function removeKeys(storage: KeyValueStorage, matches: (key: string) => boolean) {
  await Promise.all((await storage.getAllKeys()).filter(matches).map((key) => storage.removeItem(key)));
}

export type Shelf = Awaited<ReturnType<typeof openShelf>>;

/** Keeps copies of what the server has, for reading offline. When it is full, those saved longest ago go first. */
export async function openShelf(storage: KeyValueStorage, prefix: string) {
  const found = new Map<string, unknown>();
  const sizes = new Map<string, number>();
  const names = (await storage.getAllKeys())
    .filter((key) => key.startsWith(prefix))
    .map((key) => key.slice(prefix.length));
  // A copy that can't be read or written is fetched again, so no fault here is an error.
  await Promise.allSettled(
    names.map(async (name) => {
      const text = (await storage.getItem(prefix + name)) ?? '';
      sizes.set(name, text.length);
      found.set(name, JSON.parse(text));
    }),
  );

  const unsaved = new Map<string, unknown>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let saving: Promise<unknown> = Promise.resolve();
  let closed = false;

  async function save(name: string, value: unknown) {
    const text = fit(value);
    sizes.delete(name);
    if (!text) return storage.removeItem(prefix + name);

    let used = [...sizes.values()].reduce((sum, size) => sum + size, text.length);
    const evicted: string[] = [];
    for (const [oldest, size] of sizes) {
      if (used <= SHELF_ROOM) break;
      used -= size;
      sizes.delete(oldest);
      evicted.push(oldest);
    }
    sizes.set(name, text.length);
    await Promise.all([
      ...evicted.map((each) => storage.removeItem(prefix + each)),
      storage.setItem(prefix + name, text),
    ]);
  }

  function flush() {
    clearTimeout(timer);
    timer = undefined;
    const batch = [...unsaved];
    unsaved.clear();
    return (saving = saving.then(() => Promise.allSettled(batch.map(([name, value]) => save(name, value)))));
  }

  return {
    /** Hands over, once, what was on the shelf at start under names that begin with `kind`. */
    take<T>(kind: string) {
      const taken = [...found].filter(([name]) => name.startsWith(kind));
      for (const [name] of taken) found.delete(name);
      return taken.map(([name, value]) => [name.slice(kind.length), value as T] as const);
    },
    /** `undefined` removes it. */
    put(name: string, value: unknown) {
      if (closed) return;
      unsaved.set(name, value);
      timer ??= setTimeout(() => void flush(), SAVE_AFTER_MS);
    },
    flush,
    close() {
      closed = true;
      return flush();
    },
  };
}
