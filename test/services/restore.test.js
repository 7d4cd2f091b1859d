import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { FAULTS } from '../../src/services/backup/unpack.js';
import { foldersOf } from '../../src/services/folders.js';
import {
  alertsIn,
  changeBooks,
  copiesOn,
  FORMAT_1,
  FORMAT_1_MANIFEST as manifest,
  FORMAT_1_PARTS as parts,
  lastSharedBy,
  logOf,
  overwritten,
  picked,
  restoreFrom,
} from '../support/backups.js';
import { everything, fullBooks, newBooks } from '../support/books.js';
import { createPhone } from '../support/phone.js';

const altered = (changes) =>
  zipSync(
    Object.fromEntries(Object.entries({ ...parts, ...changes }).filter(([, bytes]) => bytes)),
    { level: 0 },
  );
const withManifest = (changes) =>
  altered({ 'manifest.json': strToU8(JSON.stringify({ ...manifest, ...changes })) });
const restoreFile = async (services, bytes) => restoreFrom(services, await picked(services, bytes));

const BAD_FILES = {
  'a file that is not a zip': [strToU8('Dear sir'), FAULTS.notZip],
  'an empty file': [new Uint8Array(), FAULTS.notZip],
  'a cut-off zip': [FORMAT_1.subarray(0, 4000), FAULTS.cutOff],
  'a zip with a changed byte': [overwritten(altered({}), 7, 9000, 9001), FAULTS.corrupt],
  'someone else’s zip': [zipSync({ 'holiday.txt': strToU8('Goa') }), FAULTS.foreign],
  'another app’s manifest': [withManifest({ app: 'other' }), FAULTS.foreign],
  'a missing database': [altered({ 'sahul.db': null }), FAULTS.noDatabase],
  'an empty database': [altered({ 'sahul.db': new Uint8Array() }), FAULTS.emptyDatabase],
  'a damaged database': [
    altered({ 'sahul.db': overwritten(parts['sahul.db'], 255, 8192, 20000) }),
    FAULTS.damagedDatabase,
  ],
  'a database with rows missing': [
    withManifest({ counts: { ...manifest.counts, attendance: 99 } }),
    FAULTS.damagedDatabase,
  ],
  'a newer manifest': [withManifest({ schemaVersion: 99 }), FAULTS.newer],
  'a newer database': [
    altered({ 'sahul.db': overwritten(parts['sahul.db'], 99, 63, 64) }),
    FAULTS.newer,
  ],
  'a path that leaves the folder': [
    altered({ 'photos/../../note.txt': strToU8('x') }),
    FAULTS.escapes,
  ],
  'an absolute path': [altered({ '/note.txt': strToU8('x') }), FAULTS.escapes],
  'a missing photo': [altered({ [`photos/${manifest.photos[0]}`]: null }), FAULTS.incomplete],
  'unreadable settings': [altered({ 'settings.json': strToU8('{') }), FAULTS.incomplete],
  'a zip of two backups': [
    zipSync({ 'Sahul-1.zip': FORMAT_1, 'Sahul-2.zip': FORMAT_1 }),
    FAULTS.several,
  ],
  'an archive larger than the free space': [
    FORMAT_1,
    /needs \d+ kB of free space, and the phone has 100 kB/,
    100_000,
  ],
};

for (const [name, [bytes, message, freeSpace]] of Object.entries(BAD_FILES)) {
  test(`${name} gets its own message and changes nothing`, async () => {
    const { services, phone } = await newBooks();
    const { files } = phone.device;
    const uri = await picked(services, bytes);
    if (freeSpace) await phone.leaveFree(freeSpace);
    const before = await everything(services);
    await assert.rejects(restoreFrom(services, uri), { name: 'Refusal', message });
    assert.deepEqual(await everything(services), before);
    assert.deepEqual(await files.list(foldersOf(files).work), []);
  });
}

