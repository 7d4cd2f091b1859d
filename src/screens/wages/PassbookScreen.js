import { Button, IconButton } from '../../components/Button.js';
import { FigureCard, FigureGrid, FigureLine, useBalance } from '../../components/Figures.js';
import { Row } from '../../components/Layout.js';
import { EntryRow, GroupHeading, List } from '../../components/List.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { useOverlays } from '../../contexts/overlays.js';
import { useMoney } from '../../contexts/services.js';
import { useSites } from '../../contexts/site.js';
import { useLink } from '../../hooks/useLink.js';
import { useRouteSite } from '../../hooks/useRouteSite.js';
import { usePages, useRead } from '../../queries/useRead.js';
import { passbookPage, passbookSummary } from '../../queries/wages.js';
import { workerDetails } from '../../queries/workers.js';
import { instalmentWords } from '../../reports/wageWording.js';
import { ratesWords } from '../../reports/wording.js';
import { dotted } from '../../utils/text.js';
import { WorkerBadges } from '../workers/WorkerBadges.js';
import { BalanceElsewhere } from './BalanceElsewhere.js';
import { MonthCalendar, monthRead, useMonth } from './MonthCalendar.js';
import { WageEntryRow } from './WageEntryRow.js';

function Summary({ worker, account, entry }) {
  const money = useMoney();
  const balance = useBalance();
  return (
    <>
      <WorkerBadges worker={worker} atThisSite={worker.siteIds.includes(account.siteId)} />
      <Text variant="caption" selectable>
        {dotted(ratesWords(worker, money), worker.phone)}
      </Text>
      <FigureCard tinted label="Balance" value={balance(account.due).value} tone="onTint" />
      <FigureGrid>
        <FigureCard label="Earned" value={money(account.earned)} />
        <FigureCard label="Paid" value={money(account.paid)} tone="success" />
      </FigureGrid>
      {account.opening !== 0 && (
        <FigureLine label="Opening balance" {...balance(account.opening)} />
      )}
      {account.writtenOff > 0 && (
        <FigureLine label="Written off" value={money(account.writtenOff)} />
      )}
      {account.peshgi > 0 && (
        <EntryRow
          title="Peshgi left"
          value={money(account.peshgi)}
          caption={`In the balance · ${instalmentWords(account.instalment, money)}`}
          {...entry('instalment')}
        >
          <FigureLine label="Apart from the peshgi" {...balance(account.wagesDue)} />
        </EntryRow>
      )}
      <BalanceElsewhere {...account} />
    </>
  );
}

/** What acts on an advance is offered only while there is one. */
function menuOf({ due, peshgi, holdsAdvance }, hasOtherSites, open, entry) {
  const item = (icon, label, press) => ({ icon, label, ...press });
  const instalment = peshgi ? 'Change the instalment' : 'Recover in instalments';
  return [
    item('file-document-outline', 'Wage statement', open('WageStatement')),
    item('cash-edit', 'Rates', open('Rates')),
    item('cash-plus', 'Extra pay', entry('extraPay')),
    item('cash-minus', 'Cut from wages', entry('cut')),
    item('hand-coin-outline', 'Give peshgi', entry('peshgi')),
    (peshgi > 0 || holdsAdvance) && item('calendar-sync-outline', instalment, entry('instalment')),
    item('cash-refund', 'Take a repayment', entry('repayment')),
    due < 0 && item('cash-remove', 'Write off the advance', entry('writeOff')),
    due < 0 && hasOtherSites && item('swap-horizontal', 'Move the advance', open('MoveAdvance')),
    item('cash-check', 'Pay an old balance', open('SettlementForm', { kind: 'balance' })),
    item('book-open-outline', 'Opening balance', open('WorkerOpeningForm')),
  ].filter(Boolean);
}

/** A worker's passbook at one site. */
export function PassbookScreen({ route }) {
  const link = useLink();
  const site = useRouteSite(route);
  const { sites } = useSites();
  const { menu } = useOverlays();
  const { workerId } = route.params;
  const scope = { siteId: site.id, workerId };
  const worker = useRead(workerDetails, { id: workerId });
  const account = useRead(passbookSummary, scope);
  const entries = usePages(passbookPage, scope);
  const calendar = useMonth(scope);
  if (!worker || !account) return <Screen title="Passbook" subtitle={site.name} />;

  const open = (screen, params) => link(screen, { ...scope, ...params });
  const entry = (kind) => open('WagePaymentForm', { kind });
  const more = () => menu(worker.name, menuOf(account, sites.length > 1, open, entry));
  const actions = (
    <>
      <IconButton
        icon="pencil-outline"
        label="Edit worker"
        {...open('WorkerForm', { id: workerId })}
      />
      <IconButton icon="dots-vertical" label="More actions" onPress={more} />
    </>
  );
  const footer = (
    <Row>
      <Button grow mode="outlined" label="Give kharchi" {...entry('advance')} />
      <Button grow mode="contained" label="Settle wages" {...open('SettlementForm')} />
    </Row>
  );
  return (
    <Screen title={worker.name} subtitle={site.name} actions={actions} footer={footer}>
      <List
        fits={1}
        rows={entries?.rows}
        onEnd={entries?.more}
        header={
          <>
            <Summary worker={worker} account={account} entry={entry} />
            <MonthCalendar {...calendar} />
            <GroupHeading>Payments and other entries</GroupHeading>
          </>
        }
        renderRow={(row) => <WageEntryRow entry={row} />}
        empty={<Text variant="caption">Nothing has been paid at this site yet.</Text>}
      />
    </Screen>
  );
}

PassbookScreen.opensWith = ({ siteId, workerId }, today) => [
  [workerDetails, { id: workerId }],
  [passbookSummary, { siteId, workerId }],
  [passbookPage, { siteId, workerId }],
  monthRead({ siteId, workerId }, today),
];
