// A backup holds the books for seconds. No figure may be wrong meanwhile, on screen or once saved.
import { fireEvent, screen } from '@testing-library/react-native';
import { navigationRef } from '../../src/contexts/navigation.js';
import { moneyText } from '../../src/utils/money.js';
import { device, opened, openWithSample, press, see, settled, type } from './entry.js';

/** Returns the function that lets them go. */
function holdBooks() {
  let release;
  opened().database.withDriver(() => new Promise((resolve) => (release = resolve)));
  return () => settled(release);
}

const open = (name, params) => settled(() => navigationRef.navigate(name, params));
const amounts = () => screen.queryAllByText(/₹\d/).map(({ props }) => props.children);

test('while the books are busy a screen opens all the same, and a read that failed can be tried again', async () => {
  await openWithSample();
  await press('tab', 'More');
  let fail;
  jest
    .spyOn(opened().books, 'read')
    .mockReturnValueOnce(new Promise((_, reject) => (fail = reject)));
  await press('button', 'Dues');
  expect(navigationRef.getCurrentRoute().name).toBe('Dues');

  // React reports the error that the crash screen catches.
  console.error.mockImplementation(() => {});
  await settled(() => fail(new Error('disk I/O error')));
  console.error.mockClear();
  await press('button', 'Try again');
  see('Total due');
});

test('a day sheet that was left while its saves waited comes back with all of them', async () => {
  await openWithSample();
  await press('tab', 'Attendance');
  await press('button', 'Mark all present');
  const release = holdBooks();
  await press('button', 'Undo');
  await settled(() => fireEvent.press(screen.getAllByRole('radio', { name: /^Absent, / })[0]));
  await press('tab', 'More');
  await release();
  await press('tab', 'Attendance');
  see('0 present · 0 half · 1 absent');
});

test('other dates never stand over the figures of those before', async () => {
  const { workerId, supplierId } = await openWithSample();
  const [{ id: siteId }] = await opened().books.sites.list();
  const params = { siteId, workerId, supplierId, head: 'workforce', spellings: ['marks'] };
  const filtered = [
    'Dashboard',
    'MaterialReport',
    'Khata',
    'AllSites',
    'WageStatement',
    'CashBook',
    'Expenses',
    'Spend',
    'SpendEntries',
  ];
  const changes = [
    ...filtered.map((name) => [name, 'radio', 'Last month']),
    ['Muster', 'button', 'Previous week'],
    ['Muster', 'radio', 'Month'],
  ];
  for (const [name, ...control] of changes) {
    await open(name, params);
    const before = amounts();
    const release = holdBooks();
    await press(...control);
    expect({ name, shown: amounts() }).toEqual({ name, shown: [] });
    await release();
    expect(amounts()).not.toEqual([]);
    expect(amounts()).not.toEqual(before);
  }
});

test('a settlement pays for its own period, though that period is still being read', async () => {
  await openWithSample();
  const { books } = opened();
  const [{ id: siteId }] = await books.sites.list();
  const payable = async (to) => (await books.payday.sheet({ siteId, to })).rows;
  const [shorter, whole] = [await payable('2026-03-11'), await payable('2026-03-14')];
  const { workerId, ...due } = shorter.find((row) =>
    whole.some((all) => all.workerId === row.workerId && row.payable && all.payable > row.payable),
  );
  const save = jest.spyOn(books.settlements, 'save');
  jest.spyOn(device, 'pickDate').mockResolvedValueOnce(new Date('2026-03-11T10:00'));
  await open('SettlementForm', { workerId });
  const release = holdBooks();
  await press('button', /^To: /);
  await press('button', 'Save');
  await release();
  expect(save.mock.lastCall[0]).toMatchObject({ to: '2026-03-11', paid: moneyText(due.payable) });
});

test('a delivery never offers one supplier’s rate under another’s name', async () => {
  const { materialId, supplierId } = await openWithSample();
  const { books } = opened();
  const [{ id: siteId }] = await books.sites.list();
  await settled(() => books.suppliers.save({ siteId, name: 'New Depot' }));
  await open('DeliveryForm', { materialId, supplierId });
  await type('Quantity', '10');
  expect(screen.getByLabelText('Rate')).toHaveDisplayValue(/^\d/);
  await press('button', /^Supplier: /);
  const release = holdBooks();
  await press('button', 'New Depot');
  expect(screen.getByLabelText('Rate')).toHaveDisplayValue('');
  await release();
});
