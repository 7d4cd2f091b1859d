// What an entry will do to its khata. The form shows it while the user types, and the save applies it.
import { HAND_ENTRIES } from '../../constants/khata.js';
import * as field from '../fields.js';
import { findEdited } from '../records.js';
import { supplierAccount } from './balances.js';
import { amountBilled, billRules } from './bills.js';
import { restOf, toSettleOf } from './rests.js';

const ATTACHED =
  'SELECT coalesce(sum(amount), 0) FROM khataEntries WHERE restOfId = :id OR billId = :id';

export const inSameKhata = (a, b) => a.siteId === b.siteId && a.supplierId === b.supplierId;

/**
 * An entry's account without it, and without the "Paid now" or the `savedDiscount` that is saved
 * with it. A payment also gets what it has `toSettle`.
 */
export async function standingOf(tx, { id, type, siteId, supplierId, date, upTo }) {
  const account = await supplierAccount(tx, { siteId, supplierId });
  const saved = await findEdited(tx, 'khataEntries', id);
  const attached = saved ? await tx.value(ATTACHED, saved) : 0;
  const stays = saved && inSameKhata(saved, account);
  const payment = { ...(stays && saved), seq: saved?.seq, siteId, supplierId, date, upTo };
  return {
    ...account,
    balanceBefore:
      account.balance - (stays ? HAND_ENTRIES[type].sign * saved.amount - attached : 0),
    hasOwnBill: Boolean(payment.challanId || payment.billId),
    savedDiscount: type === 'payment' ? attached : 0,
    toSettle: type === 'payment' ? await toSettleOf(tx, payment) : 0,
  };
}

/**
 * `discountRest` is true to leave the rest as a discount, and false to have none. Anything else
 * keeps the saved discount as it is.
 */
export function outcomeOf({ balanceBefore, savedDiscount, toSettle }, typed) {
  const { type, discountRest } = typed;
  const figures = field.peek(typed, type === 'bill' ? billRules(typed) : { amount: field.money });
  const amount = amountBilled(figures) ?? 0;
  const owed = balanceBefore + HAND_ENTRIES[type].sign * amount - (figures.paidNow ?? 0);
  const { rest, canLeave } = restOf(amount && toSettle, amount, owed);
  const discount = { true: canLeave, false: 0 }[discountRest] ?? savedDiscount;
  return {
    amount,
    rest,
    canLeave,
    discount,
    balance: owed - discount,
    inFull: Math.max(0, Math.min(toSettle, balanceBefore)),
  };
}
