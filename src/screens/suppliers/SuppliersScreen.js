import { useState } from 'react';
import { Directory } from '../../components/Directory.js';
import { FigureCard, FigureGrid, useBalance } from '../../components/Figures.js';
import { EntryRow } from '../../components/List.js';
import { SearchField } from '../../components/SearchField.js';
import { TabScreen } from '../../components/TabScreen.js';
import { useMoney } from '../../contexts/services.js';
import { useSite } from '../../contexts/site.js';
import { useLink } from '../../hooks/useLink.js';
import { supplierList } from '../../queries/khata.js';
import { useRead } from '../../queries/useRead.js';
import { counted, dotted, matches } from '../../utils/text.js';

function ageWords(days) {
  if (days === Infinity) return 'over a year';
  return days === 0 ? 'today' : counted(days, 'day');
}

const captionOf = ({ gang, oldestUnpaidDays: days, materialsSupplied }) =>
  dotted(
    gang && 'Gang',
    days === null ? materialsSupplied : `Oldest unpaid bill: ${ageWords(days)}`,
  );

const rowKey = ({ supplierId }) => supplierId;

export function SuppliersScreen() {
  const link = useLink();
  const money = useMoney();
  const balance = useBalance();
  const [search, setSearch] = useState('');
  const list = useRead(supplierList, { siteId: useSite().id });
  const header = list && (
    <>
      <FigureGrid>
        <FigureCard tinted label="Total to pay" value={money(list.toPay)} tone="onTint" />
        <FigureCard label="Advances" value={money(list.advances)} tone="success" />
      </FigureGrid>
      <SearchField label="Search suppliers" value={search} onChange={setSearch} />
    </>
  );
  return (
    <TabScreen>
      <Directory
        fits={7}
        rows={list?.rows.filter(({ name, materialsSupplied, phone }) =>
          matches(search, name, materialsSupplied, phone),
        )}
        rowKey={rowKey}
        header={header}
        renderRow={(row) => (
          <EntryRow
            title={row.name}
            {...balance(row.balance)}
            caption={captionOf(row)}
            {...link('Khata', { supplierId: row.supplierId })}
          />
        )}
        isEmpty={list?.rows.length === 0}
        icon="notebook-outline"
        message="No suppliers yet. Each shop or gang gets a khata of bills and payments."
        adding={{ label: 'Add supplier', ...link('SupplierForm') }}
      />
    </TabScreen>
  );
}
