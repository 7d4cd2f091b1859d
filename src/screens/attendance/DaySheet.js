import { useState } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Fill, Row } from '../../components/Layout.js';
import { GroupHeading, List } from '../../components/List.js';
import { Text } from '../../components/Text.js';
import { CATEGORIES } from '../../constants/kinds.js';
import { useMoney } from '../../contexts/services.js';
import { useSite } from '../../contexts/site.js';
import { useLink } from '../../hooks/useLink.js';
import { totalDay } from '../../services/attendance/marks.js';
import { makeStyles } from '../../theme/makeStyles.js';
import { size, space } from '../../theme/tokens.js';
import { DateBar } from './DateBar.js';
import { useDayActions } from './useDayActions.js';
import { asTapped, useDayRows } from './useDayRows.js';
import { WorkerRow } from './WorkerRow.js';

const useStyles = makeStyles((colors) => ({
  footer: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: size.hairline,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));

/** The list's lines: each group's heading, then its rows. */
const linesOf = (rows) =>
  Object.entries(CATEGORIES).flatMap(([category, { group }]) => {
    const members = rows.filter((row) => row.category === category);
    return members.length ? [{ heading: `${group} · ${members.length}` }, ...members] : [];
  });

const rowKey = ({ heading, workerId }) => heading ?? workerId;

function CrewList({ saved, pending, actions }) {
  const link = useLink();
  return (
    <List
      rows={linesOf(saved)}
      rowKey={rowKey}
      renderRow={(line) =>
        line.heading ? (
          <GroupHeading>{line.heading}</GroupHeading>
        ) : (
          <WorkerRow saved={line} pending={pending} actions={actions} />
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

function DayFooter({ saved, pending, onMarkAll }) {
  const { taps } = useStore(pending);
  const styles = useStyles();
  const money = useMoney();
  const { present, half, absent, unmarked, wages } = totalDay(
    saved.map((row) => asTapped(row, taps)),
  );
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
  const { saved, pending, shownRows, paintWhile } = useDayRows(day);
  const actions = useDayActions(day, shownRows, paintWhile);
  if (!saved) return <Fill />;
  return (
    <>
      <CrewList saved={saved} pending={pending} actions={actions} />
      {saved.length > 0 && (
        <DayFooter saved={saved} pending={pending} onMarkAll={actions.markAll} />
      )}
    </>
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
