import assert from 'node:assert/strict';
import { test } from 'node:test';
import { khataStatement } from '../../src/reports/khataStatement.js';
import { splitOutcome } from '../../src/services/khata/acrossSites.js';
import { withTallies } from '../../src/services/khata/pages.js';
import { sumOf } from '../../src/utils/numbers.js';
import { agreed, edit, march, rupees } from '../support/books.js';
import { khataBooks, questionsOf } from '../support/khata.js';

const MOVES_TALLY = ['Change a tallied balance?'];

/** Bills of ₹1,000 at Lakeview, ₹2,000 at Neem Villa and ₹4,000 at Lakeview, in that order. */
async function owingAtTwoSites() {
  const start = await khataBooks();
  const { add, lakeId } = start;
  await add('bill', '1,000', { date: march(1), siteId: lakeId });
  const billId = await add('bill', '2,000', { date: march(2) });
  await add('bill', '4,000', { date: march(3), siteId: lakeId });
  return { ...start, billId };
}

const deliver = ({ books, here, materialId }, line, more) =>
  agreed(books.challans.save, { ...here, lines: [{ materialId, ...line }], ...more });

test('one amount is split oldest bill first, and the other shares follow one that is typed', async () => {
  const { books, here, siteId, lakeId } = await owingAtTwoSites();
  const dues = await books.khata.duesAcrossSites({ ...here, upTo: march(2) });
  const shares = (typed) => splitOutcome(dues, typed).sites.map(({ share }) => share);
  assert.deepEqual([dues.accounts[0].siteName, dues.inFull], ['Neem Villa', 3_000_00]);
  assert.deepEqual(shares({ amount: '2,500' }), [1_500_00, 1_000_00]);
  assert.deepEqual(shares({ amount: '8,000' }), [3_000_00, 5_000_00]);
  assert.deepEqual(shares({ amount: '2,500', [siteId]: '' }), [0, 2_500_00]);
  assert.deepEqual(shares({ [lakeId]: '70' }), [0, 70_00]);

  const pay = (typed) => questionsOf(books.khata.payAcrossSites, { ...here, ...typed });
  await assert.rejects(pay({}), /Enter an amount/);
  await assert.rejects(
    pay({ amount: '100', [siteId]: '10', [lakeId]: '20' }),
    /come to ₹30, not ₹100/,
  );
  await assert.rejects(pay({ amount: '100', [lakeId]: '1k' }), /digits only/);
  assert.deepEqual(await pay({ amount: '70,000' }), ['Far more than is due?']);
});

test('what is paid beyond the bills goes to a site that has a khata', async () => {
  const { books, here, siteId } = await owingAtTwoSites();
  await books.sites.save({ name: 'Amber Court', startDate: march(1) });
  const dues = await books.khata.duesAcrossSites(here);
  const { sites } = splitOutcome(dues, { amount: '7,500', [siteId]: '2,000' });
  assert.deepEqual(
    sites.map(({ siteName, share }) => [siteName, share]),
    [
      ['Neem Villa', 2_000_00],
      ['Lakeview Flats', 5_500_00],
      ['Amber Court', 0],
    ],
  );
});

test('an advance at one site is told apart from what the others owe', async () => {
  const { books, here, add } = await owingAtTwoSites();
  await add('advance', '2,500');
  const { inFull, advances } = await books.khata.duesAcrossSites(here);
  assert.deepEqual([inFull, advances], [5_000_00, 500_00]);
});

test('a round figure across sites leaves its rest as a discount, on the share that falls short', async () => {
  const { books, here, siteId, rows } = await owingAtTwoSites();
  const typed = { ...here, upTo: march(2), discountRest: true };
  const dues = await books.khata.duesAcrossSites(typed);
  const canLeave = (amount) => splitOutcome(dues, { amount }).canLeave;
  assert.deepEqual(['', '900', '2,950', '3,000'].map(canLeave), [0, 0, 50_00, 0]);

  const [id] = await books.khata.payAcrossSites({ ...typed, amount: '2,950' });
  const [discount] = await rows({ siteId });
  assert.deepEqual([discount.kind, discount.amount, discount.balance], ['discount', 50_00, 0]);
  const total = async () => (await books.khata.allSites(here)).total;
  assert.equal(await total(), 4_000_00);
  await books.khata.remove({ id, confirmed: ['shares=all'] });
  await books.khata.payAcrossSites({ ...typed, amount: '900' });
  assert.equal(await total(), 6_100_00);
});

