import { Notice } from '../../components/Notice.js';
import { useBackupAlerts } from '../../hooks/useBackupAlerts.js';

/** What is wrong with the backups, if anything. */
export function BackupNotices(props) {
  const lines = useBackupAlerts().map(({ title, message }) => `${title}. ${message}`);
  return lines.length > 0 && <Notice message={lines.join('\n\n')} {...props} />;
}
