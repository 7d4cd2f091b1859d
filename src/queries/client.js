// How the books' reads are keyed and run in react-query.

import { hashKey, notifyManager, QueryClient } from '@tanstack/react-query';

// An answer holds until the books change, however long that is.
const DEFAULTS = { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 };
// A hidden screen is not subscribed, so this is all that keeps its answers for its return.
const KEEP_MS = 10 * 60_000;

const BOOK_READS = { predicate: ({ meta }) => Boolean(meta?.ofBooks) };

export function createReadClient() {
  const client = new QueryClient({ defaultOptions: { queries: DEFAULTS } });
  // Reads that were asked for together are drawn together, in one frame.
  const held = [];
  function release() {
    if (held.length && !client.isFetching(BOOK_READS)) for (const draw of held.splice(0)) draw();
  }
  client.getQueryCache().subscribe(() => held.length && queueMicrotask(release));
  notifyManager.setScheduler((draw) => {
    held.push(draw);
    queueMicrotask(release);
  });
  return client;
}

/** Makes a `change` in the frame that draws the reads now under way. */
export const withNewAnswers = (change) =>
  new Promise((resolve) => notifyManager.schedule(() => resolve(change())));

/** Resolves once every screen that is shown has read what the last save changed. */
export const caughtUp = (client) =>
  client.refetchQueries({ type: 'active', stale: true, ...BOOK_READS }, { cancelRefetch: false });

/** Reads again whichever of some queries a save has outdated. Resolves to whether all are true now. */
export async function renew(client, keys) {
  const hashes = keys.map(hashKey);
  const predicate = ({ queryHash }) => hashes.includes(queryHash);
  await client.refetchQueries({ stale: true, predicate }, { cancelRefetch: false });
  return hashes.every((hash) => client.getQueryCache().get(hash)?.isStale() === false);
}

/** Marks answers as old, all but those of one table that is not among the `written`. */
export function outdate(client, written = new Set()) {
  const predicate = ({ meta }) => !meta?.table || written.has(meta.table);
  // A hidden screen's read that is under way would otherwise end as a true one.
  client.cancelQueries({ type: 'inactive', predicate });
  client.invalidateQueries({ predicate });
}

// A key must be plain data, and minifying does not keep a function's name apart from the others'.
const numbers = new Map();

/** `read` is one of this folder's named exports: a service's function of `(tx, input)`. */
export function queryOf({ edition, books }, read, input = {}) {
  if (!numbers.has(read)) numbers.set(read, numbers.size);
  return {
    queryKey: [edition, numbers.get(read), input],
    queryFn: ({ pageParam }) => books.read(read, { ...input, offset: pageParam }),
    gcTime: KEEP_MS,
    meta: { ofBooks: true, table: read.table },
  };
}
