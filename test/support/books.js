import { createHash } from 'node:crypto';
import { bytesOf } from '../../dev/standIns/files.js';
import { portableSettings } from '../../src/services/backup/format.js';
import { foldersOf } from '../../src/services/folders.js';
import { formatMoney } from '../../src/utils/money.js';
import { createPhone } from './phone.js';
import { AREAS } from './saves/index.js';
import { agreed, march, oneLine } from './saves/inputs.js';

export const rupees = (paise) => formatMoney(paise, '₹');
export { agreed, march, oneLine };

/** Two sites, two workers and two suppliers, with no entries. Today is 14 March 2026. */
export async function newBooks(phone = createPhone(), device = phone.device) {
  const services = await phone.start(device);
  const { books, database } = services.store.getState();
  const site = (name) => books.sites.save({ name, budget: '1,00,000', startDate: '2025-11-01' });
  const [siteId, lakeId] = [await site('Neem Villa'), await site('Lakeview Flats')];
  const worker = (name, category, dailyRate, otHourlyRate) =>
    books.workers.save({ name, category, dailyRate, otHourlyRate, siteIds: [siteId, lakeId] });
  const [workerId, rekhaId] = [
    await worker('Gopal', 'mistri', '900', '100'),
    await worker('रेखा', 'helper', '555.55', '80'),
  ];
  const [supplierId, raoId] = [
    await books.suppliers.save({ name: 'Kaveri Traders' }),
    await books.suppliers.save({ name: 'M/s Rao & Sons' }),
  ];
  const [materialId, steelId, , sandId] = (await books.materials.list()).map(({ id }) => id);
  const here = { siteId, workerId, supplierId, materialId, date: march(14) };
  return {
    phone,
    services,
    books,
    database,
    here,
    ...here,
    lakeId,
    rekhaId,
    raoId,
    steelId,
    sandId,
  };
}

/** Books with one of every kind of record, and a photo. */
export async function fullBooks(...setting) {
  const start = await newBooks(...setting);
  const { services, here, siteId } = start;
  const on = (day, save, more) => agreed(save, { ...here, date: march(day), ...more });
  const challanPhoto = await services.photos.pick('camera', {});
  const ids = {};
  for (const { addRecords } of AREAS) await addRecords({ ...start, on, ids, challanPhoto });
  await services.settings.set({ currencySymbol: 'Rs', hoursPerDay: 9, activeSiteId: siteId });
  await services.photos.release();
  return { ...start, ids, challanPhoto };
}

/** Every row of every table but those that backups keep for themselves. */
export const allRows = (database) =>
  database.read(async (tx) => {
    const rows = {};
    const tables = await tx.all(
      "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT IN ('backupLog', 'revision')",
    );
    for (const { name } of tables) rows[name] = await tx.all(`SELECT * FROM ${name} ORDER BY 1`);
    return rows;
  });

/** All that a backup must bring back: rows, photos and settings. */
export async function everything({ store, device: { files }, settings }) {
  const folder = foldersOf(files).photos;
  const photos = {};
  for (const name of await files.list(folder)) {
    photos[name] = createHash('sha256')
      .update(await bytesOf(await files.read(`${folder}/${name}`)))
      .digest('hex');
  }
  return {
    rows: await allRows(store.getState().database),
    photos,
    settings: portableSettings(settings.get()),
  };
}

export const edit = async (subject, id, changes) =>
  agreed(subject.save, { ...(await subject.draft({ id })), ...changes });

/** Edits a challan's first line, and any of its own fields. */
export async function editLine(books, id, lineChanges, changes) {
  const [first, ...others] = (await books.challans.draft({ id })).lines;
  return edit(books.challans, id, { ...changes, lines: [{ ...first, ...lineChanges }, ...others] });
}
