// Questions about a khata entry that is allowed, but is more often a slip.
import { warn } from '../../utils/refusal.js';
import { warnIfBeforeSite } from '../slips.js';
import { agreementOf } from './gangs.js';

// A stray zero is caught, and a payment rounded up is not.
const isFarAbove = (paid, due) => paid >= 2 * due && paid - due >= 500_00;

const dueWords = ({ name, balanceBefore }, money) =>
  `${balanceBefore > 0 ? `Only ${money(balanceBefore)}` : 'Nothing'} is due to ${name} at this site`;

/** A gang is paid ahead of its bills, so only its agreed amount says that a payment is too large. */
async function gangSlip(tx, { amount }, standing, before) {
  const agreement = await agreementOf(tx, standing);
  const beyond = agreement && amount - (before?.amount ?? 0) - agreement.left;
  return (
    beyond > 0 &&
    amount > standing.balanceBefore && {
      title: 'More than was agreed?',
      message: `${standing.name} will have had ${tx.money(beyond)} more than the agreed ${tx.money(agreement.agreed)}.`,
    }
  );
}

/** Each gives a question about an entry's amount, or nothing. */
const AMOUNT_SLIPS = {
  payment(tx, entry, standing, before) {
    if (standing.gang) return gangSlip(tx, entry, standing, before);
    return paymentSlip(tx, entry.amount, standing.balanceBefore);
  },
  advance: (tx, entry, standing, before) => standing.gang && gangSlip(tx, entry, standing, before),
  discount: ({ money }, { amount }, standing) =>
    amount > standing.balanceBefore && {
      title: 'More than is due?',
      message: `${dueWords(standing, money)}. A discount of ${money(amount)} will show as an advance of ${money(amount - standing.balanceBefore)}.`,
    },
  refund: ({ money }, { amount }, { name, balanceBefore }) =>
    amount > -balanceBefore && {
      title: 'Money from the supplier?',
      message: `${name} holds ${balanceBefore < 0 ? `only ${money(-balanceBefore)}` : 'no advance'} from this site. After a refund of ${money(amount)} you will owe ${money(balanceBefore + amount)}.`,
    },
};

const paymentSlip = ({ money }, paid, due) =>
  isFarAbove(paid, Math.max(0, due)) && {
    title: 'Far more than is due?',
    message: `${due > 0 ? `Only ${money(due)}` : 'Nothing'} is due. Paying ${money(paid)} leaves an advance of ${money(paid - due)}.`,
  };

function ask(input, code, question) {
  if (question) warn(input, { code, action: 'Save anyway', ...question });
}

export const warnOfOverpayment = (tx, input, paid, due) =>
  ask(input, 'overpaid', paymentSlip(tx, paid, due));

/** A bill that waits for a rate is no measure of what is paid with it. */
export function warnOfPaidNow({ money }, input, paid, { bill, pending }) {
  if (pending || !isFarAbove(paid, bill)) return;
  ask(input, 'paidAboveBill', {
    title: 'Far more than the bill?',
    message: `The bill is ${money(bill)}, and “Paid now” is ${money(paid)}.`,
  });
}

/** Asks only about what a save adds or changes. */
export async function warnOfSlips(tx, input, entry, standing, before) {
  if (entry.date !== before?.date) await warnIfBeforeSite(tx, input, entry);
  if (before && entry.amount <= before.amount) return;
  ask(input, 'amount', await AMOUNT_SLIPS[entry.type]?.(tx, entry, standing, before));
}
