import { ExpenseFormScreen } from './ExpenseFormScreen.js';
import { ExpensesScreen } from './ExpensesScreen.js';

export const moneyRoutes = {
  Expenses: () => ExpensesScreen,
  ExpenseForm: () => ExpenseFormScreen,
};
