import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Fill, Row } from '../../components/Layout.js';
import { GroupHeading, List } from '../../components/List.js';
import { Text } from '../../components/Text.js';
import { CATEGORIES } from '../../constants/kinds.js';
import { size, space } from '../../constants/theme.js';
import { useMoney } from '../../contexts/ledger.js';
import { useSite } from '../../contexts/site.js';
import { makeStyles } from '../../hooks/makeStyles.js';
import { useLink } from '../../hooks/useLink.js';
import { totalDay } from '../../services/attendance/marks.js';
import { DateBar } from './DateBar.js';
import { useDayActions } from './useDayActions.js';
import { useDayRows } from './useDayRows.js';
import { RowsContext, WorkerRow } from './WorkerRow.js';

const useStyles = makeStyles((colors) => ({
  footer: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: size.hairline,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));

const HEADING = '#';

/** The list's lines, each a group's heading or a worker's id, as one text that a tap leaves equal. */
const outlineOf = (rows) =>
  Object.entries(CATEGORIES)
    .flatMap(([category, { group }]) => {
      const members = rows.filter((row) => row.category === category);
      return members.length
        ? [`${HEADING}${group} · ${members.length}`, ...members.map(({ workerId }) => workerId)]
        : [];
    })
    .join('\n');

function CrewList({ outline, actions }) {
  const link = useLink();
  return (
    <List
      rows={outline ? outline.split('\n') : []}
      keyOf={String}
      renderRow={(line) =>
        line.startsWith(HEADING) ? (
          <GroupHeading>{line.slice(1)}</GroupHeading>
        ) : (
          <WorkerRow workerId={line} actions={actions} />
        )
      }
      empty={
        <EmptyState
          icon="account-hard-hat-outline"
          message="Nobody works at this site yet."
          action="Add or assign workers"
          {...link('AssignWorkers')}
        />
      }
    />
  );
}

function DayFooter({ rows, onMarkAll }) {
  const styles = useStyles();
  const money = useMoney();
  const { present, half, absent, unmarked, wages } = totalDay(rows);
  return (
    <Row style={styles.footer}>
      <Fill role="status">
        <Text variant="heading">{`Wages ${money(wages)}`}</Text>
        <Text
          variant="tag"
          tone="muted"
        >{`${present} present · ${half} half · ${absent} absent`}</Text>
      </Fill>
      <Button
        mode="contained"
        label="Mark all present"
        disabled={unmarked === 0}
        onPress={onMarkAll}
      />
    </Row>
  );
}

function Crew({ siteId, date }) {
  const day = { siteId, date };
  const { rows, shownRows, paintWhile } = useDayRows(day);
  const actions = useDayActions(day, shownRows, paintWhile);
  if (!rows) return <Fill />;
  const all = [...rows.values()];
  return (
    <RowsContext value={rows}>
      <CrewList outline={outlineOf(all)} actions={actions} />
      {all.length > 0 && <DayFooter rows={all} onMarkAll={actions.markAll} />}
    </RowsContext>
  );
}

export function DaySheet({ startDate }) {
  const site = useSite();
  const [date, setDate] = useState(startDate);
  return (
    <>
      <DateBar siteId={site.id} date={date} onChange={setDate} />
      <Crew key={site.id + date} siteId={site.id} date={date} />
    </>
  );
}
