import { Button } from '../../components/Button.js';
import { DocumentButtons } from '../../components/DocumentButtons.js';
import { EmptyState } from '../../components/EmptyState.js';
import { FigureCard, FigureGrid } from '../../components/Figures.js';
import { EntryRow, List } from '../../components/List.js';
import { MenuRow } from '../../components/MenuRow.js';
import { Screen } from '../../components/Screen.js';
import { PAYMENT_MODES } from '../../constants/kinds.js';
import { useMoney } from '../../contexts/services.js';
import { useSite } from '../../contexts/site.js';
import { entryLink, useLink } from '../../hooks/useLink.js';
import { clientAccount } from '../../queries/money.js';
import { useRead } from '../../queries/useRead.js';
import { clientStatement } from '../../reports/clientPapers.js';
import { toCollectFigure } from '../../reports/wording.js';
import { formatDay } from '../../utils/dates.js';
import { dotted } from '../../utils/text.js';

function Standing({ contract, received, toCollect }) {
  const link = useLink();
  const money = useMoney();
  return (
    <>
      <FigureGrid>
        <FigureCard label="Received" value={money(received)} tone="success" />
        {contract && <FigureCard {...toCollectFigure(toCollect, money)} />}
      </FigureGrid>
      <MenuRow
        icon="file-sign"
        label={contract ? `Contract value ${money(contract)}` : 'Set the contract value'}
        {...link('EarlierForm', { clientFirst: true })}
      />
      <Button mode="tonal" icon="plus" label="Add receipt" {...link('CashEntryForm')} />
    </>
  );
}

export function ClientScreen() {
  const link = useLink();
  const site = useSite();
  const money = useMoney();
  const account = useRead(clientAccount, { siteId: site.id });
  const earlier = account?.receivedEarlier > 0 && (
    <EntryRow
      title="Before Sahul"
      value={money(account.receivedEarlier)}
      {...link('EarlierForm', { clientFirst: true })}
    />
  );
  return (
    <Screen
      title="Client’s statement"
      subtitle={dotted(site.clientName, site.name)}
      footer={<DocumentButtons disabled={!account} make={() => clientStatement(account, money)} />}
    >
      <List
        fits={7}
        rows={account?.receipts}
        header={account && <Standing {...account} />}
        footer={earlier}
        empty={!earlier && <EmptyState icon="hand-coin-outline" message="No receipts yet." />}
        renderRow={(receipt) => (
          <EntryRow
            title={formatDay(receipt.date)}
            value={money(receipt.amount)}
            caption={dotted(PAYMENT_MODES[receipt.mode].label, receipt.note)}
            {...entryLink(receipt)}
          />
        )}
      />
    </Screen>
  );
}

ClientScreen.opensWith = ({ siteId }) => [[clientAccount, { siteId }]];
