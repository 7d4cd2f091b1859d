import { sumOf } from '../../utils/numbers.js';
import { PARTS, writeManifest } from './format.js';
import { installPhotos, locatePhotos } from './photoFiles.js';
import { stampOf } from './retention.js';
import { unpack } from './unpack.js';

const KEY = 'sahul.drivePhotos';
const MOST_BUNDLE_BYTES = 16e6;
// A drive's folder is slow to list, so a day's few photos join the last bundle while it is this small.
const MOST_TOP_UP_BYTES = 4e6;

function intoBundles(photos) {
  const bundles = [];
  for (const photo of photos) {
    const last = bundles.at(-1);
    if (last && sumOf(last, 'size') + photo.size <= MOST_BUNDLE_BYTES) last.push(photo);
    else bundles.push([photo]);
  }
  return bundles;
}

/**
 * The photos that the drive holds once for all its backups, in zipped bundles. The phone remembers
 * each bundle, newest first: its `photos`, whether it is this install's `own`, and the `turn` of the
 * last upload that needed it.
 */
export function createDrivePhotos({ device, workspace }) {
  const { cloudDrive: drive, files, zip, storage, now, newId } = device;

  async function recall() {
    const text = await storage.getItem(KEY);
    // With the list lost, the photos are handed over again.
    return Promise.resolve(text ?? '[]')
      .then(JSON.parse)
      .catch(() => []);
  }
  const remember = async (edit) => storage.setItem(KEY, JSON.stringify(edit(await recall())));

  async function withSizes(names) {
    const photos = [];
    for (const [name, uri] of await locatePhotos(files, names))
      photos.push({ name, uri, size: await files.size(uri) });
    return photos;
  }

  const handOver = (bundle, turn, replaces = []) =>
    workspace.within(async (work) => {
      const photos = bundle.map(({ name }) => name);
      const name = `Sahul-photos-${stampOf(now())}-${newId().slice(0, 8)}.zip`;
      const uri = `${work}/${name}`;
      await writeManifest(files, work, { at: now(), onlyPhotos: true, photos });
      await zip.packFiles([`${work}/${PARTS.manifest}`, ...bundle.map((photo) => photo.uri)], uri);
      const size = await files.size(uri);
      const id = await drive.upload({ shelf: 'photos', name, uri, size, replaces });
      await remember((known) => [
        { id, photos, size, own: true, turn },
        ...known.map((old) => (replaces.includes(old.id) ? { ...old, turn: 0 } : old)),
      ]);
    });

  /** The photos of the `last` bundle, if it can be made again with `fresh` ones added. */
  async function roomIn(last, fresh) {
    if (!last?.own || last.size + sumOf(fresh, 'size') > MOST_TOP_UP_BYTES) return null;
    const photos = await withSizes(last.photos);
    return photos.length === last.photos.length ? photos : null;
  }

  return {
    /**
     * Sees that the drive has the photos `names`, for upload number `turn`. Returns the bundles that
     * no backup from `oldestTurn` on needs.
     */
    async supply(names, { turn, oldestTurn, step }) {
      const known = await recall();
      if (!names.length && !known.length) return [];
      const listed = new Set((await drive.list('photos')).map(({ id }) => id));
      const present = known.filter(({ id }) => listed.has(id));
      const wanted = new Set(names);
      const needed = present
        .filter(({ photos }) => photos.filter((name) => wanted.delete(name)).length)
        .map(({ id }) => id);
      await remember((all) =>
        all
          .map((bundle) => (needed.includes(bundle.id) ? { ...bundle, turn } : bundle))
          .filter((bundle) => listed.has(bundle.id) || bundle.turn >= oldestTurn),
      );

      const fresh = await withSizes([...wanted]);
      const earlier = fresh.length > 0 && (await roomIn(present[0], fresh));
      const bundles = earlier ? [[...earlier, ...fresh]] : intoBundles(fresh);
      for (const [index, bundle] of bundles.entries()) {
        step(`Handing photos to the drive app, part ${index + 1} of ${bundles.length}`);
        await handOver(bundle, turn, earlier ? [present[0].id] : []);
      }
      return (await recall()).filter((bundle) => bundle.own && bundle.turn < oldestTurn);
    },

    /** Brings as many of the photos `names` as the drive has into `folder`. */
    async fetch(names, folder, { turn, step, needRoom }) {
      const wanted = new Set(names);
      const known = await recall();
      const recordOf = (id) => known.find((bundle) => bundle.id === id);
      const mayHelp = ({ id }) => recordOf(id)?.photos.some((name) => wanted.has(name)) ?? true;

      for (const { id, size } of await drive.list('photos')) {
        if (!wanted.size || !mayHelp({ id })) continue;
        step(`Fetching photos, ${names.length - wanted.size} of ${names.length}`);
        await needRoom(2 * size);
        await workspace.within(async (work) => {
          await drive.download(id, `${work}/photos.zip`);
          // A damaged bundle costs its own photos, and the restore says how many are missing.
          const bundle = await unpack(device, `${work}/photos.zip`, work).catch(() => null);
          const photos = bundle?.manifest.onlyPhotos ? bundle.manifest.photos : [];
          const useful = photos.filter((name) => wanted.delete(name));
          if (useful.length) {
            const found = await locatePhotos(files, useful, [bundle.folder]);
            await installPhotos(files, found, folder, work);
          }
          // So that the next upload hands over only what the drive really lacks.
          await remember((all) =>
            recordOf(id)
              ? all.map((other) => (other.id === id ? { ...other, photos } : other))
              : [...all, { id, photos, size, own: false, turn }],
          );
        });
      }
    },
  };
}
