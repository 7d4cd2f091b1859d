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

// Nobody can say whether the lock was on, so it is.
const IN_PLACE_OF_UNREADABLE = { appLock: true, settingsLost: true };

/** Null if what is stored cannot be read. */
async function readStored(storage) {
  try {
    const stored = JSON.parse((await storage.getItem(KEY)) ?? '{}');
    return typeof stored === 'object' && !Array.isArray(stored) ? stored : null;
  } catch {
    return null;
  }
}

/** Settings live outside the database, with the state of this phone's backups. */
export async function openSettings(storage) {
  const stored = await readStored(storage);
  const store = createStore(() => ({ ...DEFAULTS, ...(stored ?? IN_PLACE_OF_UNREADABLE) }));
  const queue = new Mutex();
  let unread = !stored;

  /** A change shows only once it is stored. */
  const set = (changes) =>
    queue.runExclusive(async () => {
      // A read that failed once may work now, and then nothing has to be written over.
      const found = unread && (await readStored(storage));
      if (found) store.setState({ ...DEFAULTS, ...found }, true);
      await storage.setItem(KEY, JSON.stringify({ ...store.getState(), ...changes }));
      unread = false;
      store.setState(changes);
    });

  return {
    store,
    get: store.getState,
    set,
    /** For facts, which hold even if a full phone cannot store them. Says whether it could. */
    note: (facts) =>
      set(facts).then(
        () => true,
        () => {
          store.setState(facts);
          return false;
        },
      ),
    savePreferences: async (typed) =>
      set(field.read({ ...store.getState(), ...typed }, PREFERENCE_RULES)),
  };
}
