/**
 * The phone's file system over a store of blobs: a Map in tests, IndexedDB in the preview. It
 * throws where expo-file-system does: on a missing source or folder, and on an existing target.
 */
export function createFiles(store, { freeSpace = () => 2 ** 34 } = {}) {
  const documents = 'file:///documents';
  const cache = 'file:///cache';
  const under = async (folder) =>
    [...(await store.keys())].filter((key) => key.startsWith(`${folder}/`));
  const isFolder = async (uri) => [documents, cache].includes(uri) || store.get(`${uri}/`);

  async function read(uri) {
    const blob = await store.get(uri);
    if (!blob) throw new Error(`No such file: ${uri}`);
    return blob;
  }

  async function put(uri, blob) {
    const folder = uri.slice(0, uri.lastIndexOf('/'));
    if (!(await isFolder(folder))) throw new Error(`No such folder: ${folder}`);
    await store.set(uri, blob);
  }

  async function write(uri, blob) {
    if (blob.size > (await freeSpace())) throw new Error('No space left on device');
    await put(uri, blob);
  }

  async function bring(from, to, place) {
    if (await store.get(to)) throw new Error(`Destination already exists: ${to}`);
    await place(to, await read(from));
  }

  /** Every file below a folder, by its path from there. */
  const walk = async (folder) =>
    (await under(folder))
      .filter((key) => !key.endsWith('/'))
      .map((key) => key.slice(folder.length + 1));

  async function size(uri) {
    if (!(await isFolder(uri))) return (await read(uri)).size;
    const blobs = await Promise.all((await under(uri)).map((key) => store.get(key)));
    return blobs.reduce((total, blob) => total + (blob?.size ?? 0), 0);
  }

  async function makeFolder(uri) {
    if (await isFolder(uri)) return;
    await makeFolder(uri.slice(0, uri.lastIndexOf('/')));
    await store.set(`${uri}/`, true);
  }

  return {
    documents,
    cache,
    read,
    write,
    copy: (from, to) => bring(from, to, write),
    makeFolder,
    freeSpace: async () => freeSpace(),
    size,
    walk,
    bytesUsed: async () => (await size(documents)) + (await size(cache)),
    async list(folder) {
      const names = (await under(folder)).map((key) => key.slice(folder.length + 1).split('/')[0]);
      return [...new Set(names)].filter(Boolean);
    },
    async move(from, to) {
      await bring(from, to, put);
      await store.delete(from);
    },
    remove: async (uri) => void (await store.delete(uri)),
    removeFolder: async (folder) =>
      void (await Promise.all((await under(folder)).map((key) => store.delete(key)))),
    readText: async (uri) => (await read(uri)).text(),
    appendText: async (uri, text) => write(uri, new Blob([(await store.get(uri)) ?? '', text])),
    writeText: (uri, text) => write(uri, new Blob([text])),
    readStart: async (uri, length) => bytesOf((await read(uri)).slice(0, length)),
    imageSource: async (uri) => ({ uri: URL.createObjectURL(await read(uri)) }),
  };
}

export const bytesOf = async (blob) => new Uint8Array(await blob.arrayBuffer());
