import { BudgetBar } from '../../components/BudgetBar.js';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Card, Page } from '../../components/Layout.js';
import { RangeFilter, useRange } from '../../components/RangeFilter.js';
import { TabScreen } from '../../components/TabScreen.js';
import { useSite } from '../../contexts/site.js';
import { overdueRead } from '../../hooks/useBackupAlerts.js';
import { useLink } from '../../hooks/useLink.js';
import { dashboardFigures } from '../../queries/dashboard.js';
import { useRead } from '../../queries/useRead.js';
import { FirstSteps } from './FirstSteps.js';
import { HeadcountChart } from './HeadcountChart.js';
import { NeedsAttention } from './NeedsAttention.js';
import { SpendDonut } from './SpendDonut.js';
import { SpendFigures } from './SpendFigures.js';
import { useScroll } from './useSeen.js';

function Overview({ spend, filter }) {
  const link = useLink();
  const [scroll, scrolling] = useScroll();
  return (
    <Page {...scrolling}>
      <NeedsAttention {...spend.attention} />
      {spend.firstSteps && <FirstSteps done={spend.firstSteps} />}
      {spend.firstSteps && !spend.firstSteps.figures && (
        <EmptyState
          icon="notebook-outline"
          message="No records yet"
          action="Mark attendance"
          {...link('Attendance')}
        >
          <Button label="Add materials" {...link('Materials')} />
        </EmptyState>
      )}
      {(!spend.firstSteps || filter.range.from) && <RangeFilter {...filter} />}
      <SpendFigures spend={spend} range={filter.range} />
      {spend.budget > 0 && (
        <Card title="Budget against all spend">
          <BudgetBar spend={spend} />
        </Card>
      )}
      {!spend.firstSteps && (
        <>
          <SpendDonut scroll={scroll} spend={spend} range={filter.range} />
          <HeadcountChart scroll={scroll} days={spend.headcount} />
        </>
      )}
    </Page>
  );
}

export function DashboardScreen() {
  const link = useLink();
  const site = useSite();
  const filter = useRange();
  const spend = useRead(dashboardFigures, { siteId: site.id, ...filter.range });
  return (
    <TabScreen actions={<Button label="Day report" {...link('DayReport')} />}>
      {spend && <Overview spend={spend} filter={filter} />}
    </TabScreen>
  );
}

export const dashboardReads = (siteId, settings, today) => [
  [dashboardFigures, { siteId }],
  overdueRead(settings, today),
];
