import {
  copy,
  day,
  ENTRY,
  MODE,
  NOTE,
  OTHER_SITE,
  postedWhenChanged,
  SITE,
  STAMPS,
  whole,
} from './columns.js';

export const wages = {
  replaces: ['wagePayments'],
  tables: `
    CREATE TABLE wageEntries (
      ${ENTRY}, ${SITE}, workerId TEXT NOT NULL REFERENCES workers, ${day('date')},
      kind TEXT NOT NULL CHECK (kind IN ('settlement', 'advance', 'balance', 'repayment')),
      ${whole('amount')}, periodStart TEXT, periodEnd TEXT, earned INTEGER, ${MODE}, ${NOTE},
      moveId TEXT, ${OTHER_SITE}, ${STAMPS},
      CHECK ((kind = 'settlement') = coalesce(periodStart <= periodEnd AND earned >= 0, 0)),
      CHECK (kind = 'settlement' OR amount > 0)
    ) STRICT;
    CREATE INDEX wageEntriesInOrder ON wageEntries (siteId, workerId, date);
    CREATE INDEX settlementsByPeriod ON wageEntries (siteId, workerId, periodEnd, periodStart)
      WHERE periodEnd IS NOT NULL;
    CREATE INDEX wageEntriesByMove ON wageEntries (moveId) WHERE moveId IS NOT NULL;
    ${postedWhenChanged('wageEntries')}`,
  fill: (tx) =>
    tx.exec(
      copy(
        'old_wagePayments',
        'wageEntries',
        `seq, id, siteId, workerId, date, kind, amount, periodStart, periodEnd, earned, mode, note,
         moveId, otherSiteId`,
      ),
    ),
  sameCounts: { wagePayments: 'wageEntries' },
};
