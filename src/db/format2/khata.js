import {
  copy,
  copyAsEntries,
  day,
  ENTRY,
  HEAD,
  ID,
  MODE,
  NOTE,
  postedWhenChanged,
  SITE,
  STAMPS,
  whole,
} from './columns.js';

const SUPPLIER = 'supplierId TEXT NOT NULL REFERENCES suppliers';
const dayOrNull = (column) => `${column} TEXT CHECK (${column} GLOB '????-??-??')`;

// Format 1 could leave a discount above its payment's rest. It stands until a save lowers that rest.
const NOTE_RESTS = `
  UPDATE khataEntries SET restWhenLeft = payment.toSettle - payment.amount
  FROM (
    SELECT id, amount, coalesce(own.bill, max(0, owed + amount + coalesce(opening, 0))) AS toSettle
    FROM (
      SELECT id, siteId, supplierId, amount, paidWithId,
        sum(iif(type IN ('bill', 'refund'), amount, -amount))
          OVER (PARTITION BY siteId, supplierId ORDER BY date, seq) AS owed
      FROM old_ledgerEntries)
    LEFT JOIN (SELECT siteId, supplierId, amount AS opening FROM openingBalances) USING (siteId, supplierId)
    LEFT JOIN (
      SELECT coalesce(deliveryId, id) AS paidWithId, sum(iif(kind = 'delivery', amount, -amount)) AS bill
      FROM old_stockEntries WHERE kind IN ('delivery', 'return') GROUP BY 1) own USING (paidWithId)
  ) payment WHERE payment.id = restOfId;`;

// Format 1 saved the shares of one payment at one moment, in a row, and with nothing to join them.
const JOIN_SHARES = `
  UPDATE khataEntries SET splitId = split.id
  FROM (
    SELECT min(id) AS id, min(seq) AS first, max(seq) AS last FROM khataEntries
    WHERE type = 'payment' AND challanId IS NULL GROUP BY supplierId, date, mode, createdAt
    HAVING count(*) > 1 AND count(*) = count(DISTINCT siteId) AND count(*) = last - first + 1
  ) split WHERE seq BETWEEN first AND last;`;

// Format 1 kept a second row here for each delivery and return. Those post for themselves.
export const khata = {
  replaces: ['openingBalances', 'ledgerEntries'],
  tables: `
    CREATE TABLE openingBalances (
      ${ENTRY}, ${SITE}, ${SUPPLIER},
      amount INTEGER NOT NULL CHECK (amount <> 0), ${dayOrNull('date')}, ${STAMPS},
      UNIQUE (siteId, supplierId)
    ) STRICT;
    ${postedWhenChanged('openingBalances')}

    CREATE TABLE khataEntries (
      ${ENTRY}, ${SITE}, ${SUPPLIER}, ${day('date')},
      type TEXT NOT NULL CHECK (type IN ('bill', 'payment', 'advance', 'discount', 'refund')),
      ${whole('amount', 1)}, ${MODE}, ${NOTE}, ${HEAD},
      quantity INTEGER CHECK (quantity > 0), rate INTEGER CHECK (rate >= 0), unitName TEXT,
      challanId TEXT REFERENCES challans (id) ON DELETE SET NULL,
      billId TEXT REFERENCES khataEntries (id) ON DELETE SET NULL,
      ${dayOrNull('upTo')}, splitId TEXT,
      restOfId TEXT REFERENCES khataEntries (id) ON DELETE CASCADE, restWhenLeft INTEGER,
      materialOff INTEGER NOT NULL DEFAULT 0, workforceOff INTEGER NOT NULL DEFAULT 0,
      otherOff INTEGER NOT NULL DEFAULT 0, ${STAMPS},
      CHECK (type = 'bill' OR coalesce(head, quantity) IS NULL),
      CHECK ((quantity IS NULL) = (rate IS NULL)),
      CHECK (type = 'payment' OR coalesce(billId, upTo, splitId) IS NULL)
    ) STRICT;
    CREATE UNIQUE INDEX paidWithChallan ON khataEntries (challanId) WHERE challanId IS NOT NULL;
    CREATE UNIQUE INDEX paidWithBill ON khataEntries (billId) WHERE billId IS NOT NULL;
    CREATE UNIQUE INDEX restOfPayment ON khataEntries (restOfId) WHERE restOfId IS NOT NULL;
    CREATE INDEX sharesOfPayment ON khataEntries (splitId) WHERE splitId IS NOT NULL;
    CREATE INDEX discountsInOrder ON khataEntries (supplierId, siteId, date) WHERE type = 'discount';
    ${postedWhenChanged('khataEntries')}

    CREATE TABLE agreedAmounts (
      ${ID}, ${SITE}, ${SUPPLIER} ON DELETE CASCADE, ${whole('amount', 1)}, ${STAMPS},
      UNIQUE (siteId, supplierId)
    ) STRICT;

    CREATE TABLE tallies (
      ${ENTRY}, siteId TEXT REFERENCES sites ON DELETE CASCADE, ${SUPPLIER} ON DELETE CASCADE,
      ${day('date')}, agreed INTEGER NOT NULL, inBooks INTEGER NOT NULL, ${NOTE}, ${STAMPS}
    ) STRICT;
    CREATE INDEX talliesInOrder ON tallies (supplierId, date);`,
  fill: (tx) =>
    tx.exec(`
      ${copyAsEntries('old_openingBalances', 'openingBalances', 'id, siteId, supplierId, amount')}
      ${copy(
        'old_ledgerEntries WHERE stockEntryId IS NULL',
        'khataEntries',
        'seq, id, siteId, supplierId, date, type, amount, mode, note, restOfId',
        { head: "iif(inSpend, 'other', NULL)", challanId: 'paidWithId' },
      )}
      ${NOTE_RESTS}
      ${JOIN_SHARES}`),
  sameCounts: {
    openingBalances: 'openingBalances',
    'ledgerEntries WHERE stockEntryId IS NULL': 'khataEntries',
    "ledgerEntries WHERE type = 'return'": "stockEntries WHERE kind = 'return'",
  },
};
