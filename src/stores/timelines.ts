import { api, LIMITS, type Message, type MessagePage } from '@chatpace/contract';
import { createStore } from 'zustand/vanilla';
import { backoffMs, isPassing } from '../services/failure';
import type { Call } from '../services/http';
import type { Shelf } from '../services/shelf';

export interface Timeline extends Omit<MessagePage, 'rev'> {
  /** Every change up to this rev has been applied. */
  cursor: number;
  /** Every message from this seq on is here. */
  oldestSeq: number;
}

const KIND = 'timeline:';

const oldestOf = ({ messages, hasOlder }: Pick<MessagePage, 'messages' | 'hasOlder'>) =>
  hasOlder ? (messages[0]?.seq ?? 0) : 0;

/** Of two copies of a message, the one with the higher rev is the true one. */
function merged(timeline: Timeline, arrivals: Message[]): Timeline {
  const byId = new Map(timeline.messages.map((message) => [message.id, message]));
  const news = arrivals.filter(({ id, seq, rev }) => seq >= timeline.oldestSeq && rev > (byId.get(id)?.rev ?? 0));
  if (news.length === 0) return timeline;
  for (const message of news) byId.set(message.id, message);
  return { ...timeline, messages: [...byId.values()].sort((a, b) => a.seq - b.seq) };
}

function newestPageOf(timeline: Timeline): Timeline {
  if (timeline.messages.length <= LIMITS.messagePage) return timeline;
  const page = { messages: timeline.messages.slice(-LIMITS.messagePage), hasOlder: true };
  return { ...timeline, ...page, oldestSeq: oldestOf(page) };
}

/** Each conversation's messages, from the newest back to some point, with no hole. */
export class Timelines {
  readonly store = createStore<Record<string, Timeline | undefined>>(() => ({}));
  /** Why a conversation's last catch-up failed, until one succeeds. */
  readonly faults = createStore<Record<string, unknown>>(() => ({}));
  private readonly syncing = new Map<string, Promise<void>>();
  private readonly behind = new Set<string>();
  private readonly paging = new Set<string>();
  private readonly watched: string[] = [];
  private readonly retries = new Map<string, ReturnType<typeof setTimeout>>();
  private stopped = false;

  constructor(
    private readonly call: Call,
    private readonly shelf: Shelf,
  ) {
    this.store.setState(Object.fromEntries(shelf.take<Timeline>(KIND)));
  }

  get = (id: string) => this.store.getState()[id];

  /** Keeps a conversation up to date while it is on screen. Returns how to stop. */
  watch(id: string, onCaughtUp?: () => void) {
    this.watched.push(id);
    void this.sync(id).then(onCaughtUp);
    return () => void this.watched.splice(this.watched.indexOf(id), 1);
  }

  syncWatched() {
    for (const id of this.watched) void this.sync(id);
  }

  /** The cursor moves only by one. A message from further on is shown, and starts a catch-up for the gap. */
  receive(message: Message) {
    const id = message.conversationId;
    const timeline = this.get(id);
    if (!timeline) return this.loadIfAwaited(id);
    const cursor = timeline.cursor + Number(message.rev === timeline.cursor + 1);
    this.set(id, { ...merged(timeline, [message]), cursor });
    if (message.rev > cursor) void this.sync(id);
  }

  markRead(id: string, seq: number) {
    const timeline = this.get(id);
    if (!timeline) this.loadIfAwaited(id);
    else if (seq > timeline.readSeq) this.set(id, { ...timeline, readSeq: seq });
  }

  /** For news of a conversation that isn't held: it outdates a page that is on its way, and a refusal that is on screen. */
  loadIfAwaited(id: string) {
    if (!this.get(id) && (this.syncing.has(id) || this.watched.includes(id))) void this.sync(id);
  }

  /** Catches up. Asked again meanwhile, it goes round once more. */
  sync(id: string, failures = 0) {
    this.behind.add(id);
    clearTimeout(this.retries.get(id));
    const running = this.syncing.get(id) ?? this.syncUntilLevel(id, failures);
    this.syncing.set(id, running);
    return running;
  }

  async loadOlder(id: string) {
    const before = this.get(id)?.oldestSeq;
    if (!before || this.paging.has(id)) return;
    this.paging.add(id);
    try {
      const page = await this.call(api.listMessages, { params: { id }, query: { before } });
      const timeline = this.get(id);
      if (timeline?.oldestSeq !== before || timeline.visibleFrom !== page.visibleFrom) return;
      // Events for these messages were ignored while the page was on its way, so the cursor goes back to the page's.
      const cursor = Math.min(timeline.cursor, page.rev);
      this.set(id, merged({ ...timeline, cursor, hasOlder: page.hasOlder, oldestSeq: oldestOf(page) }, page.messages));
      if (cursor < timeline.cursor) await this.sync(id);
    } finally {
      this.paging.delete(id);
    }
  }

  /** Forgets the chats and threads of every other crew, and returns their ids. */
  keepOnlyCrews(crewIds: string[]) {
    const gone = Object.entries(this.store.getState()).flatMap(([id, held]) =>
      held?.crewId && !crewIds.includes(held.crewId) ? id : [],
    );
    for (const id of gone) this.set(id, undefined);
    // The server has the last word: this list may be out of date, or a page that is on its way may be.
    for (const id of [...gone, ...this.syncing.keys()]) this.loadIfAwaited(id);
    return gone;
  }

  stop() {
    this.stopped = true;
    this.retries.forEach((timer) => clearTimeout(timer));
  }

  private set(id: string, timeline: Timeline | undefined) {
    this.store.setState({ [id]: timeline });
    this.shelf.put(KIND + id, timeline && newestPageOf(timeline));
  }

  private async syncUntilLevel(id: string, failures: number) {
    let fault: unknown;
    while (this.behind.delete(id)) {
      fault = await this.catchUp(id).catch((error: unknown) => error);
      if (fault && !isPassing(fault)) this.set(id, undefined);
    }
    this.syncing.delete(id);
    if (isPassing(fault) && !this.stopped)
      this.retries.set(
        id,
        setTimeout(() => void this.sync(id, failures + 1), backoffMs(failures)),
      );
    this.faults.setState({ [id]: fault });
  }

  private async catchUp(id: string) {
    const after = this.get(id)?.cursor;
    if (after !== undefined) {
      const changes = await this.call(api.catchUp, { params: { id }, query: { after } });
      const timeline = this.get(id);
      if (timeline && !changes.tooFar && changes.visibleFrom === timeline.visibleFrom) {
        const cursor = timeline.cursor < after ? timeline.cursor : Math.max(timeline.cursor, changes.rev);
        return this.set(id, {
          ...merged(timeline, changes.messages),
          cursor,
          readSeq: Math.max(timeline.readSeq, changes.readSeq),
        });
      }
    }

    const heldBefore = new Set(this.get(id)?.messages);
    const { rev, ...page } = await this.call(api.listMessages, { params: { id }, query: {} });
    const { messages = [], cursor = 0, readSeq = 0 } = this.get(id) ?? {};
    const cameMeanwhile = messages.filter((message) => !heldBefore.has(message) && message.rev > rev);
    const restarted = {
      ...page,
      cursor: rev,
      oldestSeq: oldestOf(page),
      readSeq: Math.max(page.readSeq, Math.min(readSeq, rev)),
    };
    this.set(id, merged(restarted, cameMeanwhile));
    if (cursor > rev) this.behind.add(id);
  }
}
