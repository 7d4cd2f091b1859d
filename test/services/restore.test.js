import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { bytesOf } from '../../dev/standIns/files.js';
import { FAULTS } from '../../src/services/backup/unpack.js';
import { foldersOf } from '../../src/services/folders.js';
import { everything, fullBooks } from '../support/books.js';
import { createPhone } from '../support/phone.js';

const FORMAT_1 = readFileSync(new URL('../fixtures/format-1.zip', import.meta.url));
const parts = unzipSync(FORMAT_1);
const manifest = JSON.parse(strFromU8(parts['manifest.json']));

const altered = (changes) =>
  zipSync(
    Object.fromEntries(Object.entries({ ...parts, ...changes }).filter(([, bytes]) => bytes)),
    { level: 0 },
  );
const withManifest = (changes) =>
  altered({ 'manifest.json': strToU8(JSON.stringify({ ...manifest, ...changes })) });
const overwritten = (bytes, value, from, to) => Uint8Array.from(bytes).fill(value, from, to);

async function restoreFrom(services, bytes) {
  const { files } = services.device;
  await files.write(`${files.cache}/picked`, new Blob([bytes]));
  await services.restore(await services.inspectBackup(`${files.cache}/picked`));
}

const schemaOf = ({ store }) =>
  store
    .getState()
    .database.read((tx) => tx.all('SELECT name, sql FROM sqlite_schema ORDER BY name'));

test('a format 1 backup restores to its known figures, in the schema of a fresh install', async () => {
  const services = await createPhone().start();
  const freshSchema = await schemaOf(services);
  await restoreFrom(services, FORMAT_1);
  assert.deepEqual(await schemaOf(services), freshSchema);

  const { books } = services.store.getState();
  const { photos, settings } = await everything(services);
  const siteId = settings.activeSiteId;
  const { workforce, material, other } = await books.dashboard.figures({ siteId });
  assert.deepEqual([workforce, material, other], [369333, 4734000, 975050]);
  const { workers, suppliers, stock } = await books.sites.unfinished({ id: siteId });
  assert.deepEqual(
    [workers, suppliers],
    [
      { toPay: 90000, advances: 50667 },
      { toPay: 5619000, advances: 0 },
    ],
  );
  assert.deepEqual(
    stock.map(({ onHand, loss }) => [onHand, loss]),
    [
      [34000, 342000],
      [300000, 0],
    ],
  );
  assert.deepEqual(
    [Object.keys(photos), settings.currencySymbol, settings.hoursPerDay],
    [[manifest.photos[0]], 'Rs', 9],
  );
});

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
  'an archive larger than the free space': [
    FORMAT_1,
    /needs \d+ kB of free space, and the phone has 100 kB/,
    100_000,
  ],
};

for (const [name, [bytes, message, freeSpace]] of Object.entries(BAD_FILES)) {
  test(`${name} gets its own message and changes nothing`, async () => {
    const { services, phone } = await fullBooks();
    phone.freeSpace = freeSpace ?? phone.freeSpace;
    const before = await everything(services);
    await assert.rejects(restoreFrom(services, bytes), { name: 'Refusal', message });
    assert.deepEqual(await everything(services), before);
  });
}

for (const [name, from] of [
  ['will not open', 0],
  ['opens but is rotten inside', 8192],
]) {
  test(`a database that ${name} is restored over, and kept with its photos`, async () => {
    const { phone, challanPhoto } = await fullBooks();
    const { sqlite, files } = phone.device;
    const damaged = overwritten(readFileSync(sqlite.path), 255, from, from + 4096);
    writeFileSync(sqlite.path, damaged);
    const services = await phone.start();
    assert.equal(Boolean(services.store.getState().failure), from === 0);
    await restoreFrom(services, FORMAT_1);
    assert.equal((await services.store.getState().books.sites.list()).length, 2);
    const shelf = `${foldersOf(files).damaged}/${phone.at.getTime()}`;
    assert.deepEqual(await files.list(shelf), [challanPhoto, 'sahul.db']);
    assert.deepEqual(await bytesOf(await files.read(`${shelf}/sahul.db`)), damaged);
  });
}
