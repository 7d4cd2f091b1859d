import assert from 'node:assert/strict';
import { test } from 'node:test';
import { roomToPack } from '../../src/services/backup/pack.js';
import { foldersOf } from '../../src/services/folders.js';
import { sumOf } from '../../src/utils/numbers.js';
import { saveWithConsent } from '../../src/utils/refusal.js';
import {
  alertsIn,
  changeBooks,
  copiesOn,
  flipBit,
  logOf,
  numbersOn,
  restoreFrom,
  workFor,
} from '../support/backups.js';
import { everything, fullBooks, newBooks } from '../support/books.js';
import { createPhone } from '../support/phone.js';

const roomNeededBy = ({ device, store }) => roomToPack(device, store.getState().database);

test('opening backs up once a day, and only books that have changed', async () => {
  const { services, phone } = await newBooks();
  const { backups } = services;
  await backups.cloud.connect();
  await Promise.all([backups.onOpen(), backups.onOpen()]);
  await changeBooks(services);
  await backups.onOpen();
  assert.deepEqual(await numbersOn(services), [1]);

  for (const day of [1, 2, 3]) {
    phone.passDays(1);
    const reopened = await phone.start();
    await reopened.backups.onOpen();
    assert.deepEqual(await logOf(reopened), Array(2).fill(['local ok', 'cloud ok']).flat(), day);
  }
});

test('empty books are neither backed up nor uploaded', async () => {
  const phone = createPhone();
  const services = await phone.start();
  await services.backups.cloud.connect();
  await services.backups.onOpen();
  assert.deepEqual([await copiesOn(services), phone.driveStore.size], [[], 0]);
});

test('seven taps on “Back up now” erase no earlier day, here or on the drive', async () => {
  const start = await newBooks();
  const { services, phone } = start;
  const theirs = { name: 'Sahul-2025-01-01-090000-1.zip', at: '2025-01-01', blob: new Blob(['x']) };
  phone.driveStore.set('theirs', theirs);
  await services.backups.cloud.connect();
  await workFor(9, start);
  for (let tap = 0; tap < 8; tap += 1) {
    await services.backups.backUpNow();
    await services.backups.cloud.uploadLatest();
  }
  assert.deepEqual(await numbersOn(services), [17, 16, 15, 14, 13, 12, 11, 9, 8, 7, 6, 5, 4, 3, 1]);
  const namesOf = (copies) => copies.map(({ name }) => name).sort();
  assert.deepEqual(
    namesOf([...phone.driveStore.values()]),
    namesOf([theirs, ...(await copiesOn(services))]),
  );
});

test('a flipped bit stops the backups, says so, and costs none of the good ones', async () => {
  const { phone, ...start } = await newBooks();
  await workFor(7, { phone, ...start });
  const sound = await everything(start.services);
  await flipBit(phone, 'workerRates');
  const services = await phone.start();
  await workFor(4, { phone, services });
  await phone.leaveFree((await roomNeededBy(services)) - 1);
  await workFor(4, { phone, services });
  await assert.rejects(services.backups.backUpNow(), /damaged/);
  assert.deepEqual(await numbersOn(services), [7, 6, 5, 4, 3, 2, 1]);
  assert.equal((await alertsIn(services))[0], 'damaged');

  phone.capacity = null;
  await restoreFrom(services, (await copiesOn(services))[0].uri);
  assert.deepEqual(await everything(services), sound);
  assert.deepEqual(await alertsIn(services), ['overdue']);
});

test('a zip that comes out wrong never gets a backup’s name', async () => {
  const { services, phone } = await fullBooks();
  const { zip, files } = phone.device;
  const { pack } = zip;
  zip.pack = async (folder, target) => {
    await pack(folder, target);
    const blob = await files.read(target);
    await files.write(target, new Blob([blob.slice(0, 500), 'wrong', blob.slice(505)]));
  };
  await assert.rejects(services.backups.backUpNow(), /zip is damaged/);
  assert.deepEqual([await copiesOn(services), await alertsIn(services)], [[], ['failed']]);
});

test('a photo that has gone missing is reported, by the backup and by its restore', async () => {
  const { services, phone, challanPhoto } = await fullBooks();
  const { files } = phone.device;
  await files.remove(`${foldersOf(files).photos}/${challanPhoto}`);
  const { uri } = await services.backups.backUpNow();
  assert.deepEqual(await alertsIn(services), ['photosMissing']);
  assert.equal((await copiesOn(services))[0].missingPhotos, 1);
  assert.equal((await services.inspectBackup(uri)).missingPhotos, 1);
});

test('books are overdue after a week with changes that are nowhere else', async () => {
  const { services, phone } = await newBooks();
  phone.passDays(6);
  assert.deepEqual(await alertsIn(services), []);
  phone.passDays(1);
  await services.backups.sendCopy();
  assert.deepEqual(await alertsIn(services), ['overdue']);
  await services.backups.confirmSent();
  phone.passDays(30);
  assert.deepEqual(await alertsIn(services), []);
  await changeBooks(services);
  assert.deepEqual(await alertsIn(services), ['overdue']);
});

