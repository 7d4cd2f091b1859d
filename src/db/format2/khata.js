import {
  copy,
  copyAsEntries,
  day,
  ENTRY,
  HEAD,
  MODE,
  NOTE,
  postedWhenChanged,
  SITE,
  STAMPS,
  whole,
} from './columns.js';

// Format 1 kept a second row here for each delivery and return. Those now post for themselves.
export const khata = {
  replaces: ['openingBalances', 'ledgerEntries'],
  tables: `
    CREATE TABLE openingBalances (
      ${ENTRY}, ${SITE}, supplierId TEXT NOT NULL REFERENCES suppliers,
      amount INTEGER NOT NULL CHECK (amount <> 0), ${STAMPS},
      UNIQUE (siteId, supplierId)
    ) STRICT;
    ${postedWhenChanged('openingBalances')}

    CREATE TABLE khataEntries (
      ${ENTRY}, ${SITE}, supplierId TEXT NOT NULL REFERENCES suppliers, ${day('date')},
      type TEXT NOT NULL CHECK (type IN ('bill', 'payment', 'advance', 'discount', 'refund')),
      ${whole('amount', 1)}, ${MODE}, ${NOTE}, ${HEAD},
      challanId TEXT REFERENCES challans (id) ON DELETE SET NULL,
      restOfId TEXT REFERENCES khataEntries (id) ON DELETE CASCADE,
      ${STAMPS},
      CHECK (head IS NULL OR type = 'bill')
    ) STRICT;
    CREATE UNIQUE INDEX paidWithChallan ON khataEntries (challanId) WHERE challanId IS NOT NULL;
    CREATE UNIQUE INDEX restOfPayment ON khataEntries (restOfId) WHERE restOfId IS NOT NULL;
    ${postedWhenChanged('khataEntries')}`,
  fill: (tx) =>
    tx.exec(`
      ${copyAsEntries('old_openingBalances', 'openingBalances', 'id, siteId, supplierId, amount')}
      ${copy(
        'old_ledgerEntries WHERE stockEntryId IS NULL',
        'khataEntries',
        'seq, id, siteId, supplierId, date, type, amount, mode, note, restOfId',
        { head: "iif(inSpend, 'other', NULL)", challanId: 'paidWithId' },
      )}`),
  sameCounts: {
    openingBalances: 'openingBalances',
    'ledgerEntries WHERE stockEntryId IS NULL': 'khataEntries',
    "ledgerEntries WHERE type = 'return'": "stockEntries WHERE kind = 'return'",
  },
};
