import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { openNodeDriver } from '../../dev/node/sqlite.js';
import { createPlayer } from '../../dev/replay/player.js';
import { shiftDay } from '../../src/utils/dates.js';
import { moneyText } from '../../src/utils/money.js';
import { sumOf } from '../../src/utils/numbers.js';
import { createPaperBooks } from '../support/khataByHand.js';

const TODAY = '2026-03-14';
const SUPPLIERS = ['kaveri', 'rao'];
const BAGS = 100;

// Few days, so that entries share them, and on both sides of each bucket's edge.
const date = fc
  .constantFrom(0, 1, 30, 31, 60, 61, 90, 91, 120)
  .map((days) => shiftDay(TODAY, -days));
const supplier = fc.constantFrom('kaveri', 'kaveri', 'kaveri', 'rao');
const paise = (most) => fc.integer({ min: 1, max: most }).map((count) => count * BAGS);
const sometimes = (value) => fc.option(value, { nil: undefined, freq: 2 });
const entryOf = (type, more) =>
  fc.record({ type: fc.constant(type), supplier, date, amount: paise(300), ...more });
const billed = { amount: paise(1000), paidNow: sometimes(paise(700)) };
const bills = [
  entryOf('deliver', billed),
  entryOf('bill', { ...billed, head: fc.constantFrom('material', 'workforce', 'other', 'none') }),
];
const others = ['supplierAdvance', 'discount', 'refund'].map((type) => entryOf(type));
const changes = fc.record({ supplier, date, amount: paise(800) }, { requiredKeys: [] });
const opening = fc.record({ amount: fc.integer({ min: -30_000, max: 90_000 }), date });
const openings = fc.record({ kaveri: opening, rao: opening });

/** An entry's fields as a step of the replay types them. */
function typed(type, { amount, paidNow, ...fields }) {
  return {
    ...fields,
    ...(amount && { [type === 'deliver' ? 'total' : 'amount']: moneyText(amount) }),
    ...(paidNow && { paidNow: moneyText(paidNow) }),
  };
}

async function startBooks(opened) {
  const player = await createPlayer(openNodeDriver());
  async function play(step) {
    const answer = await player.play({ ...(step.supplier && { site: 'neem' }), ...step });
    assert.equal(answer.refused, undefined, JSON.stringify(step));
    return answer;
  }
  await play({ do: 'today', date: TODAY });
  await play({ do: 'site', as: 'neem', name: 'Neem Villa', budget: '0', startDate: '2025-11-01' });
  for (const [name, { amount, date: since }] of Object.entries(opened)) {
    await play({ do: 'supplier', as: name, name });
    await play({
      do: 'opening',
      supplier: name,
      amount: moneyText(amount),
      isAdvance: amount < 0,
      date: since,
    });
  }
  const idOf = async (label) => (await player.labels.find(label)).id;
  return {
    ...player,
    play,
    enter: (as, { type, ...fields }) =>
      play({
        do: type,
        as,
        ...(type === 'deliver' && { material: 'cement', quantity: String(BAGS), rate: '1' }),
        ...(type === 'deliver' && fields.paidNow && { paidAs: `paid ${as}` }),
        ...typed(type, fields),
      }),
    scopeOf: async (name) => ({ siteId: await idOf('neem'), supplierId: await idOf(name) }),
  };
}

/** Does one thing in the app and on paper. `known` holds the [label, entry] pairs so far. */
async function doInBoth({ app, paper, known }, { pick, fields, ...action }) {
  if (action.type) {
    const label = `entry ${known.length}`;
    const { type, paidNow, discountRest } = action;
    await app.enter(label, action);
    const entry = paper.add({ ...action, ...(type === 'deliver' && { head: 'material' }) });
    known.push([label, entry]);
    const payment = { ...action, type: 'payment', head: null, amount: paidNow, bill: entry };
    const paid = paidNow && paper.add(payment);
    if (paid && type === 'deliver') known.push([`paid ${label}`, paid]);
    if (discountRest) paper.leaveRest(entry);
    return;
  }
  const fits = { leaveRest: 'payment', receivedLess: 'deliver' }[action.do];
  const fitting = known.filter(
    ([, entry]) => paper.holds(entry) && entry.type === (fits ?? entry.type),
  );
  if (!fitting.length) return;
  const [record, entry] = fitting[pick % fitting.length];
  if (action.do === 'edit') {
    await app.play({ do: 'edit', record, ...typed(entry.type, fields) });
    paper.change(entry, fields);
    for (const less of entry.less ?? []) less.amount = entry.amount / BAGS;
  } else if (action.do === 'delete') {
    await app.play({ do: 'delete', record });
    paper.remove(entry);
  } else if (action.do === 'leaveRest') {
    await app.play({ do: 'edit', record, discountRest: true });
    paper.leaveRest(entry);
  } else {
    await app.play({ do: 'receivedLess', record, quantity: '1' });
    const less = paper.add({
      ...entry,
      type: 'receivedLess',
      amount: entry.amount / BAGS,
      bill: entry,
    });
    entry.less = [...(entry.less ?? []), less];
  }
}

