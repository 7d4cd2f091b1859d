import { MARKS, PAYMENT_MODES } from '../../constants/kinds.js';
import { shiftDay } from '../../utils/dates.js';
import { moneyText } from '../../utils/money.js';
import { sumOf } from '../../utils/numbers.js';
import { refuse } from '../../utils/refusal.js';
import * as field from '../fields.js';
import { sqlCaseOf } from '../records.js';
import { PAID } from './balances.js';

const ACCOUNT = 'siteId = :siteId AND workerId = worker.id';

// Kharchi is what was entered since the worker was last paid, whatever date it carries.
const standing = (whichWorkers) => `
  WITH worker AS MATERIALIZED (
    SELECT id, name, nameKey, category,
      (SELECT max(periodEnd) FROM wageEntries WHERE ${ACCOUNT} AND periodEnd IS NOT NULL) AS settledTo,
      (SELECT coalesce(max(seq), 0) FROM wageEntries
       WHERE ${ACCOUNT} AND kind IN ('settlement', 'balance')) AS lastPaidSeq
    FROM workers worker WHERE ${whichWorkers})
  SELECT worker.id AS workerId, name, category, settledTo, min(mark.date) AS firstMark,
    coalesce(sum(${sqlCaseOf('mark.status', MARKS, 'halfDays')}), 0) AS halfDays,
    coalesce(sum(mark.otHalfHours), 0) AS otHalfHours,
    coalesce(sum(mark.amount), 0) AS earned,
    (SELECT coalesce(sum(amount), 0) FROM attendance
     WHERE ${ACCOUNT} AND date <= min(settledTo, :to)) AS earnedBefore,
    (SELECT coalesce(sum(${PAID}), 0) FROM wageEntries WHERE ${ACCOUNT}) AS paid,
    (SELECT coalesce(sum(${PAID}), 0) FROM wageEntries
     WHERE ${ACCOUNT} AND kind IN ('advance', 'repayment') AND seq > lastPaidSeq) AS kharchi
  FROM worker LEFT JOIN attendance mark ON mark.workerId = worker.id AND mark.siteId = :siteId
    AND mark.date > coalesce(settledTo, '') AND mark.date <= :to
  GROUP BY worker.id ORDER BY nameKey, worker.id`;

/** Where each worker, or one, stands on a date: earned − kharchi + broughtForward = balance. */
export async function paydayRows(tx, { siteId, to, workerId }) {
  const rows = await tx.all(standing(workerId ? 'id = :workerId' : 'TRUE'), {
    siteId,
    to,
    workerId,
  });
  // A crew is mostly settled to one day, so each day is stepped once.
  const ends = new Set(rows.map(({ settledTo }) => settledTo).filter(Boolean));
  const dayAfter = new Map([...ends].map((day) => [day, shiftDay(day, 1)]));
  return rows.map(({ settledTo, firstMark, earnedBefore, paid, ...row }) => {
    const balance = earnedBefore + row.earned - paid;
    return {
      ...row,
      from: dayAfter.get(settledTo) ?? firstMark,
      marked: firstMark !== null,
      broughtForward: earnedBefore - paid + row.kharchi,
      balance,
      payable: Math.max(0, balance),
    };
  });
}

const advancesElsewhere = (tx, siteId, workerIds) =>
  tx.all(
    `SELECT * FROM (
       SELECT workerId, site.id AS siteId, site.name AS siteName, sum(${PAID}) -
         (SELECT coalesce(sum(amount), 0) FROM attendance
          WHERE workerId = payment.workerId AND siteId = site.id) AS advance
       FROM sites site CROSS JOIN wageEntries payment
       WHERE site.id <> :siteId AND payment.siteId = site.id
         AND workerId IN (SELECT value FROM json_each(:workerIds))
       GROUP BY site.id, workerId)
     WHERE advance > 0`,
    { siteId, workerIds },
  );

export async function sheet(tx, input) {
  const { siteId } = input;
  const { to } = field.read(input, { to: field.dayUpTo(tx.today) });
  const rows = (await paydayRows(tx, { siteId, to })).filter(
    (row) => row.marked || row.payable > 0,
  );
  const advances = await advancesElsewhere(
    tx,
    siteId,
    rows.map(({ workerId }) => workerId),
  );
  return {
    total: sumOf(rows, 'payable'),
    rows: rows.map((row) => ({
      ...row,
      elsewhere: advances.filter(({ workerId }) => workerId === row.workerId),
    })),
  };
}

export const readPayment = (typed) =>
  field.read(typed, { amount: field.money, mode: field.oneOf(PAYMENT_MODES) });

/** A row is paid in full and in cash, unless the user has changed that. */
export const chosenPayment = (
  row,
  { amount = row.payable, mode = 'cash', leftOut = false } = {},
) => ({ amount, mode, leftOut, carried: row.balance - (leftOut ? 0 : amount) });

/** The totals of a sheet with the user's `changes` by worker, and its `payments` as `payAll` takes them. */
export function planPayday(rows, changes = {}) {
  const chosen = rows
    .map((row) => ({
      workerId: row.workerId,
      from: row.from,
      balance: row.balance,
      ...chosenPayment(row, changes[row.workerId]),
    }))
    .filter(({ leftOut }) => !leftOut);
  const totalIn = (mode) =>
    sumOf(
      chosen.filter((payment) => payment.mode === mode),
      'amount',
    );
  return {
    payments: chosen.map((payment) => ({ ...payment, amount: moneyText(payment.amount) })),
    total: sumOf(chosen, 'amount'),
    byMode: Object.fromEntries(Object.keys(PAYMENT_MODES).map((mode) => [mode, totalIn(mode)])),
  };
}

async function payAll(tx, { siteId, to, payments }) {
  const open = new Map((await sheet(tx, { siteId, to })).rows.map((row) => [row.workerId, row]));
  const entries = payments.flatMap((payment) => {
    const { workerId } = payment;
    const row = open.get(workerId);
    // A sheet that was paid a moment ago no longer matches, so it cannot be paid twice.
    if (!open.delete(workerId) || row.from !== payment.from || row.balance !== payment.balance) {
      refuse('The figures have changed since this sheet was drawn. Check them and pay again.');
    }
    const paid = readPayment(payment);
    if (!row.marked && paid.amount === 0) return [];
    const period = row.marked
      ? { kind: 'settlement', periodStart: row.from, periodEnd: to, earned: row.earned }
      : { kind: 'balance', periodStart: null, periodEnd: null, earned: null };
    return { siteId, workerId, date: tx.today, ...paid, ...period };
  });
  return tx.insertEntries('wageEntries', entries);
}

export const payday = { reads: { sheet }, saves: { payAll } };
