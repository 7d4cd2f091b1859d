import { costItem } from '../postings/items.js';

export const expenseSource = {
  postingsOf: ({ amount, mode, head, category }) => [
    { cash: -amount, mode, cost: amount, head, item: costItem('category', category) },
  ],
  describe: ({ category }) => ({ kind: 'expense', name: category }),
};
