import { SCHEMA_VERSION } from '../../db/migrations.js';
import { createStatements } from '../../db/statements.js';
import { emptyFolder, foldersOf } from '../folders.js';
import { photoNamesIn } from '../photos.js';
import { APP_ID, countRecords, PARTS, portableSettings } from './format.js';

async function describeSnapshot(device, uri) {
  const driver = await device.sqlite.openCopy(uri);
  try {
    const tx = createStatements(driver, device);
    return { counts: await countRecords(tx), named: await photoNamesIn(tx) };
  } finally {
    await driver.close();
  }
}

/** Zips the books to `target`, which appears only once it is whole. Returns its size. */
export async function packBooks({ device, settings, database }, target) {
  const { files, zip, now } = device;
  const folders = foldersOf(files);
  const staging = `${folders.packing}/books`;
  const packed = `${folders.packing}/books.zip`;
  const snapshot = `${staging}/${PARTS.database}`;
  try {
    await emptyFolder(files, folders.packing);
    await files.makeFolder(`${staging}/${PARTS.photos}`);
    await database().withDriver((driver) => driver.snapshot(snapshot));

    const { counts, named } = await describeSnapshot(device, snapshot);
    const onDisk = new Set(await files.list(folders.photos));
    const photos = named.filter((name) => onDisk.has(name));
    for (const name of photos)
      await files.copy(`${folders.photos}/${name}`, `${staging}/${PARTS.photos}/${name}`);

    const manifest = {
      app: APP_ID,
      schemaVersion: SCHEMA_VERSION,
      at: now().toISOString(),
      counts,
      photos,
    };
    await files.writeText(`${staging}/${PARTS.manifest}`, JSON.stringify(manifest));
    await files.writeText(
      `${staging}/${PARTS.settings}`,
      JSON.stringify(portableSettings(settings.get())),
    );
    await zip.pack(staging, packed);

    const inZip = new Set((await zip.list(packed)).map(({ path }) => path));
    const wanted = [
      PARTS.manifest,
      PARTS.settings,
      PARTS.database,
      ...photos.map((name) => `${PARTS.photos}/${name}`),
    ];
    if (!wanted.every((path) => inZip.has(path))) throw new Error('The zip came out incomplete');
    const size = await files.size(packed);
    await files.move(packed, target);
    return size;
  } finally {
    // What cannot be cleared now is cleared by the next backup.
    await files.removeFolder(folders.packing).catch(() => {});
  }
}
