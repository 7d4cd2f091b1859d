export async function full(stop, app) {
  await app.tap('Materials');
  await stop('stock', ['Stock'], 'on hand');
  await stop('use', ['Use Cement'], 'On hand', 'Back');
  await app.tap('Count Cement');
  await app.type('Counted', '3');
  await stop('count', [], 'Worth', 'Back', 'Discard');
  await stop('register', ['Register Cement'], /bags left$/);
  await stop('use-and-loss', ['Use and loss'], 'Use by purpose');
  await stop('low-level', ['Set a low-stock level'], 'Low-stock level', 'Cancel');
  await stop('return', ['Return to supplier'], 'Kaveri Traders', 'Back');
  await stop('transfer', ['Transfer to a site'], 'On hand', 'Back', 'Back', 'Deliveries');
}

export async function empty(stop) {
  await stop('stock-empty', ['Materials', 'Stock'], 'Nothing is in stock', 'Deliveries');
}
