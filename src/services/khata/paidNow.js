// The payment that is saved with a bill. Its `owner` is `{ challanId }`, or `{ billId }` for a hand bill.
import { choose } from '../../utils/refusal.js';
import { following, moveRestDiscount } from './rests.js';
import { warnOfPaidNow } from './slips.js';

const linkTo = ({ challanId, billId }) => (challanId ? { challanId } : { billId });

export function paidNowOf(tx, owner) {
  const [column] = Object.keys(linkTo(owner));
  return tx.get(`SELECT * FROM khataEntries WHERE ${column} = :${column}`, owner);
}

/** Saves a bill's "Paid now", in paise. Zero, or a bill with no supplier, removes it. */
export async function putPaidNow(tx, input, owner, { paidNow, mode }) {
  const before = await paidNowOf(tx, owner);
  if (!paidNow || !owner.supplierId) {
    if (before) await tx.remove('khataEntries', before.id);
    return null;
  }
  if (paidNow > (before?.amount ?? 0)) warnOfPaidNow(tx, input, paidNow, owner);
  const payment = { ...following(before, owner), siteId: owner.siteId, amount: paidNow, mode };
  if (before) await moveRestDiscount(tx, before, payment);
  return tx.putEntry('khataEntries', before?.id, { ...payment, type: 'payment', ...linkTo(owner) });
}

/** Call this before deleting a bill. */
export async function askAboutPaidNow(tx, input, owner) {
  const payment = await paidNowOf(tx, owner);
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
