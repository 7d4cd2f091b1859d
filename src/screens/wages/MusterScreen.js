import { useState } from 'react';
import { DocumentButtons } from '../../components/DocumentButtons.js';
import { FigureLines, useBalance } from '../../components/Figures.js';
import { Card } from '../../components/Layout.js';
import { EntryRow, List } from '../../components/List.js';
import { PERIOD_OF, PeriodStepper } from '../../components/PeriodStepper.js';
import { Screen } from '../../components/Screen.js';
import { Segments } from '../../components/Segments.js';
import { Text } from '../../components/Text.js';
import { useOverlays } from '../../contexts/overlays.js';
import { useMoney } from '../../contexts/services.js';
import { useToday } from '../../contexts/today.js';
import { useLink } from '../../hooks/useLink.js';
import { useRouteSite } from '../../hooks/useRouteSite.js';
import { useRead } from '../../queries/useRead.js';
import { useRefilter } from '../../queries/useReadAhead.js';
import { musterOfPeriod } from '../../queries/wages.js';
import { musterFigures, musterSheet } from '../../reports/musterSheet.js';
import { workedWords } from '../../reports/wording.js';
import { formatPeriod } from '../../utils/dates.js';
import { dotted } from '../../utils/text.js';

const SPANS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'custom', label: 'Custom' },
];

const rowKey = ({ workerId }) => workerId;

function MusterRow({ worker, siteId, period }) {
  const link = useLink();
  const money = useMoney();
  const balance = useBalance();
  const { workerId, broughtForward, earned, writtenOff, paid } = worker;
  return (
    <EntryRow
      title={worker.label}
      {...balance(worker.closing)}
      caption={dotted(
        workedWords(worker),
        broughtForward !== 0 && `${balance(broughtForward).value} before`,
        earned !== 0 && `earned\u00a0${money(earned)}`,
        writtenOff > 0 && `written off\u00a0${money(writtenOff)}`,
        paid !== 0 && `paid\u00a0${money(paid)}`,
      )}
      {...link('WageStatement', { siteId, workerId, range: period })}
    />
  );
}

/** The route's `period` is a payday's, or the headcount chart's. Without one it opens on this week. */
export function MusterScreen({ route }) {
  const site = useRouteSite(route);
  const money = useMoney();
  const { chooseRange } = useOverlays();
  const refilter = useRefilter();
  const [custom, setCustom] = useState(route.params?.period);
  const [span, setSpan] = useState('week');
  const today = useToday();
  const [day, setDay] = useState(today);
  const period = custom ?? PERIOD_OF[span](day);
  const muster = useRead(musterOfPeriod, { siteId: site.id, ...period });
  const hasFigures = muster?.rows.length > 0 || muster?.dayLabour.heads > 0;

  async function changeSpan(next) {
    if (next === 'custom') {
      const chosen = await chooseRange(custom ?? { from: period.from, to: today });
      return chosen && refilter(chosen, () => setCustom(chosen));
    }
    return refilter(PERIOD_OF[next](day), () => {
      setCustom(undefined);
      setSpan(next);
    });
  }
  const header = (
    <>
      <Segments
        label="Period"
        options={SPANS}
        value={custom ? 'custom' : span}
        onChange={changeSpan}
      />
      {custom ? (
        <Text variant="heading" align="center">
          {formatPeriod(custom)}
        </Text>
      ) : (
        <PeriodStepper span={span} day={day} onChange={setDay} />
      )}
      {hasFigures && (
        <Card tinted>
          <FigureLines lines={musterFigures(muster, money)} />
        </Card>
      )}
    </>
  );
  return (
    <Screen
      title="Muster and wage sheet"
      subtitle={site.name}
      footer={<DocumentButtons disabled={!hasFigures} make={() => musterSheet(muster, money)} />}
    >
      <List
        fits={5}
        rows={muster?.rows}
        rowKey={rowKey}
        header={header}
        renderRow={(worker) => <MusterRow worker={worker} siteId={site.id} period={period} />}
        empty={
          <Text variant="caption" align="center">
            Nobody was marked or paid on these dates.
          </Text>
        }
      />
    </Screen>
  );
}

MusterScreen.opensWith = ({ siteId, period }, today) => [
  [musterOfPeriod, { siteId, ...(period ?? PERIOD_OF.week(today)) }],
];
