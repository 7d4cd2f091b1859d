import assert from 'node:assert/strict';
import { test } from 'node:test';
import { agreed, edit, fullBooks, march, newBooks } from '../support/books.js';

test('the register says where six bags went and what they cost', async () => {
  const { books, here, ids } = await fullBooks();
  const { rows } = await books.stock.register(here);
  assert.deepEqual(rows.map(({ after }) => after / 1000).reverse(), [100, 98, 58, 55, 50, 40, 34]);
  const { short, wasted, loss, underLevel } = await books.stock.summary(here);
  assert.deepEqual([short, wasted, loss, underLevel], [6000, 3000, 9 * 38000, true]);
  const bookOf = async (count) => (await books.counts.expected({ ...here, ...count })).book;
  assert.deepEqual(
    [
      await bookOf({}),
      await bookOf({ id: ids.count }),
      await bookOf({ date: march(7) }),
      await bookOf({ date: march(4) }),
    ],
    [34000, 40000, 40000, 55000],
  );
  assert.equal((await books.counts.expected({ ...here, date: march(1) })).isOpening, true);
});

test('"received less" follows its delivery’s date, supplier and rate, and cannot exceed it', async () => {
  const { books, here, ids, raoId } = await fullBooks();
  await edit(books.deliveries, ids.delivery, { date: march(1), supplierId: raoId, rate: '400' });
  const { rows } = await books.khata.page({ ...here, supplierId: raoId, to: march(2) });
  assert.deepEqual(
    rows.map(({ kind: type, date, amount }) => [type, date, amount]),
    [
      ['payment', march(2), 500000],
      ['receivedLess', march(1), 80000],
      ['challan', march(1), 4000000],
    ],
  );
  await assert.rejects(
    edit(books.returns, ids.less, { quantity: '101' }),
    /more than the delivery of 100 bags/,
  );
});

test('a repeated challan warns at any site, and value out above value in warns too', async () => {
  const { books, here, lakeId, steelId } = await fullBooks();
  const again = { ...here, siteId: lakeId, quantity: '1', rate: '1', challanNo: ' १२/३ ' };
  await assert.rejects(books.deliveries.save(again), {
    code: 'challan',
    message: /Neem Villa on 2 Mar 2026/,
  });
  await books.deliveries.save({ ...again, materialId: steelId });
  await assert.rejects(books.returns.save({ ...here, quantity: '1', amount: '40,000' }), {
    code: 'valueOut',
  });
});

test('a delivery’s form gets the last terms, and the list finds by supplier or challan', async () => {
  const { books, siteId, lakeId, raoId, sandId, materialId } = await fullBooks();
  assert.deepEqual(await books.deliveries.lastTerms({ siteId: lakeId, materialId: sandId }), {
    unit: 'truck',
    unitName: null,
    rate: '16,500',
    supplierId: raoId,
  });
  assert.equal(
    await books.deliveries.lastFactor({ supplierId: raoId, materialId: sandId, unit: 'truck' }),
    '300',
  );
  const found = async (filter) =>
    (await books.deliveries.list({ siteId, ...filter })).rows.map(
      ({ materialName }) => materialName,
    );
  assert.deepEqual(await found({ search: 'RAO  &' }), ['Sand']);
  assert.deepEqual(await found({ search: '12/' }), ['Cement']);
  assert.deepEqual(await found({ materialId }), ['Cement']);
  assert.deepEqual(await found({ search: "%' --" }), []);
});

test('stock is low under three days of the last fortnight’s use', async () => {
  const { books, here, phone } = await newBooks();
  await books.deliveries.save({ ...here, date: march(1), quantity: '170', rate: '380' });
  await books.consumption.save({ ...here, date: march(1), quantity: '140', purpose: 'Slab' });
  const isLow = async () => (await books.stock.summary(here)).runningOut;
  assert.equal(await isLow(), false);
  await agreed(books.consumption.save, { ...here, quantity: '0.001', purpose: ' slab' });
  assert.equal(await isLow(), true);
  assert.deepEqual(await books.consumption.byPurpose(here), [
    { purpose: 'Slab', quantity: 140001 },
  ]);
  phone.passDays(1);
  assert.equal(await isLow(), false);
});
