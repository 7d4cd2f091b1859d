// The value of a return or a transfer is worked out, unless the user types one. Then it stays.
import { LAST_DAY } from '../../utils/dates.js';
import { moneyText } from '../../utils/money.js';
import { formatQuantity } from '../../utils/quantity.js';
import { choose, warn } from '../../utils/refusal.js';
import { mustFind } from '../records.js';
import { stockFigures } from './totals.js';

/** A draft whose Value field holds only what was typed there. */
export const withTypedValue = (draft) => ({
  ...draft,
  amount: draft.valueTyped ? moneyText(draft.amount) : undefined,
});

async function keepsTypedValue(tx, input, before, typed) {
  const isLeftOver =
    before?.valueTyped &&
    before.amount === typed.amount &&
    (before.quantity !== typed.quantity || before.materialId !== typed.materialId);
  if (!isLeftOver) return true;
  const material = await mustFind(tx, 'materials', before.materialId);
  const answer = choose(input, {
    code: 'typedValue',
    title: 'Is the value still right?',
    message: `${tx.money(before.amount)} was entered for ${formatQuantity(before.quantity, material)} of ${material.name}.`,
    choices: [
      { value: 'keep', label: `Keep ${tx.money(before.amount)}` },
      { value: 'workOut', label: 'Work it out again' },
    ],
  });
  return answer === 'keep';
}

/** The `amount` and `valueTyped` to save. An amount that is not typed is filled in by the rework. */
export async function valueColumns(tx, input, before, typed) {
  const isTyped = typed.amount !== null && (await keepsTypedValue(tx, input, before, typed));
  return { amount: isTyped ? typed.amount : 0, valueTyped: Number(isTyped) };
}

/** Asks about a typed value that takes out more than the material has cost. */
export async function warnOfValue(tx, input, { siteId, materialId }) {
  const [{ material, openingValue, inValue, outValue }] = await stockFigures(tx, {
    siteId,
    materialId,
    to: LAST_DAY,
  });
  const excess = outValue - inValue - openingValue;
  if (excess <= 0) return;
  const site = await mustFind(tx, 'sites', siteId);
  warn(input, {
    code: 'valueOut',
    title: 'More value out than in',
    message: `${material.name} returned or transferred from ${site.name} would be worth ${tx.money(excess)} more than all that came in.`,
    action: 'Go ahead',
  });
}
