import { Directory } from '../../components/Directory.js';
import { FigureCard } from '../../components/Figures.js';
import { EntryRow } from '../../components/List.js';
import { Screen } from '../../components/Screen.js';
import { useMoney } from '../../contexts/services.js';
import { useSite } from '../../contexts/site.js';
import { useLink } from '../../hooks/useLink.js';
import { expenseList } from '../../queries/money.js';
import { usePages } from '../../queries/useRead.js';
import { formatDay } from '../../utils/dates.js';
import { dotted } from '../../utils/text.js';

export function ExpensesScreen() {
  const link = useLink();
  const site = useSite();
  const money = useMoney();
  const list = usePages(expenseList, { siteId: site.id });
  return (
    <Screen title="Expenses" subtitle={site.name}>
      <Directory
        rows={list?.rows}
        onEnd={list?.more}
        isEmpty={list?.rows.length === 0}
        icon="receipt-text-outline"
        message="No expenses yet. Transport, tools and tea go here."
        adding={{ label: 'Add expense', ...link('ExpenseForm') }}
        header={
          list && (
            <FigureCard tinted label="Total expenses" value={money(list.total)} tone="onTint" />
          )
        }
        renderRow={({ id, category, amount, date, supplierId, note }) => (
          <EntryRow
            title={category}
            value={money(amount)}
            caption={dotted(formatDay(date), supplierId && 'Bill in the khata', note)}
            {...link(supplierId ? 'KhataEntryForm' : 'ExpenseForm', { id })}
          />
        )}
      />
    </Screen>
  );
}
