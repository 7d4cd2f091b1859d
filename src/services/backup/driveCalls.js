import { createStore } from 'zustand/vanilla';
import { Refusal } from '../../utils/refusal.js';

/**
 * The calls to the drive that are under way, as `transfers`. `needs` is "auth" or "expired" when
 * only the user can help.
 */
export function createDriveCalls({ device, settings }) {
  const store = createStore(() => ({
    transfers: [],
    needs: settings.get().driveRefused ? 'auth' : null,
  }));
  const change = (edit) => store.setState(({ transfers }) => ({ transfers: edit(transfers) }));

  async function noteFailure({ kind }) {
    if (kind === 'expired') store.setState({ needs: 'expired' });
    if (kind !== 'auth' || !settings.get().cloudConnected) return;
    await settings.note({ cloudConnected: false, driveRefused: true });
    store.setState({ needs: 'auth' });
  }

  /**
   * Shows `work(step)` as in progress until it ends, the user cancels it or `signal` abandons it.
   * A drive cannot be interrupted, so work that is no longer wanted stops at its next `step(label)`.
   */
  async function transfer(label, work, signal) {
    const id = device.newId();
    let stopped = null;
    let cancel;
    const cancelled = new Promise((_, reject) => {
      cancel = () => reject((stopped = new Refusal('Cancelled before the drive answered.')));
    });
    function step(next = label) {
      if (stopped) throw stopped;
      change((all) => all.map((other) => (other.id === id ? { ...other, label: next } : other)));
    }
    if (signal?.aborted) cancel();
    signal?.addEventListener('abort', cancel);
    change((all) => [...all, { id, label, since: device.now().getTime(), cancel }]);
    try {
      return await Promise.race([cancelled, work(step)]);
    } catch (error) {
      await noteFailure(error);
      throw error;
    } finally {
      signal?.removeEventListener('abort', cancel);
      change((all) => all.filter((other) => other.id !== id));
    }
  }

  return { store, transfer };
}
