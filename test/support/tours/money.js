export async function full(stop, app) {
  await app.tap('More');
  await stop('expenses', ['Expenses'], 'Total expenses');
  await stop('expense-form', ['Add expense'], 'Transport', 'Back', 'Back');
}

export async function empty(stop) {
  await stop('expenses-empty', ['More', 'Expenses'], 'No expenses yet', 'Back');
}
