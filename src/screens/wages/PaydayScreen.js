import { useState } from 'react';
import { Button, IconButton } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { DateField } from '../../components/form/DateField.js';
import { Row } from '../../components/Layout.js';
import { List } from '../../components/List.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { useBooks, useMoney } from '../../contexts/services.js';
import { useToday } from '../../contexts/today.js';
import { useAttempt, useOnce } from '../../hooks/useAction.js';
import { useLeave } from '../../hooks/useLeave.js';
import { useLink } from '../../hooks/useLink.js';
import { useRouteSite } from '../../hooks/useRouteSite.js';
import { useRead } from '../../queries/useRead.js';
import { paydaySheet } from '../../queries/wages.js';
import { totalsOf } from '../../services/wages/paid.js';
import { chosenPayments, modeWords, payWords, planPayday } from '../../services/wages/payday.js';
import { earlierOf, formatDay } from '../../utils/dates.js';
import { PaydayPaid } from './PaydayPaid.js';
import { PaydayRow } from './PaydayRow.js';

const rowKey = ({ workerId }) => workerId;

/** Both are today until picked, and picking one past the other takes that along. */
function useDays() {
  const today = useToday();
  const [picked, setPicked] = useState({});
  const paidOn = earlierOf(picked.paidOn ?? today, today);
  return {
    paidOn,
    to: earlierOf(picked.to ?? today, paidOn),
    setTo: (to) => setPicked({ to, paidOn: to > paidOn ? to : picked.paidOn }),
    setPaidOn: (day) => setPicked({ ...picked, paidOn: day }),
  };
}

function PaydaySheet({ site, days, onPaid }) {
  const link = useLink();
  const { payday } = useBooks();
  const money = useMoney();
  const attempt = useAttempt();
  const once = useOnce();
  const { to, paidOn } = days;
  const terms = { siteId: site.id, to, paidOn };
  const [changes, setChanges] = useState({});
  useLeave(Object.keys(changes).length > 0);
  const sheet = useRead(paydaySheet, terms);
  const rows = sheet?.rows ?? [];
  const chosen = chosenPayments(rows, changes);
  const totals = totalsOf(chosen);
  const change = (workerId, next) => setChanges((all) => ({ ...all, [workerId]: next }));
  const muster = link('Muster', { siteId: site.id });

  async function payAll() {
    const { payments } = planPayday(rows, changes);
    const pay = (confirmed) => payday.payAll({ ...terms, payments, confirmed });
    const { saved, result } = await attempt(pay, 'Nobody was paid');
    if (saved) onPaid(result);
  }

  const actions = (
    <>
      <Button label="Last payday" {...link('LastPayday', { siteId: site.id })} />
      <IconButton icon="printer-outline" label="Muster and wage sheet" {...muster} />
    </>
  );
  const footer = rows.length > 0 && (
    <>
      {totals.total > totals.byMode.cash && (
        <Text variant="label" align="center">
          {modeWords(totals, money)}
        </Text>
      )}
      <Button
        mode="contained"
        label={payWords(totals, money)}
        disabled={!chosen.length}
        onPress={() => once(payAll)}
      />
    </>
  );
  return (
    <Screen onCard title="Payday" subtitle={site.name} actions={actions} footer={footer}>
      <List
        rows={sheet?.rows}
        rowKey={rowKey}
        header={
          <Row top>
            <DateField half label="Work up to" value={to} onChange={days.setTo} />
            <DateField half label="Paid on" value={paidOn} onChange={days.setPaidOn} />
          </Row>
        }
        renderRow={(row) => (
          <PaydayRow siteId={site.id} row={row} change={changes[row.workerId]} onChange={change} />
        )}
        empty={
          <EmptyState
            icon="check-decagram-outline"
            message={`No wages are left to settle up to ${formatDay(to)}.`}
            action="Print the wage sheet"
            {...muster}
          />
        }
      />
    </Screen>
  );
}

export function PaydayScreen({ route }) {
  const site = useRouteSite(route);
  const days = useDays();
  const [outcome, setOutcome] = useState(null);
  return outcome ? (
    <PaydayPaid site={site} outcome={outcome} onUndone={() => setOutcome(null)} />
  ) : (
    <PaydaySheet site={site} days={days} onPaid={setOutcome} />
  );
}

PaydayScreen.opensWith = ({ siteId }, today) => [
  [paydaySheet, { siteId, to: today, paidOn: today }],
];
