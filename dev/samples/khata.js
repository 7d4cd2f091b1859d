// A gang on piece work at each site, and each month's reckoning with the main supplier.
import { balanceOn } from '../../src/services/khata/balances.js';
import { shiftDay } from '../../src/utils/dates.js';
import { ONE_UNIT } from '../../src/utils/quantity.js';
import { nameKeyOf } from '../../src/utils/text.js';

const SATURDAY = 6;
const RATE = 32_50;
const BLANK = {
  mode: null,
  head: null,
  quantity: null,
  rate: null,
  unitName: null,
  restOfId: null,
  restWhenLeft: null,
};

/** Paid each Saturday, measured each month, and then settled to a round figure. */
function pieceWork({ dice, days, newId }) {
  const entries = [];
  let advanced = 0;
  const enter = (entry) => entries[entries.push({ ...BLANK, id: newId(), ...entry }) - 1];
  for (const { date, weekday } of days) {
    if (weekday === SATURDAY)
      advanced += enter({
        date,
        type: 'advance',
        amount: dice.between(2, 4) * 1000_00,
        mode: 'cash',
      }).amount;
    if (!date.endsWith('-25')) continue;
    const area = dice.between(700, 900);
    const measure = { quantity: area * ONE_UNIT, rate: RATE, unitName: 'sq ft' };
    enter({ date, type: 'bill', amount: area * RATE, head: 'workforce', ...measure });
    const due = area * RATE - advanced;
    const rest = due % 100_00;
    const payment = enter({ date, type: 'payment', amount: due - rest, mode: 'upi' });
    if (rest)
      enter({ date, type: 'discount', amount: rest, restOfId: payment.id, restWhenLeft: rest });
    advanced = 0;
  }
  return entries;
}

async function addTallies(tx, days, supplierId) {
  await tx.post();
  // The last month is left for the user to tally.
  for (const first of days.filter(({ date }) => date.endsWith('-01')).slice(1, -1)) {
    const tally = { supplierId, date: shiftDay(first.date, -1) };
    const agreed = await balanceOn(tx, tally);
    await tx.putEntry('tallies', null, { ...tally, agreed, inBooks: agreed });
  }
}

/** Call this last: a tally records the khata as it then stands. */
export async function addKhatas(tx, plan) {
  const name = 'Mohan’s tiling gang';
  const gang = { name, nameKey: nameKeyOf(name), materialsSupplied: 'Floor tiling', gang: 1 };
  const supplierId = await tx.insert('suppliers', gang);
  for (const { id: siteId } of await tx.all('SELECT id FROM sites ORDER BY rowid')) {
    const account = { siteId, supplierId };
    await tx.insert('agreedAmounts', { ...account, amount: (plan.days.length - 1) * 1000_00 });
    await tx.insertEntries(
      'khataEntries',
      pieceWork(plan).map((entry) => ({ ...entry, ...account })),
    );
  }
  await addTallies(tx, plan.days, plan.suppliers[0]);
}
