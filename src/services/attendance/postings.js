import { MARKS } from '../../constants/kinds.js';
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
