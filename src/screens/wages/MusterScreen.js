import { useState } from 'react';
import { DocumentButtons } from '../../components/DocumentButtons.js';
import { FigureCard, FigureGrid } from '../../components/Figures.js';
import { Page } from '../../components/Layout.js';
import { PERIOD_OF, PeriodStepper } from '../../components/PeriodStepper.js';
import { Screen } from '../../components/Screen.js';
import { Segments } from '../../components/Segments.js';
import { Text } from '../../components/Text.js';
import { useMoney } from '../../contexts/services.js';
import { useSite } from '../../contexts/site.js';
import { useToday } from '../../contexts/today.js';
import { useRead } from '../../queries/useRead.js';
import { musterOfPeriod } from '../../queries/wages.js';
import { musterFigures, musterSheet } from '../../reports/musterSheet.js';

const SPANS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
];

export function MusterScreen() {
  const site = useSite();
  const money = useMoney();
  const [span, setSpan] = useState('week');
  const [day, setDay] = useState(useToday());
  const muster = useRead(
    musterOfPeriod,
    { siteId: site.id, ...PERIOD_OF[span](day) },
    { keep: true },
  );
  const isBlank = muster?.rows.length === 0;
  return (
    <Screen
      title="Muster and wage sheet"
      subtitle={site.name}
      footer={
        <DocumentButtons disabled={!muster || isBlank} make={() => musterSheet(muster, money)} />
      }
    >
      <Page>
        <Segments label="Period" options={SPANS} value={span} onChange={setSpan} />
        <PeriodStepper span={span} day={day} onChange={setDay} />
        {muster && (
          <FigureGrid>
            {musterFigures(muster, money).map(([label, value]) => (
              <FigureCard key={label} label={label} value={value} />
            ))}
          </FigureGrid>
        )}
        {isBlank && (
          <Text
            variant="caption"
            align="center"
          >{`Nobody was marked or paid in this ${span}.`}</Text>
        )}
      </Page>
    </Screen>
  );
}
