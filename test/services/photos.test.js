import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as tick } from 'node:timers/promises';
import { agreed, edit, everything, newBooks } from '../support/books.js';

const photosOf = async (services) => Object.keys((await everything(services)).photos).sort();

test('a replaced, abandoned or deleted photo leaves no file, and one held by a form stays', async () => {
  const { services, books, here } = await newBooks();
  const take = () => services.photos.pick('camera', {});
  const id = await books.challans.save({
    ...here,
    lines: [{ materialId: here.materialId, quantity: '1', rate: '1' }],
    photos: [await take()],
  });
  await services.photos.release();
  const [, second] = [await take(), await take()];
  await services.photos.sweep();
  assert.equal((await photosOf(services)).length, 3);
  await edit(books.challans, id, { photos: [second] });
  await services.photos.release();
  assert.deepEqual(await photosOf(services), [second]);
  await agreed(books.challans.remove, { id });
  await services.photos.release();
  assert.deepEqual(await photosOf(services), []);
});

test('a form comes back once, with its photo, after the app is killed behind the camera', async () => {
  const { services, phone } = await newBooks();
  const { camera } = phone.device;
  camera.pending = camera.take;
  camera.take = () => new Promise(() => {});
  services.photos.pick('camera', { quantity: '40' });
  await tick();
  const reopened = await phone.start();
  const draft = await reopened.photos.interruptedDraft();
  await reopened.photos.sweep();
  assert.equal(draft.quantity, '40');
  assert.deepEqual(await photosOf(reopened), draft.photos);
  assert.equal(await reopened.photos.interruptedDraft(), null);
});
