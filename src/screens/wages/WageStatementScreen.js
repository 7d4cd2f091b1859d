import { DocumentButtons } from '../../components/DocumentButtons.js';
import { FigureLines } from '../../components/Figures.js';
import { Card, Page } from '../../components/Layout.js';
import { RangeFilter, useRange } from '../../components/RangeFilter.js';
import { Screen } from '../../components/Screen.js';
import { useMoney } from '../../contexts/services.js';
import { useSite } from '../../contexts/site.js';
import { useRead } from '../../queries/useRead.js';
import { statementOfWorker } from '../../queries/wages.js';
import { statementFigures, wageStatement } from '../../reports/wageStatement.js';
import { workedWords } from '../../reports/wording.js';

export function WageStatementScreen({ route }) {
  const money = useMoney();
  const filter = useRange('month');
  const statement = useRead(
    statementOfWorker,
    { siteId: useSite().id, workerId: route.params.workerId, ...filter.range },
    { keep: true },
  );
  if (!statement) return null;
  return (
    <Screen
      title="Wage statement"
      subtitle={statement.worker.name}
      footer={<DocumentButtons make={() => wageStatement(statement, money)} />}
    >
      <Page>
        <RangeFilter {...filter} />
        <Card title={workedWords(statement)}>
          <FigureLines lines={statementFigures(statement, money)} />
        </Card>
      </Page>
    </Screen>
  );
}
