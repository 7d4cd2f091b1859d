import { hashKey, useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { use, useEffect, useId, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../contexts/services.js';
import { ReadsContext, useWhileShown } from '../contexts/shown.js';
import { Refusal } from '../utils/refusal.js';
import { queryOf } from './client.js';

// A refused read means that its record was just deleted, and the screen is on its way out.
const throwOnError = (error) => !(error instanceof Refusal);

function useReadOptions(read, input) {
  const subscribed = useWhileShown();
  const query = queryOf(useStore(useServices().store), read, input);
  return { ...query, subscribed, enabled: Boolean(input), throwOnError };
}

/** Tells the screen of one of its reads, so that it can read ahead for its return, or for another site. */
function useListed(read, input, queryKey) {
  const reads = use(ReadsContext);
  useEffect(() => {
    if (!input) return;
    const listing = { read, input, queryKey };
    reads.add(listing);
    return () => void reads.delete(listing);
  }, [reads, read, input, queryKey]);
}

// A kept answer never stands in for that of another site or supplier, nor a list for other dates.
const subjectOf = ({ siteId, supplierId }) => [siteId, supplierId];
const listOf = (input) => [subjectOf(input), input.from, input.to, input.mode];

/**
 * The latest answer that was true as it reached this screen, so none opens on one that a save has
 * outdated. It stays up until the next, for as long as it is `about` the same thing.
 */
function useTrueAnswer({ data, isStale }, { subscribed, enabled, queryKey }, keptFor) {
  const [edition, read, input] = queryKey;
  const [drawn, setDrawn] = useState({});
  if (!enabled) return undefined;
  const about = hashKey(keptFor ? [edition, read, keptFor(input)] : queryKey);
  if (subscribed && !isStale) {
    if (drawn.data !== data || drawn.about !== about) setDrawn({ about, data });
    return data;
  }
  return drawn.about === about ? drawn.data : undefined;
}

/**
 * What a read answers, read again after every save. It is undefined until the answer is in, and
 * while `input` is false or null. With `keep`, a form's figures stay up while its fields change.
 */
export function useRead(read, input = {}, { keep = false, initialData } = {}) {
  const options = useReadOptions(read, input);
  useListed(read, input, options.queryKey);
  return useTrueAnswer(useQuery({ ...options, initialData }), options, keep && subjectOf);
}

/** An answer that is `known` as the screen opens, and is read only after a later save. */
export function useReadAfterSaves(read, input, known) {
  // An answer can be dropped while its screen is hidden, and `known` may be old by then.
  const opening = useRef(known);
  useEffect(() => void (opening.current = undefined), []);
  return useRead(read, input, { initialData: () => opening.current }) ?? known;
}

/** A read that a form starts from. Later saves, its own included, do not change it. */
export function useReadOnce(read, input = {}) {
  const [kept, keep] = useState();
  const options = useReadOptions(read, input);
  const { data, isStale } = useQuery({
    ...options,
    subscribed: !kept,
    throwOnError: !kept,
  });
  if (!kept && data && !isStale) keep(data);
  return kept;
}

const PAGED = { initialPageParam: 0, getNextPageParam: ({ next }) => next };

function pageReadAhead(client, queryKey) {
  const { data, isInvalidated } = client.getQueryState(queryKey) ?? {};
  return data && !isInvalidated ? { pages: [data], pageParams: [0] } : undefined;
}

async function addPage(fetchNextPage, count) {
  const result = await fetchNextPage({ cancelRefetch: false });
  // A save, or a backup's log, reads the list again and drops the page that was on its way.
  if (result.isSuccess && result.hasNextPage && result.data.pages.length === count)
    setTimeout(() => addPage(fetchNextPage, count));
}

/** A paged read: the first page's other figures, the rows so far, and `more` for the next page. */
export function usePages(read, input) {
  const options = useReadOptions(read, input);
  // Pages belong to the list that was scrolled. Opened again, it reads only its first.
  const queryKey = [...options.queryKey, useId()];
  useListed(read, input, queryKey);
  const client = useQueryClient();
  const initialData = () => pageReadAhead(client, options.queryKey);
  const result = useInfiniteQuery({ ...options, ...PAGED, queryKey, initialData });
  const { fetchNextPage } = result;
  const pages = useTrueAnswer(result, options, listOf)?.pages;
  if (!pages) return undefined;
  const more = () => pages.at(-1).next !== null && addPage(fetchNextPage, pages.length);
  return {
    ...pages[0],
    rows: pages.flatMap(({ rows }) => rows),
    more,
    hasMore: pages.at(-1).next !== null,
  };
}
