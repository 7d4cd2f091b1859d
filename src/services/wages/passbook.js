import { MARKS } from '../../constants/kinds.js';
import { sumOf } from '../../utils/numbers.js';
import { bounded, readPage } from '../records.js';
import { ACCOUNT, earnedOn, PAID } from './balances.js';

export const totalMarks = (marks) => ({
  halfDays: marks.reduce((total, { status }) => total + MARKS[status].halfDays, 0),
  otHalfHours: sumOf(marks, 'otHalfHours'),
  earned: sumOf(marks, 'amount'),
});

/** A worker's marks at a site in a range, oldest first. */
export async function markedDays(tx, { siteId, workerId, from, to }) {
  const marks = await tx.all(
    `SELECT date, status, otHalfHours, rateSnapshot, otRateSnapshot, amount FROM attendance
     WHERE ${ACCOUNT} AND date BETWEEN :from AND :to ORDER BY date`,
    { siteId, workerId, from, to },
  );
  return { marks, ...totalMarks(marks) };
}

/** A page of a worker's payments, newest first, each with what was due after it on its day. */
export async function paymentsPage(tx, { siteId, workerId, from, to, ...page }) {
  const account = { siteId, workerId };
  const { rows, next } = await readPage(
    tx,
    `SELECT id, date, seq, kind, amount, ${PAID} AS paid, mode, note, moveId, earned,
       periodStart AS "from", periodEnd AS "to",
       (SELECT name FROM sites WHERE id = otherSiteId) AS otherSiteName,
       ${earnedOn('BETWEEN periodStart AND periodEnd')} AS earnedNow,
       ${earnedOn('<= payment.date')} AS earnedToDate
     FROM wageEntries payment WHERE ${ACCOUNT} AND date BETWEEN :from AND :to
     ORDER BY date DESC, seq DESC`,
    { ...account, ...bounded({ from, to }) },
    page,
  );
  if (!rows.length) return { rows, next };
  let paid = await tx.value(
    `SELECT sum(${PAID}) FROM wageEntries WHERE ${ACCOUNT} AND (date, seq) <= (:date, :seq)`,
    { ...rows[0], ...account },
  );
  for (const row of rows) {
    row.balance = row.earnedToDate - paid;
    paid -= row.paid;
  }
  return { rows, next };
}

export const passbook = { reads: { markedDays, payments: paymentsPage }, saves: {} };
