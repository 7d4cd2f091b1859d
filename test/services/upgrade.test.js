import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { unzipSync } from 'fflate';
import { bytesOf } from '../../dev/standIns/files.js';
import {
  copiesOn,
  flipBit,
  FORMAT_1,
  FORMAT_1_MANIFEST,
  FORMAT_1_PARTS,
  format1Phone,
  picked,
  restoreFrom,
} from '../support/backups.js';
import { everything } from '../support/books.js';
import { CAUSES, failEachStep } from '../support/faults.js';
import { createPhone } from '../support/phone.js';

const formatIn = (bytes) => bytes[63];
const isUntouched = ({ device }) =>
  readFileSync(device.sqlite.path).equals(FORMAT_1_PARTS['sahul.db']);

/** An upgrade makes new ids, so two of them are compared by their totals and their counts. */
async function outline(services) {
  await services.photos.sweep();
  const { rows, photos } = await everything(services);
  const counts = Object.entries(rows).map(([table, { length }]) => [table, length]);
  return { counts, photos, owed: rows.accounts.map(({ owed }) => owed) };
}

function assertRisesToOne(fractions) {
  assert.deepEqual(
    fractions,
    [...fractions].sort((a, b) => a - b),
  );
  assert.deepEqual([fractions[0], fractions.at(-1), fractions.length > 3], [0, 1, true]);
}

test('an upgrade shows its progress, keeps the photo, and leaves a safety backup in format 1', async () => {
  const phone = await format1Phone();
  const fractions = [];
  const services = await phone.start(phone.device, { onProgress: (done) => fractions.push(done) });
  assertRisesToOne(fractions);
  const upgraded = await outline(services);
  assert.deepEqual(Object.keys(upgraded.photos), FORMAT_1_MANIFEST.photos);

  const [{ uri, reason }] = await copiesOn(services, 'safety');
  const kept = unzipSync(await bytesOf(await phone.device.files.read(uri)));
  assert.deepEqual([reason, formatIn(kept['sahul.db'])], ['upgrade', 1]);
  await restoreFrom(services, uri);
  assert.deepEqual(await outline(services), upgraded);
});

test('a format 1 backup is upgraded, with progress, before anything is replaced', async () => {
  const services = await createPhone().start();
  const fractions = [];
  const { holds } = await services.inspectBackup(await picked(services, FORMAT_1), {
    onProgress: (done) => fractions.push(done),
  });
  assertRisesToOne(fractions);
  assert.deepEqual([holds.sites, holds.marks, holds.photos], [2, 6, 1]);
});

test('with no room for the safety backup, the upgrade waits and says how much it needs', async () => {
  const phone = await format1Phone();
  await phone.leaveFree(1000);
  const services = await phone.start();
  const { name, message } = services.store.getState().failure;
  assert.deepEqual([name, isUntouched(phone)], ['UpgradeError', true]);
  assert.match(message, /needs \d+ kB of free space/);
  phone.capacity = null;
  await services.reopen();
  assert.equal(services.store.getState().failure, null);
});

test('an upgrade that keeps failing takes one safety backup', async () => {
  const phone = await format1Phone();
  const driver = await phone.device.sqlite.open();
  await driver.exec('CREATE TABLE postings (inTheWay)');
  await phone.start();
  const services = await phone.start();
  await services.reopen();
  assert.equal(services.store.getState().failure.name, 'UpgradeError');
  assert.equal((await copiesOn(services, 'safety')).length, 1);
});

test('format 1 books with a damaged index are set aside as they are, and still open', async () => {
  const phone = await format1Phone();
  await flipBit(phone, 'attendance');
  const services = await phone.start();
  assert.deepEqual(await outline(services), await outline(await (await format1Phone()).start()));
  assert.equal((await copiesOn(services, 'setAside'))[0].reason, 'upgrade');
  await services.backups.backUpNow();
});

for (const [cause, killed] of CAUSES) {
  test(`${cause} at any step of an upgrade leaves format 1 byte for byte, or all of format 2`, async () => {
    const upgraded = await outline(await (await format1Phone()).start());
    const phone = await format1Phone();
    let outcomes = '';
    await failEachStep(phone, killed, {
      work: (device) => phone.start(device),
      async check(_, step) {
        await phone.device.sqlite.dropConnections();
        const format = formatIn(readFileSync(phone.device.sqlite.path));
        if (format === 1) assert.ok(isUntouched(phone), step);
        // Every start after a failure begins from the same bytes, so a few of them stand for all.
        if (format === 2 || outcomes.length % 10 === 0)
          assert.deepEqual(await outline(await phone.start()), upgraded, step);
        outcomes += format;
      },
    });
    assert.match(outcomes, /1{20,}2{3,}$/);
  });
}
