import { useQueryClient } from '@tanstack/react-query';
import { useServices } from '../contexts/services.js';
import { queryOf } from './client.js';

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
