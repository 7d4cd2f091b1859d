// From what a challan's form holds to its terms, and back.
import { CHALLAN_SOURCES, MOST_LINES } from '../../constants/challans.js';
import { PAYMENT_MODES } from '../../constants/kinds.js';
import { moneyText, withinMoneyLimit } from '../../utils/money.js';
import { formatScaled, multiplyDivide, parseScaled } from '../../utils/numbers.js';
import { quantityText, unitWord, withinQuantityLimit } from '../../utils/quantity.js';
import { refuse } from '../../utils/refusal.js';
import { tidy } from '../../utils/text.js';
import * as field from '../fields.js';
import { sameUnit, unitRules } from '../stock/materials.js';
import { FULL_GST, priced } from './pricing.js';
import { answerOf, ratioOf, unitQuestion } from './units.js';

export const TOO_MANY_LINES = `A challan takes at most ${MOST_LINES} lines`;

export const lineField = (index, name) => `lines.${index}.${name}`;

/** A line's values, under the names of its fields. */
export const lineFields = (line, index) =>
  Object.fromEntries(Object.entries(line).map(([name, value]) => [lineField(index, name), value]));

export const optionalMoney = field.optional(field.money);

export const gstPercent = field.optional((typed) => {
  const percent = parseScaled(tidy(typed).replace(/ ?%$/, ''), 2, 'GST takes at most two decimals');
  return percent <= FULL_GST ? percent : refuse('GST is a percentage, up to 100');
}, 0);

/** The client's goods have no price. Any that was typed is kept, but is hidden, so never refused. */
const priceRules = (source, rules) =>
  source === 'client'
    ? Object.fromEntries(
        Object.entries(rules).map(([name, rule]) => [name, (typed) => field.peekOne(typed, rule)]),
      )
    : rules;

const totalRules = (source) => priceRules(source, { charges: optionalMoney, total: optionalMoney });

function lineRules(line, source) {
  const { material } = line;
  const measure = material && field.peek(line, unitRules(line));
  const question = measure?.unit && unitQuestion({ ...line, ...measure }, material);
  return {
    materialId: () => field.chosen('a material')(material?.id),
    quantity: field.positiveQuantity,
    ...(material && unitRules(line)),
    per: (typed) =>
      question && (field.optional(field.positiveQuantity)(typed) ?? refuse(`How many ${question}`)),
    ...priceRules(source, { rate: optionalMoney, amount: optionalMoney, gst: gstPercent }),
  };
}

function withMaterial(line, materials) {
  const material = materials.find(({ id }) => id === line.materialId);
  const { unit, unitName } = line.unit ? line : (material ?? {});
  return { ...line, material, unit, unitName };
}

function lineTerms({ id, material, inverted }, values) {
  const { quantity: typedQuantity, unit = null, unitName = null, per = null } = values;
  const ratio = unit && ratioOf({ unit, unitName, per, inverted }, material);
  return {
    id,
    material,
    materialId: values.materialId,
    quantity: typedQuantity && ratio && multiplyDivide(typedQuantity, ...ratio),
    typedQuantity,
    unit,
    unitName,
    perNumerator: ratio?.[0],
    perDenominator: ratio?.[1],
    unitRate: values.rate,
    typedAmount: values.amount,
    gst: values.gst ?? 0,
  };
}

/** `take` is `field.read` or `field.peek`. */
function termsOf(input, materials, take, ownRules) {
  const source = input.source || 'supplier';
  const lines = input.lines.map((line) => withMaterial(line, materials));
  const values = take(
    { ...input, lines },
    {
      ...ownRules,
      lines: lines.map((line) => lineRules(line, source)),
      ...totalRules(source),
    },
  );
  return priced({
    ...Object.fromEntries(Object.keys(ownRules).map((name) => [name, values[name]])),
    source,
    charges: values.charges ?? 0,
    typedTotal: values.total,
    lines: lines.map((line, at) => lineTerms(line, values.lines[at])),
  });
}

/** A challan's figures while it is being typed. A field that cannot be read counts as empty. */
export const peekChallan = (input, materials) => termsOf(input, materials, field.peek, {});

export function readChallan(tx, input, materials) {
  if (!input.lines?.length) refuse('Add at least one item');
  if (input.lines.length > MOST_LINES) refuse(TOO_MANY_LINES);
  const hasSupplier = (input.source || 'supplier') === 'supplier';
  const challan = termsOf(input, materials, field.read, {
    source: field.oneOf(CHALLAN_SOURCES, 'supplier'),
    date: field.dayUpTo(tx.today),
    supplierId: hasSupplier ? field.chosen('a supplier') : () => null,
    challanNo: field.label,
    paidNow: hasSupplier ? field.moneyOrZero : () => 0,
    mode: field.oneOf(PAYMENT_MODES, 'cash'),
    note: field.note,
  });
  challan.lines.forEach(({ material, quantity, price }, at) => {
    if (!quantity)
      refuse(`That is too little to keep in ${unitWord(material)}`, lineField(at, 'quantity'));
    withinQuantityLimit(quantity, lineField(at, 'quantity'));
    withinMoneyLimit(price, lineField(at, 'amount'));
    if (challan.source === 'cash' && challan.pending && price === null)
      refuse('A cash purchase needs a rate or an amount', lineField(at, 'rate'));
  });
  withinMoneyLimit(challan.bill, 'total');
  return challan;
}

export const moneyOrEmpty = (paise) => (paise === null ? '' : moneyText(paise));
export const gstText = (percent) => (percent ? formatScaled(percent, 2) : '');

/** A sum that was never typed is left out, so that its field shows what is worked out. */
export const typedSum = (paise) => (paise === null ? undefined : moneyText(paise));

/** A saved line as its form holds it. With no `unit` it is in its material's, whichever that is. */
export const lineAsTyped = (saved) => ({
  id: saved.id,
  materialId: saved.materialId,
  quantity: quantityText(saved.typedQuantity),
  unit: sameUnit(saved, saved.material) ? null : saved.unit,
  unitName: saved.unitName,
  ...answerOf(saved, saved.material),
  rate: moneyOrEmpty(saved.unitRate),
  amount: typedSum(saved.typedAmount),
  gst: gstText(saved.gst),
});
