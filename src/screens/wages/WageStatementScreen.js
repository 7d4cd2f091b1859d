import { useState } from 'react';
import { DocumentButtons } from '../../components/DocumentButtons.js';
import { FigureLines } from '../../components/Figures.js';
import { Card } from '../../components/Layout.js';
import { EntryRow, List } from '../../components/List.js';
import { rangeOf, RangeFilter, useRange } from '../../components/RangeFilter.js';
import { Screen } from '../../components/Screen.js';
import { Segments } from '../../components/Segments.js';
import { Text } from '../../components/Text.js';
import { MARKS } from '../../constants/kinds.js';
import { useMoney } from '../../contexts/services.js';
import { entryLink } from '../../hooks/useLink.js';
import { useRouteSite } from '../../hooks/useRouteSite.js';
import { useRead } from '../../queries/useRead.js';
import { statementOfWorker } from '../../queries/wages.js';
import { statementFigures, wageStatement } from '../../reports/wageStatement.js';
import { overtimeWords } from '../../reports/wageWording.js';
import { workedWords } from '../../reports/wording.js';
import { formatDay } from '../../utils/dates.js';
import { dotted } from '../../utils/text.js';
import { WageEntryRow } from './WageEntryRow.js';

const PARTS = [
  { value: 'marks', label: 'Days' },
  { value: 'entries', label: 'Payments' },
];

const rowKey = ({ id, date }) => id ?? date;

function DayRow({ mark, account }) {
  const money = useMoney();
  return (
    <EntryRow
      title={formatDay(mark.date, 'EEE, d MMM yyyy')}
      value={money(mark.amount)}
      caption={dotted(MARKS[mark.status].label, overtimeWords(mark, money))}
      {...entryLink({ kind: 'mark', params: { ...account, date: mark.date } })}
    />
  );
}

export function WageStatementScreen({ route }) {
  const money = useMoney();
  const filter = useRange(route.params.range ?? 'month');
  const [part, setPart] = useState('marks');
  const site = useRouteSite(route);
  const account = { siteId: site.id, workerId: route.params.workerId };
  const statement = useRead(statementOfWorker, { ...account, ...filter.range });
  const header = (
    <>
      <RangeFilter {...filter} />
      {statement && (
        <>
          <Card tinted title={workedWords(statement)}>
            <FigureLines lines={statementFigures(statement, money)} />
          </Card>
          <Segments label="Show" options={PARTS} value={part} onChange={setPart} />
        </>
      )}
    </>
  );
  return (
    <Screen
      title="Wage statement"
      subtitle={dotted(statement?.worker.name, site.name)}
      footer={
        <DocumentButtons disabled={!statement} make={() => wageStatement(statement, money)} />
      }
    >
      <List
        fits={4}
        rows={statement?.[part]}
        rowKey={rowKey}
        header={header}
        renderRow={(row) =>
          row.id ? <WageEntryRow entry={row} /> : <DayRow mark={row} account={account} />
        }
        empty={
          <Text variant="caption" align="center">
            There are none on these dates.
          </Text>
        }
      />
    </Screen>
  );
}

WageStatementScreen.opensWith = ({ siteId, workerId, range = 'month' }, today) => [
  [statementOfWorker, { siteId, workerId, ...rangeOf(today, range) }],
];
