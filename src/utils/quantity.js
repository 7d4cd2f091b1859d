import { UNITS } from '../constants/units.js';
import { formatScaled, multiplyDivide, parseScaled } from './numbers.js';
import { refuse } from './refusal.js';

/** Quantities are integer thousandths. */
export const ONE_UNIT = 1000;
export const MOST_THOUSANDTHS = 1_00_00_000 * ONE_UNIT;

export function withinQuantityLimit(quantity, field) {
  if (quantity > MOST_THOUSANDTHS) refuse('One quantity can be at most 1 crore', field);
  return quantity;
}

export const parseQuantity = (typed) =>
  withinQuantityLimit(parseScaled(typed, 3, 'A quantity takes at most three decimals'));

/** A `rate` is an amount for a quantity, so it stays unrounded until it prices something. */
export const valueAt = (rate, quantity) => multiplyDivide(quantity, rate.amount, rate.quantity);

export const quantityText = (quantity) => formatScaled(quantity, 3);

/** The unit of a material or a delivery: singular for exactly one, and otherwise plural. */
export function unitWord({ unit, unitName }, quantity) {
  if (unit === 'other' && unitName) return unitName;
  return quantity === ONE_UNIT ? UNITS[unit].one : UNITS[unit].many;
}

export const formatQuantity = (quantity, measure) =>
  `${quantityText(quantity)} ${unitWord(measure, quantity)}`;

export const oneUnit = (measure) => `one ${unitWord(measure, ONE_UNIT)}`;
