// The figures of the printed wage documents.
import { CATEGORIES } from '../../constants/kinds.js';
import { daysIn, FIRST_DAY, shiftDay } from '../../utils/dates.js';
import { sumOf } from '../../utils/numbers.js';
import { mustFind } from '../records.js';
import { ACCOUNT, earnedIn, PAID } from './balances.js';
import { markedDays, paymentsPage, totalMarks } from './passbook.js';

export async function statement(tx, { siteId, workerId, from, to }) {
  const scope = { siteId, workerId, from: from ?? FIRST_DAY, to: to ?? tx.today };
  const days = await markedDays(tx, scope);
  const { rows } = await paymentsPage(tx, { ...scope, limit: Infinity });
  const earnedBefore = from
    ? await earnedIn(tx, { ...scope, from: FIRST_DAY, to: shiftDay(from, -1) })
    : 0;
  const paidBefore = await tx.value(
    `SELECT coalesce(sum(${PAID}), 0) FROM wageEntries WHERE ${ACCOUNT} AND date < :from`,
    scope,
  );
  const broughtForward = earnedBefore - paidBefore;
  const paid = sumOf(rows, 'paid');
  return {
    site: await mustFind(tx, 'sites', siteId),
    worker: await mustFind(tx, 'workers', workerId),
    period: { from, to: scope.to },
    ...days,
    payments: rows.reverse(),
    broughtForward,
    paid,
    closing: broughtForward + days.earned - paid,
  };
}

/** A settlement belongs to the sheet in which its period ends, even if it was paid later. */
export async function muster(tx, { siteId, from, to }) {
  // The + keeps SQLite on the index by date. Grouping by the bare column reads every payment.
  const workers = await tx.all(
    `SELECT id, name, category,
       (SELECT json_group_array(json_object('date', date, 'status', status, 'amount', amount,
                 'otHalfHours', otHalfHours, 'rate', rateSnapshot))
        FROM attendance
        WHERE workerId = worker.id AND siteId = :siteId AND date BETWEEN :from AND :to) AS marks,
       coalesce(advances, 0) AS advances, coalesce(paid, 0) AS paid
     FROM workers worker LEFT JOIN (
       SELECT workerId, sum(${PAID}) FILTER (WHERE kind IN ('advance', 'repayment')) AS advances,
         sum(amount) FILTER (WHERE kind IN ('settlement', 'balance')) AS paid
       FROM wageEntries WHERE siteId = :siteId AND coalesce(periodEnd, date) BETWEEN :from AND :to
       GROUP BY +workerId) ON workerId = worker.id
     ORDER BY nameKey, id`,
    { siteId, from, to },
  );
  const rows = Object.keys(CATEGORIES)
    .flatMap((category) => workers.filter((worker) => worker.category === category))
    .map((worker) => ({ ...worker, marks: JSON.parse(worker.marks) }))
    .filter(({ marks, advances, paid }) => marks.length || advances || paid)
    .map((worker) => ({ ...worker, ...totalMarks(worker.marks) }));
  const figures = ['halfDays', 'otHalfHours', 'earned', 'advances', 'paid'];
  return {
    site: await mustFind(tx, 'sites', siteId),
    period: { from, to },
    days: daysIn({ from, to }),
    rows,
    totals: Object.fromEntries(figures.map((key) => [key, sumOf(rows, key)])),
  };
}

export const wageSheets = { reads: { statement, muster }, saves: {} };
