import { QueryClientProvider } from '@tanstack/react-query';
import { navigationRef, openerRef } from '../../src/contexts/navigation.js';
import { GENERAL_SCREENS, SITE_SCREENS } from '../../src/navigation/screens.js';
import { opened, openWithSample, propsOf, settled } from './entry.js';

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
