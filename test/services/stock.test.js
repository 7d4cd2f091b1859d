import assert from 'node:assert/strict';
import { test } from 'node:test';
import { agreed, edit, editLine, fullBooks, march, newBooks, oneLine } from '../support/books.js';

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
  await editLine(books, ids.delivery, { rate: '400' }, { date: march(1), supplierId: raoId });
  const { rows } = await books.khata.page({ ...here, supplierId: raoId, to: march(2) });
  assert.deepEqual(
    rows.map(({ kind: type, date, amount }) => [type, date, amount]),
    [
      ['receivedLess', march(1), 80000],
      ['payment', march(1), 500000],
      ['challan', march(1), 4000000],
    ],
  );
  await assert.rejects(
    edit(books.returns, ids.less, { quantity: '101' }),
    /more than the delivery of 100 bags/,
  );
});

test('value out above value in warns', async () => {
  const { books, here } = await fullBooks();
  await assert.rejects(books.returns.save({ ...here, quantity: '1', amount: '40,000' }), {
    code: 'valueOut',
  });
});

test('stock is low under three days of the last fortnight’s use', async () => {
  const { books, here, phone } = await newBooks();
  await books.challans.save(oneLine({ ...here, date: march(1), quantity: '170', rate: '380' }));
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
