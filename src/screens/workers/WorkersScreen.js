import { useState } from 'react';
import { Directory } from '../../components/Directory.js';
import { useBalance } from '../../components/Figures.js';
import { Row } from '../../components/Layout.js';
import { EntryRow } from '../../components/List.js';
import { Screen } from '../../components/Screen.js';
import { SearchField } from '../../components/SearchField.js';
import { Text } from '../../components/Text.js';
import { useMoney } from '../../contexts/services.js';
import { useSite } from '../../contexts/site.js';
import { useLink } from '../../hooks/useLink.js';
import { useRead } from '../../queries/useRead.js';
import { workerList } from '../../queries/workers.js';
import { searchWorkers } from '../../services/workers/workers.js';
import { standingElsewhere } from './standing.js';
import { WorkerBadges } from './WorkerBadges.js';

function DirectoryRow({ worker }) {
  const link = useLink();
  const money = useMoney();
  const balance = useBalance();
  const elsewhere = standingElsewhere(worker, money);
  return (
    <EntryRow
      title={worker.label}
      {...balance(worker.due)}
      {...link('Worker', { workerId: worker.id })}
    >
      <Row wrap between>
        <WorkerBadges worker={worker} atThisSite={worker.assigned} />
        <Text variant="caption">{`${money(worker.dailyRate)} a day`}</Text>
      </Row>
      {elsewhere && <Text variant="caption">{`Also ${elsewhere}`}</Text>}
    </EntryRow>
  );
}

export function WorkersScreen() {
  const link = useLink();
  const site = useSite();
  const [search, setSearch] = useState('');
  const workers = useRead(workerList, { siteId: site.id });
  return (
    <Screen title="Workers" subtitle={site.name}>
      <Directory
        rows={workers && searchWorkers(workers, search)}
        isEmpty={workers?.length === 0}
        icon="account-hard-hat-outline"
        message="No workers yet."
        adding={{ label: 'Add worker', ...link('WorkerForm') }}
        header={<SearchField label="Search workers" value={search} onChange={setSearch} />}
        renderRow={(worker) => <DirectoryRow worker={worker} />}
      />
    </Screen>
  );
}

WorkersScreen.opensWith = ({ siteId }) => [[workerList, { siteId }]];
