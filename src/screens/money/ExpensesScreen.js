import { useState } from 'react';
import { Directory } from '../../components/Directory.js';
import { FigureCard, FigureLines } from '../../components/Figures.js';
import { MoreDetails } from '../../components/form/MoreDetails.js';
import { EntryRow } from '../../components/List.js';
import { RangeFilter, useRange } from '../../components/RangeFilter.js';
import { Screen } from '../../components/Screen.js';
import { SearchField } from '../../components/SearchField.js';
import { SPEND_HEADS } from '../../constants/entries.js';
import { PAYMENT_MODES } from '../../constants/kinds.js';
import { useMoney } from '../../contexts/services.js';
import { useSite } from '../../contexts/site.js';
import { entryLink, useLink } from '../../hooks/useLink.js';
import { expenseList } from '../../queries/money.js';
import { formatDay } from '../../utils/dates.js';
import { dotted } from '../../utils/text.js';
import { NothingFound } from './NothingFound.js';
import { useSearchedPages } from './useSearchedPages.js';

const headWords = (head) => head !== 'other' && `in ${SPEND_HEADS[head].label}`;

function ExpenseRow({ expense }) {
  const money = useMoney();
  const { kind, name, amount, date, mode, head, note } = expense;
  const paidBy = kind === 'bill' ? 'Bill in the khata' : PAYMENT_MODES[mode]?.label;
  return (
    <EntryRow
      title={name}
      value={money(amount)}
      caption={dotted(formatDay(date), paidBy, headWords(head), note)}
      {...entryLink(expense)}
    />
  );
}

function Totals({ total, categories }) {
  const money = useMoney();
  return (
    <>
      <FigureCard tinted label="Total expenses" value={money(total)} tone="onTint" />
      {categories.length > 1 && (
        <MoreDetails label="Totals by category">
          <FigureLines
            lines={categories.map(({ label, head, cost }) => [
              dotted(label, headWords(head)),
              money(cost),
            ])}
          />
        </MoreDetails>
      )}
    </>
  );
}

export function ExpensesScreen() {
  const link = useLink();
  const site = useSite();
  const filter = useRange();
  const [search, setSearch] = useState('');
  const list = useSearchedPages(expenseList, { siteId: site.id, ...filter.range, search });
  return (
    <Screen title="Expenses" subtitle={site.name}>
      <Directory
        fits={6}
        rows={list?.rows}
        onEnd={list?.more}
        isEmpty={list?.hasNone}
        icon="receipt-text-outline"
        message="No expenses yet. Transport, tools and tea go here."
        adding={{ label: 'Add expense', ...link('ExpenseForm') }}
        header={
          <>
            <RangeFilter {...filter} />
            <SearchField label="Search expenses" value={search} onChange={setSearch} />
            {list && !search && <Totals {...list} />}
          </>
        }
        unmatched={<NothingFound isSearching={list?.isSearching} search={search} />}
        renderRow={(expense) => <ExpenseRow expense={expense} />}
      />
    </Screen>
  );
}

ExpensesScreen.opensWith = ({ siteId }) => [[expenseList, { siteId, search: '' }]];
