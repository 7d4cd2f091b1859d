import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dayMade, surplusBackups } from '../../src/services/backup/retention.js';
import { daysIn, momentOf } from '../../src/utils/dates.js';

/** What is kept, newest first, after a backup on each of `days` and the pruning that follows it. */
const keptAfter = (days) =>
  days.reduce((kept, day, number) => {
    const backups = [{ at: momentOf(day).toISOString(), number }, ...kept];
    const surplus = surplusBackups(backups);
    return backups.filter((backup) => !surplus.includes(backup));
  }, []);

const YEAR = daysIn({ from: '2025-03-15', to: '2026-03-14' });
const LAST_WEEK = YEAR.slice(-7).reverse();
const MONTHS = ['2026-03', '2026-02', '2026-01', '2025-12', '2025-11', '2025-10'];
const KEPT = [...LAST_WEEK, ...MONTHS.map((month) => `${month}-01`)];

test('a year of daily backups leaves a week, and the first of each of six months', () => {
  assert.deepEqual(keptAfter(YEAR).map(dayMade), KEPT);
});

test('days and months with no backup do not count', () => {
  const days = ['2024-01-05', '2025-06-09', ...Array(20).fill('2026-03-14')];
  assert.deepEqual(
    keptAfter(days).map(({ number }) => number),
    [21, 20, 19, 18, 17, 16, 15, 2, 1, 0],
  );
});

for (const wrongDays of [
  ['2027-03-15', '2027-03-16', '2027-03-17'],
  ['2026-04-20'],
  ['2020-01-01', '2020-01-02'],
]) {
  test(`a clock that jumps to ${wrongDays[0]} and back removes nothing`, () => {
    const kept = keptAfter([...YEAR, ...wrongDays, '2026-03-14']).map(dayMade);
    assert.deepEqual(kept.slice(-KEPT.length), KEPT);
  });
}
