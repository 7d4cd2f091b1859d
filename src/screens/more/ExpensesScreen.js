import { AddButton } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { FigureCard } from '../../components/Figures.js';
import { EntryRow, List } from '../../components/List.js';
import { Screen } from '../../components/Screen.js';
import { useMoney } from '../../contexts/ledger.js';
import { useSite } from '../../contexts/site.js';
import { usePages } from '../../hooks/useRead.js';
import { formatDay } from '../../utils/dates.js';
import { dotted } from '../../utils/text.js';

export function ExpensesScreen({ navigation }) {
  const site = useSite();
  const money = useMoney();
  const list = usePages('expenses.list', { siteId: site.id });
  const hasExpenses = list?.rows.length > 0;
  const add = () => navigation.navigate('ExpenseForm');
  return (
    <Screen title="Expenses" subtitle={site.name}>
      <List
        rows={list?.rows}
        onEnd={list?.more}
        header={
          hasExpenses && (
            <FigureCard tinted label="Total expenses" value={money(list.total)} tone="onTint" />
          )
        }
        renderRow={({ id, category, amount, date, supplierId, note }) => (
          <EntryRow
            title={category}
            value={money(amount)}
            caption={dotted(formatDay(date), supplierId && 'Bill in the khata', note)}
            onPress={() =>
              navigation.navigate(supplierId ? 'KhataEntryForm' : 'ExpenseForm', { id })
            }
          />
        )}
        empty={
          <EmptyState
            icon="receipt-text-outline"
            message="No expenses yet. Transport, tools and tea go here."
            action="Add expense"
            onPress={add}
          />
        }
      />
      {hasExpenses && <AddButton label="Add expense" onPress={add} />}
    </Screen>
  );
}
