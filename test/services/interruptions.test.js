import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addPhotos, copiesOn, numbersOn, restoreFrom } from '../support/backups.js';
import { everything, fullBooks } from '../support/books.js';
import { CAUSES, failEachStep } from '../support/faults.js';

async function reopen(phone) {
  const services = await phone.start();
  await services.photos.sweep();
  return services;
}

for (const [cause, killed] of CAUSES) {
  test(`${cause} at any step of a backup loses no books and no good backup`, async () => {
    const start = await fullBooks();
    for (let made = 0; made < 8; made += 1) await start.services.backups.backUpNow();
    const original = await everything(start.services);
    const steps = await failEachStep(start.phone, killed, {
      prepare: (device) => start.phone.start(device),
      work: ({ backups }) => backups.backUpNow(),
      async check(error, step) {
        const services = await reopen(start.phone);
        assert.deepEqual(await everything(services), original, step);
        const numbers = (await numbersOn(services)).join('');
        assert.match(numbers, error ? /^9?87654321$/ : /^98765432?1$/, step);
        const { photos, missingPhotos } = await services.inspectBackup(
          (await copiesOn(services))[0].uri,
        );
        assert.deepEqual(
          [photos.length, missingPhotos],
          [Object.keys(original.photos).length, 0],
          step,
        );
      },
    });
    assert.ok(steps > 20);
  });

  test(`${cause} at any step of a restore leaves the books wholly old or wholly new`, async () => {
    const start = await fullBooks();
    const { services, phone } = start;
    const { uri } = await services.backups.backUpNow();
    const restored = await everything(services);
    await start.database.write((tx) => tx.run('DELETE FROM photos'));
    await addPhotos(services, 1, 100);
    await services.photos.sweep();
    await services.settings.set({ currencySymbol: '$' });
    const old = await everything(services);

    let outcomes = '';
    await failEachStep(phone, killed, {
      prepare: (device) => phone.start(device),
      work: (running) => restoreFrom(running, uri),
      // The user is told that it failed exactly when the books are the old ones.
      async check(error, step) {
        const reopened = await reopen(phone);
        assert.deepEqual(await everything(reopened), error ? old : restored, step);
        assert.deepEqual(await numbersOn(reopened), [1], step);
        if (!error) assert.deepEqual(await numbersOn(reopened, 'safety'), [1], step);
        outcomes += error ? 'o' : 'n';
      },
    });
    assert.match(outcomes, /^o{10,}.*n{3,}$/);
  });
}
