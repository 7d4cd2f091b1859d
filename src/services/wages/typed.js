import { moneyText } from '../../utils/money.js';
import * as field from '../fields.js';

/** Left empty, an advance comes off whole. Zero makes it a peshgi whose recovery is paused. */
export const INSTALMENT = field.optional(field.money);

/** An entry's amounts as its form holds them. */
export const typedAmounts = ({ amount, instalment }) => ({
  amount: moneyText(amount),
  instalment: instalment === null ? '' : moneyText(instalment),
});
