import { CATEGORIES } from '../../constants/kinds.js';
import { together } from '../../utils/together.js';
import { dayLabourIn } from '../attendance/dayLabour.js';
import { totalDay } from '../attendance/marks.js';
import { sheet } from '../attendance/sheet.js';
import { cashTotals } from '../money/cashBook.js';
import { mustFind } from '../records.js';
import { WORK_NAME } from '../stock/workNames.js';

const OF_THE_DAY = `materials material CROSS JOIN stockEntries entry
  WHERE siteId = :siteId AND materialId = material.id AND date = :date`;

/** Who worked at a site on a day, what came and what was used. */
export async function dayReport(tx, { siteId, date }) {
  const day = { siteId, date, from: date, to: date };
  const [crew, hired] = await together([sheet(tx, day), dayLabourIn(tx, day)]);
  return together({
    site: mustFind(tx, 'sites', siteId),
    date,
    ...totalDay(crew, hired),
    hired: hired.rows,
    crew: Object.keys(CATEGORIES).map((category) => ({
      category,
      heads: totalDay(crew.filter((row) => row.category === category)).heads,
    })),
    delivered: tx.all(
      `SELECT material.name, unit, unitName, sum(amount) AS amount, sum(quantity) AS quantity,
         sum((SELECT sum(quantity) FROM stockEntries WHERE deliveryId = entry.id)) AS less,
         (SELECT name FROM suppliers WHERE id = supplierId) AS supplierName
       FROM ${OF_THE_DAY} AND kind = 'delivery'
       GROUP BY materialId, supplierId ORDER BY min(seq)`,
      day,
    ),
    consumed: tx.all(
      `SELECT material.name, unit, unitName, ${WORK_NAME}, cause, sum(used) AS used,
         sum(iif(kind = 'waste', quantity, 0)) AS wasted
       FROM ${OF_THE_DAY} AND (used OR kind = 'waste')
       GROUP BY materialId, workId, cause ORDER BY min(seq)`,
      day,
    ),
    cash: cashTotals(tx, day),
  });
}
