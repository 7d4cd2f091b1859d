// Every sum of what a worker earned, was paid and is due. They add up postings and know no kinds.
import { refuse } from '../../utils/refusal.js';
import { together } from '../../utils/together.js';
import { sumPosted, totalUpTo } from '../postings/totals.js';

export const ACCOUNT = 'siteId = :siteId AND workerId = :workerId';

/** The SQL below sums the row `account` of accounts. This is that row for one site and worker. */
export const THE_ACCOUNT = `(SELECT 1) LEFT JOIN accounts account
  ON account.siteId = :siteId AND account.holderId = :workerId`;

const posted = (part, where) => sumPosted(part, 'account.number', where);

export const earnedBetween = (from, to) => posted('earned', `date BETWEEN ${from} AND ${to}`);

/** SQL for what is due with earnings up to a day, and the other entries up to a date and `seq`. */
export const dueUpTo = (earnedTo, date, seq) => `(coalesce(account.owed, 0)
  - ${posted('earned', `date > ${earnedTo}`)}
  - ${posted('owed - earned', `(date, seq) > (${date}, ${seq})`)})`;

const IN_RANGE = 'date BETWEEN :from AND :to';
const inRange = (part, item) => posted(part, `${IN_RANGE} AND item = '${item}'`);

/** An account's figures for a range: broughtForward + earned + writtenOff − paid = closing. */
export const RANGE_FIGURES = `
  ${totalUpTo('owed', "date(:from, '-1 day')")} AS broughtForward,
  ${earnedBetween(':from', ':to')} AS earned, ${posted('paid', IN_RANGE)} AS paid,
  ${inRange('earned', 'marks')} AS dayWages,
  ${inRange('earned', 'extraPay')} AS extraPay, ${inRange('-earned', 'cuts')} AS cuts,
  ${inRange('owed', 'writeOffs')} AS writtenOff, ${totalUpTo('owed', ':to')} AS closing`;

/** Due just after an entry: earnings through its date, and the other entries up to and with it. */
export const dueAfter = (tx, entry, earnedTo = entry.date) =>
  tx.value(`SELECT ${dueUpTo(':earnedTo', ':date', ':seq')} FROM ${THE_ACCOUNT}`, {
    ...entry,
    earnedTo,
  });

/** Earned, paid and due for each pair of site and worker, narrowed by either or both. */
export function workerBalances(tx, { siteId, workerId }) {
  return tx.all(
    `SELECT site.id AS siteId, site.name AS siteName, worker.id AS workerId, worker.name AS workerName,
       coalesce(earned, 0) AS earned, coalesce(paid, 0) AS paid, coalesce(owed, 0) AS due
     FROM sites site, workers worker
     LEFT JOIN accounts ON accounts.siteId = site.id AND holderId = worker.id
     WHERE ${siteId ? 'site.id = :siteId' : 'TRUE'} AND ${workerId ? 'worker.id = :workerId' : 'TRUE'}
     ORDER BY site.nameKey`,
    { siteId, workerId },
  );
}

/** Adds to each `{ workerId }` what stands `elsewhere`: due or advanced, at the other sites. */
export async function withElsewhere(tx, siteId, rows) {
  const balances = await tx.all(
    `SELECT workerId, siteId, site.name AS siteName, owed AS due
     FROM accounts JOIN sites site ON site.id = siteId
     WHERE holderId IN (SELECT value FROM json_each(:workerIds)) AND siteId <> :siteId AND owed <> 0
     ORDER BY nameKey`,
    { siteId, workerIds: rows.map(({ workerId }) => workerId) },
  );
  return rows.map((row) => ({
    ...row,
    elsewhere: balances.filter(({ workerId }) => workerId === row.workerId),
  }));
}

/** SQL that joins as `state` what stands of an advance after the last entry that `where` picks. */
export const joinAdvanceState = (where) => `LEFT JOIN advanceStates state ON state.seq =
  (SELECT seq FROM wageEntries WHERE ${where} ORDER BY date DESC, seq DESC LIMIT 1)`;

export const ADVANCE_STATE = ['peshgi', 'instalment', 'kharchi'].map(
  (column) => `coalesce(state.${column}, 0) AS ${column}`,
);

/** A peshgi comes off slowly, so what is due apart from it is what a kharchi is judged by. */
export const withWagesDue = (account) => ({ ...account, wagesDue: account.due + account.peshgi });

/** A worker's account at one site, with their peshgi and what stands at other sites. */
export async function workerAccount(tx, { siteId, workerId }) {
  const scope = { siteId, workerId };
  const [[here], state, [{ elsewhere }]] = await together([
    workerBalances(tx, scope),
    tx.get(`SELECT ${ADVANCE_STATE} FROM (SELECT 1) ${joinAdvanceState(ACCOUNT)}`, scope),
    withElsewhere(tx, siteId, [scope]),
  ]);
  if (!here) refuse('This worker is no longer in the books');
  return withWagesDue({ ...here, ...state, elsewhere });
}
