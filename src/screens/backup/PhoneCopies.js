import { IconButton } from '../../components/Button.js';
import { Card, Fill, Row } from '../../components/Layout.js';
import { MenuRow } from '../../components/MenuRow.js';
import { Notice } from '../../components/Notice.js';
import { Text } from '../../components/Text.js';
import { useOverlays } from '../../contexts/overlays.js';
import { useServices, useSetting } from '../../contexts/services.js';
import { useAction } from '../../hooks/useAction.js';
import { formatMoment } from '../../utils/dates.js';
import { formatBytes } from '../../utils/numbers.js';
import { counted, dotted } from '../../utils/text.js';
import { LatestFirst } from './LatestFirst.js';
import { useCopies } from './useCopies.js';

const SHELVES = {
  backups: {
    title: 'On this phone',
    about: 'The latest 7, and older ones for 6 months.',
  },
  safety: { title: 'Safety backups', about: 'Kept for 30 days, and the latest 3 for good.' },
  setAside: {
    title: 'Books set aside',
    about: 'These would not open, or were damaged. Try restoring them, or send them for repair.',
  },
};

const REASONS = {
  restore: () => 'Before a restore',
  upgrade: () => 'Before the app’s update',
  deleteSite: ({ siteName }) => `Before deleting ${siteName}`,
};

const captionOf = (copy) =>
  dotted(
    REASONS[copy.reason]?.(copy),
    copy.missingPhotos > 0 && `Lacks ${counted(copy.missingPhotos, 'photo')}`,
    formatBytes(copy.size),
  );

export const Place = (props) => <Card role="group" aria-label={props.title} {...props} />;

function useCopyMenu(restore) {
  const { backups } = useServices();
  const { ask, menu, wait } = useOverlays();
  const [act, working] = useAction();

  async function remove(copy) {
    const message = `The backup of ${formatMoment(copy.at)} cannot be brought back.`;
    if (await ask({ title: 'Delete this backup?', message, action: 'Delete', danger: true }))
      await backups.local.remove(copy);
  }
  const send = (copy) => (confirmed) =>
    wait('Making the file', () => backups.send(copy, confirmed));
  const offer = (copy) =>
    menu(formatMoment(copy.at), [
      { icon: 'backup-restore', label: 'Restore', onPress: () => restore(() => copy.uri) },
      { icon: 'share-variant-outline', label: 'Send', onPress: () => act(send(copy), 'Not sent') },
      {
        icon: 'trash-can-outline',
        label: 'Delete',
        onPress: () => act(() => remove(copy), 'Not deleted'),
      },
    ]);
  return [offer, working];
}

/** The copies on the phone. A tap offers to restore, send or delete one, unless `tapRestores`. */
export function PhoneCopies({ restore, busy, tapRestores }) {
  const { backups } = useServices();
  const [offer, working] = useCopyMenu(restore);
  const changes = [useSetting('lastLocalBackupAt'), busy, working];
  const { data, error, refetch } = useCopies(backups.local.listAll, changes);
  if (error) return <Notice message={error.message} action="Try again" onPress={() => refetch()} />;

  const rowOf = (copy) => (
    <Row key={copy.name}>
      <Fill>
        <MenuRow
          icon="backup-restore"
          label={formatMoment(copy.at)}
          caption={captionOf(copy)}
          trailing={null}
          disabled={busy}
          onPress={() => (tapRestores ? restore(() => copy.uri) : offer(copy))}
        />
      </Fill>
      <IconButton
        icon="dots-vertical"
        label={`Send or delete ${formatMoment(copy.at)}`}
        disabled={busy}
        onPress={() => offer(copy)}
      />
    </Row>
  );
  return Object.entries(SHELVES)
    .filter(([shelf]) => shelf === 'backups' || data?.[shelf].length > 0)
    .map(([shelf, { title, about }]) => (
      <Place key={shelf} title={title}>
        <Text variant="caption">{data?.[shelf].length === 0 ? 'No backups here.' : about}</Text>
        {data?.[shelf].length > 0 && <LatestFirst copies={data[shelf]} renderRow={rowOf} />}
      </Place>
    ));
}
