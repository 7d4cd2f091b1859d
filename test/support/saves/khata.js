import { adding, agreed, editing, march, removing } from './inputs.js';

export async function addRecords({ books, on, ids }) {
  ids.bill = await on(8, books.khata.save, { type: 'bill', amount: '9,000', note: 'JCB hire' });
  ids.advance = await on(9, books.khata.save, { type: 'advance', amount: '1,000', mode: 'upi' });
  ids.discount = await on(9, books.khata.save, { type: 'discount', amount: '200' });
  ids.refund = await on(10, books.khata.save, { type: 'refund', amount: '50', mode: 'bank' });
  await on(1, books.suppliers.setOpening, { opening: '2,000' });
  ids.tally = await on(1, books.tallies.save, { siteId: null, date: '2026-01-31' });
}

/** A payment that left its rest as a discount, in a khata that was then tallied. */
async function settled({ books, here }) {
  const payment = { ...here, type: 'payment', amount: '100', discountRest: true };
  const id = await agreed(books.khata.save, payment);
  await books.tallies.save(here);
  return books.khata.draft({ id });
}

const acrossSites = ({ here, siteId, lakeId }) => ({ ...here, [siteId]: '100', [lakeId]: '200' });

async function share(start) {
  const [id] = await agreed(start.books.khata.payAcrossSites, acrossSites(start));
  return start.books.khata.draft({ id });
}

export const INPUTS = {
  'suppliers.save': [
    adding({ name: 'Plaster gang', opening: '500', gang: true, agreed: '90,000' }),
  ],
  'suppliers.setOpening': [adding({ opening: '1', isAdvance: true, openingDate: march(1) })],
  'suppliers.remove': [
    async ({ books }) => ({ id: await books.suppliers.save({ name: 'Unused' }) }),
  ],
  'khata.save': [
    adding({ type: 'payment', amount: '100', discountRest: true }),
    adding({ type: 'bill', quantity: '1,450', rate: '32.50', unitName: 'sq ft', paidNow: '500' }),
    editing('khata', 'bill', { head: 'none' }),
    async (start) => ({ ...(await settled(start)), amount: '150', date: march(13) }),
    async (start) => ({ ...(await share(start)), date: march(12) }),
  ],
  'khata.payAcrossSites': [(start) => ({ ...acrossSites(start), discountRest: true })],
  'khata.remove': [...removing('bill'), share],
  'tallies.save': [adding({ date: march(2) }), editing('tallies', 'tally', { amount: '5' })],
  'tallies.remove': removing('tally'),
};
