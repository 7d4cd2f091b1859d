import { BackupScreen } from './BackupScreen.js';
import { KeptBackupsScreen } from './KeptBackupsScreen.js';

export const backupRoutes = {
  Backup: () => BackupScreen,
  KeptBackups: () => KeptBackupsScreen,
};
