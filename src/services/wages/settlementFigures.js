// What the form for a settlement, or for a balance paid, opens with and shows.
import { shiftDay } from '../../utils/dates.js';
import { moneyText } from '../../utils/money.js';
import { findEdited } from '../records.js';
import { ACCOUNT, workerAccount } from './balances.js';
import { chosenPayment } from './payments.js';
import { countedTo, firstUnsettledDay, LAST_SEQ, standingOn } from './standing.js';

// How far back a run of unsettled days is looked for.
const RECENT_SETTLEMENTS = 60;

/** A new payment counts all that payday would. A saved one counts what lies before it. */
async function placeOf(tx, { siteId, workerId, paidOn }, saved) {
  const account = { siteId, workerId };
  if (saved) return { ...account, date: paidOn, seq: saved.seq };
  const date = await tx.value(`SELECT ${countedTo(':workerId')}`, { ...account, paidOn });
  return { ...account, date, seq: LAST_SEQ };
}

/** The standing before each place, for its period. With no `from`, that starts after the last settled day. */
function standingsBefore(tx, siteId, places) {
  const earlier = `siteId = :siteId AND workerId = value ->> 0
    AND (date, seq) < (value ->> 3, value ->> 4)`;
  // What was paid for later periods is set against those periods, so their earnings count too.
  return standingOn(
    tx,
    `SELECT value ->> 0, coalesce(value ->> 1, unsettled), value ->> 2,
       max(value ->> 2, date(unsettled, '-1 day')), value ->> 3, (value ->> 4) - 1
     FROM (SELECT value, ${firstUnsettledDay(earlier)} AS unsettled FROM json_each(:places))`,
    {
      siteId,
      places: places.map(({ workerId, from, to, date, seq }) => [workerId, from, to, date, seq]),
    },
  );
}

const standingIn = async (tx, place, period) =>
  (await standingsBefore(tx, place.siteId, [{ ...place, ...period }]))[0];

/** A balance is what was left before the days that are still to be settled. */
async function balanceLeft(tx, place, paidOn) {
  const standing = await standingIn(tx, place, { to: paidOn });
  if (!standing.marked) return standing;
  return standingIn(tx, place, { to: shiftDay(standing.firstMark, -1) });
}

export const hasSamePeriod = (saved, { siteId, workerId, from, to }) =>
  saved?.siteId === siteId &&
  saved.workerId === workerId &&
  (saved.kind === 'balance' || (saved.periodStart === from && saved.periodEnd === to));

/** The worker's standing. A settlement keeps its `earnedThen` until its period is changed. */
export async function figures(tx, input) {
  const { kind, from, to, paidOn = tx.today } = input;
  const saved = await findEdited(tx, 'wageEntries', input.id);
  const place = await placeOf(tx, { ...input, paidOn }, saved);
  if (kind === 'balance') return balanceLeft(tx, place, paidOn);
  const standing = await standingIn(tx, place, { from, to });
  return { ...standing, earnedThen: hasSamePeriod(saved, input) ? saved.earned : standing.earned };
}

/** The latest run of marked days that lies unsettled before a settlement. */
const findGap = (tx, account) =>
  tx.get(
    `SELECT * FROM (
       SELECT date(periodStart, '-1 day') AS "to",
         (SELECT min(date) FROM attendance WHERE ${ACCOUNT} AND date < later.periodStart
            AND date >= ${firstUnsettledDay(`${ACCOUNT} AND periodEnd < later.periodStart`)}) AS "from"
       FROM wageEntries later WHERE ${ACCOUNT} AND periodEnd IS NOT NULL AND periodStart <= :tomorrow
       ORDER BY periodEnd DESC LIMIT ${RECENT_SETTLEMENTS})
     WHERE "from" IS NOT NULL LIMIT 1`,
    { ...account, tomorrow: shiftDay(tx.today, 1) },
  );

/** What payday would save. With no new marks, days that a deleted settlement left open come first. */
async function proposePeriod(tx, account) {
  const { today } = tx;
  const { from, marked, payable } = await figures(tx, { ...account, to: today });
  const gap = !marked && (await findGap(tx, account));
  if (gap) return { kind: 'settlement', ...gap };
  if (from > today || (!marked && payable > 0)) return { kind: 'balance' };
  return { kind: 'settlement', from: from ?? today, to: today };
}

const fieldsOf = ({ periodStart, periodEnd, date, amount, recovered, ...saved }) => ({
  ...saved,
  from: periodStart,
  to: periodEnd,
  paidOn: date,
  paid: moneyText(amount),
  recovered: moneyText(recovered),
});

const paymentOf = ({ id, kind, amount, recovered, mode, date }) => ({
  id,
  kind,
  paid: amount,
  recovered,
  mode,
  paidOn: date,
});

/** A site's saved payments of wages, each with its working. The settlements come first, by name. */
export async function savedPayments(tx, siteId, entries) {
  const settlements = entries.filter(({ kind }) => kind === 'settlement');
  const places = settlements.map((saved) => ({ ...saved, ...fieldsOf(saved) }));
  const payments = (await standingsBefore(tx, siteId, places)).map((standing) =>
    chosenPayment(
      standing,
      paymentOf(settlements.find(({ seq }) => seq === standing.paidToSeq + 1)),
    ),
  );
  for (const saved of entries.filter(({ kind }) => kind === 'balance'))
    payments.push(chosenPayment(await balanceLeft(tx, saved, saved.date), paymentOf(saved)));
  return payments;
}

/** A form's fields, with the `figures` of its period and, once saved, the `payment` for its slip. */
export async function draft(tx, { id, siteId, workerId, kind }) {
  const saved = await findEdited(tx, 'wageEntries', id);
  const fields = saved
    ? fieldsOf(saved)
    : {
        siteId,
        workerId,
        paidOn: tx.today,
        mode: 'cash',
        ...(kind === 'balance' ? { kind } : await proposePeriod(tx, { siteId, workerId })),
      };
  const standing = await figures(tx, fields);
  return {
    paid: moneyText(standing.payable),
    recovered: moneyText(standing.recovered),
    ...fields,
    figures: standing,
    payment: saved && chosenPayment(standing, paymentOf(saved)),
    account: await workerAccount(tx, fields),
  };
}
