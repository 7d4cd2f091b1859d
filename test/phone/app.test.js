import { createNavigationContainerRef, useNavigationContainerRef } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { openDatabaseAsync } from 'expo-sqlite';
import { BackHandler } from 'react-native';
import '../../index.js';
import { fillWithSample, SAMPLES } from '../../dev/samples/index.js';
import { GENERAL_SCREENS, SITE_SCREENS } from '../../src/navigation/screens.js';
import { openServices } from '../../src/services/services.js';
import { dayOf } from '../../src/utils/dates.js';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useNavigationContainerRef: jest.fn(),
}));
jest.useFakeTimers({
  now: new Date('2026-03-14T10:00'),
  doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
});

const [[Entry]] = registerRootComponent.mock.calls;
const navigation = createNavigationContainerRef();
useNavigationContainerRef.mockReturnValue(navigation);

/** Does something, then lets the reads, renders and animations that follow it finish. */
async function settled(action) {
  await act(async () => void action?.());
  for (let round = 0; round < 5; round += 1) await act(() => jest.advanceTimersByTimeAsync(200));
}

const see = (words) => expect(screen.getAllByText(words, { exact: false })[0]).toBeOnTheScreen();
const press = (role, name) => settled(() => fireEvent.press(screen.getByRole(role, { name })));

beforeEach(() => jest.spyOn(console, 'error'));
afterEach(() => expect(console.error).not.toHaveBeenCalled());

async function openWithSample() {
  const services = await openServices(Entry().props.device);
  await fillWithSample(services, { ...SAMPLES.usual, days: 21 });
  openDatabaseAsync.mockReturnValueOnce(openDatabaseAsync.mock.results.at(-1).value);
  const { books } = services.store.getState();
  const [{ id: siteId }, { id: fromSiteId }] = await books.sites.list();
  const [[worker], [material], [supplier]] = await Promise.all([
    books.workers.list({ siteId }),
    books.materials.list(),
    books.suppliers.names(),
  ]);
  render(<Entry />);
  await settled();
  see('Total spend');
  return {
    fromSiteId,
    workerId: worker.id,
    materialId: material.id,
    supplierId: supplier.id,
    date: dayOf(new Date()),
  };
}

const SIGNS = {
  Day: 'Mark all present',
  Workers: 'a day',
  Worker: 'After this',
  WorkerForm: 'Works at',
  AssignWorkers: 'Select all',
  Rates: 'From the start',
  SettlementForm: 'Earned in this period',
  WagePaymentForm: 'Balance now',
  MoveAdvance: 'No cash changes hands',
  Payday: 'Cash needed',
  Muster: 'Days worked',
  WageStatement: 'Closing balance',
  DeliveryForm: 'New delivery',
  ConsumptionForm: 'On hand',
  CountForm: 'The book says',
  ReturnForm: 'Kaveri Traders',
  TransferForm: 'On hand',
  Register: 'bags left',
  MaterialList: 'Gravel',
  MaterialForm: 'New material',
  Photo: 'Challan photo',
  SupplierForm: 'I owe this',
  Khata: 'Debit (paid)',
  KhataEntryForm: 'Balance after',
  AllSites: 'Total for all sites',
  Expenses: 'Total expenses',
  ExpenseForm: 'Transport',
  Settings: 'Sahul 1.',
  Backup: 'Last local backup',
  Sites: 'Current site',
  SiteForm: 'New site',
  Restore: 'No backups here',
};

test('every tab and every screen renders', async () => {
  expect(['Tabs', ...Object.keys(SIGNS)]).toEqual(
    Object.keys({ ...SITE_SCREENS, ...GENERAL_SCREENS }),
  );
  const params = {
    ...(await openWithSample()),
    kind: 'advance',
    type: 'bill',
    name: 'challan.jpg',
    advance: 100,
  };
  see('Workers present');
  for (const [tab, sign] of Object.entries({
    Attendance: 'Not marked',
    Materials: 'Challan 10',
    Suppliers: 'Total to pay',
    More: 'Export to',
  })) {
    await press('tab', tab);
    see(sign);
  }
  for (const [name, sign] of Object.entries(SIGNS)) {
    await settled(() =>
      navigation.navigate(name, name === 'Rates' ? { id: params.workerId } : params),
    );
    see(sign);
    await settled(() => navigation.goBack());
  }
});

test('a screen opened after a finger has rested on its link has its figures at once', async () => {
  async function opens(role, name, sign) {
    await settled(() => fireEvent(screen.getAllByRole(role, { name })[0], 'pressIn'));
    fireEvent.press(screen.getAllByRole(role, { name })[0]);
    see(sign);
    await settled();
  }
  const toTab = (tab) => settled(() => navigation.navigate('Tabs', { screen: tab }, { pop: true }));
  const ways = [
    ['More', ['button', 'Sites', 'Current site']],
    ['More', ['button', 'Expenses', 'Total expenses'], ['button', 'Add expense', 'Transport']],
    [
      'More',
      ['button', 'Workers', 'a day'],
      ['button', /a day/, 'After this'],
      ['button', 'Settle wages', 'Earned in this period'],
    ],
    [
      'Attendance',
      ['button', 'Payday', 'Cash needed'],
      ['button', 'Muster and wage sheet', 'Days worked'],
    ],
    [
      'Materials',
      ['radio', 'Stock', 'on hand'],
      ['button', 'Register Cement', 'bags left'],
      ['button', 'Use Cement', 'On hand'],
    ],
    [
      'Suppliers',
      ['button', /^Kaveri/, 'Debit (paid)'],
      ['button', 'Add payment', 'Balance after'],
    ],
  ];
  await openWithSample();
  // The day's backup writes its log soon after the start, and any save drops what was read ahead.
  await act(() => jest.advanceTimersByTimeAsync(5000));
  for (const [tab, ...steps] of ways) {
    await toTab(tab);
    for (const step of steps) await opens(...step);
  }
});

test('a first run makes a site, marks a worker and shows the wage', async () => {
  const type = (label, text) =>
    settled(() => fireEvent.changeText(screen.getByLabelText(label), text));
  render(<Entry />);
  await settled();
  await press('button', 'Create your first site');
  await type('Site name', 'Tower B');
  await press('button', 'Save');
  await press('button', /^Tower B/);
  await press('tab', 'Attendance');
  await press('button', 'Add or assign workers');
  await type('Name', 'Salim');
  await type('Daily rate', '555.55');
  await press('button', 'Save');
  await press('radio', 'Half day, Salim');
  await press('tab', 'Dashboard');
  expect(screen.getByLabelText('Workforce cost: ₹277.78')).toBeOnTheScreen();
});

test('the back button closes a dialog, then a form', async () => {
  let handlers = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    handlers = [handler, ...handlers];
    return { remove: () => (handlers = handlers.filter((other) => other !== handler)) };
  });
  const back = () => settled(() => handlers.some((handler) => handler()));
  await openWithSample();
  await settled(() => navigation.navigate('DeliveryForm'));
  await press('button', /^Material:/);
  see('Choose a material');
  await back();
  expect(screen.queryByText('Choose a material')).toBeNull();
  expect(navigation.getCurrentRoute().name).toBe('DeliveryForm');
  await back();
  expect(navigation.getCurrentRoute().name).toBe('Dashboard');
});
