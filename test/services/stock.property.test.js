import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { stepsOf } from '../../src/reports/materialReport.js';
import { march } from '../support/books.js';
import { applyStep, figuresOf, registerOf } from '../support/stockRules.js';
import {
  ADDING,
  addingStep,
  quantityOf,
  runsOf,
  rupeeText,
  SITES,
  startRun,
  SUPPLIERS,
} from '../support/stockRuns.js';

function addedEntries(drawn, seq, line) {
  const { action, sites, supplier, day, rate, typed, ticks, flag } = drawn;
  const entry = { kind: action, label: `r${seq}`, seq, day, quantity: quantityOf(drawn) };
  const own = {
    deliver: [{ supplier, rate }],
    consume: [{ wasted: flag }],
    count: [{ rate, gapUsed: flag }],
    transfer: ['transferOut', 'transferIn'].map((kind) => ({ kind, typed })),
    return: [{ supplier, typed }],
    receivedLess: [{ line, typed }],
  };
  return own[action].map((half, at) => ({ ...entry, site: sites[at], ticked: ticks[at], ...half }));
}

/** One drawn step, for the books and for the plain rules. Null when it has nothing to work on. */
function bothWays(drawn, seq, entries) {
  const { action, which, units, day, rate, supplier, ticks } = drawn;
  const needsLine = ['receivedLess', 'rate', 'supplier'].includes(action);
  const targets = entries.filter(({ kind }) => !needsLine || kind === 'deliver');
  const { label, day: formerDay } = targets[which % targets.length] ?? {};
  if (!label && (needsLine || !ADDING.includes(action))) return null;
  if (ADDING.includes(action))
    return [
      addingStep(drawn, `r${seq}`, label),
      { do: 'add', entries: addedEntries(drawn, seq, label) },
    ];
  if (action === 'delete')
    return [
      { do: 'delete', record: label },
      { do: 'delete', label },
    ];
  const [typed, changes] = {
    quantity: [{ quantity: String(units) }, { quantity: units }],
    date: [{ date: march(day), ...(day !== formerDay && { beforeCount: ticks[0] }) }, { day }],
    rate: [{ rate: rupeeText(rate) }, { rate }],
    supplier: [{ supplier }, { supplier }],
  }[action];
  return [
    { do: 'edit', record: label, ...typed },
    { do: 'edit', label, changes, ticked: ticks[0] },
  ];
}

/** What a form shows of a step that sends stock out: the most that can go, and its value. */
async function shownFor(run, step) {
  if (!['consume', 'return', 'transfer'].includes(step.do)) return null;
  const supplierId = step.supplier && (await run.idOf(step.supplier));
  const input = { ...step, ...(await run.scopeOf(step.site)), supplierId };
  const { available } = await run.books.stock.available(input);
  const preview = step.amount === '' && (await run.books[`${step.do}s`].preview(input));
  return { most: available / 1000, ...preview };
}

async function checkSite(run, entries, site) {
  assert.deepEqual(
    (await run.registerAt(site)).map(({ level, amount, loss }) => [
      level / 1000,
      amount ?? 0,
      loss,
    ]),
    registerOf(entries, site).map(({ level, value, loss }) => [level, value, loss]),
  );
  assert.deepEqual(
    await run.play({ ask: 'stock', site, material: 'cement' }),
    figuresOf(entries, site),
  );
}

async function checkReport(run, entries, site) {
  const dates = { from: march(3), to: march(5) };
  const { rows } = await run.books.stock.report({ ...(await run.scopeOf(site)), ...dates });
  const closing = registerOf(entries, site).findLast(({ day }) => day <= 5)?.level ?? 0;
  for (const row of rows) {
    const addedUp = (part) =>
      stepsOf([row])
        .slice(0, -1)
        .reduce(
          (sum, step) => sum + (step.label.startsWith('−') ? -1 : 1) * (row[step[part]] ?? 0),
          0,
        );
    assert.deepEqual([addedUp('figure'), row.closing], [closing * 1000, closing * 1000]);
    assert.equal(addedUp('rupees'), row.closingWorth);
  }
}

