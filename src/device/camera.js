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

// Like the picker's own flag, this outlives an activity that Android destroys.
let waiting = false;

async function launch(picker) {
  waiting = true;
  try {
    return pictureIn(await picker(OPTIONS));
  } finally {
    waiting = false;
  }
}

export const camera = {
  askPermission: async () => (await requestCameraPermissionsAsync()).granted,
  take: () => launch(launchCameraAsync),
  choose: () => launch(launchImageLibraryAsync),
  isWaiting: () => waiting,
  pending: async () => pictureIn(await getPendingResultAsync()),

  /** Decodes a picture once, for `work` to save at smaller and smaller sizes. */
  async withDecoded(uri, work) {
    const context = ImageManipulator.manipulate(uri);
    const images = [];
    async function render() {
      images.push(await context.renderAsync());
      return images.at(-1);
    }
    async function save(size, compress) {
      context.resize(size);
      return (await (await render()).saveAsync({ format: SaveFormat.JPEG, compress })).uri;
    }
    try {
      const { width, height } = await render();
      return await work({ width, height, save });
    } finally {
      [context, ...images].forEach((native) => native.release());
    }
  },
};
