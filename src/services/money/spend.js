import { COST_ITEMS, SPEND_HEADS } from '../../constants/entries.js';
import { formatPercent, multiplyDivide, sumOf } from '../../utils/numbers.js';
import { nameKeyOf } from '../../utils/text.js';
import { together } from '../../utils/together.js';
import { gangAdvanceCosts } from '../khata/gangs.js';
import { costItem, readCostItem } from '../postings/items.js';
import { siteTotals } from '../postings/totals.js';
import { spendEntries } from './spendEntries.js';

/** The advances that gangs hold, in the shape of kept totals. No one entry posts them. */
export const gangTotals = async (tx, scope) =>
  (await gangAdvanceCosts(tx, scope)).map(({ supplierId, cost }) => ({
    head: 'workforce',
    item: costItem('gangAdvance', supplierId),
    cost,
    received: 0,
  }));

const totalsBy = async (tx, scope, columns) =>
  (await together([siteTotals(tx, scope, columns), gangTotals(tx, scope)])).flat();

async function spendIn(tx, scope) {
  const totals = await totalsBy(tx, scope, 'head');
  const heads = Object.keys(SPEND_HEADS).map((name) => [
    name,
    sumOf(
      totals.filter(({ head }) => head === name),
      'cost',
    ),
  ]);
  return {
    ...Object.fromEntries(heads),
    total: sumOf(totals, 'cost'),
    received: sumOf(totals, 'received'),
  };
}

/** A head's percentage of those that are above zero, where returns have not taken it below. */
export function shareOfSpend(figures, head) {
  const whole = Object.keys(SPEND_HEADS).reduce((sum, each) => sum + Math.max(0, figures[each]), 0);
  return figures[head] > 0 ? formatPercent(figures[head], whole) : null;
}

function judgeBudget(budget, spent) {
  if (budget === 0) return { budget, spent, remaining: null, percent: null, level: 'none' };
  const nearest = multiplyDivide(Math.max(0, spent), 100, budget);
  const use = { budget, spent, remaining: budget - spent };
  // The percentage is never rounded across a threshold, where it would contradict the colour.
  if (spent > budget) return { ...use, level: 'red', percent: Math.max(101, nearest) };
  if (spent * 5 >= budget * 4) return { ...use, level: 'amber', percent: nearest };
  return { ...use, level: 'ok', percent: Math.min(79, nearest) };
}

/** A site's spend and receipts in a range, and its budget and contract against those of all time. */
export async function siteSpend(tx, { id: siteId, budget, contract }, { from, to } = {}) {
  const allTime = await spendIn(tx, { siteId });
  return {
    ...(from || to ? await spendIn(tx, { siteId, from, to }) : allTime),
    ...judgeBudget(budget, allTime.total),
    everReceived: allTime.received,
    toCollect: contract === null ? null : contract - allTime.received,
  };
}

/** A function from an item of spend to its `type`, `key` and `label`. */
export async function itemNamer(tx) {
  const records = await tx.all(
    'SELECT id, name FROM materials UNION ALL SELECT id, name FROM suppliers',
  );
  const names = new Map(records.map(({ id, name }) => [id, name]));
  return (item, cost) => {
    const { type, key } = readCostItem(item);
    const name = COST_ITEMS[item]?.label ?? names.get(key) ?? key;
    const advance = cost < 0 ? 'earlier advance worked off' : 'paid ahead of bills';
    return { type, key, label: type === 'gangAdvance' ? `${name}, ${advance}` : name };
  };
}

/** Each head's total and its items, largest first. */
export async function spendBreakdown(tx, { siteId, from, to }) {
  const [describeItem, totals] = await together([
    itemNamer(tx),
    totalsBy(tx, { siteId, from, to }, 'head, item'),
  ]);
  const items = new Map();
  // A category is typed, so two spellings of it are one item.
  for (const { head, item, cost } of totals) {
    const id = head + nameKeyOf(item);
    if (!items.has(id))
      items.set(id, { id, head, cost: 0, spellings: [], ...describeItem(item, cost) });
    items.get(id).cost += cost;
    items.get(id).spellings.push(item);
  }
  const costly = [...items.values()].filter(({ cost }) => cost).sort((a, b) => b.cost - a.cost);
  const heads = Object.keys(SPEND_HEADS).map((head) => {
    const own = costly.filter((item) => item.head === head);
    return { head, total: sumOf(own, 'cost'), items: own };
  });
  return { heads, total: sumOf(heads, 'total') };
}

export const spend = { reads: { breakdown: spendBreakdown, entries: spendEntries }, saves: {} };
