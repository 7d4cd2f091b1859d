import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useServices } from '../contexts/services.js';

/** What is wrong with the backups, worst first, as `{ kind, title, message }`. A title fits one row. */
export function useBackupAlerts() {
  const { backups, settings } = useServices();
  const { lastCloudBackupAt, lastSentAt, cloudConnected } = useStore(settings.store);
  const needs = useStore(backups.cloud.store, (state) => state.needs);
  const { data: health = {} } = useQuery({
    queryKey: ['health', lastCloudBackupAt, lastSentAt],
    queryFn: backups.health,
  });
  return [
    health.localFailure && {
      kind: 'failed',
      title: 'The last backup failed',
      message: health.localFailure,
    },
    needs === 'auth' && {
      kind: 'driveRefused',
      title: 'The drive refused access',
      message: 'Connect it again.',
    },
    cloudConnected &&
      health.cloudFailure && {
        kind: 'driveFailed',
        title: 'The last copy did not reach the drive',
        message: health.cloudFailure,
      },
    health.overdue && {
      kind: 'overdue',
      title: 'A backup is overdue',
      message:
        'No copy of your books has left this phone for a week. If the phone is lost, so are they.',
    },
  ].filter(Boolean);
}
