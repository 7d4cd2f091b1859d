import { formatQuantity, valueAt } from '../../utils/quantity.js';
import { refuse } from '../../utils/refusal.js';
import * as field from '../fields.js';
import { findEdited, mustFind } from '../records.js';
import { entryDraft, entryRules, guardStock, putStockEntry } from './entries.js';

/** "Received less" is a return that takes these from its delivery. */
const inheritedFrom = ({ id, siteId, supplierId, materialId, date, place }) => ({
  deliveryId: id,
  siteId,
  supplierId,
  materialId,
  date,
  place,
});

export async function draft(tx, input) {
  if (input.deliveryId && !input.id)
    return inheritedFrom(await mustFind(tx, 'stockEntries', input.deliveryId));
  return entryDraft(tx, input);
}

/**
 * Who has delivered a material to a site, latest first, each with the `rate` of their last
 * delivery. With a `deliveryId`, that delivery's supplier and rate alone.
 */
export async function offers(tx, { siteId, materialId, deliveryId = null }) {
  const rows = await tx.all(
    `SELECT supplier.id, supplier.name, last.amount, last.quantity
     FROM suppliers supplier CROSS JOIN stockEntries last
     WHERE last.supplierId = supplier.id AND last.id = coalesce(:deliveryId, (
       SELECT id FROM stockEntries
       WHERE supplierId = supplier.id AND materialId = :materialId AND kind = 'delivery'
         AND +siteId = :siteId
       ORDER BY date DESC, seq DESC LIMIT 1))
     ORDER BY last.date DESC, last.seq DESC`,
    { siteId, materialId, deliveryId },
  );
  return rows.map(({ id, name, ...rate }) => ({ id, name, rate }));
}

export const ofDelivery = (tx, { deliveryId }) =>
  tx.all('SELECT * FROM stockEntries WHERE deliveryId = :deliveryId ORDER BY seq', { deliveryId });

async function refuseAboveDelivery(tx, delivery) {
  const missing = await tx.value(
    'SELECT sum(quantity) FROM stockEntries WHERE deliveryId = :id',
    delivery,
  );
  if (missing <= delivery.quantity) return;
  const material = await mustFind(tx, 'materials', delivery.materialId);
  const [less, whole] = [missing, delivery.quantity].map((quantity) =>
    formatQuantity(quantity, material),
  );
  refuse(`${less} received less is more than the delivery of ${whole}`, 'quantity');
}

/** Takes an edited delivery's "received less" along. A value worked out from its rate follows too. */
export async function followDelivery(tx, before, delivery) {
  for (const entry of await ofDelivery(tx, { deliveryId: delivery.id })) {
    const wasWorkedOut = entry.amount === valueAt(before, entry.quantity);
    const amount = wasWorkedOut ? valueAt(delivery, entry.quantity) : entry.amount;
    await putStockEntry(tx, entry, { ...inheritedFrom(delivery), kind: 'return', amount });
  }
  await refuseAboveDelivery(tx, delivery);
}

async function save(tx, input) {
  const delivery = await findEdited(tx, 'stockEntries', input.deliveryId);
  const inherited = delivery ? inheritedFrom(delivery) : { siteId: input.siteId };
  const typed = field.read(
    { ...input, ...inherited },
    { ...entryRules(tx), supplierId: field.chosen('a supplier'), amount: field.money },
  );
  const before = await findEdited(tx, 'stockEntries', input.id);
  const saved = await putStockEntry(
    tx,
    before,
    { ...typed, ...inherited, kind: 'return' },
    input.beforeCount,
  );
  if (delivery) await refuseAboveDelivery(tx, delivery);
  await guardStock(tx, input, { saved: [saved], gone: [before] });
  return saved.id;
}

export const returns = { reads: { draft, offers, ofDelivery }, saves: { save } };
