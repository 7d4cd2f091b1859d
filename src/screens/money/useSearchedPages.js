import { useEffect } from 'react';
import { usePages } from '../../queries/useRead.js';

const SCREENFUL = 12;

/** A paged list whose search goes on through older stretches until it has a screenful. */
export function useSearchedPages(read, input) {
  const list = usePages(read, input);
  const isSearching = Boolean(list?.hasMore) && list.rows.length < SCREENFUL;
  useEffect(() => {
    if (isSearching) list.more();
  }, [isSearching, list]);
  return list && { ...list, isSearching };
}
