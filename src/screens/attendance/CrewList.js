import { replaceEqualDeep } from '@tanstack/react-query';
import { memo } from 'react';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Page } from '../../components/Layout.js';
import { EntryRow, GroupHeading, List } from '../../components/List.js';
import { Notice } from '../../components/Notice.js';
import { CATEGORIES } from '../../constants/kinds.js';
import { useMoney } from '../../contexts/services.js';
import { useLink } from '../../hooks/useLink.js';
import { hiredWorking } from '../../services/attendance/postings.js';
import { WorkerRow } from './WorkerRow.js';

const group = (title, count, members) =>
  members.length ? [{ id: title, heading: `${title} · ${count}` }, ...members] : [];

/** The list's lines: each group's heading, then its rows. */
const linesOf = (rows, hired) => [
  ...group('Day labour', hired.heads, hired.rows),
  ...Object.entries(CATEGORIES).flatMap(([category, names]) => {
    const members = rows.filter((row) => row.category === category);
    return group(
      names.group,
      members.length,
      members.map(({ workerId }) => ({ workerId })),
    );
  }),
];

const rowKey = ({ id, workerId }) => id ?? workerId;

function kindOf({ heading, workerId }) {
  if (heading) return 'heading';
  return workerId ? 'worker' : 'hired';
}

function HiredRow({ entry }) {
  const link = useLink();
  const money = useMoney();
  const { id, amount, gang } = entry;
  return (
    <EntryRow
      title={hiredWorking(entry, money)}
      value={amount ? money(amount) : 'Only counted'}
      tone={amount ? 'text' : 'muted'}
      caption={gang ? `${amount ? 'Owed to' : 'From'} ${gang}` : 'Paid on the spot'}
      {...link('DayLabourForm', { id })}
    />
  );
}

function Lines({ day, lines, pending, actions }) {
  const link = useLink();
  const hiring = <Button icon="plus" label="Add day labour" {...link('DayLabourForm', day)} />;
  function renderLine(line) {
    if (line.heading) return <GroupHeading>{line.heading}</GroupHeading>;
    if (line.workerId) return <WorkerRow {...line} pending={pending} actions={actions} />;
    return <HiredRow entry={line} />;
  }
  return (
    <List
      rows={lines}
      rowKey={rowKey}
      kindOf={kindOf}
      renderRow={renderLine}
      footer={lines.length > 0 && hiring}
      empty={
        <EmptyState
          icon="account-hard-hat-outline"
          message="Nobody works at this site yet."
          action="Add or assign workers"
          {...link('AssignWorkers', { siteId: day.siteId })}
        >
          {hiring}
        </EmptyState>
      }
    />
  );
}

// A list measures all its rows whenever it is drawn, so a save redraws it only if its lines change.
const SteadyLines = memo(Lines, (before, now) => replaceEqualDeep(before, now) === before);

export const CrewList = ({ saved, hired, ...list }) => (
  <SteadyLines {...list} lines={linesOf(saved, hired)} />
);

export function OneWorker({ workerId, saved, pending, actions, onShowAll }) {
  return (
    <Page>
      {saved.some((row) => row.workerId === workerId) ? (
        <WorkerRow workerId={workerId} pending={pending} actions={actions} />
      ) : (
        <Notice message="No mark here on this day. A worker must be active and assigned to this site to take one." />
      )}
      <Button mode="outlined" label="Show the whole crew" onPress={onShowAll} />
    </Page>
  );
}
