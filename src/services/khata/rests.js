// What a payment leaves of the bills that it settles, and the discount that this rest can become.
import { formatDay } from '../../utils/dates.js';
import { choose } from '../../utils/refusal.js';
import { accountOf, sumPosted } from '../postings/totals.js';
import { creditsAfter, netCredit, setAgainst } from './ageing.js';
import { ACCOUNTS, MOVED, ofMovedKhatas } from './balances.js';

/** What a discount loses when it stops hanging on a payment. */
export const ORDINARY = { restOfId: null, restWhenLeft: null };

/** An entry that hangs on another takes its account, and its new date while the two dates agreed. */
export const following = (entry, { siteId, supplierId, date, formerDate }) => ({
  siteId,
  supplierId,
  date: !entry || entry.date === formerDate ? date : entry.date,
});

const restDiscountOf = (tx, { id }) =>
  tx.get('SELECT * FROM khataEntries WHERE restOfId = :id', { id });

/** Takes the discount that a corrected payment left along with it. */
export async function moveRestDiscount(tx, before, payment) {
  const discount = await restDiscountOf(tx, before);
  if (!discount) return;
  const place = following(discount, { ...payment, formerDate: before.date });
  await tx.update('khataEntries', discount.id, place);
}

const isBefore = (row) => `(${row}.date, ${row}.seq) < (:date, :seq)`;

const OWN_BILL = `
  SELECT credit.owed + ${setAgainst('debit.seq <> :seq')} FROM postings credit INDEXED BY postingsByEntry
  WHERE credit.owed IS NOT NULL AND credit.seq = coalesce(
    (SELECT seq FROM challans WHERE id = :challanId), (SELECT seq FROM khataEntries WHERE id = :billId))`;

// The balance before the payment, less the credits that it is not for. Neither its own discount
// nor the payment as it stood before an edit is among the entries before it, whatever their dates.
const UNPAID_UP_TO = `
  SELECT max(0, account.owed
    - ${sumPosted('owed', 'account.number', '(date, seq) >= (:date, :seq)')}
    + (SELECT coalesce(sum(amount), 0) FROM khataEntries own
       WHERE restOfId = :id AND ${isBefore('own')}
         AND ${accountOf('own.supplierId', 'own.siteId')} = account.number)
    - (SELECT coalesce(sum(${netCredit(isBefore('debit'))}), 0)
       FROM ${creditsAfter('account.number', ':upTo')} AND ${isBefore('credit')})
    - (SELECT coalesce(sum(owed), 0) FROM postings saved INDEXED BY postingsByEntry
       WHERE saved.seq = :seq AND saved.account = account.number AND saved.date < :date))
  FROM ${ACCOUNTS}`;

/** What a payment, saved or not, has to settle. Its rest is this less its amount. */
export async function toSettleOf(tx, { id = null, challanId = null, billId = null, ...payment }) {
  const { seq = Number.MAX_SAFE_INTEGER, date, upTo } = payment;
  const values = { ...payment, id, challanId, billId, seq, upTo: upTo ?? date };
  return (await tx.value(challanId || billId ? OWN_BILL : UNPAID_UP_TO, values)) ?? 0;
}

/** A payment's `rest`, and how much of it the user `canLeave`: no more than is still `owed`. */
export function restOf(toSettle, paid, owed) {
  const rest = toSettle - paid;
  return { rest, canLeave: Math.max(0, Math.min(rest, owed)) };
}

/** Makes a saved payment's discount `amount`. It keeps its note and its date. */
export async function putRestDiscount(tx, payment, { amount, rest }) {
  const { id, siteId, supplierId, date } = payment;
  const before = await restDiscountOf(tx, payment);
  if (amount > 0) {
    const place = !before && { siteId, supplierId, date, type: 'discount', restOfId: id };
    await tx.putEntry('khataEntries', before?.id, { ...place, amount, restWhenLeft: rest });
  } else if (before) {
    await tx.remove('khataEntries', before.id);
  }
}

async function askAboutDiscount(tx, input, payment, rest) {
  const { id, name, date, discountId, discount } = payment;
  const answer = choose(input, {
    code: `rest ${id}`,
    title: rest > 0 ? 'Lower the discount?' : 'Remove the discount?',
    message: `The payment to ${name} on ${formatDay(date)} left a discount of ${tx.money(discount)}. After this change it leaves ${rest > 0 ? `only ${tx.money(rest)}` : 'nothing'} unpaid.`,
    choices: [
      { value: 'lower', label: rest > 0 ? `Lower it to ${tx.money(rest)}` : 'Remove it' },
      { value: 'keep', label: `Keep ${tx.money(discount)}` },
    ],
  });
  if (answer === 'lower') await putRestDiscount(tx, payment, { amount: rest, rest });
  else await tx.update('khataEntries', discountId, ORDINARY);
  await tx.post();
}

/** Asks about each discount whose rest a save has taken below it, oldest first: one raises the next. */
export async function guardRests(tx, input, accounts) {
  const payments = await ofMovedKhatas(
    tx,
    accounts,
    `SELECT payment.*, supplier.name, discount.id AS discountId, discount.amount AS discount,
       min(discount.amount, discount.restWhenLeft) AS leastRest
     FROM ${MOVED} CROSS JOIN khataEntries discount USING (supplierId, siteId)
     CROSS JOIN khataEntries payment ON payment.id = discount.restOfId
     CROSS JOIN suppliers supplier ON supplier.id = moved.supplierId
     WHERE discount.type = 'discount' AND (payment.date >= since OR since <= coalesce(
       (SELECT date FROM challans WHERE id = payment.challanId),
       (SELECT date FROM khataEntries WHERE id = payment.billId)))
     ORDER BY payment.date, payment.seq`,
  );
  for (const payment of payments) {
    const rest = (await toSettleOf(tx, payment)) - payment.amount;
    if (rest < payment.leastRest) await askAboutDiscount(tx, input, payment, rest);
  }
}
