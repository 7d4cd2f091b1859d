import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as tick } from 'node:timers/promises';
import { agreed, edit, everything, newBooks } from '../support/books.js';

const photosOf = async (ledger) => Object.keys((await everything(ledger)).photos).sort();

test('a replaced, abandoned or deleted photo leaves no file, and one held by a form stays', async () => {
  const { ledger, books, here } = await newBooks();
  const take = () => ledger.photos.pick('camera', {});
  const id = await books.deliveries.save({
    ...here,
    quantity: '1',
    rate: '1',
    challanPhoto: await take(),
  });
  await ledger.photos.release();
  const [, second] = [await take(), await take()];
  await ledger.photos.sweep();
  assert.equal((await photosOf(ledger)).length, 3);
  await edit(books.deliveries, id, { challanPhoto: second });
  await ledger.photos.release();
  assert.deepEqual(await photosOf(ledger), [second]);
  await agreed(books.stock.remove, { id });
  await ledger.photos.release();
  assert.deepEqual(await photosOf(ledger), []);
});

test('a form comes back once, with its photo, after the app is killed behind the camera', async () => {
  const { ledger, phone } = await newBooks();
  const { camera } = phone.device;
  camera.pending = camera.take;
  camera.take = () => new Promise(() => {});
  ledger.photos.pick('camera', { quantity: '40' });
  await tick();
  const reopened = await phone.start();
  const draft = await reopened.photos.interruptedDraft();
  await reopened.photos.sweep();
  assert.equal(draft.quantity, '40');
  assert.deepEqual(await photosOf(reopened), [draft.challanPhoto]);
  assert.equal(await reopened.photos.interruptedDraft(), null);
});
