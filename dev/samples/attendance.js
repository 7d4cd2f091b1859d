import { nameKeyOf } from '../../src/utils/text.js';

const GANG = 'Munna Concrete Gang';

export const addGang = (tx) =>
  tx.insert('suppliers', { name: GANG, nameKey: nameKeyOf(GANG), gang: 1 });

/** Helpers from the street on some days, and now and then a gang for a pour. */
export function addDayLabour(tx, { dice, siteId, days, today, pace, gangId }) {
  const hire = (date, category, heads, rate, supplierId = null) => ({
    siteId,
    date,
    category,
    heads,
    rate,
    amount: heads * rate,
    supplierId,
    mode: supplierId ? null : 'cash',
  });
  return tx.insertEntries(
    'dayLabour',
    days
      .filter(({ date, weekday }) => date < today && weekday !== 0)
      .flatMap(({ date }) => [
        ...dice.times(pace / 20, () => hire(date, 'skilled', dice.between(6, 12), 750_00, gangId)),
        ...dice.times(pace / 3, () => hire(date, 'helper', dice.between(2, 8), 550_00)),
      ]),
  );
}
