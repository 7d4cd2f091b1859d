import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dayMessage } from '../../src/reports/dayMessage.js';
import { roundIfLarge } from '../../src/utils/money.js';
import { agreed, march, newBooks, rupees } from '../support/books.js';

test('a large figure is rounded to the rupee, and a small one keeps its paise', () => {
  assert.deepEqual(
    [277_78, 42_432_80, -10_000_49].map(roundIfLarge),
    [277_78, 42_433_00, -10_000_00],
  );
});

test('only what is true needs attention', async () => {
  const { books, here, siteId, materialId } = await newBooks();
  const raised = async () =>
    Object.entries((await books.dashboard.figures({ siteId })).attention)
      .filter(([, value]) => value.length ?? value)
      .map(([name]) => name);
  const id = await agreed(books.challans.save, {
    ...here,
    lines: [{ materialId, quantity: '10' }],
  });
  await books.stock.setLowLevel({ ...here, quantity: '20' });
  assert.deepEqual(await raised(), ['todayUnmarked', 'lowMaterials', 'pendingRates']);
  await books.attendance.markAll(here);
  await agreed(books.challans.save, {
    ...here,
    id,
    lines: [{ materialId, quantity: '30', rate: '380' }],
  });
  assert.deepEqual(await raised(), []);
});

test('the first steps stay through opening figures, and go with the first day’s entry', async () => {
  const { books, here, siteId } = await newBooks();
  const steps = async () => (await books.dashboard.figures({ siteId })).firstSteps;
  await books.earlier.save({ siteId, material: '9,50,000' });
  await agreed(books.counts.save, { ...here, quantity: '20' });
  assert.deepEqual(await steps(), { figures: 1, workers: 1, suppliers: 0, stock: 1 });
  await books.attendance.markAll(here);
  assert.equal(await steps(), null);
});

test('entries made under a clock a year ahead are listed until each is mended', async () => {
  const { books, phone, here, siteId, lakeId } = await newBooks();
  const ahead = { ...here, date: '2027-03-14' };
  phone.passDays(365);
  await books.attendance.mark({ ...ahead, status: 'full' });
  const countId = await agreed(books.counts.save, { ...ahead, siteId: lakeId, quantity: '5' });
  phone.passDays(-365);
  const standing = async () => [
    (await books.dashboard.figures({ siteId })).attention.entriesAhead,
    (await books.dashboard.entriesAhead()).map(({ kind }) => kind),
  ];
  assert.deepEqual(await standing(), [true, ['mark', 'opening']]);
  await books.attendance.redate({ ...ahead, toDate: march(14) });
  assert.deepEqual(await standing(), [true, ['opening']]);
  await books.stock.remove({ id: countId });
  assert.deepEqual(await standing(), [false, []]);
});

test('the day’s report leaves amounts out unless asked', async () => {
  const { books, here, siteId, date, rekhaId, materialId } = await newBooks();
  await books.attendance.mark({ ...here, workerId: rekhaId, status: 'half' });
  await books.attendance.markAll(here);
  await agreed(books.dayLabour.save, { siteId, date, category: 'helper', heads: '4', rate: '500' });
  const lines = ['60', '40'].map((quantity) => ({ materialId, quantity, rate: '380' }));
  await books.challans.save({ ...here, lines });
  await books.consumption.save({ ...here, quantity: '30', workName: 'Slab' });
  const report = await books.dashboard.dayReport(here);
  assert.deepEqual(dayMessage(report, { note: 'Rain after 4 ' }).split('\n').filter(Boolean), [
    'Neem Villa',
    'Saturday, 14 Mar 2026',
    'At work: 6',
    '• 1 mistri, 1 helper',
    '• Day labour: 4 helpers',
    '• 1 on a half day',
    'Delivered',
    '• Cement: 100 bags, from Kaveri Traders',
    'Used',
    '• Cement: 30 bags, Slab',
    'Rain after 4',
  ]);
  assert.match(
    dayMessage(report, { money: rupees }),
    /₹38,000.*Wages earned: ₹1,177.78.*out: ₹2,000/s,
  );
});
