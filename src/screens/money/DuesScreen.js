import { useState } from 'react';
import { EmptyState, NoMatches } from '../../components/EmptyState.js';
import { FigureCard, FigureLines } from '../../components/Figures.js';
import { List } from '../../components/List.js';
import { Screen } from '../../components/Screen.js';
import { SearchField } from '../../components/SearchField.js';
import { Segments } from '../../components/Segments.js';
import { optionsOf } from '../../constants/kinds.js';
import { useMoney } from '../../contexts/services.js';
import { allDues } from '../../queries/money.js';
import { useRead } from '../../queries/useRead.js';
import { matches } from '../../utils/text.js';
import { DueRow } from './DueRow.js';

const SIDES = {
  toPay: { label: 'You owe', total: 'Total due', none: 'You owe nobody at any site.' },
  advances: { label: 'Advances', total: 'Total advanced', none: 'Nobody holds an advance.' },
};

// A shorter list is read at a glance.
const FEWEST_TO_SEARCH = 12;

function Totals({ dues, side }) {
  const money = useMoney();
  const [workers, suppliers] = [dues.workers[side], dues.suppliers[side]];
  return (
    <>
      <FigureCard tinted tone="onTint" label={SIDES[side].total} value={money(dues.total[side])} />
      {workers > 0 && suppliers > 0 && (
        <FigureLines
          lines={[
            ['Workers', money(workers)],
            ['Suppliers and gangs', money(suppliers)],
          ]}
        />
      )}
    </>
  );
}

export function DuesScreen() {
  const dues = useRead(allDues);
  const [side, setSide] = useState('toPay');
  const [search, setSearch] = useState('');
  const header = dues && (
    <>
      <Segments
        label="Dues or advances"
        options={optionsOf(SIDES)}
        value={side}
        onChange={setSide}
      />
      {(search !== '' || dues[side].length >= FEWEST_TO_SEARCH) && (
        <SearchField label="Search dues" value={search} onChange={setSearch} />
      )}
      {!search && dues[side].length > 0 && <Totals dues={dues} side={side} />}
    </>
  );
  const nobody = <EmptyState icon="check-circle-outline" message={SIDES[side].none} />;
  return (
    <Screen title="Dues" subtitle="All sites">
      <List
        fits={7}
        rows={dues?.[side].filter(({ label, siteName }) => matches(search, label, siteName))}
        rowKey={({ id }) => String(id)}
        header={header}
        empty={search ? <NoMatches /> : nobody}
        groupBy="holderId"
        renderRow={(account) => <DueRow account={account} isFirst={account.startsGroup} />}
      />
    </Screen>
  );
}

DuesScreen.opensWith = () => [[allDues]];
