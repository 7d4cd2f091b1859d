import { sumOf } from '../../utils/numbers.js';
import { together } from '../../utils/together.js';
import { allSites, duesAcrossSites, payAcrossSites } from './acrossSites.js';
import { bucketsOf } from './ageing.js';
import { supplierAccount } from './balances.js';
import { draft, remove, save } from './entries.js';
import { agreementOf } from './gangs.js';
import { openChallans, pendingCount } from './openChallans.js';
import { khataPage } from './pages.js';
import { quantityTotals, statement } from './statement.js';
import { latestTally } from './tallies.js';

/** What stands at the head of a khata. */
export async function summary(tx, scope) {
  const account = await supplierAccount(tx, scope);
  return together({
    ...account,
    buckets: bucketsOf(tx, account),
    agreement: agreementOf(tx, account),
    pending: pendingCount(tx, scope),
    tally: latestTally(tx, scope),
  });
}

/** The same for all sites together. It lists those that have a khata, the one at `siteId` first. */
export async function allSitesSummary(tx, { siteId, supplierId }) {
  const accounts = await allSites(tx, { siteId, supplierId });
  const withPending = (site) => together({ ...site, pending: pendingCount(tx, site) });
  return together({
    name: accounts[0].name,
    total: sumOf(accounts, 'balance'),
    sites: together(accounts.filter(({ account }) => account).map(withPending)),
    tally: latestTally(tx, { supplierId }),
  });
}

export const khata = {
  reads: {
    summary,
    allSites: allSitesSummary,
    page: khataPage,
    statement,
    quantityTotals,
    draft,
    openChallans,
    duesAcrossSites,
  },
  saves: { save, payAcrossSites, remove },
};
