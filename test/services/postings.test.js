import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { rebuild } from '../../src/services/posting.js';
import { Refusal } from '../../src/utils/refusal.js';
import { agreed, allRows, fullBooks } from '../support/books.js';
import { INPUTS } from '../support/saves/index.js';

const SAVES = Object.entries(INPUTS).flatMap(([save, inputs]) =>
  inputs.map((makeInput) => ({ save, makeInput })),
);

/** Every row, with each account named by its holder: a rebuild may number them anew. */
async function comparableRows(database) {
  const tables = await allRows(database);
  const holders = new Map(tables.accounts.map(({ number, holderId }) => [number, holderId]));
  const byHolder = (key, value) =>
    ['account', 'number'].includes(key) ? holders.get(value) : value;
  return Object.entries(tables).flatMap(([table, rows]) =>
    rows.map((row) => `${table} ${JSON.stringify(row, byHolder)}`).sort(),
  );
}

async function saveAndCheck(start, { save, makeInput }) {
  const [subject, name] = save.split('.');
  await agreed(start.books[subject][name], await makeInput(start));
  const kept = await comparableRows(start.database);
  await start.database.write(rebuild);
  assert.deepEqual(await comparableRows(start.database), kept, save);
}

test('after any run of saves, rebuilding the postings and totals changes nothing', async () => {
  const succeeded = new Set();
  const everySave = fc.shuffledSubarray(SAVES, { minLength: SAVES.length });
  const holds = fc.asyncProperty(everySave, async (shuffled) => {
    const start = await fullBooks();
    // Nothing is left to save once the site has gone.
    const isLast = ({ save }) => Number(save === 'sites.remove');
    for (const step of [...shuffled].sort((a, b) => isLast(a) - isLast(b))) {
      try {
        await saveAndCheck(start, step);
        succeeded.add(step);
      } catch (error) {
        if (!(error instanceof Refusal) && error.name !== 'Warning') throw error;
      }
    }
  });
  await fc.assert(holds, { seed: 2027, numRuns: 4, endOnFailure: true });
  for (const step of SAVES) if (!succeeded.has(step)) await saveAndCheck(await fullBooks(), step);
});
