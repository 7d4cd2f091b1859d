// The rows of each exported table.
import { FIRST_DAY } from '../../utils/dates.js';
import { LINES_OF_ENTRY, withLines } from '../challans/lines.js';
import { nameIn } from '../postings/items.js';
import { describeEntries } from '../postings/sources.js';
import { WORK_NAME } from '../stock/workNames.js';
import { list as workTypes } from '../works/types.js';

const IN_STRETCH = 'siteId = :siteId AND date BETWEEN :from AND :to';
const WORKER = `${nameIn('workers', 'workerId')} AS name`;
const SUPPLIER = `${nameIn('suppliers', 'supplierId')} AS supplierName`;
const OTHER_SITE = `${nameIn('sites', 'otherSiteId')} AS otherSiteName`;
const OF_WORKERS = 'workerId IN (SELECT workerId FROM accounts WHERE siteId = :siteId)';

const posted = (...parts) =>
  parts.map((part) => `(SELECT sum(${part}) FROM postings WHERE seq = entry.seq) AS ${part}`);

const entries =
  (columns, table, where = 'TRUE', order = 'seq') =>
  (tx, stretch) =>
    tx.all(
      `SELECT ${columns} FROM ${table} entry WHERE ${where} AND ${IN_STRETCH} ORDER BY date, ${order}`,
      stretch,
    );

const describedPostings = (where) => async (tx, stretch) =>
  describeEntries(
    tx,
    await tx.all(
      `SELECT source, seq, date, entry.owed, cash, mode, workerId
       FROM accounts CROSS JOIN postings entry ON account = number
       WHERE ${where} AND ${IN_STRETCH} ORDER BY date, seq`,
      stretch,
    ),
  );

const challans = entries(`*, ${SUPPLIER}, ${LINES_OF_ENTRY}`, 'challans');

/** For one site and one stretch of days. */
export const FEEDS = {
  attendance: entries(
    `date, workerId, ${WORKER}, status, otHalfHours, rateSnapshot, otRateSnapshot, amount`,
    'attendance',
    OF_WORKERS,
    'name',
  ),
  dayLabour: entries(`*, ${SUPPLIER}`, 'dayLabour'),
  wages: entries(
    `*, ${WORKER}, ${OTHER_SITE}, ${posted('owed', 'paid', 'cost')}`,
    'wageEntries',
    OF_WORKERS,
  ),
  challans: async (tx, stretch) =>
    (await challans(tx, stretch))
      .map(withLines)
      .flatMap((challan) =>
        challan.lines.map((line, index) => ({ ...line, challan, isFirst: index === 0 })),
      ),
  stock: entries(
    `entry.*, material.name, unit, unitName, ${SUPPLIER}, ${OTHER_SITE}, ${WORK_NAME}, ${posted('cost')},
     (SELECT challanNo FROM challans WHERE id = challanId) AS challanNo,
     (SELECT note FROM challans WHERE id = challanId) AS challanNote`,
    'materials material CROSS JOIN stockEntries',
    'materialId = material.id',
    'place, seq',
  ),
  khata: describedPostings(
    `supplierId IS NOT NULL AND entry.owed IS NOT NULL AND +date > '${FIRST_DAY}'`,
  ),
  expenses: entries(
    `*, ${SUPPLIER}`,
    `(SELECT siteId, date, seq, category, amount, head, mode, note, NULL AS supplierId FROM expenses
      UNION ALL
      SELECT siteId, date, seq, NULL, amount, head, NULL, note, supplierId FROM khataEntries
      WHERE type = 'bill' AND head = 'other')`,
  ),
  cash: describedPostings('cash <> 0'),
  spend: entries('date, head, item, cost', 'dayTotals', 'cost <> 0', 'head, item'),
};

const SITE_NAME = `${nameIn('sites', 'siteId')} AS siteName`;

/** What the sites share: for one `siteId`, or with none for all. */
export const SHARED_FEEDS = {
  workers: (tx, scope) =>
    tx.all(
      `SELECT id AS workerId, * FROM workers WHERE :siteId IS NULL OR id IN (
        SELECT workerId FROM accounts WHERE siteId = :siteId
        UNION SELECT workerId FROM siteWorkers WHERE siteId = :siteId)
      ORDER BY nameKey`,
      scope,
    ),
  suppliers: (tx, scope) =>
    tx.all(
      `SELECT supplier.*, ${SITE_NAME}, agreed.amount AS agreed
      FROM (SELECT siteId, supplierId FROM accounts UNION SELECT siteId, supplierId FROM agreedAmounts) entry
      JOIN suppliers supplier ON supplier.id = entry.supplierId
      LEFT JOIN agreedAmounts agreed USING (siteId, supplierId)
      WHERE siteId = coalesce(:siteId, siteId) ORDER BY nameKey, siteName`,
      scope,
    ),
  tallies: (tx, scope) =>
    tx.all(
      `SELECT *, ${nameIn('suppliers', 'supplierId')} AS name, ${SITE_NAME} FROM tallies entry
      WHERE coalesce(siteId = :siteId, :siteId IS NULL) AND date BETWEEN :from AND :to
      ORDER BY date, seq`,
      scope,
    ),
  norms: async (tx) =>
    (await workTypes(tx)).flatMap((type) => type.norms.map((norm) => ({ ...norm, type }))),
};
