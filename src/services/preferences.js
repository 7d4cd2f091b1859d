// The settings that a user types. Backups carry them.
import { parseScaled } from '../utils/numbers.js';
import { refuse } from '../utils/refusal.js';
import * as field from './fields.js';

export const DEFAULT_PREFERENCES = {
  currencySymbol: '₹',
  hoursPerDay: 8,
  contractorName: '',
  contractorPhone: '',
};

export const PREFERENCE_RULES = {
  currencySymbol(typed) {
    const symbol = field.named('Enter a symbol, such as ₹ or Rs')(typed);
    if ([...symbol].length > 4) refuse('Use at most 4 characters');
    // Beside an amount, these would read as part of it.
    return /[\d०-९,\-−–]|^\.+$/.test(symbol)
      ? refuse('A symbol cannot hold digits, commas or a minus sign')
      : symbol;
  },
  hoursPerDay(typed) {
    const advice = 'Enter hours from 1 to 24, such as 8 or 8.5';
    const hundredths = parseScaled(typed, 2, advice);
    if (hundredths < 100 || hundredths > 2400) refuse(advice);
    // People write half past eight as 8.30.
    if (hundredths % 25) refuse('Use quarters of an hour: 8 hours 30 minutes is 8.5');
    return hundredths / 100;
  },
  contractorName: field.optional(field.name, ''),
  contractorPhone: field.optional(field.phone, ''),
};

/** The preferences among some settings. An older backup lacks some, and gets their defaults. */
export const preferencesIn = (settings) =>
  Object.fromEntries(
    Object.entries(DEFAULT_PREFERENCES).map(([name, usual]) => [name, settings[name] ?? usual]),
  );
