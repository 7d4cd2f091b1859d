import { useState } from 'react';
import { BudgetBar } from '../../components/BudgetBar.js';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { FigureCard, FigureGrid } from '../../components/Figures.js';
import { Card, Page } from '../../components/Layout.js';
import { RangeFilter, useRange } from '../../components/RangeFilter.js';
import { TabScreen } from '../../components/TabScreen.js';
import { BUDGET_LEVELS } from '../../constants/kinds.js';
import { useMoney } from '../../contexts/services.js';
import { useSite } from '../../contexts/site.js';
import { useAfterPaint } from '../../hooks/useAfterPaint.js';
import { useLink } from '../../hooks/useLink.js';
import { dashboard } from '../../queries/money.js';
import { useRead } from '../../queries/useRead.js';
import { HeadcountChart } from './HeadcountChart.js';
import { SpendDonut } from './SpendDonut.js';

function remainingWords({ remaining }, money) {
  if (remaining === null) return BUDGET_LEVELS.none.label;
  return remaining < 0 ? `${money(-remaining)} over` : money(remaining);
}

/** Charts are slow to draw, so they follow the figures by a frame. */
function Charts({ spend, fold }) {
  const drawn = useAfterPaint(spend);
  return (
    drawn && (
      <>
        <SpendDonut spend={drawn} />
        <HeadcountChart days={drawn.headcount} fold={fold} />
      </>
    )
  );
}

export function DashboardScreen() {
  const link = useLink();
  const site = useSite();
  const money = useMoney();
  const filter = useRange();
  const [height, setHeight] = useState(0);
  const [isScrolled, setScrolled] = useState(false);
  const spend = useRead(dashboard, { siteId: site.id, ...filter.range }, { keep: true });
  return (
    <TabScreen>
      <Page
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0)}
        scrollEventThrottle={16}
      >
        {spend?.hasRecords !== false && <RangeFilter {...filter} />}
        {spend && (
          <>
            <FigureGrid>
              <FigureCard label="Total spend" value={money(spend.total)} tone="primary" />
              <FigureCard
                label="Budget remaining"
                value={remainingWords(spend, money)}
                tone={BUDGET_LEVELS[spend.level].tone}
              />
              <FigureCard label="Workforce cost" value={money(spend.workforce)} />
              <FigureCard label="Material cost" value={money(spend.material)} />
            </FigureGrid>
            <Card title="Budget against all spend">
              <BudgetBar spend={spend} />
            </Card>
            {spend.hasRecords ? (
              <Charts key={site.id} spend={spend} fold={isScrolled ? Infinity : height} />
            ) : (
              <EmptyState
                icon="notebook-outline"
                message="No records yet"
                action="Mark attendance"
                {...link('Attendance')}
              >
                <Button label="Add materials" {...link('Materials')} />
              </EmptyState>
            )}
          </>
        )}
      </Page>
    </TabScreen>
  );
}
