import { useState } from 'react';
import { BillLines } from '../../components/BillLines.js';
import { Button, IconButton } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Fill, Row } from '../../components/Layout.js';
import { EntryRow, GroupHeading, List } from '../../components/List.js';
import { SearchField } from '../../components/SearchField.js';
import { useOverlays } from '../../contexts/overlays.js';
import { useMoney } from '../../contexts/services.js';
import { useLink } from '../../hooks/useLink.js';
import { challanList, pendingCount } from '../../queries/challans.js';
import { materialList } from '../../queries/stock.js';
import { usePages, useRead } from '../../queries/useRead.js';
import { challanWords } from '../../reports/wording.js';
import { formatDay } from '../../utils/dates.js';
import { counted, dotted } from '../../utils/text.js';

function DeliveryRow({ delivery }) {
  const link = useLink();
  const money = useMoney();
  return (
    <>
      {delivery.startsGroup && (
        <GroupHeading>{formatDay(delivery.date, 'EEE, d MMM yyyy')}</GroupHeading>
      )}
      <EntryRow
        title={delivery.goods}
        value={delivery.amount === null ? '' : money(delivery.amount)}
        caption={dotted(delivery.name, challanWords(delivery), delivery.hasPhoto && 'Photo')}
        {...link('DeliveryForm', { id: delivery.id })}
      >
        <BillLines bill={delivery} />
      </EntryRow>
    </>
  );
}

export function DeliveryList({ siteId }) {
  const link = useLink();
  const { menu } = useOverlays();
  const [search, setSearch] = useState('');
  const [material, setMaterial] = useState(null);
  const list = usePages(challanList, { siteId, search, materialId: material?.id });
  const materials = useRead(materialList) ?? [];
  const pending = useRead(pendingCount, { siteId });
  const isNarrowed = search !== '' || material !== null;
  const chooseMaterial = () =>
    menu(
      'Show only',
      materials.map((choice) => ({ label: choice.name, onPress: () => setMaterial(choice) })),
    );

  const header = (isNarrowed || list?.rows.length > 0) && (
    <>
      <Row>
        <Fill>
          <SearchField label="Supplier or challan" value={search} onChange={setSearch} />
        </Fill>
        <IconButton
          icon="filter-variant"
          tone="primary"
          label="Filter by material"
          onPress={chooseMaterial}
        />
      </Row>
      {pending > 0 && (
        <Button
          mode="tonal"
          icon="pencil-outline"
          label={`Fill in rates for ${counted(pending, 'challan')}`}
          {...link('PendingRates')}
        />
      )}
      {material && (
        <Button
          mode="tonal"
          icon="close"
          label={`Only ${material.name}`}
          onPress={() => setMaterial(null)}
        />
      )}
    </>
  );
  return (
    <List
      fits={6}
      rows={list?.rows}
      onEnd={list?.more}
      header={header}
      groupBy="date"
      renderRow={(delivery) => <DeliveryRow delivery={delivery} />}
      empty={
        isNarrowed ? (
          <EmptyState icon="magnify" message="No delivery matches." />
        ) : (
          <EmptyState
            icon="truck-outline"
            message="No deliveries yet. Each one adds to your stock and to the supplier’s khata."
            action="Log the first delivery"
            {...link('DeliveryForm')}
          />
        )
      }
    />
  );
}

DeliveryList.opensWith = ({ siteId }) => [
  [challanList, { siteId, search: '' }],
  [materialList],
  [pendingCount, { siteId }],
];
