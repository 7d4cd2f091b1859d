import { Directory, File, FileMode, Paths } from 'expo-file-system';
// The classes above list and delete on the JavaScript thread. These do it on another.
import { deleteAsync, getInfoAsync, readDirectoryAsync } from 'expo-file-system/legacy';

const withoutSlash = (uri) => uri.replace(/\/$/, '');

/** SQLite and the zip library take plain paths, with nothing percent-encoded. */
export const pathOf = (uri) => decodeURIComponent(uri.replace('file://', ''));

const remove = (uri) => deleteAsync(uri, { idempotent: true });

export const files = {
  documents: withoutSlash(Paths.document.uri),
  cache: withoutSlash(Paths.cache.uri),
  freeSpace: async () => Paths.availableDiskSpace,
  /** Of a file, or of all that is in a folder. */
  async size(uri) {
    const { exists, size } = await getInfoAsync(uri);
    if (!exists) throw new Error(`No such file: ${uri}`);
    return size;
  },
  list: async (uri) => (new Directory(uri).exists ? readDirectoryAsync(uri) : []),
  makeFolder: async (uri) => new Directory(uri).create({ intermediates: true, idempotent: true }),
  async copy(from, to) {
    const [source, target] = [new File(from), new File(to)];
    await source.copy(target);
    // Android copies as many bytes as a provider declares, and one that streams declares none.
    if (from.startsWith('content://') && target.size === 0) target.write(await source.bytes());
  },
  move: async (from, to) => new File(from).move(new File(to)),
  remove,
  removeFolder: remove,
  readText: async (uri) => new File(uri).text(),
  appendText: async (uri, text) => new File(uri).write(text, { append: true }),
  writeText: async (uri, text) => new File(uri).write(text),
  async readStart(uri, length) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
  async imageSource(uri) {
    if (!new File(uri).exists) throw new Error(`No such file: ${uri}`);
    return { uri };
  },
  // Any type: chat apps and drives label a zip in several ways.
  pick: async () => (await File.pickFileAsync({ mimeTypes: '*/*' })).result?.uri ?? null,
};
