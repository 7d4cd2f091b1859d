import { formatPeriod } from '../../utils/dates.js';
import { nameIn } from '../postings/items.js';

export const wageSource = {
  postingsOf({ workerId, kind, amount, mode, moveId }) {
    const paid = kind === 'repayment' ? -amount : amount;
    return [{ workerId, owed: -paid, paid, ...(!moveId && { cash: -paid, mode }) }];
  },
  describedWith: `${nameIn('workers', 'workerId')} AS name`,
  describe: ({ kind, name, periodStart: from, periodEnd: to }) => ({
    kind: { advance: 'kharchi', balance: 'balancePaid' }[kind] ?? kind,
    name,
    detail: from && formatPeriod({ from, to }),
  }),
};
