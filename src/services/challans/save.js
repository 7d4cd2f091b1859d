import { moneyTextOrNone } from '../../utils/money.js';
import { nameKeyOf } from '../../utils/text.js';
import { photosOf, setPhotos } from '../entryPhotos.js';
import { askAboutPaidNow, paidNowOf, putPaidNow } from '../khata/paidNow.js';
import { mustFind } from '../records.js';
import { guardStock, putStockEntries, removeStockEntries } from '../stock/entries.js';
import { listMaterials } from '../stock/materials.js';
import { keptSides } from './countSide.js';
import { findChallan, receivedLessByLine, stockEntriesOf } from './lines.js';
import { warnOfLostPayment, warnOfLostReturns, warnOfSlips } from './slips.js';
import { lineAsTyped, lineField, readChallan, typedSum } from './typed.js';
import { amountStamp, totalStamp, withSumsConfirmed } from './typedSums.js';

const TERMS = [
  'position',
  'typedQuantity',
  'unit',
  'unitName',
  'perNumerator',
  'perDenominator',
  'unitRate',
  'typedAmount',
  'gst',
  'price',
];

/** A saved challan as its form holds it, or the start of a new one. */
export async function draft(tx, { id, siteId, supplierId, materialId }) {
  if (!id) {
    const lines = [{ materialId }];
    return { siteId, supplierId, date: tx.today, source: 'supplier', mode: 'cash', lines };
  }
  const saved = await findChallan(tx, id);
  const payment = await paidNowOf(tx, { challanId: id });
  return {
    id,
    siteId: saved.siteId,
    date: saved.date,
    source: saved.source,
    supplierId: saved.supplierId,
    challanNo: saved.challanNo,
    note: saved.note,
    lines: saved.lines.map((line) => ({ ...lineAsTyped(line), amountFor: amountStamp(line) })),
    charges: moneyTextOrNone(saved.charges),
    total: typedSum(saved.typedTotal),
    totalFor: totalStamp(saved),
    paidNow: moneyTextOrNone(payment?.amount),
    mode: payment?.mode ?? saved.mode ?? 'cash',
    photos: await photosOf(tx, { challanId: id }),
  };
}

/** A line that was there before keeps its id, and with that its "Received less". */
async function putLines(tx, input, { id: challanId, siteId, supplierId, date, lines }, edited) {
  const shared = { kind: 'delivery', challanId, siteId, supplierId, date };
  const entries = lines.map(({ materialId, quantity, value }) => ({
    ...shared,
    materialId,
    quantity,
    amount: value,
  }));
  const former = edited ? await stockEntriesOf(tx, edited) : [];
  const sides = edited && (await keptSides(tx, entries, edited, former));
  const changes = entries.map((entry, at) => ({
    entry,
    before: former.find(({ id }) => id === lines[at].id),
    beforeCount: input.beforeCount ?? sides?.[at].beforeCount,
    field: lineField(at, 'quantity'),
  }));
  const kept = changes.map(({ before }) => before).filter(Boolean);
  const removed = await removeStockEntries(
    tx,
    former.filter((entry) => !kept.includes(entry)),
  );
  const saved = await putStockEntries(tx, changes);
  const rows = lines.map((line, at) => ({
    ...Object.fromEntries(TERMS.map((name) => [name, line[name]])),
    id: saved[at].id,
    position: at + 1,
  }));
  if (kept.length) await tx.updateMany('challanLines', rows, { by: ['id'], set: TERMS });
  await tx.insertMany(
    'challanLines',
    rows.filter((_, at) => !changes[at].before),
  );
  await guardStock(tx, input, { saved, gone: [...kept, ...removed] });
}

/** What an edit would take out of the books, besides what the form shows. */
async function lostWith(tx, before, { lines, supplierId }) {
  const isDropped = ({ id }) => !lines.some((line) => line.id === id);
  const former = before.lines.some(isDropped) ? await receivedLessByLine(tx, before) : [];
  return {
    line: former.find((line) => isDropped(line) && line.less.length),
    payment: !supplierId && (await paidNowOf(tx, { challanId: before.id })),
  };
}

export async function save(tx, input) {
  const before = input.id ? await findChallan(tx, input.id) : null;
  const { lines, paidNow, mode, ...terms } = withSumsConfirmed(
    tx,
    input,
    readChallan(tx, input, await listMaterials(tx)),
  );
  const row = {
    ...terms,
    siteId: input.siteId,
    challanKey: nameKeyOf(terms.challanNo) || null,
    mode: terms.source === 'cash' ? mode : null,
  };
  const lost = before && (await lostWith(tx, before, { ...row, lines }));
  const challanId = await tx.putEntry('challans', before?.id, row);
  const challan = { ...row, id: challanId, lines };
  if (before || input.photos?.length) await setPhotos(tx, { challanId }, input.photos);
  if (before || paidNow)
    await putPaidNow(tx, input, { ...row, challanId, formerDate: before?.date }, { paidNow, mode });
  await putLines(tx, input, challan, before);
  if (lost?.line) warnOfLostReturns(input, lost.line);
  if (lost?.payment) warnOfLostPayment(tx, input, lost.payment);
  await warnOfSlips(tx, input, challan, before);
  return challanId;
}

/** Its lines, their "Received less" and its photos go with it. */
export async function remove(tx, input) {
  const challan = await mustFind(tx, 'challans', input.id);
  const gone = await removeStockEntries(tx, await stockEntriesOf(tx, challan));
  // The stock comes first, so that nobody is asked about the payment and then refused.
  await guardStock(tx, input, { gone });
  await askAboutPaidNow(tx, input, { challanId: challan.id });
  await tx.remove('challans', challan.id);
}
