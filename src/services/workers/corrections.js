// Which marks a change of rates reaches, and what they would become.
import { LAST_DAY } from '../../utils/dates.js';
import { moreOrLess } from '../../utils/money.js';
import { sumOf } from '../../utils/numbers.js';
import { counted } from '../../utils/text.js';
import { priced } from '../attendance/marks.js';
import { updateMarks } from '../attendance/savedMarks.js';
import { warnIfSettled } from '../attendance/settledDays.js';

/** A worker's rates, oldest first. The oldest is dated before every day. */
export const ratesOf = (tx, workerId) =>
  tx.all('SELECT * FROM workerRates WHERE workerId = :workerId ORDER BY fromDate', { workerId });

export const rateOn = (rates, day) => rates.findLast(({ fromDate }) => fromDate <= day);

/** The days that one of the rates holds: its own date, and the first day after them. */
const spanOf = (rates, { fromDate }) => [
  fromDate,
  rates.find((rate) => rate.fromDate > fromDate)?.fromDate ?? LAST_DAY,
];

/**
 * One of the `rates` is `taken` away, another is `given`, or both. Returns the marked `days` that either
 * holds, at every site, as they would be at the rates of their date; those of them whose wage is `changed`,
 * which an absence never is; and the `difference` to what was earned.
 */
export async function planCorrection(tx, rates, { taken, given }) {
  const after = rates
    .filter((rate) => rate.id !== taken?.id && rate.fromDate !== given?.fromDate)
    .concat(given ?? [])
    .sort((a, b) => (a.fromDate < b.fromDate ? -1 : 1));
  const marks = await tx.all(
    `SELECT DISTINCT mark.*, (SELECT name FROM sites WHERE sites.id = siteId) AS siteName
     FROM json_each(:spans) CROSS JOIN attendance mark
     WHERE workerId = :workerId AND date >= value ->> 0 AND date < value ->> 1 ORDER BY date`,
    {
      workerId: rates[0].workerId,
      spans: [taken && spanOf(rates, taken), given && spanOf(after, given)].filter(Boolean),
    },
  );
  const days = marks.flatMap((mark) => {
    const { dailyRate: rateSnapshot, otHourlyRate: otRateSnapshot } = rateOn(after, mark.date);
    if (mark.rateSnapshot === rateSnapshot && mark.otRateSnapshot === otRateSnapshot) return [];
    return { ...mark, ...priced({ ...mark, rateSnapshot, otRateSnapshot }), was: mark.amount };
  });
  const changed = days.filter(({ amount, was }) => amount !== was);
  return { days, changed, difference: sumOf(days, 'amount') - sumOf(days, 'was') };
}

export const effectWords = ({ changed, difference }, money) =>
  changed.length
    ? `${counted(changed.length, 'marked day')} will earn ${moreOrLess(difference, money)}`
    : 'no wage so far will change';

export async function correctMarks(tx, input, { days }) {
  await warnIfSettled(tx, input, days);
  await updateMarks(tx, days);
}
