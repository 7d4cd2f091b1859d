import { CHALLAN_SOURCES } from '../../constants/challans.js';
import { matches, nameKeyOf } from '../../utils/text.js';
import { pendingCount } from '../khata/openChallans.js';
import { readPage } from '../records.js';
import { lastLines, lastSupplier } from './lastTerms.js';
import { findChallan } from './lines.js';
import { fillRates, pendingRates } from './pending.js';
import { challanSource } from './postings.js';
import { draft, remove, save } from './save.js';

const ALL_CHALLANS = { from: 'challans entry WHERE siteId = :siteId', date: 'entry.date' };

// These are found from the material's own lines, so that a rare one costs no more than a common one.
const WITH_MATERIAL = {
  from: `stockEntries own CROSS JOIN challans entry ON entry.id = own.challanId
    WHERE own.siteId = :siteId AND own.kind = 'delivery' AND own.materialId = :materialId
      AND own.seq = (SELECT min(seq) FROM stockEntries
                     WHERE challanId = entry.id AND +materialId = :materialId)`,
  date: 'own.date',
};

/** A site's challans, newest first. `search` looks in suppliers' names and challan numbers. */
export async function list(tx, { siteId, materialId, search = '', ...page }) {
  const sources = Object.keys(CHALLAN_SOURCES).filter((source) =>
    matches(search, CHALLAN_SOURCES[source].name),
  );
  const { from, date } = materialId ? WITH_MATERIAL : ALL_CHALLANS;
  const { rows, next } = await readPage(
    tx,
    `SELECT entry.*, ${challanSource.describedWith} FROM ${from}
       AND (source IN (SELECT value FROM json_each(:sources)) OR instr(challanKey, :key)
         OR +entry.supplierId IN (SELECT id FROM suppliers WHERE instr(nameKey, :key)))
     ORDER BY ${date} DESC, entry.seq DESC`,
    { siteId, sources, materialId, key: nameKeyOf(search) },
    page,
  );
  return {
    next,
    rows: rows.map((row) => ({
      id: row.id,
      date: row.date,
      amount: row.source === 'client' || (row.pending && !row.bill) ? null : row.bill,
      ...challanSource.describe(row, tx.money),
    })),
  };
}

async function figures(tx, { id }) {
  const { bill, lines, pending } = await findChallan(tx, id);
  return { bill, values: lines.map(({ value }) => value), pending: Boolean(pending) };
}

export const challans = {
  reads: { list, draft, figures, lastSupplier, lastLines, pendingCount, pendingRates },
  saves: { save, remove, fillRates },
};
