import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pick } from '../../dev/replay/pick.js';
import { agreed, edit, fullBooks, march } from '../support/books.js';
import { answering, workedWeek } from '../support/wages.js';

test('a settlement comes prefilled, names a clash, and keeps its earned figure through an edit', async () => {
  const { books, here, ids } = await fullBooks();
  const draft = await books.settlements.draft(here);
  assert.deepEqual([draft.from, draft.to, draft.paid], [march(4), march(14), '1,000']);
  await assert.rejects(books.settlements.save({ ...draft, from: march(3) }), {
    fields: { from: '2 Mar – 3 Mar 2026 is already settled' },
    entry: { kind: 'settlement', id: ids.settlement },
  });
  await agreed(books.attendance.clear, { ...here, date: march(2) });
  await edit(books.settlements, ids.settlement, { paid: '1,400' });
  const { rows } = await books.passbook.entries(here);
  const { earned, earnedNow, amount } = rows.find(({ id }) => id === ids.settlement);
  assert.deepEqual([earned, earnedNow, amount], [180000, 90000, 140000]);
});

test('with today settled, the form pays a balance, or the days that a deletion left open', async () => {
  const { books, here, ids } = await fullBooks();
  await agreed(books.settlements.save, { ...(await books.settlements.draft(here)), paid: '700' });
  const proposal = async () =>
    Object.values(pick(await books.settlements.draft(here), ['kind', 'from', 'to', 'paid']));
  assert.deepEqual(await proposal(), ['balance', undefined, undefined, '300']);
  await books.wages.remove({ id: ids.settlement });
  assert.deepEqual(await proposal(), ['settlement', march(2), march(3), '1,800']);
});

test('Saturday’s wages entered on Monday leave Monday’s kharchi for the next payday', async () => {
  const { books, week, enter } = await workedWeek();
  await enter('advance', 9, '800');
  const payableOn = async (day) =>
    (await books.settlements.figures({ ...week, paidOn: march(day) })).payable;
  assert.deepEqual([await payableOn(9), await payableOn(7)], [460000, 540000]);
});

test('paying less to someone with a peshgi asks where the difference goes', async () => {
  for (const [answer, peshgi, left] of [
    ['owed', 2400000, '1,400'],
    ['peshgi', 2260000, '0'],
  ]) {
    const { books, here, week, enter } = await workedWeek();
    await enter('peshgi', 1, '25,000', { instalment: '1,000' });
    await answering({ less: answer }, books.settlements.save, {
      ...week,
      paid: '3,000',
      recovered: '1,000',
    });
    assert.equal((await books.wages.account(here)).peshgi, peshgi);
    assert.equal((await books.settlements.draft(here)).paid, left);
  }
});

test('a round payment can settle the odd rupees, which go when it is changed or deleted', async () => {
  const { books, here, week, enter } = await workedWeek();
  await enter('extraPay', 4, '37.50');
  const standing = async () =>
    Object.values(pick(await books.wages.account(here), ['earned', 'due']));
  const settle = (typed) => answering({ odd: 'settle' }, books.settlements.save, typed);
  const id = await settle({ ...week, paid: '5,400' });
  await edit(books.settlements, id, { note: 'At the gate' });
  assert.deepEqual(await standing(), [540000, 0]);

  await settle({ ...week, id, paid: '5,500' });
  assert.deepEqual(await standing(), [550000, 0]);
  const { earnedThen, earned } = (await books.settlements.draft({ id })).figures;
  assert.deepEqual([earnedThen, earned], [550000, 550000]);

  await books.wages.remove({ id });
  assert.deepEqual(await standing(), [543750, 543750]);
});

test('a likely slip is asked about before it is saved', async () => {
  const { books, here, week } = await workedWeek();
  const asks = (saving, message) => assert.rejects(saving, { name: 'Warning', message });
  const settle = (typed) => books.settlements.save({ ...week, paid: '5,400', ...typed });
  const enter = (kind, typed) => books.wages.save({ ...here, kind, amount: '100', ...typed });

  await asks(settle({ paid: '54,000' }), /₹54,000 is far more than the ₹5,400 payable/);
  await asks(settle({ paid: '4,000', typedAgainst: 450000 }), /when ₹4,500 was payable/);
  await asks(settle({ paidOn: march(5) }), /before the period ends on 7 Mar/);
  await asks(settle({ to: march(14), paidOn: march(14) }), /Today is not marked yet for Gopal/);
  await asks(enter('advance', { date: '2025-03-14' }), /before Neem Villa began/);
  await asks(enter('advance', { amount: '50,000' }), /more than a month’s wages/);
  await settle();
  await asks(enter('repayment'), /There is no advance to repay/);
  await asks(enter('instalment', { instalment: '500' }), /no advance on that date/);
  await asks(enter('cut', { date: march(4) }), /2 Mar – 7 Mar 2026 are settled/);
});

