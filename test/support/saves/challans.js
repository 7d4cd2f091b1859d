import { editing, march, oneLine, removing } from './inputs.js';

export async function addRecords({ books, on, here, ids, raoId, sandId, lakeId, challanPhoto }) {
  const deliver = (day, typed) =>
    on(day, books.challans.save, oneLine({ materialId: here.materialId, ...typed }));
  ids.delivery = await deliver(2, {
    quantity: '100',
    rate: '380',
    paidNow: '5,000',
    challanNo: '12/3',
    photos: [challanPhoto],
  });
  ids.line = (await books.challans.draft({ id: ids.delivery })).lines[0].id;
  ids.truck = await deliver(3, {
    materialId: sandId,
    supplierId: raoId,
    unit: 'truck',
    per: '300',
    quantity: '1',
    rate: '16,500',
    amount: '16,000',
  });

  const wireId = await books.materials.save({ name: 'Binding wire', unit: 'kg' });
  const wire = (quantity, terms) => ({ materialId: wireId, quantity, ...terms });
  const atLake = (typed) => on(4, books.challans.save, { siteId: lakeId, ...typed });
  ids.pendingChallan = await atLake({ supplierId: raoId, lines: [wire('25'), wire('5')] });
  ids.clientChallan = await atLake({ source: 'client', lines: [wire('10')] });
  ids.cashChallan = await atLake({
    source: 'cash',
    lines: [wire('2', { rate: '75', gst: '18' }), wire('1', { amount: '80' })],
    charges: '20',
    total: '275',
  });
}

export const INPUTS = {
  'challans.save': [
    ({ here }) =>
      oneLine({ ...here, quantity: '5', rate: '380', paidNow: '100', challanNo: '12/3' }),
    editing('challans', 'delivery', { charges: '390', date: march(1), paidNow: '' }),
    async ({ books, ids, steelId }) => {
      const { lines, ...draft } = await books.challans.draft({ id: ids.cashChallan });
      return { ...draft, lines: [{ materialId: steelId, quantity: '3', rate: '60' }, lines[1]] };
    },
  ],
  'challans.remove': removing('truck', 'pendingChallan'),
  'challans.fillRates': [
    async ({ books, lakeId }) => {
      const { groups, ...form } = await books.challans.pendingRates({ siteId: lakeId });
      return { ...form, groups: groups.map((group) => ({ ...group, rate: '75' })) };
    },
  ],
};
