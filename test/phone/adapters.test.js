// Each adapter, with the answers that its library's source gives.
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Directory, File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { getNetworkStateAsync } from 'expo-network';
import { printAsync, printToFileAsync } from 'expo-print';
import { preventScreenCaptureAsync } from 'expo-screen-capture';
import { shareAsync } from 'expo-sharing';
import { backupDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { Platform, Share } from 'react-native';
import * as ZipArchive from 'react-native-zip-archive';
import { camera } from '../../src/device/camera.js';
import { pickDate } from '../../src/device/datePicker.js';
import { driveFolder } from '../../src/device/driveFolder.js';
import { files } from '../../src/device/files.js';
import { lock } from '../../src/device/lock.js';
import { network } from '../../src/device/network.js';
import { printer } from '../../src/device/printer.js';
import { sharing } from '../../src/device/sharing.js';
import { sqlite } from '../../src/device/sqlite.js';
import { zip } from '../../src/device/zip.js';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const coded = (code) => Object.assign(new Error(code), { code });

test('camera: denied, cancelled, failed, taken and left pending', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
    canAskAgain: false,
  });
  expect(await camera.askPermission()).toBe(false);
  const picture = { uri: 'file:///cache/a.jpg', width: 4000, height: 3000 };
  for (const [method, call] of [
    ['take', ImagePicker.launchCameraAsync],
    ['choose', ImagePicker.launchImageLibraryAsync],
    ['pending', ImagePicker.getPendingResultAsync],
  ]) {
    call
      .mockResolvedValueOnce({ canceled: true, assets: null })
      .mockResolvedValueOnce({ canceled: false, assets: [picture] })
      .mockRejectedValueOnce(coded('ERR_FAILED_TO_READ_FILE'));
    expect([await camera[method](), await camera[method]()]).toEqual([null, picture]);
    await expect(camera[method]()).rejects.toThrow('ERR_FAILED');
  }
  ImagePicker.getPendingResultAsync
    .mockResolvedValueOnce(null)
    .mockResolvedValueOnce({ code: 'ERR', message: 'Lost' });
  expect([await camera.pending(), await camera.pending()]).toEqual([null, null]);
});

test('lock: a PIN alone is a passcode, and only success passes', async () => {
  getEnrolledLevelAsync.mockResolvedValueOnce(0).mockResolvedValueOnce(1);
  expect([await lock.hasPasscode(), await lock.hasPasscode()]).toEqual([false, true]);
  const answers = {
    user_cancel: 'cancelled',
    system_cancel: 'cancelled',
    lockout: 'lockedOut',
    authentication_failed: 'failed',
    not_enrolled: 'failed',
    unknown: 'failed',
  };
  for (const [error, answer] of Object.entries(answers)) {
    authenticateAsync.mockResolvedValue({ success: false, error });
    expect(await lock.authenticate('Unlock')).toBe(answer);
  }
  authenticateAsync.mockResolvedValue({ success: true });
  expect(await lock.authenticate('Unlock')).toBe('passed');
});

test('lock: only Android needs the system to hide the app from its switcher', async () => {
  await lock.hideFromSwitcher(true);
  expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('printer and share sheet: a cancel is no failure, and a failure is passed on', async () => {
  const page = { width: 842, height: 595 };
  printToFileAsync.mockResolvedValue({ uri: 'file:///cache/Print/1.pdf', numberOfPages: 1 });
  expect(await printer.toPdf('<p>', page)).toBe('file:///cache/Print/1.pdf');
  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining(page));
  printAsync
    .mockRejectedValueOnce(coded('ERR_PRINT_INCOMPLETE'))
    .mockRejectedValueOnce(coded('ERR_PRINTING_JOB_FAILED'));
  await printer.print('<p>', page);
  expect(printAsync).toHaveBeenCalledWith(expect.objectContaining({ orientation: 'landscape' }));
  await expect(printer.print('<p>', page)).rejects.toThrow('JOB_FAILED');

  shareAsync.mockRejectedValue(coded('ERR_SHARING_IN_PROGRESS'));
  await expect(sharing.shareFile('file:///a.zip', 'application/zip')).rejects.toThrow(
    'IN_PROGRESS',
  );
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });
  await sharing.shareText('Khata');
  expect(Share.share).toHaveBeenCalledWith({ message: 'Khata' });
});

