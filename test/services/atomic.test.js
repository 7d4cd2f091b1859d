import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SUBJECTS } from '../../src/services/books.js';
import { planPayday } from '../../src/services/wages/payday.js';
import { agreed, allRows, fullBooks, march } from '../support/books.js';
import { withFaults } from '../support/faults.js';
import { createPhone } from '../support/phone.js';

const adding =
  (typed) =>
  ({ here }) => ({ ...here, ...typed });
const editing =
  (subject, record, changes) =>
  async ({ books, ids }) => ({ ...(await books[subject].draft({ id: ids[record] })), ...changes });
const removing = (...records) => records.map((record) => ({ ids }) => ({ id: ids[record] }));
const newWorker = ({ siteId, lakeId }) => ({
  name: 'Imran',
  category: 'helper',
  dailyRate: '500',
  siteIds: [siteId, lakeId],
});

/** For each save, the inputs that between them reach all of its statements. */
const INPUTS = {
  'sites.save': [adding({ name: 'Tower B', startDate: march(1) })],
  'sites.remove': [({ siteId }) => ({ id: siteId })],
  'expenses.save': [
    adding({ category: 'Tea', amount: '50' }),
    editing('expenses', 'expense', { amount: '1' }),
  ],
  'expenses.remove': removing('expense'),
  'workers.save': [
    newWorker,
    async ({ books, workerId }) => ({
      ...(await books.workers.draft({ id: workerId })),
      dailyRate: '950',
      from: march(3),
      correctMarked: true,
      siteIds: [],
    }),
  ],
  'workers.assign': [
    async ({ books, workerId, rekhaId }) => ({
      siteId: await books.sites.save({ name: 'New', startDate: march(1) }),
      workerIds: [workerId, rekhaId],
    }),
  ],
  'workers.remove': [async (start) => ({ id: await start.books.workers.save(newWorker(start)) })],
  'rates.change': [adding({ from: march(2), dailyRate: '950', correctMarked: true })],
  'rates.remove': removing('rate'),
  'attendance.mark': [
    adding({ status: 'full', hours: '1' }),
    ({ here, lakeId }) => ({
      ...here,
      siteId: lakeId,
      date: march(2),
      status: 'half',
      moveHere: true,
    }),
  ],
  'attendance.clear': [adding({ date: march(2) })],
  'attendance.undoClear': [
    async ({ books, here }) => {
      const day = { ...here, date: march(4) };
      return { ...day, cleared: await books.attendance.clear(day) };
    },
  ],
  'attendance.markAll': [adding()],
  'attendance.undoMarkAll': [
    async ({ books, here }) => ({ ...here, ...(await books.attendance.markAll(here)) }),
  ],
  'wages.save': [
    adding({ kind: 'advance', amount: '10' }),
    editing('wages', 'moved', { amount: '450' }),
  ],
  'wages.moveAdvance': [
    ({ here, rekhaId, lakeId }) => ({ ...here, workerId: rekhaId, toSiteId: lakeId, amount: '10' }),
  ],
  'wages.remove': removing('moved', 'settlement'),
  'settlements.save': [
    adding({ from: march(4), to: march(9), paid: '900' }),
    editing('settlements', 'settlement', { paid: '1' }),
  ],
  'payday.payAll': [
    async ({ books, siteId, date: to }) => ({
      siteId,
      to,
      ...planPayday((await books.payday.sheet({ siteId, to })).rows),
    }),
  ],
  'materials.save': [adding({ name: 'Lime', unit: 'kg' })],
  'materials.remove': removing('material'),
  'stock.setLowLevel': [adding({ quantity: '5' }), adding({ quantity: '' })],
  'stock.remove': removing('truck', 'transfer', 'count', 'return', 'use'),
  'deliveries.save': [
    adding({ quantity: '5', rate: '380', paidNow: '100', challanNo: '12/3' }),
    editing('deliveries', 'delivery', { rate: '390', date: march(1), paidNow: '' }),
  ],
  'consumption.save': [
    adding({ quantity: '1' }),
    editing('consumption', 'use', { quantity: '41' }),
  ],
  'counts.save': [
    adding({ date: march(7), quantity: '30' }),
    editing('counts', 'count', { date: march(8) }),
  ],
  'returns.save': [
    adding({ quantity: '1', amount: '380' }),
    editing('returns', 'less', { quantity: '3' }),
  ],
  'transfers.save': [
    ({ here, lakeId }) => ({ ...here, toSiteId: lakeId, quantity: '1', amount: '380' }),
    editing('transfers', 'transfer', { quantity: '11' }),
  ],
  'suppliers.save': [adding({ name: 'Janta Bricks', opening: '500' })],
  'suppliers.setOpening': [adding({ opening: '1', isAdvance: true })],
  'suppliers.remove': [
    async ({ books }) => ({ id: await books.suppliers.save({ name: 'Unused' }) }),
  ],
  'khata.save': [
    adding({ type: 'payment', amount: '100', discountRest: true }),
    editing('khata', 'bill', { inSpend: false }),
  ],
  'khata.payAcrossSites': [
    ({ here, siteId, lakeId }) => ({ ...here, [siteId]: '100', [lakeId]: '200' }),
  ],
  'khata.remove': removing('bill'),
};

test('every save of the books is tried below', () => {
  const saves = Object.entries(SUBJECTS).flatMap(([subject, { saves: own }]) =>
    Object.keys(own).map((name) => `${subject}.${name}`),
  );
  assert.deepEqual(Object.keys(INPUTS).sort(), saves.sort());
});

for (const [save, inputs] of Object.entries(INPUTS)) {
  test(`${save} leaves the books unchanged whichever statement fails`, async () => {
    for (const makeInput of inputs) {
      const phone = createPhone();
      const { device, failing } = withFaults(phone.device);
      const start = await fullBooks(phone, device);
      const [subject, name] = save.split('.');
      const input = await makeInput(start);
      const before = await allRows(start.database);
      for (let statement = 1; ; statement += 1) {
        const { struck, error } = await failing(statement, () =>
          agreed(start.books[subject][name], input),
        );
        assert.equal(error?.message, struck ? 'The disk is full' : undefined);
        if (!struck) break;
        assert.deepEqual(await allRows(start.database), before, `statement ${statement}`);
      }
      assert.notDeepEqual(await allRows(start.database), before);
    }
  });
}
