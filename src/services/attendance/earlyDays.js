// A site is often added on a later day than work began, and its first week filled in after.
import { shiftDay } from '../../utils/dates.js';
import { beforeSiteBegan, warnIfBeforeSite } from '../slips.js';

const NEAR_DAYS = 7;

/** Whether the user has already agreed to mark a day near this one, before the site's start. */
const isAgreed = (tx, { siteId, date }) =>
  tx.get(
    `SELECT 1 FROM dayTotals WHERE siteId = :siteId AND item = 'marks' AND date BETWEEN :from AND :to
       AND date < (SELECT startDate FROM sites WHERE id = :siteId)`,
    { siteId, from: shiftDay(date, -NEAR_DAYS), to: shiftDay(date, NEAR_DAYS) },
  );

export const earlyDayWords = async (tx, day) =>
  !(await isAgreed(tx, day)) && beforeSiteBegan(tx, day);

export async function warnOfEarlyDay(tx, input) {
  if (input.date < tx.today && !(await isAgreed(tx, input)))
    await warnIfBeforeSite(tx, input, input);
}
