import assert from 'node:assert/strict';
import { test } from 'node:test';
import { everything, fullBooks, newBooks } from '../support/books.js';
import { createPhone } from '../support/phone.js';

const logOf = async ({ store }) =>
  (
    await store.getState().database.read((tx) => tx.all('SELECT * FROM backupLog ORDER BY rowid'))
  ).map(({ kind, result }) => `${kind} ${result}`);

test('opening backs up once a day and keeps seven, here and on the drive', async () => {
  const { services, phone } = await newBooks();
  const { backups } = services;
  phone.driveStore.set('theirs', {
    name: 'Sahul-2025-01-01-090000-1.zip',
    at: '2025-01-01',
    blob: new Blob(['x']),
  });
  await backups.cloud.connect();
  for (let day = 0; day < 9; day += 1) {
    await Promise.all([backups.onOpen(), backups.onOpen()]);
    phone.passDays(day === 7 ? -400 : 1);
  }
  assert.deepEqual(
    (await backups.local.list()).map(({ number }) => number),
    [9, 8, 7, 6, 5, 4, 3],
  );
  assert.deepEqual([phone.driveStore.size, phone.driveStore.has('theirs')], [8, true]);
  assert.deepEqual(await logOf(services), Array(9).fill(['local ok', 'cloud ok']).flat());
});

test('empty books are neither backed up nor uploaded', async () => {
  const phone = createPhone();
  const { backups } = await phone.start();
  await backups.cloud.connect();
  await backups.onOpen();
  assert.deepEqual([await backups.local.list(), phone.driveStore.size], [[], 0]);
});

test('offline waits, unreachable is logged and retried, and refusing disconnects', async () => {
  const { services, phone } = await newBooks();
  const { backups, settings } = services;
  await backups.cloud.connect();
  for (const change of [{ online: false }, { online: true, drive: 'unreachable' }]) {
    Object.assign(phone, change);
    await backups.onOpen();
  }
  assert.equal((await backups.health()).cloudFailure, 'The drive could not be reached');
  phone.drive = 'working';
  await backups.onOpen();
  assert.deepEqual(await logOf(services), ['local ok', 'cloud failed', 'cloud ok']);

  phone.passDays(1);
  phone.drive = 'refusing';
  await backups.onOpen();
  assert.deepEqual(
    [settings.get().cloudConnected, backups.cloud.store.getState().needs],
    [false, 'auth'],
  );
});

test('a week with no copy off the phone is reported until one is known to have gone', async () => {
  const {
    services: { backups },
    phone,
  } = await newBooks();
  const overdue = async () => (await backups.health()).overdue;
  phone.passDays(6);
  assert.equal(await overdue(), false);
  phone.passDays(1);
  await backups.sendCopy();
  assert.equal(await overdue(), true);
  await backups.confirmSent();
  assert.equal(await overdue(), false);
});

test('a fresh install gets back every row, photo and setting, but not the lock', async () => {
  const { services, books, here, phone } = await fullBooks();
  await services.settings.set({ appLock: true });
  await Promise.all([
    books.khata.save({ ...here, type: 'payment', amount: '77' }),
    services.backups.connectAndCopy(),
  ]);

  const fresh = await createPhone({ driveStore: phone.driveStore }).start();
  const [{ id }] = await fresh.backups.cloud.list();
  await fresh.restore(await fresh.inspectBackup(await fresh.backups.cloud.download(id)));
  assert.deepEqual(await everything(fresh), await everything(services));
  assert.deepEqual(
    [fresh.settings.get().appLock, fresh.settings.get().cloudConnected],
    [false, false],
  );
});

test('a deleted site comes back from its safety backup, and stays if that backup fails', async () => {
  const { services, phone, siteId } = await fullBooks();
  const original = await everything(services);
  phone.freeSpace = 0;
  await assert.rejects(services.deleteSite(siteId), /safety backup failed/);
  assert.deepEqual(await everything(services), original);

  phone.freeSpace = 2 ** 34;
  await services.deleteSite(siteId);
  const { rows, photos } = await everything(services);
  assert.deepEqual(
    [
      rows.sites.length,
      rows.workers.length,
      rows.stockEntries.length,
      rows.wageEntries.length,
      photos,
    ],
    [1, 2, 1, 1, {}],
  );
  const [safety] = await services.backups.local.listSafety();
  await services.restore(await services.inspectBackup(safety.uri));
  assert.deepEqual(await everything(services), original);

  for (const [days, kept] of [
    [29, 2],
    [2, 0],
  ]) {
    phone.passDays(days);
    await services.backups.onOpen();
    assert.equal((await services.backups.local.listSafety()).length, kept);
  }
});
