// Books whose photos are past the 20 MB that one zip holds.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { unzipSync } from 'fflate';
import { bytesOf } from '../../dev/standIns/files.js';
import { foldersOf } from '../../src/services/folders.js';
import { saveWithConsent } from '../../src/utils/refusal.js';
import {
  addPhotos,
  bytesOnDrive,
  copiesOn,
  lastSharedBy,
  picked,
  reinstall,
  restoreFrom,
  workFor,
} from '../support/backups.js';
import { everything, fullBooks } from '../support/books.js';
import { createPhone } from '../support/phone.js';

const MB = 1e6;

async function withManyPhotos(folderDrive = true) {
  const start = await fullBooks(createPhone({ folderDrive }));
  const names = await addPhotos(start.services, 21, MB);
  await start.services.backups.connectAndCopy();
  return { ...start, names };
}

const removePhotos = async ({ database, services }, names) => {
  await database.write((tx) =>
    tx.run('DELETE FROM photos WHERE name IN (SELECT value FROM json_each(:names))', { names }),
  );
  await services.photos.sweep();
};

const bundlesOn = ({ driveStore }) =>
  [...driveStore].filter(([, { name }]) => /^Sahul-photos-/.test(name));

for (const folderDrive of [false, true]) {
  test(`photos are stored once for all backups, and each restores whole (${folderDrive ? 'folder' : 'fake'} drive)`, async () => {
    const start = await withManyPhotos(folderDrive);
    const { services, phone, names } = start;
    const states = [await everything(services)];
    for (const day of [0, 1, 2]) {
      await addPhotos(services, 3, MB / 4);
      await removePhotos(start, [names[day]]);
      const before = new Set(phone.driveStore.keys());
      await workFor(1, start);
      assert.ok(bytesOnDrive(phone, before) < 5 * MB);
      states.unshift(await everything(services));
    }
    const photoMegabytes = 21 + 9 / 4;
    assert.equal(Math.round((await phone.device.files.bytesUsed()) / MB / photoMegabytes), 2);
    assert.ok(bytesOnDrive(phone) / MB < photoMegabytes + 0.5);
    assert.equal(bundlesOn(phone).length, 3);

    for (const index of [3, 1]) {
      const fresh = await reinstall(phone, { folderDrive });
      await restoreFrom(fresh, { driveId: (await fresh.backups.cloud.list())[index].id });
      assert.deepEqual(await everything(fresh), states[index]);
      await fresh.backups.onOpen();
      assert.ok(bytesOnDrive(phone) / MB < photoMegabytes + 0.5);
      phone.driveStore.delete(fresh.settings.get().driveCopies[0].id);

      await phone.device.files.removeFolder(foldersOf(phone.device.files).photos);
      await restoreFrom(services, (await copiesOn(services))[index].uri);
      assert.deepEqual(await everything(services), states[index]);
    }
  });
}

test('photos leave the phone and the drive with the last backup that names them', async () => {
  const start = await withManyPhotos();
  const { phone, names } = start;
  await removePhotos(start, names);
  await workFor(8, start);
  assert.equal(bundlesOn(phone).length, 2);
  for (let fortnight = 0; fortnight < 13; fortnight += 1) {
    phone.passDays(13);
    await workFor(1, start);
  }
  assert.deepEqual(bundlesOn(phone), []);
  assert.ok((await phone.device.files.bytesUsed()) < MB);
});

test('photos that were deleted from the drive are handed over again', async () => {
  const start = await withManyPhotos();
  start.phone.driveStore.clear();
  await workFor(1, start);
  const fresh = await reinstall(start.phone);
  await restoreFrom(fresh, { driveId: (await fresh.backups.cloud.list())[0].id });
  assert.deepEqual(await everything(fresh), await everything(start.services));
});

test('a sent copy is one zip with its photos, and is cleared the next day', async () => {
  const start = await withManyPhotos();
  const { services, phone } = start;
  await services.backups.sendCopy();
  const fresh = await createPhone().start();
  await restoreFrom(fresh, await picked(fresh, await lastSharedBy(phone)));
  assert.deepEqual(await everything(fresh), await everything(services));
  await workFor(1, start);
  assert.ok((await phone.device.files.bytesUsed()) < 43 * MB);
});

test('a file without its photos says so, and the drive’s bundles can be picked afterwards', async () => {
  const { services, phone } = await withManyPhotos();
  const wanted = await everything(services);
  await phone.leaveFree(10 * MB);
  const asked = [];
  await saveWithConsent(services.backups.sendCopy, ({ title }) => asked.push(title));
  assert.deepEqual(asked, ['Send it without the photos?']);
  const file = await lastSharedBy(phone);
  assert.equal(Object.keys(unzipSync(file)).length, 3);

  const fresh = await createPhone().start();
  const inspected = await fresh.inspectBackup(await picked(fresh, file));
  assert.equal(inspected.missingPhotos, Object.keys(wanted.photos).length);
  await fresh.restore(inspected);
  for (const [, { blob }] of bundlesOn(phone))
    await fresh.inspectBackup(await picked(fresh, await bytesOf(blob)));
  assert.deepEqual(await everything(fresh), wanted);
});
