import { BEST_SPEED, listContents, unzip, zip as zipFolder } from 'react-native-zip-archive';
import { pathOf } from './files.js';

export const zip = {
  pack: (folder, target) => zipFolder(pathOf(folder), pathOf(target), BEST_SPEED),
  unpack: (archive, folder) => unzip(pathOf(archive), pathOf(folder)),
  list: async (archive) => listContents(pathOf(archive)),
};
