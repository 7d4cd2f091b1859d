import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../contexts/services.js';
import { useWhileShown } from '../contexts/shown.js';
import { Refusal } from '../utils/refusal.js';
import { PAGED, queryOf } from './client.js';

function useReadOptions(read, input, keep) {
  const whileShown = useWhileShown();
  return {
    ...queryOf(useStore(useServices().store), read, input),
    enabled: Boolean(input) && whileShown,
    // Figures may stay up while a filter changes, but never across sites.
    placeholderData: (data, query) =>
      keep && input && query?.queryKey[2]?.siteId === input.siteId ? data : undefined,
    // A refused read means that its record was just deleted, and the screen is on its way out.
    throwOnError: (error) => !(error instanceof Refusal),
  };
}

/**
 * What a read answers, read again after every save. It is undefined until
 * the answer is in, and while `input` is false or null.
 */
export function useRead(read, input = {}, { keep = false } = {}) {
  return useQuery(useReadOptions(read, input, keep)).data;
}

/** A read that a form starts from. Later saves, its own included, do not change it. */
export function useReadOnce(read, input = {}) {
  const [kept, keep] = useState();
  const options = useReadOptions(read, input, false);
  const { data, isStale } = useQuery({ ...options, enabled: !kept });
  if (!kept && data && !isStale) keep(data);
  return kept;
}

async function addPage(fetchNextPage, count) {
  const result = await fetchNextPage({ cancelRefetch: false });
  // A save, or a backup's log, reads the list again and drops the page that was on its way.
  if (result.isSuccess && result.hasNextPage && result.data.pages.length === count)
    setTimeout(() => addPage(fetchNextPage, count));
}

/** A paged read: the first page's other figures, the rows so far, and `more` for the next page. */
export function usePages(read, input) {
  const options = useReadOptions(read, input, true);
  const { data, fetchNextPage } = useInfiniteQuery({ ...options, ...PAGED });
  if (!data) return undefined;
  const { pages } = data;
  const more = () => pages.at(-1).next !== null && addPage(fetchNextPage, pages.length);
  return {
    ...pages[0],
    rows: pages.flatMap(({ rows }) => rows),
    more,
    hasMore: pages.at(-1).next !== null,
  };
}
