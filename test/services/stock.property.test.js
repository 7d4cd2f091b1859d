import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { Refusal } from '../../src/utils/refusal.js';
import { agreed, allRows, edit, editLine, march, newBooks, oneLine } from '../support/books.js';

const SUBJECT_OF = {
  use: 'consumption',
  waste: 'consumption',
  count: 'counts',
  return: 'returns',
  transferIn: 'transfers',
  transferOut: 'transfers',
};
const GOING_OUT = ['consumption', 'returns', 'transfers'];

const steps = fc.array(
  fc.noBias(
    fc.record({
      action: fc.constantFrom(
        'challans',
        'challans',
        ...GOING_OUT,
        'counts',
        'less',
        'resize',
        'move',
        'relabel',
        'delete',
      ),
      atLake: fc.boolean(),
      day: fc.integer({ min: 1, max: 5 }),
      units: fc.integer({ min: 1, max: 30 }),
      beforeCount: fc.boolean(),
      wasted: fc.boolean(),
      which: fc.nat(99),
    }),
  ),
  { minLength: 40, maxLength: 50 },
);

async function perform({ books, here, siteId, lakeId, steelId }, step, { stockEntries }) {
  const { action, beforeCount, wasted } = step;
  const [from, toSiteId] = step.atLake ? [lakeId, siteId] : [siteId, lakeId];
  const [date, quantity] = [march(step.day), String(step.units)];
  const typed = {
    ...here,
    siteId: from,
    toSiteId,
    date,
    quantity,
    rate: '380.25',
    amount: '99',
    beforeCount,
    wasted,
  };
  if (GOING_OUT.includes(action)) {
    // What the form shows as on hand is exactly what the save allows.
    const { available } = await books.stock.available(typed);
    const saved = await agreed(books[action].save, typed).then(
      () => true,
      (refusal) => refusal,
    );
    if (step.units * 1000 <= available) return assert.equal(saved, true);
    assert.match(saved.message, new RegExp(`^Only ${available / 1000} bags? on hand$`));
    throw saved;
  }
  if (action === 'challans') return agreed(books.challans.save, oneLine({ ...typed, amount: '' }));
  if (books[action]) return agreed(books[action].save, typed);

  const targets = stockEntries
    .filter(({ kind }) => action !== 'less' || kind === 'delivery')
    .sort((a, b) => a.seq - b.seq);
  const target = targets[step.which % targets.length];
  if (!target) return;
  if (action === 'less') return agreed(books.returns.save, { ...typed, deliveryId: target.id });
  if (action === 'delete' && target.challanId)
    return agreed(books.challans.remove, { id: target.challanId });
  if (action === 'delete') return agreed(books.stock.remove, target);
  const changes = {
    resize: { quantity },
    move: { date, beforeCount },
    relabel: { materialId: steelId, unit: 'kg' },
  };
  if (target.challanId) return editLine(books, target.challanId, changes[action], changes[action]);
  return edit(books[SUBJECT_OF[target.kind]], target.id, changes[action]);
}

/** Walks a register by hand, and compares the services with it. */
async function checkRegister(books, scope, stockEntries) {
  const entries = stockEntries
    .filter(({ siteId, materialId }) => siteId === scope.siteId && materialId === scope.materialId)
    .sort((a, b) => a.date.localeCompare(b.date) || a.place - b.place || a.seq - b.seq);
  const tally = { onHand: 0, short: 0, surplus: 0 };
  const levels = entries.map(({ kind, quantity, date }, index) => {
    if (kind === 'count') {
      if (index > 0)
        tally[quantity < tally.onHand ? 'short' : 'surplus'] += Math.abs(tally.onHand - quantity);
      tally.onHand = quantity;
    } else {
      tally.onHand += ['delivery', 'transferIn'].includes(kind) ? quantity : -quantity;
    }
    const next = entries[index + 1];
    if (next?.date !== date || next.kind === 'count')
      assert.ok(tally.onHand >= 0, `below zero on ${date}`);
    return tally.onHand;
  });
  const { onHand, short, surplus } = await books.stock.summary(scope);
  assert.deepEqual({ onHand, short, surplus }, tally);
  const page = await books.stock.register({ ...scope, offset: 1, limit: 4 });
  assert.deepEqual(
    page.rows.map(({ after }) => after),
    levels.reverse().slice(1, 5),
  );
}

function checkBills({ stockEntries, postings, accounts }) {
  const accountOf = ({ account }) => accounts.find(({ number }) => number === account);
  assert.deepEqual(
    postings
      .filter(({ owed }) => owed !== null)
      .map((posting) =>
        [
          accountOf(posting).siteId,
          accountOf(posting).supplierId,
          posting.date,
          posting.owed,
        ].join(),
      )
      .sort(),
    stockEntries
      .filter(({ supplierId }) => supplierId)
      .map(({ siteId, supplierId, date, kind, amount }) =>
        [siteId, supplierId, date, kind === 'return' ? -amount : amount].join(),
      )
      .sort(),
  );
}

test('through any adds, edits and deletes, stock holds, bills match, and a refusal changes nothing', async () => {
  const outcomes = { saved: 0, refused: 0 };
  const holds = fc.asyncProperty(steps, async (run) => {
    const start = await newBooks();
    let rows = await allRows(start.database);
    for (const step of run) {
      const error = await perform(start, step, rows).then(
        () => null,
        (thrown) => thrown,
      );
      if (error && !(error instanceof Refusal)) throw error;
      outcomes[error ? 'refused' : 'saved'] += 1;
      const before = rows;
      rows = await allRows(start.database);
      if (error) {
        assert.deepEqual(rows, before);
        continue;
      }
      checkBills(rows);
      for (const siteId of [start.siteId, start.lakeId]) {
        for (const materialId of [start.materialId, start.steelId])
          await checkRegister(start.books, { siteId, materialId }, rows.stockEntries);
      }
    }
    await start.services.close();
  });
  await fc.assert(holds, { seed: 2026, numRuns: 20, endOnFailure: true });
  assert.ok(outcomes.saved > 300 && outcomes.refused > 100, JSON.stringify(outcomes));
});
