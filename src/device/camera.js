import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

const OPTIONS = {
  mediaTypes: ['images'],
  // Without this iOS hands over HEIC.
  preferredAssetRepresentationMode: 'compatible',
};

const pictureIn = (result) => result?.assets?.[0] ?? null;

export const camera = {
  askPermission: async () => (await requestCameraPermissionsAsync()).granted,
  take: async () => pictureIn(await launchCameraAsync(OPTIONS)),
  choose: async () => pictureIn(await launchImageLibraryAsync(OPTIONS)),
  pending: async () => pictureIn(await getPendingResultAsync()),
  async resize(uri, size, compress) {
    const context = ImageManipulator.manipulate(uri);
    const image = await context.resize(size).renderAsync();
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress });
    context.release();
    image.release();
    return saved.uri;
  },
};
