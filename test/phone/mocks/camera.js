// expo-image-picker and expo-image-manipulator, failing as their Android sources do.
import { randomUUID } from 'node:crypto';

const CANCELLED = { canceled: true, assets: null };
const FULL_SIZE = { width: 3000, height: 4000 };

/** `open` is the call that awaits its answer. `inMemory` counts native objects not yet released. */
export const phoneCamera = { open: null, decodes: 0, inMemory: 0 };

function cacheFile(folderName, text) {
  const { Directory, File, Paths } = require('expo-file-system');
  const folder = new Directory(Paths.cache, folderName);
  folder.create({ intermediates: true, idempotent: true });
  const file = new File(folder, `${randomUUID()}.jpeg`);
  file.write(text);
  return file;
}

/** The camera app writes its picture, whether or not Sahul is still there to hear of it. */
export const shoot = () => phoneCamera.open.file.write('picture');

export function returnFromCamera() {
  const { file, resolve } = phoneCamera.open;
  phoneCamera.open = null;
  resolve(file.size ? { canceled: false, assets: [{ uri: file.uri, ...FULL_SIZE }] } : CANCELLED);
}

async function launch() {
  if (phoneCamera.open) return CANCELLED;
  const file = cacheFile('ImagePicker', '');
  return new Promise((resolve) => (phoneCamera.open = { file, resolve }));
}

const mockPicker = {
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(launch),
  launchImageLibraryAsync: jest.fn(launch),
  getPendingResultAsync: jest.fn(async () => null),
};

function nativeObject(members) {
  phoneCamera.inMemory += 1;
  return { ...members, release: () => (phoneCamera.inMemory -= 1) };
}

// A grainy picture, which comes under the app's limit only after several tries.
const imageOf = ({ width, height }) =>
  nativeObject({
    width,
    height,
    saveAsync: async ({ compress }) =>
      cacheFile('ImageManipulator', 'x'.repeat((width * height * compress) / 2)),
  });

function manipulate() {
  phoneCamera.decodes += 1;
  let size = FULL_SIZE;
  const context = nativeObject({
    renderAsync: async () => imageOf(size),
    resize({ width, height }) {
      const scale = width ? width / size.width : height / size.height;
      size = { width: size.width * scale, height: size.height * scale };
      return context;
    },
  });
  return context;
}

const mockManipulator = { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate } };

jest.mock('expo-image-picker', () => mockPicker);
jest.mock('expo-image-manipulator', () => mockManipulator);
