// The overtime rate that a form shows until the user types one. Rates are text, as the fields hold them.
import { moneyText } from '../../utils/money.js';
import { multiplyDivide } from '../../utils/numbers.js';
import * as field from '../fields.js';
import { RATE_RULES } from './rates.js';

const RUPEE = 100;

/** Daily rate ÷ hours, to the nearest rupee. */
const hourly = (dailyRate, hoursPerDay) =>
  multiplyDivide(dailyRate, 1, Math.round(hoursPerDay * RUPEE)) * RUPEE;

/**
 * Follows the daily rate. `earlier` are the rates that the form began with: their overtime rate stays
 * while the daily rate does. One that is not daily rate ÷ hours was agreed with the worker, and stays
 * for good, unless it `isAnothers`.
 */
export function suggestOvertimeRate(typedDailyRate, hoursPerDay, earlier = {}) {
  const dailyRate = field.peekOne(typedDailyRate, RATE_RULES.dailyRate);
  const was = field.peek(earlier, RATE_RULES);
  if (was.dailyRate !== null) {
    const isAgreed =
      !earlier.isAnothers &&
      Math.abs(was.otHourlyRate - hourly(was.dailyRate, hoursPerDay)) >= RUPEE;
    if (isAgreed || dailyRate === was.dailyRate) return earlier.otHourlyRate;
  }
  return dailyRate === null ? '' : moneyText(hourly(dailyRate, hoursPerDay));
}
