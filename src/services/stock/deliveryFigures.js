// From what a delivery's form holds to its stock quantity and its total.
import { KNOWN_FACTORS } from '../../constants/units.js';
import { multiplyDivide } from '../../utils/numbers.js';
import { ONE_UNIT, unitWord } from '../../utils/quantity.js';
import { refuse } from '../../utils/refusal.js';
import * as field from '../fields.js';
import { sameUnit, unitRules } from './materials.js';

const knownFactor = (measure, material) =>
  sameUnit(measure, material) ? [1, 1] : KNOWN_FACTORS[measure.unit]?.[material.unit];

/** "cft in one truck?", or null where the units convert by themselves. */
export const factorQuestion = (measure, material) =>
  knownFactor(measure, material)
    ? null
    : `${unitWord(material)} in one ${unitWord(measure, ONE_UNIT)}?`;

export function figureRules(input, material) {
  const measure = field.peek(input, unitRules(input));
  const question = measure.unit && factorQuestion(measure, material);
  return {
    ...unitRules(input),
    quantity: field.positiveQuantity,
    rate: field.money,
    total: field.optional(field.money),
    per: (typed) =>
      question && (field.optional(field.positiveQuantity)(typed) ?? refuse(`How many ${question}`)),
  };
}

/** Each figure is null while a field that it needs cannot be read. An empty total is worked out. */
export function deliveryFigures(input, material) {
  const { quantity, rate, total, per, ...measure } = field.peek(
    input,
    figureRules(input, material),
  );
  const factor = knownFactor(measure, material) ?? (per && [per, ONE_UNIT]);
  const workedOut =
    quantity === null || rate === null ? null : multiplyDivide(quantity, rate, ONE_UNIT);
  return {
    factor,
    stockQuantity: quantity && factor && multiplyDivide(quantity, ...factor),
    workedOut,
    total: total ?? workedOut,
  };
}
