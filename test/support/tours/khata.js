import { starting } from './names.js';

export async function full(stop) {
  await stop('suppliers', ['Suppliers'], 'Total to pay');
  await stop('supplier-form', ['Add supplier'], 'I owe this', 'Back');
  await stop('khata', [starting('Kaveri Traders')], 'Debit (paid)');
  await stop('statement-menu', ['Statement'], 'Share PDF', 'Cancel');
  await stop('bill', ['Add bill'], 'Already billed', 'Back');
  await stop('payment', ['Add payment'], 'Full balance', 'Back');
  await stop('all-sites', ['All sites'], 'Total for all sites', 'Back', 'Back');
}

export async function empty(stop, app) {
  await stop('suppliers-empty', ['Suppliers'], 'No suppliers yet');
  await stop('supplier-new', ['Add supplier'], 'I owe this');
  await app.type('Supplier name', 'Kaveri Traders');
  await stop('khata-empty', ['Save', /^Kaveri/], 'No entries at this site', 'Back');
}
