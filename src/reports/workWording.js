import { FLAGGED_ABOVE_PERCENT, NORM_SOURCES, WORK_UNITS } from '../constants/works.js';
import { formatPercent } from '../utils/numbers.js';
import { formatQuantity, ONE_UNIT, quantityText } from '../utils/quantity.js';
import { dotted } from '../utils/text.js';

export const ESTIMATE_NOTE = `These are estimates from norms, so an excess is never added to the counted loss. It is flagged above ${FLAGGED_ABOVE_PERCENT}%.`;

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

export const workWords = (work) => dotted(work.typeName, work.extent && sizeWords(work));

/** A work's one large figure. An excess of stock that has no price yet has no amount. */
export function verdictOf({ lines, extent, hasEstimate, flagged, excessValue }, money) {
  if (!hasEstimate) return { value: extent ? 'No estimate' : 'Not sized', tone: 'muted' };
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

/** An estimate is shown to four digits, and in whole pieces. Its excess is what that leaves. */
function rounded({ material, used, expected, excess }) {
  const fourDigits = 10 ** Math.max(0, String(expected).length - 4);
  const step = material.unit === 'piece' ? ONE_UNIT : Math.min(fourDigits, ONE_UNIT);
  // Whole units go up, as an order does.
  const near = (step === ONE_UNIT ? Math.ceil : Math.round)(expected / step) * step;
  const hidesExcess = used > near !== excess > 0;
  return hidesExcess || !near
    ? { expected, excess }
    : { expected: near, excess: excess && used - near };
}

export const expectedWords = (line) => formatQuantity(rounded(line).expected, line.material);

const overWords = (line) => line.excess > 0 && `${quantityText(rounded(line).excess)} over`;

/** "168 of 137 bags · 31 over" */
export const againstWords = (line) =>
  dotted(`${quantityText(line.used)} of ${expectedWords(line)}`, overWords(line));

export const excessWords = (line, money) =>
  dotted(
    formatQuantity(rounded(line).excess, line.material),
    line.expected > 0 && formatPercent(line.excess, line.expected),
    line.value > 0 ? money(line.value) : 'no rate yet',
  );

export const orderWords = ({ toOrder }) =>
  toOrder > 0 ? `order ${quantityText(toOrder)} more` : 'enough';

/** "20 used · 30 bags on hand · order 18 more" */
export const supplyWords = (line) =>
  dotted(
    line.used > 0 && `${quantityText(line.used)} used`,
    line.toGo > 0 && `${formatQuantity(line.onHand, line.material)} on hand`,
    line.toGo > 0 ? orderWords(line) : overWords(line),
  );

/** Where a norm comes from. A preset's source stands for as long as its figure does. */
export function normSource({ quantity, presetQuantity, presetSource }, { source }) {
  if (presetQuantity && quantity === presetQuantity) return NORM_SOURCES[presetSource];
  return dotted(
    quantity > 0 && (source || 'Your own figure'),
    presetQuantity && `Sahul’s was ${quantityText(presetQuantity)}`,
  );
}
