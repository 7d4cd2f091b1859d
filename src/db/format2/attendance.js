import { copyAsEntries, day, postedWhenChanged, SITE, STAMPS, whole } from './columns.js';

// Marks are most of the books, so they have one index: a mark is found by its worker and its day.
export const attendance = {
  replaces: ['attendance'],
  tables: `
    CREATE TABLE attendance (
      seq INTEGER PRIMARY KEY, id TEXT NOT NULL,
      ${SITE}, workerId TEXT NOT NULL REFERENCES workers, ${day('date')},
      status TEXT NOT NULL CHECK (status IN ('full', 'half', 'absent')),
      otHalfHours INTEGER NOT NULL CHECK (otHalfHours BETWEEN 0 AND 24),
      ${whole('rateSnapshot')}, ${whole('otRateSnapshot')}, ${whole('amount')}, ${STAMPS},
      UNIQUE (workerId, date),
      CHECK (status <> 'absent' OR (otHalfHours = 0 AND amount = 0))
    ) STRICT;
    ${postedWhenChanged('attendance')}`,
  fill: (tx) =>
    tx.exec(
      copyAsEntries(
        'old_attendance',
        'attendance',
        'id, siteId, workerId, date, status, otHalfHours, rateSnapshot, otRateSnapshot, amount',
      ),
    ),
  sameCounts: { attendance: 'attendance', workerRates: 'workerRates' },
};
