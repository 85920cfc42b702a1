import type { Conversation, Crew, Run } from '@chatpace/contract';
import { QueriesObserver, type QueryObserverOptions } from '@tanstack/react-query';
import type { AccountParts } from './accountParts';

/** How many of the Board's threads, and of the latest conversations, are fetched before anyone opens them. */
const THREADS_AHEAD = 5;
const CHATS_AHEAD = 20;

export const byLatestMessage = (a: Conversation, b: Conversation) =>
  (b.lastMessage?.createdAt ?? '').localeCompare(a.lastMessage?.createdAt ?? '');

/** Keeps on the phone what is needed at a trailhead, and clears from it the crews that the user has left. Returns how to stop. */
export function keepWarm({ cache, queries, timelines, memory }: AccountParts) {
  const observer = new QueriesObserver(cache.client, []);

  function followCrews(crews: Crew[] | undefined) {
    const crewIds = crews?.map((crew) => crew.id) ?? [];
    const own = [
      queries.me,
      queries.crews,
      queries.people,
      queries.conversations,
      queries.races,
      queries.mutes,
      queries.blocks,
    ];
    const ofCrews = crewIds.flatMap((id) => [
      queries.board(id),
      queries.cancelled(id),
      queries.spots(id),
      queries.members(id),
    ]);
    observer.setQueries([...own, ...ofCrews] as QueryObserverOptions[]);
    if (!crews) return;

    cache.client.removeQueries({
      queryKey: ['crew'],
      predicate: ({ queryKey }) => !crewIds.includes(queryKey[1] as string),
    });
    for (const id of timelines.keepOnlyCrews(crewIds))
      memory.setState(({ drafts }) => ({ drafts: { ...drafts, [id]: undefined } }));
  }

  function followChats(conversations: Conversation[]) {
    for (const { id, readSeq } of conversations) if (timelines.get(id)) timelines.markRead(id, readSeq);
    for (const { id, rev } of [...conversations].sort(byLatestMessage).slice(0, CHATS_AHEAD)) {
      if (rev !== timelines.get(id)?.cursor) void timelines.sync(id);
    }
  }

  function followThreads(runs: Run[]) {
    for (const { id, threadCount } of runs.slice(0, THREADS_AHEAD)) {
      const held = timelines.get(id);
      if (!held?.hasOlder && threadCount !== (held?.messages.filter((message) => !message.deletedAt).length ?? 0))
        void timelines.sync(id);
    }
  }

  const stopFollowing = cache.client.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    const name = (event.query.queryKey as string[]).at(-1);
    if (name === 'crews') followCrews(event.action.data as Crew[]);
    if (event.action.manual) return;
    if (name === 'conversations') followChats(event.action.data as Conversation[]);
    if (name === 'board') followThreads(event.action.data as Run[]);
  });
  followCrews(cache.peek(queries.crews));
  // An observed query is fetched again when it goes stale, whether or not a screen shows it.
  const stopObserving = observer.subscribe(() => undefined);

  return () => {
    stopFollowing();
    stopObserving();
  };
}
