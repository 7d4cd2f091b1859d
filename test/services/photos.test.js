import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as tick } from 'node:timers/promises';
import { agreed, edit, everything, newBooks } from '../support/books.js';

const photosOf = async (services) => Object.keys((await everything(services)).photos).sort();

test('a replaced, abandoned or deleted photo leaves no file, and one held by a form stays', async () => {
  const { services, books, here } = await newBooks();
  const take = () => services.photos.pick('camera', { key: 'form' });
  const id = await books.challans.save({
    ...here,
    lines: [{ materialId: here.materialId, quantity: '1', rate: '1' }],
    photos: [await take()],
  });
  await services.photos.release('form');
  const [, second] = [await take(), await take()];
  await services.photos.sweep();
  assert.equal((await photosOf(services)).length, 3);
  await edit(books.challans, id, { photos: [second] });
  await services.photos.release('form');
  assert.deepEqual(await photosOf(services), [second]);
  services.photos.hold('form', [second]);
  await agreed(books.challans.remove, { id });
  await services.photos.release('form');
  assert.deepEqual(await photosOf(services), []);
});

test('a form comes back once, with its photo, after the app is killed behind the camera', async () => {
  const { services, phone } = await newBooks();
  const { camera } = phone.device;
  camera.pending = camera.take;
  camera.take = () => new Promise(() => {});
  services.photos.pick('camera', { key: 'form', values: { quantity: '40' } });
  await tick();
  const reopened = await phone.start();
  const draft = await reopened.photos.interruptedDraft();
  await reopened.photos.sweep();
  assert.equal(draft.values.quantity, '40');
  assert.deepEqual(await photosOf(reopened), draft.values.photos);
  assert.equal(await reopened.photos.interruptedDraft(), null);
});

test('a form that closes leaves the photos of another open form', async () => {
  const { services } = await newBooks();
  const kept = await services.photos.pick('camera', { key: 'challan' });
  await services.photos.pick('camera', { key: 'payment' });
  await services.photos.release('payment');
  assert.deepEqual(await photosOf(services), [kept]);
});

test('a stuck picker that no reload can clear gives the form back, and says what to do', async () => {
  const { services, phone } = await newBooks();
  const { camera } = phone.device;
  camera.take = () => new Promise(() => {});
  services.photos.pick('camera', { key: 'form', values: { lines: [{ quantity: '40' }] } });
  await tick();
  camera.isWaiting = () => true;
  phone.device.reload = () => Promise.reject(new Error('No activity'));
  const { photos } = await phone.start();
  const draft = await photos.interruptedDraft();
  assert.deepEqual(draft.values, { lines: [{ quantity: '40' }], photos: [] });
  await assert.rejects(photos.pick('camera', draft), /closed and opened again/);
});
