import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lastAlike } from '../../src/services/attendance/dayLabour.js';
import { describeEntries } from '../../src/services/postings/sources.js';
import { allRows, edit, march, newBooks } from '../support/books.js';

const posted = async (books) =>
  (await books.read(async (tx) => describeEntries(tx, await tx.all('SELECT * FROM postings')))).map(
    ({ detail, heads, cost, cash, owed }) => [detail, { heads, cost, cash, owed }],
  );

test('day labour is cash on the spot, a gang’s bill, or only counted', async () => {
  const { books, here, supplierId } = await newBooks();
  const id = await books.dayLabour.save({ ...here, supplierId: null, heads: '22', rate: '700.50' });
  const cost = 15_411_00;
  assert.deepEqual(await posted(books), [
    ['22 helpers × ₹700.50', { heads: 22, cost, cash: -cost, owed: null }],
  ]);
  await edit(books.dayLabour, id, { supplierId, category: 'mistri' });
  assert.deepEqual(await posted(books), [
    ['22 mistris × ₹700.50', { heads: 22, cost, cash: 0, owed: cost }],
  ]);
  await edit(books.dayLabour, id, { rate: '' });
  assert.deepEqual(await posted(books), [
    ['22 mistris', { heads: 22, cost: 0, cash: 0, owed: null }],
  ]);
  await assert.rejects(books.suppliers.remove({ id: supplierId }), { name: 'Refusal' });
  await books.dayLabour.remove({ id });
  assert.deepEqual(await posted(books), []);
});

test('a bad count, amount or date is refused, and a likely slip is asked about', async () => {
  const { books, database, here } = await newBooks();
  const usual = { ...here, supplierId: null, heads: '4', rate: '500' };
  await books.dayLabour.save(usual);
  const before = await allRows(database);
  for (const [typed, cause] of [
    [{ heads: '' }, /Enter a number/],
    [{ heads: '0' }, /at least one/],
    [{ heads: '1.5' }, /whole numbers/],
    [{ heads: '1,000' }, /at most 999/],
    [{ rate: '' }, /or choose the gang/],
    [{ total: '0' }, /or choose the gang/],
    [{ heads: '999', rate: '9,99,99,99,999' }, /1,000 crore/],
    [{ date: march(15) }, /later than today/],
    [{ date: '2025-10-31' }, { code: 'beforeSite' }],
    [{}, /already has 4 helpers/],
  ])
    await assert.rejects(books.dayLabour.save({ ...usual, ...typed }), cause);
  assert.deepEqual(await allRows(database), before);
});

test('a typed total outlives a new count only when the user keeps it', async () => {
  const { books, here } = await newBooks();
  const id = await books.dayLabour.save({ ...here, heads: '4', rate: '500', total: '1,900' });
  async function amountAfter(heads, confirmed) {
    await books.dayLabour.save({ ...(await books.dayLabour.draft({ id })), heads, confirmed });
    return (await books.dayLabour.list({ ...here, from: march(1), to: march(14) })).amount;
  }
  await assert.rejects(amountAfter('5'), /₹1,900\. 5 × ₹500 comes to ₹2,500/);
  assert.equal(await amountAfter('5', ['typedTotal=keep']), 190000);
  assert.equal(await amountAfter('6', ['typedTotal=workOut']), 300000);
});

test('a new entry starts as the last one, with the last rate of its category and gang', async () => {
  const { books, here, siteId, supplierId } = await newBooks();
  const hire = (day, typed) => books.dayLabour.save({ ...here, date: march(day), ...typed });
  await hire(12, { heads: '3', rate: '550', supplierId: null, mode: 'upi' });
  await hire(10, { heads: '2', rate: '900', category: 'mistri' });
  await hire(11, { heads: '6' });
  const draft = await books.dayLabour.draft({ siteId, date: march(13) });
  assert.deepEqual(
    [draft.date, draft.category, draft.supplierId, draft.mode],
    [march(13), 'helper', null, 'upi'],
  );
  assert.deepEqual(
    [{}, { category: 'mistri' }, { category: 'skilled' }, { supplierId }].map(
      (typed) => lastAlike({ ...draft, ...typed })?.rate,
    ),
    ['550', '900', undefined, ''],
  );
});
