import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gangAdvanceCosts } from '../../src/services/khata/gangs.js';
import { edit, fullBooks, march } from '../support/books.js';
import { khataBooks, questionsOf } from '../support/khata.js';

const DECEMBER = { date: '2025-12-10' };

/** ₹50,000 paid for a December of ₹50,400, with a January bill of ₹20,000 left standing. */
async function settledDecember() {
  const start = await khataBooks();
  const billId = await start.add('bill', '50,400', DECEMBER);
  await start.add('bill', '20,000', { date: '2026-01-04' });
  const settling = { date: '2026-01-08', upTo: '2025-12-31', discountRest: true };
  const paymentId = await start.add('payment', '50,000', settling);
  const discount = async () => (await start.rows()).find(({ kind }) => kind === 'discount');
  return { ...start, billId, paymentId, discount };
}

test('settling December leaves only December’s rest, and saving again keeps its note and date', async () => {
  const { books, paymentId, discount } = await settledDecember();
  const { id, amount, balance } = await discount();
  assert.deepEqual([amount, balance], [400_00, 20_000_00]);

  await edit(books.khata, id, { note: 'Agreed on the phone', date: '2026-01-09' });
  await edit(books.khata, paymentId, { amount: '49,900', date: '2026-01-20' });
  assert.equal((await discount()).amount, 400_00);
  await edit(books.khata, paymentId, { discountRest: true });
  const left = await discount();
  assert.deepEqual(
    [left.amount, left.note, left.date],
    [500_00, 'Agreed on the phone', '2026-01-09'],
  );

  await edit(books.khata, paymentId, { discountRest: false });
  assert.equal(await discount(), undefined);
});

test('lowering a settled bill asks to lower its discount, which otherwise stands by itself', async () => {
  const { books, billId, paymentId, discount } = await settledDecember();
  const lower = async (amount, answer) =>
    questionsOf(books.khata.save, { ...(await books.khata.draft({ id: billId })), amount }, answer);
  assert.deepEqual(await lower('50,300'), ['Lower the discount?']);
  assert.equal((await discount()).amount, 300_00);
  assert.deepEqual(await lower('50,000', 'keep'), ['Remove the discount?']);
  assert.deepEqual(await lower('49,000'), []);
  await books.khata.remove({ id: paymentId });
  assert.equal((await discount()).amount, 300_00);
});

test('a rest is left only up to what the account still owes', async () => {
  const { add, rows } = await khataBooks();
  await add('bill', '10,000', DECEMBER);
  await add('payment', '900');
  await add('payment', '9,000', { date: '2026-01-08', discountRest: true });
  assert.deepEqual(
    (await rows()).map(({ owed }) => owed),
    [-900_00, -100_00, -9_000_00, 10_000_00],
  );
});

test('likely slips are asked about once, and ordinary entries are not', async () => {
  const { books, here, add } = await khataBooks();
  await add('bill', '10,000');
  async function asked(type, amount, more) {
    const questions = await questionsOf(books.khata.save, { ...here, type, amount, ...more });
    const [{ id }] = (await books.khata.page({ ...here, to: more?.date })).rows;
    assert.deepEqual(await questionsOf(books.khata.save, await books.khata.draft({ id })), []);
    await books.khata.remove({ id });
    return questions;
  }
  assert.deepEqual(await asked('payment', '11,000'), []);
  assert.deepEqual(await asked('advance', '1,00,000'), []);
  assert.deepEqual(await asked('discount', '10,000'), []);
  assert.deepEqual(await asked('payment', '1,00,000'), ['Far more than is due?']);
  assert.deepEqual(await asked('discount', '10,000.01'), ['More than is due?']);
  assert.deepEqual(await asked('refund', '500'), ['Money from the supplier?']);
  assert.deepEqual(await asked('bill', '5', { date: '2025-10-31' }), ['Before the site began?']);
  assert.deepEqual(await asked('bill', '5', { paidNow: '50,000' }), ['Far more than the bill?']);
});

test('a discount lowers material, workforce and other in turn, and never an opening balance', async () => {
  const { books, here, add } = await khataBooks();
  async function spend() {
    const { material, workforce, other } = await books.dashboard.figures(here);
    return [material, workforce, other];
  }
  await books.suppliers.setOpening({ ...here, opening: '1,00,000' });
  const id = await add('discount', '1,500', { date: march(5) });
  assert.deepEqual(await spend(), [0, 0, 0]);
  for (const head of ['other', 'workforce', 'material'])
    await add('bill', '1,000', { head, date: march(5) });
  assert.deepEqual(await spend(), [0, 500_00, 1_000_00]);
  await edit(books.khata, id, { date: march(4) });
  assert.deepEqual(await spend(), [1_000_00, 1_000_00, 1_000_00]);
});

test('the oldest unpaid bill stays old beside a new opening balance and a bill paid at once', async () => {
  const { books, here, add } = await khataBooks();
  const oldest = async () => (await books.suppliers.list(here)).rows[0].oldestUnpaidDays;
  await add('bill', '10,000', { date: '2025-11-24' });
  await books.suppliers.setOpening({ ...here, opening: '500', openingDate: march(14) });
  await add('bill', '20,000', { paidNow: '20,000' });
  assert.equal(await oldest(), 110);
  await add('bill', '1', { date: '2025-03-13' });
  assert.equal(await oldest(), Infinity);
});