for (const [name, contents] of Object.entries({
  'unzipped and zipped again in a folder': {
    'खाता 100% (1)': parts,
    '__MACOSX/._manifest.json': strToU8('x'),
  },
  'zipped a second time in a folder': { 'My backups/Sahul-2026-03-14-100000-1.zip': FORMAT_1 },
})) {
  test(`a backup ${name} restores with its photo`, async () => {
    const services = await createPhone().start();
    await restoreFile(services, zipSync(contents));
    const { rows, photos } = await everything(services);
    assert.deepEqual([rows.sites.length, Object.keys(photos)], [2, manifest.photos]);
  });
}

test('a backup is compared with the present books, and the restore can be undone', async () => {
  const { services, books, phone, here } = await newBooks();
  const { uri } = await services.backups.backUpNow();
  phone.passDays(1);
  await books.attendance.mark({ ...here, status: 'full' });
  await books.sites.save({ name: 'Tower B', startDate: here.date });
  const before = await everything(services);

  const inspected = await services.inspectBackup(uri);
  const { holds, present, sitesLost } = inspected;
  assert.deepEqual([holds.sites, holds.marks, present.sites, present.marks], [2, 0, 3, 1]);
  assert.deepEqual([sitesLost, present.later], [['Tower B'], 1]);
  const earlier = await services.restore(inspected);
  assert.equal(earlier.reason, 'restore');
  await restoreFrom(services, earlier.uri);
  assert.deepEqual(await everything(services), before);
});

test('a new phone gets the books and the offer of the lock, but no old failure or warning', async () => {
  const { services, phone } = await fullBooks();
  await services.settings.set({ appLock: true });
  await services.backups.connectAndCopy();
  phone.passDays(30);
  phone.drive = 'unreachable';
  await changeBooks(services);
  await services.backups.onOpen();
  await services.backups.sendCopy();
  assert.deepEqual(await alertsIn(services), ['overdue', 'driveFailed']);

  const fresh = await createPhone({ at: phone.at }).start();
  const inspected = await fresh.inspectBackup(await picked(fresh, await lastSharedBy(phone)));
  assert.equal(await fresh.restore(inspected), undefined);
  assert.deepEqual(await everything(fresh), await everything(services));
  const { appLock, cloudConnected } = fresh.settings.get();
  assert.deepEqual([appLock, cloudConnected, inspected.offersLock], [false, false, true]);
  await changeBooks(fresh);
  assert.deepEqual([await alertsIn(fresh), await logOf(fresh)], [[], []]);
});

test('a slow download that was left cannot touch a later restore', async () => {
  const { services, phone } = await newBooks();
  const { backups, settings } = services;
  await backups.connectAndCopy();
  const [{ id: driveId }] = await backups.cloud.list();
  await changeBooks(services);
  await settings.set({ currencySymbol: '$' });
  const { uri } = await backups.backUpNow();
  const wanted = await everything(services);

  phone.drive = 'slow';
  const screen = new AbortController();
  const stopWatching = backups.cloud.store.subscribe(() => screen.abort());
  await assert.rejects(services.inspectBackup({ driveId }, screen), /Cancelled/);
  stopWatching();
  const [fromPhone, fromDrive] = await Promise.all([
    services.inspectBackup(uri),
    services.inspectBackup({ driveId }),
  ]);
  await services.discardInspection(fromDrive);
  await services.restore(fromPhone);
  assert.deepEqual(await everything(services), wanted);
});

/** Has each later connection to the books run `before(sql)` ahead of its statements. */
function watchStatements({ device: { sqlite } }, before) {
  const { open } = sqlite;
  sqlite.open = async () => {
    const driver = await open();
    return { ...driver, exec: async (sql) => before(sql) ?? driver.exec(sql) };
  };
  return () => (sqlite.open = open);
}

test('a screen that reads during the swap is refused, and never reaches the closed connection', async () => {
  const { services, phone, books } = await newBooks();
  const { uri } = await services.backups.backUpNow();
  const reads = [];
  watchStatements(phone, () => void reads.push(books.sites.list().catch(({ name }) => name)));
  await restoreFrom(services, uri);
  assert.deepEqual(new Set(await Promise.all(reads)), new Set(['Refusal']));
});

