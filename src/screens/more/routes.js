import { SettingsScreen } from './SettingsScreen.js';

export const moreRoutes = {
  Settings: () => SettingsScreen,
};
