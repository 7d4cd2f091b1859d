const ROOT = 'content://drive.example/tree/books';
const PICKED = {
  drive: ROOT,
  phone: 'content://com.android.externalstorage.documents/tree/primary%3ADocuments',
  cancelled: null,
};
const TYPES = { zip: 'application/zip', txt: 'text/plain', jpg: 'image/jpeg' };

/**
 * A drive app's folder as Android shows it, with ids in place of names. `behaviour()` is "working",
 * "slow", "unreachable", "refusing", or "patchy": every other answer is that the folder is missing
 * or empty, and a new file's size reads as nothing.
 */
export function createDriveFolder({
  files,
  now,
  newId,
  store,
  behaviour,
  picker,
  slowMs = 45_000,
}) {
  const asked = { exists: 0, list: 0 };
  const fibs = (question) => behaviour() === 'patchy' && (asked[question] += 1) % 2 === 1;
  let newest = null;

  const reaching =
    (work) =>
    async (...given) => {
      if (behaviour() === 'unreachable') throw new Error('The drive app is not responding');
      return work(...given);
    };
  const copying = (work) =>
    reaching(async (...given) => {
      if (behaviour() === 'slow') await new Promise((resolve) => setTimeout(resolve, slowMs));
      return work(...given);
    });

  async function entryOf(id) {
    const entry = await store.get(id);
    if (!entry) throw new Error(`No such document: ${id}`);
    return { ...entry, id };
  }

  const childrenOf = async (parent) =>
    (await Promise.all([...(await store.keys())].map(entryOf))).filter(
      (entry) => (entry.parent ?? ROOT) === parent,
    );

  async function add(parent, name, blob) {
    newest = `${ROOT}/document/${newId()}`;
    const id = newest;
    await store.set(id, { parent, name, blob, at: now().toISOString() });
    return id;
  }

  return {
    keepsGrants: true,
    pick: async () => PICKED[picker()],
    exists: async (uri) =>
      behaviour() !== 'refusing' &&
      !fibs('exists') &&
      (uri === ROOT || Boolean(await store.get(uri))),
    list: reaching(async (uri) =>
      (fibs('list') ? [] : await childrenOf(uri)).map(({ id, blob }) => ({
        id,
        name: id.split('/').at(-1),
        isFolder: !blob,
      })),
    ),
    describe: reaching(async (id) => {
      const { name, blob, at } = await entryOf(id);
      const lags = behaviour() === 'patchy' && id === newest;
      return { size: lags ? 0 : blob.size, type: TYPES[name.split('.').at(-1)], at };
    }),
    makeFolder: reaching((uri, name) => add(uri, name)),
    copyInto: copying(async (uri, fileUri) => {
      const name = fileUri.split('/').at(-1);
      const blob = await files.read(fileUri);
      for (const entry of await childrenOf(uri))
        if (entry.name === name) await store.delete(entry.id);
      await add(uri, name, blob);
    }),
    copyOut: copying(async (id, target) => files.write(target, (await entryOf(id)).blob)),
    remove: reaching(async (id) => store.delete((await entryOf(id)).id)),
  };
}
