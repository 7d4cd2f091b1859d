import { useRef, useState } from 'react';
import { useOverlays } from '../contexts/overlays.js';
import { Refusal, saveWithConsent } from '../utils/refusal.js';
import { openEntry, openEntryLabel } from './useLink.js';

export const explain = (error) =>
  error instanceof Refusal
    ? error.message
    : `Please try again. The phone reported: ${error.message}`;

/** Leaves whatever dialogs are up for the form of the entry that a refusal names. */
export function useOpenEntry() {
  const { closeDialogs } = useOverlays();
  return (entry) => {
    closeDialogs();
    openEntry(entry);
  };
}

/** Runs `work(confirmed)`, asks about its warnings, and tells the user when it fails. */
export function useAttempt() {
  const { ask } = useOverlays();
  const open = useOpenEntry();
  async function tell(title, error) {
    const action = error.entry && openEntryLabel(error.entry);
    if (await ask({ title, message: explain(error), action, cancel: 'OK' })) open(error.entry);
  }
  return (work, failureTitle = 'Not saved') =>
    saveWithConsent(work, ask).catch((error) => {
      tell(failureTitle, error);
      return { saved: false };
    });
}

/** `offerUndo(message, work)` says what was done, with an Undo that attempts `work(confirmed)`. */
export function useUndo() {
  const { notify } = useOverlays();
  const attempt = useAttempt();
  return (message, work) =>
    notify(message, { label: 'Undo', onPress: () => attempt(work, 'Not undone') });
}

/** `once(work)` does nothing while earlier work is running, so a double tap acts once. */
export function useOnce() {
  const running = useRef(false);
  return (work) => {
    if (running.current) return Promise.resolve({ saved: false });
    running.current = true;
    return work().finally(() => {
      running.current = false;
    });
  };
}

/** An attempt that a double tap starts once. */
export function useAction() {
  const attempt = useAttempt();
  const once = useOnce();
  const [busy, setBusy] = useState(false);
  const act = (work, failureTitle) =>
    once(() => {
      setBusy(true);
      return attempt(work, failureTitle).finally(() => setBusy(false));
    });
  return [act, busy];
}
