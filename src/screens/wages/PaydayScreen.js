import { useState } from 'react';
import { Button, IconButton } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { FigureCard, FigureLines } from '../../components/Figures.js';
import { useLeave } from '../../components/form/FormScreen.js';
import { List } from '../../components/List.js';
import { Screen } from '../../components/Screen.js';
import { PAYMENT_MODES } from '../../constants/kinds.js';
import { useOverlays } from '../../contexts/overlays.js';
import { useBooks, useMoney } from '../../contexts/services.js';
import { useSite } from '../../contexts/site.js';
import { useToday } from '../../contexts/today.js';
import { useAttempt, useOnce } from '../../hooks/useAction.js';
import { useLink } from '../../hooks/useLink.js';
import { usePickDay } from '../../hooks/usePickDay.js';
import { useRead } from '../../queries/useRead.js';
import { paydaySheet } from '../../queries/wages.js';
import { planPayday } from '../../services/wages/payday.js';
import { formatDay } from '../../utils/dates.js';
import { counted } from '../../utils/text.js';
import { PaydayRow } from './PaydayRow.js';

const rowKey = ({ workerId }) => workerId;

export function PaydayScreen() {
  const link = useLink();
  const site = useSite();
  const { payday } = useBooks();
  const { notify, ask } = useOverlays();
  const money = useMoney();
  const attempt = useAttempt();
  const pickDay = usePickDay();
  const once = useOnce();
  const [to, setTo] = useState(useToday());
  const [changes, setChanges] = useState({});
  useLeave(Object.keys(changes).length > 0);
  const sheet = useRead(paydaySheet, { siteId: site.id, to });
  const { payments, total, byMode } = planPayday(sheet?.rows ?? [], changes);
  const whom = counted(payments.length, 'worker');
  const modeLines = Object.entries(byMode)
    .filter(([, paise]) => paise > 0)
    .map(([mode, paise]) => [PAYMENT_MODES[mode].label, money(paise)]);
  const change = (workerId, next) =>
    setChanges((all) => ({ ...all, [workerId]: { ...all[workerId], ...next } }));

  // An amount typed against one date's figures says nothing about another's.
  function moveTo(day) {
    if (day === to) return;
    setTo(day);
    for (const workerId of Object.keys(changes)) change(workerId, { amount: undefined });
  }

  async function payAll() {
    const message = [
      `${whom} will be settled up to ${formatDay(to)}.`,
      ...modeLines.map((line) => line.join(': ')),
    ].join('\n');
    if (!(await ask({ title: `Pay ${money(total)}?`, message, action: 'Pay' }))) return;
    if (
      !(await attempt(() => payday.payAll({ siteId: site.id, to, payments }), 'Nobody was paid'))
        .saved
    )
      return;
    setChanges({});
    notify(`Paid ${money(total)} to ${whom}`);
  }

  const hasRows = sheet?.rows.length > 0;
  const header = (
    <>
      {hasRows && (
        <FigureCard tinted label="Cash needed" value={money(byMode.cash)} tone="onTint" />
      )}
      {total > byMode.cash && <FigureLines lines={[...modeLines, ['Total', money(total)]]} />}
      <Button
        icon="calendar-outline"
        label={`Wages up to ${formatDay(to)}`}
        onPress={() => pickDay(to, moveTo)}
      />
    </>
  );
  return (
    <Screen
      title="Payday"
      subtitle={site.name}
      actions={
        <IconButton icon="printer-outline" label="Muster and wage sheet" {...link('Muster')} />
      }
      footer={
        hasRows && (
          <Button
            mode="contained"
            label={`Pay ${money(total)} to ${whom}`}
            disabled={!payments.length}
            onPress={() => once(payAll)}
          />
        )
      }
    >
      <List
        rows={sheet?.rows}
        rowKey={rowKey}
        header={header}
        firstRows={2}
        spaced
        renderRow={(row) => (
          <PaydayRow row={row} change={changes[row.workerId]} onChange={change} />
        )}
        empty={
          <EmptyState
            icon="check-decagram-outline"
            message={`No wages are left to settle up to ${formatDay(to)}.`}
            action="Print the wage sheet"
            {...link('Muster')}
          />
        }
      />
    </Screen>
  );
}
