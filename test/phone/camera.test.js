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

async function killedBehindCamera() {
  await press('button', 'Camera');
  shoot();
  await restart(forgetPicker);
}

async function fill(fields) {
  for (const [label, text] of Object.entries(fields)) await type(label, text);
}

let params;
let supplierId;
beforeEach(async () => {
  reloadAppAsync.mockClear();
  phoneCamera.decodes = 0;
  await device.files.removeFolder(folder);
  const sample = await openWithSample();
  params = { materialId: sample.materialId };
  supplierId = sample.supplierId;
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
  await killedBehindCamera();
  expectFormBack();
  see('not saved yet. Check its photo.');
  await settled(() => jest.advanceTimersByTime(5000));
  expect([photosShown(), await photosStored()]).toEqual([1, 1]);
  expect(reloadAppAsync).not.toHaveBeenCalled();
  await restart();
  expect(navigationRef.getCurrentRoute().name).toBe('Dashboard');
});

test('a challan of many lines comes back whole', async () => {
  await type('Rate', '380');
  await press('button', 'Add another item');
  await press('button', 'Gravel');
  await fill({ Quantity: '70', Rate: '50', GST: '5' });
  await fill({ 'Freight and loading': '300', 'Total as billed': '19,170' });
  await takePhoto();
  await killedBehindCamera();
  see('70 cft × ₹50 · GST 5%');
  expect(photosShown()).toBe(2);
  await press('button', 'Save');
  await settled(() => navigationRef.navigate('Tabs', { screen: 'Materials' }));
  see('Cement, Gravel (2 items)');
  see('₹19,170');
});

test('a hand bill, a payment and an expense come back too, and save with their photos', async () => {
  async function saveAfterKill() {
    await killedBehindCamera();
    expect(photosShown()).toBe(1);
    await press('button', 'Save');
  }
  const open = (...route) => settled(() => navigationRef.navigate(...route));
  await open('KhataEntryForm', { supplierId, type: 'bill' });
  await press('button', 'No, another bill');
  await press('button', 'More details');
  await fill({ Quantity: '6', Unit: 'hours', Rate: '1,200' });
  await saveAfterKill();

  await open('KhataEntryForm', { supplierId, type: 'payment' });
  await fill({ Amount: '7,123', Note: 'Cheque 41' });
  await press('button', 'Add a photo');
  await saveAfterKill();

  await open('ExpenseForm');
  await fill({ Amount: '457', Category: 'Tarpaulin' });
  await press('button', 'More details');
  await saveAfterKill();

  await open('Khata', { supplierId });
  ['6 hours at ₹1,200 · Photo', '₹7,200', 'Cheque 41 · Photo', '₹7,123'].forEach(see);
  await open('Expenses');
  await press('button', 'Tarpaulin');
  expect(photosShown()).toBe(1);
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
