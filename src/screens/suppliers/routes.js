import { AllSitesScreen } from './AllSitesScreen.js';
import { KhataEntryFormScreen } from './KhataEntryFormScreen.js';
import { KhataScreen } from './KhataScreen.js';
import { PayAcrossSitesScreen } from './PayAcrossSitesScreen.js';
import { SupplierFormScreen } from './SupplierFormScreen.js';
import { TallyFormScreen } from './TallyFormScreen.js';

export const suppliersRoutes = {
  SupplierForm: () => SupplierFormScreen,
  Khata: () => KhataScreen,
  KhataEntryForm: () => KhataEntryFormScreen,
  AllSites: () => AllSitesScreen,
  PayAcrossSites: () => PayAcrossSitesScreen,
  TallyForm: () => TallyFormScreen,
};
