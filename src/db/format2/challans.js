import {
  copy,
  day,
  ENTRY,
  flag,
  ID,
  MODE,
  NOTE,
  postedWhenChanged,
  SITE,
  STAMPS,
  UNIT,
  whole,
} from './columns.js';
import { renewKeys } from './names.js';

// A format 1 delivery becomes a challan of one line. It takes its bill's place in the khata.
const DELIVERIES = `(
  SELECT delivery.*, entry.siteId, entry.supplierId, entry.date, entry.amount, entry.note, bill.seq
  FROM old_deliveries delivery
  JOIN old_stockEntries entry ON entry.id = delivery.id
  JOIN old_ledgerEntries bill ON bill.stockEntryId = delivery.id)`;

// A line is a stock entry, which holds its stock quantity and value, with the terms on the paper.
// Its `gst` is in hundredths of a percent, and its `price` is null while it has none.
export const challans = {
  replaces: ['deliveries'],
  tables: `
    CREATE TABLE challans (
      ${ENTRY}, ${SITE}, ${day('date')},
      source TEXT NOT NULL CHECK (source IN ('supplier', 'cash', 'client')),
      supplierId TEXT REFERENCES suppliers, challanNo TEXT, challanKey TEXT,
      ${whole('charges')} DEFAULT 0, typedTotal INTEGER CHECK (typedTotal >= 0),
      ${whole('bill')}, unshared INTEGER NOT NULL DEFAULT 0, ${flag('pending')},
      ${MODE}, ${NOTE}, ${STAMPS},
      CHECK ((source = 'supplier') = (supplierId IS NOT NULL)),
      CHECK (source = 'supplier' OR NOT pending),
      CHECK (source <> 'client' OR bill = 0)
    ) STRICT;
    CREATE INDEX challansInOrder ON challans (siteId, date);
    CREATE INDEX challansByNumber ON challans (challanKey) WHERE challanKey IS NOT NULL;
    CREATE INDEX pendingChallans ON challans (siteId, supplierId, date) WHERE pending = 1;
    ${postedWhenChanged('challans')}

    CREATE TABLE challanLines (
      ${ID} REFERENCES stockEntries (id) ON DELETE CASCADE, ${whole('position', 1)},
      ${whole('typedQuantity', 1)}, ${UNIT}, ${whole('perNumerator', 1)}, ${whole('perDenominator', 1)},
      unitRate INTEGER CHECK (unitRate >= 0), typedAmount INTEGER CHECK (typedAmount >= 0),
      gst INTEGER NOT NULL DEFAULT 0 CHECK (gst BETWEEN 0 AND 10000),
      price INTEGER CHECK (price >= 0), ${STAMPS}
    ) STRICT;`,
  async fill(tx) {
    await tx.exec(`
      ${copy(DELIVERIES, 'challans', 'seq, id, siteId, date, supplierId, challanNo, note', {
        source: "'supplier'",
        bill: 'amount',
      })}
      ${copy(
        DELIVERIES,
        'challanLines',
        'id, typedQuantity, unit, unitName, perNumerator, perDenominator',
        {
          position: 1,
          // Format 1 demanded a rate, so a lump sum was entered with a rate of 0.
          unitRate: 'iif(totalTyped, nullif(unitRate, 0), unitRate)',
          typedAmount: 'iif(totalTyped, amount, NULL)',
          price: 'amount',
        },
      )}`);
    await renewKeys(tx, 'challans', 'challanNo', 'challanKey');
  },
  sameCounts: {
    deliveries: 'challanLines',
    "ledgerEntries WHERE type = 'bill' AND stockEntryId IS NOT NULL": 'challans',
  },
};
