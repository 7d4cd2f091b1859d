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
  let inBackground = false;
  let asksOnReturn = false;
  let prompts = 0;

  async function ask(prompt) {
    const answer = await phone.authenticate(prompt).catch(() => 'failed');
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
    // A prompt started in the background never appears, and never answers.
    asksOnReturn = inBackground;
    if (asksOnReturn) return;
    const prompt = (prompts += 1);
    const answer = await ask('Unlock Sahul');
    // A later prompt cancels this one, which is no failure of the user's.
    if (prompt !== prompts && answer !== 'passed') return;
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
    inBackground = state === 'background';
    if (inBackground) leftAt ??= now();
    if (state !== 'active') return store.setState({ covered: appLock });
    const away = leftAt ? now() - leftAt : 0;
    leftAt = null;
    // A clock set back locks too.
    const expired = appLock && (away >= GRACE_MS || away < 0);
    store.setState({ covered: false, locked: store.getState().locked || expired });
    if (asksOnReturn) unlock();
  }

  return { store, unlock, setEnabled, appStateChanged };
}
