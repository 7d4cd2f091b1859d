import { FigureCard } from '../../components/Figures.js';
import { EntryRow, List } from '../../components/List.js';
import { rangeOf, RangeFilter, useRange } from '../../components/RangeFilter.js';
import { Screen } from '../../components/Screen.js';
import { ENTRY_KINDS } from '../../constants/entries.js';
import { useMoney } from '../../contexts/services.js';
import { useSite } from '../../contexts/site.js';
import { entryLink } from '../../hooks/useLink.js';
import { spendEntries } from '../../queries/money.js';
import { usePages } from '../../queries/useRead.js';
import { formatDay } from '../../utils/dates.js';
import { dotted } from '../../utils/text.js';
import { NothingFound } from './NothingFound.js';

/** The entries behind one item of spend. */
export function SpendEntriesScreen({ route: { params } }) {
  const { head, label, spellings } = params;
  const site = useSite();
  const money = useMoney();
  const filter = useRange(params.range);
  const list = usePages(spendEntries, { siteId: site.id, head, spellings, ...filter.range });
  return (
    <Screen title={label} subtitle={site.name}>
      <List
        rows={list?.rows}
        rowKey={({ date, seq }) => `${date} ${seq}`}
        onEnd={list?.more}
        header={
          <>
            <RangeFilter {...filter} />
            {list && <FigureCard tinted tone="onTint" label="Cost" value={money(list.total)} />}
          </>
        }
        empty={<NothingFound />}
        renderRow={(entry) => (
          <EntryRow
            title={formatDay(entry.date)}
            value={money(entry.cost)}
            caption={dotted(ENTRY_KINDS[entry.kind].label, entry.name, entry.detail, entry.note)}
            {...entryLink(entry)}
          />
        )}
      />
    </Screen>
  );
}

SpendEntriesScreen.opensWith = ({ siteId, head, spellings, range }, today) => [
  [spendEntries, { siteId, head, spellings, ...rangeOf(today, range) }],
];
