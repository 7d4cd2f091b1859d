// How the unit on a line becomes its material's stock unit.
import { SMALL_UNITS } from '../../constants/units.js';
import { ONE_UNIT, quantityText, unitWord } from '../../utils/quantity.js';
import { knownRatio } from '../stock/materials.js';

/**
 * Whether `per` counts the line's units in one stock unit, and not the other way round: nobody
 * knows the trucks in one cft. An answer that does not say is in stock units.
 */
export function isInverted(line, material) {
  if (line.per) return Boolean(line.inverted);
  return (
    material.unit === 'truck' ||
    (SMALL_UNITS.includes(line.unit) && !SMALL_UNITS.includes(material.unit))
  );
}

/** "cft in one truck?", or null where the units convert by themselves. */
export function unitQuestion(line, material) {
  if (knownRatio(line, material)) return null;
  const [many, one] = isInverted(line, material) ? [line, material] : [material, line];
  return `${unitWord(many)} in one ${unitWord(one, ONE_UNIT)}?`;
}

/** Stock units in one of the line's, as [numerator, denominator]. Null while `per` is wanted. */
export function ratioOf(line, material) {
  const answered = line.inverted ? [ONE_UNIT, line.per] : [line.per, ONE_UNIT];
  return knownRatio(line, material) ?? (line.per ? answered : null);
}

/** The answer that a saved line's ratio came from. */
export function answerOf(saved, material) {
  if (knownRatio(saved, material)) return { per: '', inverted: false };
  const inverted = saved.perDenominator !== ONE_UNIT;
  return { per: quantityText(inverted ? saved.perDenominator : saved.perNumerator), inverted };
}
