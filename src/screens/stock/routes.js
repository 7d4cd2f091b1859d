import { ConsumptionFormScreen } from './ConsumptionFormScreen.js';
import { CountFormScreen } from './CountFormScreen.js';
import { MaterialFormScreen, MaterialListScreen } from './MaterialScreens.js';
import { RegisterScreen } from './RegisterScreen.js';
import { ReturnFormScreen } from './ReturnFormScreen.js';
import { TransferFormScreen } from './TransferFormScreen.js';

export const stockRoutes = {
  ConsumptionForm: () => ConsumptionFormScreen,
  CountForm: () => CountFormScreen,
  ReturnForm: () => ReturnFormScreen,
  TransferForm: () => TransferFormScreen,
  Register: () => RegisterScreen,
  MaterialList: () => MaterialListScreen,
  MaterialForm: () => MaterialFormScreen,
};
