import { PAYMENT_MODES } from '../../constants/kinds.js';
import { formatPeriod, shiftDay } from '../../utils/dates.js';
import { moneyText } from '../../utils/money.js';
import { refuse } from '../../utils/refusal.js';
import * as field from '../fields.js';
import { findEdited, mustFind } from '../records.js';
import { ACCOUNT, earnedIn, guardPaid, workerAccount } from './balances.js';
import { paydayRows } from './payday.js';

/** The first run of unsettled days between settlements. Its `from` is null when there is none. */
async function firstGap(tx, account) {
  const gap = await tx.get(
    `SELECT date, (SELECT min(periodStart) FROM wageEntries
                   WHERE ${ACCOUNT} AND periodEnd >= mark.date) AS settledFrom
     FROM attendance mark WHERE ${ACCOUNT} AND settledFrom > date ORDER BY date LIMIT 1`,
    account,
  );
  return gap ? { from: gap.date, to: shiftDay(gap.settledFrom, -1) } : { from: null };
}

async function fieldsOf(tx, { id, siteId, workerId }) {
  if (id) {
    const saved = await mustFind(tx, 'wageEntries', id);
    return {
      ...saved,
      from: saved.periodStart,
      to: saved.periodEnd,
      paid: moneyText(saved.amount),
    };
  }
  const account = { siteId, workerId };
  const { today } = tx;
  const [{ from, payable }] = await paydayRows(tx, { ...account, to: today });
  const period = from > today ? await firstGap(tx, account) : { from: from ?? today, to: today };
  return { ...account, ...period, date: today, payable, paid: moneyText(payable), mode: 'cash' };
}

/** A settlement keeps the earned figure that it was saved with until its period is changed. */
export async function figures(tx, { id, siteId, workerId, from, to }) {
  const saved = await findEdited(tx, 'wageEntries', id);
  const earnedNow = await earnedIn(tx, { siteId, workerId, from, to });
  // What was paid for later periods is set against those periods, not against this one.
  const horizon = await tx.value(
    `SELECT coalesce(max(periodEnd), :to) FROM wageEntries WHERE ${ACCOUNT} AND periodEnd > :to`,
    { siteId, workerId, to },
  );
  const [{ payable }] = await paydayRows(tx, { siteId, workerId, to: horizon });
  const kept =
    saved?.periodStart === from &&
    saved.periodEnd === to &&
    saved.siteId === siteId &&
    saved.workerId === workerId;
  return { earned: kept ? saved.earned : earnedNow, earnedNow, payable };
}

/** A form's fields, with the `figures` of the period that it opens on, if there is one. */
export async function draft(tx, input) {
  const fields = await fieldsOf(tx, input);
  const { workerName, due } = await workerAccount(tx, fields);
  return { ...fields, workerName, due, figures: fields.from && (await figures(tx, fields)) };
}

async function save(tx, input) {
  const { id = null, siteId, workerId } = input;
  const { paid, ...details } = field.read(input, {
    paid: field.money,
    date: field.optional(field.dayUpTo(tx.today), tx.today),
    mode: field.oneOf(PAYMENT_MODES, 'cash'),
    note: field.note,
  });
  const { from, to } = field.period(input, tx.today);
  const clash = await tx.get(
    `SELECT periodStart AS "from", periodEnd AS "to" FROM wageEntries
     WHERE siteId = :siteId AND workerId = :workerId AND id IS NOT :id
       AND periodEnd >= :from AND periodStart <= :to ORDER BY periodEnd LIMIT 1`,
    { id, siteId, workerId, from, to },
  );
  if (clash)
    refuse(`${formatPeriod(clash)} is already settled`, clash.from <= from ? 'from' : 'to');

  const before = await findEdited(tx, 'wageEntries', id);
  const { earned } = await figures(tx, input);
  const savedId = await tx.putEntry('wageEntries', id, {
    ...details,
    siteId,
    workerId,
    kind: 'settlement',
    amount: paid,
    periodStart: from,
    periodEnd: to,
    earned,
  });
  await guardPaid(tx, [before], 'paid');
  return savedId;
}

export const settlements = { reads: { draft, figures }, saves: { save } };