async function assertSameFigures(app, paper) {
  const figures = SUPPLIERS.map(paper.figuresOf);
  for (const [index, { rows, buckets, oldestUnpaidDays }] of figures.entries()) {
    const name = SUPPLIERS[index];
    const listed = (await app.books.suppliers.list(await app.scopeOf(name))).rows;
    assert.deepEqual(
      {
        running: (await app.play({ ask: 'khata', supplier: name })).running,
        buckets: (await app.play({ ask: 'ageing', supplier: name })).buckets,
        oldestUnpaidDays: listed.find((row) => row.name === name).oldestUnpaidDays,
      },
      { running: rows.map(({ balance }) => balance), buckets, oldestUnpaidDays },
    );
  }
  const dashboard = await app.play({ ask: 'dashboard', site: 'neem' });
  for (const head of ['material', 'workforce', 'other'])
    assert.equal(
      dashboard[head],
      sumOf(
        figures.map(({ spend }) => spend),
        head,
      ),
      head,
    );
}

async function assertSamePages(app, { rows }, openedWith, [from, to]) {
  const balanceAfter = (some) => some.at(-1)?.balance ?? openedWith;
  const input = { ...(await app.scopeOf('kaveri')), from, to, limit: 4 };
  const running = [];
  for (let offset = 0; offset !== null;) {
    const page = await app.books.khata.page({ ...input, offset });
    assert.equal(page.broughtForward, balanceAfter(rows.filter((row) => row.date < from)));
    assert.equal(page.closing, balanceAfter(rows.filter((row) => row.date <= to)));
    running.push(...page.rows.map((row) => ({ date: row.date, balance: row.balance })));
    offset = page.next;
  }
  assert.deepEqual(
    running.reverse(),
    rows.filter((row) => row.date >= from && row.date <= to),
  );
}

test('balances, ageing, rests and discounts are as worked by hand, after every save', async () => {
  const payment = entryOf('payment', { upTo: sometimes(date), discountRest: fc.boolean() });
  const correction = fc.record({
    do: fc.constantFrom('edit', 'edit', 'edit', 'delete', 'leaveRest', 'receivedLess'),
    pick: fc.nat(),
    fields: changes,
  });
  const action = fc.oneof(...bills, ...bills, ...others, payment, payment, {
    arbitrary: correction,
    weight: 7,
  });
  const actions = fc.array(action, { minLength: 40, maxLength: 40 });
  const holds = fc.asyncProperty(openings, actions, date, date, async (opened, all, ...ends) => {
    const both = {
      app: await startBooks(opened),
      paper: createPaperBooks(opened, TODAY),
      known: [],
    };
    for (const next of all) {
      await doInBoth(both, next);
      both.paper.lowerDiscounts();
      await assertSameFigures(both.app, both.paper);
    }
    await assertSamePages(
      both.app,
      both.paper.figuresOf('kaveri'),
      opened.kaveri.amount,
      ends.sort(),
    );
    await both.app.database.close();
  });
  await fc.assert(holds, { seed: 2027, numRuns: 12, unbiased: true, endOnFailure: true });
});

async function figuresAfter(opened, work) {
  const app = await startBooks(opened);
  await work(app);
  const figures = [await app.play({ ask: 'dashboard', site: 'neem', from: shiftDay(TODAY, -60) })];
  for (const name of SUPPLIERS)
    for (const ask of ['khata', 'ageing', 'dashboard'])
      figures.push(await app.play({ ask, supplier: name }));
  await app.database.close();
  return figures;
}

test('khatas reached through wrong entries and their corrections equal those entered right', async () => {
  const entry = fc.oneof(...bills, ...others, entryOf('payment'));
  const attempt = fc.record({
    right: entry,
    wrong: changes,
    stray: sometimes(entry),
    turn: fc.nat(),
  });
  const attempts = fc.array(attempt, { minLength: 12, maxLength: 12 });
  const holds = fc.asyncProperty(openings, attempts, paise(300), async (opened, all, amount) => {
    const settling = {
      type: 'payment',
      supplier: 'kaveri',
      date: TODAY,
      amount,
      discountRest: true,
    };
    const enteredRight = await figuresAfter(opened, async (app) => {
      for (const [index, { right }] of all.entries()) await app.enter(`entry ${index}`, right);
      await app.enter('settling', settling);
    });
    const corrected = await figuresAfter(opened, async (app) => {
      for (const [index, { right, wrong, stray }] of all.entries()) {
        await app.enter(`entry ${index}`, { ...right, ...wrong });
        if (stray) await app.enter(`stray ${index}`, { ...stray, paidNow: 0 });
      }
      await app.enter('settling', settling);
      for (const [index, { right, wrong, stray }] of [...all.entries()].sort(
        ([, a], [, b]) => a.turn - b.turn,
      )) {
        const fields = Object.fromEntries(Object.keys(wrong).map((name) => [name, right[name]]));
        await app.play({ do: 'edit', record: `entry ${index}`, ...typed(right.type, fields) });
        if (stray) await app.play({ do: 'delete', record: `stray ${index}` });
      }
      await app.play({ do: 'edit', record: 'settling', discountRest: true });
    });
    assert.deepEqual(corrected, enteredRight);
  });
  await fc.assert(holds, { seed: 2027, numRuns: 10, unbiased: true, endOnFailure: true });
});
