import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMemoryStorage } from '../../dev/node/storage.js';
import { createLock } from '../../src/services/lock.js';
import { openSettings } from '../../src/services/settings.js';

async function phoneWithLock(appLock) {
  const settings = await openSettings(createMemoryStorage());
  await settings.set({ appLock });
  const phone = {
    seconds: 1000,
    hasPasscode: async () => true,
    authenticate: async () => 'passed',
  };
  const lock = createLock({ lock: phone, now: () => new Date(phone.seconds * 1000) }, settings);
  function awayFor(seconds, state = 'background') {
    lock.appStateChanged(state);
    phone.seconds += seconds;
    lock.appStateChanged('active');
  }
  return { phone, lock, settings, awayFor, isLocked: () => lock.store.getState().locked };
}

const broken = () => Promise.reject(new Error('No sensor'));

test('a failed, cancelled, locked-out or broken attempt stays locked', async () => {
  const { phone, lock, isLocked } = await phoneWithLock(true);
  phone.hasPasscode = broken;
  for (const answer of ['failed', 'cancelled', 'lockedOut', 'broken', 'passed']) {
    phone.authenticate = answer === 'broken' ? broken : async () => answer;
    await lock.unlock();
    assert.equal(isLocked(), answer !== 'passed', answer);
  }
});

test('it locks after a minute away or a clock set back, and not for less or for Face ID', async () => {
  const { lock, awayFor, isLocked } = await phoneWithLock(true);
  for (const [seconds, state, locks] of [
    [59, 'background', false],
    [600, 'inactive', false],
    [60, 'background', true],
    [-5, 'background', true],
  ]) {
    await lock.unlock();
    awayFor(seconds, state);
    assert.equal(isLocked(), locks, `${seconds} s ${state}`);
  }
});

test('a slow PIN screen does not lock the app again', async () => {
  const { phone, lock, isLocked } = await phoneWithLock(true);
  phone.authenticate = async () => {
    lock.appStateChanged('background');
    phone.seconds += 90;
    return 'passed';
  };
  await lock.unlock();
  lock.appStateChanged('active');
  assert.equal(isLocked(), false);
});

test('turning it on or off needs an unlock, and on needs a passcode', async () => {
  for (const appLock of [true, false]) {
    const { phone, lock, settings } = await phoneWithLock(appLock);
    phone.authenticate = async () => 'cancelled';
    await assert.rejects(lock.setEnabled(!appLock), /still/);
    assert.equal(settings.get().appLock, appLock);
    phone.hasPasscode = async () => false;
    await assert.rejects(lock.setEnabled(true), /no passcode/);
  }
});

test('with the phone’s passcode removed, the app opens and says that the lock is off', async () => {
  const { phone, lock, settings, isLocked } = await phoneWithLock(true);
  phone.hasPasscode = async () => false;
  await lock.unlock();
  assert.deepEqual(
    [isLocked(), lock.store.getState().turnedOff, settings.get().appLock],
    [false, true, false],
  );
});
