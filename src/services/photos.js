import { refuse } from '../utils/refusal.js';
import { foldersOf } from './folders.js';

const DRAFT_KEY = 'sahul.formDraft';
const MOST_BYTES = 330_000;
// Each try is [longest side, JPEG quality]. Handwriting still reads at the last.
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

/** Entries' photos. The books hold a photo's file name only, since the folder's path can change. */
export function createPhotos({ device, fileQueue, database }) {
  const { files, camera, storage, newId } = device;
  const folder = foldersOf(files).photos;
  // Where expo-image-picker has the camera write. A shot that was called off leaves an empty file.
  const shots = `${files.cache}/ImagePicker`;
  // The photos of each open form, by its key. The books may not name them yet.
  const held = new Map();
  const isHeld = (name) => [...held.values()].some((names) => names.has(name));
  const hold = (key, names) => void held.set(key, new Set([...(held.get(key) ?? []), ...names]));

  async function shrink(picture, [[side, quality], ...smaller] = TRIES) {
    const longest = picture.width >= picture.height ? 'width' : 'height';
    const shrunk = await picture.save({ [longest]: Math.min(side, picture[longest]) }, quality);
    if (!smaller.length || (await files.size(shrunk)) <= MOST_BYTES) return shrunk;
    await files.remove(shrunk);
    return shrink(picture, smaller);
  }

  async function keep(uri, key) {
    if (!uri) return null;
    const name = `${newId()}.jpg`;
    hold(key, [name]);
    await files.makeFolder(folder);
    await files.move(await camera.withDecoded(uri, shrink), `${folder}/${name}`);
    await files.remove(uri);
    return name;
  }

  async function shotLeftBehind() {
    const pending = await camera.pending().catch(() => null);
    if (pending) return pending.uri;
    for (const name of await files.list(shots)) {
      if (await files.size(`${shots}/${name}`)) return `${shots}/${name}`;
    }
    return null;
  }

  const reloads = () =>
    device.reload().then(
      () => true,
      () => false,
    );

  /** Deletes every photo that nothing names. It waits for a backup or a restore in progress. */
  const sweep = () =>
    fileQueue
      .runExclusive(async () => {
        const candidates = (await files.list(folder)).filter((name) => !isHeld(name));
        const used = new Set(await database().read(photoNamesIn));
        for (const name of candidates) if (!used.has(name)) await files.remove(`${folder}/${name}`);
      })
      // What is missed now is swept at the next open.
      .catch(() => {});

  return {
    sweep,
    hold,
    source: (name) => files.imageSource(`${folder}/${name}`),

    /**
     * The name of a new photo, or null if the user backs out. `draft` is the form that asks:
     * `{ key, screen, params, values }`.
     */
    async pick(from, draft) {
      if (camera.isWaiting()) {
        refuse('The phone will not hand over a photo until Sahul is closed and opened again.');
      }
      if (from === 'camera' && !(await camera.askPermission())) {
        refuse(
          'Sahul is not allowed to use the camera. You can save without a photo, or allow it in the phone’s settings.',
        );
      }
      // An older shot must not be taken for this one.
      await files.removeFolder(shots);
      await storage.setItem(DRAFT_KEY, JSON.stringify(draft));
      try {
        const picture = await (from === 'camera' ? camera.take() : camera.choose());
        return await keep(picture?.uri, draft.key);
      } finally {
        await storage.removeItem(DRAFT_KEY);
      }
    },

    /** The form that was open when Android closed the app behind the camera, with its photo. */
    async interruptedDraft() {
      const draft = JSON.parse(await storage.getItem(DRAFT_KEY));
      if (!draft) return null;
      const earlier = draft.values.photos ?? [];
      hold(draft.key, earlier);
      // A picker whose answer was lost cancels every later call. The draft waits for the reload.
      if (camera.isWaiting() && (await reloads())) return null;
      // What was typed comes back even if the photo cannot.
      const taken = await shotLeftBehind()
        .then((uri) => keep(uri, draft.key))
        .catch(() => null);
      await storage.removeItem(DRAFT_KEY);
      const photos = taken ? [...earlier, taken] : earlier;
      return { ...draft, values: { ...draft.values, photos }, hasNewPhoto: Boolean(taken) };
    },

    /** For when a form closes, saved or not. */
    async release(key) {
      if (held.delete(key)) await sweep();
    },
  };
}
