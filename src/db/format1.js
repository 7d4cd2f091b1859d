// Format 1. Saved books depend on every word here: change the schema with a new migration.

const ID = 'id TEXT PRIMARY KEY NOT NULL';
const STAMPS = 'createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL';
const SITE = 'siteId TEXT NOT NULL REFERENCES sites ON DELETE CASCADE';
const OTHER_SITE = 'otherSiteId TEXT REFERENCES sites ON DELETE SET NULL';
const NAME = 'name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60), nameKey TEXT NOT NULL';
const NOTE = 'note TEXT CHECK (length(note) <= 500)';
const MODE = "mode TEXT CHECK (mode IN ('cash', 'upi', 'bank'))";
const UNIT = `
  unit TEXT NOT NULL CHECK (unit IN ('bag', 'kg', 'tonne', 'piece', 'cft', 'cum', 'truck', 'other')),
  unitName TEXT CHECK ((unit = 'other') = (unitName IS NOT NULL))`;

const day = (column) => `${column} TEXT NOT NULL CHECK (${column} GLOB '????-??-??')`;
const whole = (column, least = 0) => `${column} INTEGER NOT NULL CHECK (${column} >= ${least})`;
const flag = (column) => `${column} INTEGER NOT NULL DEFAULT 0 CHECK (${column} IN (0, 1))`;

const NOW = "strftime('%Y-%m-%dT%H:%M:%fZ')";
const preset = (number, name, unit) =>
  `('00000000-0000-4000-8000-00000000000${number}', '${name}', lower('${name}'), '${unit}', 1, ${NOW}, ${NOW})`;

