import { useState } from 'react';
import { AddButton } from '../../components/Button.js';
import { EmptyState, NoMatches } from '../../components/EmptyState.js';
import { EntryRow, List } from '../../components/List.js';
import { Screen } from '../../components/Screen.js';
import { SearchField } from '../../components/SearchField.js';
import { useMoney } from '../../contexts/ledger.js';
import { useSite } from '../../contexts/site.js';
import { useRead } from '../../hooks/useRead.js';
import { searchWorkers } from '../../services/workers/workers.js';
import { WorkerBadges } from './WorkerBadges.js';

export function WorkersScreen({ navigation }) {
  const money = useMoney();
  const [search, setSearch] = useState('');
  const workers = useRead('workers.list', { siteId: useSite().id });
  const add = () => navigation.navigate('WorkerForm');
  const hasWorkers = workers?.length > 0;
  return (
    <Screen title="Workers">
      <List
        rows={workers && searchWorkers(workers, search)}
        header={
          hasWorkers && <SearchField label="Search workers" value={search} onChange={setSearch} />
        }
        renderRow={(worker) => (
          <EntryRow
            title={worker.name}
            value={`${money(worker.dailyRate)} a day`}
            tone="muted"
            onPress={() => navigation.navigate('Worker', { workerId: worker.id })}
          >
            <WorkerBadges worker={worker} atThisSite={worker.assigned} />
          </EntryRow>
        )}
        empty={
          hasWorkers ? (
            <NoMatches />
          ) : (
            <EmptyState
              icon="account-hard-hat-outline"
              message="No workers yet."
              action="Add worker"
              onPress={add}
            />
          )
        }
      />
      {hasWorkers && <AddButton label="Add worker" onPress={add} />}
    </Screen>
  );
}
