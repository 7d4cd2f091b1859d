import { MARKS } from '../../constants/kinds.js';
import { FIRST_DAY } from '../../utils/dates.js';
import { sumOf } from '../../utils/numbers.js';
import { together } from '../../utils/together.js';
import { owedOn } from '../postings/totals.js';
import { bounded, readPage } from '../records.js';
import { standingAdvance } from './advances.js';
import { ACCOUNT, earnedBetween, THE_ACCOUNT, workerAccount } from './balances.js';
import { LAST_SEQ } from './standing.js';

/** An account with all that its balance is made of: opening + earned + writtenOff − paid = due. */
export async function summary(tx, scope) {
  const [account, opening, advance] = await together([
    workerAccount(tx, scope),
    tx.value(`SELECT ${owedOn(FIRST_DAY)} FROM ${THE_ACCOUNT}`, scope),
    standingAdvance(tx, { ...scope, date: tx.today, seq: LAST_SEQ }),
  ]);
  const { due, earned, paid } = account;
  return {
    ...account,
    opening,
    writtenOff: due - opening - earned + paid,
    holdsAdvance: advance > 0,
  };
}

export const totalMarks = (marks) => ({
  halfDays: marks.reduce((total, { status }) => total + MARKS[status].halfDays, 0),
  otHalfHours: sumOf(marks, 'otHalfHours'),
});

/** A worker's marks at a site in a range, oldest first, and all that they `earned` in it. */
export async function markedDays(tx, { siteId, workerId, from, to }) {
  const scope = { siteId, workerId, from, to };
  const marks = await tx.all(
    `SELECT date, status, otHalfHours, rateSnapshot, otRateSnapshot, amount FROM attendance
     WHERE ${ACCOUNT} AND date BETWEEN :from AND :to ORDER BY date`,
    scope,
  );
  const earned = await tx.value(
    `SELECT ${earnedBetween(':from', ':to')} FROM ${THE_ACCOUNT}`,
    scope,
  );
  return { marks, earned, ...totalMarks(marks) };
}

/** What was due after each entry since a day, by its `seq`. In a day, earnings come first. */
async function balancesSince(tx, { siteId, workerId, date }) {
  const balances = await tx.all(
    `SELECT seq, balance FROM (
       SELECT seq, source, account.owed + posting.owed - sum(posting.owed) OVER (
         ORDER BY date DESC, source = 'attendance', posting.earned <> 0, seq DESC) AS balance
       FROM ${THE_ACCOUNT} JOIN postings posting ON account = account.number AND date >= :date)
     WHERE source = 'wageEntries'`,
    { siteId, workerId, date },
  );
  return new Map(balances.map(({ seq, balance }) => [seq, balance]));
}

const posted = (part) => `(SELECT ${part} FROM postings WHERE seq = entry.seq) AS ${part}`;

/** A page of a worker's entries, newest first, each with the balance after it. */
export async function entriesPage(tx, { siteId, workerId, from, to, ...page }) {
  const { rows, next } = await readPage(
    tx,
    `SELECT entry.*, periodStart AS "from", periodEnd AS "to",
       (SELECT name FROM sites WHERE id = otherSiteId) AS otherSiteName,
       ${posted('paid')}, ${posted('cost')},
       (SELECT ${earnedBetween('periodStart', 'periodEnd')} FROM ${THE_ACCOUNT}) AS earnedNow
     FROM wageEntries entry WHERE ${ACCOUNT} AND date BETWEEN :from AND :to
     ORDER BY date DESC, kind IN ('extraPay', 'cut'), seq DESC`,
    { siteId, workerId, ...bounded({ from, to }) },
    page,
  );
  if (!rows.length) return { rows, next };
  const balances = await balancesSince(tx, rows.at(-1));
  return { rows: rows.map((row) => ({ ...row, balance: balances.get(row.seq) })), next };
}

export const passbook = { reads: { summary, markedDays, entries: entriesPage }, saves: {} };
