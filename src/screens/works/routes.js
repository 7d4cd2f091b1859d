import { ConsumptionFormScreen } from './ConsumptionFormScreen.js';

export const worksRoutes = {
  ConsumptionForm: () => ConsumptionFormScreen,
};
