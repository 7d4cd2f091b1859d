import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { KINDS, MATERIALS, mixedRuns, SITES, SUPPLIERS, WORKERS } from '../support/mixedRuns.js';
import { march } from '../support/saves/inputs.js';
import { startRun } from '../support/stockRuns.js';

const RATES = { dailyRate: '555.55', otHourlyRate: '70' };
const SLAB = { name: 'Slab', type: 'Concrete 1:2:4', size: '10', unit: 'cft' };

// With something in every account, few slips are refused, and none decides what opening stock is.
const openingsAt = (site) => [
  { do: 'work', as: `${site} slab`, ...SLAB },
  ...WORKERS.map((worker) => ({ do: 'extraPay', worker, amount: '2,000' })),
  ...MATERIALS.map((material) => ({ do: 'count', material, quantity: '500', rate: '35' })),
  ...SUPPLIERS.flatMap((supplier) => [
    { do: 'opening', supplier, amount: '9' },
    ...MATERIALS.map((material) => ({ do: 'deliver', supplier, material, quantity: '1' })),
  ]),
  ...WORKERS.map((worker) => ({
    do: 'workerOpening',
    worker,
    amount: '5,000',
    isAdvance: true,
    instalment: '200',
  })),
];

const atEverySite = (stepsAt, shared) =>
  SITES.flatMap((site) => stepsAt(site).map((step) => ({ ...step, ...shared, site })));

const START = [
  { do: 'supplier', name: 'gang', gang: true },
  ...WORKERS.map((name) => ({ do: 'worker', name, category: 'helper', ...RATES, sites: SITES })),
  ...atEverySite(openingsAt, { date: march(1) }),
];

const questionsAt = (site) => [
  { ask: 'payday', to: march(14) },
  ...WORKERS.map((worker) => ({ ask: 'worker', worker })),
  ...SUPPLIERS.flatMap((supplier) => ['khata', 'ageing'].map((ask) => ({ ask, supplier }))),
  ...MATERIALS.map((material) => ({ ask: 'stock', material })),
  ...MATERIALS.map((material) => ({ ask: 'work', record: `${site} slab`, material })),
  ...['dashboard', 'cash'].flatMap((ask) => [{ ask }, { ask, from: march(3), to: march(4) }]),
];
const QUESTIONS = [...atEverySite(questionsAt), { ask: 'dues' }];

/** The steps that enter something wrongly, and the one that puts it right. With no slip, it is entered twice. */
function mistakeIn(step, slip) {
  if (step.do === 'payAll' || (step.do === 'count' && !slip)) return { steps: [step] };
  const slipped = slip && { ...step, [slip.name]: slip.value };
  if (step.do === 'mark') {
    const fix = { do: 'fixRates', worker: step.worker, ...RATES };
    return slip ? { steps: [slipped, step] } : { steps: [{ ...fix, dailyRate: '55' }, step], fix };
  }
  if (slip) {
    const { as: record, [slip.name]: meant, work } = step;
    return { steps: [slipped], fix: { do: 'edit', record, [slip.name]: meant, work } };
  }
  const again = `${step.as} again`;
  return {
    steps: [step],
    extra: { ...step, as: again, paidNow: '' },
    fix: { do: 'delete', record: again },
  };
}

async function mustSave({ play }, steps) {
  for (const step of steps) assert.deepEqual(await play(step), {}, JSON.stringify(step));
}

const isOfAdvance = ({ kind }) => kind === 'advance' || kind === 'moveAdvance';

// Where the rules let the order matter: payday pays what stands, an entry moved to a counted day
// lies after the count, and an advance is held in place by what has been moved or written off.
const CORRECTED_BEFORE = {
  payAll: () => true,
  count: ({ kind, date }) => date || kind === 'count',
  moveAdvance: isOfAdvance,
  writeOff: isOfAdvance,
};

test('books reached through wrong entries and their corrections equal those entered right', async () => {
  const corrected = new Set();
  const holds = fc.asyncProperty(mixedRuns, async (entries) => {
    const [right, wrong] = [await startRun(), await startRun()];
    for (const books of [right, wrong]) await mustSave(books, START);
    const fixes = new Set();
    // Another mistake can stand in a correction's way, so it is tried again after the others.
    async function correct(isDue) {
      const due = [...fixes].filter(isDue);
      for (const fix of due) {
        const { kind, ...step } = fix;
        if ((await wrong.play(step)).refused) continue;
        fixes.delete(fix);
        corrected.add(kind);
      }
      if (!due.some((fix) => fixes.has(fix))) return;
      assert.notDeepEqual(due, [...fixes], `Refused: ${JSON.stringify(due)}`);
      await correct(Boolean);
    }

    let challan = null;
    for (const [seq, { slip, ...entry }] of entries.entries()) {
      const isLess = entry.step.do === 'receivedLess';
      const step = { ...entry.step, as: `entry ${seq}`, ...(isLess && { record: challan }) };
      if ((isLess && !challan) || (await right.play(step)).refused) continue;
      if (step.do === 'deliver') challan = step.as;
      await correct((fix) => CORRECTED_BEFORE[step.do]?.(fix));
      const {
        steps: [first, ...others],
        extra,
        fix,
      } = mistakeIn(step, slip);
      if ((await wrong.play(first)).refused) {
        await correct(Boolean);
        await mustSave(wrong, [step]);
        continue;
      }
      await mustSave(wrong, others);
      const isStopped = extra && (await wrong.play(extra)).refused;
      if (fix && !isStopped) fixes.add({ ...fix, kind: step.do });
    }
    await correct(Boolean);

    for (const question of QUESTIONS) {
      const answerOf = async ({ play }) => ({ question, ...(await play(question)) });
      assert.deepEqual(await answerOf(wrong), await answerOf(right));
    }
    for (const { database } of [right, wrong]) await database.close();
  });
  await fc.assert(holds, { seed: 2027, numRuns: 3, endOnFailure: true });
  assert.deepEqual(
    KINDS.filter((kind) => !corrected.has(kind)),
    ['payAll'],
  );
});
