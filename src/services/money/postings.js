import { CASH_KINDS, SPEND_HEADS } from '../../constants/entries.js';
import { FIRST_DAY } from '../../utils/dates.js';
import { costItem } from '../postings/items.js';

export const expenseSource = {
  postingsOf: ({ amount, mode, head, category }) => [
    { cash: -amount, mode, cost: amount, head, item: costItem('category', category) },
  ],
  describe: ({ category }) => ({ kind: 'expense', name: category }),
};

export const cashSource = {
  postingsOf: ({ kind, amount, mode }) => [
    { cash: CASH_KINDS[kind].sign * amount, mode, received: kind === 'receipt' ? amount : 0 },
  ],
  describedWith: '(SELECT clientName FROM sites WHERE id = entry.siteId) AS clientName',
  describe: ({ kind, clientName }) => ({ kind, name: kind === 'receipt' ? clientName : null }),
};

// The first day of all lies only in a range with no start.
export const earlierSource = {
  postingsOf: (figures) =>
    [
      { received: figures.received },
      ...Object.keys(SPEND_HEADS).map((head) => ({ head, item: 'earlier', cost: figures[head] })),
    ].map((posting) => ({ ...posting, date: FIRST_DAY })),
  describe: ({ siteId }) => ({ kind: 'earlier', params: { siteId } }),
};
