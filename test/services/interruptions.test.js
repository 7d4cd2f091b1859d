import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { edit, everything, fullBooks } from '../support/books.js';
import { withFaults } from '../support/faults.js';

/** Fails each step of `work` in turn, from the same phone each time, and checks the app as it reopens. */
async function failEachStep({ phone, services }, killed, work, check) {
  const { sqlite, storage } = phone.device;
  await services.close();
  const saved = {
    database: readFileSync(sqlite.path),
    disk: [...phone.disk],
    settings: await storage.getItem('sahul.settings'),
  };
  const { device, failing } = withFaults(phone.device);
  for (let step = 1; ; step += 1) {
    await sqlite.dropConnections();
    writeFileSync(sqlite.path, saved.database);
    phone.disk.clear();
    for (const [uri, blob] of saved.disk) phone.disk.set(uri, blob);
    await storage.setItem('sahul.settings', saved.settings);

    const running = await phone.start(device);
    const { struck, error } = await failing(step, () => work(running), killed);
    const reopened = await phone.start();
    await reopened.photos.sweep();
    await check(reopened, error, `step ${step}`);
    if (!struck) return step;
  }
}

for (const [cause, killed] of [
  ['a full disk', false],
  ['a killed app', true],
]) {
  test(`${cause} at any step of a backup loses no books and no good backup`, async () => {
    const start = await fullBooks();
    for (let made = 0; made < 7; made += 1) await start.services.backups.backUpNow();
    const original = await everything(start.services);
    const steps = await failEachStep(
      start,
      killed,
      ({ backups }) => backups.backUpNow(),
      async (services, error, step) => {
        assert.deepEqual(await everything(services), original, step);
        const backups = await services.backups.local.list();
        const numbers = backups.map(({ number }) => number).join('');
        assert.match(numbers, error ? /^(7654321|87654321?)$/ : /^8765432$/, step);
        assert.equal((await services.inspectBackup(backups[0].uri)).photos.length, 1, step);
      },
    );
    assert.ok(steps > 20);
  });

  test(`${cause} at any step of a restore leaves the books wholly old or wholly new`, async () => {
    const start = await fullBooks();
    const { services, books, ids } = start;
    await services.backups.backUpNow();
    const [{ uri }] = await services.backups.local.list();
    const restored = await everything(services);
    await edit(books.challans, ids.delivery, {
      total: '999',
      photos: [await services.photos.pick('camera', {})],
    });
    await services.photos.release();
    await services.settings.set({ currencySymbol: '$' });
    const old = await everything(services);

    let outcomes = '';
    await failEachStep(
      start,
      killed,
      async (running) => running.restore(await running.inspectBackup(uri)),
      async (reopened, error, step) => {
        const now = await everything(reopened);
        const isOld = Boolean(error) && isDeepStrictEqual(now, old);
        outcomes += isOld ? 'o' : 'n';
        assert.equal((await reopened.backups.local.list()).length, 1, step);
        if (isOld) return;
        assert.deepEqual(now, restored, step);
        assert.equal((await reopened.backups.local.listSafety()).length, 1, step);
      },
    );
    assert.match(outcomes, /^o{10,}.*n{3,}$/);
  });
}
