import { createStore } from 'zustand/vanilla';
import { refuse } from '../utils/refusal.js';

const GRACE_MS = 60_000;

const WHY_NOT = {
  cancelled: 'The unlock was cancelled.',
  failed: 'The phone could not confirm that it is you.',
  lockedOut: 'Too many tries. Wait a little, then try again.',
};

/** When the books are hidden. `covered` is for while the app is away, so the switcher shows nothing. */
export function createLock({ lock: phone, now }, settings) {
  const store = createStore(() => ({
    locked: settings.get().appLock,
    covered: false,
    problem: null,
    turnedOff: false,
  }));
  let leftAt = null;
  let asking = false;

  async function ask(prompt) {
    asking = true;
    const answer = await phone.authenticate(prompt).catch(() => 'failed');
    asking = false;
    // Android's PIN screen sends the app away. That time must not lock it again.
    if (answer === 'passed') leftAt = null;
    return answer;
  }

  async function unlock() {
    // When the phone cannot say, it is taken to have a passcode.
    if (!(await phone.hasPasscode().catch(() => true))) {
      store.setState({ locked: false, turnedOff: true });
      return settings.set({ appLock: false });
    }
    if (asking) return;
    const answer = await ask('Unlock Sahul');
    store.setState({ locked: answer !== 'passed', problem: WHY_NOT[answer] ?? null });
  }

  async function setEnabled(appLock) {
    if (await phone.hasPasscode()) {
      const answer = await ask(appLock ? 'Turn on the app lock' : 'Turn off the app lock');
      if (answer !== 'passed')
        refuse(`${WHY_NOT[answer]} The lock is still ${appLock ? 'off' : 'on'}.`);
    } else if (appLock) {
      refuse('This phone has no passcode. Set one in the phone’s settings, then turn on the lock.');
    }
    await settings.set({ appLock });
    store.setState({ locked: false });
  }

  function appStateChanged(state) {
    const { appLock } = settings.get();
    if (state === 'background') leftAt ??= now();
    if (state !== 'active') return store.setState({ covered: appLock });
    const away = leftAt ? now() - leftAt : 0;
    leftAt = null;
    // A clock set back locks too.
    const expired = appLock && (away >= GRACE_MS || away < 0);
    store.setState({ covered: false, locked: store.getState().locked || expired });
  }

  return { store, unlock, setEnabled, appStateChanged };
}
