import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { Card, Page } from '../../components/Layout.js';
import { RangeFilter, useRange } from '../../components/RangeFilter.js';
import { Screen } from '../../components/Screen.js';
import { Segments } from '../../components/Segments.js';
import { Text } from '../../components/Text.js';
import { useOverlays } from '../../contexts/overlays.js';
import { useBooks, useServices } from '../../contexts/services.js';
import { useSites } from '../../contexts/site.js';
import { useToday } from '../../contexts/today.js';
import { useAction } from '../../hooks/useAction.js';
import { writeCsvFiles } from '../../reports/export/csvFiles.js';

const SCOPES = [
  { value: false, label: 'This site' },
  { value: true, label: 'All sites' },
];

export function ExportScreen() {
  const { outbox } = useServices();
  const { spreadsheet } = useBooks();
  const { site, sites } = useSites();
  const { wait } = useOverlays();
  const today = useToday();
  const [act] = useAction();
  const filter = useRange();
  const [allSites, setAllSites] = useState(false);
  const { id: siteId, name } = allSites ? { id: null, name: 'All sites' } : site;

  const share = () =>
    outbox.shareTables(`Sahul ${today} ${name}`, (append) =>
      writeCsvFiles(append, (take) => spreadsheet.read({ siteId, ...filter.range, take })),
    );
  const exporting = (
    <Button
      mode="contained"
      icon="share-variant-outline"
      label="Export"
      onPress={() => act(() => wait('Writing the files', share), 'Not exported')}
    />
  );
  return (
    <Screen title="Export to spreadsheet" subtitle={name} footer={exporting}>
      <Page>
        <RangeFilter {...filter} />
        {sites.length > 1 && (
          <Segments label="Sites" options={SCOPES} value={allSites} onChange={setAllSites} />
        )}
        <Card>
          <Text>
            You get one zip of files that open in Excel: attendance, wages, challans, stock, the
            khata, expenses and the cash book.
          </Text>
          <Text variant="caption">
            The Cost column of spend.csv adds up to the dashboard’s total spend.
          </Text>
        </Card>
      </Page>
    </Screen>
  );
}
