import { nameKeyOf } from '../../utils/text.js';
import * as field from '../fields.js';
import { findEdited } from '../records.js';
import { entryDraft, entryRules, guardStock, putStockEntry } from './entries.js';
import { REGISTER } from './places.js';

export async function draft(tx, input) {
  const entry = await entryDraft(tx, input);
  return { ...entry, wasted: entry.kind === 'waste' };
}

export async function recentPurposes(tx, { siteId, materialId }) {
  const rows = await tx.all(
    `SELECT purpose, max(seq) AS latest FROM (
       SELECT purpose, purposeKey, seq FROM stockEntries
       WHERE ${REGISTER} AND purpose IS NOT NULL ORDER BY date DESC LIMIT 100)
     GROUP BY purposeKey ORDER BY latest DESC LIMIT 6`,
    { siteId, materialId },
  );
  return rows.map(({ purpose }) => purpose);
}

/** What was consumed for each purpose, largest first. */
export const byPurpose = (tx, { siteId, materialId }) =>
  tx.all(
    `SELECT min(purpose) AS purpose, sum(quantity) AS quantity FROM stockEntries
     WHERE ${REGISTER} AND kind IN ('use', 'waste') GROUP BY purposeKey ORDER BY 2 DESC`,
    { siteId, materialId },
  );

async function save(tx, input) {
  const typed = field.read(input, { ...entryRules(tx), purpose: field.label });
  const before = await findEdited(tx, 'stockEntries', input.id);
  const entry = {
    ...typed,
    siteId: input.siteId,
    kind: input.wasted ? 'waste' : 'use',
    purposeKey: nameKeyOf(typed.purpose) || null,
  };
  const saved = await putStockEntry(tx, before, entry, input.beforeCount);
  await guardStock(tx, input, { saved: [saved], gone: [before] });
  return saved.id;
}

export const consumption = { reads: { draft, recentPurposes, byPurpose }, saves: { save } };
