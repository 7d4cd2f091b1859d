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
  if (gap < 0) return { words: `${quantity} surplus`, tone: 'warning' };
  return gapUsed
    ? { words: `${quantity} used`, tone: 'text' }
    : { words: `${quantity} short`, tone: 'error' };
}
