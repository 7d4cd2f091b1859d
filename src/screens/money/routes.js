import { CashBookScreen } from './CashBookScreen.js';
import { CashEntryFormScreen } from './CashEntryFormScreen.js';
import { ClientScreen } from './ClientScreen.js';
import { DuesScreen } from './DuesScreen.js';
import { EarlierFormScreen } from './EarlierFormScreen.js';
import { ExpenseFormScreen } from './ExpenseFormScreen.js';
import { ExpensesScreen } from './ExpensesScreen.js';
import { ExportScreen } from './ExportScreen.js';
import { SpendEntriesScreen } from './SpendEntriesScreen.js';
import { SpendScreen } from './SpendScreen.js';

export const moneyRoutes = {
  Expenses: () => ExpensesScreen,
  ExpenseForm: () => ExpenseFormScreen,
  CashBook: () => CashBookScreen,
  CashEntryForm: () => CashEntryFormScreen,
  EarlierForm: () => EarlierFormScreen,
  Client: () => ClientScreen,
  Export: () => ExportScreen,
  Dues: () => DuesScreen,
  Spend: () => SpendScreen,
  SpendEntries: () => SpendEntriesScreen,
};
