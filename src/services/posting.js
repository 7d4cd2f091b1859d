// What happens to the books after any save, before it commits.
import { isForUser } from '../utils/refusal.js';
import { splitDiscounts } from './khata/discounts.js';
import { guardRests } from './khata/rests.js';
import { guardTallies } from './khata/tallyGuard.js';
import { mergeAccounts, rewritePostings } from './postings/rewrite.js';
import { SOURCES } from './postings/sources.js';
import { guardTotals } from './postings/totals.js';
import { refuseDeletedChoice } from './records.js';
import { RESTART_STOCK, workOutStock } from './stock/rework.js';
import { workOutAdvances } from './wages/advances.js';
import { RESTART_WORKS, workOutWorks } from './works/judge.js';

/**
 * Each `(tx, { tables, accounts })` works out again the figures that follow from other entries, and
 * writes only those that differ. It never refuses or asks: an upgrade runs it too.
 */
const WORKINGS = [workOutAdvances, workOutStock, workOutWorks, splitDiscounts];

/** Each `(tx, input, accounts)` may refuse a save, or ask about it, whichever form it came from. */
const GUARDS = [guardTotals, guardRests, guardTallies];

/** Brings postings, totals and worked-out figures up to date, and returns the accounts that moved. */
async function post(tx, onBatch) {
  const changes = await rewritePostings(tx, onBatch);
  if (!changes.tables.size) return [];
  for (const workOut of WORKINGS) await workOut(tx, changes);
  return [...changes.accounts, ...(await post(tx))];
}

/** The cause is looked for only after a failure, so that no sound save pays for the search. */
async function runSave(tx, save, input) {
  try {
    return await save(tx, input);
  } catch (error) {
    if (!isForUser(error)) await refuseDeletedChoice(tx, input);
    throw error;
  }
}

/** Runs a save. One that reads a balance after it writes calls `tx.post()` in between. */
export async function saveAndPost(statements, save, input) {
  const moved = [];
  const tx = { ...statements, post: async () => void moved.push(...(await post(tx))) };
  const result = await runSave(tx, save, input);
  await tx.post();
  for (const guard of GUARDS) await guard(tx, input, mergeAccounts(moved));
  return result;
}

/** Throws away all that is worked out from the records, and works it out again. */
export async function rebuild(tx, onProgress) {
  await tx.exec(`
    DELETE FROM postings; DELETE FROM accounts; DELETE FROM siteTotals; DELETE FROM dayTotals;
    ${RESTART_STOCK}
    ${RESTART_WORKS}
    ${Object.keys(SOURCES)
      .map((table) => `INSERT OR IGNORE INTO unposted SELECT seq, '${table}' FROM ${table};`)
      .join('')}`);
  const total = await tx.value('SELECT count(*) FROM unposted');
  let done = 0;
  await post(tx, (count) => onProgress?.((done += count) / total));
}
