import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { agreed, edit, march, newBooks } from '../support/books.js';

// Marks fall on the first ten days of March, so this one is always free for a wrongly dated mark.
const FREE_DAY = march(12);

const day = fc.integer({ min: 1, max: 10 }).map(march);
const money = (most) =>
  fc.integer({ min: 1, max: most * 100 }).map((paise) => (paise / 100).toFixed(2));
const rates = fc.record({ dailyRate: money(1500), otHourlyRate: money(200) });
const worked = fc
  .tuple(fc.constantFrom('full', 'half', 'absent'), fc.integer({ min: 0, max: 24 }))
  .map(([status, halves]) => ({ status, hours: status === 'absent' ? '0' : String(halves / 2) }));

/** Ways to arrive at a mark. Each enters something, and returns the correction that it still needs. */
const MARK_SLIPS = {
  async letter({ mark }, { right, wrong }) {
    await agreed(mark, { ...right, ...wrong });
    return () => agreed(mark, right);
  },
  async site({ mark }, { right, otherSiteId }) {
    await agreed(mark, { ...right, siteId: otherSiteId });
    return () => agreed(mark, { ...right, hours: '', moveHere: true });
  },
  async date({ mark, redate }, { right }) {
    await agreed(mark, { ...right, date: FREE_DAY });
    await agreed(redate, { ...right, date: FREE_DAY, toDate: right.date });
  },
  async clearedAndUndone({ mark, clear, undo }, { right }) {
    await agreed(mark, right);
    return async () => agreed(undo, { ...right, changes: await agreed(clear, right) });
  },
  async movedAndUndone({ mark, undo }, { right, wrong, otherSiteId }) {
    await agreed(mark, right);
    const there = { ...right, ...wrong, siteId: otherSiteId, moveHere: true };
    return async () => agreed(undo, { ...there, changes: await agreed(mark, there) });
  },
};

/** The same for a raise. A wrong date is one that no other raise has. */
const RAISE_SLIPS = {
  late:
    (subject, { right }) =>
    () =>
      agreed(subject.save, { ...right, correctMarked: true }),
  async figures(subject, { right, wrong }) {
    await agreed(subject.save, { ...right, ...wrong });
    return () => agreed(subject.fix, { ...right, on: right.from });
  },
  async date(subject, { right, wrongDay }) {
    const id = await agreed(subject.save, { ...right, from: wrongDay });
    return () => edit(subject, id, { from: right.from, correctMarked: true });
  },
  async both(subject, { right, wrong, wrongDay }) {
    const id = await agreed(subject.save, { ...right, ...wrong, from: wrongDay });
    return () => edit(subject, id, { ...right, correctMarked: true });
  },
  async oneTooMany(subject, { right, wrong, wrongDay }) {
    await agreed(subject.save, right);
    const id = await agreed(subject.save, { ...right, ...wrong, from: wrongDay });
    return () => subject.remove({ id, confirmed: ['markedDays=correct'] });
  },
};

const slipOf = (slips) => fc.constantFrom(...Object.keys(slips));

const story = fc.record({
  first: fc.record({ right: rates, wrong: rates, turn: fc.nat(99) }),
  raiseDays: fc.uniqueArray(day, { minLength: 6, maxLength: 6 }),
  raises: fc.array(
    fc.record({ right: rates, wrong: rates, slip: slipOf(RAISE_SLIPS), turn: fc.nat(99) }),
    { maxLength: 3 },
  ),
  marks: fc.uniqueArray(
    fc.record({
      date: day,
      site: fc.nat(1),
      right: worked,
      wrong: worked,
      slip: slipOf(MARK_SLIPS),
      turn: fc.nat(99),
    }),
    { minLength: 4, maxLength: 8, selector: ({ date }) => date },
  ),
});

/** New books, and the story's entries as inputs for them. */
async function staged({ first, raiseDays, raises, marks }) {
  const { books, workerId, siteId, lakeId } = await newBooks();
  const sites = [siteId, lakeId];
  return {
    books,
    fixFirst: (which) => books.rates.fix({ workerId, on: '2026-01-01', ...first[which] }),
    raises: raises.map((raise, index) => ({
      ...raise,
      right: { ...raise.right, workerId, from: raiseDays[index] },
      wrongDay: raiseDays[index + 3],
    })),
    marks: marks.map((mark) => ({
      ...mark,
      right: { ...mark.right, workerId, date: mark.date, siteId: sites[mark.site] },
      otherSiteId: sites[1 - mark.site],
    })),
  };
}

const SITE_NAME = '(SELECT name FROM sites WHERE sites.id = siteId) AS site';
const figuresOf = (books) =>
  books.read(async (tx) => [
    await tx.all('SELECT fromDate, dailyRate, otHourlyRate FROM workerRates ORDER BY 1, 2, 3'),
    await tx.all(`SELECT date, ${SITE_NAME}, status, otHalfHours, rateSnapshot, otRateSnapshot, amount
      FROM attendance ORDER BY 1`),
    await tx.all(`SELECT ${SITE_NAME}, owed, earned FROM accounts ORDER BY 1`),
    await tx.all(`SELECT date, ${SITE_NAME}, cost, heads FROM dayTotals ORDER BY 1`),
  ]);

async function enteredRight(told) {
  const { books, fixFirst, raises, marks } = await staged(told);
  await fixFirst('right');
  for (const { right } of raises) await agreed(books.rates.save, right);
  for (const { right } of marks) await books.attendance.mark(right);
  return figuresOf(books);
}

async function enteredWrongAndCorrected(told) {
  const { books, fixFirst, raises, marks } = await staged(told);
  await fixFirst('wrong');
  const due = [{ turn: told.first.turn, correct: () => fixFirst('right') }];
  for (const raise of raises)
    due.push({ ...raise, correct: await RAISE_SLIPS[raise.slip](books.rates, raise) });
  for (const mark of marks)
    due.push({ ...mark, correct: await MARK_SLIPS[mark.slip](books.attendance, mark) });
  for (const { correct } of due.sort((a, b) => a.turn - b.turn)) await correct?.();
  return figuresOf(books);
}

test('marks and rates entered wrongly, and corrected in any order, equal those entered right', () =>
  fc.assert(
    fc.asyncProperty(story, async (told) =>
      assert.deepEqual(await enteredWrongAndCorrected(told), await enteredRight(told)),
    ),
    { seed: 2027, numRuns: 25, endOnFailure: true },
  ));
