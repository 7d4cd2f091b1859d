import { PAYMENT_MODES } from '../../constants/kinds.js';
import { formatDay } from '../../utils/dates.js';
import { moneyText } from '../../utils/money.js';
import { sumOf } from '../../utils/numbers.js';
import { refuse, warn } from '../../utils/refusal.js';
import { counted, dotted } from '../../utils/text.js';
import * as field from '../fields.js';
import { tellApart } from '../namesakes.js';
import { beforeSiteBegan } from '../slips.js';
import { withElsewhere } from './balances.js';
import { abovePeshgi, aboutMarks, aboutPayment } from './cautions.js';
import { lastPayday, outcomeOf, totalsOf } from './paid.js';
import {
  chosenPayment,
  PAYMENT_RULES,
  proposeAmounts,
  roundingEntry,
  settleDifference,
} from './payments.js';
import { standingOfAll } from './standing.js';

async function standings(tx, input) {
  const { siteId } = input;
  const day = field.dayUpTo(tx.today);
  const days = field.read(input, { to: day, paidOn: field.optional(day, tx.today) });
  if (days.paidOn < days.to) refuse('The day paid cannot be before the last day of work', 'paidOn');
  const rows = tellApart(await standingOfAll(tx, { siteId, ...days })).filter(
    (row) => row.marked || row.payable > 0,
  );
  return { ...days, rows };
}

export async function sheet(tx, input) {
  const { rows, ...days } = await standings(tx, input);
  return {
    ...days,
    total: sumOf(rows, 'payable'),
    rows: await withElsewhere(tx, input.siteId, rows),
  };
}

/** What the user typed for one row, as `planPayday` takes it. Amounts left alone follow the sheet. */
export function changePayment(money, row, input) {
  const payment = field.read({ ...input, ...proposeAmounts(row, input) }, PAYMENT_RULES);
  const { paid, recovered, mode } = payment;
  const tooMuch = abovePeshgi(money, row, payment);
  if (tooMuch) refuse(tooMuch, 'recovered');
  if (paid === row.payable && recovered === row.recovered) return { mode };
  return {
    ...settleDifference(money, input, row, payment),
    typed: { paid: input.paid, recovered: input.recovered },
    typedAgainst: row.payable,
  };
}

export const payWords = ({ count, total }, money) =>
  total ? `Pay ${money(total)} to ${counted(count, 'worker')}` : 'Settle with nothing to pay';

export const modeWords = ({ byMode }, money) =>
  dotted(
    ...Object.entries(byMode).map(
      ([mode, paise]) => paise > 0 && `${PAYMENT_MODES[mode].label}: ${money(paise)}`,
    ),
  );

// A sheet that was paid a moment ago has other figures, so it cannot be paid twice.
const fingerprint = ({ from, due, peshgi, payable }) => [from, due, peshgi, payable].join();

/** What each row of a sheet is paid, given the user's `changes` by worker. */
export const chosenPayments = (rows, changes) =>
  rows.map((row) => chosenPayment(row, changes[row.workerId])).filter(({ leftOut }) => !leftOut);

/** The totals of those, and their `payments` as `payAll` takes them. */
export function planPayday(rows, changes = {}) {
  const chosen = chosenPayments(rows, changes);
  const payments = chosen.map((payment) => ({
    ...changes[payment.workerId],
    workerId: payment.workerId,
    seen: fingerprint(payment),
    paid: moneyText(payment.paid),
    recovered: moneyText(payment.recovered),
  }));
  return { payments, ...totalsOf(chosen) };
}

/** The one question before paying, with every likely slip in it. */
async function confirm(tx, input, { to, paidOn }, payments) {
  const { siteId } = input;
  const totals = totalsOf(payments);
  const facts = [
    `Wages up to ${formatDay(to)}, paid ${paidOn === tx.today ? 'today' : `on ${formatDay(paidOn)}`}.`,
    modeWords(totals, tx.money),
  ];
  const cautions = [
    ...(await aboutMarks(tx, { siteId, to }, payments)),
    await beforeSiteBegan(tx, { siteId, date: paidOn }),
    ...payments.flatMap((payment) => aboutPayment(tx.money, payment, payment)),
  ];
  warn(input, {
    code: 'pay',
    title: `${payWords(totals, tx.money)}?`,
    message: [facts.filter(Boolean).join('\n'), ...cautions].filter(Boolean).join('\n\n'),
    action: totals.total ? 'Pay' : 'Settle',
  });
}

const entryOf = ({ siteId, to, paidOn }, payment) => ({
  siteId,
  workerId: payment.workerId,
  date: paidOn,
  amount: payment.paid,
  recovered: payment.recovered,
  mode: payment.mode,
  kind: payment.kind,
  periodStart: payment.marked ? payment.from : null,
  periodEnd: payment.marked ? to : null,
  earned: payment.marked ? payment.earned - payment.odd : null,
});

/** Saves every payment or none, and returns who got what. */
async function payAll(tx, input) {
  const { siteId } = input;
  const { rows, to, paidOn } = await standings(tx, input);
  const open = new Map(rows.map((row) => [row.workerId, row]));
  const payments = input.payments
    .map(({ workerId, seen, settlesOdd, typedAgainst, ...typed }) => {
      const row = open.get(workerId);
      if (!open.delete(workerId) || fingerprint(row) !== seen)
        refuse('The figures have changed since this sheet was drawn. Check them and pay again.');
      return chosenPayment(row, { ...field.read(typed, PAYMENT_RULES), settlesOdd, typedAgainst });
    })
    .filter(({ marked, paid, recovered }) => marked || paid + recovered > 0);
  await confirm(tx, input, { to, paidOn }, payments);

  const ids = await tx.insertEntries(
    'wageEntries',
    payments.map((payment) => entryOf({ siteId, to, paidOn }, payment)),
  );
  const paid = payments.map((payment, index) => ({
    ...payment,
    id: ids[index],
    siteId,
    paidOn,
  }));
  const rounded = paid.filter(({ odd }) => odd);
  if (rounded.length) await tx.insertEntries('wageEntries', rounded.map(roundingEntry));
  return outcomeOf(paid, paidOn);
}

export const payday = { reads: { sheet, last: lastPayday }, saves: { payAll } };
