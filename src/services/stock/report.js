import { earlierOf } from '../../utils/dates.js';
import { sumOf } from '../../utils/numbers.js';
import { bounded } from '../records.js';
import { levelsBefore } from './available.js';
import { stockFigures } from './totals.js';
import { lossWorth } from './worth.js';

const RUPEES = ['inValue', 'loss', 'closingWorth'];

/**
 * What became of each material between two dates. Each row leads from its opening to its closing.
 * Opening stock counted within the dates is part of the opening.
 */
export async function materialReport(tx, { siteId, ...range }) {
  const { from, to: last } = bounded(range);
  const to = earlierOf(last, tx.today);
  const figures = await stockFigures(tx, { siteId, from: range.from, to });
  const rows = [];
  for (const { material, level } of await levelsBefore(tx, { siteId, date: from })) {
    const moved = figures.find((row) => row.material.id === material.id);
    if (!level && !moved.hasEntries) continue;
    const closing = level + moved.change;
    const worthOf = { siteId, materialId: material.id, date: to, quantity: closing };
    rows.push({
      ...moved,
      opening: level + moved.opening,
      cameIn: moved.delivered - moved.receivedLess + moved.transferredIn,
      wentOut: moved.returned + moved.transferredOut,
      closing,
      closingWorth: await lossWorth(tx, worthOf),
    });
  }
  return { rows, ...Object.fromEntries(RUPEES.map((sum) => [sum, sumOf(rows, sum)])) };
}
