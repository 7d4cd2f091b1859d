import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import * as field from './fields.js';
import { DEFAULT_PREFERENCES, PREFERENCE_RULES } from './preferences.js';

const KEY = 'sahul.settings';

const DEFAULTS = {
  ...DEFAULT_PREFERENCES,
  activeSiteId: null,
  appLock: false,
  cloudConnected: false,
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
