import { starting } from './names.js';

export async function full(stop, app) {
  await stop('suppliers', ['Suppliers'], 'Total to pay');
  await stop('supplier-form', ['Add supplier'], 'Opening balance', 'Back');
  await stop('khata', [starting('Kaveri Traders')], 'Latest first');
  await stop('khata-menu', ['More actions'], 'Add refund', 'Cancel');
  await stop('statement-menu', ['Statement'], 'Share PDF', 'Cancel');
  await stop('open-challans', ['Add bill'], 'Unpaid on them');
  await stop('bill', ['No, another bill'], 'Balance after');
  await stop('bill-details', ['More details'], 'Quantity', 'Back');
  await app.taps('Last month', 'Add payment');
  await app.type('Amount', '500');
  await stop('payment', [], 'Settles bills up to', 'Back', 'Discard');
  await stop('all-sites', ['All sites', 'Quantities'], /^[\d,]+ bags$/);
  await stop('tally', ['Mark as tallied'], 'A tally changes no figure', 'Back');
  await app.tap('Pay across sites');
  await app.type('Amount', '90,000');
  await stop('pay-across-sites', [], 'The oldest bills', 'Back', 'Discard', 'Back', 'Back');
  await app.type('Search suppliers', 'Mohan');
  await stop('gang', [starting('Mohan')], 'Agreed for the job');
  await stop('gang-bill', ['Add bill'], 'Quantity', 'Back', 'Back');
}

export async function empty(stop, app) {
  await stop('suppliers-empty', ['Suppliers'], 'No suppliers yet');
  await stop('supplier-new', ['Add supplier'], 'Opening balance');
  await app.type('Supplier name', 'Kaveri Traders');
  await stop('khata-empty', ['Save', /^Kaveri/], 'No entries at this site');
  await stop('first-payment', ['Add payment'], 'Balance after', 'Back', 'Back');
}
