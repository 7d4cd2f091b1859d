import { FLAGGED_ABOVE_PERCENT, NORM_SOURCES, WORK_UNITS } from '../constants/works.js';
import { formatPercent } from '../utils/numbers.js';
import { formatQuantity, quantityText } from '../utils/quantity.js';
import { dotted } from '../utils/text.js';

export const ESTIMATE_NOTE = `Excess is an estimate from norms, flagged above ${FLAGGED_ABOVE_PERCENT}%. It is never added to counted loss.`;

export const extentWords = ({ quantity, unit }) =>
  `${quantityText(quantity)} ${WORK_UNITS[unit].label}`;

/** A size as it was given: "30 ft × 30 ft × 4 inches". */
export function sizeWords({ unit, size, length, breadth, thickness }) {
  const { label, side, thickness: depth } = WORK_UNITS[unit];
  return [
    [size, label],
    [length, side],
    [breadth, side],
    [thickness, depth?.label],
  ]
    .filter(([figure]) => figure)
    .map(([figure, word]) => `${quantityText(figure)} ${word}`)
    .join(' × ');
}

export const workWords = (work) =>
  dotted(work.typeName, work.extent ? sizeWords(work) : 'Not sized yet');

/** A work's one large figure. An excess of stock that has no price yet has no amount. */
export function verdictOf({ lines, hasEstimate, flagged, excessValue }, money) {
  if (!hasEstimate) return { value: 'No estimate', tone: 'muted' };
  if (!lines.some(({ used, expected }) => used && expected !== null))
    return { value: 'Not started', tone: 'muted' };
  if (!lines.some(({ excess }) => excess)) return { value: 'No excess', tone: 'success' };
  return {
    value: excessValue ? `${money(excessValue)} over` : 'Over',
    tone: flagged ? 'warning' : 'text',
  };
}

export const usedWords = ({ material, used }) =>
  `${material.name} ${formatQuantity(used, material)}`;

/** "168 of 137 bags · 31 over" */
export const againstWords = ({ material, used, expected, excess }) =>
  dotted(
    `${quantityText(used)} of ${formatQuantity(expected, material)}`,
    excess > 0 && `${quantityText(excess)} over`,
  );

export const excessWords = ({ material, expected, excess, value }, money) =>
  dotted(
    formatQuantity(excess, material),
    expected > 0 && formatPercent(excess, expected),
    value > 0 ? money(value) : 'no rate yet',
  );

export const supplyWords = ({ material, onHand, toOrder }) =>
  dotted(
    `${formatQuantity(onHand, material)} on hand`,
    toOrder > 0 ? `order ${quantityText(toOrder)} more` : 'enough',
  );

/** Where a norm comes from. A preset's source stands for as long as its figure does. */
export function normSource({ quantity, presetQuantity, presetSource }, { source }) {
  if (presetQuantity && quantity === presetQuantity) return NORM_SOURCES[presetSource];
  return dotted(
    quantity > 0 && (source || 'Your own figure'),
    presetQuantity && `Sahul’s was ${quantityText(presetQuantity)}`,
  );
}
