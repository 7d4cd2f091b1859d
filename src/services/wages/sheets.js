// The figures of the printed wage documents. Both take each entry on its own date, so they agree.
import { CATEGORIES } from '../../constants/kinds.js';
import { FIRST_DAY, shiftDay } from '../../utils/dates.js';
import { totalBalances } from '../../utils/money.js';
import { sumOf } from '../../utils/numbers.js';
import { together } from '../../utils/together.js';
import { dayLabourIn } from '../attendance/dayLabour.js';
import { tellApart, WORKER } from '../namesakes.js';
import { mustFind } from '../records.js';
import { advanceBefore } from './advances.js';
import { RANGE_FIGURES, THE_ACCOUNT } from './balances.js';
import { entriesPage, markedDays, totalMarks } from './passbook.js';
import { LAST_SEQ } from './standing.js';

// An opening balance lies on the first day, and is always brought forward.
const AFTER_OPENING = shiftDay(FIRST_DAY, 1);

export async function statement(tx, { siteId, workerId, from, to }) {
  const scope = { siteId, workerId, from: from ?? AFTER_OPENING, to: to ?? tx.today };
  const { page, days, figures, advance, ...parties } = await together({
    site: mustFind(tx, 'sites', siteId),
    worker: mustFind(tx, 'workers', workerId),
    page: entriesPage(tx, { ...scope, limit: Infinity }),
    days: markedDays(tx, scope),
    figures: tx.get(`SELECT ${RANGE_FIGURES} FROM ${THE_ACCOUNT}`, scope),
    advance: advanceBefore(tx, { ...scope, date: scope.to, seq: LAST_SEQ }),
  });
  return {
    ...parties,
    period: { from, to: scope.to },
    ...days,
    ...figures,
    entries: page.rows.reverse(),
    peshgi: advance.peshgi,
  };
}

const SUMS = [
  'halfDays',
  'otHalfHours',
  'earned',
  'extraPay',
  'cuts',
  'writtenOff',
  'paid',
  'advanced',
];
const IN_MUSTER = 'workerId = worker.id AND siteId = :siteId AND date BETWEEN :from AND :to';
const BALANCES = ['broughtForward', 'closing'];

/** Everyone with a mark, an entry or a balance. Dues and advances are totalled apart. */
export async function muster(tx, { siteId, from, to }) {
  const accounts = await tx.all(
    `SELECT ${WORKER}, ${RANGE_FIGURES},
       (SELECT coalesce(sum(amount), 0) FROM wageEntries WHERE ${IN_MUSTER} AND kind = 'advance') AS advanced,
       (SELECT json_group_array(json_object('date', date, 'status', status,
                 'otHalfHours', otHalfHours, 'rate', rateSnapshot))
        FROM attendance WHERE ${IN_MUSTER}) AS marks
     FROM accounts account CROSS JOIN workers worker ON worker.id = holderId
     WHERE account.siteId = :siteId ORDER BY nameKey, worker.rowid`,
    { siteId, from, to },
  );
  const workers = tellApart(accounts).map((worker) => {
    const marks = JSON.parse(worker.marks);
    return { ...worker, marks, ...totalMarks(marks) };
  });
  const rows = Object.keys(CATEGORIES)
    .flatMap((category) => workers.filter((worker) => worker.category === category))
    .filter((row) => row.marks.length || [...SUMS, ...BALANCES].some((key) => row[key]));
  return {
    site: await mustFind(tx, 'sites', siteId),
    period: { from, to },
    rows,
    dayLabour: await dayLabourIn(tx, { siteId, from, to }),
    totals: Object.fromEntries([
      ...SUMS.map((key) => [key, sumOf(rows, key)]),
      ...BALANCES.map((key) => [key, totalBalances(rows.map((row) => row[key]))]),
    ]),
  };
}

export const wageSheets = { reads: { statement, muster }, saves: {} };
