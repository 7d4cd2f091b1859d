import { Page } from '../../components/Layout.js';
import { Screen } from '../../components/Screen.js';
import { PhoneCopies } from './PhoneCopies.js';
import { useRestore } from './useRestore.js';

export function KeptBackupsScreen() {
  const { progress, ...restoring } = useRestore();
  return (
    <Screen title="Send or delete a backup" footer={progress}>
      <Page>
        <PhoneCopies {...restoring} />
      </Page>
    </Screen>
  );
}
