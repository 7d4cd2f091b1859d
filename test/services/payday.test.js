import assert from 'node:assert/strict';
import { test } from 'node:test';
import { paySlip, workingWords } from '../../src/reports/paySlip.js';
import { changePayment, planPayday } from '../../src/services/wages/payday.js';
import { proposeAmounts } from '../../src/services/wages/payments.js';
import { agreed, allRows, edit, march, rupees } from '../support/books.js';
import { answering, workedWeek } from '../support/wages.js';

const rowsOf = async (books, terms) => (await books.payday.sheet(terms)).rows;
const planned = async (books, terms, changes) => ({
  ...terms,
  ...planPayday(await rowsOf(books, terms), changes),
});
const changed = (row, typed, answers = {}) =>
  answering(answers, (input) => changePayment(rupees, row, input), typed);

async function withPeshgi() {
  const start = await workedWeek();
  await start.books.workerOpenings.save({ ...start.here, opening: '350' });
  await start.enter('peshgi', 1, '25,000', { instalment: '1,000' });
  await start.enter('advance', 4, '300');
  return start;
}

test('a row’s working and its slip lead to what is paid, and the slip can be had again', async () => {
  const { books, week, workerId } = await withPeshgi();
  const [row] = await rowsOf(books, week);
  assert.equal(
    workingWords(row, rupees).replaceAll('\u00a0', ' '),
    '6 days ₹5,400 + old due ₹350 − kharchi ₹300 − peshgi ₹1,000',
  );
  const { paid } = await agreed(
    books.payday.payAll,
    await planned(books, week, { [workerId]: { mode: 'upi' } }),
  );
  for (const payment of [paid[0], (await books.settlements.draft({ id: paid[0].id })).payment]) {
    assert.deepEqual(paySlip(payment, 'Neem Villa', rupees).split('\n'), [
      'Wages: Gopal',
      'Neem Villa · 2 Mar – 7 Mar 2026',
      'Earned (6 days): ₹5,400',
      'Plus old due: ₹350',
      'Less kharchi: ₹300',
      'Less peshgi: ₹1,000',
      'Paid on 7 Mar 2026: ₹4,450 · UPI',
      'Peshgi left: ₹24,000',
    ]);
  }
});

test('the instalment is eased for one payday by typing either amount', async () => {
  const { books, here, week, workerId } = await withPeshgi();
  const [row] = await rowsOf(books, week);
  assert.deepEqual(proposeAmounts(row, { paid: '5,000' }), { paid: '5,000', recovered: '450' });
  assert.deepEqual(proposeAmounts(row, { recovered: '' }), { paid: '5,450', recovered: '' });
  const changes = { [workerId]: await changed(row, { recovered: '200' }) };
  await agreed(books.payday.payAll, await planned(books, week, changes));
  const { due, peshgi, instalment } = await books.wages.account(here);
  assert.deepEqual([due, peshgi, instalment], [-2480000, 2480000, 100000]);
});

test('no more than is outstanding can go against a peshgi', async () => {
  const { books, week } = await withPeshgi();
  const [row] = await rowsOf(books, week);
  await assert.rejects(changed(row, { recovered: '25,001' }), /Only ₹25,000 of peshgi/);
});

test('the last payday opens again as it was paid, whatever came after, and can be undone', async () => {
  const { books, here, week, rekhaId, enter } = await withPeshgi();
  const slips = ({ paid }) => paid.map((payment) => paySlip(payment, 'Neem Villa', rupees));
  assert.deepEqual((await books.payday.last(here)).paid, []);
  const first = await agreed(
    books.payday.payAll,
    await planned(books, week, { [rekhaId]: { paid: 3000_00 } }),
  );
  await books.attendance.mark({ ...here, date: march(9), status: 'full' });
  const terms = { ...here, to: march(10), paidOn: march(11) };
  const second = await agreed(books.payday.payAll, await planned(books, terms));
  await enter('advance', 11, '200');
  await books.attendance.markAll(here);

  for (const outcome of [second, first]) {
    const last = await books.payday.last(here);
    assert.deepEqual({ ...last, paid: slips(last) }, { ...outcome, paid: slips(outcome) });
    await books.wages.undo(last);
  }
});

test('a passbook’s figures lead to its balance, and show wages apart from the peshgi', async () => {
  const { books, here, rekhaId, enter } = await withPeshgi();
  await enter('writeOff', 8, '4,000');
  const { opening, earned, writtenOff, paid, due, wagesDue } = await books.passbook.summary(here);
  assert.deepEqual(
    [opening, earned, writtenOff, paid, due, wagesDue],
    [350_00, 5400_00, 4000_00, 25_300_00, -15_550_00, 5450_00],
  );
  assert.equal((await books.wages.kharchiSheet(here))[0].wagesDue, wagesDue);

  const rekha = { ...here, workerId: rekhaId };
  assert.equal((await books.passbook.summary(rekha)).holdsAdvance, false);
  await enter('advance', 3, '500', { workerId: rekhaId });
  assert.equal((await books.passbook.summary(rekha)).holdsAdvance, true);
});

