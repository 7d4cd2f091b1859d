// Which of the drive's backups are this install's, since only those are ever cut. No I/O.
import { parseBackups, surplusBackups } from './retention.js';

const UNKNOWN_TIME = new Date(0).toISOString();

const timeInName = ({ name }) => parseBackups([name])[0]?.at;

/** The `remembered` copies as `{ id, at, turn }`, newest first. The first release kept only ids. */
export const ownCopies = (remembered = [], listed) =>
  remembered.map((copy) => {
    const own = typeof copy === 'string' ? { id: copy, at: UNKNOWN_TIME, turn: 0 } : copy;
    const file = listed.find(({ id }) => id === own.id);
    if (!file || own.at !== UNKNOWN_TIME) return own;
    return { ...own, at: timeInName(file) ?? file.at ?? UNKNOWN_TIME };
  });

/**
 * What an upload of `next` does to the `own` copies. One that is not listed may still be there, so
 * it does not count as kept, and is forgotten only once it would have been cut anyway.
 */
export function planUpload(next, own, listed) {
  const isListed = (copy) => listed.some(({ id }) => id === copy.id);
  const cut = surplusBackups([next, ...own.filter(isListed)]);
  const outlived = surplusBackups([next, ...own]);
  const remembered = own.filter((copy) => isListed(copy) || !outlived.includes(copy));
  return { cut, remembered, kept: [next, ...remembered.filter((copy) => !cut.includes(copy))] };
}

/** The drive's files, newest first. `at` is a snapshot's time, where that is known without fetching it. */
export const describeListing = (listed, own) =>
  listed
    .map((file) => ({
      ...file,
      arrivedAt: file.at,
      at: own.find(({ id, turn }) => id === file.id && turn > 0)?.at ?? timeInName(file) ?? null,
    }))
    .sort((a, b) => ((a.at ?? a.arrivedAt ?? '') < (b.at ?? b.arrivedAt ?? '') ? 1 : -1));
