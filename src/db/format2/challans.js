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
export const challans = {
  replaces: ['deliveries'],
  tables: `
    CREATE TABLE challans (
      ${ENTRY}, ${SITE}, ${day('date')},
      source TEXT NOT NULL CHECK (source IN ('supplier', 'cash', 'client')),
      supplierId TEXT REFERENCES suppliers, challanNo TEXT, challanKey TEXT,
      ${whole('bill')}, unshared INTEGER NOT NULL DEFAULT 0, ${flag('pending')},
      ${MODE}, ${NOTE}, ${STAMPS},
      CHECK ((source = 'supplier') = (supplierId IS NOT NULL))
    ) STRICT;
    CREATE INDEX challansInOrder ON challans (siteId, date);
    CREATE INDEX challansByNumber ON challans (challanKey) WHERE challanKey IS NOT NULL;
    CREATE INDEX pendingChallans ON challans (siteId, supplierId, date) WHERE pending = 1;
    ${postedWhenChanged('challans')}

    CREATE TABLE challanLines (
      ${ID} REFERENCES stockEntries (id) ON DELETE CASCADE, ${whole('position', 1)},
      ${whole('typedQuantity', 1)}, ${UNIT}, ${whole('perNumerator', 1)}, ${whole('perDenominator', 1)},
      unitRate INTEGER CHECK (unitRate >= 0), typedAmount INTEGER CHECK (typedAmount >= 0),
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
        'id, typedQuantity, unit, unitName, perNumerator, perDenominator, unitRate',
        { position: 1, typedAmount: 'iif(totalTyped, amount, NULL)', price: 'amount' },
      )}`);
    await renewKeys(tx, 'challans', 'challanNo', 'challanKey');
  },
  sameCounts: {
    deliveries: 'challanLines',
    "ledgerEntries WHERE type = 'bill' AND stockEntryId IS NOT NULL": 'challans',
  },
};
