import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import { files } from './files.js';

/**
 * A folder of another app, chosen in the system's picker. The library's asynchronous listing does not
 * reach such a folder, so it is listed only to hand a copy over or to restore one.
 */
export const driveFolder = {
  keepsGrants: Platform.OS === 'android',
  async pick(lastUri) {
    try {
      return (await Directory.pickDirectoryAsync(lastUri ?? undefined)).uri;
    } catch (error) {
      if (/CANCELLED/.test(error.code)) return null;
      throw error;
    }
  },
  exists: async (uri) => new Directory(uri).exists,
  list: async (uri) =>
    new Directory(uri)
      .list()
      .map((entry) => ({ id: entry.uri, name: entry.name, isFolder: entry instanceof Directory })),
  async describe(id) {
    const { size, type, lastModified } = new File(id);
    return { size, type, at: lastModified ? new Date(lastModified).toISOString() : null };
  },
  makeFolder: async (uri, name) => new Directory(uri).createDirectory(name).uri,
  // A file of the same name is what an earlier try left.
  copyInto: async (uri, fileUri) => new File(fileUri).copy(new Directory(uri), { overwrite: true }),
  copyOut: files.copy,
  remove: async (id) => new File(id).delete(),
};