test('through any adds, edits and deletes, the books agree with a plain reading of the rules', async () => {
  const outcomes = { saved: 0, refused: 0 };
  const actions = [...ADDING, 'quantity', 'date', 'date', 'rate', 'supplier', 'delete'];
  const holds = fc.asyncProperty(runsOf(actions), async (draws) => {
    const run = await startRun();
    let entries = [];
    for (const [seq, drawn] of draws.entries()) {
      const [step, plainStep] = bothWays(drawn, seq, entries) ?? [];
      if (!step) continue;
      const shown = await shownFor(run, step);
      const { refused } = await run.play(step);
      const plain = applyStep(entries, plainStep, SITES);
      assert.match(refused ?? 'saved', plain.refused ?? /^saved$/, `${seq}: ${refused}`);
      if (shown && step.quantity > shown.most)
        assert.ok(refused.startsWith(`Only ${shown.most} bag`));
      else if (shown) assert.doesNotMatch(refused ?? '', /on hand|fall short/);
      outcomes[refused ? 'refused' : 'saved'] += 1;
      entries = plain.entries ?? entries;
      if (!refused && shown && 'value' in shown) assert.equal(shown.value, entries.at(-1).value);
      for (const site of SITES) await checkSite(run, entries, site);
    }
    for (const site of SITES) await checkReport(run, entries, site);
    await run.database.close();
  });
  await fc.assert(holds, { seed: 2026, numRuns: 15, endOnFailure: true });
  assert.ok(outcomes.saved > 500 && outcomes.refused > 100, JSON.stringify(outcomes));
});

// Every slip but a wrong date leaves at least as much on hand as the truth.
const more = ({ quantity }) => ({ quantity: `${quantity}0` });
const less = () => ({ quantity: '0.5' });
const SLIPS = {
  deliver: [
    more,
    () => ({ rate: '3,800' }),
    () => ({ supplier: 'shop' }),
    () => ({ date: march(1) }),
  ],
  count: [more],
  consume: [less, ({ wasted }) => ({ wasted: !wasted })],
  return: [less, () => ({ amount: '7' })],
  receivedLess: [less, () => ({ amount: '7' })],
  transfer: [() => ({ amount: '7' })],
};

/** Books with something of their own from the start, so that no slip decides what opening stock is. */
async function startWithHistory() {
  const run = await startRun();
  for (const site of SITES) {
    const first = { site, date: march(1) };
    await run.play({ do: 'count', ...first, material: 'cement', quantity: '5', rate: '350' });
    for (const supplier of SUPPLIERS)
      await run.play({ do: 'opening', ...first, supplier, amount: '9' });
  }
  return run;
}

async function everythingIn(run) {
  const figures = [];
  for (const site of SITES) {
    const rows = await run.registerAt(site);
    figures.push(rows.map(({ id, challanId, opens, ...row }) => row));
    figures.push(await run.play({ ask: 'stock', site, material: 'cement' }));
    figures.push(await run.play({ ask: 'dashboard', site }));
    for (const supplier of [...SUPPLIERS, 'shop'])
      figures.push(await run.play({ ask: 'khata', site, supplier }));
  }
  return figures;
}

/** Puts right what a slip changed. A delivery that moves is ticked as it lies in the `right` books. */
async function correction(right, step, slip) {
  const fields = Object.keys(slip).map((name) => [name, step[name]]);
  const fix = { do: 'edit', record: step.as, ...Object.fromEntries(fields) };
  if (!slip.date) return fix;
  const { lines } = await right.books.challans.draft({ id: await right.idOf(step.as) });
  const line = { ...(await right.scopeOf(step.site)), id: lines[0].id, date: step.date };
  return { ...fix, beforeCount: (await right.books.stock.available(line)).beforeCount };
}

test('stock reached through wrong entries and their corrections equals the same entered right', async () => {
  let corrected = 0;
  const holds = fc.asyncProperty(runsOf(ADDING), async (draws) => {
    const [right, wrong] = [await startWithHistory(), await startWithHistory()];
    const slips = [];
    async function correctAll() {
      for (const [step, slip] of slips.splice(0)) {
        const { refused } = await wrong.play(slip ? await correction(right, step, slip) : step);
        // A count that a recount replaced has nothing left to correct.
        assert.match(refused ?? 'saved', step.do === 'count' ? /^saved$|no longer/ : /^saved$/);
        corrected += 1;
      }
    }
    let line = null;
    for (const [seq, drawn] of draws.entries()) {
      if (drawn.action === 'receivedLess' && !line) continue;
      const step = addingStep(drawn, `r${seq}`, line);
      if ((await right.play(step)).refused) continue;
      if (step.do === 'deliver') line = step.as;
      const slip = SLIPS[step.do][drawn.which % 5]?.(step);
      if (slip?.date) await correctAll();
      if ((await wrong.play({ ...step, ...slip })).refused) {
        await correctAll();
        assert.deepEqual(await wrong.play({ ...step, ...slip }), {});
      }
      if (slip) slips.push([step, slip]);
      if (step.do === 'deliver' && !slip) {
        await wrong.play({ ...step, as: `twice${seq}` });
        slips.push([{ do: 'delete', record: `twice${seq}` }]);
      }
    }
    await correctAll();
    assert.deepEqual(await everythingIn(wrong), await everythingIn(right));
    for (const { database } of [right, wrong]) await database.close();
  });
  await fc.assert(holds, { seed: 2027, numRuns: 10, endOnFailure: true });
  assert.ok(corrected > 150, `${corrected} corrections`);
});