test('books restored on a phone whose saves fail still open, with the backup’s settings', async () => {
  const { services, phone } = await newBooks();
  const mend = watchStatements(phone, (sql) =>
    sql === 'COMMIT' ? assert.fail('The disk is full') : null,
  );
  await restoreFile(services, FORMAT_1);
  assert.deepEqual(
    [services.store.getState().failure, services.settings.get().hoursPerDay],
    [null, 9],
  );

  await services.settings.set({ hoursPerDay: 10 });
  mend();
  assert.equal((await phone.start()).settings.get().hoursPerDay, 10);
});

test('sound books that would not open come back after a restore over them', async () => {
  const { phone, ...start } = await fullBooks();
  const original = await everything(start.services);
  const mend = watchStatements(phone, () => assert.fail('The database is locked'));
  const services = await phone.start();
  await restoreFile(services, FORMAT_1);
  assert.equal(services.store.getState().justRestored, true);

  mend();
  await services.reopen();
  await services.photos.sweep();
  await restoreFrom(services, (await copiesOn(services, 'setAside'))[0].uri);
  await services.photos.sweep();
  assert.deepEqual(await everything(services), original);
});

test('books that the first release set aside are listed, and restore with their photo', async () => {
  const services = await createPhone().start();
  const { files } = services.device;
  const folder = `${files.documents}/damaged/1773462600000`;
  await files.makeFolder(folder);
  for (const path of ['sahul.db', `photos/${manifest.photos[0]}`])
    await files.write(`${folder}/${path.split('/').at(-1)}`, new Blob([parts[path]]));
  await restoreFrom(services, (await copiesOn(services, 'setAside'))[0].uri);
  const { rows, photos } = await everything(services);
  assert.deepEqual([rows.sites.length, Object.keys(photos)], [2, manifest.photos]);
});

for (const [name, from] of [
  ['will not open', 0],
  ['opens but is rotten inside', 8192],
]) {
  test(`a database that ${name} is restored over, and can be sent with its photos`, async () => {
    const { phone, challanPhoto } = await fullBooks();
    const { sqlite } = phone.device;
    const damaged = overwritten(readFileSync(sqlite.path), 255, from, from + 4096);
    writeFileSync(sqlite.path, damaged);
    const services = await phone.start();
    assert.equal(Boolean(services.store.getState().failure), from === 0);
    await services.backups.sendUnopened();
    assert.deepEqual(unzipSync(await lastSharedBy(phone))['sahul.db'], damaged);

    await restoreFile(services, FORMAT_1);
    await services.photos.sweep();
    assert.equal((await services.store.getState().books.sites.list()).length, 2);
    const [kept] = await copiesOn(services, 'setAside');
    await assert.rejects(services.inspectBackup(kept.uri), { message: FAULTS.damagedDatabase });
    await services.backups.send(kept);
    const sent = unzipSync(await lastSharedBy(phone));
    assert.deepEqual(
      sent['sahul.db'].subarray(from, from + 4096),
      damaged.subarray(from, from + 4096),
    );
    assert.ok(sent[`photos/${challanPhoto}`]);
  });
}

test('unreadable settings leave the lock shut and Restore working', async () => {
  const { phone } = await newBooks();
  for (const stored of ['{"appLock":tr', 'null', '7']) {
    await phone.device.storage.setItem('sahul.settings', stored);
    const services = await phone.start();
    assert.deepEqual(
      [services.lock.store.getState().locked, services.store.getState().failure],
      [true, null],
    );
    await restoreFile(services, FORMAT_1);
    assert.equal((await phone.start()).settings.get().appLock, true);
  }
});

test('settings that failed to be read once are not written over', async () => {
  const { phone, services } = await newBooks();
  const { storage } = phone.device;
  await services.settings.set({ currencySymbol: '$' });
  const { getItem } = storage;
  storage.getItem = async () => assert.fail('The store is busy');
  const { settings } = await phone.start();
  storage.getItem = getItem;
  await settings.set({ hoursPerDay: 9 });
  const { currencySymbol, hoursPerDay, appLock } = (await phone.start()).settings.get();
  assert.deepEqual([currencySymbol, hoursPerDay, appLock], ['$', 9, false]);
});