test('the shares of a payment name each other, and are corrected or deleted together or alone', async () => {
  const { books, here, lakeId, rows } = await owingAtTwoSites();
  const pay = async () => (await books.khata.payAcrossSites({ ...here, amount: '2,500' }))[0];
  const total = async () => (await books.khata.allSites(here)).total;
  const id = await pay();
  assert.equal((await rows())[0].detail, 'Part of ₹2,500, shared with Lakeview Flats');
  await edit(books.khata, id, { date: march(9), mode: 'upi' });
  const [{ date, mode }] = await rows({ siteId: lakeId });
  assert.deepEqual([date, mode], [march(9), 'upi']);

  await assert.rejects(books.khata.remove({ id }), /together with ₹1,000 at Lakeview Flats/);
  await questionsOf(books.khata.remove, { id }, 'all');
  assert.equal(await total(), 7_000_00);
  await questionsOf(books.khata.remove, { id: await pay() }, 'one');
  assert.deepEqual([await total(), (await rows({ siteId: lakeId }))[0].detail], [6_000_00, '']);
});

test('whichever form moves a tallied balance asks first, and the khata shows the difference', async () => {
  const start = await owingAtTwoSites();
  const { books, here, lakeId, billId, materialId } = start;
  const id = await books.tallies.save({ ...here, date: march(5) });
  const tally = async () => (await books.khata.summary(here)).tally;
  const billing = (more) =>
    questionsOf(books.khata.save, { ...here, type: 'bill', amount: '5', ...more });
  const correcting = async (more) =>
    billing({ ...(await books.khata.draft({ id: billId })), ...more });
  assert.equal((await tally()).agreed, 2_000_00);

  assert.deepEqual(await billing({ date: march(6) }), []);
  assert.deepEqual(await billing({ date: march(5), siteId: lakeId }), []);
  assert.deepEqual(await correcting({ date: march(4), note: 'JCB' }), []);
  assert.deepEqual(await correcting({ amount: '1,600' }), MOVES_TALLY);
  assert.equal((await tally()).difference, -400_00);
  assert.deepEqual(await correcting({ amount: '2,000' }), []);

  const challan = { ...here, date: march(5), lines: [{ materialId, quantity: '1', rate: '380' }] };
  assert.deepEqual(await questionsOf(books.challans.save, challan, false), MOVES_TALLY);
  assert.equal((await tally()).difference, 0);
  assert.deepEqual(
    await questionsOf(books.suppliers.setOpening, { ...here, opening: '70' }),
    MOVES_TALLY,
  );

  await edit(books.tallies, id, { note: 'With Ramesh' });
  assert.equal((await tally()).difference, 70_00);
  await edit(books.tallies, id, { amount: '' });
  assert.deepEqual([(await tally()).agreed, (await tally()).difference], [2_070_00, 0]);
  await assert.rejects(books.tallies.save({ ...here, date: march(5) }), /already tallied/);
  await books.tallies.remove({ id });
  assert.deepEqual([await tally(), await correcting({ amount: '1' })], [null, []]);
});

test('a tally for all sites guards their sum, and is drawn after the last entry of its day', async () => {
  const { books, here, supplierId, lakeId, billId } = await owingAtTwoSites();
  await books.tallies.save({ supplierId, date: march(2) });
  const page = (limit) => books.khata.page({ supplierId, limit }).then(withTallies);
  assert.deepEqual(
    (await page(9)).map(({ kind }) => kind),
    ['bill', 'tally', 'bill', 'bill'],
  );
  assert.equal((await page(1)).length, 1);

  const moved = { ...(await books.khata.draft({ id: billId })), siteId: lakeId };
  assert.deepEqual(await questionsOf(books.khata.save, moved), []);
  assert.deepEqual(await questionsOf(books.khata.remove, { id: billId }), MOVES_TALLY);
  assert.equal((await books.khata.summary(here)).tally.difference, -2_000_00);
});

