import { PAYMENT_MODES } from '../../constants/kinds.js';
import { formatDay } from '../../utils/dates.js';
import { moneyText, withinMoneyLimit } from '../../utils/money.js';
import { quantityText, unitWord, withinQuantityLimit } from '../../utils/quantity.js';
import { refuse, warn } from '../../utils/refusal.js';
import { nameKeyOf } from '../../utils/text.js';
import { photosOf, setPhotos } from '../entryPhotos.js';
import * as field from '../fields.js';
import { findEdited, mustFind, readPage } from '../records.js';
import { deliveryFigures, factorQuestion, figureRules } from './deliveryFigures.js';
import { entryDraft, entryRules, guardStock, putStockEntry } from './entries.js';
import { sameUnit } from './materials.js';
import { followDelivery } from './returns.js';

const paidWith = (tx, id) => tx.get('SELECT * FROM khataEntries WHERE challanId = :id', { id });

/** A site's deliveries, newest first. `search` looks in suppliers' names and challan numbers. */
export const list = (tx, { siteId, materialId, supplierId, search = '', ...page }) =>
  readPage(
    tx,
    `SELECT entry.id, entry.date, amount, challanNo, typedQuantity AS quantity, unitRate,
       EXISTS (SELECT 1 FROM photos WHERE challanId = challan.id) AS hasPhoto,
       delivery.unit, delivery.unitName, material.name AS materialName, supplier.name AS supplierName
     FROM challans challan CROSS JOIN stockEntries entry ON entry.challanId = challan.id
     CROSS JOIN challanLines delivery ON delivery.id = entry.id
     CROSS JOIN materials material ON material.id = materialId
     CROSS JOIN suppliers supplier ON supplier.id = entry.supplierId
     WHERE challan.siteId = :siteId
       AND materialId = coalesce(:materialId, materialId)
       AND supplier.id = coalesce(:supplierId, supplier.id)
       AND (instr(supplier.nameKey, :name) OR instr(challanKey, :challan))
     ORDER BY challan.date DESC, challan.seq DESC`,
    {
      siteId,
      materialId: materialId || null,
      supplierId: supplierId || null,
      name: nameKeyOf(search),
      challan: nameKeyOf(search),
    },
    page,
  );

export async function draft(tx, input) {
  const entry = await entryDraft(tx, input);
  if (!input.id) return { ...entry, mode: 'cash' };
  const delivery = await mustFind(tx, 'challanLines', input.id);
  const material = await mustFind(tx, 'materials', entry.materialId);
  const payment = await paidWith(tx, input.id);
  return {
    ...entry,
    ...delivery,
    ...(await mustFind(tx, 'challans', input.id)),
    photos: await photosOf(tx, { challanId: input.id }),
    quantity: quantityText(delivery.typedQuantity),
    rate: moneyText(delivery.unitRate),
    per: factorQuestion(delivery, material) ? quantityText(delivery.perNumerator) : '',
    total: delivery.typedAmount !== null ? entry.amount : '',
    paidNow: payment ? moneyText(payment.amount) : '',
    mode: payment?.mode ?? 'cash',
  };
}

/** The supplier, unit and rate of a material's last delivery: to this site if it has had one. */
export async function lastTerms(tx, { siteId, materialId }) {
  const latest = (where) =>
    tx.get(
      `SELECT supplierId, unit, unitName, unitRate FROM stockEntries JOIN challanLines USING (id)
       WHERE ${where} AND kind = 'delivery' AND materialId = :materialId
       ORDER BY date DESC, seq DESC LIMIT 1`,
      { siteId, materialId },
    );
  const last =
    (await latest('siteId = :siteId')) ?? (await latest('siteId IN (SELECT id FROM sites)'));
  const { unit, unitName } = last ?? (await mustFind(tx, 'materials', materialId));
  return {
    unit,
    unitName,
    rate: last ? moneyText(last.unitRate) : '',
    supplierId: last?.supplierId ?? null,
  };
}

