import { Button, IconButton } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { FigureCard } from '../../components/Figures.js';
import { Page, Row } from '../../components/Layout.js';
import { List } from '../../components/List.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { useOverlays } from '../../contexts/overlays.js';
import { useBooks, useMoney } from '../../contexts/services.js';
import { useAction } from '../../hooks/useAction.js';
import { useLink } from '../../hooks/useLink.js';
import { useRouteSite } from '../../hooks/useRouteSite.js';
import { useReadAfterSaves, useReadOnce } from '../../queries/useRead.js';
import { lastPayday, paydayOf } from '../../queries/wages.js';
import { outcomeWords, workingWords } from '../../reports/paySlip.js';
import { modeWords } from '../../services/wages/payday.js';
import { formatDay } from '../../utils/dates.js';
import { counted, dotted } from '../../utils/text.js';
import { useShareSlip } from './useShareSlip.js';
import { WageRow } from './WageRow.js';

const UNDO = {
  title: 'Undo this payday?',
  message: 'Every payment listed here is deleted, and those wages are due again.',
  action: 'Undo',
  danger: true,
};

function PaidRow({ payment, onShare }) {
  const money = useMoney();
  const { label, paid, peshgiLeft } = payment;
  const share = () => onShare(payment);
  return (
    <WageRow
      control={
        <IconButton icon="share-variant-outline" label={`Share slip, ${label}`} onPress={share} />
      }
      name={label}
      amount={money(paid)}
      tone={paid ? 'success' : 'muted'}
      working={workingWords(payment, money)}
      remark={dotted(
        outcomeWords(payment, money),
        peshgiLeft > 0 && `Peshgi left ${money(peshgiLeft)}`,
      )}
      onPress={share}
    />
  );
}

/** Who got what on a payday. It starts from the `outcome`, and follows any later correction. */
export function PaydayPaid({ site, outcome, onUndone }) {
  const link = useLink();
  const money = useMoney();
  const { wages } = useBooks();
  const { ask } = useOverlays();
  const [act] = useAction();
  const shareSlip = useShareSlip(site.name);
  const scope = { siteId: site.id, ids: outcome.ids, paidOn: outcome.period.to };
  const payday = useReadAfterSaves(paydayOf, scope, outcome);
  const { ids, paid, count, total, byMode, period } = payday;

  async function undo() {
    if ((await ask(UNDO)) && (await act(() => wages.undo({ ids }), 'Not undone')).saved) onUndone();
  }
  const header = (
    <>
      <FigureCard
        tinted
        label={`Paid to ${counted(count, 'worker')}`}
        value={money(total)}
        tone="onTint"
      />
      <Text variant="caption" align="center">
        {total > byMode.cash ? modeWords(payday, money) : 'Tap a name to share that slip.'}
      </Text>
    </>
  );
  const footer = (
    <Row>
      <Button mode="outlined" label="Undo" aria-label="Undo this payday" onPress={undo} />
      <Button
        grow
        mode="contained"
        icon="printer-outline"
        label="Wage sheet"
        {...link('Muster', { siteId: site.id, period })}
      />
    </Row>
  );
  return (
    <Screen title="Wages paid" subtitle={dotted(formatDay(period.to), site.name)} footer={footer}>
      <List
        fits={7}
        rows={paid}
        header={header}
        renderRow={(payment) => <PaidRow payment={payment} onShare={shareSlip} />}
      />
    </Screen>
  );
}

/** Read once, so that undoing it never brings the payday before under the same thumb. */
export function LastPaydayScreen({ navigation, route }) {
  const site = useRouteSite(route);
  const outcome = useReadOnce(lastPayday, { siteId: site.id });
  if (outcome?.paid.length)
    return <PaydayPaid site={site} outcome={outcome} onUndone={navigation.goBack} />;
  return (
    <Screen title="Wages paid" subtitle={site.name}>
      {outcome && (
        <Page>
          <EmptyState
            icon="history"
            message="After your first payday, its slips and its wage sheet will be here."
          />
        </Page>
      )}
    </Screen>
  );
}

LastPaydayScreen.opensWith = ({ siteId }) => [[lastPayday, { siteId }]];
