import assert from 'node:assert/strict';
import { test } from 'node:test';
import { materialReportPage } from '../../src/reports/materialReport.js';
import { agreed, edit, editLine, fullBooks, march, rupees } from '../support/books.js';
import { stockBooks } from '../support/stockBooks.js';

test('the register says where six bags went and what they cost', async () => {
  const { books, here, ids } = await fullBooks();
  const { rows } = await books.stock.register(here);
  assert.deepEqual(rows.map(({ level }) => level / 1000).reverse(), [100, 98, 58, 55, 50, 40, 34]);
  const { short, wasted, loss, underLevel, receivedLess, returned } =
    await books.stock.summary(here);
  assert.deepEqual([short, wasted, loss, underLevel], [6000, 3000, 9 * 38000, true]);
  assert.deepEqual([receivedLess, returned], [2000, 5000]);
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

test('opening stock and a count share a day, and an older challan changes neither', async () => {
  const { count, deliver, consume, figures } = await stockBooks();
  await count(14, 20, { rate: '350' });
  await deliver(14, 100, '380');
  await consume(14, 30);
  await count(14, 88);
  const found = { onHand: 88_000, short: 2000, surplus: 0, loss: 760_00 };
  assert.deepEqual(await figures(found), found);
  await deliver(2, 90, '385');
  assert.deepEqual(await figures(found), found);
});

test('stock can go out before a day’s count only if some was there', async () => {
  const { books, here, count, deliver } = await stockBooks();
  const couldGoBefore = async () => (await books.stock.available(here)).couldGoBefore;
  await count(14, 20);
  assert.equal(await couldGoBefore(), false);
  await deliver(2, 90, '385');
  assert.equal(await couldGoBefore(), true);
});

test('opening stock stays so when it is re-dated, unless entries were there before it was typed', async () => {
  const { books, count, deliver, kinds } = await stockBooks();
  await deliver(5, 100, '380');
  const id = await count(1, 90);
  await deliver(2, 10, '380');
  await edit(books.counts, id, { date: march(3) });
  assert.deepEqual(await kinds(), ['delivery', 'opening', 'delivery']);
  await edit(books.counts, id, { date: march(11) });
  assert.deepEqual(await kinds(), ['delivery', 'delivery', 'count']);
});

test('a recount replaces a count that has outlived the entries before it', async () => {
  const { books, count, deliver, figures } = await stockBooks();
  const id = await deliver(1, 10, '380');
  await count(2, 10);
  await agreed(books.challans.remove, { id });
  await count(2, 7);
  const found = { onHand: 7000, surplus: 7000 };
  assert.deepEqual(await figures(found), found);
});

test('what came in is listed before what went out, so no line is below zero', async () => {
  const { books, here, deliver, consume } = await stockBooks();
  const first = await deliver(3, 500, '60');
  await consume(3, 500);
  await deliver(3, 400, '60');
  await editLine(books, first, { quantity: '100' });
  const { rows } = await books.stock.register(here);
  assert.deepEqual(rows.map(({ level }) => level / 1000).reverse(), [100, 500, 0]);
});

test('a loss takes the latest receipts up to its day, or with none the first later one', async () => {
  const { books, count, deliver, consume, figures } = await stockBooks();
  const loss = async () => (await figures({ loss: 0 })).loss;
  await count(1, 10);
  await count(2, 9);
  assert.equal(await loss(), 0);
  const first = await deliver(4, 90, '380');
  assert.equal(await loss(), 380_00);
  await deliver(5, 5, '420');
  await deliver(5, 900, '0');
  await consume(5, 50, { wasted: true });
  await deliver(9, 100, '999');
  assert.equal(await loss(), 380_00 + 19_200_00);
  await agreed(books.challans.remove, { id: first });
  assert.equal(await loss(), 51 * 420_00);
});

test('a refusal names the entry that is in the way', async () => {
  const { books, deliver, consume } = await stockBooks();
  const id = await deliver(1, 50, '380');
  const entry = { kind: 'use', id: await consume(10, 40) };
  await assert.rejects(consume(5, 20), {
    message: 'Only 10 bags on hand',
    fields: {
      quantity:
        'Only 10 bags on hand. More would leave too little for the use of 40 bags dated 10 Mar 2026.',
    },
    entry,
  });
  await assert.rejects(consume(11, 20), { message: 'Only 10 bags on hand', entry: null });
  await assert.rejects(books.challans.remove({ id }), {
    message:
      'Cement at Neem Villa would fall short by 40 bags on 10 Mar 2026. Correct the use of 40 bags on that day first.',
    entry,
  });
});

test('what a wrong clock left in the future freezes nothing, and can be re-dated or removed', async () => {
  const { books, here, phone, count, deliver, consume, figures } = await stockBooks();
  await deliver(1, 100, '380');
  phone.passDays(365);
  const date = '2027-03-14';
  const [useId, countId] = [await consume(14, 90, { date }), await count(14, 8, { date })];
  phone.passDays(-365);
  await deliver(14, 20, '380');
  const today = { onHand: 120_000, consumed: 0, short: 0, loss: 0 };
  assert.deepEqual(await figures(today), today);
  assert.equal((await books.counts.expected(here)).book, 120_000);
  await assert.rejects(consume(14, 31), {
    fields: {
      quantity:
        'Only 30 bags on hand. More would leave too little for the use of 90 bags dated 14 Mar 2027, which is after today.',
    },
    entry: { kind: 'use', id: useId },
  });
  await books.stock.remove({ id: useId });
  await edit(books.counts, countId, { date: march(13), quantity: '98' });
  const mended = { onHand: 118_000, short: 2000 };
  assert.deepEqual(await figures(mended), mended);
});

test('a count of everything saves all or none, and marks the line at fault', async () => {
  const { books, here, materialId, steelId, sandId, deliver, consume } = await stockBooks();
  await deliver(1, 100, '380');
  await deliver(1, 300, '50', { materialId: sandId });
  await consume(10, 60);
  const sheet = (cement) => ({
    ...here,
    date: march(5),
    lines: {
      [sandId]: { quantity: '120', gapUsed: true },
      [steelId]: { quantity: '40', rate: '60' },
      [materialId]: { quantity: cement },
    },
  });
  const standing = async () =>
    (await books.stock.overview(here)).rows.map((row) => [row.onHand, row.consumed, row.loss]);
  const before = await standing();
  for (const [typed, cause] of [
    ['59', /short by 1 bag on 10 Mar/],
    ['9,8', /comma/],
  ]) {
    const { fields } = await books.counts.saveAll(sheet(typed)).catch((refusal) => refusal);
    assert.deepEqual(Object.keys(fields), [`lines.${materialId}.quantity`]);
    assert.match(Object.values(fields)[0], cause);
  }
  await assert.rejects(
    books.counts.saveAll({ ...here, lines: { [sandId]: { quantity: ' ' } } }),
    /at least one/,
  );
  assert.deepEqual(await standing(), before);
  await books.counts.saveAll(sheet('98'));
  assert.deepEqual(await standing(), [
    [38_000, 60_000, 760_00],
    [40_000, 0, 0],
    [120_000, 180_000, 0],
  ]);
  await assert.rejects(books.counts.saveAll(sheet('97')), { code: 'recount' });
});

test('the pace of use leaves out the heaviest day', async () => {
  const { books, here, deliver, consume } = await stockBooks();
  await deliver(1, 300, '380');
  for (let day = 1; day <= 14; day += 1) await consume(day, day === 9 ? 168 : 7);
  const low = async () => (await books.stock.low(here)).map(({ onHand }) => onHand);
  assert.equal((await books.stock.summary(here)).onHand, 41_000);
  await consume(9, 20);
  assert.deepEqual(await low(), []);
  await consume(9, 0.001);
  assert.deepEqual(await low(), [20_999]);
});

test('the material report leads from opening to closing, on paper too', async () => {
  const { books, here, materialId } = await fullBooks();
  await edit(books.materials, materialId, { name: 'OPC <53>' });
  const period = { from: march(4), to: march(7) };
  const report = await books.stock.report({ ...here, ...period });
  const { html } = materialReportPage({ site: { name: 'Neem Villa' }, period, report }, rupees);
  const cells = (start) =>
    html
      .slice(html.indexOf(start))
      .split('</tr>')[0]
      .split(/<[^>]*>/)
      .filter(Boolean)
      .join(' | ');
  assert.equal(
    cells('<th>Material'),
    'Material | Opening | + In | − Sent out | − Used | − Wasted | − Short | = Closing',
  );
  assert.equal(
    cells('OPC &lt;'),
    'OPC &lt;53&gt; | bags | 98 | ₹37,240 | 0 | 15 | ₹5,700 | 40 | ₹15,200 | 3 | ₹1,140 | 6 | ₹2,280 | 34 | ₹12,920',
  );
});

test('the report values use at what the other steps leave, or with no use shows a rate difference', async () => {
  const { books, here, deliver, consume, sendBack } = await stockBooks();
  const costs = async (range) => {
    const report = await books.stock.report({ ...here, ...range });
    return ['openingWorth', 'usedWorth', 'rateDrop', 'closingWorth'].map((sum) => report[sum]);
  };
  await deliver(1, 100, '380');
  await sendBack(2, 10, { amount: '3,000' });
  await deliver(3, 5, '420');
  await consume(4, 45);
  assert.deepEqual(await costs({ to: march(2) }), [0, 0, 800_00, 34_200_00]);
  assert.deepEqual(await costs({ from: march(3) }), [34_200_00, 17_100_00, 0, 19_200_00]);
});

test('a custom unit can be respelt once it has entries, but not changed', async () => {
  const { books, count } = await stockBooks();
  const materialId = await books.materials.save({
    name: 'Primer',
    unit: 'other',
    unitName: 'liter',
  });
  await count(1, 20, { materialId });
  await assert.rejects(edit(books.materials, materialId, { unit: 'kg' }), /unit cannot change/);
  await edit(books.materials, materialId, { unitName: 'litre' });
  assert.equal((await books.materials.draft({ id: materialId })).unitName, 'litre');
});
