// How the books' reads are keyed, run and kept fresh in react-query.

import { QueryClient } from '@tanstack/react-query';

// The database is the only cache: a read hardly outlives its screen, and goes stale on a save.
const DEFAULTS = { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 };

/** An outdated read that no screen holds is dropped at once, so that none can open on old figures. */
export function createReadClient() {
  const client = new QueryClient({ defaultOptions: { queries: DEFAULTS } });
  const cache = client.getQueryCache();
  cache.subscribe(({ type, action, query }) => {
    const mayBeLeft = type === 'observerRemoved' || action?.type === 'invalidate';
    if (mayBeLeft && query.state.isInvalidated && query.getObserversCount() === 0)
      cache.remove(query);
  });
  return client;
}

// A key must be plain data, and minifying does not keep a function's name apart from the others'.
const numbers = new Map();

/** `read` is one of this folder's named exports: a service's function of `(tx, input)`. */
export function queryOf({ edition, books }, read, input = {}) {
  if (!numbers.has(read)) numbers.set(read, numbers.size);
  return {
    queryKey: [edition, numbers.get(read), input],
    queryFn: ({ pageParam }) => books.read(read, { ...input, offset: pageParam }),
  };
}

export const PAGED = { initialPageParam: 0, getNextPageParam: ({ next }) => next };

/** For a screen coming into view: reads what went out of date while it was hidden. */
export const catchUp = (client) =>
  client.refetchQueries(
    { predicate: (query) => query.state.isInvalidated && query.isActive() },
    { cancelRefetch: false },
  );
