import { ConsumptionFormScreen } from './ConsumptionFormScreen.js';
import { DayUseScreen } from './DayUseScreen.js';
import { NormsScreen } from './NormsScreen.js';
import { WorkEntriesScreen } from './WorkEntriesScreen.js';
import { WorkFormScreen } from './WorkFormScreen.js';
import { WorkScreen } from './WorkScreen.js';
import { WorkTypeFormScreen } from './WorkTypeFormScreen.js';

export const worksRoutes = {
  ConsumptionForm: () => ConsumptionFormScreen,
  DayUse: () => DayUseScreen,
  Work: () => WorkScreen,
  WorkEntries: () => WorkEntriesScreen,
  WorkForm: () => WorkFormScreen,
  Norms: () => NormsScreen,
  WorkTypeForm: () => WorkTypeFormScreen,
};
