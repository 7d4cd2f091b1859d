// Random stretches of work with cement on three sites, as steps of a worked case.
import * as fc from 'fast-check';
import { openNodeDriver } from '../../dev/node/sqlite.js';
import { createPlayer } from '../../dev/replay/player.js';
import { moneyText } from '../../src/utils/money.js';
import { march } from './saves/inputs.js';

export const SITES = ['neem', 'lake', 'school'];
export const SUPPLIERS = ['kaveri', 'rao'];
export const ADDING = [
  'deliver',
  'deliver',
  'deliver',
  'consume',
  'consume',
  'count',
  'count',
].concat(['transfer', 'transfer', 'transfer', 'return', 'receivedLess']);

export const runsOf = (actions) =>
  fc.array(
    fc.noBias(
      fc.record({
        action: fc.constantFrom(...actions),
        sites: fc.shuffledSubarray(SITES, { minLength: 2, maxLength: 2 }),
        supplier: fc.constantFrom(...SUPPLIERS),
        day: fc.integer({ min: 2, max: 6 }),
        units: fc.integer({ min: 1, max: 14 }),
        rate: fc.constantFrom(null, 0, 330_00, 380_33, 420_07, 99_99, 1),
        typed: fc.constantFrom(null, null, null, 1000_01),
        ticks: fc.tuple(fc.boolean(), fc.boolean()),
        flag: fc.boolean(),
        which: fc.nat(999),
      }),
    ),
    { minLength: 60, maxLength: 70 },
  );

export const rupeeText = (paise) => (paise === null ? '' : moneyText(paise));
export const quantityOf = ({ action, units }) =>
  ['deliver', 'count'].includes(action) ? units * 2 : units;

/** The step that adds a drawn entry. `line` is the delivery that a "received less" is of. */
export function addingStep(drawn, label, line) {
  const { action, sites, supplier, day, rate, typed, ticks, flag } = drawn;
  const own = {
    deliver: { supplier, rate: rupeeText(rate) },
    consume: { wasted: flag },
    count: { rate: rupeeText(rate), gapUsed: flag },
    transfer: { toSite: sites[1], amount: rupeeText(typed), toBeforeCount: ticks[1] },
    return: { supplier, amount: rupeeText(typed) },
    receivedLess: { record: line, amount: rupeeText(typed) },
  };
  return {
    do: action,
    as: label,
    site: sites[0],
    material: 'cement',
    date: march(day),
    quantity: String(quantityOf(drawn)),
    beforeCount: ticks[0],
    ...own[action],
  };
}

export async function startRun() {
  const player = await createPlayer(openNodeDriver());
  const { play, labels, books } = player;
  await play({ do: 'today', date: march(14) });
  for (const name of SITES) await play({ do: 'site', as: name, name, startDate: march(1) });
  for (const name of [...SUPPLIERS, 'shop']) await play({ do: 'supplier', as: name, name });
  const idOf = async (label) => (await labels.find(label)).id;
  const scopeOf = async (site) => ({ siteId: await idOf(site), materialId: await idOf('cement') });
  const registerAt = async (site) =>
    (await books.stock.register({ ...(await scopeOf(site)), limit: Infinity })).rows.reverse();
  return { ...player, idOf, scopeOf, registerAt };
}
