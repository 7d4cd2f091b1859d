import { createHash } from 'node:crypto';
import { bytesOf } from '../../dev/standIns/files.js';
import { portableSettings } from '../../src/services/backup/format.js';
import { foldersOf } from '../../src/services/folders.js';
import { formatMoney } from '../../src/utils/money.js';
import { saveWithConsent } from '../../src/utils/refusal.js';
import { createPhone } from './phone.js';

export const rupees = (paise) => formatMoney(paise, '₹');
export const march = (day) => `2026-03-${String(day).padStart(2, '0')}`;

/** Saves, saying yes to every warning. */
export const agreed = async (save, input) =>
  (
    await saveWithConsent(
      (confirmed) => save({ ...input, confirmed }),
      () => true,
    )
  ).result;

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
  const { services, books, here, siteId, lakeId, rekhaId, raoId, sandId } = start;
  const on = (day, save, more) => agreed(save, { ...here, date: march(day), ...more });
  for (const day of [2, 3, 4]) await on(day, books.attendance.markAll);
  await on(3, books.attendance.mark, { workerId: rekhaId, status: 'half', hours: '2' });
  await on(4, books.attendance.mark, { workerId: rekhaId, status: 'absent' });
  const challanPhoto = await services.photos.pick('camera', {});
  const ids = {
    rate: await on(5, books.rates.change, {
      from: march(5),
      dailyRate: '1000',
      otHourlyRate: '120',
    }),
    settlement: await on(4, books.settlements.save, {
      from: march(2),
      to: march(3),
      paid: '1,500',
    }),
    balance: await on(5, books.wages.save, { kind: 'balance', amount: '300' }),
    kharchi: await on(4, books.wages.save, { workerId: rekhaId, kind: 'advance', amount: '2,000' }),
    repayment: await on(5, books.wages.save, {
      workerId: rekhaId,
      kind: 'repayment',
      amount: '100',
    }),
    moved: await on(6, books.wages.moveAdvance, {
      workerId: rekhaId,
      toSiteId: lakeId,
      amount: '400',
    }),
    delivery: await on(2, books.deliveries.save, {
      quantity: '100',
      rate: '380',
      paidNow: '5,000',
      challanNo: '12/3',
      challanPhoto,
    }),
    truck: await on(3, books.deliveries.save, {
      materialId: sandId,
      supplierId: raoId,
      unit: 'truck',
      per: '300',
      quantity: '1',
      rate: '16,500',
      total: '16,000',
    }),
    use: await on(4, books.consumption.save, { quantity: '40', purpose: 'Slab' }),
    waste: await on(4, books.consumption.save, { quantity: '3', wasted: true }),
    return: await on(5, books.returns.save, { quantity: '5', amount: '1,900' }),
    transfer: await on(6, books.transfers.save, {
      toSiteId: lakeId,
      quantity: '10',
      amount: '3,800',
    }),
    count: await on(7, books.counts.save, { quantity: '34' }),
    bill: await on(8, books.khata.save, { type: 'bill', amount: '9,000', note: 'JCB hire' }),
    advance: await on(9, books.khata.save, { type: 'advance', amount: '1,000', mode: 'upi' }),
    discount: await on(9, books.khata.save, { type: 'discount', amount: '200' }),
    refund: await on(10, books.khata.save, { type: 'refund', amount: '50', mode: 'bank' }),
    expense: await on(10, books.expenses.save, { category: 'Transport', amount: '750.50' }),
    material: await books.materials.save({ name: 'Primer', unit: 'other', unitName: 'litre' }),
  };
  ids.less = await on(2, books.returns.save, {
    deliveryId: ids.delivery,
    quantity: '2',
    amount: '760',
  });
  await on(1, books.suppliers.setOpening, { opening: '2,000' });
  await on(1, books.stock.setLowLevel, { quantity: '40' });
  await services.settings.set({ currencySymbol: 'Rs', hoursPerDay: 9, activeSiteId: siteId });
  await services.photos.release();
  return { ...start, ids, challanPhoto };
}

/** Every row of every table but the backup log. */
export const allRows = (database) =>
  database.read(async (tx) => {
    const rows = {};
    const tables = await tx.all(
      "SELECT name FROM sqlite_schema WHERE type = 'table' AND name <> 'backupLog'",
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
