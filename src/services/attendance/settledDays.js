import { formatPeriod } from '../../utils/dates.js';
import { warn } from '../../utils/refusal.js';
import { counted } from '../../utils/text.js';

/** Asks before a change to days, each a { siteId, workerId, date }, that are already settled. */
export async function warnIfSettled(tx, input, days) {
  const settled = await tx.all(
    `SELECT (SELECT name FROM workers WHERE id = workerId) AS name,
       min(periodStart) AS "from", max(periodEnd) AS "to"
     FROM json_each(:days) CROSS JOIN wageEntries
     WHERE siteId = value ->> 0 AND workerId = value ->> 1
       AND periodEnd >= value ->> 2 AND periodStart <= value ->> 2
     GROUP BY workerId`,
    { days: days.map(({ siteId, workerId, date }) => [siteId, workerId, date]) },
  );
  if (!settled.length) return;
  const [first] = settled;
  const whose =
    settled.length === 1
      ? `${first.name}’s wages for ${formatPeriod(first)}`
      : `That day’s wages for ${counted(settled.length, 'worker')}`;
  warn(input, {
    code: 'settled',
    title: 'Already settled',
    message: `${whose} are settled. What was paid stays as it is, and what is due will follow this change.`,
    action: 'Change anyway',
  });
}
