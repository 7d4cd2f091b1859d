// Random stretches of every kind of entry, as steps of a worked case, and the slips made in them.
import * as fc from 'fast-check';
import { moneyText } from '../../src/utils/money.js';
import { march } from './saves/inputs.js';

export const SITES = ['neem', 'lake'];
export const WORKERS = ['gopal', 'salim'];
export const SUPPLIERS = ['kaveri', 'gang'];
export const MATERIALS = ['cement', 'sand'];

const OF_WORKER = 'worker date amount';
const OF_SUPPLIER = 'supplier date amount';
const OF_MATERIAL = 'material date quantity';

/** The fields of each kind, besides its site. Any one of them can be the slip. */
const FIELDS = {
  advance: `${OF_WORKER} instalment`,
  moveAdvance: `${OF_WORKER} instalment`,
  instalment: 'worker date instalment',
  repayment: OF_WORKER,
  balancePaid: OF_WORKER,
  extraPay: OF_WORKER,
  cut: OF_WORKER,
  writeOff: OF_WORKER,
  dayLabour: 'date heads rate',
  deliver: `${OF_MATERIAL} supplier rate gst charges`,
  receivedLess: 'quantity',
  consume: `${OF_MATERIAL} wasted work`,
  return: `${OF_MATERIAL} supplier`,
  transfer: OF_MATERIAL,
  count: 'quantity gapUsed',
  bill: `${OF_SUPPLIER} head paidNow`,
  payment: OF_SUPPLIER,
  discount: OF_SUPPLIER,
  refund: OF_SUPPLIER,
  expense: 'date amount head',
  receipt: 'date amount',
  mark: 'status',
  payAll: '',
};
const COMMON = ['mark', 'mark', 'mark', 'deliver', 'deliver', 'consume', 'transfer', 'count'];
export const KINDS = Object.keys(FIELDS);

const money = (max) => fc.integer({ min: 1, max }).map(moneyText);
const whole = (max) => fc.integer({ min: 1, max });

const values = fc.record({
  worker: fc.constantFrom(...WORKERS),
  supplier: fc.constantFrom(...SUPPLIERS),
  material: fc.constantFrom(...MATERIALS),
  date: fc.integer({ min: 2, max: 5 }).map(march),
  amount: money(900_00),
  rate: money(400_00),
  charges: money(200_00),
  paidNow: money(900_00),
  quantity: whole(9),
  heads: whole(9).map(String),
  gst: fc.constantFrom('', '5', '18'),
  instalment: fc.constantFrom('', '0', '100', '250'),
  head: fc.constantFrom('workforce', 'material', 'other'),
  status: fc.constantFrom('full', 'half', 'absent'),
  wasted: fc.boolean(),
  gapUsed: fc.boolean(),
  work: fc.boolean(),
});

const QUANTITIES = { deliver: (units) => 10 * units, count: (units) => 400 + 20 * units };

function entryOf({ kind, sites: [site, toSite], meant, mistaken, which }) {
  const typed = (drawn) => ({
    ...drawn,
    quantity: String(QUANTITIES[kind]?.(drawn.quantity) ?? drawn.quantity),
    work: drawn.work ? `${site} slab` : null,
  });
  const right = typed(meant);
  const { worker, supplier, material, date, work, paidNow } = right;
  const unslipped = {
    moveAdvance: { toSite },
    transfer: { toSite },
    dayLabour: supplier === 'gang' && { supplier },
    deliver: { paidNow },
    count: { material, date, work },
    expense: { category: 'Tools' },
    mark: { worker, date, moveHere: true },
    payAll: { to: date, paidOn: date },
  };
  const names = FIELDS[kind].split(' ').filter(Boolean);
  const fields = Object.fromEntries(names.map((name) => [name, right[name]]));
  const name = names[which % (names.length + 1)];
  return {
    step: { do: kind, site, ...unslipped[kind], ...fields },
    slip: name && { name, value: typed(mistaken)[name] },
  };
}

/** Each entry is its right `step`, and mostly a `slip`: the `name` of a field and a wrong `value`. */
export const mixedRuns = fc.array(
  fc
    .noBias(
      fc.record({
        kind: fc.constantFrom(...KINDS, ...COMMON),
        sites: fc.shuffledSubarray(SITES, { minLength: 2 }),
        meant: values,
        mistaken: values,
        which: fc.nat(999),
      }),
    )
    .map(entryOf),
  { minLength: 90, maxLength: 90 },
);
