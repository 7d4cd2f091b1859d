// What no save of stock may leave behind. Each refusal names the entry that is in the way.
import { ENTRY_KINDS } from '../../constants/entries.js';
import { STOCK_KINDS } from '../../constants/stock.js';
import { formatDay } from '../../utils/dates.js';
import { formatQuantity } from '../../utils/quantity.js';
import { Refusal, refuse } from '../../utils/refusal.js';
import { mustFind } from '../records.js';
import { stockAvailable } from './available.js';
import { daysOf, entriesOfDays, REGISTER, sameRegister } from './places.js';
import { openerOf } from './postings.js';

const entryWords = (entry, material) =>
  `the ${ENTRY_KINDS[entry.entryKind].label.toLowerCase()} of ${formatQuantity(entry.quantity, material)}`;

const heldWords = (tx, entry, material) =>
  `More would leave too little for ${entryWords(entry, material)} dated ${formatDay(entry.date)}${entry.date > tx.today ? ', which is after today' : ''}.`;

/** Marks each entry that sends out more than can go. `below` are the entries left below zero. */
async function refuseGoingOut(tx, saved, below) {
  const fields = {};
  let message = null;
  let inTheWay = null;
  for (const entry of saved.filter(({ kind }) => STOCK_KINDS[kind].sign < 0)) {
    const first = below.find((other) => sameRegister(other, entry));
    if (!first) continue;
    const { material, available } = await stockAvailable(tx, entry);
    if (entry.quantity <= available) continue;
    const other = saved.some(({ id }) => id === first.id) ? null : first;
    const most = `Only ${formatQuantity(available, material)} on hand`;
    fields[entry.field ?? 'quantity'] ??= other
      ? `${most}. ${heldWords(tx, other, material)}`
      : most;
    message ??= most;
    inTheWay ??= other && openerOf(other);
  }
  if (message) throw new Refusal(message, fields, inTheWay);
}

/** Stock is never below zero, at the end of any day or just before any count. */
export async function refuseShortfall(tx, { saved, gone }) {
  const below = await tx.all(
    `SELECT DISTINCT entry.* FROM ${entriesOfDays('>=')} WHERE level < 0 ORDER BY date, turn`,
    daysOf([...saved, ...gone]),
  );
  if (!below.length) return;
  await refuseGoingOut(tx, saved, below);
  const [first] = below;
  const { level } = below.findLast(
    (entry) =>
      sameRegister(entry, first) && entry.date === first.date && entry.place === first.place,
  );
  const material = await mustFind(tx, 'materials', first.materialId);
  const site = await mustFind(tx, 'sites', first.siteId);
  refuse(
    `${material.name} at ${site.name} would fall short by ${formatQuantity(-level, material)} on ${formatDay(first.date)}. Correct ${entryWords(first, material)} on that day first.`,
    saved.find((entry) => sameRegister(entry, first))?.field,
    openerOf(first),
  );
}

export const refuseWorth = ({ kind, date }) =>
  refuse(
    `The ${ENTRY_KINDS[kind].label.toLowerCase()} on ${formatDay(date)} would be worth more than 1,000 crore. Check its quantity, and the price that it goes by.`,
  );

/** Together, a line's "received less" cannot pass it. */
export async function refuseAboveLine(tx, saved) {
  for (const less of saved.filter(({ deliveryId }) => deliveryId)) {
    const { missing, delivered } = await tx.get(
      `SELECT sum(quantity) AS missing,
         (SELECT quantity FROM stockEntries WHERE id = :deliveryId) AS delivered
       FROM stockEntries WHERE deliveryId = :deliveryId`,
      less,
    );
    if (missing <= delivered) continue;
    const material = await mustFind(tx, 'materials', less.materialId);
    refuse(
      `${formatQuantity(missing, material)} received less is more than the delivery of ${formatQuantity(delivered, material)}`,
      less.field ?? 'quantity',
      less.followed && openerOf(less),
    );
  }
}

const sameSupply = (a, b) => sameRegister(a, b) && a.supplierId === b.supplierId;
const isSupply = ({ kind }) => kind === 'delivery' || kind === 'return';
const keptBy = (entries, supply) =>
  entries
    .filter((entry) => isSupply(entry) && sameSupply(entry, supply))
    .reduce((kept, { kind, quantity }) => kept + STOCK_KINDS[kind].sign * quantity, 0);

// What came before the books can go back too: from a supplier with an opening balance, or else
// out of opening stock.
const SUPPLIED = `
  SELECT coalesce(sum(quantity) FILTER (WHERE entryKind = 'delivery'), 0) AS delivered,
    coalesce(sum(quantity) FILTER (WHERE entryKind IN ('return', 'receivedLess')), 0) AS returned,
    max(entryKind = 'opening') OR EXISTS (
      SELECT 1 FROM openingBalances WHERE siteId = :siteId AND supplierId = :supplierId) AS isOlder
  FROM stockTotals WHERE ${REGISTER} AND supplierId = coalesce(:supplierId, '')`;

async function refuseSupply(tx, supply, { delivered, returned }) {
  const material = await mustFind(tx, 'materials', supply.materialId);
  const from = supply.supplierId
    ? (await mustFind(tx, 'suppliers', supply.supplierId)).name
    : 'Cash purchases and the client';
  const problem = `delivered ${formatQuantity(delivered, material)} of ${material.name} here, so ${formatQuantity(returned, material)} cannot go back`;
  if (supply.isSaved) refuse(`${from} ${problem}`, 'quantity');
  const latest = await tx.get(
    `SELECT * FROM stockEntries WHERE ${REGISTER} AND kind = 'return' AND deliveryId IS NULL
       AND supplierId IS :supplierId ORDER BY date DESC, seq DESC LIMIT 1`,
    supply,
  );
  refuse(
    `${from} would have ${problem}. Correct ${entryWords(latest, material)} on ${formatDay(latest.date)} first.`,
    null,
    openerOf(latest),
  );
}

/** No save adds to what went back to a supplier beyond what they delivered. */
export async function refuseOverReturn(tx, { saved, gone }) {
  const supplies = [...saved, ...gone].filter(isSupply);
  for (const supply of supplies) {
    const isFirst = supplies.find((other) => sameSupply(other, supply)) === supply;
    if (!isFirst || keptBy(saved, supply) >= keptBy(gone, supply)) continue;
    const totals = await tx.get(SUPPLIED, supply);
    if (totals.returned <= totals.delivered || totals.isOlder) continue;
    const isSaved = supply.kind === 'return' && saved.includes(supply) && !supply.followed;
    await refuseSupply(tx, { ...supply, isSaved }, totals);
  }
}
