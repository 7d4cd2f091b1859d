import { DayScreen } from '../screens/attendance/AttendanceScreen.js';
import { BackupScreen } from '../screens/backup/BackupScreen.js';
import { RestoreScreen } from '../screens/backup/RestoreScreen.js';
import { ConsumptionFormScreen } from '../screens/materials/ConsumptionFormScreen.js';
import { CountFormScreen } from '../screens/materials/CountFormScreen.js';
import { DeliveryFormScreen } from '../screens/materials/DeliveryFormScreen.js';
import { MaterialFormScreen, MaterialListScreen } from '../screens/materials/MaterialScreens.js';
import { PhotoScreen } from '../screens/materials/PhotoScreen.js';
import { RegisterScreen } from '../screens/materials/RegisterScreen.js';
import { ReturnFormScreen } from '../screens/materials/ReturnFormScreen.js';
import { TransferFormScreen } from '../screens/materials/TransferFormScreen.js';
import { ExpenseFormScreen } from '../screens/more/ExpenseFormScreen.js';
import { ExpensesScreen } from '../screens/more/ExpensesScreen.js';
import { SettingsScreen } from '../screens/more/SettingsScreen.js';
import { SiteFormScreen } from '../screens/sites/SiteFormScreen.js';
import { SitesScreen } from '../screens/sites/SitesScreen.js';
import { AllSitesScreen } from '../screens/suppliers/AllSitesScreen.js';
import { KhataEntryFormScreen } from '../screens/suppliers/KhataEntryFormScreen.js';
import { KhataScreen } from '../screens/suppliers/KhataScreen.js';
import { SupplierFormScreen } from '../screens/suppliers/SupplierFormScreen.js';
import { MoveAdvanceScreen } from '../screens/wages/MoveAdvanceScreen.js';
import { MusterScreen } from '../screens/wages/MusterScreen.js';
import { PaydayScreen } from '../screens/wages/PaydayScreen.js';
import { SettlementFormScreen } from '../screens/wages/SettlementFormScreen.js';
import { WagePaymentFormScreen } from '../screens/wages/WagePaymentFormScreen.js';
import { WageStatementScreen } from '../screens/wages/WageStatementScreen.js';
import { AssignWorkersScreen } from '../screens/workers/AssignWorkersScreen.js';
import { RatesScreen } from '../screens/workers/RatesScreen.js';
import { WorkerFormScreen } from '../screens/workers/WorkerFormScreen.js';
import { WorkerScreen } from '../screens/workers/WorkerScreen.js';
import { WorkersScreen } from '../screens/workers/WorkersScreen.js';
import { Tabs } from './Tabs.js';

// Each screen sits behind a function, so that its code first runs when it is opened.

/** These exist only while there is a site. The first screen that exists is the one that opens. */
export const SITE_SCREENS = {
  Tabs: () => Tabs,
  Day: () => DayScreen,
  Workers: () => WorkersScreen,
  Worker: () => WorkerScreen,
  WorkerForm: () => WorkerFormScreen,
  AssignWorkers: () => AssignWorkersScreen,
  Rates: () => RatesScreen,
  SettlementForm: () => SettlementFormScreen,
  WagePaymentForm: () => WagePaymentFormScreen,
  MoveAdvance: () => MoveAdvanceScreen,
  Payday: () => PaydayScreen,
  Muster: () => MusterScreen,
  WageStatement: () => WageStatementScreen,
  DeliveryForm: () => DeliveryFormScreen,
  ConsumptionForm: () => ConsumptionFormScreen,
  CountForm: () => CountFormScreen,
  ReturnForm: () => ReturnFormScreen,
  TransferForm: () => TransferFormScreen,
  Register: () => RegisterScreen,
  MaterialList: () => MaterialListScreen,
  MaterialForm: () => MaterialFormScreen,
  Photo: () => PhotoScreen,
  SupplierForm: () => SupplierFormScreen,
  Khata: () => KhataScreen,
  KhataEntryForm: () => KhataEntryFormScreen,
  AllSites: () => AllSitesScreen,
  Expenses: () => ExpensesScreen,
  ExpenseForm: () => ExpenseFormScreen,
  Settings: () => SettingsScreen,
  Backup: () => BackupScreen,
};

export const GENERAL_SCREENS = {
  Sites: () => SitesScreen,
  SiteForm: () => SiteFormScreen,
  Restore: () => RestoreScreen,
};
