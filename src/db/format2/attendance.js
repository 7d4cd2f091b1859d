import {
  copyAsEntries,
  day,
  ENTRY,
  MODE,
  NOTE,
  postedWhenChanged,
  SITE,
  STAMPS,
  whole,
} from './columns.js';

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
    ${postedWhenChanged('attendance')}

    CREATE TABLE dayLabour (
      ${ENTRY}, ${SITE}, ${day('date')},
      category TEXT NOT NULL CHECK (category IN ('mistri', 'skilled', 'helper')),
      heads INTEGER NOT NULL CHECK (heads BETWEEN 1 AND 999),
      rate INTEGER CHECK (rate >= 0), total INTEGER CHECK (total >= 0), ${whole('amount')},
      supplierId TEXT REFERENCES suppliers, ${MODE}, ${NOTE}, ${STAMPS},
      CHECK (amount = coalesce(total, heads * rate, 0)),
      CHECK ((supplierId IS NULL) = (mode IS NOT NULL)),
      CHECK (supplierId IS NOT NULL OR amount > 0)
    ) STRICT;
    CREATE INDEX dayLabourInOrder ON dayLabour (siteId, date);
    ${postedWhenChanged('dayLabour')}`,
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
