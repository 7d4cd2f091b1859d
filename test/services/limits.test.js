import assert from 'node:assert/strict';
import { test } from 'node:test';
import { shiftDay } from '../../src/utils/dates.js';
import { march } from '../support/saves/inputs.js';
import { startRun } from '../support/stockRuns.js';

const MOST = '10,00,00,00,000';
const CRORE = '1,00,00,000';

async function start() {
  const { play } = await startRun();
  const here = { site: 'neem', supplier: 'kaveri', material: 'cement', date: march(10) };
  const attempt = (step) => play({ ...(!step.record && here), ...step });
  return {
    ask: attempt,
    saves: async (step) => assert.deepEqual(await attempt(step), {}),
    refuses: async (step, message) => assert.match((await attempt(step)).refused ?? '', message),
  };
}

/** A crore of bags on hand, whose only price is that of a thousandth of one. */
async function startWithSurplus(total) {
  const run = await start();
  await run.saves({ do: 'opening', amount: '1' });
  await run.saves({ do: 'deliver', as: 'pinch', date: march(1), quantity: '0.001', total });
  await run.saves({ do: 'count', date: march(2), quantity: CRORE });
  return run;
}

test('a worth that is worked out keeps to the limit of one amount', async () => {
  const { ask, saves, refuses } = await startWithSurplus(MOST);
  for (const step of [
    { do: 'consume', wasted: true, quantity: '100' },
    { do: 'count', quantity: '0' },
    { do: 'transfer', toSite: 'lake', quantity: CRORE },
    { do: 'return', quantity: '0.002' },
  ])
    await refuses(step, /on 10 Mar 2026 would be worth more than 1,000 crore/);
  await saves({ do: 'consume', wasted: true, quantity: '0.001' });
  assert.equal((await ask({ ask: 'stock' })).loss, 1e12);

  await saves({
    do: 'work',
    as: 'wall',
    name: 'Wall',
    type: 'Brickwork 1:6',
    size: '1',
    unit: 'cum',
  });
  await saves({ do: 'consume', work: 'wall', quantity: '90,00,000' });
  assert.equal((await ask({ ask: 'work', record: 'wall', material: 'cement' })).value, 1e12);
});

test('a corrected price cannot take a later entry past the limit', async () => {
  const { ask, saves, refuses } = await startWithSurplus('0.01');
  await saves({ do: 'transfer', toSite: 'lake', quantity: CRORE });
  await refuses({ do: 'edit', record: 'pinch', total: MOST }, /10 Mar 2026 would be worth more/);
  assert.equal((await ask({ ask: 'dashboard', site: 'lake' })).material, 1e10);
});

test('no save takes the totals to where they would lose paise', async () => {
  const { ask, saves, refuses } = await start();
  const worker = 'Gopal';
  await saves({ do: 'worker', name: worker, category: 'helper', dailyRate: '1', sites: ['neem'] });
  for (let back = 0; back < 80; back += 1) {
    const date = shiftDay(march(14), -back);
    await saves({ do: 'mark', worker, date, status: 'full' });
    await saves({ do: 'overtime', worker, date, hours: '12' });
  }
  await refuses({ do: 'fixRates', worker, dailyRate: MOST, otHourlyRate: MOST }, /10 lakh crore/);
  assert.equal((await ask({ ask: 'dashboard' })).workforce, 80_00);
});

test('a typed amount hides no product past the limit, and a year of two digits is refused', async () => {
  const { refuses } = await start();
  await refuses({ do: 'bill', quantity: CRORE, rate: MOST, amount: '5' }, /1,000 crore/);
  await refuses({ do: 'bill', amount: '5', date: '0026-03-10' }, /Check its year/);
});
