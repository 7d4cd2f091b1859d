import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { NoMatches } from '../../components/EmptyState.js';
import { useLeave } from '../../components/form/FormScreen.js';
import { CheckField, toggled } from '../../components/form/Toggles.js';
import { GroupHeading, List } from '../../components/List.js';
import { Screen } from '../../components/Screen.js';
import { SearchField } from '../../components/SearchField.js';
import { CATEGORIES } from '../../constants/kinds.js';
import { useBooks } from '../../contexts/services.js';
import { useSite } from '../../contexts/site.js';
import { useAction } from '../../hooks/useAction.js';
import { useReadOnce } from '../../queries/useRead.js';
import { workerList } from '../../queries/workers.js';
import { searchWorkers } from '../../services/workers/workers.js';
import { counted, dotted } from '../../utils/text.js';
import { WorkerFormScreen } from './WorkerFormScreen.js';

function Chooser({ navigation, site, candidates }) {
  const { workers } = useBooks();
  const [search, setSearch] = useState('');
  const [workerIds, setWorkerIds] = useState([]);
  const leave = useLeave(workerIds.length > 0);
  const [act] = useAction();
  const shown = searchWorkers(candidates, search);
  const shownIds = shown.map(({ id }) => id);
  const tickShown = (ticked) =>
    setWorkerIds([
      ...workerIds.filter((id) => !shownIds.includes(id)),
      ...(ticked ? shownIds : []),
    ]);

  async function assign() {
    if ((await act(() => workers.assign({ siteId: site.id, workerIds }))).saved) leave();
  }
  const header = (
    <>
      <Button
        mode="outlined"
        icon="plus"
        label="New worker"
        onPress={() => navigation.replace('WorkerForm')}
      />
      <GroupHeading>Or assign workers you already have</GroupHeading>
      <SearchField label="Search workers" value={search} onChange={setSearch} />
      {shown.length > 1 && (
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
          label={`Assign ${counted(workerIds.length, 'worker')}`}
          disabled={!workerIds.length}
          onPress={assign}
        />
      }
    >
      <List
        rows={shown}
        header={header}
        renderRow={({ id, name, category, trade }) => (
          <CheckField
            label={name}
            hint={dotted(CATEGORIES[category].label, trade)}
            value={workerIds.includes(id)}
            onChange={() => setWorkerIds(toggled(workerIds, id))}
          />
        )}
        empty={<NoMatches />}
      />
    </Screen>
  );
}

/** With nobody to assign, it goes straight to the form for a new worker. */
export function AssignWorkersScreen({ navigation, route }) {
  const site = useSite();
  const workers = useReadOnce(workerList, { siteId: site.id });
  if (!workers) return null;
  const candidates = workers.filter(({ active, assigned }) => active && !assigned);
  return candidates.length ? (
    <Chooser navigation={navigation} site={site} candidates={candidates} />
  ) : (
    <WorkerFormScreen route={route} />
  );
}
