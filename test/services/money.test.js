import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fillWithSample, SAMPLES } from '../../dev/samples/index.js';
import { ENTRY_KINDS } from '../../src/constants/entries.js';
import { clientStatement, moneyWentPaper } from '../../src/reports/clientPapers.js';
import { suggestedHead } from '../../src/services/money/expenses.js';
import { sumOf } from '../../src/utils/numbers.js';
import { agreed, edit, fullBooks, march, newBooks, rupees } from '../support/books.js';
import { createPhone } from '../support/phone.js';

async function allPages(read, input) {
  const first = await read(input);
  for (let { next } = first; next;) {
    const page = await read({ ...input, offset: next });
    first.rows.push(...page.rows);
    next = page.next;
  }
  return first;
}

const services = await createPhone().start();
await fillWithSample(services, { ...SAMPLES.usual, days: 100 });
const sample = services.store.getState().books;
const [{ id: sampleSiteId }] = await sample.sites.list();
const RANGES = [{}, { from: '2026-02-01', to: '2026-02-28' }].map((range) => ({
  siteId: sampleSiteId,
  ...range,
}));

test('the cash book runs from brought forward to its balance, in any dates and mode', async () => {
  for (const scope of RANGES.flatMap((range) => [range, { ...range, mode: 'bank' }])) {
    const book = await allPages(sample.cashBook.page, scope);
    let balance = book.broughtForward;
    for (const row of book.rows.reverse()) {
      balance += row.cash;
      assert.equal(row.balance, balance);
      assert.ok(ENTRY_KINDS[row.kind].form);
    }
    assert.equal(book.balance, balance);
    assert.equal(book.moneyIn + book.moneyOut, sumOf(book.rows, 'amount'));
  }
});

test('a search of the cash book reaches the oldest entry, by its words or its amount', async () => {
  const found = async (search) =>
    (await allPages(sample.cashBook.page, { ...RANGES[0], search })).rows;
  const [own] = await found('OWN  money');
  assert.deepEqual([own.kind, own.amount], ['ownMoney', 1_00_000_00]);
  assert.ok((await found('₹100000')).some(({ id }) => id === own.id));
  assert.deepEqual(await found('nobody'), []);
});

test('each head opens its items, and each item its entries, and all of them add up', async () => {
  for (const scope of RANGES) {
    const figures = await sample.dashboard.figures(scope);
    for (const { head, total, items } of (await sample.spend.breakdown(scope)).heads) {
      assert.equal(total, figures[head]);
      for (const { spellings, cost, label } of items.filter(({ type }) => type !== 'gangAdvance')) {
        const entries = await allPages(sample.spend.entries, { ...scope, head, spellings });
        assert.deepEqual([entries.total, sumOf(entries.rows, 'cost')], [cost, cost], label);
      }
    }
    const { rows, total } = await allPages(sample.expenses.list, scope);
    assert.equal(sumOf(rows, 'amount'), total);
  }
});

test('a category remembers its head, two spellings are one, and no mode is invented', async () => {
  const { books, here } = await newBooks();
  const id = await books.expenses.save({ ...here, category: 'Pipes', amount: '100' });
  await books.expenses.save({ ...here, category: 'pipes ', amount: '50', head: 'material' });
  await books.expenses.save({ ...here, category: 'PIPES', amount: '25', head: 'material' });
  const draft = await books.expenses.draft(here);
  assert.deepEqual(
    ['Pipes', 'Tools'].map((typed) => suggestedHead(draft, typed)),
    ['material', 'other'],
  );
  assert.equal(suggestedHead(await books.expenses.draft({ id }), 'Pipes'), 'other');
  await edit(books.expenses, id, { amount: '110' });
  const { categories, rows } = await books.expenses.list(here);
  assert.deepEqual(
    categories.map(({ head, cost }) => [head, cost]),
    [
      ['other', 110_00],
      ['material', 75_00],
    ],
  );
  assert.equal(rows.at(-1).mode, null);
});

