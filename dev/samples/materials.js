import { listMaterials } from '../../src/services/stock/materials.js';
import { PLACE } from '../../src/services/stock/places.js';
import { ONE_UNIT } from '../../src/utils/quantity.js';
import { nameKeyOf } from '../../src/utils/text.js';

const SUPPLIERS = [
  ['Kaveri Traders', 'Cement, steel, bricks, sand, gravel'],
  ['M/s Rao & Sons', 'Cement'],
  ['शर्मा स्टील', 'Steel'],
  ['Janta Brick Works', 'Bricks'],
  ['Narmada Sand Depot', 'Sand'],
  ['Hill Stone Crushers', 'Gravel'],
  ['Balaji Earthmovers', 'JCB and mixer hire'],
  ['New India Hardware', 'Fittings and tools'],
];

// For each preset: its price in rupees, a typical use, and the supplier who deals in nothing else.
const TERMS = {
  Cement: { price: 380, use: 20, specialist: 1 },
  Steel: { price: 62, use: 160, specialist: 2 },
  Bricks: { price: 9, use: 700, specialist: 3 },
  Sand: { price: 55, use: 80, specialist: 4 },
  Gravel: { price: 48, use: 70, specialist: 5 },
};

export const addSuppliers = (tx) =>
  tx.insertMany(
    'suppliers',
    SUPPLIERS.map(([name, materialsSupplied]) => ({
      name,
      nameKey: nameKeyOf(name),
      materialsSupplied,
    })),
  );

/** Collects a site's stock and khata rows, and tracks what each supplier is owed. */
function createJournal({ siteId, newId }) {
  const journal = { stock: [], challans: [], lines: [], khata: [], owed: new Map() };
  const owe = ({ supplierId, type, amount }) =>
    journal.owed.set(
      supplierId,
      (journal.owed.get(supplierId) ?? 0) + (type === 'bill' ? amount : -amount),
    );
  journal.post = (entry) => {
    journal.khata.push({ siteId, mode: null, note: null, head: null, ...entry });
    owe(entry);
  };
  journal.enter = ({ units, ...entry }, khataType) => {
    const { supplierId = null, amount = null } = entry;
    const row = {
      id: newId(),
      siteId,
      place: PLACE.beforeCount,
      challanId: null,
      deliveryId: null,
      gapUsed: 0,
      cause: null,
      ...entry,
      supplierId,
      amount,
    };
    journal.stock.push({ ...row, quantity: units * ONE_UNIT });
    if (khataType) owe({ supplierId, amount, type: khataType });
    return row.id;
  };
  return journal;
}

function deliver({ dice, suppliers, siteId, newId }, journal, pile, date) {
  const { price, use, specialist } = TERMS[pile.name];
  const supplierId = suppliers[dice.chance(0.86) ? 0 : specialist];
  const unitRate = Math.round((price * dice.between(96, 106)) / 50) * 50;
  const units = use * dice.between(2, 4);
  const shared = { date, materialId: pile.id, supplierId };
  const challanId = newId();
  const id = journal.enter(
    { ...shared, challanId, kind: 'delivery', units, amount: units * unitRate },
    'bill',
  );
  const challanNo = String(1000 + journal.challans.length);
  journal.challans.push({
    id: challanId,
    siteId,
    date,
    source: 'supplier',
    supplierId,
    challanNo,
    challanKey: challanNo,
    bill: units * unitRate,
  });
  journal.lines.push({
    id,
    position: 1,
    price: units * unitRate,
    typedQuantity: units * ONE_UNIT,
    unit: pile.unit,
    unitRate,
    perNumerator: 1,
    perDenominator: 1,
  });
  pile.onHand += units;
  if (dice.chance(0.5))
    journal.post({
      date,
      supplierId,
      type: 'payment',
      amount: dice.between(5, 12) * 1000_00,
      mode: 'upi',
    });
  if (dice.chance(0.02)) {
    const deliveryId = journal.challans.length % 2 ? id : null;
    journal.enter(
      { ...shared, deliveryId, kind: 'return', units: use / 10, amount: (use / 10) * unitRate },
      'return',
    );
    pile.onHand -= use / 10;
  }
}

function workOn(plan, journal, pile, date) {
  const { dice, pace } = plan;
  const { use } = TERMS[pile.name];
  const shared = { date, materialId: pile.id };
  dice.times(pace, () => {
    if (pile.onHand < use * 2) deliver(plan, journal, pile, date);
    const wasted = dice.chance(0.04);
    const units = Math.ceil((use * dice.between(5, 15)) / (wasted ? 100 : 10));
    journal.enter({
      ...shared,
      kind: wasted ? 'waste' : 'use',
      units,
      cause: wasted ? 'Rain damage' : null,
    });
    pile.onHand -= units;
  });
  if (date.endsWith('-28') && pile.onHand > 0) {
    pile.onHand = Math.max(0, pile.onHand - Math.round((use * dice.between(0, 3)) / 10));
    const gapUsed = pile.name === 'Sand';
    journal.enter({ ...shared, gapUsed, kind: 'count', place: PLACE.count, units: pile.onHand });
  }
}

export async function addMaterials(tx, plan) {
  const { dice, siteId, days, suppliers } = plan;
  const journal = createJournal(plan);
  const piles = (await listMaterials(tx)).map((material) => ({ ...material, onHand: 0 }));
  for (const { date, weekday } of days) {
    if (weekday !== 0) for (const pile of piles) workOn(plan, journal, pile, date);
    if (dice.chance(0.05)) {
      const [supplierId, note] = dice.pick([
        [suppliers[6], 'JCB hire'],
        [suppliers[7], 'Binding wire and nails'],
      ]);
      journal.post({
        date,
        supplierId,
        note,
        type: 'bill',
        amount: dice.between(4, 24) * 500_00,
        head: 'other',
      });
    }
    for (const [supplierId, owed] of date.endsWith('-10') ? journal.owed : []) {
      const amount = Math.floor((owed * 0.7) / 1000_00) * 1000_00;
      if (amount > 0) journal.post({ date, supplierId, type: 'payment', amount, mode: 'bank' });
    }
  }
  await tx.insertEntries('challans', journal.challans);
  await tx.putEntry('openingBalances', null, {
    siteId,
    supplierId: suppliers[1],
    amount: 18_500_00,
  });
  await tx.insertEntries('stockEntries', journal.stock);
  await tx.insertMany('challanLines', journal.lines);
  await tx.insertEntries('khataEntries', journal.khata);
}
