// Every screen and dialog, as a walk through books that hold the sample's names.

export async function firstWorker(app) {
  const label = await app
    .control(/^Present, /)
    .first()
    .getAttribute('aria-label');
  return label.replace('Present, ', '');
}

/** Scrolls the dashboard to its bar chart, and waits until that is drawn. */
export async function scrollToBars({ page }) {
  const chart = page.getByRole('figure', { name: /^Workers present/ });
  await chart.scrollIntoViewIfNeeded();
  await chart.getByText(/^\d+$/).first().waitFor();
}

/** `visit(name)` is called at each stop. */
export async function tourFullBooks(app, visit) {
  const supplier = 'Kaveri Traders';
  const starting = (words) => new RegExp(`^${words}`);
  /** Taps in, waits for the words, visits, and taps out. */
  async function stop(name, wayIn, words, ...wayOut) {
    await app.taps(...wayIn);
    await app.see(words);
    await visit(name);
    await app.taps(...wayOut);
  }

  await stop('dashboard', ['Dashboard'], 'Workers present');
  await scrollToBars(app);
  await visit('headcount');
  await stop('dates', ['Custom'], 'Choose the dates');
  await stop('calendar', [/^From:/], 'Choose a date', 'Cancel', 'Cancel');
  await stop('switcher', [/switch site$/], 'Manage sites');
  await stop('sites', ['Manage sites'], 'Current site');
  await stop('site-form', [/^Edit Lakeview/], 'Optional');
  await stop('site-delete', ['Delete site'], 'Due to suppliers', 'Cancel', 'Back', 'Back');

  await app.tap('Attendance');
  const worker = await firstWorker(app);
  await stop('attendance', [`Present, ${worker}`], '1 present');
  await stop(
    'overtime',
    [`Overtime for ${worker}: add OT`, 'Half an hour more'],
    'Wage for the day',
    'Save',
  );
  await stop('attendance-past', ['Previous week'], 'Not today’s sheet', 'Today');
  await stop('assign', ['Add workers to this site'], 'Or assign', 'Back');
  await stop('payday', ['Payday'], 'Cash needed');
  await stop('payday-change', [/^Change payment/], 'is payable', 'Cancel');
  await stop('muster', ['Muster and wage sheet'], 'Days worked', 'Back', 'Back');
  await stop('row-menu', [starting(worker)], 'Clear mark');
  await stop('passbook', ['Open passbook'], 'Payments');
  await stop('day', [/, Present/], 'Mark all present', 'Back');
  await stop('kharchi', ['Give kharchi'], 'Balance now', 'Back');
  await stop('settlement', ['Settle wages'], 'Earned in this period', 'Back');
  await stop('move-advance', ['Bring advance here'], 'No cash changes hands', 'Back');
  await stop('worker-form', ['Edit worker'], 'Works at', 'Back');
  await stop('rates', ['More actions', 'Rates'], 'From the start', 'Back');
  await stop(
    'wage-statement',
    ['More actions', 'Wage statement'],
    'Closing balance',
    'Back',
    'Back',
  );

  await stop('deliveries', ['Materials'], /Challan \d+/);
  await stop('delivery-edit', [/· photo$/], 'Received less');
  await stop('photo', ['View challan photo'], 'Challan photo', 'Back');
  await stop('received-less', [/^Received less/], 'On the challan', 'Back', 'Back');
  await stop('delivery-new', ['Add delivery'], 'New delivery');
  await stop('choose-material', [/^Material:/], 'Choose a material');
  await stop('new-material', ['New material'], 'Material name', 'Cancel', 'Cancel', 'Back');
  await stop('stock', ['Stock'], 'on hand');
  await stop('use', ['Use Cement'], 'On hand', 'Back');
  await app.tap('Count Cement');
  await app.type('Counted', '3');
  await stop('count', [], 'Worth', 'Back', 'Discard');
  await stop('register', ['Register Cement'], /bags left$/);
  await stop('use-and-loss', ['Use and loss'], 'Use by purpose');
  await stop('low-level', ['Set a low-stock level'], 'Low-stock level', 'Cancel');
  await stop('return', ['Return to supplier'], supplier, 'Back');
  await stop('transfer', ['Transfer to a site'], 'On hand', 'Back', 'Back', 'Deliveries');

  await stop('suppliers', ['Suppliers'], 'Total to pay');
  await stop('supplier-form', ['Add supplier'], 'I owe this', 'Back');
  await stop('khata', [starting(supplier)], 'Debit (paid)');
  await stop('statement-menu', ['Statement'], 'Share PDF', 'Cancel');
  await stop('bill', ['Add bill'], 'Already billed', 'Back');
  await stop('payment', ['Add payment'], 'Full balance', 'Back');
  await stop('all-sites', ['All sites'], 'Total for all sites', 'Back', 'Back');

  await stop('more', ['More'], 'This site');
  await stop('workers', ['Workers'], 'a day', 'Back');
  await stop('expenses', ['Expenses'], 'Total expenses');
  await stop('expense-form', ['Add expense'], 'Transport', 'Back', 'Back');
  await stop('materials', ['Materials and units'], 'Gravel');
  await stop('material-form', [/^Cement/], 'Fixed, because', 'Back', 'Back');
  await stop('settings', ['Settings'], 'App lock');
  await stop('currency', [/^Currency symbol/], 'not converted', 'Cancel', 'Back');
  await stop('backup', ['Backup'], 'Last local backup');
  await stop('restore', ['Restore…'], 'No backups here', 'Back', 'Back');
}