test('there is no balance until money is put in, and a receipt past the contract is asked about', async () => {
  const { books, here, siteId } = await newBooks();
  await books.expenses.save({ ...here, category: 'Tea', amount: '100' });
  await books.cashEntries.save({ ...here, kind: 'takenOut', amount: '100' });
  assert.equal((await books.cashBook.page({ siteId })).isFunded, false);
  await books.earlier.save({ siteId, contract: '1,000', received: '900' });
  const receipt = (amount) => books.cashEntries.save({ ...here, kind: 'receipt', amount });
  await assert.rejects(receipt('150'), { name: 'Warning', message: /₹50 more than the contract/ });
  await assert.rejects(receipt('0'), /more than zero/);
  await receipt('100');
  const { isFunded, balance } = await books.cashBook.page({ siteId });
  assert.deepEqual([isFunded, balance], [true, -100_00]);
  assert.equal((await books.cashBook.page({ siteId, mode: 'bank' })).isFunded, false);
});

test('dues include a completed site and a worker who has left', async () => {
  const { books, here, siteId, workerId } = await newBooks();
  await books.attendance.mark({ ...here, status: 'full' });
  await edit(books.workers, workerId, { active: false });
  await edit(books.sites, siteId, { status: 'completed' });
  const { toPay, total } = await books.dues.all();
  assert.deepEqual(
    [toPay.map(({ name }) => name), total],
    [['Gopal'], { toPay: 900_00, advances: 0 }],
  );
});

test('dues keep a person’s sites together, and never set an advance against a due', async () => {
  const { books, here, lakeId, workerId, rekhaId } = await newBooks();
  await edit(books.workers, rekhaId, { name: 'Gopal' });
  const open = (more) => books.workerOpenings.save({ ...here, ...more });
  await open({ opening: '400' });
  await open({ opening: '700', workerId: rekhaId });
  await open({ opening: '500', workerId, siteId: lakeId });
  await open({ opening: '50', workerId: rekhaId, siteId: lakeId, isAdvance: true });
  const { toPay, advances } = await books.dues.all();
  assert.deepEqual(
    [...toPay, ...advances].map(({ label, owed, owedInAll }) => [label, owed, owedInAll]),
    [
      ['Gopal (Mistri)', 500_00, 900_00],
      ['Gopal (Mistri)', 400_00, 900_00],
      ['Gopal (Helper)', 700_00, 700_00],
      ['Gopal (Helper)', -50_00, -50_00],
    ],
  );
});

test('the client’s statement carries no cost, and both papers keep names as text', async () => {
  const { books, siteId, ids } = await fullBooks();
  const name = '<i>Rao & Sons</i>';
  await edit(books.sites, siteId, { name, clientName: name, contract: '5,00,000' });
  await edit(books.cashEntries, ids.receipt, { note: name });
  await edit(books.expenses, ids.expense, { category: name });
  const statement = clientStatement(await books.clientPapers.account({ siteId }), rupees).html;
  const spend = await books.clientPapers.moneyWent({ siteId });
  const costs = moneyWentPaper(spend, rupees).html;
  assert.deepEqual(
    [...new Set(statement.match(/₹[\d,.]+/g))],
    ['₹5,00,000', '₹60,000', '₹4,40,000'],
  );
  assert.ok(costs.includes(rupees(spend.total)));
  for (const html of [statement, costs]) assert.doesNotMatch(html, /<i>|undefined|null|false|NaN/);
});

test('the cash book tells apart two workers of one name, and finds each by what differs', async () => {
  const { books, siteId } = await newBooks();
  for (const [name, trade] of [
    ['Raju', 'Mason'],
    ['Raju', 'Painter'],
    ['Mohan', 'Mason'],
  ]) {
    const workerId = await agreed(books.workers.save, {
      name,
      trade,
      category: 'mistri',
      dailyRate: '900',
      siteIds: [siteId],
    });
    await agreed(books.wages.save, {
      siteId,
      workerId,
      kind: 'advance',
      date: march(9),
      amount: '500',
    });
  }
  const names = async (search) =>
    (await books.cashBook.page({ siteId, search })).rows.map(({ name }) => name);
  assert.deepEqual(await names(''), ['Mohan', 'Raju (Painter)', 'Raju (Mason)']);
  assert.deepEqual(await names('painter'), ['Raju (Painter)']);
});
