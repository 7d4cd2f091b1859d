import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button.js';
import { Card, Page } from '../../components/Layout.js';
import { MenuRow } from '../../components/MenuRow.js';
import { Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { useServices, useSetting } from '../../contexts/services.js';
import { useAction } from '../../hooks/useAction.js';
import { useOnline } from '../../hooks/useOnline.js';
import { formatMoment } from '../../utils/dates.js';
import { formatBytes } from '../../utils/numbers.js';
import { Transfers } from './Transfers.js';
import { useRestore } from './useRestore.js';

function BackupList({ list, onChoose }) {
  const {
    data: backups,
    error,
    refetch,
  } = useQuery({ queryKey: ['backups', useId()], queryFn: list });
  if (error) return <Notice message={error.message} action="Try again" onPress={() => refetch()} />;
  if (backups?.length === 0) return <Text variant="caption">No backups here.</Text>;
  return (
    <View>
      {backups?.map((backup) => (
        <MenuRow
          key={backup.id ?? backup.name}
          icon="backup-restore"
          label={backup.at ? formatMoment(backup.at) : backup.name}
          caption={formatBytes(backup.size)}
          onPress={() => onChoose(backup)}
        />
      ))}
    </View>
  );
}

function DriveBackups({ restore }) {
  const { cloud } = useServices().backups;
  const connected = useSetting('cloudConnected');
  const needs = useStore(cloud.store, (state) => state.needs);
  const online = useOnline();
  const [act, busy] = useAction();
  if (online && connected && !needs)
    return (
      <BackupList list={cloud.list} onChoose={({ id }) => restore(() => cloud.download(id))} />
    );
  return (
    <>
      {!online && <Notice icon="wifi-off" message="Needs internet" />}
      {needs === 'auth' && <Notice message="The drive refused access. Connect it again." />}
      <Button
        mode="outlined"
        label="Connect cloud drive"
        disabled={!online || busy}
        onPress={() => act(cloud.connect, 'Not connected')}
      />
    </>
  );
}

const Place = (props) => <Card role="group" aria-label={props.title} {...props} />;

export function RestoreScreen() {
  const { backups, device } = useServices();
  const restore = useRestore();
  const fromPhone = ({ uri }) => restore(() => uri);
  return (
    <Screen
      title="Restore"
      footer={
        <Button
          mode="contained"
          icon="folder-open-outline"
          label="Restore from a file"
          onPress={() => restore(device.files.pick)}
        />
      }
    >
      <Page>
        <Place title="Your cloud drive">
          <Transfers />
          <DriveBackups restore={restore} />
        </Place>
        <Place title="On this phone">
          <BackupList list={backups.local.list} onChoose={fromPhone} />
        </Place>
        <Place title="Safety backups">
          <Text variant="caption">
            Taken before a restore or a site’s deletion, and kept for 30 days.
          </Text>
          <BackupList list={backups.local.listSafety} onChoose={fromPhone} />
        </Place>
      </Page>
    </Screen>
  );
}
