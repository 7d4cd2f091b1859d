import { useState } from 'react';
import { EmptyState } from '../../components/EmptyState.js';
import { FigureCard, FigureLines } from '../../components/Figures.js';
import { EntryRow, List } from '../../components/List.js';
import { Screen } from '../../components/Screen.js';
import { Segments } from '../../components/Segments.js';
import { CATEGORIES, SITE_STATUSES } from '../../constants/kinds.js';
import { useMoney } from '../../contexts/services.js';
import { useLink } from '../../hooks/useLink.js';
import { allDues } from '../../queries/money.js';
import { useRead } from '../../queries/useRead.js';
import { balanceWords } from '../../utils/money.js';
import { dotted } from '../../utils/text.js';

const SIDES = {
  toPay: { label: 'You owe', total: 'Total due', none: 'You owe nobody at any site.' },
  advances: { label: 'Advances', total: 'Total advanced', none: 'Nobody holds an advance.' },
};

function DueRow({ account }) {
  const link = useLink();
  const money = useMoney();
  const { siteId, workerId, supplierId, siteName, siteStatus } = account;
  const who = workerId
    ? dotted(account.trade ?? CATEGORIES[account.category].label, !account.active && 'has left')
    : account.gang
      ? 'Gang'
      : 'Supplier';
  const status =
    siteStatus === 'active' ? '' : ` (${SITE_STATUSES[siteStatus].label.toLowerCase()})`;
  return (
    <EntryRow
      title={account.name}
      value={balanceWords(account.owed, money)}
      caption={dotted(who, siteName + status)}
      {...(workerId ? link('Worker', { siteId, workerId }) : link('Khata', { siteId, supplierId }))}
    />
  );
}

export function DuesScreen() {
  const money = useMoney();
  const dues = useRead(allDues);
  const [side, setSide] = useState('toPay');
  const header = dues && (
    <>
      <Segments
        label="Dues or advances"
        options={Object.entries(SIDES).map(([value, { label }]) => ({
          value,
          label: dotted(label, dues?.[value].length),
        }))}
        value={side}
        onChange={setSide}
      />
      {dues[side].length > 0 && (
        <>
          <FigureCard
            tinted
            tone="onTint"
            label={SIDES[side].total}
            value={money(dues.total[side])}
          />
          <FigureLines
            lines={[
              ['Workers', money(dues.workers[side])],
              ['Suppliers and gangs', money(dues.suppliers[side])],
            ]}
          />
        </>
      )}
    </>
  );
  return (
    <Screen title="Dues" subtitle="All sites">
      <List
        rows={dues?.[side]}
        rowKey={({ id }) => String(id)}
        header={header}
        empty={<EmptyState icon="check-circle-outline" message={SIDES[side].none} />}
        renderRow={(account) => <DueRow account={account} />}
      />
    </Screen>
  );
}
