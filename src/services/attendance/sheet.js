import { daysIn, earlierOf } from '../../utils/dates.js';
import { refuse } from '../../utils/refusal.js';
import { tellApart, WORKER } from '../namesakes.js';
import { RATE_ON_DATE } from '../records.js';

/** The kharchi that `worker` was given at :siteId on :date. */
export const KHARCHI_ON_DATE = `(SELECT coalesce(sum(amount), 0) FROM wageEntries
  WHERE siteId = :siteId AND workerId = worker.id AND date = :date
    AND kind = 'advance' AND instalment IS NULL AND moveId IS NULL)`;

// A worker's row for a day. An unmarked row carries the rates that a mark would copy.
const ROWS = `
  SELECT ${WORKER}, mark.status,
    coalesce(otHalfHours, 0) AS otHalfHours, coalesce(amount, 0) AS amount,
    coalesce(rateSnapshot, dailyRate) AS rateSnapshot,
    coalesce(otRateSnapshot, otHourlyRate) AS otRateSnapshot,
    nullif(mark.siteId, :siteId) AS elsewhereId,
    (SELECT name FROM sites WHERE id = mark.siteId AND id <> :siteId) AS elsewhere,
    active AND worker.id IN (SELECT workerId FROM siteWorkers WHERE siteId = :siteId) AS onCrew,
    ${KHARCHI_ON_DATE} AS kharchi
  FROM workers worker
  LEFT JOIN attendance mark ON mark.workerId = worker.id AND mark.date = :date
  ${RATE_ON_DATE}`;

/** The site's crew, and anyone else who has a mark here that day. */
export const sheet = async (tx, { siteId, date }) =>
  tellApart(
    await tx.all(`${ROWS} WHERE onCrew OR mark.siteId = :siteId ORDER BY nameKey, worker.rowid`, {
      siteId,
      date,
    }),
  );

export const rowsOf = (tx, { siteId, date }, workerIds) =>
  tx.all(`${ROWS} WHERE worker.id IN (SELECT value FROM json_each(:workerIds))`, {
    siteId,
    date,
    workerIds,
  });

export async function findRow(tx, day) {
  const [row] = await rowsOf(tx, day, [day.workerId]);
  return row ?? refuse('This worker is no longer in the books');
}

/** The days of a range, since the site began, on which nobody was marked or hired. */
export async function unmarkedDays(tx, { siteId, from, to }) {
  const days = await tx.all(
    `SELECT value FROM json_each(:days)
     WHERE value >= (SELECT startDate FROM sites WHERE id = :siteId)
       AND NOT EXISTS (SELECT 1 FROM dayTotals
         WHERE siteId = :siteId AND date = value AND item IN ('marks', 'dayLabour'))`,
    { siteId, days: daysIn({ from, to: earlierOf(to, tx.today) }) },
  );
  return days.map(({ value }) => value);
}
