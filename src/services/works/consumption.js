import { sumOf } from '../../utils/numbers.js';
import { refuse } from '../../utils/refusal.js';
import * as field from '../fields.js';
import { findEdited } from '../records.js';
import { allAvailable } from '../stock/available.js';
import { entryDraft, entryRules, guardStock, putStockEntries } from '../stock/entries.js';
import { REGISTER } from '../stock/places.js';
import { readSheet, sheetDraft } from '../stock/sheets.js';
import { findOrAddWork, WORK_RULES, workNameOf } from '../stock/workNames.js';

const LARGEST_WORKS = 12;

export async function draft(tx, input) {
  const entry = await entryDraft(tx, input);
  return { ...entry, wasted: entry.kind === 'waste', workName: await workNameOf(tx, entry) };
}

export const dayUseDraft = async (tx, { siteId, workId }) => ({
  ...sheetDraft(tx, { siteId }),
  workId,
  workName: await workNameOf(tx, { workId }),
});

/** A material's use by its largest `works`, by all the `others`, and with no work named. */
export async function byWork(tx, { siteId, materialId }) {
  const works = await tx.all(
    `SELECT workId AS id, (SELECT name FROM works WHERE id = workId) AS name, used
     FROM workTotals WHERE ${REGISTER} AND used > 0 ORDER BY used DESC LIMIT ${LARGEST_WORKS}`,
    { siteId, materialId },
  );
  const usedIn = (table) => `(SELECT coalesce(sum(used), 0) FROM ${table} WHERE ${REGISTER})`;
  const { used, named } = await tx.get(
    `SELECT ${usedIn('stockTotals')} AS used, ${usedIn('workTotals')} AS named`,
    { siteId, materialId },
  );
  return { used, works, others: named - sumOf(works, 'used'), unnamed: used - named };
}

const sharedRules = ({ wasted }) => ({ ...WORK_RULES, cause: wasted ? field.label : () => null });

/** Saves uses of one site, day and work. `before` is the saved use, when one is edited. */
async function putUses(tx, input, { workName, ...shared }, lines, before = null) {
  const { siteId, wasted, beforeCount } = input;
  const workId = await findOrAddWork(tx, { siteId, workId: input.workId, workName });
  const changes = lines.map(({ path, ...line }) => ({
    before,
    beforeCount,
    entry: { ...shared, ...line, siteId, workId, kind: wasted ? 'waste' : 'use' },
    field: path && `${path}quantity`,
  }));
  const saved = await putStockEntries(tx, changes);
  await guardStock(tx, input, { saved, gone: [before] });
  return saved.map(({ id }) => id);
}

async function save(tx, input) {
  const { quantity, ...shared } = field.read(input, { ...entryRules(tx), ...sharedRules(input) });
  const before = await findEdited(tx, 'stockEntries', input.id);
  const [id] = await putUses(tx, input, shared, [{ quantity }], before);
  return id;
}

/** Saves a use of each material that has a quantity, or none of them. */
async function saveAll(tx, input) {
  const { shared, lines } = readSheet(
    input,
    { date: field.dayUpTo(tx.today), ...sharedRules(input) },
    { quantity: field.optional(field.quantity) },
  );
  const uses = lines.filter(({ quantity }) => quantity > 0);
  if (!uses.length) refuse('Enter a quantity beside at least one material');
  return putUses(tx, input, shared, uses);
}

export const consumption = {
  reads: { draft, sheetDraft: dayUseDraft, sheet: allAvailable, byWork },
  saves: { save, saveAll },
};
