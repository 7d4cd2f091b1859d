import { planPayday } from '../../../src/services/wages/payday.js';
import { pick } from '../pick.js';

const entry = (kind) => ({ subject: 'wages', fixed: { kind } });

/** A record whose form calls some of a step's fields by other `names`. */
function renaming(subject, names, fixed) {
  const renamed = (input) =>
    Object.fromEntries(Object.entries(input).map(([key, value]) => [names[key] ?? key, value]));
  return {
    removedBy: 'wages',
    add: (books, input) => books[subject].save({ ...renamed(input), ...fixed }),
    edit: async (books, input) =>
      books[subject].save({ ...(await books[subject].draft({ id: input.id })), ...renamed(input) }),
  };
}

const payment = (kind) => renaming('settlements', { amount: 'paid', date: 'paidOn' }, { kind });

export const wages = {
  records: {
    workerOpening: renaming('workerOpenings', { amount: 'opening' }),
    settle: payment('settlement'),
    balancePaid: payment('balance'),
    advance: entry('advance'),
    instalment: entry('instalment'),
    repayment: entry('repayment'),
    extraPay: entry('extraPay'),
    cut: entry('cut'),
    writeOff: entry('writeOff'),
    moveAdvance: {
      subject: 'movedAdvances',
      removedBy: 'wages',
      halves: { table: 'wageEntries', column: 'moveId' },
    },
  },
  actions: {
    async payAll(books, input) {
      const { rows } = await books.payday.sheet(input);
      return books.payday.payAll({ ...input, payments: planPayday(rows).payments });
    },
  },
  questions: {
    worker: async (books, input) =>
      pick(await books.wages.account(input), ['earned', 'paid', 'due', 'peshgi']),
    async settlement(books, input) {
      const { figures } = await books.settlements.draft(input);
      return { earned: figures.earnedThen, earnedNow: figures.earned };
    },
    async payday(books, input, { labelOf }) {
      const { total, rows } = await books.payday.sheet(input);
      const answer = { total, payable: {}, kharchi: {}, recovered: {} };
      for (const row of rows) {
        for (const figure of ['payable', 'kharchi', 'recovered'])
          if (row[figure]) answer[figure][await labelOf(row.workerId)] = row[figure];
      }
      return answer;
    },
  },
};