export const schema1 = `
CREATE TABLE sequence (value INTEGER NOT NULL) STRICT;
INSERT INTO sequence VALUES (0);

CREATE TABLE sites (
  ${ID}, ${NAME}, location TEXT, clientName TEXT, ${whole('budget')}, ${day('startDate')},
  status TEXT NOT NULL CHECK (status IN ('active', 'paused', 'completed')),
  ${STAMPS}
) STRICT;

CREATE TABLE workers (
  ${ID}, ${NAME}, phone TEXT,
  category TEXT NOT NULL CHECK (category IN ('mistri', 'skilled', 'helper')),
  trade TEXT, ${flag('active')}, ${STAMPS}
) STRICT;

CREATE TABLE workerRates (
  ${ID}, workerId TEXT NOT NULL REFERENCES workers ON DELETE CASCADE,
  ${day('fromDate')}, ${whole('dailyRate')}, ${whole('otHourlyRate')}, ${STAMPS},
  UNIQUE (workerId, fromDate)
) STRICT;

CREATE TABLE siteWorkers (
  ${ID}, ${SITE}, workerId TEXT NOT NULL REFERENCES workers ON DELETE CASCADE, ${STAMPS},
  UNIQUE (siteId, workerId)
) STRICT;

CREATE TABLE attendance (
  ${ID}, ${SITE}, workerId TEXT NOT NULL REFERENCES workers, ${day('date')},
  status TEXT NOT NULL CHECK (status IN ('full', 'half', 'absent')),
  otHalfHours INTEGER NOT NULL CHECK (otHalfHours BETWEEN 0 AND 24),
  ${whole('rateSnapshot')}, ${whole('otRateSnapshot')}, ${whole('amount')}, ${STAMPS},
  UNIQUE (workerId, date),
  CHECK (status <> 'absent' OR (otHalfHours = 0 AND amount = 0))
) STRICT;
CREATE INDEX attendanceByDay ON attendance (siteId, date, amount, status);
CREATE INDEX attendanceByWorker ON attendance (workerId, siteId, date, amount);

CREATE TABLE wagePayments (
  ${ID}, ${SITE}, workerId TEXT NOT NULL REFERENCES workers, ${day('date')}, ${whole('seq', 1)},
  kind TEXT NOT NULL CHECK (kind IN ('settlement', 'advance', 'balance', 'repayment')),
  ${whole('amount')}, periodStart TEXT, periodEnd TEXT, earned INTEGER, ${MODE}, ${NOTE},
  moveId TEXT, ${OTHER_SITE}, ${STAMPS},
  CHECK ((kind = 'settlement') = coalesce(periodStart <= periodEnd AND earned >= 0, 0)),
  CHECK (kind = 'settlement' OR amount > 0)
) STRICT;
CREATE INDEX wagePaymentsByWorker ON wagePayments (siteId, workerId, kind, seq, amount);
CREATE INDEX settlementsByPeriod ON wagePayments (siteId, workerId, periodEnd, periodStart)
  WHERE periodEnd IS NOT NULL;
CREATE INDEX wagePaymentsInOrder ON wagePayments (siteId, workerId, date, seq);
CREATE INDEX wagePaymentsBySheet ON wagePayments (siteId, coalesce(periodEnd, date));
CREATE INDEX wagePaymentsByMove ON wagePayments (moveId) WHERE moveId IS NOT NULL;

CREATE TABLE suppliers (
  ${ID}, ${NAME} UNIQUE, phone TEXT, materialsSupplied TEXT, ${STAMPS}
) STRICT;

CREATE TABLE openingBalances (
  ${ID}, ${SITE}, supplierId TEXT NOT NULL REFERENCES suppliers,
  amount INTEGER NOT NULL CHECK (amount <> 0), ${STAMPS},
  UNIQUE (siteId, supplierId)
) STRICT;

CREATE TABLE materials (${ID}, ${NAME} UNIQUE, ${UNIT}, ${flag('isPreset')}, ${STAMPS}) STRICT;
INSERT INTO materials (id, name, nameKey, unit, isPreset, createdAt, updatedAt) VALUES
  ${preset(1, 'Cement', 'bag')}, ${preset(2, 'Steel', 'kg')}, ${preset(3, 'Bricks', 'piece')},
  ${preset(4, 'Sand', 'cft')}, ${preset(5, 'Gravel', 'cft')};

CREATE TABLE lowStockLevels (
  ${ID}, ${SITE}, materialId TEXT NOT NULL REFERENCES materials ON DELETE CASCADE,
  ${whole('quantity', 1)}, ${STAMPS},
  UNIQUE (siteId, materialId)
) STRICT;

CREATE TABLE stockEntries (
  ${ID}, ${SITE}, materialId TEXT NOT NULL REFERENCES materials, ${day('date')},
  place INTEGER NOT NULL CHECK (place IN (0, 1, 2)), ${whole('seq', 1)},
  kind TEXT NOT NULL
    CHECK (kind IN ('delivery', 'use', 'waste', 'count', 'return', 'transferIn', 'transferOut')),
  ${whole('quantity')}, amount INTEGER CHECK (amount >= 0),
  supplierId TEXT REFERENCES suppliers, purpose TEXT, purposeKey TEXT, ${NOTE},
  deliveryId TEXT REFERENCES stockEntries ON DELETE CASCADE,
  transferId TEXT, ${OTHER_SITE}, ${STAMPS},
  CHECK ((kind = 'count') = (place = 1)),
  CHECK (kind = 'count' OR quantity > 0),
  CHECK ((kind IN ('use', 'waste', 'count')) = (amount IS NULL)),
  CHECK ((kind IN ('delivery', 'return')) = (supplierId IS NOT NULL)),
  CHECK ((kind IN ('transferIn', 'transferOut')) = (transferId IS NOT NULL)),
  CHECK (kind = 'return' OR deliveryId IS NULL)
) STRICT;
CREATE INDEX stockInOrder ON stockEntries (siteId, materialId, date, place, seq, kind, quantity);
CREATE INDEX stockByKind ON stockEntries (siteId, kind, materialId, date, quantity, amount);
CREATE UNIQUE INDEX oneCountADay ON stockEntries (siteId, materialId, date) WHERE kind = 'count';
CREATE INDEX deliveriesInOrder ON stockEntries (siteId, date, seq) WHERE kind = 'delivery';
CREATE INDEX stockBySupplier ON stockEntries (supplierId, materialId, kind, date, seq)
  WHERE supplierId IS NOT NULL;
CREATE INDEX stockByDelivery ON stockEntries (deliveryId) WHERE deliveryId IS NOT NULL;
CREATE INDEX stockByTransfer ON stockEntries (transferId) WHERE transferId IS NOT NULL;

CREATE TABLE deliveries (
  ${ID} REFERENCES stockEntries ON DELETE CASCADE,
  challanNo TEXT, challanKey TEXT, challanPhoto TEXT,
  ${whole('typedQuantity', 1)}, ${UNIT}, ${whole('unitRate')},
  ${whole('perNumerator', 1)}, ${whole('perDenominator', 1)}, ${flag('totalTyped')}, ${STAMPS}
) STRICT;
CREATE INDEX deliveriesByChallan ON deliveries (challanKey) WHERE challanKey IS NOT NULL;
CREATE UNIQUE INDEX deliveriesByPhoto ON deliveries (challanPhoto) WHERE challanPhoto IS NOT NULL;

CREATE TABLE ledgerEntries (
  ${ID}, ${SITE}, supplierId TEXT NOT NULL REFERENCES suppliers, ${day('date')}, ${whole('seq', 1)},
  type TEXT NOT NULL CHECK (type IN ('bill', 'payment', 'advance', 'return', 'discount', 'refund')),
  ${whole('amount')}, ${MODE}, ${NOTE}, ${flag('inSpend')},
  stockEntryId TEXT UNIQUE REFERENCES stockEntries ON DELETE CASCADE,
  paidWithId TEXT UNIQUE REFERENCES stockEntries ON DELETE SET NULL,
  restOfId TEXT UNIQUE REFERENCES ledgerEntries ON DELETE CASCADE,
  ${STAMPS},
  CHECK (stockEntryId IS NOT NULL OR (amount > 0 AND type <> 'return')),
  CHECK (inSpend = 0 OR (type = 'bill' AND stockEntryId IS NULL))
) STRICT;
CREATE INDEX ledgerInOrder ON ledgerEntries (siteId, supplierId, date, seq, type, amount);
CREATE INDEX billsInSpend ON ledgerEntries (siteId, date, seq, amount) WHERE inSpend = 1;
CREATE INDEX discountsByDay ON ledgerEntries (siteId, date, amount) WHERE type = 'discount';

CREATE TABLE expenses (
  ${ID}, ${SITE}, ${day('date')}, ${whole('seq', 1)},
  category TEXT NOT NULL CHECK (length(category) BETWEEN 1 AND 60),
  ${whole('amount', 1)}, ${NOTE}, ${STAMPS}
) STRICT;
CREATE INDEX expensesInOrder ON expenses (siteId, date, seq, amount);

CREATE TABLE backupLog (
  ${ID}, kind TEXT NOT NULL CHECK (kind IN ('local', 'cloud')), at TEXT NOT NULL,
  fileName TEXT NOT NULL, ${whole('sizeBytes')},
  result TEXT NOT NULL CHECK (result IN ('ok', 'failed')), error TEXT, ${STAMPS}
) STRICT;

CREATE TABLE restoreMarker (settings TEXT NOT NULL) STRICT;
`;
