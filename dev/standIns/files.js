/**
 * The phone's file system over a store of blobs: a Map in tests, IndexedDB in the preview. It
 * throws where expo-file-system does: on a missing source or folder, and on an existing target.
 */
export function createFiles(store, { freeSpace = () => 2 ** 34 } = {}) {
  const documents = 'file:///documents';
  const cache = 'file:///cache';
  const under = async (folder) =>
    [...(await store.keys())].filter((key) => key.startsWith(`${folder}/`));

  async function read(uri) {
    const blob = await store.get(uri);
    if (!blob) throw new Error(`No such file: ${uri}`);
    return blob;
  }

  async function write(uri, blob) {
    const folder = uri.slice(0, uri.lastIndexOf('/'));
    if (![documents, cache].includes(folder) && !(await store.get(`${folder}/`))) {
      throw new Error(`No such folder: ${folder}`);
    }
    if (blob.size > freeSpace()) throw new Error('No space left on device');
    await store.set(uri, blob);
  }

  async function copy(from, to) {
    if (await store.get(to)) throw new Error(`Destination already exists: ${to}`);
    await write(to, await read(from));
  }

  async function makeFolder(uri) {
    if ([documents, cache].includes(uri) || (await store.get(`${uri}/`))) return;
    await makeFolder(uri.slice(0, uri.lastIndexOf('/')));
    await store.set(`${uri}/`, true);
  }

  return {
    documents,
    cache,
    read,
    write,
    copy,
    makeFolder,
    freeSpace: async () => freeSpace(),
    size: async (uri) => (await read(uri)).size,
    /** Every file below a folder, by its path from there. */
    walk: async (folder) =>
      (await under(folder))
        .filter((key) => !key.endsWith('/'))
        .map((key) => key.slice(folder.length + 1)),
    async list(folder) {
      const names = (await under(folder)).map((key) => key.slice(folder.length + 1).split('/')[0]);
      return [...new Set(names)].filter(Boolean);
    },
    async move(from, to) {
      await copy(from, to);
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
