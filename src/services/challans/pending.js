// Challans whose goods came before their price.
import { sumOf } from '../../utils/numbers.js';
import { refuse } from '../../utils/refusal.js';
import { nameKeyOf } from '../../utils/text.js';
import * as field from '../fields.js';
import { PENDING } from '../khata/openChallans.js';
import { nameIn } from '../postings/items.js';
import { lastGst, lastLines } from './lastTerms.js';
import { LINES_OF_ENTRY, withLines } from './lines.js';
import { priceOf } from './pricing.js';
import { draft, save } from './save.js';
import { gstPercent, optionalMoney } from './typed.js';

async function unpricedLines(tx, { siteId, supplierId = null }) {
  const challans = await tx.all(
    `SELECT challanNo, ${nameIn('suppliers', 'supplierId')} AS supplierName, ${LINES_OF_ENTRY}
     FROM ${PENDING} ORDER BY supplierName, date, seq`,
    { siteId, supplierId },
  );
  return challans
    .map(withLines)
    .flatMap(({ lines, ...challan }) =>
      lines.filter(({ price }) => price === null).map((line) => ({ ...line, ...challan })),
    );
}

async function describeGroup(tx, lines) {
  const { supplierId, supplierName, materialId, material, unit, unitName } = lines[0];
  const history = await lastLines(tx, { supplierId, materialIds: [materialId] });
  return {
    supplierName,
    materialName: material.name,
    unit,
    unitName,
    quantity: sumOf(lines, 'typedQuantity'),
    earlier: history[materialId],
    lines,
  };
}

/**
 * The lines that lack a rate, in `pending` groups that one rate can serve: a supplier, a material
 * and a unit. The rest is the form that `fillRates` takes.
 */
export async function pendingRates(tx, { siteId, supplierId }) {
  const grouped = new Map();
  for (const line of await unpricedLines(tx, { siteId, supplierId })) {
    const key = [line.supplierId, line.materialId, line.unit, nameKeyOf(line.unitName)].join();
    grouped.set(key, [...(grouped.get(key) ?? []), line]);
  }
  const pending = [];
  for (const lines of grouped.values()) pending.push(await describeGroup(tx, lines));
  const groups = pending.map(({ lines, earlier }) => ({
    lineIds: lines.map(({ id }) => id),
    gst: lastGst([...lines, ...earlier]),
  }));
  return { pending, siteId, supplierId, groups, ownRates: {} };
}

/** What a group's loads come to, with GST, at the rates typed so far. */
export const groupPrice = ({ lines }, { rate, gst }, ownRates) =>
  lines.reduce((sum, line) => {
    const unitRate = field.peekOne(ownRates[line.id] ?? rate, optionalMoney);
    return sum + (priceOf({ ...line, unitRate, gst: field.peekOne(gst, gstPercent) ?? 0 }) ?? 0);
  }, 0);

function refuseBadRates({ groups, ownRates }) {
  const fields = [
    ...groups.flatMap(({ rate, gst }, at) => [
      [`groups.${at}.rate`, rate, optionalMoney],
      [`groups.${at}.gst`, gst, gstPercent],
    ]),
    ...Object.entries(ownRates).map(([id, rate]) => [`ownRates.${id}`, rate, optionalMoney]),
  ];
  field.read(
    Object.fromEntries(fields),
    Object.fromEntries(fields.map(([path, , rule]) => [path, rule])),
  );
}

/** A line takes its group's rate, unless it has one in `ownRates`. With neither it stays pending. */
export async function fillRates(tx, input) {
  const { groups, ownRates, confirmed } = input;
  refuseBadRates(input);
  const terms = new Map(
    groups
      .flatMap(({ lineIds, rate, gst }) =>
        lineIds.map((id) => [id, { rate: ownRates[id] ?? rate, gst }]),
      )
      .filter(([, { rate }]) => nameKeyOf(rate)),
  );
  const filled = (await unpricedLines(tx, input)).filter(({ id }) => terms.has(id));
  if (!filled.length) refuse('Enter at least one rate');
  for (const id of new Set(filled.map(({ challanId }) => challanId))) {
    const challan = await draft(tx, { id });
    const lines = challan.lines.map((line) => ({ ...line, ...terms.get(line.id) }));
    // A challan that a wrong clock left in the future takes its rate too.
    const today = challan.date > tx.today ? challan.date : tx.today;
    await save({ ...tx, today }, { ...challan, lines, confirmed });
  }
}
