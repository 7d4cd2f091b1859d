import { PAYMENT_MODES } from '../../constants/kinds.js';
import { formatPeriod } from '../../utils/dates.js';
import { moneyText } from '../../utils/money.js';
import { refuse } from '../../utils/refusal.js';
import * as field from '../fields.js';
import { findEdited, mustFind } from '../records.js';
import { earnedIn, guardPaid } from './balances.js';
import { paydayRows } from './payday.js';

async function draft(tx, { id, siteId, workerId }) {
  if (id) {
    const saved = await mustFind(tx, 'wagePayments', id);
    return {
      ...saved,
      from: saved.periodStart,
      to: saved.periodEnd,
      paid: moneyText(saved.amount),
    };
  }
  const to = tx.today;
  const [{ from, payable }] = await paydayRows(tx, { siteId, workerId, to });
  return {
    siteId,
    workerId,
    from: from ?? to,
    to,
    settledToDate: from > to,
    date: to,
    paid: moneyText(payable),
    mode: 'cash',
  };
}

/** A settlement keeps the earned figure that it was saved with until its period is changed. */
async function figures(tx, { id, siteId, workerId, from, to }) {
  const saved = await findEdited(tx, 'wagePayments', id);
  const earnedNow = await earnedIn(tx, { siteId, workerId, from, to });
  const [{ payable }] = await paydayRows(tx, { siteId, workerId, to });
  const kept =
    saved?.periodStart === from &&
    saved.periodEnd === to &&
    saved.siteId === siteId &&
    saved.workerId === workerId;
  return { earned: kept ? saved.earned : earnedNow, earnedNow, payable };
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
    `SELECT periodStart AS "from", periodEnd AS "to" FROM wagePayments
     WHERE siteId = :siteId AND workerId = :workerId AND id IS NOT :id
       AND periodEnd >= :from AND periodStart <= :to ORDER BY periodEnd LIMIT 1`,
    { id, siteId, workerId, from, to },
  );
  if (clash)
    refuse(`${formatPeriod(clash)} is already settled`, clash.from <= from ? 'from' : 'to');

  const before = await findEdited(tx, 'wagePayments', id);
  const { earned } = await figures(tx, input);
  const savedId = await tx.putEntry('wagePayments', id, {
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
