import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  alertsIn,
  changeBooks,
  FORMAT_1,
  format1Phone,
  logOf,
  numbersOn,
  restoreFrom,
  workFor,
} from '../support/backups.js';
import { everything, fullBooks, newBooks } from '../support/books.js';
import { createPhone } from '../support/phone.js';

async function backupFile({ device: { files } }, text, more) {
  const uri = `${files.cache}/${text}.zip`;
  await files.writeText(uri, text.repeat(20));
  return { uri, name: `${text}.zip`, size: 20 * text.length, replaces: [], ...more };
}

const idsOn = async (drive, shelf) => (await drive.list(shelf)).map(({ id }) => id);

async function connected(options) {
  const phone = createPhone(options);
  const drive = phone.device.cloudDrive;
  assert.equal(await drive.connect(), true);
  return { phone, drive, first: await drive.upload(await backupFile(phone, 'first')) };
}

for (const [name, kind] of Object.entries({
  'the fake drive': {},
  'the folder drive': { folderDrive: true },
})) {
  describe(name, () => {
    test('has the five methods, and gives back what it was given', async () => {
      const { phone, drive, first } = await connected(kind);
      const { files } = phone.device;
      assert.equal(String(Object.keys(drive).sort()), 'connect,disconnect,download,list,upload');
      await drive.disconnect();
      await drive.connect();
      assert.deepEqual(
        (await drive.list()).map(({ id, size, at }) => [id, size, at]),
        [[first, 100, phone.at.toISOString()]],
      );
      await drive.download(first, `${files.cache}/back`);
      assert.equal(await files.readText(`${files.cache}/back`), 'first'.repeat(20));
      await assert.rejects(drive.download('gone', `${files.cache}/gone`), { kind: 'network' });
    });

    test('removes only the copies that an upload replaces', async () => {
      const { phone, drive, first } = await connected(kind);
      const second = await drive.upload(await backupFile(phone, 'second'));
      const third = await drive.upload(
        await backupFile(phone, 'third', { replaces: [first, 'gone'] }),
      );
      assert.deepEqual(await idsOn(drive), [second, third]);
    });

    test('keeps photos apart from backups, where another install finds them', async () => {
      const { phone, drive, first } = await connected(kind);
      const bundle = await drive.upload(await backupFile(phone, 'bundle', { shelf: 'photos' }));
      const other = createPhone({ ...kind, driveStore: phone.driveStore }).device.cloudDrive;
      await other.connect();
      assert.deepEqual([await idsOn(other), await idsOn(other, 'photos')], [[first], [bundle]]);
    });

    test('tells a network failure from a refusal, and removes nothing for either', async () => {
      const { phone, drive, first } = await connected(kind);
      const file = await backupFile(phone, 'second', { replaces: [first] });
      for (const [behaviour, failure] of Object.entries({
        unreachable: 'network',
        refusing: 'auth',
      })) {
        phone.drive = behaviour;
        for (const call of [() => drive.upload(file), drive.list, () => drive.download(first)])
          await assert.rejects(call, { kind: failure });
      }
      phone.drive = 'working';
      assert.deepEqual(await idsOn(drive), [first]);
    });

    test('offline waits, unreachable is retried, and a refusal is remembered after a restart', async () => {
      const start = await newBooks(createPhone(kind));
      const { services, phone } = start;
      await services.backups.cloud.connect();
      for (const change of [{ online: false }, { online: true, drive: 'unreachable' }]) {
        Object.assign(phone, change);
        await services.backups.onOpen();
      }
      assert.deepEqual(await alertsIn(services), ['driveFailed']);
      phone.drive = 'working';
      await services.backups.onOpen();
      assert.deepEqual(await logOf(services), ['local ok', 'cloud failed', 'cloud ok']);

      phone.drive = 'refusing';
      await workFor(1, start);
      const restarted = await phone.start();
      assert.equal(restarted.settings.get().cloudConnected, false);
      assert.deepEqual(await alertsIn(restarted), ['driveRefused']);
      phone.drive = 'working';
      await restarted.backups.cloud.connect();
      assert.deepEqual(await alertsIn(restarted), []);
    });

    test('a morning’s copy handed over at night keeps its time, or gives way to a fresh one', async () => {
      const { services, phone } = await fullBooks(createPhone(kind));
      const { backups, settings } = services;
      await backups.cloud.connect();
      for (const changesAtNoon of [false, true]) {
        const morning = phone.passDays(1);
        await changeBooks(services);
        phone.online = false;
        await backups.onOpen();
        if (changesAtNoon) await changeBooks(services);
        const evening = phone.passDays(3 / 24);
        phone.online = true;
        await backups.onOpen();
        const shown = [settings.get().lastCloudBackupAt, (await backups.cloud.list())[0].at];
        assert.deepEqual(shown, Array(2).fill((changesAtNoon ? evening : morning).toISOString()));
      }

      const fresh = await createPhone({ ...kind, driveStore: phone.driveStore }).start();
      await fresh.backups.cloud.connect();
      await restoreFrom(fresh, { driveId: (await fresh.backups.cloud.list())[0].id });
      assert.deepEqual(await everything(fresh), await everything(services));
    });

    test('the first release’s copies still list and restore, and are cut in their turn', async () => {
      const phone = await format1Phone(kind);
      const { files, storage, cloudDrive } = phone.device;
      await cloudDrive.connect();
      await files.makeFolder(`${files.documents}/backups`);
      const stored = { appLock: false, cloudConnected: true, driveCopies: [] };
      for (const number of [1, 2, 3]) {
        const file = `Sahul-2026-03-${phone.passDays(1).getDate()}-100000-${number}.zip`;
        const uri = `${files.documents}/backups/${file}`;
        await files.write(uri, new Blob([FORMAT_1]));
        stored.lastUploaded = file;
        stored.driveCopies.unshift(
          await cloudDrive.upload({ uri, name: file, size: FORMAT_1.length, replaces: [] }),
        );
      }
      await storage.setItem('sahul.settings', JSON.stringify(stored));

      const services = await phone.start();
      await workFor(6, { phone, services });
      const listed = (await services.backups.cloud.list()).map(({ id }) => id);
      assert.deepEqual(await numbersOn(services), [9, 8, 7, 6, 5, 4, 3, 1]);
      assert.deepEqual(listed.slice(6), [stored.driveCopies[0], stored.driveCopies[2]]);
      for (const source of [
        { driveId: listed[7] },
        `${files.documents}/backups/${stored.lastUploaded}`,
      ]) {
        await changeBooks(services);
        await restoreFrom(services, source);
        assert.equal((await everything(services)).rows.suppliers.length, 2);
      }
    });
  });
}

