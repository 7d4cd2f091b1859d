import { View } from 'react-native';
import { Card, Page } from '../../components/Layout.js';
import { MenuRow } from '../../components/MenuRow.js';
import { TabScreen } from '../../components/TabScreen.js';
import { useOverlays } from '../../contexts/overlays.js';
import { useBooks, useServices } from '../../contexts/services.js';
import { useSite } from '../../contexts/site.js';
import { useToday } from '../../contexts/today.js';
import { useAction } from '../../hooks/useAction.js';
import { useLink } from '../../hooks/useLink.js';
import { csvTables } from '../../reports/csvTables.js';
import { BackupNotices } from '../backup/BackupNotices.js';

export function MoreScreen() {
  const link = useLink();
  const { outbox } = useServices();
  const { spreadsheet } = useBooks();
  const site = useSite();
  const today = useToday();
  const [act] = useAction();
  const { wait } = useOverlays();
  const share = async () =>
    outbox.shareTables(
      `Sahul ${today} ${site.name}`,
      csvTables(await spreadsheet.entries({ siteId: site.id })),
    );
  return (
    <TabScreen>
      <Page>
        <BackupNotices action="Open Backup" {...link('Backup')} />
        <Card title="This site">
          <View>
            <MenuRow icon="account-hard-hat-outline" label="Workers" {...link('Workers')} />
            <MenuRow icon="cash-multiple" label="Payday" {...link('Payday')} />
            <MenuRow icon="table-large" label="Muster and wage sheet" {...link('Muster')} />
            <MenuRow icon="receipt-text-outline" label="Expenses" {...link('Expenses')} />
            <MenuRow
              icon="file-export-outline"
              label="Export to spreadsheet"
              trailing={null}
              onPress={() => act(() => wait('Writing the files', share), 'Not exported')}
            />
          </View>
        </Card>
        <Card title="All sites">
          <View>
            <MenuRow icon="office-building-cog-outline" label="Sites" {...link('Sites')} />
            <MenuRow icon="wall" label="Materials and units" {...link('MaterialList')} />
            <MenuRow icon="cloud-upload-outline" label="Backup" {...link('Backup')} />
            <MenuRow icon="cog-outline" label="Settings" {...link('Settings')} />
          </View>
        </Card>
      </Page>
    </TabScreen>
  );
}
