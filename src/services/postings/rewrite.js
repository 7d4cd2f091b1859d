// Turns the entries that have changed into postings. Triggers queue the entries and keep the totals.
import { earlierOf } from '../../utils/dates.js';
import { mapRecords, SOURCES } from './sources.js';
import { accountOf } from './totals.js';

/**
 * A posting is on the account of its `workerId` or `supplierId` at the entry's site, or with neither
 * on the site's own. It has the entry's date, unless it gives a `date`.
 */
const POSTING_DEFAULTS = {
  // What it adds to the sum owed to the account's holder. Null gives no row in their statement.
  owed: null,
  // The `seq` of the bill that it goes against, where that is not simply the oldest.
  against: null,
  earned: 0,
  paid: 0,
  // Money in, or out when below zero, and its mode.
  cash: 0,
  mode: '',
  // From the client.
  received: 0,
  // Spend, under a head and an item of that head: a key of COST_ITEMS, or one that `costItem` makes.
  cost: 0,
  head: '',
  item: '',
  // People at work.
  heads: 0,
};
const PARTS = Object.keys(POSTING_DEFAULTS);
const BATCH = 4000;

function postingsOf(record, source) {
  const { seq, siteId } = record;
  return SOURCES[source].postingsOf(record).map((posting, part) => {
    const { workerId = null, supplierId = null, date = record.date } = posting;
    const holderId = workerId ?? supplierId ?? siteId;
    const parts = PARTS.map((name) => posting[name] ?? POSTING_DEFAULTS[name]);
    return {
      account: { siteId, holderId, workerId, supplierId, from: date },
      row: [date, seq, part, source, ...parts],
    };
  });
}

const accountKey = ({ siteId, holderId }) => siteId + holderId;

/** One of each account, with the earliest of its `from` days. */
export function mergeAccounts(accounts) {
  const merged = new Map();
  for (const account of accounts) {
    const key = accountKey(account);
    const known = merged.get(key);
    if (known) known.from = earlierOf(known.from, account.from);
    else merged.set(key, { ...account });
  }
  return [...merged.values()];
}

async function removePostings(tx, seqs) {
  const ofEntries = 'seq IN (SELECT value FROM json_each(:seqs))';
  const accounts = await tx.all(
    `SELECT accounts.siteId, holderId, workerId, supplierId, min(date) AS "from"
     FROM postings INDEXED BY postingsByEntry CROSS JOIN accounts ON number = account
     WHERE ${ofEntries} GROUP BY account`,
    { seqs },
  );
  if (accounts.length) await tx.run(`DELETE FROM postings WHERE ${ofEntries}`, { seqs });
  return accounts;
}

async function addPostings(tx, postings) {
  if (!postings.length) return [];
  const accounts = mergeAccounts(postings.map(({ account }) => account));
  await tx.run(
    `INSERT INTO accounts (siteId, holderId, workerId, supplierId)
     SELECT value ->> 'siteId', value ->> 'holderId', value ->> 'workerId', value ->> 'supplierId'
     FROM json_each(:accounts) WHERE TRUE ON CONFLICT DO NOTHING`,
    { accounts },
  );
  const columns = ['date', 'seq', 'part', 'source', ...PARTS];
  await tx.run(
    `INSERT INTO postings (account, ${columns})
     SELECT ${accountOf('value ->> 1', 'value ->> 0')}, ${columns.map((_, index) => `value ->> ${index + 2}`)}
     FROM json_each(:rows)`,
    { rows: postings.map(({ account, row }) => [account.siteId, account.holderId, ...row]) },
  );
  return accounts;
}

/**
 * Rewrites the postings of every queued entry. Returns the `tables` that changed, and the `accounts`
 * that they moved, each `from` the first day touched.
 */
export async function rewritePostings(tx, onBatch) {
  const tables = new Set();
  const accounts = [];
  for (let more = true; more;) {
    const queued = await tx.all(
      `DELETE FROM unposted WHERE seq IN (SELECT seq FROM unposted LIMIT ${BATCH}) RETURNING *`,
    );
    if (!queued.length) break;
    queued.forEach(({ source }) => tables.add(source));
    const postings = await mapRecords(tx, queued, 'postedWith', postingsOf);
    accounts.push(
      await removePostings(
        tx,
        queued.map(({ seq }) => seq),
      ),
      await addPostings(tx, postings.flat()),
    );
    onBatch?.(queued.length);
    more = queued.length === BATCH;
  }
  return { tables, accounts: mergeAccounts(accounts.flat()) };
}
