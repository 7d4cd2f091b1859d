import { useStore } from 'zustand';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Page } from '../../components/Layout.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { useServices } from '../../contexts/services.js';
import { useAction } from '../../hooks/useAction.js';

export function UnopenedScreen({ navigation }) {
  const { store, reopen } = useServices();
  const failure = useStore(store, (state) => state.failure);
  const [act] = useAction();
  return (
    <Screen title="Sahul">
      <Page>
        {failure?.name === 'NewerDatabaseError' ? (
          <EmptyState
            icon="update"
            message="These books were saved by a newer Sahul. Update the app to open them. They have not been changed."
          />
        ) : (
          <EmptyState
            icon="database-alert-outline"
            message="Your books could not be opened. They have not been changed."
            action="Try again"
            onPress={() => act(reopen, 'Not opened')}
          >
            <Button
              mode="outlined"
              label="Restore…"
              onPress={() => navigation.navigate('Restore')}
            />
            <Text variant="caption" align="center">
              A restore keeps the damaged file on the phone.
            </Text>
            <Text variant="caption" align="center">
              {failure?.message}
            </Text>
          </EmptyState>
        )}
      </Page>
    </Screen>
  );
}