/** The last answer to "cft in one truck?" for a supplier and a material. */
export async function lastFactor(tx, { supplierId, materialId, unit, unitName }) {
  const recent = await tx.all(
    `SELECT unit, unitName, perNumerator FROM stockEntries JOIN challanLines USING (id)
     WHERE supplierId = :supplierId AND materialId = :materialId AND kind = 'delivery' AND unit = :unit
     ORDER BY date DESC, seq DESC LIMIT 20`,
    { supplierId, materialId, unit },
  );
  const last = recent.find((delivery) => sameUnit(delivery, { unit, unitName }));
  const asked = last && factorQuestion(last, await mustFind(tx, 'materials', materialId));
  return asked ? quantityText(last.perNumerator) : '';
}

async function warnOfRepeatedChallan(tx, input, { id, supplierId, materialId }, challanKey) {
  const twin = await tx.get(
    `SELECT challanNo, entry.date, site.name FROM challans
     CROSS JOIN stockEntries entry USING (id) JOIN sites site ON site.id = entry.siteId
     WHERE challanKey = :challanKey AND entry.supplierId = :supplierId AND materialId = :materialId
       AND entry.id <> :id LIMIT 1`,
    { id, supplierId, materialId, challanKey },
  );
  if (!twin) return;
  warn(input, {
    code: 'challan',
    title: 'Same challan again?',
    message: `Challan ${twin.challanNo} for this supplier and material is already entered at ${twin.name} on ${formatDay(twin.date)}.`,
    action: 'Save anyway',
  });
}

/** The payment follows the delivery's supplier, but keeps its own date. */
async function putPaidNow(tx, { id, siteId, supplierId, date }, { paidNow, mode }) {
  const payment = await paidWith(tx, id);
  if (paidNow > 0) {
    await tx.putEntry('khataEntries', payment?.id, {
      siteId,
      supplierId,
      date: payment?.date ?? date,
      type: 'payment',
      amount: paidNow,
      mode,
      challanId: id,
    });
  } else if (payment) {
    await tx.remove('khataEntries', payment.id);
  }
}

async function readDelivery(tx, typedInput) {
  const material = await findEdited(tx, 'materials', typedInput.materialId);
  const input = typedInput.unit
    ? typedInput
    : { ...typedInput, unit: material?.unit, unitName: material?.unitName };
  const typed = field.read(input, {
    ...entryRules(tx),
    supplierId: field.chosen('a supplier'),
    ...(material && figureRules(input, material)),
    challanNo: field.label,
    paidNow: field.moneyOrZero,
    mode: field.oneOf(PAYMENT_MODES, 'cash'),
  });
  const { factor, stockQuantity, total } = deliveryFigures(input, material);
  if (stockQuantity === 0)
    refuse(`That is too little to keep in ${unitWord(material)}`, 'quantity');
  return {
    typed,
    factor,
    quantity: withinQuantityLimit(stockQuantity, 'quantity'),
    amount: withinMoneyLimit(total, 'total'),
  };
}

async function save(tx, input) {
  const { typed, factor, quantity, amount } = await readDelivery(tx, input);
  const { materialId, supplierId, date, note, challanNo, unit, unitName } = typed;
  const before = await findEdited(tx, 'stockEntries', input.id);
  const challanKey = nameKeyOf(challanNo) || null;
  const challanId = await tx.putEntry('challans', before?.id, {
    siteId: input.siteId,
    source: 'supplier',
    supplierId,
    date,
    challanNo,
    challanKey,
    bill: amount,
    note,
  });
  await setPhotos(tx, { challanId }, input.photos);
  const entry = {
    id: challanId,
    challanId,
    siteId: input.siteId,
    kind: 'delivery',
    materialId,
    supplierId,
    date,
    quantity,
    amount,
  };
  const saved = await putStockEntry(tx, before, entry, input.beforeCount);
  await tx.put('challanLines', before?.id, {
    id: saved.id,
    position: 1,
    typedQuantity: typed.quantity,
    unit,
    unitName,
    unitRate: typed.rate,
    perNumerator: factor[0],
    perDenominator: factor[1],
    typedAmount: typed.total,
    price: amount,
  });
  if (before) await followDelivery(tx, before, saved);
  await putPaidNow(tx, saved, typed);
  await guardStock(tx, input, { saved: [saved], gone: [before] });
  if (challanKey) await warnOfRepeatedChallan(tx, input, saved, challanKey);
  return saved.id;
}

export const deliveries = { reads: { list, draft, lastTerms, lastFactor }, saves: { save } };
