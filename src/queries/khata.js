export { duesAcrossSites } from '../services/khata/acrossSites.js';
export { balanceOn as khataBalanceOn } from '../services/khata/balances.js';
export { draft as khataEntryDraft } from '../services/khata/entries.js';
export {
  allSitesSummary as khataAtAllSites,
  summary as khataSummary,
} from '../services/khata/khata.js';
export { openChallans } from '../services/khata/openChallans.js';
export { standingOf as khataStanding } from '../services/khata/outcome.js';
export { pageWithQuantities as khataPage } from '../services/khata/statement.js';
export {
  draft as supplierDraft,
  list as supplierList,
  names as supplierNames,
} from '../services/khata/suppliers.js';
export { draft as tallyDraft } from '../services/khata/tallies.js';
