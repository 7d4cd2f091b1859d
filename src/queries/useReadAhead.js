import { useQueryClient } from '@tanstack/react-query';
import { use } from 'react';
import { useServices } from '../contexts/services.js';
import { ReadsContext } from '../contexts/shown.js';
import { queryOf } from './client.js';
import { moveWhenRead } from './moveWhenRead.js';

function readAll(client, edition, reads) {
  async function readOne([read, input = {}, following]) {
    if (!input) return;
    const answer = await client.fetchQuery(queryOf(edition, read, input));
    if (following) await readAll(client, edition, following(answer));
  }
  // A failure is the screen's to show.
  return Promise.allSettled(reads.map(readOne));
}

/**
 * `readAhead(reads)` gets answers ready for what is about to be drawn. Each is `[read, input]`, as
 * `useRead` takes them. A third part gives the reads that follow from its answer.
 */
export function useReadAhead() {
  const client = useQueryClient();
  const { store } = useServices();
  return (reads) => readAll(client, store.getState(), reads);
}

/** The same for what a screen already shows, with some `changes` to its inputs: another site, or other dates. */
export function useReadAheadWith() {
  const readAhead = useReadAhead();
  const shown = use(ReadsContext);
  return (changes) =>
    readAhead(
      [...shown]
        .filter(({ input }) => Object.keys(changes).every((name) => name in input))
        .map(({ read, input }) => [read, { ...input, ...changes }]),
    );
}

/** `refilter(changes, move)` moves a filter once its figures are read, so that both change together. */
export function useRefilter() {
  const readAheadWith = useReadAheadWith();
  return (changes, move) => moveWhenRead(readAheadWith(changes), move);
}
