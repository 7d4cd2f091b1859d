export {
  draft as expenseDraft,
  list as expenseList,
  recentCategories,
} from '../services/money/expenses.js';
export { dashboard } from '../services/money/spend.js';
