import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { daysBetween, shiftDay } from '../../src/utils/dates.js';
import { moneyText } from '../../src/utils/money.js';
import { edit, fullBooks, march, newBooks } from '../support/books.js';

const daysAgo = fc.integer({ min: 0, max: 150 }).map((days) => shiftDay(march(14), -days));
const entry = fc.record({
  type: fc.constantFrom('bill', 'bill', 'bill', 'refund', 'payment', 'advance', 'discount'),
  date: daysAgo,
  paise: fc.integer({ min: 1, max: 1e9 }),
});
const signed = ({ type, paise }) => (['bill', 'refund'].includes(type) ? paise : -paise);
const net = (entries) => entries.reduce((total, each) => total + signed(each), 0);

/** Sets debits against the oldest credits one by one, as a munshi would. */
function unpaidByHand(opening, entries) {
  const lines = [
    { date: '2025-11-01', left: opening },
    ...entries.map((each) => ({ date: each.date, left: signed(each) })),
  ];
  let paid = lines.reduce((total, { left }) => total + Math.max(0, -left), 0);
  return lines.flatMap(({ date, left }) => {
    const cleared = Math.min(paid, Math.max(0, left));
    paid -= cleared;
    return left > cleared ? { age: daysBetween(date, march(14)), left: left - cleared } : [];
  });
}

test('list, pages, statement and ageing agree on any khata', async () => {
  const agree = fc.asyncProperty(
    fc.integer({ min: -2e9, max: 9e9 }),
    fc.array(entry, { maxLength: 90, size: 'max' }),
    daysAgo,
    daysAgo,
    async (opening, typed, ...ends) => {
      const { books, services, siteId, supplierId } = await newBooks();
      const scope = { siteId, supplierId };
      await books.suppliers.setOpening({
        ...scope,
        opening: moneyText(opening),
        isAdvance: opening < 0,
      });
      for (const each of typed)
        await books.khata.save({ ...scope, ...each, amount: moneyText(each.paise) });
      const entries = typed.toSorted((a, b) => a.date.localeCompare(b.date));
      const balance = opening + net(entries);

      const listed = (await books.suppliers.list(scope)).rows.find(
        (row) => row.supplierId === supplierId,
      );
      const unpaid = unpaidByHand(opening, entries);
      const aged = (least, most) =>
        unpaid.reduce(
          (total, { age, left }) => total + (age >= least && age <= most ? left : 0),
          0,
        );
      assert.deepEqual(
        [listed.balance, listed.oldestUnpaidDays],
        [balance, unpaid[0]?.age ?? null],
      );
      assert.equal((await books.khata.statement(scope)).khata.closing, balance);
      assert.deepEqual((await books.khata.ageing(scope)).buckets, [
        aged(0, 30),
        aged(31, 60),
        aged(61, 90),
        aged(91, 999),
      ]);
      assert.equal(aged(0, 999), Math.max(0, balance));

      for (const [from, to] of [ends.sort(), ['2000-01-01', march(14)]]) {
        const broughtForward = opening + net(entries.filter(({ date }) => date < from));
        const inRange = entries.filter(({ date }) => date >= from && date <= to);
        const running = [];
        for (let offset = 0; offset !== null;) {
          const page = await books.khata.page({ ...scope, from, to, offset, limit: 7 });
          assert.deepEqual(
            [page.broughtForward, page.closing],
            [broughtForward, broughtForward + net(inRange)],
          );
          running.push(...page.rows.map((row) => row.balance));
          offset = page.next;
        }
        assert.deepEqual(
          running.reverse(),
          inRange.map((_, index) => broughtForward + net(inRange.slice(0, index + 1))),
        );
      }
      await services.close();
    },
  );
  await fc.assert(agree, { seed: 2026, numRuns: 30, endOnFailure: true });
});

test('a payment can leave the rest as a discount, or be split across sites', async () => {
  const { books, here, siteId, lakeId, raoId } = await fullBooks();
  const id = await books.khata.save({
    ...here,
    supplierId: raoId,
    type: 'payment',
    amount: '15,900',
    discountRest: true,
  });
  async function latest() {
    const [{ kind: type, amount, balance }] = (
      await books.khata.page({ ...here, supplierId: raoId })
    ).rows;
    return [type, amount, balance];
  }
  assert.deepEqual(await latest(), ['discount', 10000, 0]);
  await edit(books.khata, id, { amount: '15,500' });
  assert.deepEqual(await latest(), ['discount', 50000, 0]);
  await books.khata.remove({ id });
  assert.deepEqual(await latest(), ['challan', 1600000, 1600000]);

  await assert.rejects(books.khata.payAcrossSites(here), /at least one site/);
  await books.khata.payAcrossSites({ ...here, [siteId]: '40,000', [lakeId]: '500' });
  const { accounts, total } = await books.khata.allSites(here);
  assert.deepEqual([accounts.map(({ balance }) => balance), total], [[-50000, 19000], -31000]);
});

test('an advance hides nothing that is owed, and a delivery’s bill cannot be changed here', async () => {
  const { books, here, raoId } = await fullBooks();
  await books.khata.save({ ...here, supplierId: raoId, type: 'advance', amount: '20,000' });
  const { toPay, advances } = await books.suppliers.list(here);
  assert.deepEqual([toPay, advances], [4019000, 400000]);
  const bill = (await books.khata.page(here)).rows.at(-1);
  await assert.rejects(books.khata.remove(bill), /no longer in the books/);
});

test('a bill counted in spend is listed with the expenses, and the site card agrees with the dashboard', async () => {
  const { books, here, siteId } = await fullBooks();
  const { rows, total } = await books.expenses.list(here);
  assert.deepEqual(
    [rows.map(({ category }) => category), total],
    [['Transport', 'Kaveri Traders'], 975050],
  );
  const { headcount, hasRecords, ...spend } = await books.spend.dashboard({ siteId });
  assert.deepEqual((await books.sites.cards()).find(({ id }) => id === siteId).spend, spend);
  assert.deepEqual(
    [hasRecords, headcount.map(({ present }) => present).join('')],
    [true, '02210000000000'],
  );
});
