// Backups through the phone's entry: its own adapters, over libraries that fail as the real ones do.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';
import { scratchFile } from '../../dev/node/sqlite.js';
import { device, press, see, settled, start, type } from './entry.js';
import { moveApp } from './mocks/appState.js';
import { disk, driveApp, driveFolderUri } from './mocks/files.js';
import { liveBooks } from './mocks/sqlite.js';

const drive = new Directory(driveFolderUri());
const copiesOnDrive = () => drive.info().files.length;
const gone = (words) => expect(screen.queryByText(words, { exact: false })).toBeNull();

/** Long enough for the day's upkeep, and for every pause before the drive is asked again. */
const upkeep = (action) =>
  settled(action).then(() => act(() => jest.advanceTimersByTimeAsync(20_000)));

async function wipe() {
  await AsyncStorage.clear();
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
  liveBooks.path = scratchFile();
}

function setOnline(isConnected) {
  getNetworkStateAsync.mockResolvedValue({ isConnected });
  addNetworkStateListener.mock.calls.forEach(([listener]) => listener({ isConnected }));
}

const backUp = () => press('button', 'Back up now').then(upkeep);

beforeEach(async () => {
  jest.setSystemTime(new Date('2026-03-14T08:00'));
  Object.assign(driveApp, { missing: 0, empty: 0, sizeLags: false });
  disk.capacity = Infinity;
  addNetworkStateListener.mockClear();
  drive.create({ intermediates: true, overwrite: true });
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(drive);
  await wipe();
  await start();
  await press('button', 'Create your first site');
  await type('Site name', 'Tower B');
  await press('button', 'Save');
  await press('button', /^Tower B/);
  await press('tab', 'More');
  await press('button', 'Backup');
  await press('button', 'Connect cloud drive').then(upkeep);
  expect(copiesOnDrive()).toBe(1);
});

test('a drive app that errs and lags stays connected, gets each copy, and gives one back', async () => {
  Object.assign(driveApp, { missing: 1, sizeLags: true });
  await backUp();
  see('Disconnect');
  gone('did not reach the drive');
  expect(copiesOnDrive()).toBe(2);

  driveApp.empty = 2;
  for (let taps = 0; taps < 8; taps += 1) await backUp();
  expect(copiesOnDrive()).toBe(8);

  screen.unmount();
  await wipe();
  await start();
  await press('button', 'Restore…');
  driveApp.empty = 1;
  await press('button', 'Connect cloud drive').then(upkeep);
  const [latest] = within(screen.getByLabelText('Your cloud drive')).getAllByRole('button');
  await upkeep(() => fireEvent.press(latest));
  see('Sites in the backup: Tower B');
  await press('button', 'Replace');
  expect(screen.getByRole('button', { name: 'Tower B, switch site' })).toBeOnTheScreen();
});

test('a drive that refuses is still reported after a restart', async () => {
  driveApp.missing = Infinity;
  await backUp();
  screen.unmount();
  await start();
  await press('tab', 'More');
  see('The drive refused access');
});

test('a copy made offline goes when the network returns, under its own time', async () => {
  await settled(() => setOnline(false));
  jest.setSystemTime(new Date('2026-03-14T09:00'));
  await backUp();
  jest.setSystemTime(new Date('2026-03-14T19:00'));
  await upkeep(() => setOnline(true));
  expect(copiesOnDrive()).toBe(2);
  expect(screen.getAllByText('14 Mar 2026, 9:00 am')).toHaveLength(2);
});

test('a return to the app, and a backup, list and delete the app’s files off the JavaScript thread', async () => {
  const stray = new File(Paths.document, 'photos', 'stray.jpg');
  stray.create({ intermediates: true });
  disk.blocked.length = 0;
  await upkeep(() => ['background', 'active'].forEach(moveApp));
  expect([stray.exists, disk.blocked]).toEqual([false, []]);
  await backUp();
  expect(disk.blocked.filter((uri) => !uri.startsWith(driveFolderUri()))).toEqual([]);
});

test('a full phone says what a backup needs, and an old one can be deleted', async () => {
  const kept = async () => (await device.files.list(`${device.files.documents}/backups`)).length;
  const before = await kept();
  disk.capacity = Paths.document.size + Paths.cache.size + 1000;
  await press('button', 'Back up now');
  see('and the phone has 1 kB');
  await press('button', 'OK');
  await press('button', 'Send or delete a backup');
  await settled(() => fireEvent.press(screen.getAllByRole('button', { name: / kB$/ })[0]));
  await press('button', 'Delete');
  await press('button', 'Delete');
  expect(await kept()).toBe(before - 1);
});

test('backing out of the folder picker offers “Send a copy”', async () => {
  const code = Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
  Directory.pickDirectoryAsync.mockRejectedValue(Object.assign(new Error(code), { code }));
  await press('button', 'Disconnect');
  await press('button', 'Connect cloud drive');
  see('No drive in the list?');
});
