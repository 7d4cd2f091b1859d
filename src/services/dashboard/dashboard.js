import { daysIn, FIRST_DAY, shiftDay } from '../../utils/dates.js';
import { together } from '../../utils/together.js';
import { siteSpend } from '../money/spend.js';
import { siteTotals } from '../postings/totals.js';
import { mustFind } from '../records.js';
import { needsAttention } from './attention.js';
import { dayReport } from './dayReport.js';
import { entriesAhead } from './entriesAhead.js';

async function headcount(tx, siteId) {
  const range = { from: shiftDay(tx.today, -13), to: tx.today };
  const days = await siteTotals(tx, { siteId, ...range }, 'date');
  return daysIn(range).map((date) => ({
    date,
    present: days.find((day) => day.date === date)?.heads ?? 0,
  }));
}

/** Which parts of a notebook have been brought in. Null once the site has a day's entry. */
async function firstSteps(tx, siteId) {
  const has = (table, where = 'TRUE') =>
    `EXISTS (SELECT 1 FROM ${table} WHERE siteId = :siteId AND ${where})`;
  const { isRunning, ...steps } = await tx.get(
    `SELECT ${has('dayTotals', `date > '${FIRST_DAY}'`)}
         OR ${has('stockEntries', "kind IN ('use', 'waste', 'count')")} AS isRunning,
       ${has('earlierFigures')} AS figures, ${has('siteWorkers')} AS workers,
       ${has('openingBalances')} AS suppliers, ${has('stockEntries')} AS stock`,
    { siteId },
  );
  return isRunning ? null : steps;
}

export async function dashboardFigures(tx, { siteId, from, to }) {
  const { spend, ...others } = await together({
    spend: mustFind(tx, 'sites', siteId).then((site) => siteSpend(tx, site, { from, to })),
    headcount: headcount(tx, siteId),
    attention: needsAttention(tx, { siteId }),
    firstSteps: firstSteps(tx, siteId),
  });
  return { ...spend, ...others };
}

export const dashboard = {
  reads: { figures: dashboardFigures, dayReport, entriesAhead },
  saves: {},
};
