// The payment that is saved with a bill. The bill is `{ challanId }`, or `{ billId }` for a hand bill.
import { choose } from '../../utils/refusal.js';

const linkTo = ({ challanId, billId }) => (challanId ? { challanId } : { billId });

export function paidNowOf(tx, bill) {
  const [column] = Object.keys(linkTo(bill));
  return tx.get(`SELECT * FROM khataEntries WHERE ${column} = :${column}`, bill);
}

/** An entry that hangs on another takes its supplier, and its new date while the two dates agreed. */
const following = (entry, { supplierId, date, formerDate }) => ({
  supplierId,
  date: !entry || entry.date === formerDate ? date : entry.date,
});

export const restDiscountOf = (tx, { id }) =>
  tx.get('SELECT * FROM khataEntries WHERE restOfId = :id', { id });

/** Takes the discount that a corrected payment left along with it. */
export async function moveRestDiscount(tx, before, payment) {
  const discount = await restDiscountOf(tx, before);
  if (!discount) return;
  const place = following(discount, { ...payment, formerDate: before.date });
  await tx.update('khataEntries', discount.id, place);
}

/** Saves a bill's "Paid now", in paise. Zero, or a bill with no supplier, removes it. */
export async function putPaidNow(tx, input, bill, { paidNow, mode }) {
  const before = await paidNowOf(tx, bill);
  if (!paidNow || !bill.supplierId)
    return void (before && (await tx.remove('khataEntries', before.id)));
  const payment = { ...following(before, bill), siteId: bill.siteId, amount: paidNow, mode };
  if (before) await moveRestDiscount(tx, before, payment);
  return tx.putEntry('khataEntries', before?.id, { ...payment, type: 'payment', ...linkTo(bill) });
}

/** Call this before deleting a bill. */
export async function askAboutPaidNow(tx, input, bill) {
  const payment = await paidNowOf(tx, bill);
  if (!payment) return;
  const answer = choose(input, {
    code: 'paidNow',
    title: 'And its payment?',
    message: `${tx.money(payment.amount)} was paid with this bill. Keep that payment in the khata if the money did change hands.`,
    choices: [
      { value: 'keep', label: 'Keep the payment' },
      { value: 'delete', label: 'Delete it too' },
    ],
  });
  if (answer === 'delete') await tx.remove('khataEntries', payment.id);
}
