import assert from 'node:assert/strict';
import { test } from 'node:test';
import { totalDay } from '../../src/services/attendance/marks.js';
import { searchWorkers, suggestOvertimeRate } from '../../src/services/workers/workers.js';
import { agreed, allRows, fullBooks, march, newBooks } from '../support/books.js';

test('thirty taps sent at once land in order', async () => {
  const { books, here } = await newBooks();
  const taps = Array.from({ length: 30 }, (_, index) => ['absent', 'full', 'half'][index % 3]);
  const rows = await Promise.all(taps.map((status) => books.attendance.mark({ ...here, status })));
  assert.deepEqual(
    rows.map(({ status }) => status),
    taps,
  );
  assert.deepEqual(totalDay(await books.attendance.sheet(here)), {
    present: 0,
    half: 1,
    absent: 0,
    unmarked: 1,
    wages: 45000,
  });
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
    () => books.rates.change({ ...day, from: march(2), dailyRate: '1', correctMarked: true }),
  ];
  for (const change of changes)
    await assert.rejects(change, {
      code: 'settled',
      message: /Gopal’s wages for 2 Mar – 3 Mar 2026/,
    });
  assert.deepEqual(await allRows(database), before);
});

test('"Mark all present" names newcomers on a past day and those it skips, and Undo spares later changes', async () => {
  const { books, here, lakeId, rekhaId } = await newBooks();
  await books.attendance.mark({ ...here, siteId: lakeId, date: march(2), status: 'absent' });
  await assert.rejects(
    books.attendance.markAll({ ...here, date: march(3) }),
    /2 workers[^]*later: रेखा\.$/,
  );
  const { skipped } = await agreed(books.attendance.markAll, { ...here, date: march(2) });
  assert.deepEqual(
    skipped.map(({ name, elsewhere }) => [name, elsewhere]),
    [['Gopal', 'Lakeview Flats']],
  );

  const { workerIds } = await books.attendance.markAll(here);
  await books.attendance.mark({ ...here, workerId: rekhaId, status: 'half' });
  await books.attendance.undoMarkAll({ ...here, workerIds });
  assert.deepEqual(
    (await books.attendance.sheet(here)).map(({ status }) => status),
    [null, 'half'],
  );
  assert.deepEqual(
    await books.attendance.unmarkedDays({ ...here, from: march(12), to: march(15) }),
    [march(12), march(13)],
  );
});

test('the preview of a correction is what the correction then does', async () => {
  const { books, here } = await fullBooks();
  const change = {
    ...here,
    from: march(3),
    dailyRate: '950',
    otHourlyRate: '100',
    correctMarked: true,
  };
  const { days, difference } = await books.rates.previewCorrection(change);
  assert.deepEqual([days.map(({ date }) => date), difference], [[march(3), march(4)], 10000]);
  await agreed(books.rates.change, change);
  assert.equal((await books.wages.account(here)).earned, 280000);
});

test('rates saved unchanged do not cut short a raise dated earlier', async () => {
  const { books, here, workerId } = await fullBooks();
  await books.rates.change({ ...here, from: march(14), dailyRate: '1,000', otHourlyRate: '120' });
  await books.rates.change({ ...here, from: march(9), dailyRate: '1,100', otHourlyRate: '120' });
  assert.equal((await books.workers.get({ id: workerId })).dailyRate, 110000);
});

test('an undone Clear brings back the rates that the mark had copied', async () => {
  const { books, here } = await newBooks();
  await books.attendance.mark({ ...here, status: 'full', hours: '1' });
  await books.rates.change({ ...here, from: march(14), dailyRate: '1' });
  await books.attendance.undoClear({ ...here, cleared: await books.attendance.clear(here) });
  assert.equal((await books.wages.account(here)).earned, 100000);
});

test('the directory warns of a namesake, searches loosely, and suggests an overtime rate', async () => {
  const { books, siteId } = await newBooks();
  await assert.rejects(
    books.workers.save({ name: ' GOPAL ', category: 'helper', dailyRate: '1' }),
    /father’s name or a nickname/,
  );
  assert.deepEqual(
    searchWorkers(await books.workers.list({ siteId }), '  gOP ').map(({ name }) => name),
    ['Gopal'],
  );
  assert.deepEqual(
    [suggestOvertimeRate('900', 8), suggestOvertimeRate('700', 8.5), suggestOvertimeRate('9k', 8)],
    ['113', '82', ''],
  );
});
