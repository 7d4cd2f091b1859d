import assert from 'node:assert/strict';
import { fillDelivery, firstSite, flow, tapCounter } from '../support/flows.js';

/** How tall the form of one line is in the first release, at 360 dp. */
const FIRST_FORM_HEIGHT = 791;
const UNIT_PICKER_TAPS = 2;

const formHeight = (app) =>
  app.input('Quantity').evaluate((input) => {
    let page = input;
    while (getComputedStyle(page).overflowY !== 'auto') page = page.parentElement;
    return page.scrollHeight;
  });

flow('a steel challan of four lines takes 14 taps, and a repeat of one material 4', async (app) => {
  await firstSite(app);
  await fillDelivery(app, 'Deccan Steel');
  await app.taps('Back', 'Discard');

  const long = tapCounter(app);
  const addItem = async (material) => {
    await long.taps('Add another item', material);
    await app.holds('Quantity', '');
  };
  await long.taps('Add delivery', /^Material:/, 'Steel', /^Supplier:/, 'Deccan Steel');
  await app.fill({ Quantity: '620', Rate: '58' });
  await addItem('Steel');
  await app.choose('Unit', 'Quintal');
  await app.fill({ Quantity: '9', Rate: '5,700', GST: '18' });
  await addItem('Steel');
  await app.fill({ Quantity: '240', Rate: '59.50' });
  await addItem('Cement');
  await app.fill({ Quantity: '5', Rate: '300', GST: '28', 'Freight and loading': '1,500' });
  await app.holds('Total as billed', '1,23,237.20');
  await app.type('Total as billed', '1,23,237');
  await app.see('Round-off');
  await long.taps('Save');
  await app.control(/^Steel, Cement \(4 items\) ₹1,23,237/).waitFor();
  assert.ok(long.count + UNIT_PICKER_TAPS <= 14, `${long.count} taps`);

  const repeat = tapCounter(app);
  await repeat.taps('Add delivery', /^Material:/, 'Cement');
  await app.holds('GST', '28');
  await app.type('Quantity', '10');
  assert.ok((await formHeight(app)) <= FIRST_FORM_HEIGHT, `${await formHeight(app)} dp`);
  await app.type('Rate', '360');
  await app.see('20% above their last rate: ₹300 for one bag');
  await repeat.taps('Save');
  assert.equal(repeat.count, 4);
  await app.tap('Suppliers');
  await app.figures({ 'Total to pay': '₹1,27,845' });
});

flow('a refusal opens its own line, and a typed total is asked about', async (app) => {
  await firstSite(app);
  await fillDelivery(app);
  await app.type('Quantity', '1,00');
  await app.taps('Add another item', 'Sand');
  await app.holds('Quantity', '');
  await app.fill({ Quantity: '100', Rate: '50' });
  await app.tap('Save');
  await app.holds('Quantity', '1,00');
  await app.see('A comma is out of place');
  await app.fill({ Quantity: '100', 'Total as billed': '42,900' });
  await app.type('Quantity', '50');
  await app.tap('Save');
  await app.see('Is the total still right?');
  await app.taps('Use ₹24,000', /^Cement, Sand \(2 items\) ₹24,000/, /^1\. Cement/);
  await app.taps('Move or remove item 1', 'Remove item', 'Save');
  await app.control(/^Sand, 100 cft ₹5,000/).waitFor();
});

flow('goods come with no rate, for cash and from the client', async (app) => {
  await firstSite(app);
  await fillDelivery(app);
  await app.type('Rate', '');
  await app.see('Rate pending');
  await app.tap('Save');
  for (const source of ['Supplier S', 'Supplied by the client', 'Bought for cash']) {
    await app.taps('Add delivery', /^Material:/, 'Cement', /^Supplier:/, source);
    await app.type('Quantity', '10');
    await app.tap('Save');
  }
  await app.see('A cash purchase needs a rate or an amount');
  await app.type('Total', '3,500');
  await app.tap('GST, freight');
  await app.type('Freight and loading', '200');
  await app.taps('Save', 'Fill in rates for 2 challans');
  await app.see('110 bags');
  await app.type('Rate of Cement', '400');
  await app.see(/^Comes to₹44,000$/);
  await app.tap('Save');
  await app.gone('Rate pending');
  await app.tap('Dashboard');
  await app.see('₹47,700');
});

flow('a truck converts, its terms come back, and a repeated challan is noticed', async (app) => {
  await firstSite(app);
  await fillDelivery(app);
  await app.taps(/^Material:/, 'Sand');
  await app.choose('Unit', 'Truck');
  await app.fill({
    Quantity: '2',
    'cft in one truck?': '300',
    Rate: '16,500',
    Total: '32,000',
    'Challan number': '77',
  });
  await app.see('600 cft', 'Work it out again: ₹33,000');
  await app.taps('Save', 'Add delivery', /^Material:/, 'Sand');
  await app.holds('Rate', '16,500');
  await app.choose('Unit', 'cft');
  await app.holds('Rate', '');
  await app.choose('Unit', 'Truck');
  await app.holds('cft in one truck?', '300');
  await app.fill({ Quantity: '1', 'Challan number': '77', 'Paid now': '500' });
  await app.tap('Save');
  await app.see('Same challan again?');
  await app.taps(
    'Save anyway',
    /^Sand, 1 truck ₹16,500/,
    'Delete delivery',
    'Delete',
    'Keep the payment',
    'Suppliers',
  );
  await app.figures({ 'Total to pay': '₹31,500' });
});
