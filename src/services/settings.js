import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { parseScaled } from '../utils/numbers.js';
import { refuse } from '../utils/refusal.js';
import * as field from './fields.js';

const KEY = 'sahul.settings';

const DEFAULTS = {
  currencySymbol: '₹',
  hoursPerDay: 8,
  activeSiteId: null,
  appLock: false,
  cloudConnected: false,
};

/** The settings that a user types. */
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
    const wholeHours = 'Enter whole hours, from 1 to 24';
    const hours = parseScaled(typed, 2, wholeHours) / 100;
    return Number.isInteger(hours) && hours >= 1 && hours <= 24 ? hours : refuse(wholeHours);
  },
};

/** Settings live outside the database. A change shows only once it is stored. */
export async function openSettings(storage) {
  const stored = JSON.parse(await storage.getItem(KEY));
  const store = createStore(() => ({ ...DEFAULTS, ...stored }));
  const queue = new Mutex();

  const set = (changes) =>
    queue.runExclusive(async () => {
      await storage.setItem(KEY, JSON.stringify({ ...store.getState(), ...changes }));
      store.setState(changes);
    });

  return {
    store,
    get: store.getState,
    set,
    savePreferences: async (typed) =>
      set(field.read({ ...store.getState(), ...typed }, PREFERENCE_RULES)),
  };
}
