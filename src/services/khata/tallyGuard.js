import { formatDay, LAST_DAY } from '../../utils/dates.js';
import { balanceWords } from '../../utils/money.js';
import { warn } from '../../utils/refusal.js';
import { sumPosted } from '../postings/totals.js';
import { MOVED, ofMovedKhatas } from './balances.js';

const overItsAccounts = (figure) => `(
  SELECT coalesce(sum(${figure}), 0) FROM accounts account
  WHERE holderId = tally.supplierId AND account.siteId = coalesce(tally.siteId, account.siteId))`;

const UNTIL_NEXT = sumPosted('owed', 'account.number', 'date > tally.date AND date <= nextDate');
const LATEST_FIRST = 'PARTITION BY supplierId, siteId ORDER BY date DESC';

// The tallies on or after a changed day, each with the khata's balance for its day, in one walk back.
const REACHED = `
  SELECT tally.*, supplier.name,
    ${overItsAccounts('owed')} - sum(${overItsAccounts(UNTIL_NEXT)}) OVER (${LATEST_FIRST}) AS balance,
    EXISTS (SELECT 1 FROM ${MOVED} JOIN sites ON sites.id = moved.siteId) AS siteStays
  FROM (
    SELECT *, lag(date, 1, '${LAST_DAY}') OVER (${LATEST_FIRST}) AS nextDate FROM tallies
    WHERE seq IN (
      SELECT seq FROM ${MOVED} CROSS JOIN tallies USING (supplierId)
      WHERE date >= since AND moved.siteId = coalesce(tallies.siteId, moved.siteId))
  ) tally JOIN suppliers supplier ON supplier.id = supplierId
  ORDER BY date DESC`;

/**
 * Asks before a save moves a tallied balance, unless it brings the khata back to what was agreed.
 * Deleting a site has asked already, with all that is owed there.
 */
export async function guardTallies(tx, input, accounts) {
  const reached = await ofMovedKhatas(tx, accounts, REACHED);
  const moved = reached.filter(({ balance, inBooks }) => balance !== inBooks);
  if (!moved.length) return;
  for (const { supplierId, siteId, name, date, agreed, balance, siteStays } of moved) {
    if (balance === agreed || date > tx.today || !siteStays) continue;
    warn(input, {
      code: `tally ${supplierId}`,
      title: 'Change a tallied balance?',
      message: `You and ${name} agreed on “${balanceWords(agreed, tx.money)}” up to ${formatDay(date)}${siteId ? '' : ', for all sites'}. This change makes it “${balanceWords(balance, tx.money)}”.`,
      action: 'Change it',
    });
  }
  await tx.updateMany(
    'tallies',
    moved.map(({ seq, balance }) => ({ seq, inBooks: balance })),
    { by: ['seq'], set: ['inBooks'] },
  );
}
