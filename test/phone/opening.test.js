import { QueryClientProvider } from '@tanstack/react-query';
import { navigationRef, openerRef } from '../../src/contexts/navigation.js';
import { GENERAL_SCREENS, SITE_SCREENS } from '../../src/navigation/screens.js';
import { opened, openWithSample, press, propsOf, see, settled } from './entry.js';

// These are whole without them: they follow what is typed, or what is saved while the screen is open.
const FOLLOWED = {
  DeliveryForm: ['countTick', 'lastLines'],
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

test('a save reads the lists of names again only if it changed them', async () => {
  const { materialId } = await openWithSample();
  const { books } = opened();
  const [{ id: siteId }] = await books.sites.list();
  await settled(() => navigationRef.navigate('DeliveryForm', { materialId }));
  const material = await books.materials.draft({ id: materialId });
  const read = jest.spyOn(books, 'read');
  const tablesRead = () => read.mock.calls.flatMap(([{ table }]) => table ?? []);

  await settled(() => books.attendance.markAll({ siteId, date: '2026-03-14' }));
  expect(read).toHaveBeenCalled();
  expect(tablesRead()).toEqual([]);
  await settled(() => books.materials.save({ ...material, name: 'OPC 53' }));
  expect(tablesRead()).toEqual(['materials']);
  see('OPC 53');
});

test('a payday’s list follows a correction, even one made after its answer was dropped', async () => {
  await openWithSample();
  const { books } = opened();
  const [{ id: siteId }] = await books.sites.list();
  const { count, paid } = await books.payday.last({ siteId });
  const ids = paid.filter((payment) => payment.paid > 0).map(({ id }) => id);
  await settled(() => navigationRef.navigate('LastPayday'));
  await settled(() => books.wages.undo({ ids: [ids[0]] }));
  see(`Paid to ${count - 1} workers`);

  for (const name of ['Muster', 'Dues']) await settled(() => navigationRef.navigate(name));
  await settled(() => propsOf(QueryClientProvider).client.removeQueries({ type: 'inactive' }));
  await settled(() => books.wages.undo({ ids: [ids[1]] }));
  await press('button', 'Back');
  await press('button', 'Back');
  see(`Paid to ${count - 2} workers`);
});
