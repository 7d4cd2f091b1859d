// Which service each step of a case calls. By now its labels have become ids.
import { totalDay } from '../../src/services/attendance/marks.js';
import { planPayday } from '../../src/services/wages/payday.js';
import { ONE_UNIT } from '../../src/utils/quantity.js';

const wagePayment = (fixed) => ({ subject: 'wages', fixed });
const khataEntry = (type) => ({ subject: 'khata', fixed: { type } });
const stockEntry = (subject) => ({ subject, removedBy: 'stock' });

/** Steps that make a record, which a later step can edit or delete. */
export const RECORDS = {
  site: { subject: 'sites' },
  worker: { subject: 'workers' },
  rates: { subject: 'rates', madeBy: 'change' },
  supplier: { subject: 'suppliers' },
  material: { subject: 'materials' },
  expense: { subject: 'expenses' },
  settle: { subject: 'settlements', removedBy: 'wages' },
  advance: wagePayment({ kind: 'advance' }),
  repayment: wagePayment({ kind: 'repayment' }),
  moveAdvance: { subject: 'wages', madeBy: 'moveAdvance' },
  bill: khataEntry('bill'),
  payment: khataEntry('payment'),
  supplierAdvance: khataEntry('advance'),
  discount: khataEntry('discount'),
  refund: khataEntry('refund'),
  deliver: stockEntry('deliveries'),
  consume: stockEntry('consumption'),
  return: stockEntry('returns'),
  transfer: stockEntry('transfers'),
  count: stockEntry('counts'),
};

export const ACTIONS = {
  mark: (books, input) => books.attendance.mark(input),
  overtime: (books, input) => books.attendance.mark(input),
  clear: (books, input) => books.attendance.clear(input),
  markAll: (books, input) => books.attendance.markAll(input),
  opening: (books, input) => books.suppliers.setOpening({ ...input, opening: input.amount }),
  async payAll(books, input) {
    const { rows } = await books.payday.sheet(input);
    return books.payday.payAll({ ...input, payments: planPayday(rows).payments });
  },
};

const pick = (source, keys, convert = (value) => value) =>
  Object.fromEntries(keys.map((key) => [key, convert(source[key])]));

export const QUESTIONS = {
  day: async (books, input) =>
    pick(totalDay(await books.attendance.sheet(input)), ['present', 'half', 'absent', 'wages']),
  worker: async (books, input) => pick(await books.wages.account(input), ['earned', 'paid', 'due']),
  async settlement(books, input) {
    return pick(await books.settlements.figures(await books.settlements.draft(input)), [
      'earned',
      'earnedNow',
    ]);
  },
  async payday(books, input, labelOf) {
    const { total, rows } = await books.payday.sheet(input);
    const owed = rows.filter(({ payable }) => payable > 0);
    return {
      total,
      payable: Object.fromEntries(owed.map((row) => [labelOf(row.workerId), row.payable])),
    };
  },
  async stock(books, input) {
    const summary = await books.stock.summary(input);
    const quantities = ['delivered', 'consumed', 'wasted', 'short', 'surplus', 'onHand'];
    return { ...pick(summary, quantities, (quantity) => quantity / ONE_UNIT), loss: summary.loss };
  },
  async khata(books, input) {
    const { broughtForward, rows, closing } = await books.khata.page({
      ...input,
      limit: Infinity,
    });
    return {
      broughtForward,
      running: rows.map(({ balance }) => balance).reverse(),
      balance: closing,
    };
  },
  ageing: async (books, input) => pick(await books.khata.ageing(input), ['buckets']),
  dashboard: async (books, input) =>
    pick(await books.spend.dashboard(input), [
      'workforce',
      'material',
      'other',
      'total',
      'remaining',
      'level',
    ]),
};
