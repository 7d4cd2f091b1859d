export async function full(stop, app) {
  await app.tap('Materials');
  await stop('stock', ['Stock'], 'on hand');
  await stop('use', ['Use Cement'], 'On hand', 'Back');
  await stop('material-report', [/^Material report/], 'Cement, in bags', 'Back');
  await app.tap('Count everything');
  await app.fill({ 'Cement counted': '3', 'Steel counted': '90,000' });
  await stop('count-everything', [], /bags? short$/, 'Back', 'Discard');
  await stop('register', [/^Cement \d/], /bags left$/);
  await app.tap('Count Cement');
  await app.type('Counted', '3');
  await stop('count', [], /short · ₹/, 'Back', 'Discard');
  await stop('use-and-loss', ['Use and loss'], 'Percentages are of');
  await stop('low-level', ['Set a low-stock level'], 'Low-stock level', 'Cancel');
  await stop('return', ['Return stock'], 'Kaveri Traders', 'Back');
  await stop('transfer', ['Transfer to a site'], 'On hand', 'Back', 'Back', 'Deliveries');
}

export async function empty(stop, app) {
  await stop('stock-empty', ['Materials', 'Stock'], 'Nothing is in stock');
  await app.tap('Count stock already on site');
  await app.type('Cement counted', '20');
  await stop('opening-stock', [], 'For one bag', 'Back', 'Discard', 'Deliveries');
}
