import { PAYMENT_MODES } from '../../constants/kinds.js';
import { warn } from '../../utils/refusal.js';
import * as field from '../fields.js';
import { findEdited, mustFind } from '../records.js';
import { entryDraft, entryRules, guardStock, putStockEntries } from './entries.js';
import { inheritedFrom } from './followLines.js';
import { REGISTER } from './places.js';
import { valueColumns, withTypedValue } from './typedValues.js';
import { RETURN_RATE, returnValue } from './worth.js';

/**
 * Who can take a material back at a site: those who delivered it, the latest first, and then those
 * with an opening balance. An `id` of null stands for cash purchases, the client and opening stock.
 */
export const takers = (tx, { siteId, materialId, id = null }) =>
  tx.all(
    `SELECT supplier.id, supplier.name FROM (
       SELECT supplierId, entryKind = 'delivery' AS delivered FROM stockTotals
       WHERE ${REGISTER} AND entryKind IN ('delivery', 'opening')
       UNION SELECT supplierId, 0 FROM openingBalances WHERE siteId = :siteId
       UNION SELECT coalesce(supplierId, ''), 0 FROM stockEntries WHERE id = :id) taker
     LEFT JOIN suppliers supplier ON supplier.id = taker.supplierId GROUP BY taker.supplierId
     ORDER BY max(delivered) DESC, supplier.id IS (
       SELECT supplierId FROM stockEntries WHERE ${REGISTER} AND kind = 'delivery'
       ORDER BY date DESC, seq DESC LIMIT 1) DESC, supplier.nameKey`,
    { siteId, materialId, id },
  );

export async function draft(tx, input) {
  if (input.id) return withTypedValue(await entryDraft(tx, input));
  if (input.deliveryId) {
    const line = await mustFind(tx, 'stockEntries', input.deliveryId);
    const { mode } = await mustFind(tx, 'challans', line.challanId);
    return { ...inheritedFrom(line), refundMode: mode };
  }
  const [latest] = input.materialId ? await takers(tx, input) : [];
  return { ...(await entryDraft(tx, input)), supplierId: latest?.id ?? null };
}

const pricingOf = (tx, { siteId, materialId, date, supplierId = null, deliveryId = null }) =>
  tx.get(
    `SELECT ${RETURN_RATE} AS rate,
       (SELECT quantity FROM stockEntries WHERE id = :deliveryId) AS delivered,
       EXISTS (
         SELECT 1 FROM challans paper CROSS JOIN stockEntries line INDEXED BY stockByChallan
         WHERE paper.pending = 1 AND paper.siteId = :siteId AND paper.supplierId = :supplierId
           AND paper.date <= :date AND line.challanId = paper.id AND line.materialId = :materialId
           AND line.id = coalesce(:deliveryId, line.id)) AS pending,
       (SELECT source = 'client' FROM stockEntries line CROSS JOIN challans paper
        WHERE paper.id = line.challanId AND line.id = coalesce(:deliveryId, (
          SELECT id FROM stockEntries WHERE ${REGISTER} AND kind = 'delivery' AND date <= :date
            AND supplierId IS :supplierId ORDER BY date DESC, seq DESC LIMIT 1))) AS isClients
     FROM (SELECT :siteId AS siteId, :materialId AS materialId, :date AS date,
                  :supplierId AS supplierId, :deliveryId AS deliveryId) entry`,
    { siteId, materialId, date, supplierId, deliveryId },
  );

/** The `value` that a form's return would be given, and what it rests on. */
export async function preview(tx, input) {
  const { rate, pending, delivered } = await pricingOf(tx, input);
  const quantity = field.peekOne(input.quantity, field.quantity) ?? 0;
  const unpriced = pending ? 'pending' : 'none';
  return { value: returnValue(rate, quantity), basis: rate ? 'price' : unpriced, delivered };
}

/** A value that is worked out needs a word where there is no price, or the goods may be the client's. */
async function askAboutValue(tx, input, entry) {
  const { rate, pending, isClients } = await pricingOf(tx, entry);
  if (rate && isClients) {
    warn(input, {
      code: 'moneyBack',
      title: 'Did money come back?',
      message: `At the last cash price this brings in ${tx.money(returnValue(rate, entry.quantity))}. If it went back to the client, type 0 as its value.`,
      action: 'Money came back',
    });
  } else if (!rate && !pending && !isClients) {
    warn(input, {
      code: 'noValue',
      title: 'What is it worth?',
      message: 'There is no price to value this by. Type its value, if it has one.',
      action: 'Save with no value',
    });
  }
}

async function save(tx, input) {
  const line = await findEdited(tx, 'stockEntries', input.deliveryId);
  const whose = line
    ? inheritedFrom(line)
    : { siteId: input.siteId, supplierId: input.supplierId || null };
  const typed = field.read(
    { ...input, ...whose },
    {
      ...entryRules(tx),
      amount: field.optional(field.money),
      refundMode: field.oneOf(PAYMENT_MODES, 'cash'),
    },
  );
  const before = await findEdited(tx, 'stockEntries', input.id);
  const value = await valueColumns(tx, input, before, typed);
  const entry = { ...typed, ...whose, ...value, kind: 'return' };
  const [saved] = await putStockEntries(tx, [{ before, entry, beforeCount: input.beforeCount }]);
  await guardStock(tx, input, { saved: [saved], gone: [before] });
  if (!value.valueTyped) await askAboutValue(tx, input, saved);
  return saved.id;
}

export const returns = { reads: { draft, takers, preview }, saves: { save } };
