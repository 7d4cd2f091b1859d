import { EmptyState } from '../../components/EmptyState.js';
import { EntryRow, List } from '../../components/List.js';
import { Screen } from '../../components/Screen.js';
import { entryLink, useLink } from '../../hooks/useLink.js';
import { materialList } from '../../queries/stock.js';
import { usePages, useRead } from '../../queries/useRead.js';
import { workEntries, workFigures } from '../../queries/works.js';
import { formatDay } from '../../utils/dates.js';
import { formatQuantity } from '../../utils/quantity.js';
import { dotted } from '../../utils/text.js';
import { useMaterial } from '../stock/MaterialField.js';

const KIND_WORDS = { count: 'The gap at a count', waste: 'Wasted' };

/** The entries behind what a work took of one material. */
export function WorkEntriesScreen({ route }) {
  const link = useLink();
  const { id = null, materialId } = route.params;
  const material = useMaterial(materialId);
  const work = useRead(workFigures, { id });
  const entries = usePages(workEntries, { id, materialId });
  return (
    <Screen title={material?.name} subtitle={work?.name}>
      <List
        fits={13}
        rows={material && entries?.rows}
        onEnd={entries?.more}
        renderRow={(entry) => (
          <EntryRow
            title={formatDay(entry.date)}
            value={formatQuantity(entry.quantity, material)}
            tone={entry.kind === 'waste' ? 'error' : 'text'}
            caption={dotted(KIND_WORDS[entry.kind], entry.cause)}
            {...entryLink(entry)}
          />
        )}
        empty={
          <EmptyState
            icon="warehouse"
            message="None has been used for this work."
            action="Add use"
            {...link('DayUse', { workId: id })}
          />
        }
      />
    </Screen>
  );
}

WorkEntriesScreen.opensWith = ({ id, materialId }) => [
  [workFigures, { id }],
  [materialList],
  [workEntries, { id, materialId }],
];
