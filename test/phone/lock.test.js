import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { openSettings } from '../../src/services/settings.js';
import { device, press, restart, see, settled, start } from './entry.js';
import { moveApp } from './mocks/appState.js';
import { answerPrompt, phoneLock } from './mocks/lock.js';

beforeEach(async () => {
  Object.assign(phoneLock, { prompt: null, isSecure: false, hasActivity: true });
  moveApp('active');
  await (await openSettings(device.storage)).set({ appLock: true });
});

async function passThePrompt() {
  expect(screen.queryByText('Create your first site')).toBeNull();
  await settled(answerPrompt);
  see('Create your first site');
}

test('started in the background, it asks once the app is in front', async () => {
  moveApp('background');
  await start();
  expect(phoneLock.prompt).toBeNull();
  await settled(() => moveApp('active'));
  await passThePrompt();
});

test('Unlock works after a prompt that never appeared', async () => {
  await start();
  phoneLock.prompt.isShown = false;
  await press('button', 'Unlock');
  expect(screen.queryByText('The unlock was cancelled.')).toBeNull();
  await passThePrompt();
});

test('backing out of the PIN screen does not bring it up again', async () => {
  await start();
  await settled(() => moveApp('background'));
  await settled(() => answerPrompt('user_cancel'));
  await settled(() => moveApp('active'));
  see('The unlock was cancelled.');
  expect(phoneLock.prompt).toBeNull();
});

test('a recreated activity is hidden in Android’s recent apps, and can be unlocked', async () => {
  const needsFlag = Platform.OS === 'android';
  await start();
  expect(phoneLock.isSecure).toBe(needsFlag);
  await restart(() => {
    phoneLock.prompt.isShown = false;
    phoneLock.isSecure = false;
  });
  expect(phoneLock.isSecure).toBe(needsFlag);
  await passThePrompt();
});

test('a cover that found no activity is put up when the app returns', async () => {
  phoneLock.hasActivity = false;
  await start();
  await settled(() => moveApp('background'));
  phoneLock.hasActivity = true;
  await settled(() => moveApp('active'));
  expect(phoneLock.isSecure).toBe(Platform.OS === 'android');
});
