import { Button, IconButton } from '../../components/Button.js';
import { FigureLines, useBalance } from '../../components/Figures.js';
import { Card, Row } from '../../components/Layout.js';
import { List } from '../../components/List.js';
import { RangeFilter, useRange } from '../../components/RangeFilter.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { AGE_BUCKETS } from '../../constants/kinds.js';
import { useOverlays } from '../../contexts/overlays.js';
import { useMoney } from '../../contexts/services.js';
import { useSites } from '../../contexts/site.js';
import { useLink } from '../../hooks/useLink.js';
import { khataAgeing, khataPage } from '../../queries/khata.js';
import { usePages, useRead } from '../../queries/useRead.js';
import { KhataHead, KhataRow } from './KhataRow.js';
import { useStatementMenu } from './useStatementMenu.js';

function BalanceCard({ account, buckets, onAllSites }) {
  const money = useMoney();
  const { value } = useBalance()(account.balance);
  return (
    <Card tinted>
      <Row wrap between>
        <Text variant="figure" tone="onTint" role="heading" aria-level={2}>
          {value}
        </Text>
        {onAllSites && <Button mode="outlined" label="All sites" onPress={onAllSites} />}
      </Row>
      {account.balance > 0 && (
        <FigureLines
          lines={AGE_BUCKETS.map(
            ({ label }, index) =>
              buckets[index] > 0 && [`Unpaid for ${label}`, money(buckets[index])],
          )}
        />
      )}
    </Card>
  );
}

export function KhataScreen({ navigation, route }) {
  const link = useLink();
  const { site, sites } = useSites();
  const { menu } = useOverlays();
  const filter = useRange();
  const { supplierId } = route.params;
  const scope = { siteId: site.id, supplierId };
  const khata = usePages(khataPage, { ...scope, ...filter.range });
  const { account, buckets } = useRead(khataAgeing, scope) ?? {};
  const offerStatement = useStatementMenu(account, filter.range);
  if (!account || !khata) return null;

  const add = (type) => link('KhataEntryForm', { supplierId, type });
  const more = () =>
    menu(account.name, [
      {
        icon: 'cash-refund',
        label: 'Add refund',
        caption: 'Money that the supplier handed back',
        ...add('refund'),
      },
      { icon: 'sale-outline', label: 'Add discount', ...add('discount') },
      {
        icon: 'pencil-outline',
        label: 'Edit supplier',
        caption: account.phone,
        ...link('SupplierForm', { id: supplierId }),
      },
    ]);
  const actions = (
    <>
      <IconButton icon="share-variant-outline" label="Statement" onPress={offerStatement} />
      <IconButton icon="dots-vertical" label="More actions" onPress={more} />
    </>
  );
  const header = (
    <>
      <BalanceCard
        account={account}
        buckets={buckets}
        onAllSites={sites.length > 1 && (() => navigation.navigate('AllSites', { supplierId }))}
      />
      <RangeFilter {...filter} />
      <KhataHead khata={khata} range={filter.range} />
    </>
  );
  const footer = (
    <Row>
      <Button grow mode="outlined" label="Add bill" {...add('bill')} />
      <Button grow mode="outlined" label="Add advance" {...add('advance')} />
      <Button grow mode="contained" label="Add payment" {...add('payment')} />
    </Row>
  );
  return (
    <Screen title={account.name} subtitle={site.name} actions={actions} footer={footer}>
      <List
        rows={khata.rows}
        onEnd={khata.more}
        firstRows={5}
        header={header}
        renderRow={(entry) => <KhataRow entry={entry} />}
        empty={
          <Text variant="caption" align="center">
            {filter.range.from
              ? 'No entries on these dates.'
              : 'No entries at this site yet. A delivery’s bill comes here by itself.'}
          </Text>
        }
      />
    </Screen>
  );
}
