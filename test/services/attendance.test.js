import assert from 'node:assert/strict';
import { test } from 'node:test';
import { totalDay, usualOvertime } from '../../src/services/attendance/marks.js';
import { agreed, allRows, edit, fullBooks, march, newBooks } from '../support/books.js';

const marksOn = async (books, day) =>
  (await books.attendance.sheet(day)).map(({ status, amount, elsewhere }) =>
    elsewhere ? `at ${elsewhere}` : status && `${status} ${amount}`,
  );

test('thirty taps sent at once land in order', async () => {
  const { books, here } = await newBooks();
  const taps = Array.from({ length: 30 }, (_, index) => ['absent', 'full', 'half'][index % 3]);
  const saves = await Promise.all(taps.map((status) => books.attendance.mark({ ...here, status })));
  assert.deepEqual(
    saves.map(([{ after }]) => after.status),
    taps,
  );
  assert.deepEqual(await marksOn(books, here), ['half 45000', null]);
});

test('a settled day asks before any change, and not for a tap that changes nothing', async () => {
  const { books, database, here, lakeId } = await fullBooks();
  const day = { ...here, date: march(2) };
  const before = await allRows(database);
  await books.attendance.mark({ ...day, status: 'full' });
  const changes = [
    () => books.attendance.mark({ ...day, status: 'half' }),
    () => books.attendance.mark({ ...day, hours: '1' }),
    () => books.attendance.mark({ ...day, siteId: lakeId, status: 'full', moveHere: true }),
    () => books.attendance.clear(day),
    () => books.attendance.redate({ ...day, toDate: march(13) }),
    () => books.attendance.overtimeAll({ ...day, hours: '1' }),
    () => books.attendance.halveDay(day),
    () => books.rates.save({ ...day, from: march(2), dailyRate: '1', correctMarked: true }),
    () => books.rates.fix({ ...day, on: march(2), dailyRate: '1' }),
  ];
  for (const change of changes) await assert.rejects(change, { code: 'settled' });
  assert.deepEqual(await allRows(database), before);
});

test('"Mark all" on a past day names anyone with no mark in the 14 days before', async () => {
  const { books, here, lakeId, rekhaId } = await newBooks();
  await books.attendance.mark({ ...here, siteId: lakeId, date: '2026-02-17', status: 'absent' });
  await books.attendance.mark({ ...here, workerId: rekhaId, date: '2026-02-16', status: 'full' });
  await assert.rejects(
    books.attendance.markAll({ ...here, date: march(3), status: 'half' }),
    /2 workers will be marked half day on 3 Mar 2026[^]*away: रेखा\.$/,
  );
});

test('the whole crew’s saves pass over a mark elsewhere, and Undo spares later changes', async () => {
  const { books, here, lakeId, rekhaId } = await newBooks();
  const { attendance } = books;
  const changes = await attendance.markAll(here);
  await attendance.mark({ ...here, workerId: rekhaId, status: 'half' });
  await attendance.undo({ ...here, changes });
  assert.deepEqual(await marksOn(books, here), [null, 'half 27778']);

  await attendance.mark({ ...here, siteId: lakeId, status: 'full' });
  assert.deepEqual(await attendance.markAll({ ...here, status: 'absent' }), []);
  assert.deepEqual(await attendance.overtimeAll({ ...here, hours: '4' }), []);
  await attendance.mark({ ...here, workerId: rekhaId, status: 'full', hours: '1' });
  const overtime = await attendance.overtimeAll({ ...here, hours: '4' });
  const halved = await attendance.halveDay(here);
  assert.deepEqual(await marksOn(books, here), ['at Lakeview Flats', 'half 59778']);
  await attendance.undo({ ...here, changes: halved });
  await attendance.undo({ ...here, changes: overtime });
  assert.deepEqual(await marksOn(books, here), ['at Lakeview Flats', 'full 63555']);
  assert.equal(totalDay(await attendance.sheet({ ...here, siteId: lakeId })).wages, 90000);
});

test('a blocked day names the mark and its overtime, and an undone move is back at its own site', async () => {
  const { books, here, lakeId } = await newBooks();
  const there = { ...here, siteId: lakeId };
  await books.attendance.mark({ ...there, status: 'full', hours: '2.5' });
  await assert.rejects(books.attendance.mark({ ...here, status: 'absent' }), {
    message:
      'Gopal is already marked present at Lakeview Flats on 14 Mar 2026, with 2.5 hours of overtime.',
  });
  const changes = await books.attendance.mark({ ...here, status: 'absent', moveHere: true });
  assert.deepEqual(await marksOn(books, here), ['absent 0', null]);
  await books.attendance.undo({ ...here, changes });
  assert.deepEqual(await marksOn(books, there), ['full 115000', null]);
});

