// From the terms on a challan to its bill and each line's value.
import { multiplyDivide, sumOf } from '../../utils/numbers.js';
import { ONE_UNIT } from '../../utils/quantity.js';

/** GST is kept in hundredths of a percent. */
export const FULL_GST = 100_00;

export const amountAtRate = ({ typedQuantity, unitRate }) =>
  typedQuantity === null || unitRate === null
    ? null
    : multiplyDivide(typedQuantity, unitRate, ONE_UNIT);

/** A line's amount before GST, or null if it has neither a rate nor an amount. */
export const amountOf = (line) => line.typedAmount ?? amountAtRate(line);

export function priceOf(line) {
  const amount = amountOf(line);
  return amount === null ? null : amount + multiplyDivide(amount, line.gst, FULL_GST);
}

/** Splits a sum by weight. Paise left over go to the largest remainders, the earlier first. */
function shareOut(sum, weights) {
  const whole = weights.reduce((total, weight) => total + BigInt(weight), 0n);
  if (!whole) return weights;
  const parts = weights.map((weight, index) => {
    const product = BigInt(sum) * BigInt(weight);
    return { index, share: Number(product / whole), remainder: product % whole };
  });
  const roundedUp = [...parts]
    .sort((a, b) => Number(b.remainder - a.remainder) || a.index - b.index)
    .slice(0, sum - sumOf(parts, 'share'));
  return parts.map((part) => part.share + Number(roundedUp.includes(part)));
}

const addUp = ({ lines, charges }) =>
  lines.reduce((total, line) => total + (priceOf(line) ?? 0), charges);

/** The prices and the charges, or null while a line has no price of its own. */
export const workedOutBill = (challan) =>
  challan.lines.some((line) => amountOf(line) === null) ? null : addUp(challan);

/** Adds `bill`, `unshared` and `pending` to a challan, and `price` and `value` to its lines. */
export function priced(challan) {
  const { source, lines, typedTotal } = challan;
  const isFree = source === 'client';
  const bill = isFree ? 0 : (typedTotal ?? addUp(challan));
  const own = lines.map((line) => (isFree ? null : priceOf(line)));
  const oneTakesRest =
    !isFree && typedTotal !== null && own.filter((price) => price === null).length === 1;
  const prices = oneTakesRest
    ? own.map((price) => price ?? Math.max(0, typedTotal - addUp(challan)))
    : own;
  const hasUnpriced = prices.includes(null);
  const values = hasUnpriced ? prices.map((price) => price ?? 0) : shareOut(bill, prices);
  const valued = lines.map((line, at) => ({ ...line, price: prices[at], value: values[at] }));
  return {
    ...challan,
    lines: valued,
    bill,
    unshared: bill - sumOf(valued, 'value'),
    pending: !isFree && hasUnpriced && typedTotal === null,
  };
}
