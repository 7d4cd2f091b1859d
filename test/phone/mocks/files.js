// expo-file-system's own mock keeps files in memory. This adds how the library fails and blocks.
import { randomUUID } from 'node:crypto';

const isAndroid = () => require('react-native').Platform.OS === 'android';

export const driveFolderUri = () =>
  isAndroid()
    ? 'content://drive.example/tree/books'
    : 'file:///private/var/mobile/Library/CloudStorage/Drive/Books';

/** `blocked` gathers the addresses that were listed or deleted on the JavaScript thread. */
export const disk = { capacity: Infinity, blocked: [] };

/** How many more times the drive app says that its folder is `missing` or `empty`. */
export const driveApp = { missing: 0, empty: 0, sizeLags: false };

const inDrive = ({ uri }) => uri.startsWith(driveFolderUri());
const fibs = (entry, answer) => inDrive(entry) && driveApp[answer] > 0 && driveApp[answer]-- > 0;

function mockFileSystem() {
  const library = jest.requireActual('expo-file-system');
  const { Directory, File, Paths } = library;
  const [file, folder] = [File, Directory].map((kind) => Object.getPrototypeOf(kind.prototype));
  const free = () => disk.capacity - Paths.document.size - Paths.cache.size;
  const extend = (target, members) =>
    Object.defineProperties(target, Object.getOwnPropertyDescriptors(members));
  const blocking = (method) =>
    function blocked() {
      disk.blocked.push(this.uri);
      return method.call(this);
    };
  function needRoom(target, bytes) {
    if (!inDrive(target) && bytes > free()) throw new Error('ENOSPC (No space left on device)');
  }

  extend(Paths, {
    get availableDiskSpace() {
      return free();
    },
  });
  extend(Directory.prototype, {
    get exists() {
      return !fibs(this, 'missing') && Reflect.get(folder, 'exists', this);
    },
    listAsRecords: blocking(function list() {
      return fibs(this, 'empty') ? [] : folder.listAsRecords.call(this);
    }),
    delete: blocking(folder.delete),
  });
  extend(File.prototype, {
    get size() {
      return inDrive(this) && driveApp.sizeLags ? 0 : Reflect.get(file, 'size', this);
    },
    write(content) {
      needRoom(this, content.length);
      file.write.call(this, content);
    },
    async copy(target, options) {
      needRoom(target, this.size);
      // Android hides a new document's name, and copies as many bytes as a provider declares.
      if (isAndroid() && inDrive(target)) return this.copySync(new File(target, randomUUID()));
      if (isAndroid() && inDrive(this) && this.size === 0) return target.write('');
      return this.copySync(target, options);
    },
    delete: blocking(file.delete),
  });
  return library;
}

function mockLegacy() {
  const { Directory, File, Paths } = require('expo-file-system');
  // Its calls run on another thread, and take only the app's own files.
  const offThread = (work) => async (uri, options) => {
    const { length } = disk.blocked;
    const result = work(Paths.info(uri).isDirectory ? new Directory(uri) : new File(uri), options);
    disk.blocked.length = length;
    return result;
  };
  function own(entry) {
    if (inDrive(entry)) throw new Error(`Unsupported scheme for location '${entry.uri}'.`);
    return entry;
  }
  return {
    getInfoAsync: offThread(({ exists, size }) => (exists ? { exists, size } : { exists })),
    readDirectoryAsync: offThread(({ uri }) =>
      own(new Directory(uri))
        .list()
        .map(({ name }) => name),
    ),
    deleteAsync: offThread((entry, options) => {
      if (own(entry).exists || !options?.idempotent) entry.delete();
    }),
  };
}

jest.mock('expo-file-system', () => mockFileSystem());
jest.mock('expo-file-system/legacy', () => mockLegacy());