test('a clock set ahead removes no safety backup, and does not silence the warning', async () => {
  const start = await newBooks();
  const { services, phone } = start;
  const { uri } = await services.backups.backUpNow();
  for (let times = 0; times < 5; times += 1) await restoreFrom(services, uri);
  phone.passDays(400);
  await workFor(1, start);
  await services.backups.sendCopy();
  await services.backups.confirmSent();
  phone.passDays(-401);
  await workFor(7, start);
  assert.deepEqual(await numbersOn(services, 'safety'), [5, 4, 3, 2, 1]);
  assert.deepEqual(await alertsIn(services), ['overdue']);
});

test('safety backups go after 30 days, but for the latest three', async () => {
  const { services, phone } = await newBooks();
  const { uri } = await services.backups.backUpNow();
  for (let times = 0; times < 4; times += 1) await restoreFrom(services, uri);
  for (let day = 0; day <= 31; day += 1) {
    phone.passDays(1);
    await services.backups.onOpen();
    assert.equal((await copiesOn(services, 'safety')).length, day < 30 ? 4 : 3, `day ${day}`);
  }
});

test('a deleted site comes back from its safety backup, and stays if that backup fails', async () => {
  const { services, phone, siteId, challanPhoto } = await fullBooks();
  const original = await everything(services);
  await phone.leaveFree(0);
  await assert.rejects(services.deleteSite(siteId), /safety backup failed.*free space/);
  assert.deepEqual(await everything(services), original);

  phone.capacity = null;
  await services.deleteSite(siteId);
  const { rows, photos } = await everything(services);
  assert.deepEqual([rows.sites.length, photos[challanPhoto]], [1, undefined]);
  const [{ uri, reason, siteName }] = await copiesOn(services, 'safety');
  assert.deepEqual([reason, siteName], ['deleteSite', 'Neem Villa']);
  await restoreFrom(services, uri);
  assert.deepEqual(await everything(services), original);
});

/** A week of backups on a phone that is one byte short of room for another. */
async function nearlyFull() {
  const start = await newBooks();
  await workFor(7, start);
  await start.phone.leaveFree((await roomNeededBy(start.services)) - 1);
  return start;
}

test('on a nearly full phone, old backups make room for a backup or a site’s deletion', async () => {
  const { services, siteId } = await nearlyFull();
  await services.backups.sendCopy();
  assert.deepEqual(await numbersOn(services), [8, 7, 6, 5, 4, 3, 2]);
  assert.deepEqual(await alertsIn(services), ['overdue', 'nearlyFull']);
  await services.deleteSite(siteId);
  assert.deepEqual(await numbersOn(services, 'safety'), [1]);
  assert.deepEqual((await numbersOn(services)).slice(0, 4), [8, 7, 6, 5]);
});

test('on a nearly full phone, a restore asks before it makes room, and spares its own backup', async () => {
  const { services, phone } = await nearlyFull();
  const copies = await copiesOn(services);
  const unpacked = sumOf(await phone.device.zip.list(copies.at(-1).uri), 'size');
  await phone.leaveFree(2 * unpacked - 3000);
  const offered = [];
  const inspect = (answer) =>
    services.inspectBackup(copies.at(-1).uri, {
      agreeToRoom: (going) => offered.push(going.map(({ number }) => number)) && answer,
    });
  await assert.rejects(inspect(false), /needs \d+ kB of free space/);
  assert.equal((await copiesOn(services)).length, 7);
  await inspect(true);
  assert.deepEqual(
    [offered, await numbersOn(services)],
    [
      [[2], [2]],
      [7, 6, 5, 4, 3, 1],
    ],
  );
});

test('on a full phone, nothing goes in vain, the backup waits, and an earlier copy can be sent', async () => {
  const start = await nearlyFull();
  const { services, phone } = start;
  await phone.leaveFree(0);
  await workFor(1, start);
  for (const hours of [1, 1, 1]) {
    phone.passDays(hours / 24);
    await services.backups.onOpen();
  }
  assert.deepEqual((await logOf(services)).slice(7), ['local failed']);
  const copies = await copiesOn(services);
  assert.equal(copies.length, 7);

  const asked = [];
  await saveWithConsent(services.backups.sendCopy, ({ title }) => asked.push(title));
  await services.backups.confirmSent();
  assert.deepEqual([asked, phone.shared], [['Send an earlier backup?'], [copies[0].uri]]);
  assert.equal(services.settings.get().lastSentAt, copies[0].at);
  await services.backups.local.remove(copies[1]);

  phone.capacity = null;
  phone.passDays(4 / 24);
  await services.backups.onOpen();
  assert.deepEqual(
    [await numbersOn(services), await alertsIn(services)],
    [[8, 7, 5, 4, 3, 2, 1], []],
  );
});
