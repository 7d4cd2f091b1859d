// The payment that is saved with a bill. The bill is `{ challanId }`, or `{ billId }` for a hand bill.
import { choose } from '../../utils/refusal.js';
import { following, moveRestDiscount } from './rests.js';

const linkTo = ({ challanId, billId }) => (challanId ? { challanId } : { billId });

export function paidNowOf(tx, bill) {
  const [column] = Object.keys(linkTo(bill));
  return tx.get(`SELECT * FROM khataEntries WHERE ${column} = :${column}`, bill);
}

/** Saves a bill's "Paid now", in paise. Zero, or a bill with no supplier, removes it. */
export async function putPaidNow(tx, input, bill, { paidNow, mode }) {
  const before = await paidNowOf(tx, bill);
  if (!paidNow || !bill.supplierId) {
    if (before) await tx.remove('khataEntries', before.id);
    return null;
  }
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
