// What earlier challans suggest for a new line.
import { moneyText } from '../../utils/money.js';
import { formatPercent } from '../../utils/numbers.js';
import { together } from '../../utils/together.js';
import * as field from '../fields.js';
import { sameUnit } from '../stock/materials.js';
import { LINE, LINES } from './lines.js';
import { gstText } from './typed.js';
import { answerOf } from './units.js';

const RECENT_LINES = 20;
const NOTABLE_PERCENT = 10n;

/** Who last delivered a material: to this site, if anyone has. */
export const lastSupplier = (tx, { siteId, materialId }) =>
  tx.value(
    `SELECT supplierId FROM sites site CROSS JOIN stockEntries line ON line.seq = (
       SELECT seq FROM stockEntries
       WHERE siteId = site.id AND kind = 'delivery' AND materialId = :materialId AND date <= :today
         AND +supplierId IS NOT NULL
       ORDER BY date DESC, seq DESC LIMIT 1)
     ORDER BY site.id = :siteId DESC, date DESC, seq DESC LIMIT 1`,
    { siteId, materialId, today: tx.today },
  );

/** A supplier's latest lines of each material, newest first, leaving out the challan `id`. */
export async function lastLines(tx, { id = '', supplierId, materialIds, date = tx.today }) {
  async function linesOf(materialId) {
    const rows = await tx.all(
      `SELECT ${LINE} AS line FROM ${LINES}
       WHERE supplierId = :supplierId AND materialId = :materialId AND kind = 'delivery'
         AND date <= :date AND challanId <> :id
       ORDER BY date DESC, seq DESC LIMIT ${RECENT_LINES}`,
      { id, supplierId, materialId, date },
    );
    return rows.map(({ line }) => JSON.parse(line));
  }
  return together(Object.fromEntries(materialIds.map((each) => [each, linesOf(each)])));
}

/** A line that still waits for its rate says nothing of GST, unless that was typed. */
export const lastGst = (earlier) => gstText(earlier.find(({ price, gst }) => price || gst)?.gst);

/** A line with its untouched fields filled in from `earlier` lines of its material. */
export function withSuggestions(line, material, earlier) {
  const usual = (line.unit === undefined && earlier[0]) || material;
  const { unit, unitName } = line.unit ? line : usual;
  // An earlier rate was for its own unit, and would be wrong for any other or beside a lump sum.
  const alike = earlier.filter((each) => sameUnit(each, { unit, unitName }));
  const rated = !line.amount && alike.find(({ unitRate }) => unitRate);
  const suggested = {
    rate: rated ? moneyText(rated.unitRate) : '',
    gst: lastGst(earlier),
    ...(alike.length && answerOf(alike[0], material)),
  };
  const untouched = Object.entries(suggested).filter(([name]) => line[name] === undefined);
  return { ...line, unit, unitName, ...Object.fromEntries(untouched) };
}

/** `{ percent, isHigher, last }` where a typed rate is far from the last, in whatever unit. */
export function rateJump(rate, terms, earlier) {
  const line = { ...terms, unitRate: field.peekOne(rate, field.money) };
  const last = earlier.find(({ unitRate }) => unitRate);
  if (!last || !line.unitRate || !line.perNumerator) return null;
  const onCommonFooting = (own, other) =>
    BigInt(own.unitRate) * BigInt(own.perDenominator) * BigInt(other.perNumerator);
  const [now, then] = [onCommonFooting(line, last), onCommonFooting(last, line)];
  const gap = now > then ? now - then : then - now;
  if (gap * 100n <= then * NOTABLE_PERCENT) return null;
  return { percent: formatPercent(gap, then), isHigher: now > then, last };
}
