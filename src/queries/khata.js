export { ageing as khataAgeing } from '../services/khata/ageing.js';
export { allSites as khataAtAllSites, draft as khataEntryDraft } from '../services/khata/khata.js';
export { khataPage } from '../services/khata/pages.js';
export {
  draft as supplierDraft,
  list as supplierList,
  names as supplierNames,
} from '../services/khata/suppliers.js';
