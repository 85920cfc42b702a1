import { type Answer, api, type Endpoint, MINUTE_MS, type Sent } from '@chatpace/contract';
import { infiniteQueryOptions, type QueryKey, queryOptions } from '@tanstack/react-query';
import type { Call } from './http';

export type Queries = ReturnType<typeof defineQueries>;

/** Fetched each time that it is shown, and never stored on the phone. */
export const FLEETING = { staleTime: 0, gcTime: MINUTE_MS, meta: { fleeting: true } };

/** Everything that belongs to a crew has a key that starts with this, so that it can go with the crew. */
export const crewKey = (crewId: string) => ['crew', crewId];
export const runsKey = (crewId: string) => [...crewKey(crewId), 'runs'];

export function defineQueries(call: Call) {
  const query = <E extends Endpoint>(queryKey: QueryKey, endpoint: E, input: Sent<E>, lifetime?: typeof FLEETING) =>
    queryOptions<Answer<E>>({ queryKey, queryFn: ({ signal }) => call(endpoint, input, { signal }), ...lifetime });
  const by = (id: string) => ({ params: { id } });

  return {
    me: query(['me', 'profile'], api.getMe, {}),
    mutes: query(['me', 'mutes'], api.listMutes, {}),
    blocks: query(['me', 'blocks'], api.listBlocks, {}),
    crews: query(['crews'], api.listCrews, {}),
    people: query(['people'], api.listPeople, {}),
    races: query(['races'], api.listRaces, {}),
    conversations: query(['conversations'], api.listConversations, {}),

    members: (crewId: string) => query([...crewKey(crewId), 'members'], api.listMembers, by(crewId)),
    removals: (crewId: string) => query([...crewKey(crewId), 'removals'], api.listRemovals, by(crewId), FLEETING),
    spots: (crewId: string) => query([...crewKey(crewId), 'spots'], api.listSpots, by(crewId)),
    board: (crewId: string) => query([...runsKey(crewId), 'board'], api.getBoard, by(crewId)),
    cancelled: (crewId: string) => query([...runsKey(crewId), 'cancelled'], api.listCancelledRuns, by(crewId)),
    run: (crewId: string, runId: string) => query([...runsKey(crewId), runId], api.getRun, by(runId)),
    pastRuns: (crewId: string) =>
      infiniteQueryOptions({
        queryKey: [...runsKey(crewId), 'past'],
        queryFn: ({ pageParam, signal }) =>
          call(api.listPastRuns, { ...by(crewId), query: { before: pageParam } }, { signal }),
        initialPageParam: undefined as string | undefined,
        getNextPageParam: (page) => page.next,
      }),

    photos: (conversationId: string) =>
      infiniteQueryOptions({
        queryKey: ['photos', conversationId],
        queryFn: ({ pageParam, signal }) =>
          call(api.listPhotos, { ...by(conversationId), query: { before: pageParam } }, { signal }),
        initialPageParam: undefined as number | undefined,
        getNextPageParam: (page) => (page.hasOlder ? page.messages[0]?.seq : null),
        ...FLEETING,
      }),
    message: (id: string) => query(['message', id], api.getMessage, by(id), FLEETING),
    person: (id: string) => query(['person', id], api.getPerson, by(id), FLEETING),
    gifs: (q: string) => query(['gifs', q], api.searchGifs, { query: { q } }, FLEETING),
    slug: (crewId: string, slug?: string) =>
      query(['slug', crewId, slug], api.checkSlug, { ...by(crewId), query: { slug } }, FLEETING),
  };
}
