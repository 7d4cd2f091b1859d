import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import { files } from './files.js';

/** A folder of another app, chosen in the system's picker. */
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
  isGranted: async (uri) => new Directory(uri).exists,
  list: async (uri) =>
    new Directory(uri)
      .list()
      .filter((entry) => entry instanceof File)
      .map(({ uri: id, name, size, lastModified }) => ({
        id,
        name,
        size,
        at: lastModified ? new Date(lastModified).toISOString() : null,
      })),
  copyInto: async (uri, fileUri) => new File(fileUri).copy(new Directory(uri)),
  copyOut: files.copy,
  remove: async (id) => new File(id).delete(),
};
