import { Notice } from '../../components/Notice.js';
import { useBackupAlerts } from '../../hooks/useBackupAlerts.js';

/** What is wrong with the backups, if anything. `ifOverdue` is an action for that case alone. */
export function BackupNotices({ ifOverdue, ...action }) {
  const alerts = useBackupAlerts();
  if (!alerts.length) return null;
  const lines = alerts.map(({ title, message }) => `${title}. ${message}`);
  const isOverdue = alerts.some(({ kind }) => kind === 'overdue');
  return <Notice message={lines.join('\n\n')} {...action} {...(isOverdue && ifOverdue)} />;
}
