import { useState } from 'react';
import { Fill } from '../../components/Layout.js';
import { BarText } from '../../components/Text.js';
import { dayLabourIn } from '../../queries/attendance.js';
import { useRead } from '../../queries/useRead.js';
import { CrewList, OneWorker } from './CrewList.js';
import { DateBar } from './DateBar.js';
import { DayFooter } from './DayFooter.js';
import { useCrewActions } from './useCrewActions.js';
import { useDayRows } from './useDayRows.js';
import { useRowActions } from './useRowActions.js';
import { SavedRows } from './WorkerRow.js';

function Crew({ siteId, date, workerId, onShowAll }) {
  const day = { siteId, date };
  const { saved, pending, sheet } = useDayRows(day);
  const hired = useRead(dayLabourIn, { siteId, from: date, to: date });
  const actions = useRowActions(day, sheet);
  const crewActions = useCrewActions(day, sheet);
  if (!saved || !hired) return <Fill />;
  const rows = { saved, pending, actions };
  return (
    <SavedRows saved={saved}>
      {workerId ? (
        <OneWorker {...rows} workerId={workerId} onShowAll={onShowAll} />
      ) : (
        <CrewList {...rows} day={day} hired={hired} />
      )}
      {!workerId && saved.length + hired.heads > 0 && (
        <BarText>
          <DayFooter saved={saved} pending={pending} hired={hired} actions={crewActions} />
        </BarText>
      )}
    </SavedRows>
  );
}

/** With a `startWorkerId` it shows that worker alone, until the user asks for the rest. */
export function DaySheet({ siteId, startDate, startWorkerId }) {
  const [date, setDate] = useState(startDate);
  const [workerId, setWorkerId] = useState(startWorkerId);
  return (
    <>
      <BarText>
        <DateBar siteId={siteId} date={date} onChange={setDate} />
      </BarText>
      <Crew
        key={siteId + date}
        siteId={siteId}
        date={date}
        workerId={workerId}
        onShowAll={() => setWorkerId(null)}
      />
    </>
  );
}