export async function tourEmptyBooks(app, visit) {
  const stops = [
    ['first-run', [], 'Create your first site'],
    ['restore-empty', ['Restore…'], 'No backups here'],
    [
      'site-errors',
      ['Back', 'Create your first site', 'Save'],
      'Enter a name',
      { 'Site name': 'Tower B' },
    ],
    ['sites-one', ['Save'], 'No budget set'],
    ['dashboard-empty', [/^Tower B/], 'No records yet'],
    ['attendance-empty', ['Attendance'], 'Add or assign workers'],
    ['worker-errors', ['Add or assign workers', 'Save'], 'Enter an amount'],
    ['payday-empty', ['Back', 'Payday'], 'No wages are left'],
    ['muster-empty', ['Print the wage sheet'], 'Nobody was marked'],
    ['deliveries-empty', ['Back', 'Back', 'Materials'], 'No deliveries yet'],
    ['stock-empty', ['Stock'], 'Nothing is in stock'],
    ['suppliers-empty', ['Suppliers'], 'No suppliers yet'],
    ['supplier-new', ['Add supplier'], 'I owe this', { 'Supplier name': 'Kaveri Traders' }],
    ['khata-empty', ['Save', /^Kaveri/], 'No entries at this site'],
    ['workers-empty', ['Back', 'More', 'Workers'], 'No workers yet'],
    ['expenses-empty', ['Back', 'Expenses'], 'No expenses yet'],
  ];
  for (const [name, wayIn, words, typed = {}] of stops) {
    await app.taps(...wayIn);
    await app.see(words);
    await visit(name);
    await app.fill(typed);
  }

  await app.taps('Back', 'Settings', 'App lock');
  await app.page.getByRole('switch', { checked: true }).waitFor();
  const restarts = [
    ['locked', { unlock: 'failed' }, 'could not confirm'],
    ['unopened', { unlock: 'passed', database: 'failsToOpen' }, 'could not be opened'],
    ['newer', { database: 'newer' }, 'saved by a newer Sahul'],
  ];
  for (const [name, standIns, words] of restarts) {
    for (const setting of Object.entries(standIns)) await app.standIn(...setting);
    await app.page.reload();
    await app.see(words);
    await visit(name);
  }
}
