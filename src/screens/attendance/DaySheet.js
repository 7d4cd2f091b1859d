import { useNavigation } from '@react-navigation/native';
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
import { totalDay } from '../../services/attendance/marks.js';
import { DateBar } from './DateBar.js';
import { useDayActions } from './useDayActions.js';
import { useDayRows } from './useDayRows.js';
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

const inGroups = (rows) =>
  Object.entries(CATEGORIES).flatMap(([category, { group }]) => {
    const members = rows.filter((row) => row.category === category);
    return members.length ? [`${group} · ${members.length}`, ...members] : [];
  });

const keyOf = (item) => item.workerId ?? item;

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
  const navigation = useNavigation();
  const day = { siteId, date };
  const [rows, paintWhile] = useDayRows(day);
  const actions = useDayActions(day, paintWhile);
  if (!rows) return <Fill />;
  return (
    <>
      <List
        rows={inGroups(rows)}
        keyOf={keyOf}
        renderRow={(item) =>
          item.workerId ? (
            <WorkerRow row={item} actions={actions} />
          ) : (
            <GroupHeading>{item}</GroupHeading>
          )
        }
        empty={
          <EmptyState
            icon="account-hard-hat-outline"
            message="Nobody works at this site yet."
            action="Add or assign workers"
            onPress={() => navigation.navigate('AssignWorkers')}
          />
        }
      />
      {rows.length > 0 && <DayFooter rows={rows} onMarkAll={actions.markAll} />}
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
