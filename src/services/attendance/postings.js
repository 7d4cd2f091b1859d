import { CATEGORIES, MARKS } from '../../constants/kinds.js';
import { counted } from '../../utils/text.js';
import { nameIn } from '../postings/items.js';

export const markSource = {
  postingsOf: ({ workerId, amount, status }) => [
    {
      workerId,
      owed: amount,
      earned: amount,
      cost: amount,
      head: 'workforce',
      item: 'marks',
      heads: Number(status !== 'absent'),
    },
  ],
  describedWith: `${nameIn('workers', 'workerId')} AS name`,
  describe: ({ name, status, siteId, workerId, date }) => ({
    kind: 'mark',
    name,
    detail: MARKS[status].label,
    params: { siteId, workerId, date },
  }),
};

export const hiredWords = ({ heads, category }) => counted(heads, ...CATEGORIES[category].hired);

/** "22 helpers × ₹700", or only who they were where that is not how the cost came about. */
export const hiredWorking = (entry, money) =>
  hiredWords(entry) + (entry.rate && entry.total === null ? ` × ${money(entry.rate)}` : '');

export const dayLabourSource = {
  postingsOf: ({ supplierId, amount, mode, heads }) => [
    {
      ...(supplierId ? { supplierId, owed: amount || null } : { cash: -amount, mode }),
      cost: amount,
      head: 'workforce',
      item: 'dayLabour',
      heads,
    },
  ],
  describedWith: `${nameIn('suppliers', 'supplierId')} AS name`,
  describe: (entry, money) => ({
    kind: 'dayLabour',
    name: entry.name,
    detail: hiredWorking(entry, money),
  }),
};
