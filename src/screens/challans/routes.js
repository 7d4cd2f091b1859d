import { DeliveryFormScreen } from './DeliveryFormScreen.js';
import { PendingRatesScreen } from './PendingRatesScreen.js';

export const challansRoutes = {
  DeliveryForm: () => DeliveryFormScreen,
  PendingRates: () => PendingRatesScreen,
};
