import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { NoMatches } from '../../components/EmptyState.js';
import { CheckField, toggled } from '../../components/form/Toggles.js';
import { GroupHeading, List } from '../../components/List.js';
import { Screen } from '../../components/Screen.js';
import { SearchField } from '../../components/SearchField.js';
import { CATEGORIES } from '../../constants/kinds.js';
import { useBooks, useMoney } from '../../contexts/services.js';
import { useAction } from '../../hooks/useAction.js';
import { useLeave } from '../../hooks/useLeave.js';
import { useRouteSite } from '../../hooks/useRouteSite.js';
import { useReadOnce } from '../../queries/useRead.js';
import { workerList } from '../../queries/workers.js';
import { searchWorkers } from '../../services/workers/workers.js';
import { balanceWords } from '../../utils/money.js';
import { counted, dotted } from '../../utils/text.js';
import { standingElsewhere } from './standing.js';
import { WorkerFormScreen } from './WorkerFormScreen.js';

function Chooser({ navigation, site, candidates }) {
  const { workers } = useBooks();
  const money = useMoney();
  const [search, setSearch] = useState('');
  const [workerIds, setWorkerIds] = useState([]);
  const { leaveAfter } = useLeave(workerIds.length > 0);
  const [act] = useAction();
  const shown = searchWorkers(candidates, search);
  // "Select all" passes over those who left: each is brought back on purpose.
  const shownIds = shown.filter(({ active }) => active).map(({ id }) => id);
  const ticked = candidates.filter(({ id }) => workerIds.includes(id));
  const isReturn = ticked.length > 0 && ticked.every(({ active }) => !active);
  const firstFormer = shown.find(({ active }) => !active);
  const tickShown = (all) =>
    setWorkerIds([...workerIds.filter((id) => !shownIds.includes(id)), ...(all ? shownIds : [])]);

  const assign = () => leaveAfter(() => act(() => workers.assign({ siteId: site.id, workerIds })));

  const header = (
    <>
      <Button
        mode="outlined"
        icon="plus"
        label="New worker"
        onPress={() => navigation.replace('WorkerForm', { siteId: site.id })}
      />
      <GroupHeading>Or assign workers you already have</GroupHeading>
      <SearchField label="Search workers" value={search} onChange={setSearch} />
      {shownIds.length > 1 && (
        <CheckField
          label="Select all"
          value={shownIds.every((id) => workerIds.includes(id))}
          onChange={tickShown}
        />
      )}
    </>
  );
  return (
    <Screen
      title="Add workers"
      subtitle={site.name}
      footer={
        <Button
          mode="contained"
          label={`${isReturn ? 'Bring back' : 'Assign'} ${ticked.length ? counted(ticked.length, 'worker') : 'workers'}`}
          disabled={!workerIds.length}
          onPress={assign}
        />
      }
    >
      <List
        fits={6}
        rows={shown}
        header={header}
        renderRow={(worker) => (
          <>
            {worker === firstFormer && (
              <GroupHeading>Left earlier: tick to bring back</GroupHeading>
            )}
            <CheckField
              label={worker.label}
              hint={dotted(
                CATEGORIES[worker.category].label,
                worker.trade,
                worker.due && balanceWords(worker.due, money),
                standingElsewhere(worker, money),
              )}
              value={workerIds.includes(worker.id)}
              onChange={() => setWorkerIds(toggled(workerIds, worker.id))}
            />
          </>
        )}
        empty={<NoMatches />}
      />
    </Screen>
  );
}

/** With nobody to assign or bring back, it goes straight to the form for a new worker. */
export function AssignWorkersScreen({ navigation, route }) {
  const site = useRouteSite(route);
  const workers = useReadOnce(workerList, { siteId: site.id });
  if (!workers) return <Screen title="Add workers" subtitle={site.name} />;
  const candidates = workers.filter(({ active, assigned }) => !active || !assigned);
  return candidates.length ? (
    <Chooser navigation={navigation} site={site} candidates={candidates} />
  ) : (
    <WorkerFormScreen route={route} />
  );
}

AssignWorkersScreen.opensWith = ({ siteId }) => [[workerList, { siteId }]];
