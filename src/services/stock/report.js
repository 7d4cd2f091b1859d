import { earlierOf, shiftDay } from '../../utils/dates.js';
import { sumOf } from '../../utils/numbers.js';
import { together } from '../../utils/together.js';
import { bounded } from '../records.js';
import { levelsBefore } from './available.js';
import { stockFigures } from './totals.js';
import { lossWorth } from './worth.js';

const RUPEES = [
  'openingWorth',
  'inValue',
  'surplusWorth',
  'outValue',
  'beforeOpeningWorth',
  'usedWorth',
  'wasteLoss',
  'shortLoss',
  'loss',
  'rateGain',
  'rateDrop',
  'closingWorth',
];

/**
 * Use cost what the other steps leave, as in a trading account. What no use can explain, such as the
 * freight on a load that went back, is a `rateDrop` or a `rateGain`.
 */
async function withRupees(tx, line, { siteId, eve, to }) {
  const worth = (date, quantity) =>
    lossWorth(tx, { siteId, materialId: line.material.id, date, quantity });
  const unrated = line.openingValue ? line.broughtForward : line.opening;
  const [unratedWorth, beforeOpeningWorth, surplusWorth, closingWorth] = await together([
    worth(eve, unrated),
    worth(eve, line.beforeOpening),
    worth(to, line.surplus),
    worth(to, line.closing),
  ]);
  const openingWorth = line.openingValue + unratedWorth;
  const accountedFor = line.outValue + beforeOpeningWorth + line.loss + closingWorth;
  const rest = openingWorth + line.inValue + surplusWorth - accountedFor;
  const usedWorth = line.used && Math.max(0, rest);
  return {
    ...line,
    openingWorth,
    beforeOpeningWorth,
    surplusWorth,
    usedWorth,
    closingWorth,
    rateGain: Math.max(0, -rest),
    rateDrop: Math.max(0, rest - usedWorth),
  };
}

/**
 * What became of each material between two dates. Each row leads from its opening to its closing, in
 * quantity and in rupees. Opening stock counted within the dates is part of the opening.
 */
export async function materialReport(tx, { siteId, ...range }) {
  const { from, to: last } = bounded(range);
  const to = earlierOf(last, tx.today);
  const eve = range.from ? shiftDay(from, -1) : from;
  const [figures, levels] = await together([
    stockFigures(tx, { siteId, from: range.from, to }),
    levelsBefore(tx, { siteId, date: from }),
  ]);
  const lines = levels.flatMap(({ material, level }) => {
    const moved = figures.find((row) => row.material.id === material.id);
    if (!level && !moved.hasEntries) return [];
    return {
      ...moved,
      broughtForward: level,
      opening: level + moved.opening,
      wentOut: moved.returned + moved.transferredOut,
      closing: level + moved.change,
    };
  });
  const rows = await together(lines.map((line) => withRupees(tx, line, { siteId, eve, to })));
  return { rows, ...Object.fromEntries(RUPEES.map((sum) => [sum, sumOf(rows, sum)])) };
}
