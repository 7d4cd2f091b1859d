import { useStore } from 'zustand';
import { useServices } from '../contexts/services.js';
import { useToday } from '../contexts/today.js';
import { backupIsOverdue } from '../queries/backup.js';
import { useRead } from '../queries/useRead.js';
import { alertsOf, copiesOffPhone } from '../services/backup/health.js';

export const overdueRead = (settings, today) => [
  backupIsOverdue,
  { ...copiesOffPhone(settings), today },
];

/** What is wrong with the backups, worst first, as `{ kind, title, message }`. A title fits one row. */
export function useBackupAlerts() {
  const settings = useStore(useServices().settings.store);
  const overdue = useRead(...overdueRead(settings, useToday()));
  return alertsOf(settings, overdue);
}
