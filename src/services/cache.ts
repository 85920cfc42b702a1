import { type DataTag, QueryClient, type QueryKey } from '@tanstack/react-query';
import { backoffMs, isPassing } from './failure';
import type { Shelf } from './shelf';

export type ServerCache = ReturnType<typeof openCache>;

const KIND = 'query:';

/** What has been fetched. It stays true until an event or a reconnect says otherwise. */
export function openCache(shelf: Shelf) {
  const client = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: Infinity,
        gcTime: Infinity,
        networkMode: 'always',
        retry: (_, error) => isPassing(error),
        retryDelay: backoffMs,
      },
    },
  });
  for (const [hash, data] of shelf.take(KIND)) client.setQueryData(JSON.parse(hash) as QueryKey, data);
  client.getQueryCache().subscribe((event) => {
    if (event.query.meta?.fleeting) return;
    if (event.type === 'removed') shelf.put(KIND + event.query.queryHash, undefined);
    if (event.type === 'updated' && event.action.type === 'success')
      shelf.put(KIND + event.query.queryHash, event.query.state.data);
  });

  /** Fetches again everything under this key. An answer that is on its way may be older than the change, so it is dropped. */
  function refresh(queryKey: QueryKey = []) {
    void client.cancelQueries({ queryKey });
    void client.invalidateQueries({ queryKey });
  }

  type Keyed<T> = { queryKey: DataTag<QueryKey, T, Error> };

  /** Applies an event that says all that changed. */
  function patch<T>({ queryKey }: Keyed<T>, change: (data: T) => T) {
    const state = client.getQueryState(queryKey);
    if (!state) return;
    void client.cancelQueries({ queryKey });
    if (state.data !== undefined) client.setQueryData(queryKey as QueryKey, change(state.data));
    if (state.isInvalidated || state.fetchStatus !== 'idle') refresh(queryKey);
  }

  return {
    client,
    refresh,
    patch,
    peek: <T>({ queryKey }: Keyed<T>) => client.getQueryData<T>(queryKey),
    /** Shows the answer to a write at once. An event may have overtaken that answer, so the server is asked again. */
    settle<T>(query: Keyed<T>, change: (data: T) => T) {
      patch(query, change);
      refresh(query.queryKey);
    },
  };
}