test('a hand bill’s payment follows it, and is asked about when the bill is deleted', async () => {
  const { books, raoId, add, rows } = await khataBooks();
  const raoRows = async () =>
    (await rows({ supplierId: raoId })).map(({ kind, date }) => [kind, date]);
  const id = await add('bill', '900', { paidNow: '400' });
  await edit(books.khata, id, { supplierId: raoId, date: march(3) });
  assert.deepEqual(await raoRows(), [
    ['payment', march(3)],
    ['bill', march(3)],
  ]);
  assert.deepEqual(await questionsOf(books.khata.remove, { id }), ['And its payment?']);
  assert.deepEqual(await raoRows(), [['payment', march(3)]]);

  await questionsOf(books.khata.remove, { id: await add('bill', '9', { paidNow: '4' }) }, 'delete');
  assert.deepEqual(await rows(), []);
});

test('piece work is worded and rounded once, and a typed amount shows how it adds up', async () => {
  const { books, add, rows } = await khataBooks();
  const id = await add('bill', '', { quantity: '1,450', rate: '32.50', unitName: 'sq ft' });
  const [{ amount, detail, lines }] = await rows();
  assert.deepEqual([amount, detail, lines], [47_125_00, '1,450 sq ft at ₹32.50', undefined]);
  await edit(books.khata, id, { quantity: '2.5', rate: '64.07' });
  assert.equal((await rows())[0].amount, 160_18);
  await edit(books.khata, id, { amount: '160' });
  assert.deepEqual(
    (await rows())[0].lines.map((line) => line.amount),
    [160_18, -18],
  );

  await assert.rejects(add('bill', '', { quantity: '5' }), { fields: { rate: 'Enter an amount' } });
  await assert.rejects(add('bill', '', { quantity: '5', rate: '0' }), /more than zero/);
  await assert.rejects(add('bill', '', { quantity: '1,00,00,000', rate: '1,001' }), /1,000 crore/);
});

test('a gang’s bills are workforce, its advance is cost, and its agreed amount stands against what it had', async () => {
  const { books, here, siteId, add } = await khataBooks();
  const gang = {
    name: 'Plaster gang',
    gang: true,
    agreed: '1,00,000',
    opening: '20,000',
    isAdvance: true,
  };
  const its = { supplierId: await books.suppliers.save({ ...gang, siteId }) };
  const costs = async (range) =>
    (await books.read(gangAdvanceCosts, { siteId, ...range })).map(({ cost }) => cost);
  const paying = (amount) =>
    questionsOf(books.khata.save, { ...here, ...its, type: 'payment', amount, date: march(2) });

  assert.deepEqual(await paying('55,000'), []);
  await add('bill', '70,000', { ...its, date: march(9) });
  assert.deepEqual(await costs({ to: march(8) }), [55_000_00]);
  assert.deepEqual(await costs({ from: march(9) }), [-70_000_00]);
  assert.deepEqual(await costs(), [-15_000_00]);
  assert.deepEqual((await books.khata.summary({ siteId, ...its })).agreement, {
    agreed: 1_00_000_00,
    paid: 75_000_00,
    left: 25_000_00,
  });
  assert.equal((await books.dashboard.figures({ siteId })).workforce, 55_000_00);
  assert.deepEqual(await paying('25,001'), ['More than was agreed?']);
  await assert.rejects(add('bill', '5', { ...its, head: 'none' }), /always counts as spend/);
});

test('a bill with no head stays editable when its supplier becomes a gang', async () => {
  const { books, supplierId, add } = await khataBooks();
  const id = await add('bill', '500', { head: 'none' });
  await edit(books.suppliers, supplierId, { gang: true });
  await edit(books.khata, id, { amount: '600' });
  assert.equal((await books.khata.draft({ id })).head, 'none');
});

test('a payment keeps its photo through an edit', async () => {
  const { books, services, add, rows } = await khataBooks();
  const photos = [await services.photos.pick('camera', {})];
  const id = await add('payment', '50', { photos });
  await edit(books.khata, id, { amount: '60' });
  assert.deepEqual(
    [(await books.khata.draft({ id })).photos, (await rows())[0].hasPhoto],
    [photos, true],
  );
});

test('an advance hides nothing that is owed, and a delivery’s bill cannot be changed here', async () => {
  const { books, here, raoId } = await fullBooks();
  await books.khata.save({ ...here, supplierId: raoId, type: 'advance', amount: '20,000' });
  const { toPay, advances } = await books.suppliers.list(here);
  assert.deepEqual([toPay, advances], [4019000, 400000]);
  const bill = (await books.khata.page(here)).rows.at(-1);
  await assert.rejects(books.khata.remove(bill), /no longer in the books/);
});

test('a bill is listed with the expenses only while it counts as spend', async () => {
  const { books, here, add } = await khataBooks();
  const listed = async () => (await books.expenses.list(here)).rows.map((row) => row.id);
  const id = await add('bill', '9,000');
  assert.deepEqual(await listed(), [id]);
  await edit(books.khata, id, { head: 'none' });
  assert.deepEqual(await listed(), []);
});

test('a site’s card agrees with its dashboard, a gang’s advance included', async () => {
  const { books, siteId, supplierId, add } = await khataBooks();
  await edit(books.suppliers, supplierId, { gang: true });
  await add('advance', '5,000');
  const { spend } = (await books.sites.cards()).find(({ id }) => id === siteId);
  assert.deepEqual(
    [spend.total, (await books.dashboard.figures({ siteId })).total],
    [5_000_00, 5_000_00],
  );
});
