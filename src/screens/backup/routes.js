import { BackupScreen } from './BackupScreen.js';

export const backupRoutes = {
  Backup: () => BackupScreen,
};