describe('a drive app’s folder', () => {
  const kind = { folderDrive: true };

  test('is never a folder on the phone', async () => {
    const { driveFolder, device } = createPhone(kind);
    function connecting(uri) {
      driveFolder.pick = async () => uri;
      return device.cloudDrive.connect();
    }
    const onPhone = [
      'content://com.android.externalstorage.documents/tree/primary%3ADocuments',
      'content://com.android.providers.downloads.documents/tree/downloads',
      'file:///private/var/mobile/Containers/Shared/AppGroup/1/File%20Provider%20Storage/Books/',
    ];
    for (const uri of onPhone) await assert.rejects(connecting(uri), /on this phone/);
    assert.equal(
      await connecting('file:///private/var/mobile/Library/Mobile%20Documents/drive/Books/'),
      true,
    );
    assert.equal(await connecting(null), false);
  });

  test('that says it is missing or empty, and gives sizes late, still gets every copy', async () => {
    const start = await newBooks(createPhone(kind));
    await start.services.backups.cloud.connect();
    start.phone.drive = 'patchy';
    await workFor(10, start);
    assert.deepEqual(await logOf(start.services), Array(10).fill(['local ok', 'cloud ok']).flat());
    assert.equal(start.phone.driveStore.size, 8);
  });

  test('that hides our copies for a day does not make them someone else’s', async () => {
    const start = await newBooks(createPhone(kind));
    const { driveFolder, driveStore } = start.phone;
    await start.services.backups.cloud.connect();
    await workFor(5, start);
    const [{ list }, hidden] = [driveFolder, [...driveStore.keys()]];
    driveFolder.list = async (uri) => (await list(uri)).filter(({ id }) => !hidden.includes(id));
    await workFor(1, start);
    driveFolder.list = list;
    await workFor(6, start);
    assert.equal(driveStore.size, 8);
  });

  test('loses a short copy, which replaces nothing, and keeps a stranger’s new file', async () => {
    const { phone, drive, first } = await connected(kind);
    const file = await backupFile(phone, 'second', { replaces: [first] });
    for (const text of ['second'.repeat(15), 'a letter']) {
      phone.driveFolder.copyInto = async () =>
        phone.driveStore.set(text, { name: 'new.zip', blob: new Blob([text]) });
      await assert.rejects(drive.upload(file), /did not arrive whole/);
    }
    assert.deepEqual([...phone.driveStore.keys()], [first, 'a letter']);
  });

  test('has expired after a restart where grants end with the app, not refused', async () => {
    const { driveFolder, device } = createPhone(kind);
    driveFolder.keepsGrants = false;
    await device.storage.setItem('sahul.driveFolder', await driveFolder.pick());
    await assert.rejects(device.cloudDrive.list(), { kind: 'expired' });
    await device.cloudDrive.connect();
    assert.deepEqual(await device.cloudDrive.list(), []);
  });
});
