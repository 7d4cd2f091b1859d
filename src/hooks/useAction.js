import { useRef, useState } from 'react';
import { useOverlays } from '../contexts/overlays.js';
import { Refusal, saveWithConsent } from '../utils/refusal.js';

export const explain = (error) =>
  error instanceof Refusal
    ? error.message
    : `Please try again. The phone reported: ${error.message}`;

/** Runs `work(confirmed)`, asks about its warnings, and tells the user when it fails. */
export function useAttempt() {
  const { ask } = useOverlays();
  return (work, failureTitle = 'Not saved') =>
    saveWithConsent(work, ask).catch((error) => {
      ask({ title: failureTitle, message: explain(error) });
      return { saved: false };
    });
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
