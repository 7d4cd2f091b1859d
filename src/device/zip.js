import { BEST_SPEED, listContents, unzip, zip as makeZip } from 'react-native-zip-archive';
import { pathOf } from './files.js';

export const zip = {
  pack: (folder, target) => makeZip(pathOf(folder), pathOf(target), BEST_SPEED),
  packFiles: (uris, target) => makeZip(uris.map(pathOf), pathOf(target), BEST_SPEED),
  unpack: (archive, folder) => unzip(pathOf(archive), pathOf(folder)),
  list: async (archive) => listContents(pathOf(archive)),
};
