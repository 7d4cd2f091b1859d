import assert from 'node:assert/strict';
import { test } from 'node:test';
import { planPayday } from '../../src/services/wages/payday.js';
import { agreed, edit, fullBooks, march } from '../support/books.js';

const partsOf = ({ name, halfDays, otHalfHours, earned, kharchi, broughtForward, payable }) => [
  name,
  halfDays,
  otHalfHours,
  earned,
  kharchi,
  broughtForward,
  payable,
];

test('the parts of a payday row add up, and a kharchi entered late still shows as kharchi', async () => {
  const { books, here, siteId } = await fullBooks();
  await books.wages.save({ ...here, kind: 'advance', date: march(2), amount: '200' });
  await agreed(books.attendance.mark, { ...here, date: march(2), hours: '1' });
  const { rows, total } = await books.payday.sheet({ siteId, to: march(14) });
  assert.deepEqual(rows.map(partsOf), [
    ['Gopal', 2, 0, 90000, 20000, 10000, 80000],
    ['रेखा', 3, 4, 99333, 150000, 0, 0],
  ]);
  assert.equal(total, 80000);
});

test('a double tap pays once, with the amounts, modes and omissions that were chosen', async () => {
  const { books, here, siteId, workerId, rekhaId, date: to } = await fullBooks();
  for (const due of [60000, 30000]) {
    const plan = planPayday((await books.payday.sheet({ siteId, to })).rows, {
      [workerId]: { amount: 30000, mode: 'upi' },
      [rekhaId]: { leftOut: true },
    });
    assert.deepEqual(plan.byMode, { cash: 0, upi: 30000, bank: 0 });
    const taps = await Promise.allSettled(
      [1, 2].map(() => books.payday.payAll({ siteId, to, ...plan })),
    );
    assert.deepEqual(
      taps.map(({ status }) => status),
      ['fulfilled', 'rejected'],
    );
    assert.equal((await books.wages.account(here)).due, due);
  }
  const { rows } = await books.passbook.payments(here);
  assert.deepEqual(
    rows.slice(0, 2).map(({ kind, mode, from }) => [kind, mode, from]),
    [
      ['balance', 'upi', null],
      ['settlement', 'upi', march(4)],
    ],
  );
  assert.ok(
    (await books.payday.sheet({ siteId, to })).rows.find((row) => row.workerId === rekhaId).marked,
  );
});

test('payday shows an advance at another site without taking it off', async () => {
  const { books, here, lakeId, rekhaId } = await fullBooks();
  await books.attendance.mark({ ...here, siteId: lakeId, workerId: rekhaId, status: 'full' });
  const [row] = (await books.payday.sheet({ siteId: lakeId, to: march(14) })).rows;
  assert.deepEqual(
    [row.payable, row.elsewhere[0].siteName, row.elsewhere[0].advance],
    [15555, 'Neem Villa', 50667],
  );
});

test('a settlement comes prefilled, names a clash, and keeps its earned figure through an edit', async () => {
  const { books, here, ids } = await fullBooks();
  const draft = await books.settlements.draft(here);
  assert.deepEqual([draft.from, draft.to, draft.paid], [march(4), march(14), '900']);
  await assert.rejects(books.settlements.save({ ...draft, from: march(3) }), {
    fields: { from: '2 Mar – 3 Mar 2026 is already settled' },
  });
  await agreed(books.attendance.clear, { ...here, date: march(2) });
  await edit(books.settlements, ids.settlement, { paid: '1,400' });
  const { earned, earnedNow, amount } = (await books.passbook.payments(here)).rows.at(-1);
  assert.deepEqual([earned, earnedNow, amount], [180000, 90000, 140000]);
});

test('with today settled, the form offers the days that a deleted settlement left open', async () => {
  const { books, here, ids } = await fullBooks();
  await books.settlements.save(await books.settlements.draft(here));
  assert.equal((await books.settlements.draft(here)).from, null);
  await books.wages.remove({ id: ids.settlement });
  const { from, to } = await books.settlements.draft(here);
  assert.deepEqual([from, to], [march(2), march(3)]);
  assert.equal((await books.settlements.figures({ ...here, from, to })).payable, 150000);
});

test('the passbook, the statement and the muster tell the same story', async () => {
  const { books, siteId, rekhaId } = await fullBooks();
  const account = { siteId, workerId: rekhaId };
  const pages = [
    await books.passbook.payments({ ...account, limit: 2 }),
    await books.passbook.payments({ ...account, limit: 2, offset: 2 }),
  ];
  assert.deepEqual(
    pages.flatMap(({ rows }) => rows.map(({ balance }) => balance)),
    [-50667, -90667, -100667],
  );
  const { broughtForward, earned, paid, closing } = await books.wageSheets.statement({
    ...account,
    from: march(3),
    to: march(5),
  });
  assert.deepEqual([broughtForward, earned, paid, closing], [55555, 43778, 190000, -90667]);
  const { totals } = await books.wageSheets.muster({ siteId, from: march(2), to: march(8) });
  assert.deepEqual(totals, {
    halfDays: 9,
    otHalfHours: 4,
    earned: 369333,
    advances: 150000,
    paid: 180000,
  });
});
