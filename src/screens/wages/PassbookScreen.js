import { Button, IconButton } from '../../components/Button.js';
import { FigureCard, FigureGrid, FigureLine, useBalance } from '../../components/Figures.js';
import { Row } from '../../components/Layout.js';
import { EntryRow, GroupHeading, List } from '../../components/List.js';
import { Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { useOverlays } from '../../contexts/overlays.js';
import { useMoney } from '../../contexts/services.js';
import { useSite } from '../../contexts/site.js';
import { useLink } from '../../hooks/useLink.js';
import { usePages, useRead } from '../../queries/useRead.js';
import { paymentsPage, workerAccount } from '../../queries/wages.js';
import { workerDetails } from '../../queries/workers.js';
import {
  ratesWords,
  settlementChange,
  wagePaymentDetail,
  wagePaymentName,
} from '../../reports/wording.js';
import { formatDay } from '../../utils/dates.js';
import { dotted } from '../../utils/text.js';
import { WorkerBadges } from '../workers/WorkerBadges.js';
import { BalanceElsewhere } from './BalanceElsewhere.js';
import { MonthCalendar, useMonth } from './MonthCalendar.js';

function PaymentRow({ payment, ...link }) {
  const money = useMoney();
  const balance = useBalance();
  const change = settlementChange(payment, money);
  return (
    <EntryRow
      title={wagePaymentName(payment)}
      value={money(payment.amount)}
      caption={wagePaymentDetail(payment, money)}
      {...link}
    >
      <FigureLine
        label={`After this, on ${formatDay(payment.date)}`}
        {...balance(payment.balance)}
      />
      {change && <Notice message={change} />}
    </EntryRow>
  );
}

function Summary({ worker, account }) {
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
      {account.elsewhere.map((other) => (
        <BalanceElsewhere key={other.siteId} {...other} />
      ))}
    </>
  );
}

/** A worker's passbook at the current site. */
export function PassbookScreen({ route }) {
  const link = useLink();
  const site = useSite();
  const { menu } = useOverlays();
  const { workerId } = route.params;
  const scope = { siteId: site.id, workerId };
  const worker = useRead(workerDetails, { id: workerId });
  const account = useRead(workerAccount, scope);
  const payments = usePages(paymentsPage, scope);
  const calendar = useMonth(scope);
  if (!worker || !account) return null;

  const open = (screen, params) => link(screen, { workerId, ...params });
  const payment = (kind) => open('WagePaymentForm', { kind });
  const more = () =>
    menu(worker.name, [
      { icon: 'file-document-outline', label: 'Wage statement', ...open('WageStatement') },
      { icon: 'cash-check', label: 'Pay a balance left over', ...payment('balance') },
      { icon: 'cash-refund', label: 'Take a repayment', ...payment('repayment') },
      { icon: 'cash-edit', label: 'Rates', ...open('Rates', { id: workerId }) },
    ]);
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
      <Button grow mode="outlined" label="Give kharchi" {...payment('advance')} />
      <Button grow mode="contained" label="Settle wages" {...open('SettlementForm')} />
    </Row>
  );
  return (
    <Screen title={worker.name} subtitle={site.name} actions={actions} footer={footer}>
      <List
        rows={payments?.rows}
        firstRows={1}
        onEnd={payments?.more}
        header={
          <>
            <Summary worker={worker} account={account} />
            <MonthCalendar {...calendar} />
            <GroupHeading>Payments</GroupHeading>
          </>
        }
        renderRow={(row) => (
          <PaymentRow
            payment={row}
            {...open(row.kind === 'settlement' ? 'SettlementForm' : 'WagePaymentForm', {
              id: row.id,
            })}
          />
        )}
        empty={<Text variant="caption">Nothing has been paid at this site yet.</Text>}
      />
    </Screen>
  );
}
