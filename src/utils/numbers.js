import { refuse } from './refusal.js';
import { tidy, toLatinDigits } from './text.js';

const CURRENCY = '(?:[₹₨$€£৳]|rupees?|rs|inr|रुपये|रुपए|रु|रू)';
// Hindi shortens a word with a small circle, which people type as a zero.
const SHORTENED = /(र[ुू])[०॰]/g;
// The points in "Rs.500" and "₹. 500" end the word; the one in "₹.50" is a decimal point.
const BEFORE = new RegExp(`^(?:(?:rs|inr|रु|रू) ?\\.|${CURRENCY}(?: ?\\.(?= |[\\d,]{3}))?) ?`, 'i');
const AFTER = new RegExp(` ?(?:/ ?[-–=])? ?(?:${CURRENCY}\\.?)?$`, 'i');
const GROUPED = /^(?:[1-9]\d{0,2}|[1-9]\d*(?:[, ]\d{2,3})+)[, ]\d{3}$/;
const BARE = /^[\d.,]+$/;

const stripped = (typed) =>
  toLatinDigits(tidy(typed).replace(SHORTENED, '$1.'))
    .replace(BEFORE, '')
    .replace(AFTER, '')
    .replace(/ ?([.,]) ?/g, '$1');

/** Reads a typed number as an integer count of 10^-places, or refuses with the cause. */
export function parseScaled(typed, places, tooFine) {
  const text = BARE.test(typed) ? String(typed) : stripped(typed);
  if (/[-−–—]|^\(.*\)$/.test(text)) refuse('Leave out the minus sign: this cannot be below zero');
  if (/[^\d., ]/.test(text)) refuse('Use digits only, with no letters or signs');
  if (!/\d/.test(text)) refuse('Enter a number');

  const [whole, fraction = '', ...more] = text.split('.');
  if (more.length) refuse('There is more than one decimal point');
  if (/\D/.test(fraction)) refuse('There is a comma or a space after the decimal point');
  if (/\D/.test(whole) && !GROUPED.test(whole)) {
    refuse(
      `A ${whole.includes(',') ? 'comma' : 'space'} is out of place. For decimals use a point, as in 62.50`,
    );
  }
  if (fraction.length > places) refuse(tooFine);
  return Number(whole.replace(/\D/g, '') + fraction.padEnd(places, '0'));
}

/** a × b ÷ divisor for integers of zero or more, rounded once, half up. Throws on a float. */
export function multiplyDivide(a, b, divisor) {
  return Number((2n * BigInt(a) * BigInt(b) + BigInt(divisor)) / (2n * BigInt(divisor)));
}

/** The grouped whole part and the decimals of a scaled integer, without its sign. */
export function splitScaled(value, places) {
  if (!Number.isInteger(value)) throw new TypeError(`Expected an integer, got ${value}`);
  const digits = String(BigInt(Math.abs(value))).padStart(places + 1, '0');
  const point = digits.length - places;
  return [digits.slice(0, point).replace(/\B(?=(\d{2})*\d{3}$)/g, ','), digits.slice(point)];
}

/** A scaled integer with Indian grouping and no trailing zeros. */
export function formatScaled(value, places) {
  const [whole, decimals] = splitScaled(value, places);
  const fraction = decimals.replace(/0+$/, '');
  return `${value < 0 ? '−' : ''}${whole}${fraction && `.${fraction}`}`;
}

export const formatPercent = (part, whole) =>
  `${formatScaled(multiplyDivide(part, 1000, whole), 1)}%`;

/** Days and overtime hours are both counted in halves. */
export const formatHalves = (halves) => formatScaled(halves * 5, 1);

export const sumOf = (rows, key) => rows.reduce((total, row) => total + row[key], 0);

export function formatBytes(bytes) {
  if (bytes < 1e6) return `${Math.ceil(bytes / 1e3)} kB`;
  return `${formatScaled(Math.round(bytes / 1e5), 1)} MB`;
}
