// What is payable to a worker, and how it is reached. Payday and the settlement form both use it.
import { MARKS } from '../../constants/kinds.js';
import { FIRST_DAY } from '../../utils/dates.js';
import { WORKER } from '../namesakes.js';
import { sqlCaseOf } from '../records.js';
import { ADVANCE_STATE, dueUpTo, earnedBetween, joinAdvanceState } from './balances.js';

export const LAST_SEQ = Number.MAX_SAFE_INTEGER;

const ofWorker = (workerId) => `siteId = :siteId AND workerId = ${workerId}`;

/** SQL for the day after the last that is settled, by the settlements that `where` picks. */
export const firstUnsettledDay = (where) => `coalesce(
  (SELECT date(periodEnd, '+1 day') FROM wageEntries INDEXED BY settlementsByPeriod
   WHERE ${where} AND periodEnd IS NOT NULL ORDER BY periodEnd DESC LIMIT 1), '${FIRST_DAY}')`;

/** SQL for the day paid, or that of a later payment of wages, so that nothing is offered twice. */
export const countedTo = (workerId) => `coalesce(
  (SELECT max(date) FROM wageEntries
   WHERE ${ofWorker(workerId)} AND date > :paidOn AND kind IN ('settlement', 'balance')), :paidOn)`;

const IN_PERIOD = 'BETWEEN terms.start AND terms.end';

// Marks are reached through the account, so those of someone who moved to another site cost nothing.
const figuresOn = (terms) => `
  WITH terms (workerId, start, "end", earnedTo, paidTo, paidToSeq) AS MATERIALIZED (${terms})
  SELECT ${WORKER}, active, terms.start, terms.end AS "to", paidToSeq, ${ADVANCE_STATE},
    coalesce(account.earned, 0) AS earnedEver,
    ${earnedBetween('terms.start', 'terms.end')} AS earned,
    ${dueUpTo('earnedTo', 'paidTo', 'paidToSeq')} AS due,
    (SELECT min(date) FROM postings WHERE account = account.number AND date ${IN_PERIOD}
       AND item IN ('marks', 'extraPay')) AS firstMark,
    count(mark.date) AS marks, coalesce(sum(mark.otHalfHours), 0) AS otHalfHours,
    coalesce(sum(${sqlCaseOf('mark.status', MARKS, 'halfDays')}), 0) AS halfDays,
    count(*) FILTER (WHERE mark.rateSnapshot = 0 AND mark.status <> 'absent') AS daysAtZero,
    EXISTS (SELECT 1 FROM wageEntries WHERE ${ofWorker('terms.workerId')} AND date ${IN_PERIOD}
      AND kind = 'extraPay') AS hasExtraPay
  FROM terms CROSS JOIN workers worker ON worker.id = terms.workerId
  LEFT JOIN accounts account ON account.siteId = :siteId AND holderId = worker.id
  ${joinAdvanceState(`${ofWorker('terms.workerId')} AND (date, seq) <= (paidTo, paidToSeq)`)}
  LEFT JOIN postings day ON day.account = account.number AND day.date ${IN_PERIOD}
  LEFT JOIN attendance mark ON mark.seq = day.seq
  GROUP BY worker.rowid, paidToSeq ORDER BY nameKey, worker.rowid`;

/** earned − kharchi + broughtForward − recovered = payable, unless that is below zero. */
function withPayable({ start, instalment, daysAtZero, hasExtraPay, ...row }) {
  const marked = row.firstMark !== null;
  const free = Math.max(0, row.due + row.peshgi);
  const atMost = row.active ? Number(marked) * instalment : Infinity;
  const recovered = Math.min(free, row.peshgi, atMost);
  const kharchi = Math.max(0, row.kharchi);
  return {
    ...row,
    from: start === FIRST_DAY ? row.firstMark : start,
    marked,
    // Someone on a salary is marked at no rate, and gets extra pay.
    unrated: daysAtZero > 0 && !hasExtraPay,
    kharchi,
    broughtForward: row.due + row.peshgi - row.earned + kharchi,
    free,
    recovered,
    payable: free - recovered,
  };
}

/**
 * `terms` is SQL for a row a payment: the worker's id, the period's two ends, the day up to which earnings
 * count, and the date and `seq` up to which all else does.
 */
export const standingOn = async (tx, terms, values) =>
  (await tx.all(figuresOn(terms), values)).map(withPayable);

/** Everyone with an account at the site, from their last settled day to the last day of work. */
export const standingOfAll = (tx, { siteId, to, paidOn }) =>
  standingOn(
    tx,
    `SELECT holderId, ${firstUnsettledDay(ofWorker('holderId'))}, :to, :to,
       ${countedTo('holderId')}, ${LAST_SEQ}
     FROM accounts WHERE siteId = :siteId AND workerId IS NOT NULL`,
    { siteId, to, paidOn },
  );
