import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sumOf } from '../../src/utils/numbers.js';
import { agreed, edit, fullBooks, march, newBooks } from '../support/books.js';
import { exported } from '../support/csv.js';

const FIRST_RELEASE = {
  'attendance.csv': 'Date,Worker,Attendance,Overtime hours,Daily rate,Overtime rate,Earned',
  'wage-payments.csv': 'Date,Worker,Entry,Period start,Period end,Earned,Repaid,Paid,Mode,Note',
  'stock-entries.csv':
    'Date,Material,Entry,Quantity,Unit,Amount,Supplier,Challan,Other site,Purpose,Note',
  'khata.csv': 'Date,Supplier,Entry,Debit (paid),Credit (bill),Challan,Mode,Note',
  'expenses.csv': 'Date,Category,Amount,Supplier,Note',
};

test('the first release’s files keep their columns, in their places', async () => {
  const { columns } = await exported(await newBooks(), {});
  for (const [name, heads] of Object.entries(FIRST_RELEASE))
    assert.ok(columns(name).join().startsWith(heads), name);
});

test('for any dates and sites, the columns add up to the figures on screen', async () => {
  const start = await fullBooks();
  const { books, siteId, lakeId } = start;
  for (const range of [{}, { from: march(5), to: march(9) }]) {
    for (const siteIds of [[siteId], [siteId, lakeId]]) {
      const { paise } = await exported(start, { siteId: siteIds[1] ? null : siteId, ...range });
      const overSites = (read) => Promise.all(siteIds.map((id) => read({ siteId: id, ...range })));
      const cash = await overSites(books.cashBook.totals);
      assert.deepEqual(
        [paise('spend.csv', 'Cost'), paise('cash-book.csv', 'In'), paise('cash-book.csv', 'Out')],
        [
          sumOf(await overSites(books.dashboard.figures), 'total'),
          sumOf(cash, 'moneyIn'),
          sumOf(cash, 'moneyOut'),
        ],
      );
    }
  }
  const { workers, suppliers } = await books.dues.all();
  const { paise } = await exported(start, {});
  assert.equal(
    paise('attendance.csv', 'Earned') + paise('wage-payments.csv', 'Change in due'),
    workers.toPay - workers.advances,
  );
  for (const { paise: sum } of [
    { paise },
    await exported(start, { from: march(8), to: march(14) }),
  ])
    assert.equal(
      sum('khata.csv', 'Credit (bill)') - sum('khata.csv', 'Debit (paid)'),
      suppliers.toPay - suppliers.advances,
    );
});

test('every file has rows, and agreed amounts and norms are among them', async () => {
  const start = await fullBooks();
  const { books, siteId } = start;
  await books.suppliers.save({ siteId, name: 'Ali’s gang', gang: true, agreed: '1,50,000' });
  const { names, rows } = await exported(start, {});
  assert.deepEqual(
    names.filter((name) => !rows(name).length),
    [],
  );
  assert.deepEqual(Object.values(rows('suppliers.csv')[0]), [
    'Ali’s gang',
    null,
    'Yes',
    150_000,
    'Neem Villa',
  ]);
  assert.deepEqual(Object.values(rows('norms.csv')[0]), [
    'Concrete 1:1.5:3',
    'cum',
    'Cement',
    8,
    'bags',
  ]);
});

test('100 bags less a return of 10 cost 34,200', async () => {
  const start = await newBooks();
  const { books, here, materialId } = start;
  await books.challans.save({ ...here, lines: [{ materialId, quantity: '100', rate: '380' }] });
  await books.returns.save({ ...here, quantity: '10' });
  assert.equal((await exported(start, here)).paise('stock-entries.csv', 'Cost'), 34_200_00);
});

test('names stay text, half an emoji breaks nothing, and namesakes have their own codes', async () => {
  const start = await newBooks();
  const { books, here, workerId, rekhaId } = start;
  for (const id of [workerId, rekhaId])
    await edit(books.workers, id, { name: '=SUM(A1,"रेखा")\ud83e' });
  await agreed(books.attendance.markAll, here);
  await books.expenses.save({ ...here, category: '-2+3', amount: '5' });
  const { rows } = await exported(start, here);
  const marks = rows('attendance.csv');
  assert.deepEqual(
    marks.map(({ Worker }) => Worker),
    Array(2).fill('\'=SUM(A1,"रेखा")'),
  );
  const codesIn = (table) => table.map((row) => row['Worker code']).sort();
  assert.deepEqual([...new Set(codesIn(marks))], codesIn(rows('workers.csv')));
  assert.equal(rows('expenses.csv')[0].Category, "'-2+3");
});
