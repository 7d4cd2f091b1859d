export { cashBookPage } from '../services/money/cashBook.js';
export { cashEntryDraft } from '../services/money/cashEntries.js';
export { clientAccount } from '../services/money/clientPapers.js';
export { allDues } from '../services/money/dues.js';
export { earlierDraft } from '../services/money/earlier.js';
export { expenseDraft, expenseList } from '../services/money/expenses.js';
export { spendBreakdown } from '../services/money/spend.js';
export { spendEntries } from '../services/money/spendEntries.js';
