import {
  copy,
  day,
  ENTRY,
  flag,
  MODE,
  NOTE,
  OTHER_SITE,
  postedWhenChanged,
  SITE,
  STAMPS,
  whole,
} from './columns.js';

// `paymentId` ties extra pay or a cut to the payment whose odd rupees it settles.
// `advanceStates` is worked out: what stands after each entry, with no row where all of it is zero.
export const wages = {
  replaces: ['wagePayments'],
  tables: `
    CREATE TABLE wageEntries (
      ${ENTRY}, ${SITE}, workerId TEXT NOT NULL REFERENCES workers, ${day('date')},
      kind TEXT NOT NULL CHECK (kind IN ('opening', 'settlement', 'balance', 'advance', 'repayment',
        'writeOff', 'extraPay', 'cut', 'instalment')),
      ${whole('amount')}, ${flag('isAdvance')}, instalment INTEGER CHECK (instalment >= 0),
      recovered INTEGER NOT NULL DEFAULT 0 CHECK (recovered >= 0),
      periodStart TEXT, periodEnd TEXT, earned INTEGER, ${MODE}, ${NOTE},
      moveId TEXT, ${OTHER_SITE}, paymentId TEXT REFERENCES wageEntries (id) ON DELETE CASCADE,
      ${STAMPS},
      CHECK ((kind = 'settlement') = coalesce(periodStart <= periodEnd AND earned IS NOT NULL, 0)),
      CHECK (kind <> 'instalment' OR instalment IS NOT NULL),
      CHECK (kind IN ('settlement', 'instalment') OR amount + recovered > 0)
    ) STRICT;
    CREATE INDEX wageEntriesInOrder ON wageEntries (siteId, workerId, date);
    CREATE INDEX settlementsByPeriod ON wageEntries (siteId, workerId, periodEnd, periodStart)
      WHERE periodEnd IS NOT NULL;
    CREATE INDEX wageEntriesByMove ON wageEntries (moveId) WHERE moveId IS NOT NULL;
    CREATE INDEX wageEntriesByPayment ON wageEntries (paymentId) WHERE paymentId IS NOT NULL;
    CREATE UNIQUE INDEX workerOpenings ON wageEntries (siteId, workerId) WHERE kind = 'opening';
    ${postedWhenChanged('wageEntries')}

    CREATE TABLE advanceStates (
      seq INTEGER PRIMARY KEY REFERENCES wageEntries ON DELETE CASCADE,
      ${whole('peshgi')}, ${whole('instalment')}, kharchi INTEGER NOT NULL
    ) STRICT;`,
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