test('kharchi handed back before payday raises no question', async () => {
  const { books, here, enter } = await workedWeek();
  await enter('advance', 4, '1,000');
  await books.wages.save({ ...here, kind: 'repayment', date: march(5), amount: '400' });
  assert.equal((await books.settlements.draft(here)).figures.kharchi, 60000);
});

test('an advance cannot shrink under its write-off, and the refusal leads to that', async () => {
  const { books, here, enter } = await workedWeek();
  const opening = (amount) =>
    books.workerOpenings.save({ ...here, opening: amount, isAdvance: true });
  await opening('8,000');
  const id = await enter('writeOff', 8, '2,600');
  await assert.rejects(opening('7,900'), {
    message: /₹2,600 written off on 8 Mar 2026 would be ₹100 more/,
    entry: { kind: 'writeOff', id },
  });
  await agreed(books.attendance.mark, { ...here, status: 'full' });
  await edit(books.wages, id, { amount: '2,500' });
  await assert.rejects(edit(books.wages, id, { amount: '2,501' }), /is only ₹1,700/);
});

test('kharchi to several saves all or none, and is undone together', async () => {
  const { books, here, workerId, rekhaId } = await workedWeek();
  const give = (rekha) =>
    books.wages.giveKharchi({ ...here, amounts: { [workerId]: '500', [rekhaId]: rekha } });
  const given = async () => (await books.wages.kharchiSheet(here)).map((row) => row.given);
  await assert.rejects(give('2k'), {
    fields: { [`amounts.${rekhaId}`]: 'Use digits only, with no letters or signs' },
  });
  await give('');
  const ids = await give('200');
  assert.deepEqual(await given(), [100000, 20000]);
  await books.wages.undo({ ids });
  assert.deepEqual(await given(), [50000, 0]);
});

test('the passbook, the statement and the muster tell the same story', async () => {
  const { books, siteId, rekhaId } = await fullBooks();
  const account = { siteId, workerId: rekhaId };
  const pages = [
    await books.passbook.entries({ ...account, limit: 2 }),
    await books.passbook.entries({ ...account, offset: 2 }),
  ];
  assert.deepEqual(
    pages.flatMap(({ rows }) => rows.map(({ balance }) => balance)),
    [-40667, -40667, -50667, -90667, -100667],
  );
  const dates = { from: march(3), to: march(6) };
  const figures = {
    broughtForward: 55555,
    earned: 43778,
    writtenOff: 10000,
    paid: 150000,
    closing: -40667,
  };
  const { rows, totals } = await books.wageSheets.muster({ siteId, ...dates });
  for (const paper of [await books.wageSheets.statement({ ...account, ...dates }), rows[1]])
    assert.deepEqual(pick(paper, Object.keys(figures)), figures);
  assert.deepEqual(totals.closing, { toPay: 100000, advances: 40667 });
});

test('a statement for all time opens with the opening balance', async () => {
  const { books, siteId, workerId } = await fullBooks();
  const statement = await books.wageSheets.statement({ siteId, workerId });
  assert.deepEqual([statement.broughtForward, statement.closing], [10000, 100000]);
});

test('what a wrong clock left in the future is kept off payday, and can be re-dated', async () => {
  const { books, here, week, enter } = await workedWeek();
  const setAhead = (id, changes) => books.save((tx) => tx.update('wageEntries', id, changes));
  const kharchi = await enter('advance', 4, '800');
  await setAhead(kharchi, { date: '2027-03-04' });
  assert.equal((await books.settlements.draft(here)).paid, '5,400');
  await edit(books.wages, kharchi, { date: march(4) });

  const id = await books.settlements.save({ ...week, paid: '4,600' });
  await setAhead(id, { date: '2027-03-07', periodEnd: '2027-03-07' });
  await edit(books.settlements, id, { to: march(7), paidOn: march(7) });
  const { from, paid } = await books.settlements.draft(here);
  assert.deepEqual([from, paid], [march(8), '0']);
});
