import { CHALLAN_SOURCES } from '../../constants/challans.js';
import { matches, nameKeyOf } from '../../utils/text.js';
import { readPage } from '../records.js';
import { lastLines, lastSupplier } from './lastTerms.js';
import { findChallan } from './lines.js';
import { fillRates, pendingCount, pendingRates } from './pending.js';
import { challanSource } from './postings.js';
import { draft, remove, save } from './save.js';

/** A site's challans, newest first. `search` looks in suppliers' names and challan numbers. */
export async function list(tx, { siteId, materialId, supplierId, search = '', ...page }) {
  const sources = Object.keys(CHALLAN_SOURCES).filter((source) =>
    matches(search, CHALLAN_SOURCES[source].name),
  );
  const { rows, next } = await readPage(
    tx,
    `SELECT entry.*, ${challanSource.describedWith} FROM challans entry
     WHERE siteId = :siteId AND (:supplierId IS NULL OR supplierId = :supplierId)
       AND (source IN (SELECT value FROM json_each(:sources)) OR instr(challanKey, :key)
         OR supplierId IN (SELECT id FROM suppliers WHERE instr(nameKey, :key)))
       AND (:materialId IS NULL OR EXISTS
         (SELECT 1 FROM stockEntries WHERE challanId = entry.id AND +materialId = :materialId))
     ORDER BY date DESC, seq DESC`,
    {
      siteId,
      sources,
      materialId: materialId || null,
      supplierId: supplierId || null,
      key: nameKeyOf(search),
    },
    page,
  );
  return {
    next,
    rows: rows.map((row) => ({
      id: row.id,
      date: row.date,
      amount: row.source === 'client' ? null : row.bill,
      ...challanSource.describe(row, tx.money),
    })),
  };
}

/** One of a form's materials that was counted on its day, if any was. */
export const countedMaterial = (tx, { siteId, date, materialIds }) =>
  tx.value(
    `SELECT materialId FROM stockEntries
     WHERE siteId = :siteId AND materialId IN (SELECT value FROM json_each(:materialIds))
       AND date = :date AND kind IN ('count', 'opening') ORDER BY +kind LIMIT 1`,
    { siteId, date, materialIds },
  );

async function figures(tx, { id }) {
  const { bill, lines, pending } = await findChallan(tx, id);
  return { bill, values: lines.map(({ value }) => value), pending: Boolean(pending) };
}

export const challans = {
  reads: { list, draft, figures, lastSupplier, lastLines, pendingCount, pendingRates },
  saves: { save, remove, fillRates },
};