test('an undone Clear brings back the rates that the mark had copied, even for one who has left', async () => {
  const { books, here, workerId } = await newBooks();
  await books.attendance.mark({ ...here, status: 'full', hours: '1' });
  await edit(books.workers, workerId, { dailyRate: '1', reason: 'raise', active: false });
  await books.attendance.undo({ ...here, changes: await books.attendance.clear(here) });
  assert.deepEqual(await marksOn(books, here), ['full 100000', null]);
});

test('a mark that a wrong clock left ahead is re-dated to a free day, at that day’s rates', async () => {
  const { phone, books, here } = await newBooks();
  const ahead = { ...here, date: '2027-03-14' };
  await books.rates.save({ ...here, from: '2026-04-01', dailyRate: '1,000', otHourlyRate: '125' });
  await books.attendance.mark({ ...here, status: 'half' });
  phone.at = new Date('2027-03-14T10:00');
  await books.attendance.mark({ ...ahead, status: 'full', hours: '2' });
  phone.at = new Date('2026-03-14T10:00');

  const redate = (toDate) => books.attendance.redate({ ...ahead, toDate });
  await assert.rejects(redate(march(15)), /later than today/);
  await assert.rejects(redate(march(14)), /Gopal is already marked half day on 14 Mar 2026/);
  await redate(march(13));
  assert.deepEqual(await marksOn(books, { ...here, date: march(13) }), ['full 110000', null]);
  await assert.rejects(redate(march(12)), /no longer in the books/);
});

test('days before the site began are asked about once, and in one question', async () => {
  const { books, here, rekhaId } = await newBooks();
  const early = { ...here, date: '2025-10-31', status: 'full' };
  await assert.rejects(books.attendance.mark(early), { code: 'beforeSite' });
  await assert.rejects(books.attendance.markAll(early), /31 Oct 2025 is before .+ began/);
  await books.attendance.markAll({ ...early, confirmed: ['pastDay'] });
  assert.deepEqual(await marksOn(books, early), ['full 90000', 'full 55555']);
  await books.attendance.mark({ ...early, workerId: rekhaId, date: '2025-10-27' });
  await assert.rejects(books.attendance.mark({ ...early, date: '2025-03-14' }), {
    code: 'beforeSite',
  });
});

test('a day marked by mistake is cleared at once, here only, and Undo brings it back whole', async () => {
  const { books, here, lakeId, rekhaId } = await newBooks();
  const { attendance } = books;
  await attendance.mark({ ...here, siteId: lakeId, status: 'full' });
  await attendance.mark({ ...here, workerId: rekhaId, status: 'full', hours: '1' });
  await assert.rejects(attendance.clearAll(here), /has 1 mark here, with wages of ₹635.55/);
  const changes = await attendance.clearAll({ ...here, confirmed: ['clearAll'] });
  assert.deepEqual(await marksOn(books, here), ['at Lakeview Flats', null]);
  await attendance.undo({ ...here, changes });
  assert.deepEqual(await marksOn(books, here), ['at Lakeview Flats', 'full 63555']);
});

test('a day with marks or day labour is not unmarked', async () => {
  const { books, here } = await newBooks();
  await books.attendance.mark({ ...here, status: 'absent' });
  await books.dayLabour.save({ ...here, date: march(12), heads: '6' });
  assert.deepEqual(
    await books.attendance.unmarkedDays({ ...here, from: march(11), to: march(15) }),
    [march(11), march(13)],
  );
});

test('a hajri of overtime goes by the standard day, in half hours and within twelve hours', () => {
  const halfHours = (hoursPerDay) => usualOvertime(hoursPerDay).map(({ value }) => value);
  assert.deepEqual([8, 8.5, 13].map(halfHours), [
    [2, 4, 8, 16],
    [2, 4, 9, 17],
    [2, 4, 13],
  ]);
});

test('a row shows the kharchi given here that day, and no peshgi or moved advance', async () => {
  const { books, here, siteId, lakeId } = await newBooks();
  const give = (amount, more) =>
    agreed(books.wages.save, { ...here, kind: 'advance', amount, ...more });
  await give('200');
  await give('100');
  await give('400', { date: march(13) });
  await give('5,000', { instalment: '500' });
  await give('800', { siteId: lakeId });
  await agreed(books.movedAdvances.save, {
    ...here,
    siteId: lakeId,
    toSiteId: siteId,
    amount: '800',
  });
  assert.deepEqual(
    (await books.attendance.sheet(here)).map(({ kharchi }) => kharchi),
    [30000, 0],
  );
});
