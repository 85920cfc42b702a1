import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '../device/device';
import { backoffMs, explain, isPassing } from './failure';

/** Raise it when a write's stored shape changes, and upgrade older entries in `load`. */
const FORMAT_VERSION = 1;

export type Queued<Write> = Write & {
  entryId: string;
  queuedAt: string;
  /** The server's reason, once it has refused. A refused entry holds nothing else up. */
  refusal?: string;
};

export interface Handling<Write> {
  /** Writes of one lane are sent in order, one at a time. */
  lane: string;
  /** Another lane whose earlier writes must go first. */
  after?: string;
  send(): Promise<unknown>;
  /** Whether this makes an earlier write of its lane needless. One that may be on its way to the server stays. */
  replaces?(earlier: Write): boolean;
  /** With this, a refused write is dropped, where it would be kept for Retry or Discard. */
  onRefused?(reason: string): void;
  /** Runs once the write has left the outbox, for whatever reason. */
  cleanUp?(): void;
}

interface OutboxOptions<Write> {
  storage: KeyValueStorage;
  key: string;
  newId: () => string;
  handling: (entry: Queued<Write>) => Handling<Write>;
  onStorageFault: () => void;
}

/** Every write that can wait goes through here. It is stored before it is sent, and may be sent more than once. */
export class Outbox<Write extends object> {
  readonly store = createStore<{ entries: Queued<Write>[] }>(() => ({ entries: [] }));
  private readonly sending = new Set<string>();
  /** Entries that were sent and never answered. Each is seen through, or a late copy could undo the next write. */
  private readonly inDoubt = new Set<string>();
  /** Entries that met a passing fault, and wait for the timer. */
  private readonly resting = new Set<string>();
  private failures = 0;
  private timer?: ReturnType<typeof setTimeout>;
  private saved = Promise.resolve();
  private stopped = false;

  constructor(private readonly options: OutboxOptions<Write>) {}

  get entries() {
    return this.store.getState().entries;
  }

  async load() {
    const stored = await this.options.storage.getItem(this.options.key);
    if (stored) this.store.setState({ entries: (JSON.parse(stored) as { entries: Queued<Write>[] }).entries });
    for (const { entryId, refusal } of this.entries) if (!refusal) this.inDoubt.add(entryId);
  }

  /** Shows at once. Resolves when the write is stored. */
  add(write: Write) {
    const { handling, newId } = this.options;
    const entry = { ...write, entryId: newId(), queuedAt: new Date().toISOString() };
    const added = handling(entry);
    const needless = (earlier: Queued<Write>) =>
      !this.inDoubt.has(earlier.entryId) && added.replaces?.(earlier) && handling(earlier).lane === added.lane;
    return this.set([...this.entries.filter((earlier) => !needless(earlier)), entry]);
  }

  retry(entryId: string) {
    void this.set(this.entries.map((entry) => (entry.entryId === entryId ? { ...entry, refusal: undefined } : entry)));
  }

  async discard(entry: Queued<Write>) {
    await this.set(this.entries.filter(({ entryId }) => entryId !== entry.entryId));
    this.options.handling(entry).cleanUp?.();
  }

  /** Tries everything that waits, now. */
  drain() {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.resting.clear();
    this.pump();
  }

  stop() {
    this.stopped = true;
    clearTimeout(this.timer);
    return this.saved;
  }

  private set(entries: Queued<Write>[]) {
    const { storage, key, onStorageFault } = this.options;
    this.store.setState({ entries });
    this.saved = this.saved
      .then(() => storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, entries })))
      .catch(onStorageFault);
    this.pump();
    return this.saved;
  }

  private pump() {
    const held = new Set<string | undefined>();
    for (const entry of this.entries) {
      if (entry.refusal) continue;
      const { lane, after } = this.options.handling(entry);
      const busy = this.sending.has(entry.entryId) || this.resting.has(entry.entryId);
      if (!busy && !held.has(lane) && !held.has(after)) void this.send(entry);
      held.add(lane);
    }
  }

  private async send(entry: Queued<Write>) {
    const { entryId } = entry;
    const handling = this.options.handling(entry);
    this.sending.add(entryId);
    this.inDoubt.add(entryId);
    await this.saved;
    if (this.stopped) return;
    const [outcome] = await Promise.allSettled([handling.send()]);
    this.sending.delete(entryId);
    if (this.stopped) return;

    if (outcome.status === 'rejected' && isPassing(outcome.reason)) {
      this.resting.add(entryId);
      this.timer ??= setTimeout(() => this.drain(), backoffMs(this.failures++));
      return;
    }

    this.inDoubt.delete(entryId);
    if (outcome.status === 'fulfilled') {
      this.failures = 0;
      await this.discard(entry);
    } else if (handling.onRefused) {
      handling.onRefused(explain(outcome.reason));
      await this.discard(entry);
    } else {
      await this.set(
        this.entries.map((each) => (each.entryId === entryId ? { ...each, refusal: explain(outcome.reason) } : each)),
      );
    }
  }
}
