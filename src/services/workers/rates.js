import { FIRST_DAY, LAST_DAY } from '../../utils/dates.js';
import { sumOf } from '../../utils/numbers.js';
import { refuse } from '../../utils/refusal.js';
import { priced } from '../attendance/marks.js';
import { updateMarks } from '../attendance/savedMarks.js';
import * as field from '../fields.js';
import { mustFind } from '../records.js';
import { warnIfSettled } from '../wages/periods.js';

export const RATE_RULES = { dailyRate: field.money, otHourlyRate: field.moneyOrZero };

/** Joins `rate`: the rates of `worker` that hold on :date. */
export const RATE_ON_DATE = `
  JOIN workerRates rate ON rate.workerId = worker.id AND rate.fromDate =
    (SELECT max(fromDate) FROM workerRates WHERE workerId = worker.id AND fromDate <= :date)`;

/** Newest first. The oldest has no `from`: it holds for every earlier day. */
export const history = (tx, { workerId }) =>
  tx.all(
    `SELECT id, nullif(fromDate, :first) AS "from", dailyRate, otHourlyRate
     FROM workerRates WHERE workerId = :workerId ORDER BY fromDate DESC`,
    { workerId, first: FIRST_DAY },
  );

/** The marks that a change covers and that hold other rates, as they would be at the new ones. */
async function correctedMarks(tx, { workerId, from, dailyRate, otHourlyRate }) {
  const marks = await tx.all(
    `SELECT mark.*, site.name AS siteName FROM attendance mark JOIN sites site ON site.id = siteId
     WHERE workerId = :workerId AND date >= :from
       AND date < (SELECT coalesce(min(fromDate), :last) FROM workerRates
                   WHERE workerId = :workerId AND fromDate > :from)
       AND (rateSnapshot <> :dailyRate OR otRateSnapshot <> :otHourlyRate)
     ORDER BY date`,
    { workerId, from, dailyRate, otHourlyRate, last: LAST_DAY },
  );
  return marks.map((mark) => ({
    ...mark,
    ...priced({ ...mark, rateSnapshot: dailyRate, otRateSnapshot: otHourlyRate }),
    was: mark.amount,
  }));
}

export async function previewCorrection(tx, input) {
  const typed = field.peek(input, { ...RATE_RULES, from: field.dayUpTo(tx.today) });
  const days = Object.values(typed).includes(null)
    ? []
    : await correctedMarks(tx, { ...typed, workerId: input.workerId });
  return { days, difference: sumOf(days, 'amount') - sumOf(days, 'was') };
}

export async function changeRates(tx, input) {
  const { from, ...rates } = field.read(input, { ...RATE_RULES, from: field.dayUpTo(tx.today) });
  const { id: workerId } = await mustFind(tx, 'workers', input.workerId);
  const markedEarlier = await tx.get(
    'SELECT 1 FROM attendance WHERE workerId = :workerId AND date < :from LIMIT 1',
    { workerId, from },
  );
  const fromDate = markedEarlier ? from : FIRST_DAY;
  await tx.run(
    'DELETE FROM workerRates WHERE workerId = :workerId AND fromDate BETWEEN :fromDate AND :from',
    { workerId, fromDate, from },
  );
  const [inForce] = (await history(tx, { workerId })).filter((rate) => (rate.from ?? '') < from);
  // The same rates again are no change, and must not cut short one that is dated earlier.
  const isSame =
    inForce?.dailyRate === rates.dailyRate && inForce.otHourlyRate === rates.otHourlyRate;
  const id = isSame ? inForce.id : await tx.insert('workerRates', { workerId, fromDate, ...rates });
  if (input.correctMarked) {
    const marks = await correctedMarks(tx, { workerId, from, ...rates });
    await warnIfSettled(tx, input, marks);
    await updateMarks(tx, marks);
  }
  return id;
}

async function remove(tx, { id }) {
  const { fromDate } = await mustFind(tx, 'workerRates', id);
  if (fromDate === FIRST_DAY) refuse('A worker’s first rates can be changed, but not removed');
  await tx.remove('workerRates', id);
}

export const rates = {
  reads: { history, previewCorrection },
  saves: { change: changeRates, remove },
};
