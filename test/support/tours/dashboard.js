/** Scrolls the dashboard to its bar chart, and waits until that is drawn. */
export async function scrollToBars({ page }) {
  const chart = page.getByRole('figure', { name: /^Workers present/ });
  await chart.scrollIntoViewIfNeeded();
  await chart.getByText(/^\d+$/).first().waitFor();
}

export async function full(stop, app) {
  await stop('dashboard', ['Dashboard'], 'Workers present');
  await scrollToBars(app);
  await stop('headcount', [], 'Workers present');
  await stop('dates', ['Custom'], 'Choose the dates');
  await stop('calendar', [/^From:/], 'Choose a date', 'Cancel', 'Cancel');
  await stop('day-report', ['Day report', 'Include amounts'], 'Money out', 'Back');
  await stop('switcher', [/switch site$/], 'Manage sites');
  await stop('sites', ['Manage sites'], 'Current site');
  await stop('site-form', [/^Edit Lakeview/], 'Optional');
  await stop('site-delete', ['Delete site'], 'Due to suppliers', 'Cancel', 'Back', 'Back');
}

export async function empty(stop) {
  await stop('dashboard-empty', ['Dashboard'], 'No records yet');
  await stop('first-steps', [/^Already running/], 'Material on hand');
}
