import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { navigationRef } from '../../src/contexts/navigation.js';
import { GENERAL_SCREENS, SITE_SCREENS } from '../../src/navigation/screens.js';
import { openWithSample, press, see, settled, start, type } from './entry.js';

// Words that show that a screen has drawn what it read. Any other screen must open without a crash.
const SIGNS = {
  Day: 'Show the whole crew',
  DayLabourForm: 'Owed to a gang',
  Workers: 'a day',
  Worker: 'After this',
  WorkerForm: 'Works at',
  AssignWorkers: 'Select all',
  Rates: 'From the start',
  RateForm: 'New raise',
  SettlementForm: 'Earned in this period',
  WagePaymentForm: 'Balance now',
  MoveAdvance: 'No cash changes hands',
  WorkerOpeningForm: 'What stood before',
  KharchiForMany: 'Give kharchi',
  Payday: /^Pay ₹/,
  LastPayday: 'Paid to',
  Muster: 'Days worked',
  WageStatement: 'Closing balance',
  DeliveryForm: 'New delivery',
  PendingRates: 'Pending rates',
  ConsumptionForm: 'On hand',
  DayUse: 'bags on hand',
  WorkForm: 'New work',
  Norms: 'Brickwork 1:4',
  WorkTypeForm: 'One cum takes',
  CountForm: 'The book says',
  ReturnForm: 'Kaveri Traders',
  TransferForm: 'On hand',
  Register: 'bags left',
  MaterialList: 'Gravel',
  MaterialForm: 'New material',
  Photo: 'no longer on the phone',
  SupplierForm: 'New supplier',
  Khata: 'Latest first',
  KhataEntryForm: 'Is the bill for these challans',
  AllSites: 'Neem Villa',
  PayAcrossSites: 'The oldest bills',
  TallyForm: 'A tally changes',
  Expenses: 'Total expenses',
  ExpenseForm: 'Transport',
  CashBook: 'Money out',
  CashEntryForm: 'What the client paid',
  EarlierForm: 'Spent before Sahul',
  Client: 'Add receipt',
  Dues: 'Total due',
  Spend: 'Daily wages',
  SpendEntries: 'Attendance ·',
  DayReport: 'Nobody is marked',
  EntriesAhead: 'Nothing is dated after today',
  Settings: 'Sahul 2.',
  Backup: 'Last local backup',
  KeptBackups: 'On this phone',
  Sites: 'Current site',
  SiteForm: 'New site',
  Restore: 'Restore from a file',
};

const OWN_PARAMS = { CashEntryForm: { kind: 'receipt' } };

test('every tab and every screen renders', async () => {
  const names = Object.keys({ ...SITE_SCREENS, ...GENERAL_SCREENS });
  expect(names).toEqual(expect.arrayContaining(Object.keys(SIGNS)));
  const params = {
    ...(await openWithSample()),
    kind: 'advance',
    type: 'bill',
    name: 'challan.jpg',
    advance: 100,
    head: 'workforce',
    spellings: ['marks'],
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
  for (const name of names.filter((other) => other !== 'Tabs')) {
    await settled(() => navigationRef.navigate(name, { ...params, ...OWN_PARAMS[name] }));
    const crashed = screen.queryAllByText('Something went wrong').length > 0;
    expect([navigationRef.getCurrentRoute().name, crashed]).toEqual([name, false]);
    if (name in SIGNS) see(SIGNS[name]);
    await settled(() => navigationRef.goBack());
  }
});

test('a first run makes a site, marks a worker and shows the wage', async () => {
  await start();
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
  await settled(() => navigationRef.navigate('DeliveryForm'));
  await press('button', /^Material:/);
  see('Choose a material');
  await back();
  expect(screen.queryByText('Choose a material')).toBeNull();
  expect(navigationRef.getCurrentRoute().name).toBe('DeliveryForm');
  await back();
  expect(navigationRef.getCurrentRoute().name).toBe('Dashboard');
});
