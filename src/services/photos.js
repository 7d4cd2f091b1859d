import { refuse } from '../utils/refusal.js';
import { foldersOf } from './folders.js';

const DRAFT_KEY = 'sahul.deliveryDraft';
const MOST_BYTES = 330_000;
// Each try is [longest side, JPEG quality]. Handwriting on a challan still reads at the last.
const TRIES = [
  [2000, 0.7],
  [1800, 0.55],
  [1600, 0.45],
  [1400, 0.4],
  [1200, 0.35],
];

/** The photos that some books name. A backup, or books about to be upgraded, can be in format 1. */
export async function photoNamesIn(tx) {
  const rows = await tx.all(
    (await tx.value('PRAGMA user_version')) === 1
      ? 'SELECT challanPhoto AS name FROM deliveries WHERE challanPhoto IS NOT NULL'
      : 'SELECT name FROM photos',
  );
  return rows.map(({ name }) => name);
}

/** Challan photos. The books hold a photo's file name only, since the folder's path can change. */
export function createPhotos({ device, fileQueue, database }) {
  const { files, camera, storage, newId } = device;
  const folder = foldersOf(files).photos;
  // Photos that a form holds but the books do not name yet.
  const held = new Set();

  async function shrink({ uri, width, height }, [[side, quality], ...smaller] = TRIES) {
    const size =
      width >= height
        ? { width: Math.min(side, width) || side }
        : { height: Math.min(side, height) };
    const shrunk = await camera.resize(uri, size, quality);
    if (!smaller.length || (await files.size(shrunk)) <= MOST_BYTES) return shrunk;
    await files.remove(shrunk);
    return shrink({ uri, width, height }, smaller);
  }

  async function keep(picture) {
    if (!picture) return null;
    const name = `${newId()}.jpg`;
    held.add(name);
    await files.makeFolder(folder);
    await files.move(await shrink(picture), `${folder}/${name}`);
    await files.remove(picture.uri);
    return name;
  }

  /** Deletes every photo that nothing names. It waits for a backup or a restore in progress. */
  const sweep = () =>
    fileQueue
      .runExclusive(async () => {
        const candidates = (await files.list(folder)).filter((name) => !held.has(name));
        const used = new Set(await database().read(photoNamesIn));
        for (const name of candidates) if (!used.has(name)) await files.remove(`${folder}/${name}`);
      })
      // What is missed now is swept at the next open.
      .catch(() => {});

  return {
    sweep,
    source: (name) => files.imageSource(`${folder}/${name}`),

    /** The name of a new photo, or null if the user backs out. `draft` is what the form holds. */
    async pick(from, draft) {
      if (from === 'camera' && !(await camera.askPermission())) {
        refuse(
          'Sahul is not allowed to use the camera. You can save without a photo, or allow it in the phone’s settings.',
        );
      }
      await storage.setItem(DRAFT_KEY, JSON.stringify(draft));
      try {
        return await keep(await (from === 'camera' ? camera.take() : camera.choose()));
      } finally {
        await storage.removeItem(DRAFT_KEY);
      }
    },

    /** The form that was open when Android closed the app behind the camera, with its photo. */
    async interruptedDraft() {
      const draft = JSON.parse(await storage.getItem(DRAFT_KEY));
      if (!draft) return null;
      draft.photos?.forEach((name) => held.add(name));
      // What was typed comes back even if the photo cannot.
      const taken = await camera
        .pending()
        .then(keep)
        .catch(() => null);
      await storage.removeItem(DRAFT_KEY);
      return { ...draft, photos: taken ? [taken] : draft.photos };
    },

    /** For when a form closes, saved or not. */
    release() {
      held.clear();
      return sweep();
    },
  };
}
