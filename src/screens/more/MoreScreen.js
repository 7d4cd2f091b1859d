import { View } from 'react-native';
import { Card, Page } from '../../components/Layout.js';
import { MenuRow } from '../../components/MenuRow.js';
import { TabScreen } from '../../components/TabScreen.js';
import { useLink } from '../../hooks/useLink.js';
import { BackupNotices } from '../backup/BackupNotices.js';

export function MoreScreen() {
  const link = useLink();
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
            <MenuRow icon="wallet-outline" label="Cash book" {...link('CashBook')} />
            <MenuRow icon="file-sign" label="Client’s statement" {...link('Client')} />
            <MenuRow icon="notebook-outline" label="Starting figures" {...link('EarlierForm')} />
          </View>
        </Card>
        <Card title="All sites">
          <View>
            <MenuRow icon="scale-balance" label="Dues" {...link('Dues')} />
            <MenuRow icon="office-building-cog-outline" label="Sites" {...link('Sites')} />
            <MenuRow icon="wall" label="Materials and units" {...link('MaterialList')} />
            <MenuRow icon="file-export-outline" label="Export to spreadsheet" {...link('Export')} />
            <MenuRow icon="cloud-upload-outline" label="Backup" {...link('Backup')} />
            <MenuRow icon="cog-outline" label="Settings" {...link('Settings')} />
          </View>
        </Card>
      </Page>
    </TabScreen>
  );
}
