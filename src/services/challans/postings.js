import { nameIn } from '../postings/items.js';

// Each line posts its own value as cost. `unshared` is what the lines leave of the bill.
export const challanSource = {
  postingsOf: ({ supplierId, bill, unshared, mode }) => [
    {
      ...(supplierId ? { supplierId, owed: bill } : { cash: -bill, mode }),
      cost: unshared,
      head: 'material',
      item: 'charges',
    },
  ],
  describedWith: `${nameIn('suppliers', 'supplierId')} AS name`,
  describe: ({ name, challanNo }) => ({
    kind: 'challan',
    name,
    detail: challanNo && `Challan ${challanNo}`,
  }),
};
