import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';
import { navigationRef, openerRef } from '../../src/contexts/navigation.js';
import { GENERAL_SCREENS, SITE_SCREENS } from '../../src/navigation/screens.js';
import { ServicesProvider } from '../../src/queries/ServicesProvider.js';
import { openWithSample, press, see, settled } from './entry.js';

const propsOf = (Provider) => screen.UNSAFE_getByType(Provider).props;
const opened = () => propsOf(ServicesProvider).services.store.getState();

// These are whole without them: they follow what is typed, or what is saved while the screen is open.
const FOLLOWED = {
  DeliveryForm: ['countTick', 'lastLines'],
  LastPayday: ['paydayOf'],
  RateForm: ['previewCorrection'],
  SettlementForm: ['workerAccount', 'figures'],
  TallyForm: ['balanceOn'],
  WagePaymentForm: ['workerAccount'],
};

test('a screen that says what it opens with reads nothing more as it opens', async () => {
  const scope = await openWithSample();
  const { books } = opened();
  const [{ id: siteId }] = await books.sites.list();
  const [{ id }] = (await books.works.list({ siteId })).rows;
  const own = {
    Work: { id },
    WorkEntries: { id },
    WorkForm: { id },
    CashEntryForm: { kind: 'receipt' },
    WagePaymentForm: { kind: 'advance' },
    KhataEntryForm: { type: 'bill' },
    SpendEntries: { head: 'workforce', spellings: ['marks'] },
    Khata: { range: { from: '2026-03-01', to: '2026-03-09' } },
  };
  const read = jest.spyOn(books, 'read');
  const late = {};
  for (const [name, screenOf] of Object.entries({ ...SITE_SCREENS, ...GENERAL_SCREENS })) {
    if (!screenOf().opensWith) continue;
    const params = { ...scope, siteId, advance: 100, ...own[name] };
    await settled(() => propsOf(QueryClientProvider).client.invalidateQueries());
    await settled(() =>
      openerRef.current(name, params, () => {
        read.mockClear();
        navigationRef.navigate(name, params);
      }),
    );
    expect(navigationRef.getCurrentRoute().name).toBe(name);
    if (read.mock.calls.length) late[name] = read.mock.calls.map(([work]) => work.name);
    await settled(() => navigationRef.goBack());
  }
  expect(late).toEqual(FOLLOWED);
});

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
  let release;
  opened().database.withDriver(() => new Promise((resolve) => (release = resolve)));
  await press('button', 'Undo');
  await settled(() => fireEvent.press(screen.getAllByRole('radio', { name: /^Absent, / })[0]));
  await press('tab', 'More');
  await settled(release);
  await press('tab', 'Attendance');
  see('0 present · 0 half · 1 absent');
});
