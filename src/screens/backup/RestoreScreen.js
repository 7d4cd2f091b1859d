import { useStore } from 'zustand';
import { Button } from '../../components/Button.js';
import { Page } from '../../components/Layout.js';
import { MenuRow } from '../../components/MenuRow.js';
import { Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { useOverlays } from '../../contexts/overlays.js';
import { useServices, useSetting } from '../../contexts/services.js';
import { useAction } from '../../hooks/useAction.js';
import { useOnline } from '../../hooks/useOnline.js';
import { formatMoment } from '../../utils/dates.js';
import { formatBytes } from '../../utils/numbers.js';
import { dotted } from '../../utils/text.js';
import { LatestFirst } from './LatestFirst.js';
import { PhoneCopies, Place } from './PhoneCopies.js';
import { Transfers } from './Transfers.js';
import { useCopies } from './useCopies.js';
import { useRestore } from './useRestore.js';

const NO_DRIVE = {
  title: 'No drive in the list?',
  message: 'Many drive apps offer no folder to pick, but still let you pick a backup’s file.',
  action: 'Pick a file',
  cancel: 'Not now',
};

function DriveList({ restore, busy }) {
  const { data: backups, error, refetch } = useCopies(useServices().backups.cloud.list);
  const again = { action: 'Try again', onPress: () => refetch() };
  if (error) return <Notice message={error.message} {...again} />;
  if (backups?.length === 0) return <Notice message="The drive shows no backups." {...again} />;
  const rowOf = ({ id, name, at, arrivedAt, size }) => (
    <MenuRow
      key={id}
      icon="cloud-download-outline"
      label={at || arrivedAt ? formatMoment(at ?? arrivedAt) : name}
      caption={dotted(!at && arrivedAt && 'Time of upload', formatBytes(size))}
      disabled={busy}
      onPress={() => restore(() => ({ driveId: id, size }))}
    />
  );
  return backups && <LatestFirst copies={backups} renderRow={rowOf} />;
}

function DriveBackups(restoring) {
  const { backups, device } = useServices();
  const connected = useSetting('cloudConnected');
  const needs = useStore(backups.cloud.store, (state) => state.needs);
  const online = useOnline();
  const { ask } = useOverlays();
  const [act, connecting] = useAction();
  if (online && connected && !needs) return <DriveList {...restoring} />;

  async function connect() {
    const { result: isConnected } = await act(backups.cloud.connect, 'Not connected');
    if (isConnected === false && (await ask(NO_DRIVE))) restoring.restore(device.files.pick);
  }
  return (
    <>
      {!online && <Notice icon="wifi-off" message="Needs internet" />}
      {needs === 'auth' && <Notice message="The drive refused access. Connect it again." />}
      <Button
        mode="outlined"
        label="Connect cloud drive"
        disabled={!online || connecting}
        onPress={connect}
      />
    </>
  );
}

export function RestoreScreen() {
  const { device } = useServices();
  const { progress, ...restoring } = useRestore();
  const fromFile = (
    <Button
      mode="contained"
      icon="folder-open-outline"
      label="Restore from a file"
      onPress={() => restoring.restore(device.files.pick)}
    />
  );
  return (
    <Screen title="Restore" footer={progress ?? fromFile}>
      <Page>
        <PhoneCopies tapRestores {...restoring} />
        <Place title="Your cloud drive">
          {!progress && <Transfers />}
          <DriveBackups {...restoring} />
        </Place>
      </Page>
    </Screen>
  );
}
