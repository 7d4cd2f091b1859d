import { useState } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Page } from '../../components/Layout.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { useOverlays } from '../../contexts/overlays.js';
import { useServices } from '../../contexts/services.js';
import { useAction } from '../../hooks/useAction.js';
import { useLink } from '../../hooks/useLink.js';
import { UpgradeScreen } from './UpgradeScreen.js';

function whatHappened({ failure, justRestored }) {
  if (justRestored) return 'The backup has replaced your books, but they could not be opened.';
  if (failure?.name === 'UpgradeError')
    return 'Your books could not be updated for this version. Nothing in them is lost. Free some space on the phone, then try again. Do not uninstall Sahul.';
  return 'Your books could not be opened. They have not been changed.';
}

export function UnopenedScreen() {
  const link = useLink();
  const { store, reopen, backups } = useServices();
  const state = useStore(store);
  const { wait } = useOverlays();
  const [act, busy] = useAction();
  const [upgraded, setUpgraded] = useState(null);
  const send = (confirmed) => wait('Making the file', () => backups.sendUnopened(confirmed));

  if (busy && upgraded !== null) return <UpgradeScreen done={upgraded} />;
  return (
    <Screen title="Sahul">
      <Page>
        {state.failure?.name === 'NewerDatabaseError' ? (
          <EmptyState
            icon="update"
            message="These books were saved by a newer Sahul. Update the app to open them. They have not been changed."
          />
        ) : (
          <EmptyState
            icon="database-alert-outline"
            message={whatHappened(state)}
            action="Try again"
            onPress={() => act(() => reopen(setUpgraded), 'Not opened')}
          >
            <Button mode="outlined" label="Restore…" {...link('Restore')} />
            <Button label="Send these books" onPress={() => act(send, 'Not sent')} />
            <Text variant="caption" align="center">
              If trying again does not help, restore a backup. These books are then kept, and listed
              under Restore.
            </Text>
            <Text variant="caption" align="center">
              {state.failure?.message}
            </Text>
          </EmptyState>
        )}
      </Page>
    </Screen>
  );
}
