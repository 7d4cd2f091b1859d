import { useStore } from 'zustand';
import { Button } from '../../components/Button.js';
import { FigureLine } from '../../components/Figures.js';
import { Card, Page, Row } from '../../components/Layout.js';
import { Notice } from '../../components/Notice.js';
import { Progress } from '../../components/Progress.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { useOverlays } from '../../contexts/overlays.js';
import { useServices } from '../../contexts/services.js';
import { useAction } from '../../hooks/useAction.js';
import { useLink } from '../../hooks/useLink.js';
import { useOnline } from '../../hooks/useOnline.js';
import { formatMoment } from '../../utils/dates.js';
import { counted } from '../../utils/text.js';
import { BackupNotices } from './BackupNotices.js';
import { Transfers } from './Transfers.js';

const WAS_IT_SENT = {
  title: 'Did you send the copy?',
  message: 'Sahul cannot see what happened in the other app.',
  action: 'Yes',
  cancel: 'No',
};

const NO_DRIVE = {
  title: 'No drive in the list?',
  message:
    'Many drive apps offer no folder to pick. You can still send a copy to any drive, or to yourself by chat or mail.',
  action: 'Send a copy',
  cancel: 'Not now',
};

const when = (at) => (at ? formatMoment(at) : 'Never');

function CloudCard({ onSend }) {
  const { backups, settings } = useServices();
  const { cloudConnected, lastCloudBackupAt } = useStore(settings.store);
  const needsFolder = useStore(backups.cloud.store, ({ needs }) => needs === 'expired');
  const online = useOnline();
  const [act, busy] = useAction();
  const { ask } = useOverlays();
  async function connect() {
    const { result: connected } = await act(backups.connectAndCopy, 'Cloud drive');
    if (connected === false && (await ask(NO_DRIVE))) onSend();
  }
  return (
    <Card title="Your cloud drive">
      <FigureLine label="Last cloud backup" value={when(lastCloudBackupAt)} />
      <Text variant="caption">
        {cloudConnected
          ? 'Each backup is handed to your drive app. Sahul cannot see the upload itself, so look in that app now and then.'
          : 'Pick a folder of your own drive app, and each backup is handed to it.'}
      </Text>
      <Transfers />
      {!online && <Notice icon="wifi-off" message="Needs internet" />}
      {(!cloudConnected || needsFolder) && (
        <Button
          mode="outlined"
          label={cloudConnected ? 'Choose the drive folder' : 'Connect cloud drive'}
          disabled={!online || busy}
          onPress={connect}
        />
      )}
      {cloudConnected && (
        <Button
          label="Disconnect"
          disabled={!online || busy}
          onPress={() => act(backups.cloud.disconnect, 'Still connected')}
        />
      )}
    </Card>
  );
}

export function BackupScreen() {
  const link = useLink();
  const { backups, settings } = useServices();
  const { lastLocalBackupAt, lastSentAt, missingPhotos } = useStore(settings.store);
  const { notify, ask } = useOverlays();
  const [act, busy] = useAction();

  async function backUp() {
    if (!(await act(backups.backUpNow, 'Not backed up')).saved) return;
    notify('Backed up on this phone');
    backups.cloud.uploadLatest();
  }
  async function send() {
    if ((await act(backups.sendCopy, 'Not sent')).saved && (await ask(WAS_IT_SENT)))
      act(backups.confirmSent);
  }
  return (
    <Screen title="Backup">
      <Page>
        <BackupNotices ifOverdue={{ action: 'Send a copy now', disabled: busy, onPress: send }} />
        <Card title="On this phone">
          <FigureLine label="Last local backup" value={when(lastLocalBackupAt)} />
          {busy ? (
            <Progress label="Backing up" />
          ) : (
            <Text variant="caption">One is made each day that your books have changed.</Text>
          )}
          {missingPhotos > 0 && (
            <Text variant="caption" tone="warning">
              {`It lacks ${counted(missingPhotos, 'photo')} that this phone does not have.`}
            </Text>
          )}
          <Row>
            <Button grow mode="outlined" label="Restore…" {...link('Restore')} />
            <Button grow mode="contained" label="Back up now" disabled={busy} onPress={backUp} />
          </Row>
          <Button label="Send or delete a backup" {...link('KeptBackups')} />
        </Card>
        <CloudCard onSend={send} />
        <Card title="Anywhere else">
          <FigureLine label="Last copy sent" value={when(lastSentAt)} />
          <Text variant="caption">
            Send a backup to any drive, or to yourself by chat or mail. Whoever has the file can
            read your books.
          </Text>
          <Button mode="outlined" label="Send a copy" disabled={busy} onPress={send} />
        </Card>
      </Page>
    </Screen>
  );
}
