import { screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { navigationRef } from '../../src/contexts/navigation.js';
import { foldersOf } from '../../src/services/folders.js';
import { device, openWithSample, press, restart, see, settled, type } from './entry.js';
import { phoneCamera, returnFromCamera, shoot } from './mocks/camera.js';

const folder = foldersOf(device.files).photos;
const photosShown = () => screen.queryAllByRole('button', { name: /^View photo/ }).length;
const photosStored = async () => (await device.files.list(folder)).length;

/** A new process, or a reload, has a new picker and runs the adapter's code afresh. */
function forgetPicker() {
  phoneCamera.open = null;
  jest.isolateModules(() => (device.camera = require('../../src/device/camera.js').camera));
}

async function takePhoto() {
  await press('button', 'Camera');
  shoot();
  await settled(returnFromCamera);
}

let params;
beforeEach(async () => {
  reloadAppAsync.mockClear();
  phoneCamera.decodes = 0;
  await device.files.removeFolder(folder);
  const { materialId } = await openWithSample();
  params = { materialId };
  await settled(() => navigationRef.navigate('DeliveryForm', params));
  await type('Quantity', '40');
});

function expectFormBack() {
  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'DeliveryForm', params });
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('40');
}

test('a photo is decoded once, zooms at full size, and goes with its discarded form', async () => {
  await takePhoto();
  expect(phoneCamera).toMatchObject({ decodes: 1, inMemory: 0 });
  const [name] = await device.files.list(folder);
  expect(await device.files.size(`${folder}/${name}`)).toBeLessThanOrEqual(330_000);
  await press('button', 'View photo 1');
  await press('button', 'Zoom in');
  expect(screen.getByLabelText('Photo')).toHaveProp('resizeMethod', 'none');
  await press('button', 'Back');
  expect(await photosStored()).toBe(1);
  await press('button', 'Back');
  await press('button', 'Discard');
  expect(await photosStored()).toBe(0);
});

test('killed behind the camera, the form comes back once, with the photo', async () => {
  await press('button', 'Camera');
  shoot();
  await restart(forgetPicker);
  expectFormBack();
  see('not saved yet. Check its photo.');
  await settled(() => jest.advanceTimersByTime(5000));
  expect([photosShown(), await photosStored()]).toEqual([1, 1]);
  expect(reloadAppAsync).not.toHaveBeenCalled();
  await restart();
  expect(navigationRef.getCurrentRoute().name).toBe('Dashboard');
});

test('a challan of many lines comes back whole', async () => {
  await press('button', 'Add another item');
  await press('button', 'Gravel');
  await type('Quantity', '70');
  await type('Rate', '50');
  await press('button', 'Camera');
  shoot();
  await restart(forgetPicker);
  see('70 cft × ₹50');
  await press('button', 'Save');
  await settled(() => navigationRef.navigate('Tabs', { screen: 'Materials' }));
  see('Cement, Gravel (2 items)');
});

test('killed before a picture was taken, what was typed still comes back', async () => {
  await press('button', 'Camera');
  await restart(forgetPicker);
  expectFormBack();
  see('No photo was added.');
  expect(photosShown()).toBe(0);
});

test('when only the activity is destroyed, a reload frees the picker', async () => {
  await press('button', 'Camera');
  await restart(shoot);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  await restart(forgetPicker);
  expectFormBack();
  await press('button', 'Remove photo 1');
  await takePhoto();
  expect(photosShown()).toBe(1);
});

test('a denied camera is explained, and the form keeps what was typed', async () => {
  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await press('button', 'Camera');
  see('You can save without a photo');
  await press('button', 'OK');
  expectFormBack();
});