test('zip and SQLite are given plain, decoded paths', async () => {
  ZipArchive.zip.mockResolvedValueOnce();
  await zip.pack('file:///My%20App/in', `file:///${encodeURI('रमेश 1.zip')}`);
  expect(ZipArchive.zip).toHaveBeenCalledWith('/My App/in', '/रमेश 1.zip', 1);
  ZipArchive.unzip.mockRejectedValue(coded('ERR_CORRUPT_ARCHIVE'));
  await expect(zip.unpack('file:///a.zip', 'file:///out')).rejects.toThrow('CORRUPT');

  const [live, copy] = [await sqlite.open(), await sqlite.openCopy('file:///My%20App/copy.db')];
  expect(openDatabaseAsync).toHaveBeenLastCalledWith(
    'copy.db',
    { useNewConnection: true },
    '/My App',
  );
  live.connection.runAsync.mockResolvedValueOnce();
  backupDatabaseAsync.mockResolvedValueOnce();
  await live.snapshot('file:///My%20App/copy.db');
  expect(live.connection.runAsync).toHaveBeenCalledWith('VACUUM INTO ?', ['/My App/copy.db']);
  await live.replaceWith(copy);
  expect(backupDatabaseAsync.mock.calls[0][0].destDatabase).toBe(live.connection);
  await expect(live.all('SELECT * FROM nowhere', [])).rejects.toThrow('no such table');
});

test('sqlite: reads that share a statement each get their own rows', async () => {
  const live = await sqlite.open();
  const echo = (word) => live.all('SELECT ? AS word', [word]);
  expect(await Promise.all([echo('sand'), echo('steel')])).toEqual([
    [{ word: 'sand' }],
    [{ word: 'steel' }],
  ]);
});

test('files: writes, moves and lists, and what is missing is not an error to list or remove', async () => {
  const folder = `${files.documents}/a/b`;
  expect(await files.list(folder)).toEqual([]);
  await files.removeFolder(folder);
  await files.makeFolder(folder);
  await files.makeFolder(folder);
  await files.writeText(`${folder}/one.txt`, 'PK रमेश');
  await files.copy(`${folder}/one.txt`, `${folder}/two.txt`);
  await files.move(`${folder}/one.txt`, `${folder}/three.txt`);
  await files.remove(`${folder}/one.txt`);
  await expect(files.imageSource(`${folder}/one.txt`)).rejects.toThrow('No such file');
  expect((await files.list(folder)).sort()).toEqual(['three.txt', 'two.txt']);
  expect(await files.readText(`${folder}/three.txt`)).toBe('PK रमेश');
  expect([...(await files.readStart(`${folder}/two.txt`, 2))]).toEqual([0x50, 0x4b]);
  expect(await driveFolder.list(folder)).toContainEqual(
    expect.objectContaining({ name: 'two.txt', isFolder: false }),
  );
  expect(await driveFolder.describe(`${folder}/two.txt`)).toMatchObject({ size: 15 });
  expect([await files.size(`${folder}/two.txt`), await files.size(folder)]).toEqual([15, 30]);
  expect([await driveFolder.exists(folder), await driveFolder.exists(`${folder}/lost`)]).toEqual([
    true,
    false,
  ]);
});

test('pickers: a cancel gives nothing, and a failure is passed on', async () => {
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: true, result: null });
  expect(await files.pick()).toBeNull();
  const cancel = Platform.select({
    android: 'ERR_PICKER_CANCELLED',
    ios: 'ERR_FILE_PICKING_CANCELLED',
  });
  jest
    .spyOn(Directory, 'pickDirectoryAsync')
    .mockRejectedValueOnce(coded(cancel))
    .mockRejectedValueOnce(coded('ERR_PICKING_IN_PROGRESS'));
  expect(await driveFolder.pick(null)).toBeNull();
  await expect(driveFolder.pick(null)).rejects.toThrow('IN_PROGRESS');
});

test('network: Wi-Fi with no internet is offline', async () => {
  getNetworkStateAsync.mockResolvedValueOnce({
    type: 'WIFI',
    isConnected: true,
    isInternetReachable: false,
  });
  expect([await network.isOnline(), await network.isOnline()]).toEqual([false, true]);
});

test('date picker: it stops at today, and answers with the date or with nothing', async () => {
  const [value, max, picked] = [10, 14, 12].map((day) => new Date(2026, 2, day));
  if (Platform.OS === 'android') {
    const open = jest.spyOn(DateTimePickerAndroid, 'open');
    open
      .mockImplementationOnce(({ onValueChange }) => onValueChange({}, picked))
      .mockImplementationOnce(({ onDismiss }) => onDismiss());
    expect([await pickDate({ value, max }), await pickDate({ value, max })]).toEqual([
      picked,
      undefined,
    ]);
    expect(open.mock.calls[0][0].maximumDate).toBe(max);
  } else {
    const onChange = jest.fn();
    pickDate({
      present: (Calendar) => render(<Calendar value={value} max={max} onChange={onChange} />),
    });
    expect(screen.root.props.maximumDate).toBe(max.getTime());
    fireEvent(screen.root, 'change', { nativeEvent: { timestamp: picked.getTime() } });
    expect(onChange).toHaveBeenCalledWith(picked);
  }
});
