import { CountFormScreen } from './CountFormScreen.js';
import { CountSheetScreen } from './CountSheetScreen.js';
import { MaterialReportScreen } from './MaterialReportScreen.js';
import { MaterialFormScreen, MaterialListScreen } from './MaterialScreens.js';
import { RegisterScreen } from './RegisterScreen.js';
import { ReturnFormScreen } from './ReturnFormScreen.js';
import { TransferFormScreen } from './TransferFormScreen.js';

export const stockRoutes = {
  CountForm: () => CountFormScreen,
  CountSheet: () => CountSheetScreen,
  ReturnForm: () => ReturnFormScreen,
  TransferForm: () => TransferFormScreen,
  Register: () => RegisterScreen,
  MaterialReport: () => MaterialReportScreen,
  MaterialList: () => MaterialListScreen,
  MaterialForm: () => MaterialFormScreen,
};
