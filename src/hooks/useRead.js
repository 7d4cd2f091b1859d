import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { createContext, use, useId } from 'react';
import { useStore } from 'zustand';
import { useBooks, useLedger } from '../contexts/ledger.js';
import { Refusal } from '../utils/refusal.js';

/** A hidden screen does not read again after a save until it is shown. */
export const ShownContext = createContext(true);

export function useReadKey(name, input) {
  const edition = useStore(useLedger().store, (state) => state.edition);
  return [edition, name, input];
}

function useReadOptions(name, input, { keep = false, once = false } = {}) {
  const books = useBooks();
  const shown = use(ShownContext);
  const [subject, method] = name.split('.');
  const options = {
    queryKey: useReadKey(name, input),
    enabled: (query) => Boolean(input) && (shown || query.state.data === undefined),
    staleTime: once ? 'static' : Infinity,
    // Figures may stay up while a filter changes, but never across sites.
    placeholderData: (data, query) =>
      keep && input && query?.queryKey[2]?.siteId === input.siteId ? data : undefined,
    // A refused read means that its record was just deleted, and the screen is on its way out.
    throwOnError: (error) => !(error instanceof Refusal),
  };
  return [options, (more) => books[subject][method]({ ...input, ...more })];
}

/**
 * What `books.subject.name(input)` answers, read again after every save. It is undefined until
 * the answer is in, and while `input` is false or null.
 */
export function useRead(name, input = {}, choices) {
  const [options, read] = useReadOptions(name, input, choices);
  return useQuery({ ...options, queryFn: () => read() }).data;
}

/** A read that a form starts from. Later saves, its own included, do not change it. */
export const useReadOnce = (name, input) =>
  useRead(name, { ...input, reader: useId() }, { once: true });

/** A paged read: the first page's other figures, the rows so far, and `more` for the next page. */
export function usePages(name, input) {
  const [options, read] = useReadOptions(name, input, { keep: true });
  const { data, fetchNextPage } = useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }) => read({ offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: ({ next }) => next,
  });
  if (!data) return undefined;
  const { pages } = data;

  async function more() {
    if (pages.at(-1).next === null) return;
    const result = await fetchNextPage({ cancelRefetch: false });
    // A save, or a backup's log, reads the list again and drops the page that was on its way.
    if (result.isSuccess && result.hasNextPage && result.data.pages.length === pages.length)
      setTimeout(more);
  }
  return { ...pages[0], rows: pages.flatMap(({ rows }) => rows), more };
}