test('a double tap pays once, with the amounts, modes and omissions that were chosen', async () => {
  const { books, here, week, workerId, rekhaId } = await workedWeek();
  for (const due of [510000, 480000]) {
    const plan = await planned(books, week, {
      [workerId]: { paid: 30000, mode: 'upi' },
      [rekhaId]: { leftOut: true },
    });
    assert.deepEqual(plan.byMode, { cash: 0, upi: 30000, bank: 0 });
    const taps = await Promise.allSettled([1, 2].map(() => agreed(books.payday.payAll, plan)));
    assert.deepEqual(
      taps.map(({ status }) => status),
      ['fulfilled', 'rejected'],
    );
    assert.equal((await books.wages.account(here)).due, due);
  }
  assert.deepEqual(
    (await books.passbook.entries(here)).rows.map(({ kind, mode, from }) => [kind, mode, from]),
    [
      ['balance', 'upi', null],
      ['settlement', 'upi', march(2)],
    ],
  );
  assert.ok((await rowsOf(books, week)).find((row) => row.workerId === rekhaId).marked);
});

test('odd rupees are settled on payday, and undoing the payday takes back all of it', async () => {
  const { books, database, here, week, rekhaId } = await workedWeek();
  const { wageEntries, accounts } = await allRows(database);
  const [, rekha] = await rowsOf(books, week);
  const changes = { [rekhaId]: await changed(rekha, { paid: '3,350' }, { odd: 'settle' }) };
  const { ids } = await agreed(books.payday.payAll, await planned(books, week, changes));
  assert.equal((await books.wages.account({ ...here, workerId: rekhaId })).due, 0);
  assert.deepEqual(await rowsOf(books, { ...here, to: march(14) }), []);
  await books.wages.undo({ ids });
  const after = await allRows(database);
  assert.deepEqual([after.wageEntries, after.accounts], [wageEntries, accounts]);
});

test('payday’s one question counts those who get money, and names every likely slip', async () => {
  const { books, here, siteId, workerId, rekhaId, enter } = await workedWeek();
  const newcomer = { name: 'Imran', category: 'helper', dailyRate: '0', siteIds: [siteId] };
  const imranId = await agreed(books.workers.save, newcomer);
  await books.attendance.mark({ ...here, workerId: imranId, status: 'full' });
  await enter('advance', 4, '4,000', { workerId: rekhaId });
  const terms = { siteId, to: march(14) };
  const changes = { [workerId]: await changed((await rowsOf(books, terms))[0], { paid: '5,000' }) };
  await enter('advance', 9, '800');
  await assert.rejects(books.payday.payAll(await planned(books, terms, changes)), {
    title: 'Pay ₹5,000 to 1 worker?',
    message: [
      'Wages up to 14 Mar 2026, paid today.\nCash: ₹5,000',
      'Today is not marked yet for Gopal, रेखा.',
      'Imran worked at a rate of ₹0.',
      'You typed ₹5,000 for Gopal when ₹5,400 was payable. That has changed to ₹4,600.',
    ].join('\n\n'),
  });
  await assert.rejects(books.payday.sheet({ ...terms, paidOn: march(13) }), /cannot be before/);
});

test('a row shows what stands at other sites, due or advance, and takes neither off', async () => {
  const { books, week, lakeId, rekhaId, enter } = await workedWeek();
  await enter('extraPay', 4, '400', { siteId: lakeId });
  await enter('advance', 4, '600', { siteId: lakeId, workerId: rekhaId });
  assert.deepEqual(
    (await rowsOf(books, week)).map(({ payable, elsewhere: [other] }) => [payable, other.due]),
    [
      [540000, 40000],
      [333330, -60000],
    ],
  );
});

test('namesakes are told apart by their trade, or else by their phone', async () => {
  const { books, week, rekhaId } = await workedWeek();
  const labelsAfter = async (changes) => {
    await edit(books.workers, rekhaId, changes);
    return (await rowsOf(books, week)).map(({ label }) => label);
  };
  assert.deepEqual(await labelsAfter({ name: 'Gopal' }), ['Gopal (Mistri)', 'Gopal (Helper)']);
  assert.deepEqual(await labelsAfter({ category: 'mistri' }), ['Gopal (no. 1)', 'Gopal (no. 2)']);
  assert.deepEqual(await labelsAfter({ phone: '98765' }), ['Gopal (no phone)', 'Gopal (98765)']);
});
