import { adding, editing, march } from './inputs.js';

export async function addRecords({ books, on, ids, raoId, sandId, challanPhoto }) {
  ids.delivery = await on(2, books.deliveries.save, {
    quantity: '100',
    rate: '380',
    paidNow: '5,000',
    challanNo: '12/3',
    photos: [challanPhoto],
  });
  ids.truck = await on(3, books.deliveries.save, {
    materialId: sandId,
    supplierId: raoId,
    unit: 'truck',
    per: '300',
    quantity: '1',
    rate: '16,500',
    total: '16,000',
  });
}

export const INPUTS = {
  'deliveries.save': [
    adding({ quantity: '5', rate: '380', paidNow: '100', challanNo: '12/3' }),
    editing('deliveries', 'delivery', { rate: '390', date: march(1), paidNow: '' }),
  ],
};
