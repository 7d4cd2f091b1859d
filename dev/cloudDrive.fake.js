import { DriveError } from '../src/services/backup/driveError.js';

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
  const answering =
    (work) =>
    async (...given) => {
      if (behaviour() === 'slow') await new Promise((resolve) => setTimeout(resolve, slowMs));
      if (behaviour() === 'unreachable')
        throw new DriveError('network', 'The drive could not be reached');
      if (behaviour() === 'refusing') throw new DriveError('auth', 'The drive refused access');
      return work(...given);
    };

  async function describe(id) {
    const { blob, ...file } = await store.get(id);
    return { shelf: 'backups', ...file, id, size: blob.size };
  }

  return {
    connect: answering(() => true),
    upload: answering(async ({ uri, name, replaces, shelf = 'backups' }) => {
      const id = newId();
      await store.set(id, { name, shelf, at: now().toISOString(), blob: await files.read(uri) });
      for (const old of replaces) await store.delete(old);
      return id;
    }),
    list: answering(async (shelf = 'backups') =>
      (await Promise.all([...(await store.keys())].map(describe))).filter(
        (file) => file.shelf === shelf,
      ),
    ),
    download: answering(async (id, target) => {
      const file = await store.get(id);
      if (!file) throw new DriveError('network', 'The drive has no such file');
      await files.write(target, file.blob);
    }),
    disconnect: async () => {},
  };
}
