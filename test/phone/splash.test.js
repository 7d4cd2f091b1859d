import { screen } from '@testing-library/react-native';
import { hide } from 'expo-splash-screen';
import { openDatabaseAsync } from 'expo-sqlite';
import { openSettings } from '../../src/services/settings.js';
import { device, start } from './entry.js';

beforeEach(() => device.storage.clear());

/** Starts the app, and says whether some words were drawn when the splash first hid. */
async function splashHidesOver(words) {
  const drawn = [];
  hide.mockImplementation(() => drawn.push(screen.queryAllByText(words).length > 0));
  await start();
  return drawn[0];
}

test('the splash stays until the first screen is drawn', async () => {
  expect(await splashHidesOver('Create your first site')).toBe(true);
});

test('it hides for the lock', async () => {
  await (await openSettings(device.storage)).set({ appLock: true });
  expect(await splashHidesOver('Sahul is locked.')).toBe(true);
});

test('it hides for books that cannot be opened', async () => {
  openDatabaseAsync.mockRejectedValueOnce(new Error('file is not a database'));
  expect(await splashHidesOver(/could not be opened/)).toBe(true);
});

test('it hides for a crash', async () => {
  const clock = jest.spyOn(device, 'now').mockImplementation(() => {
    throw new Error('No clock');
  });
  console.error.mockImplementation(() => {});
  expect(await splashHidesOver('Something went wrong')).toBe(true);
  // React reports the error that the crash screen caught.
  console.error.mockClear();
  clock.mockRestore();
});
