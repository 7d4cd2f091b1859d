import { adding, editing, march, removing } from './inputs.js';

export async function addRecords({ books, on, ids, lakeId }) {
  ids.return = await on(5, books.returns.save, { quantity: '5', amount: '1,900' });
  ids.transfer = await on(6, books.transfers.save, {
    toSiteId: lakeId,
    quantity: '10',
    amount: '3,800',
  });
  ids.count = await on(7, books.counts.save, { quantity: '34' });
  ids.material = await books.materials.save({ name: 'Primer', unit: 'other', unitName: 'litre' });
  ids.less = await on(2, books.returns.save, {
    deliveryId: ids.line,
    quantity: '2',
    amount: '760',
  });
  await on(1, books.stock.setLowLevel, { quantity: '40' });
}

export const INPUTS = {
  'materials.save': [adding({ name: 'Lime', unit: 'kg' })],
  'materials.remove': removing('material'),
  'stock.setLowLevel': [adding({ quantity: '5' }), adding({ quantity: '' })],
  'stock.remove': removing('transfer', 'count', 'return', 'use'),
  'counts.save': [
    adding({ date: march(7), quantity: '30' }),
    editing('counts', 'count', { date: march(8) }),
  ],
  'returns.save': [
    adding({ quantity: '1', amount: '380' }),
    editing('returns', 'less', { quantity: '3' }),
  ],
  'transfers.save': [
    ({ here, lakeId }) => ({ ...here, toSiteId: lakeId, quantity: '1', amount: '380' }),
    editing('transfers', 'transfer', { quantity: '11' }),
  ],
};
