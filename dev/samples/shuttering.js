// Shuttering is the contractor's own: it starts as opening stock, and goes from site to site.
import { PLACE } from '../../src/services/stock/places.js';
import { ONE_UNIT } from '../../src/utils/quantity.js';
import { nameKeyOf } from '../../src/utils/text.js';

const NAME = 'Plywood';
const SHEETS = 400;
const RATE = 1450_00;

export async function addShuttering(tx, { dice, days, newId }) {
  const materialId = await tx.insert('materials', {
    name: NAME,
    nameKey: nameKeyOf(NAME),
    unit: 'piece',
  });
  const yards = await tx.all(`SELECT id AS siteId, ${SHEETS} AS sheets FROM sites ORDER BY rowid`);
  const entries = [];
  const enter = ({ siteId }, date, kind, sheets, more) =>
    entries.push({
      siteId,
      materialId,
      date,
      kind,
      place: PLACE[kind] ?? PLACE.beforeCount,
      quantity: sheets * ONE_UNIT,
      amount: null,
      openingRate: null,
      transferId: null,
      otherSiteId: null,
      ...more,
    });

  for (const yard of yards)
    enter(yard, days[0].date, 'opening', SHEETS, { openingRate: RATE, amount: SHEETS * RATE });
  for (const { date } of days.filter(({ weekday }) => weekday === 1)) {
    yards.sort((a, b) => a.sheets - b.sheets);
    const [from, to] = [yards.at(-1), yards[0]];
    const sheets = dice.between(20, 80);
    const lorry = { transferId: newId(), amount: 0 };
    enter(from, date, 'transferOut', sheets, { ...lorry, otherSiteId: to.siteId });
    enter(to, date, 'transferIn', sheets, { ...lorry, otherSiteId: from.siteId });
    from.sheets -= sheets;
    to.sheets += sheets;
    if (dice.chance(0.2)) enter(to, date, 'count', (to.sheets -= dice.between(0, 1)));
  }
  await tx.insertEntries('stockEntries', entries);
}
