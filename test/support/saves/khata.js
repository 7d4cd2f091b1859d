import { adding, editing, removing } from './inputs.js';

export async function addRecords({ books, on, ids }) {
  ids.bill = await on(8, books.khata.save, { type: 'bill', amount: '9,000', note: 'JCB hire' });
  ids.advance = await on(9, books.khata.save, { type: 'advance', amount: '1,000', mode: 'upi' });
  ids.discount = await on(9, books.khata.save, { type: 'discount', amount: '200' });
  ids.refund = await on(10, books.khata.save, { type: 'refund', amount: '50', mode: 'bank' });
  await on(1, books.suppliers.setOpening, { opening: '2,000' });
}

export const INPUTS = {
  'suppliers.save': [adding({ name: 'Janta Bricks', opening: '500' })],
  'suppliers.setOpening': [adding({ opening: '1', isAdvance: true })],
  'suppliers.remove': [
    async ({ books }) => ({ id: await books.suppliers.save({ name: 'Unused' }) }),
  ],
  'khata.save': [
    adding({ type: 'payment', amount: '100', discountRest: true }),
    editing('khata', 'bill', { inSpend: false }),
  ],
  'khata.payAcrossSites': [
    ({ here, siteId, lakeId }) => ({ ...here, [siteId]: '100', [lakeId]: '200' }),
  ],
  'khata.remove': removing('bill'),
};