test('a change before several tallies asks once, and each shows its own difference', async () => {
  const { books, supplierId, billId } = await owingAtTwoSites();
  for (const day of [1, 2, 3, 9]) await books.tallies.save({ supplierId, date: march(day) });
  const corrected = {
    ...(await books.khata.draft({ id: billId })),
    amount: '2,100',
    date: march(4),
  };
  assert.deepEqual(await questionsOf(books.khata.save, corrected), MOVES_TALLY);
  const { tallies } = await books.khata.page({ supplierId });
  assert.deepEqual(
    tallies.map(({ difference }) => difference),
    [100_00, -2_000_00, -2_000_00, 0],
  );
});

test('what a wrong clock left in the future holds up no payment, and can be re-dated', async () => {
  const { books, here, add } = await khataBooks();
  await add('bill', '1,000');
  const id = await books.tallies.save(here);
  const billId = await add('bill', '7,000');
  await books.save((tx) =>
    tx.exec(`UPDATE tallies SET date = '2027-03-14';
             UPDATE khataEntries SET date = '2027-03-14' WHERE amount = 700000`),
  );
  const payment = { ...here, type: 'payment', amount: '990', discountRest: true };
  assert.deepEqual(await questionsOf(books.khata.save, payment), []);
  await edit(books.khata, billId, { date: march(14) });
  await edit(books.tallies, id, { date: march(14), amount: '' });
  assert.equal((await books.khata.summary(here)).tally.agreed, 7_000_00);
});

test('deleting a site is not held up by a tally, which then shows what went with it', async () => {
  const { books, services, here, supplierId, lakeId } = await owingAtTwoSites();
  await books.tallies.save({ supplierId, date: march(2) });
  await services.deleteSite(lakeId);
  assert.equal((await books.khata.summary(here)).tally.difference, -1_000_00);
});

test('a new bill may be for challans only while some are unpaid or lack a rate', async () => {
  const start = await khataBooks();
  const { books, here, add } = start;
  const asks = async () => (await books.khata.draft({ ...here, type: 'bill' })).mayBeForChallans;
  await add('bill', '900', { date: march(1) });
  await deliver(start, { quantity: '1', rate: '380' }, { paidNow: '380' });
  assert.equal(await asks(), false);
  await deliver(start, { quantity: '2', rate: '380' });
  assert.deepEqual([await asks(), (await books.khata.openChallans(here)).unpaid], [true, 760_00]);
  await add('payment', '1,660');
  assert.equal(await asks(), false);

  const id = await deliver(start, { quantity: '3' });
  const { rows, pending } = await books.khata.openChallans(here);
  assert.deepEqual([await asks(), pending, rows.map((row) => row.id)], [true, 1, [id]]);
  const [{ amount, isCredit }] = await start.rows();
  assert.deepEqual([amount, isCredit], [0, true]);
});

test('the statement for all sites runs one balance, totals each material, and its lines add up', async () => {
  const start = await khataBooks();
  const { books, here, supplierId, lakeId, add } = start;
  await books.suppliers.setOpening({ ...here, siteId: lakeId, opening: '100' });
  await deliver(start, { quantity: '7', rate: '100' }, { date: '2026-02-28' });
  await deliver(
    start,
    { quantity: '10', rate: '100', gst: '28' },
    { date: march(2), charges: '20' },
  );
  await deliver(start, { quantity: '5', rate: '100' }, { date: march(3), siteId: lakeId });
  await agreed(books.returns.save, { ...here, quantity: '2', amount: '200', date: march(4) });
  await add('payment', '1,000', { date: march(5) });

  const statement = await books.khata.statement({ supplierId, from: march(1), to: march(14) });
  const { khata, materials, sites } = statement;
  assert.deepEqual(
    [khata.broughtForward, khata.credits, khata.debits, khata.closing],
    [800_00, 1_800_00, 1_200_00, 1_400_00],
  );
  assert.deepEqual(
    materials.map(({ name, delivered, net }) => [name, delivered, net]),
    [['Cement', 15_000, 13_000]],
  );
  assert.equal(sumOf(sites, 'closing'), khata.closing);
  assert.equal(sumOf(khata.rows.at(-1).lines, 'amount'), 1_300_00);
  const text = khataStatement(statement, rupees).html.replace(/(<[^>]*>|\s)+/g, ' ');
  assert.match(
    text,
    /Bill Neem Villa ₹1,300 ₹2,100 due Cement, 10 bags × ₹100 ₹1,000 GST 28% ₹280 Freight and loading ₹20 /,
  );
  assert.match(text, /Cement 15 bags 2 bags 13 bags/);
});
