import { useState } from 'react';
import { IconButton } from '../../components/Button.js';
import { Directory } from '../../components/Directory.js';
import { FigureCard, FigureGrid, FigureLine } from '../../components/Figures.js';
import { EntryRow, GroupHeading } from '../../components/List.js';
import { RangeFilter, useRange } from '../../components/RangeFilter.js';
import { Screen } from '../../components/Screen.js';
import { SearchField } from '../../components/SearchField.js';
import { Segments } from '../../components/Segments.js';
import { Text } from '../../components/Text.js';
import { ENTRY_KINDS } from '../../constants/entries.js';
import { optionsOf, PAYMENT_MODES } from '../../constants/kinds.js';
import { useMoney } from '../../contexts/services.js';
import { useSite } from '../../contexts/site.js';
import { entryLink, useLink } from '../../hooks/useLink.js';
import { cashBookPage } from '../../queries/money.js';
import { useRefilter } from '../../queries/useReadAhead.js';
import { formatDay } from '../../utils/dates.js';
import { dotted } from '../../utils/text.js';
import { NothingFound } from './NothingFound.js';
import { useSearchedPages } from './useSearchedPages.js';

const MODES = [{ value: null, label: 'Any' }, ...optionsOf(PAYMENT_MODES)];
const UNFILTERED = { search: '', mode: null };

const leftWords = (paise, money) => `${money(Math.abs(paise))} ${paise < 0 ? 'short' : 'left'}`;

function CashRow({ entry, withBalance }) {
  const money = useMoney();
  const { name, date, cash, amount, mode, balance } = entry;
  const { label } = ENTRY_KINDS[entry.kind];
  const about = dotted(entry.detail, entry.note);
  return (
    <>
      {entry.startsGroup && <GroupHeading>{formatDay(date, 'EEE, d MMM yyyy')}</GroupHeading>}
      <EntryRow
        title={name ?? label}
        value={`${money(amount)} ${cash > 0 ? 'in' : 'out'}`}
        tone={cash > 0 ? 'success' : 'text'}
        {...entryLink(entry)}
      >
        <FigureLine
          label={dotted(name && label, PAYMENT_MODES[mode]?.label)}
          value={withBalance && leftWords(balance, money)}
          tone="muted"
        />
        {about !== '' && <Text variant="caption">{about}</Text>}
      </EntryRow>
    </>
  );
}

function Totals({ book: { broughtForward, moneyIn, moneyOut, balance, isFunded } }) {
  const money = useMoney();
  return (
    <>
      {isFunded && broughtForward !== 0 && (
        <FigureLine label="Brought forward" value={leftWords(broughtForward, money)} />
      )}
      <FigureGrid>
        <FigureCard label="Money in" value={money(moneyIn)} tone="success" />
        <FigureCard label="Money out" value={money(moneyOut)} />
      </FigureGrid>
      {isFunded ? (
        <FigureLine
          strong
          label="Balance"
          value={leftWords(balance, money)}
          tone={balance < 0 ? 'warning' : 'primary'}
        />
      ) : (
        <Text variant="caption">
          Add what the client paid, or your own money, to see a balance.
        </Text>
      )}
    </>
  );
}

export function CashBookScreen() {
  const link = useLink();
  const site = useSite();
  const dates = useRange();
  const refilter = useRefilter();
  const [filter, setFilter] = useState(null);
  const { search, mode } = filter ?? UNFILTERED;
  const book = useSearchedPages(cashBookPage, { siteId: site.id, ...dates.range, search, mode });
  const isFunded = book?.isFunded;

  const header = (
    <>
      <RangeFilter {...dates} />
      {filter && (
        <>
          <Segments
            label="Mode"
            options={MODES}
            value={mode}
            onChange={(next) => refilter({ mode: next }, () => setFilter({ search, mode: next }))}
          />
          <SearchField
            label="Search entries"
            value={search}
            onChange={(next) => setFilter({ search: next, mode })}
          />
        </>
      )}
      {book && !search && <Totals book={book} />}
    </>
  );
  const filtering = (
    <IconButton
      icon={filter ? 'filter-off-outline' : 'magnify'}
      label={filter ? 'Show everything' : 'Search and filter'}
      tone="primary"
      onPress={() => refilter(UNFILTERED, () => setFilter(filter ? null : UNFILTERED))}
    />
  );
  return (
    <Screen title="Cash book" subtitle={site.name} actions={!book?.hasNone && filtering}>
      <Directory
        fits={6}
        rows={book?.rows}
        rowKey={({ seq }) => String(seq)}
        onEnd={book?.more}
        isEmpty={book?.hasNone}
        icon="wallet-outline"
        message="No money has moved yet. Wages, payments and expenses will show here by themselves."
        adding={{ label: 'Add money in or out', ...link('CashEntryForm') }}
        header={header}
        unmatched={<NothingFound isSearching={book?.isSearching} search={search} />}
        groupBy="date"
        renderRow={(entry) => <CashRow entry={entry} withBalance={isFunded} />}
      />
    </Screen>
  );
}

CashBookScreen.opensWith = ({ siteId }) => [[cashBookPage, { siteId, ...UNFILTERED }]];
