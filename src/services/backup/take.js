import { Refusal } from '../../utils/refusal.js';
import { isSound } from './format.js';
import { logged } from './log.js';
import { packBooks, roomToPack } from './pack.js';
import { nextName } from './retention.js';
import { makeRoom } from './room.js';

const PREFIXES = { backups: 'Sahul', safety: 'Sahul-safety' };

export class DamagedBooks extends Refusal {
  constructor() {
    super(
      'The file that holds your books is damaged, so it cannot be backed up. Your earlier backups are kept: restore the latest one.',
    );
  }
}

/** Puts a checked backup of `database` on a shelf, with a `note`. The caller holds the file queue. */
export async function takeBackup(context, database, shelf, { note, spare } = {}) {
  const { device, settings, shelves, workspace } = context;
  const names = (await shelves.index(shelf)).map(({ name }) => name);
  const nameAt = (at) => nextName(PREFIXES[shelf], names, at);
  // Damage can make the check itself fail. Books that were closed meanwhile only refuse it.
  const booksAreSound = () => database.read(isSound).catch((error) => error instanceof Refusal);

  async function take(work) {
    // No good backup makes way for one that could not be restored.
    const removedForRoom = await makeRoom(context, await roomToPack(device, database), {
      agree: booksAreSound,
      spare,
    });
    if (removedForRoom) await settings.note({ removedForRoom });
    const packed = await packBooks(context, database, work);
    const copy = await shelves.add(shelf, nameAt(packed.at), { ...packed.note, ...note }, (uri) =>
      device.files.move(packed.uri, uri),
    );
    return { ...copy, size: packed.size, removedForRoom };
  }

  return logged(context, 'local', nameAt(device.now()), () =>
    workspace.within(take).catch(async (error) => {
      throw (await booksAreSound()) ? error : new DamagedBooks();
    }),
  );
}
