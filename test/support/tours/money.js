export async function full(stop, app) {
  await stop('spend', ['Dashboard', /^Total spend/], 'Daily wages');
  await app.scrollTo(/^Cement/);
  await stop('spend-entries', [/^Cement/], /^Delivery/, 'Back', 'Back');
  await stop('spend-head', [/^Workforce cost/], 'Daily wages', 'Back');
  await stop('client', [/^Received/], 'Running bill');
  await stop('starting-figures', [/^Contract value/], 'Spent before Sahul', 'Back', 'Back');

  await app.tap('More');
  await stop('expenses', ['Expenses', 'Totals by category'], 'Total expenses');
  await stop('expense-form', ['Add expense'], 'Transport', 'Back', 'Back');
  await stop('cash-book', ['Cash book'], 'Money out');
  await stop('cash-filter', ['Search and filter', 'Bank'], /· Bank$/);
  await stop('cash-entry', ['Add money in or out'], 'What the client paid', 'Back', 'Back');
  await stop('dues', ['Dues'], 'Total due', 'Back');
  await stop('export', ['Export to spreadsheet'], 'one zip', 'Back');
}

export async function empty(stop) {
  await stop('spend-empty', ['Dashboard', /^Total spend/], 'Nothing was spent', 'Back');
  await stop('expenses-empty', ['More', 'Expenses'], 'No expenses yet', 'Back');
  await stop('cash-book-empty', ['Cash book'], 'No money has moved', 'Back');
  await stop('client-empty', ['Client’s statement'], 'No receipts yet', 'Back');
  await stop('dues-empty', ['Dues'], 'You owe nobody', 'Back');
}
