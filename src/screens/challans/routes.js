import { DeliveryFormScreen } from './DeliveryFormScreen.js';

export const challansRoutes = {
  DeliveryForm: () => DeliveryFormScreen,
};
