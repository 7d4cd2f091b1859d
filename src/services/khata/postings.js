import { FIRST_DAY } from '../../utils/dates.js';
import { costItem, nameIn } from '../postings/items.js';

const NAME = `${nameIn('suppliers', 'supplierId')} AS name`;

const moneyOut = ({ amount, mode, against }) => ({ owed: -amount, cash: -amount, mode, against });

const MEANINGS = {
  bill: ({ amount, head, supplierId }) => ({
    owed: amount,
    ...(head && { cost: amount, head, item: costItem('supplier', supplierId) }),
  }),
  payment: moneyOut,
  advance: moneyOut,
  refund: ({ amount, mode }) => ({ owed: amount, cash: amount, mode }),
  discount: ({ amount }) => ({ owed: -amount, cost: -amount, head: 'material', item: 'discounts' }),
};

export const khataSource = {
  postedWith: '(SELECT seq FROM challans WHERE id = entry.challanId) AS against',
  postingsOf: (entry) => [{ supplierId: entry.supplierId, ...MEANINGS[entry.type](entry) }],
  describedWith: NAME,
  describe: ({ type, name, challanId }) => ({
    kind: type,
    name,
    detail: challanId && 'paid on delivery',
  }),
};

export const openingBalanceSource = {
  postingsOf: ({ supplierId, amount }) => [{ supplierId, owed: amount, date: FIRST_DAY }],
  describedWith: NAME,
  describe: ({ name, supplierId }) => ({ kind: 'supplierOpening', id: supplierId, name }),
};
