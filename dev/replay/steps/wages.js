import { planPayday } from '../../../src/services/wages/payday.js';
import { pick } from '../pick.js';

const wagePayment = (fixed) => ({ subject: 'wages', fixed });

export const wages = {
  records: {
    settle: { subject: 'settlements', removedBy: 'wages' },
    advance: wagePayment({ kind: 'advance' }),
    repayment: wagePayment({ kind: 'repayment' }),
    moveAdvance: { subject: 'wages', madeBy: 'moveAdvance' },
  },
  actions: {
    async payAll(books, input) {
      const { rows } = await books.payday.sheet(input);
      return books.payday.payAll({ ...input, payments: planPayday(rows).payments });
    },
  },
  questions: {
    worker: async (books, input) =>
      pick(await books.wages.account(input), ['earned', 'paid', 'due']),
    async settlement(books, input) {
      return pick(await books.settlements.figures(await books.settlements.draft(input)), [
        'earned',
        'earnedNow',
      ]);
    },
    async payday(books, input, { labelOf }) {
      const { total, rows } = await books.payday.sheet(input);
      const owed = rows.filter(({ payable }) => payable > 0);
      return {
        total,
        payable: Object.fromEntries(
          await Promise.all(owed.map(async (row) => [await labelOf(row.workerId), row.payable])),
        ),
      };
    },
  },
};
