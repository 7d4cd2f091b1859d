import { foldersOf } from '../folders.js';

// How long to wait before each new try at a question whose answer proves nothing.
const PAUSES_MS = [500, 1500, 4000];
// A zip begins with its first file's name, time and checksum.
const TELLING_BYTES = 64;

/**
 * A drive app's `folder`, made dependable. After any error of its own such an app says that a
 * folder is not there or is empty, it reports a new file's size late, and it may hide names.
 */
export function createDriveApp({ folder, files, pause }) {
  const { driveWork } = foldersOf(files);
  let reads = 0;

  /** Asks until the answer is something, or the pauses run out. */
  async function insist(ask, [wait, ...later] = PAUSES_MS) {
    const answer = await ask();
    if (answer || !wait) return answer;
    await pause(wait);
    return insist(ask, later);
  }

  async function list(uri) {
    const entries = await folder.list(uri);
    return entries.length ? entries : pause(PAUSES_MS[0]).then(() => folder.list(uri));
  }

  async function describeFiles(entries) {
    const described = [];
    for (const { id, name, isFolder } of entries)
      if (!isFolder) described.push({ id, name, ...(await folder.describe(id)) });
    return described;
  }

  /** Gives `read` a copy of one of the drive's files. */
  async function readBack(id, read) {
    const copy = `${driveWork}/${(reads += 1)}`;
    await files.makeFolder(driveWork);
    await files.remove(copy);
    try {
      await folder.copyOut(id, copy);
      return await read(copy);
    } finally {
      await files.remove(copy);
    }
  }

  const startOf = async (uri) => String(await files.readStart(uri, TELLING_BYTES));

  /** Copies `{ uri, name, size }` into the folder at `uri`, and returns its id once it is whole. */
  async function handOver(uri, file) {
    const before = new Set((await list(uri)).map(({ id }) => id));
    async function arrivals() {
      const all = await folder.list(uri);
      const named = all.filter(({ name }) => name === file.name);
      const found = await describeFiles(
        named.length ? named : all.filter(({ id }) => !before.has(id)),
      );
      return found.sort((a, b) => (a.at > b.at ? -1 : 1));
    }
    async function findWhole() {
      const found = await arrivals();
      const sized = found.find(({ size }) => size === file.size);
      if (sized || !found.length) return sized?.id;
      return (await readBack(found[0].id, files.size)) === file.size && found[0].id;
    }
    async function removePart() {
      const [part] = await arrivals();
      const isOurs =
        part?.name === file.name ||
        (part && (await readBack(part.id, startOf)) === (await startOf(file.uri)));
      if (isOurs) await folder.remove(part.id);
    }

    try {
      await folder.copyInto(uri, file.uri);
      const id = await insist(findWhole);
      if (!id) throw new Error('the copy did not arrive whole');
      return id;
    } catch (error) {
      await removePart().catch(() => {});
      throw error;
    }
  }

  return {
    exists: (uri) => insist(() => folder.exists(uri)),
    list,
    describeFiles,
    readBack,
    handOver,
  };
}
