// How stock is described, on screen and on paper alike.
import { LOW_UNDER_DAYS } from '../constants/stock.js';
import { formatQuantity } from '../utils/quantity.js';

/** Why a summary's stock is low, or false. */
export const lowWords = ({ material, lowLevel, underLevel, runningOut }) =>
  underLevel
    ? `under ${formatQuantity(lowLevel, material)}`
    : runningOut && `under ${LOW_UNDER_DAYS} days left`;

/** What a count found, as `words` and a `tone`. */
export function gapFinding(gap, gapUsed, material) {
  const quantity = formatQuantity(Math.abs(gap), material);
  if (gap === 0) return { words: 'Matches the book', tone: 'success' };
  if (gap < 0) return { words: `${quantity} surplus`, tone: 'success' };
  return gapUsed
    ? { words: `${quantity} used`, tone: 'text' }
    : { words: `${quantity} short`, tone: 'error' };
}

/** What leads from a report's opening to its closing. An `optional` step is left out at zero. */
export const REPORT_STEPS = [
  { figure: 'cameIn', sign: '+', label: 'In', rupees: 'inValue' },
  { figure: 'surplus', sign: '+', label: 'Surplus', optional: true },
  { figure: 'wentOut', sign: '−', label: 'Sent out', rupees: 'outValue', optional: true },
  { figure: 'beforeOpening', sign: '−', label: 'Before opening stock', optional: true },
  { figure: 'used', sign: '−', label: 'Used' },
  { figure: 'wasted', sign: '−', label: 'Wasted', rupees: 'wasteLoss' },
  { figure: 'short', sign: '−', label: 'Short', rupees: 'shortLoss' },
];

export const REPORT_NOTE =
  'In is what was received and transferred in. Sent out is what was returned and transferred away. Waste, shortages and closing stock are valued at what the latest loads cost.';
