import { foldersOf } from '../folders.js';
import { parseBackups } from './retention.js';

/** Books that were set aside are in folders named by the time. */
const parseSetAside = (names) =>
  names
    .filter((name) => /^\d+$/.test(name))
    .sort((a, b) => b - a)
    .map((name) => ({ name, at: new Date(Number(name)).toISOString() }));

const SHELVES = { backups: parseBackups, safety: parseBackups, setAside: parseSetAside };

/**
 * The copies of the books on this phone, on three shelves. Beside each is a note of what would
 * otherwise take unzipping to learn: why it was made, its revision, and its `photosApart`.
 */
export function createShelves({ files }) {
  const folders = foldersOf(files);
  const noteOf = (name) => `${folders.backupNotes}/${name}.json`;
  const readNote = async (name) => JSON.parse(await files.readText(noteOf(name)));

  const index = async (shelf) =>
    SHELVES[shelf](await files.list(folders[shelf])).map((copy) => ({
      ...copy,
      shelf,
      uri: `${folders[shelf]}/${copy.name}`,
    }));

  // A copy from the first release has no note, and holds its own photos.
  const describe = async (copy) => ({
    photosApart: [],
    ...(await readNote(copy.name).catch(() => null)),
    ...copy,
    size: await files.size(copy.uri),
  });

  const list = async (shelf) => Promise.all((await index(shelf)).map(describe));

  /** Deletes the notes and photos that no copy needs. A note that cannot be read stops it. */
  async function sweep() {
    const copies = (await Promise.all(Object.keys(SHELVES).map(index))).flat();
    const needed = new Set();
    for (const file of await files.list(folders.backupNotes)) {
      const name = file.replace(/\.json$/, '');
      if (copies.some((copy) => copy.name === name))
        (await readNote(name)).photosApart.forEach((photo) => needed.add(photo));
      else await files.remove(noteOf(name));
    }
    for (const name of await files.list(folders.backupPhotos))
      if (!needed.has(name)) await files.remove(`${folders.backupPhotos}/${name}`);
  }

  return {
    index,
    describe,
    list,
    listAll: async () =>
      Object.fromEntries(
        await Promise.all(Object.keys(SHELVES).map(async (shelf) => [shelf, await list(shelf)])),
      ),
    async latest(shelf) {
      const [copy] = await index(shelf);
      return copy ? describe(copy) : null;
    },
    /** `put(uri)` puts the copy in place. Its note goes first, so that no sweep takes its photos. */
    async add(shelf, name, note, put) {
      await files.makeFolder(folders.backupNotes);
      await files.makeFolder(folders[shelf]);
      await files.writeText(noteOf(name), JSON.stringify(note));
      const uri = `${folders[shelf]}/${name}`;
      await put(uri);
      return { ...note, ...SHELVES[shelf]([name])[0], shelf, uri };
    },
    async remove(copies) {
      for (const { shelf, uri } of copies)
        await (shelf === 'setAside' ? files.removeFolder(uri) : files.remove(uri));
      // What is missed now goes with the next copy that is removed.
      await sweep().catch(() => {});
    },
  };
}
