// A hand bill: an amount, or a quantity at a rate, under a head of spend or none.
import { SPEND_HEADS } from '../../constants/entries.js';
import { moneyText, withinMoneyLimit } from '../../utils/money.js';
import { multiplyDivide } from '../../utils/numbers.js';
import { ONE_UNIT, quantityText } from '../../utils/quantity.js';
import { refuse } from '../../utils/refusal.js';
import { nameKeyOf } from '../../utils/text.js';
import * as field from '../fields.js';
import { paidNowOf } from './paidNow.js';

const HEADS = { ...SPEND_HEADS, none: { label: 'Not spend' } };

const PIECE_WORK = { isPieceWork: true, unitName: 'sq ft' };

export const measuredAmount = ({ quantity, rate }) => multiplyDivide(quantity, rate, ONE_UNIT);

const usualHead = ({ gang }) => (gang ? 'workforce' : 'other');

/** A gang's bill has a head, unless it had none before its supplier became a gang. */
const headsFor = ({ gang, supplierId }, before) =>
  gang && !(before?.head === null && before.supplierId === supplierId) ? SPEND_HEADS : HEADS;

export function billRules({ quantity, rate }) {
  const isMeasured = nameKeyOf(quantity) || nameKeyOf(rate);
  return {
    quantity: isMeasured ? field.positiveQuantity : () => null,
    rate: isMeasured ? field.money : () => null,
    unitName: isMeasured ? field.label : () => null,
    amount: isMeasured ? field.optional(field.positiveMoney) : field.positiveMoney,
    paidNow: field.moneyOrZero,
    head: field.optional(field.oneOf(HEADS)),
  };
}

/** A bill's amount from its fields as read, or null while they give none. A typed amount wins. */
export const amountBilled = (bill) =>
  bill.amount ?? (bill.quantity && bill.rate !== null ? measuredAmount(bill) : null);

/** The columns that only a bill has, and its amount. */
export function billColumns(typed, account, before) {
  const { quantity, rate, unitName } = typed;
  const head = typed.head ?? usualHead(account);
  if (!(head in headsFor(account, before)))
    refuse('A gang’s bill always counts as spend. Choose a head', 'head');
  if (quantity) withinMoneyLimit(measuredAmount(typed), 'rate');
  const amount = amountBilled(typed);
  if (amount === 0) refuse('The bill must come to more than zero', 'rate');
  return { quantity, rate, unitName, amount, head: head === 'none' ? null : head };
}

export async function billDraft(tx, account, saved) {
  const heads = headsFor(account, saved);
  if (!saved) return { heads, head: usualHead(account), ...(account.gang && PIECE_WORK) };
  const payment = await paidNowOf(tx, { billId: saved.id });
  return {
    heads,
    head: saved.head ?? 'none',
    hasUnusualHead: saved.head !== usualHead(account),
    isPieceWork: saved.quantity !== null,
    ...(payment && { paidNow: moneyText(payment.amount), mode: payment.mode }),
    ...(saved.quantity && {
      quantity: quantityText(saved.quantity),
      rate: moneyText(saved.rate),
      amount: measuredAmount(saved) === saved.amount ? null : moneyText(saved.amount),
    }),
  };
}
