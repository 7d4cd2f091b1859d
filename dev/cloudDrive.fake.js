import { DriveError } from '../src/services/backup/driveError.js';
import { emptyFolder, foldersOf } from '../src/services/folders.js';

/**
 * A CloudDrive with no cloud. `behaviour()` is "working", "slow", "unreachable" or "refusing".
 * Its files stay in memory unless it is given a `store` that lasts.
 */
export function createFakeDrive({
  files,
  now,
  newId,
  behaviour,
  store = new Map(),
  slowMs = 45_000,
}) {
  const answering = (work) => async (argument) => {
    if (behaviour() === 'slow') await new Promise((resolve) => setTimeout(resolve, slowMs));
    if (behaviour() === 'unreachable')
      throw new DriveError('network', 'The drive could not be reached');
    if (behaviour() === 'refusing') throw new DriveError('auth', 'The drive refused access');
    return work(argument);
  };

  async function describe(id) {
    const { name, at, blob } = await store.get(id);
    return { id, name, at, size: blob.size };
  }

  return {
    connect: answering(() => true),
    upload: answering(async ({ uri, name, replaces }) => {
      const id = newId();
      await store.set(id, { name, at: now().toISOString(), blob: await files.read(uri) });
      for (const old of replaces) await store.delete(old);
      return id;
    }),
    list: answering(async () => Promise.all([...(await store.keys())].map(describe))),
    download: answering(async (id) => {
      const { downloads } = foldersOf(files);
      await emptyFolder(files, downloads);
      await files.write(`${downloads}/${id}.zip`, (await store.get(id)).blob);
      return `${downloads}/${id}.zip`;
    }),
    disconnect: async () => {},
  };
}
