// A work's size, and what a norm expects of it. A size stays an exact fraction until then.
import { FLAGGED_ABOVE_PERCENT, isArea, WORK_UNITS } from '../../constants/works.js';
import { multiplyDivide } from '../../utils/numbers.js';
import { MOST_THOUSANDTHS, ONE_UNIT } from '../../utils/quantity.js';
import { refuse } from '../../utils/refusal.js';
import * as field from '../fields.js';
import { knownRatio } from '../stock/materials.js';

export const DIMENSIONS = ['size', 'length', 'breadth', 'thickness'];

const product = (factors) => factors.reduce((all, factor) => all * BigInt(factor), 1n);

/** So many of a `unit`: the product of `times`, over that of `over`. Null with no size. */
function measureOf({ unit, size, length, breadth, thickness }) {
  const figures = size ? [size] : [length, breadth];
  if (!unit || !figures.every(Boolean)) return null;
  const over = figures.map(() => ONE_UNIT);
  if (!thickness) return { unit, times: figures, over };
  const { parts, volume } = WORK_UNITS[unit].thickness;
  return { unit: volume, times: [...figures, thickness], over: [...over, ONE_UNIT, parts] };
}

/** A work's whole area or volume as one `quantity` of a `unit`. Null with no size. */
export function extentOf(work) {
  const measure = measureOf(work);
  if (!measure) return null;
  const quantity = multiplyDivide(ONE_UNIT, product(measure.times), product(measure.over));
  return { unit: measure.unit, quantity };
}

/** Size × norm, in the material's stock unit. The `norm` is so many `normUnit` for one `typeUnit`. */
export function expectedOf(work, { norm, normUnit, typeUnit, stockUnit }) {
  const measure = measureOf(work);
  if (!measure || !norm || isArea(measure.unit) !== isArea(typeUnit)) return null;
  const [given, kept] = knownRatio({ unit: normUnit }, { unit: stockUnit });
  return multiplyDivide(
    norm,
    product([...measure.times, WORK_UNITS[measure.unit].scale, given]),
    product([...measure.over, WORK_UNITS[typeUnit].scale, kept]),
  );
}

export function excessOf(used, expected) {
  const excess = expected === null ? 0 : Math.max(0, used - expected);
  return { excess, flagged: excess * 100 > expected * FLAGGED_ABOVE_PERCENT };
}

const unasked = () => null;
const figure = field.optional(field.positiveQuantity);

/** Only an area has sides and a thickness. A bare figure is in the type's own unit. */
export function sizeRules({ unit, size, thickness, bySides }, type) {
  const sides = isArea(unit) && bySides ? figure : unasked;
  const unitRule = field.oneOf(WORK_UNITS, !thickness && type?.unit);
  return {
    unit: size ? unitRule : field.optional(unitRule),
    size: sides === unasked ? figure : unasked,
    length: sides,
    breadth: sides,
    thickness: unit && !isArea(unit) ? unasked : figure,
  };
}

export function refuseWrongSize(work, type) {
  if (work.length && !work.breadth) refuse('Enter the breadth too', 'breadth');
  if (work.breadth && !work.length) refuse('Enter the length too', 'length');
  const extent = extentOf(work);
  if (!extent) return;
  if (extent.quantity > MOST_THOUSANDTHS) {
    const { label } = WORK_UNITS[extent.unit];
    refuse(`This comes to more than 1 crore ${label}`, work.size ? 'size' : 'length');
  }
  if (!type || isArea(extent.unit) === isArea(type.unit)) return;
  if (!isArea(type.unit))
    refuse(`${type.name} goes by volume. Give a thickness, or a size in cum or cft`, 'thickness');
  if (work.thickness) refuse(`${type.name} goes by area. Leave the thickness empty`, 'thickness');
  refuse(`${type.name} goes by area. Give its size in sq m or sq ft`, 'unit');
}
