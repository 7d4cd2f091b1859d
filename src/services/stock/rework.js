// Works out again, from the first day that changed, all that follows from a register's entries.
import { STOCK_KINDS } from '../../constants/stock.js';
import { FIRST_DAY } from '../../utils/dates.js';
import { MOST_PAISE } from '../../utils/money.js';
import { sqlCaseOf } from '../records.js';
import { daysOf, entriesOfDays } from './places.js';
import { sumsOfEntries } from './totals.js';
import {
  createValuer,
  isValuedReceipt,
  RETURN_RATE,
  returnValue,
  VALUED_RECEIPTS,
} from './worth.js';

/** SQL that adds up the totals afresh, and leaves every register to be reworked from its start. */
export const RESTART_STOCK = `
  DELETE FROM stockTotals; INSERT INTO stockTotals ${sumsOfEntries('TRUE')};
  REPLACE INTO unworkedStock SELECT siteId, materialId, '${FIRST_DAY}' FROM stockTotals;`;

const ITS_REGISTER = 'siteId = unworkedStock.siteId AND materialId = unworkedStock.materialId';

// The first valued receipt prices the losses before it, so a change there reaches back to the start.
const TAKE_CHANGED = `
  DELETE FROM unworkedStock RETURNING siteId, materialId, since AS date,
    coalesce((SELECT level FROM stockEntries WHERE ${ITS_REGISTER} AND date < since
              ORDER BY date DESC, turn DESC LIMIT 1), 0) AS level,
    coalesce((SELECT min(date) FROM ${VALUED_RECEIPTS} AND ${ITS_REGISTER}) >= since,
             (SELECT sum(loss) FROM stockTotals WHERE ${ITS_REGISTER}) > 0) AS reachesBack`;

// On each side of a count, what came in lies before what went out. A challan's lines stay together.
const ENTRIES_IN_ORDER = `
  SELECT day.key AS register, entry.seq, entry.date, kind, quantity, entry.amount, valueTyped,
    gapUsed, transferId, turn, level, gap, loss,
    iif(kind = 'return' AND NOT valueTyped, ${RETURN_RATE}, NULL) AS rate
  FROM ${entriesOfDays('>=')}
  ORDER BY register, entry.date, place, ${sqlCaseOf('kind', STOCK_KINDS, 'sign')} < 0,
    coalesce((SELECT seq FROM challans WHERE id = entry.challanId), entry.seq),
    iif(challanId IS NULL, 0, (SELECT position FROM challanLines WHERE id = entry.id))`;

function splitIntoDays(entries) {
  const days = [];
  for (const entry of entries) {
    if (days.at(-1)?.[0].date === entry.date) days.at(-1).push(entry);
    else days.push([entry]);
  }
  return days;
}

function lostBy({ kind, quantity, gapUsed }, gap) {
  if (kind === 'waste') return quantity;
  return kind === 'count' && !gapUsed ? Math.max(gap, 0) : 0;
}

function valueOf(entry, valuer) {
  if (entry.valueTyped) return entry.amount;
  if (entry.kind === 'return') return returnValue(entry.rate, entry.quantity);
  return entry.kind === 'transferOut' ? valuer.ofTransfer(entry) : entry.amount;
}

/** A save refuses a worth that `passesLimit`. An upgrade cannot, and keeps it at the limit. */
const cutToLimit = (loss, amount) => ({
  loss: Math.min(loss, MOST_PAISE),
  amount: amount && Math.min(amount, MOST_PAISE),
  passesLimit: Math.max(loss, amount) > MOST_PAISE,
});

/** Each entry of a register from `start` on, as it `was` saved and with the figures that it should have. */
async function walk(tx, start, entries) {
  const firstReceipt = entries.find(isValuedReceipt);
  const valuer = createValuer(tx, start, () => firstReceipt);
  const worked = [];
  let { level } = start;
  for (const day of splitIntoDays(entries)) {
    valuer.addDay(day);
    for (const [turn, was] of day.entries()) {
      const { sign } = STOCK_KINDS[was.kind];
      const gap = sign === 0 ? level - was.quantity : 0;
      level += sign * was.quantity - gap;
      const lost = lostBy(was, gap);
      const loss = lost && (await valuer.ofLoss(lost));
      const amount = was.amount === null ? null : await valueOf(was, valuer);
      worked.push({ was, turn, level, gap, ...cutToLimit(loss, amount) });
    }
  }
  return worked;
}

/** Writes some figures where they differ, to the entries that have the same `key`. */
async function write(tx, worked, columns, key = 'seq') {
  const rows = worked
    .filter((row) => row.was[key] && columns.some((column) => row[column] !== row.was[column]))
    .map((row) => [row.was[key], ...columns.map((column) => row[column])]);
  if (!rows.length) return;
  await tx.run(
    `UPDATE stockEntries SET ${columns.map((column, index) => `${column} = value ->> ${index + 1}`)}
     FROM json_each(:rows) WHERE ${key} = value ->> 0`,
    { rows },
  );
}

/**
 * A revalued transfer changes the register that it goes to, which is then reworked in its turn.
 * Returns the first entry, if any, whose worth has passed the limit of one amount.
 */
export async function reworkStock(tx) {
  const starts = (await tx.all(TAKE_CHANGED)).map((start) =>
    start.reachesBack ? { ...start, date: FIRST_DAY, level: 0 } : start,
  );
  if (!starts.length) return null;
  const entries = await tx.all(ENTRIES_IN_ORDER, daysOf(starts));
  const registers = [];
  for (const [index, start] of starts.entries()) {
    const own = entries.filter(({ register }) => register === index);
    registers.push(await walk(tx, start, own));
  }
  const worked = registers.flat();
  const revalued = worked.filter(({ amount, was }) => amount !== was.amount);
  await write(tx, worked, ['turn', 'level']);
  await write(tx, worked, ['gap', 'loss', 'amount']);
  await write(tx, revalued, ['amount'], 'transferId');
  const further = revalued.some(({ was }) => was.transferId) ? await reworkStock(tx) : null;
  return worked.find(({ passesLimit }) => passesLimit)?.was ?? further;
}

export async function workOutStock(tx, { tables }) {
  if (tables.has('stockEntries') || tables.has('challans')) await reworkStock(tx);
}
