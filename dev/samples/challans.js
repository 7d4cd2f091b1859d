// The latest few challans, of every sort. The years of one-line deliveries come with the stock.
import { save } from '../../src/services/challans/save.js';
import { shiftDay } from '../../src/utils/dates.js';
import { nameKeyOf } from '../../src/utils/text.js';

const STOCK_UNITS = { 'Binding wire': 'kg', Murum: 'truck', 'Floor tiles': 'piece' };

const line = (material, quantity, terms) => ({ material, quantity, ...terms });
const withGst = (rate, terms) => ({ rate, gst: '18', ...terms });
const murum = (daysAgo, serial, trucks) => ({
  daysAgo,
  serial,
  supplier: 'Hill Stone Crushers',
  lines: [line('Murum', trucks)],
});

const CHALLANS = [
  murum(6, 18, '3'),
  { daysAgo: 3, source: 'client', lines: [line('Floor tiles', '1,200')] },
  murum(1, 42, '2'),
  { daysAgo: 1, source: 'cash', lines: [line('Binding wire', '10', { rate: '82' })] },
  {
    daysAgo: 0,
    supplier: 'शर्मा स्टील',
    serial: 71,
    lines: [
      line('Steel', '620', withGst('58')),
      line('Steel', '9', withGst('5,700', { unit: 'quintal' })),
      line('Steel', '240', withGst('59.50')),
      line('Binding wire', '25', withGst('75')),
    ],
    charges: '1,500',
    total: '1,23,530',
  },
];

async function addChallansAt(tx, { siteId, number }, today) {
  const idIn = (table, name) => tx.value(`SELECT id FROM ${table} WHERE name = :name`, { name });
  const materialOf = async (name) =>
    (await idIn('materials', name)) ??
    tx.insert('materials', { name, nameKey: nameKeyOf(name), unit: STOCK_UNITS[name] });
  for (const { daysAgo, supplier = null, serial, ...challan } of CHALLANS) {
    const lines = [];
    for (const each of challan.lines)
      lines.push({ ...each, materialId: await materialOf(each.material) });
    const supplierId = await idIn('suppliers', supplier);
    const challanNo = serial && `${number}${serial}`;
    await save(tx, {
      ...challan,
      challanNo,
      siteId,
      supplierId,
      lines,
      date: shiftDay(today, -daysAgo),
    });
  }
}

export async function addChallans(tx, today) {
  for (const site of await tx.all('SELECT id AS siteId, rowid AS number FROM sites ORDER BY rowid'))
    await addChallansAt(tx, site, today);
}
