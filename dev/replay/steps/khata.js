import { pick } from '../pick.js';

const khataEntry = (type) => ({ subject: 'khata', fixed: { type } });

export const khata = {
  records: {
    supplier: { subject: 'suppliers' },
    bill: khataEntry('bill'),
    payment: khataEntry('payment'),
    supplierAdvance: khataEntry('advance'),
    discount: khataEntry('discount'),
    refund: khataEntry('refund'),
  },
  actions: {
    opening: (books, input) => books.suppliers.setOpening({ ...input, opening: input.amount }),
  },
  questions: {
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
  },
};
