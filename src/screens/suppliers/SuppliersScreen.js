import { useState } from 'react';
import { AddButton } from '../../components/Button.js';
import { EmptyState, NoMatches } from '../../components/EmptyState.js';
import { FigureCard, FigureGrid, useBalance } from '../../components/Figures.js';
import { EntryRow, List } from '../../components/List.js';
import { SearchField } from '../../components/SearchField.js';
import { TabScreen } from '../../components/TabScreen.js';
import { useMoney } from '../../contexts/ledger.js';
import { useSite } from '../../contexts/site.js';
import { useRead } from '../../hooks/useRead.js';
import { counted, matches } from '../../utils/text.js';

function captionOf({ oldestUnpaidDays: days, materialsSupplied }) {
  if (days === null) return materialsSupplied;
  return `Oldest unpaid bill: ${days === 0 ? 'today' : counted(days, 'day')}`;
}

const keyOf = ({ supplierId }) => supplierId;

export function SuppliersScreen({ navigation }) {
  const money = useMoney();
  const balance = useBalance();
  const [search, setSearch] = useState('');
  const list = useRead('suppliers.list', { siteId: useSite().id });
  const hasSuppliers = list?.rows.length > 0;
  const add = () => navigation.navigate('SupplierForm');
  const header = hasSuppliers && (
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
      <List
        rows={list?.rows.filter(({ name, materialsSupplied, phone }) =>
          matches(search, name, materialsSupplied, phone),
        )}
        keyOf={keyOf}
        header={header}
        renderRow={(row) => (
          <EntryRow
            title={row.name}
            {...balance(row.balance)}
            caption={captionOf(row)}
            onPress={() => navigation.navigate('Khata', { supplierId: row.supplierId })}
          />
        )}
        empty={
          hasSuppliers ? (
            <NoMatches />
          ) : (
            <EmptyState
              icon="notebook-outline"
              message="No suppliers yet. Each one gets a khata of bills and payments."
              action="Add supplier"
              onPress={add}
            />
          )
        }
      />
      {hasSuppliers && <AddButton label="Add supplier" onPress={add} />}
    </TabScreen>
  );
}
