import { AllSitesScreen } from './AllSitesScreen.js';
import { KhataEntryFormScreen } from './KhataEntryFormScreen.js';
import { KhataScreen } from './KhataScreen.js';
import { SupplierFormScreen } from './SupplierFormScreen.js';

export const suppliersRoutes = {
  SupplierForm: () => SupplierFormScreen,
  Khata: () => KhataScreen,
  KhataEntryForm: () => KhataEntryFormScreen,
  AllSites: () => AllSitesScreen,
};
