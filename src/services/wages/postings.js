import { wageKindOf } from '../../constants/wages.js';
import { formatPeriod } from '../../utils/dates.js';
import { nameIn } from '../postings/items.js';

const paidOut = (paid, { mode, moveId }) => ({
  owed: -paid,
  paid,
  ...(!moveId && { cash: -paid, mode }),
});
const costing = (item, cost) => ({ owed: cost, cost, head: 'workforce', item });
const payment = (entry) => paidOut(entry.amount, entry);

const MEANINGS = {
  opening: ({ amount, isAdvance }) => ({ owed: isAdvance ? -amount : amount }),
  settlement: payment,
  balance: payment,
  advance: payment,
  repayment: (entry) => paidOut(-entry.amount, entry),
  writeOff: ({ amount }) => costing('writeOffs', amount),
  extraPay: ({ amount }) => ({ ...costing('extraPay', amount), earned: amount }),
  cut: ({ amount }) => ({ ...costing('cuts', -amount), earned: -amount }),
  instalment: () => ({ owed: 0 }),
};

export const wageSource = {
  postingsOf: (entry) => [{ workerId: entry.workerId, ...MEANINGS[entry.kind](entry) }],
  describedWith: `${nameIn('workers', 'workerId')} AS name`,
  describe: ({ name, periodStart: from, periodEnd: to, ...entry }) => ({
    kind: wageKindOf(entry),
    name,
    detail: from && formatPeriod({ from, to }),
  }),
};
