import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { EmptyState } from '../../components/EmptyState.js';
import { Page, Stack } from '../../components/Layout.js';
import { Progress } from '../../components/Progress.js';
import { Frame, Heading } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';

export function UpgradeProgress({ label, done }) {
  return (
    <Stack>
      <Progress label={label}>
        <Text variant="label">{`${Math.floor(done * 100)}%`}</Text>
      </Progress>
      {/* In a browser, Paper's bar takes all of its parent's height. */}
      <View>
        <ProgressBar aria-label={label} animatedValue={done} />
      </View>
    </Stack>
  );
}

/** Shown while older books are brought to today's format. `done` runs from 0 to 1. */
export function UpgradeScreen({ done }) {
  return (
    <Frame header={<Heading title="Sahul" />}>
      <Page>
        <EmptyState
          icon="update"
          message="Your books are being made ready for this version. This happens once. Keep Sahul open."
        />
        <UpgradeProgress
          label={done > 0 ? 'Updating your books' : 'Taking a safety backup'}
          done={done}
        />
      </Page>
    </Frame>
  );
}
