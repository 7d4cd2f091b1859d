import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { Notice } from '../../components/Notice.js';
import { useServices } from '../../contexts/services.js';
import { useWhileShown } from '../../contexts/shown.js';

/** What is wrong with the backups, if anything. */
export function BackupNotices(props) {
  const { backups, settings } = useServices();
  const { lastCloudBackupAt, lastSentAt, cloudConnected } = useStore(settings.store);
  const needs = useStore(backups.cloud.store, (state) => state.needs);
  const { data: health = {} } = useQuery({
    queryKey: ['health', lastCloudBackupAt, lastSentAt],
    queryFn: backups.health,
    enabled: useWhileShown(),
  });
  const message = [
    health.overdue &&
      'No copy of your books has left this phone for a week. If the phone is lost, so are they.',
    health.localFailure && `The last backup failed: ${health.localFailure}`,
    cloudConnected &&
      health.cloudFailure &&
      `The last copy did not reach the drive, and will be tried again. ${health.cloudFailure}`,
    needs === 'auth' && 'The drive refused access. Connect it again.',
  ]
    .filter(Boolean)
    .join('\n');
  return message !== '' && <Notice message={message} {...props} />;
}
