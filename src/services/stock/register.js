import { readPage } from '../records.js';
import { REGISTER } from './places.js';
import { openerOf } from './postings.js';
import { takers } from './returns.js';
import { stockSummary } from './summaries.js';
import { WORK_NAME } from './workNames.js';

/** A page of a material's entries, newest first, each with the `level` that it leaves. */
export async function register(tx, { siteId, materialId, ...page }) {
  const scope = { siteId, materialId };
  const { rows, next } = await readPage(
    tx,
    `SELECT entry.id, entry.date, entryKind, quantity, entry.amount, level, gap, quantity + gap AS book, used, loss, cause,
       ${WORK_NAME}, entry.note, challanId, challanNo, source,
       (SELECT name FROM suppliers WHERE id = entry.supplierId) AS supplierName,
       (SELECT name FROM sites WHERE id = otherSiteId) AS otherSiteName
     FROM (SELECT * FROM stockEntries WHERE ${REGISTER}) entry
     LEFT JOIN challans ON challans.id = challanId
     ORDER BY entry.date DESC, turn DESC`,
    scope,
    page,
  );
  return {
    rows: rows.map((entry) => ({ ...entry, kind: entry.entryKind, opens: openerOf(entry) })),
    next,
    ...(!page.offset && {
      summary: await stockSummary(tx, scope),
      canReturn: (await takers(tx, scope)).length > 0,
    }),
  };
}
