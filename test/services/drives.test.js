import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createFolderDrive } from '../../src/services/backup/folderDrive.js';
import { createPhone } from '../support/phone.js';

const DRIVE_FOLDER = 'content://drive.example/tree/books';

/** Another app's folder as Android shows it: with ids in place of names. */
function folderDriveOn(phone, overrides) {
  const { files, storage, newId } = phone.device;
  const held = new Map();
  const reaching =
    (work) =>
    async (...args) => {
      if (phone.drive === 'unreachable') throw new Error('Provider not responding');
      return work(...args);
    };
  const folder = {
    keepsGrants: true,
    pick: async () => DRIVE_FOLDER,
    isGranted: async () => phone.drive !== 'refusing',
    list: reaching(() =>
      [...held].map(([id, blob]) => ({
        id,
        name: id,
        size: blob.size,
        at: phone.at.toISOString(),
      })),
    ),
    copyInto: reaching(async (_, uri) => held.set(newId(), await files.read(uri))),
    copyOut: reaching((id, uri) => files.write(uri, held.get(id))),
    remove: reaching((id) => held.delete(id)),
    ...overrides,
  };
  return { held, folder, start: () => createFolderDrive({ folder, files, storage }) };
}

async function backupFile({ device: { files } }, text, replaces = []) {
  const uri = `${files.cache}/${text}.zip`;
  await files.writeText(uri, text);
  return { uri, name: `${text}.zip`, size: text.length, replaces };
}

const DRIVES = {
  'the fake drive': (phone) => phone.device.cloudDrive,
  'the folder drive': (phone) => folderDriveOn(phone).start(),
};

for (const [name, driveOf] of Object.entries(DRIVES)) {
  async function connected() {
    const phone = createPhone();
    const drive = driveOf(phone);
    assert.equal(await drive.connect(), true);
    return { phone, drive, first: await drive.upload(await backupFile(phone, 'first')) };
  }

  describe(name, () => {
    test('has the five methods, and gives back what it was given', async () => {
      const { phone, drive, first } = await connected();
      assert.deepEqual(Object.keys(drive).sort(), [
        'connect',
        'disconnect',
        'download',
        'list',
        'upload',
      ]);
      await drive.disconnect();
      await drive.connect();
      assert.deepEqual(
        (await drive.list()).map(({ id, size, at }) => [id, size, at]),
        [[first, 5, phone.at.toISOString()]],
      );
      for (const time of ['once', 'again'])
        assert.equal(await phone.device.files.readText(await drive.download(first)), 'first', time);
    });

    test('removes only the copies that an upload replaces', async () => {
      const { phone, drive, first } = await connected();
      const second = await drive.upload(await backupFile(phone, 'second'));
      const third = await drive.upload(await backupFile(phone, 'third', [first, 'gone']));
      assert.deepEqual(
        (await drive.list()).map(({ id }) => id),
        [second, third],
      );
    });

    test('tells a network failure from a refusal, and removes nothing for either', async () => {
      const { phone, drive, first } = await connected();
      const file = await backupFile(phone, 'second', [first]);
      for (const [behaviour, kind] of [
        ['unreachable', 'network'],
        ['refusing', 'auth'],
      ]) {
        phone.drive = behaviour;
        for (const call of [() => drive.upload(file), drive.list, () => drive.download(first)])
          await assert.rejects(call, { kind });
      }
      phone.drive = 'working';
      assert.deepEqual(
        (await drive.list()).map(({ id }) => id),
        [first],
      );
    });
  });
}

test('a folder on the phone is never taken for a cloud', async () => {
  const connecting = (uri) =>
    folderDriveOn(createPhone(), { pick: async () => uri })
      .start()
      .connect();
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

test('a short copy is removed, and replaces nothing', async () => {
  const phone = createPhone();
  const { held, folder, start } = folderDriveOn(phone);
  const drive = start();
  await drive.connect();
  const first = await drive.upload(await backupFile(phone, 'first'));
  folder.copyInto = async () => held.set('second.zip', new Blob(['sec']));
  await assert.rejects(drive.upload(await backupFile(phone, 'second', [first])), /not the size/);
  assert.deepEqual([...held.keys()], [first]);
});

test('where grants end with the app, the folder has expired after a restart, not refused', async () => {
  const { start } = folderDriveOn(createPhone(), { keepsGrants: false });
  await start().connect();
  const restarted = start();
  await assert.rejects(restarted.list(), { kind: 'expired' });
  await restarted.connect();
  assert.deepEqual(await restarted.list(), []);
});
