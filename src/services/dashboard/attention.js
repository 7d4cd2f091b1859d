// What at a site wants the contractor's eye today.
import { together } from '../../utils/together.js';
import { pendingCount } from '../khata/openChallans.js';
import { lowStock } from '../stock/summaries.js';
import { flaggedLately } from '../works/figures.js';
import { HAS_ENTRIES_AHEAD } from './entriesAhead.js';

// Someone who is marked at another site today leaves nothing to mark here.
const TODAY_UNMARKED = `
  (SELECT status = 'active' FROM sites WHERE id = :siteId)
  AND NOT EXISTS (SELECT 1 FROM dayTotals WHERE siteId = :siteId AND date = :today AND item = 'marks')
  AND EXISTS (
    SELECT 1 FROM siteWorkers crew JOIN workers worker ON worker.id = crew.workerId
    WHERE siteId = :siteId AND active
      AND NOT EXISTS (SELECT 1 FROM attendance WHERE workerId = worker.id AND date = :today))`;

export async function needsAttention(tx, { siteId }) {
  const { today, low, ...others } = await together({
    today: tx.get(`SELECT ${TODAY_UNMARKED} AS unmarked, ${HAS_ENTRIES_AHEAD} AS ahead`, {
      siteId,
      today: tx.today,
    }),
    low: lowStock(tx, { siteId }),
    flaggedWorks: flaggedLately(tx, { siteId }),
    pendingRates: pendingCount(tx, { siteId }),
  });
  return {
    todayUnmarked: Boolean(today.unmarked),
    entriesAhead: Boolean(today.ahead),
    lowMaterials: low.map(({ material }) => material.name),
    ...others,
  };
}
