import { AssignWorkersScreen } from './AssignWorkersScreen.js';
import { RateFormScreen } from './RateFormScreen.js';
import { RatesScreen } from './RatesScreen.js';
import { WorkerFormScreen } from './WorkerFormScreen.js';
import { WorkersScreen } from './WorkersScreen.js';

export const workersRoutes = {
  Workers: () => WorkersScreen,
  WorkerForm: () => WorkerFormScreen,
  AssignWorkers: () => AssignWorkersScreen,
  Rates: () => RatesScreen,
  RateForm: () => RateFormScreen,
};
