// A challan in words: the rows that add up to its bill.
import { sumOf } from '../../utils/numbers.js';
import { formatQuantity } from '../../utils/quantity.js';
import { amountAtRate, amountOf } from './pricing.js';
import { gstText } from './typed.js';

const MOST_ROUND_OFF = 10_00;
const MOST_NAMED = 3;
const MOST_LISTED = 5;

export const lineWords = (line) =>
  `${line.material.name}, ${formatQuantity(line.typedQuantity, line)}`;

/** "Cement, 50 bags", or "Steel, Binding wire (4 items)". */
export function goodsWords(lines) {
  if (lines.length === 1) return lineWords(lines[0]);
  const names = [...new Set(lines.map(({ material }) => material.name))];
  const more = names.length > MOST_NAMED ? '…' : '';
  return `${names.slice(0, MOST_NAMED).join(', ')}${more} (${lines.length} items)`;
}

/** "620 kg × ₹58". The rate is shown only where it does give the amount beside it. */
export function termsWords(line, money) {
  const atRate = amountAtRate(line);
  const isByRate = line.price !== null && atRate !== null && atRate === amountOf(line);
  return formatQuantity(line.typedQuantity, line) + (isByRate ? ` × ${money(line.unitRate)}` : '');
}

/** What a line adds to the bill before its GST, or null if it has no price. */
export const itemAmount = (line) => (line.price === null ? null : (amountOf(line) ?? line.price));

function gstRows(lines) {
  const taxes = new Map();
  for (const line of lines.filter((each) => each.gst && amountOf(each) !== null))
    taxes.set(line.gst, (taxes.get(line.gst) ?? 0) + line.price - amountOf(line));
  return [...taxes].map(([gst, amount]) => ({ label: `GST ${gstText(gst)}%`, amount }));
}

function restLabel(lines, rest) {
  if (rest > 0 && lines.some(({ price }) => price === null)) return 'Lump sum';
  if (Math.abs(rest) <= MOST_ROUND_OFF) return 'Round-off';
  return rest > 0 ? 'Added on the bill' : 'Taken off on the bill';
}

function extraRows({ source, lines, charges, bill }) {
  if (source === 'client') return [];
  const rest = bill - charges - sumOf(lines, 'price');
  return [
    ...gstRows(lines),
    { label: 'Freight and loading', amount: charges },
    { label: restLabel(lines, rest), amount: rest },
  ].filter(({ amount }) => amount !== 0);
}

/** `{ label, amount }` for each item, and then for all else that the bill holds. */
export function billRows(challan, money) {
  const items = challan.lines.map((line) => {
    const isSingledOut = challan.pending && line.price === null && challan.lines.length > 1;
    const note = isSingledOut ? ', no rate' : '';
    return {
      label: `${line.material.name}, ${termsWords(line, money)}${note}`,
      amount: itemAmount(line) ?? 0,
    };
  });
  return [...items, ...extraRows(challan)];
}

/** Those `lines` for a list, where the last items of a long challan are one row. */
export function shortBillRows({ lines, itemCount = 0 }) {
  if (itemCount <= MOST_LISTED) return lines;
  const rest = lines.slice(MOST_LISTED - 1, itemCount);
  return [
    ...lines.slice(0, MOST_LISTED - 1),
    { label: `${rest.length} more items`, amount: sumOf(rest, 'amount') },
    ...lines.slice(itemCount),
  ];
}

/** The rows of a bill for its form, with all the items as one. */
export const summaryRows = (challan) => [
  { label: 'Items', amount: challan.lines.reduce((sum, line) => sum + (itemAmount(line) ?? 0), 0) },
  ...extraRows(challan),
];
