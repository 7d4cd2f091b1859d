import { adding, editing, march, removing } from './inputs.js';

export async function addRecords({ books, on, ids, lakeId, steelId }) {
  ids.return = await on(5, books.returns.save, { quantity: '5' });
  ids.transfer = await on(6, books.transfers.save, {
    toSiteId: lakeId,
    quantity: '10',
  });
  ids.count = await on(7, books.counts.save, { quantity: '34' });
  ids.openingStock = await on(1, books.counts.save, {
    siteId: lakeId,
    materialId: steelId,
    quantity: '140',
    rate: '60',
  });
  ids.material = await books.materials.save({ name: 'Primer', unit: 'other', unitName: 'litre' });
  ids.less = await on(2, books.returns.save, {
    deliveryId: ids.line,
    quantity: '2',
  });
  await on(1, books.stock.setLowLevel, { quantity: '40' });
}

export const INPUTS = {
  'materials.save': [adding({ name: 'Lime', unit: 'kg' })],
  'materials.remove': removing('material'),
  'stock.setLowLevel': [adding({ quantity: '5' }), adding({ quantity: '' })],
  'stock.remove': removing('transfer', 'count', 'openingStock', 'return', 'use'),
  'counts.save': [
    adding({ date: march(7), quantity: '30' }),
    editing('counts', 'count', { date: march(8) }),
    editing('counts', 'openingStock', { date: march(2), rate: '61' }),
  ],
  'counts.saveAll': [
    ({ here, steelId }) => ({
      ...here,
      lines: { [here.materialId]: { quantity: '30', gapUsed: true }, [steelId]: { quantity: '9' } },
    }),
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
