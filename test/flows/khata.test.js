import assert from 'node:assert/strict';
import { anotherSite, fillDelivery, firstSite, flow } from '../support/flows.js';

const row = (app, words) => app.control(words).waitFor();

async function openNewKhata(app, name, fill) {
  await app.taps('Suppliers', 'Add supplier');
  await app.type('Supplier name', name);
  await fill?.();
  await app.taps('Save', new RegExp(`^${name}`));
}

async function addBill(app, amount, day) {
  await app.tap('Add bill');
  await app.type('Amount', amount);
  await app.pickDate(/^Date:/, day);
  await app.tap('Save');
}

flow(
  'a payment lowers the balance, the statement agrees, and a discount closes the account',
  async (app) => {
    await firstSite(app);
    await fillDelivery(app, 'M/s Rao & Sons');
    await app.taps('Save', 'Suppliers', 'Add supplier');
    await app.type('Supplier name', 'm/s rao  & sons');
    await app.tap('Use that supplier');
    await app.see('Edit supplier');
    await app.taps('Save', /^M\/s Rao/);
    await app.control(/^Bill ₹38,000/).waitFor();
    await app.tap('Add payment');
    await app.type('Amount', '15,000');
    await app.see('₹23,000 due');
    await app.tap('Save');
    await app.control(/^Payment ₹15,000.*₹23,000 due/).waitFor();

    await app.tap('Statement');
    const { name, buffer } = await app.receive('Share PDF');
    assert.equal(name, 'Khata 2026-03-14 M-s Rao & Sons.pdf.html');
    assert.match(String(buffer), /Closing balance<\/small><b>₹23,000 due/);

    await app.taps('Add payment', 'Full balance: ₹23,000');
    await app.see('Nothing due');
    await app.type('Amount', '22,500');
    await app.taps(
      'Leave the other ₹500 as a discount',
      'Save',
      /^Discount ₹500.*Nothing due/,
      'Delete discount',
      'Delete',
    );
    await app.see('Unpaid for 0–30 days', '₹500 due');
  },
);

flow(
  'settling last month forgives only its rest, which shrinks with the bill and never grows',
  async (app) => {
    await firstSite(app);
    await openNewKhata(app, 'Kaveri Traders');
    await addBill(app, '50,400', '2026-02-15');
    await app.see('Before the site began?');
    await app.tap('Save anyway');
    await addBill(app, '20,000', '2026-03-14');

    await app.taps('Last month', 'Add payment', 'Unpaid up to 28 Feb: ₹50,400');
    await row(app, 'Settles bills up to: 28 Feb 2026');
    await app.type('Amount', '50,000');
    await app.taps('Leave the other ₹400 as a discount', 'Save');
    await app.see('Saved on 14 Mar 2026, after the dates shown.');
    await app.tap('All time');
    await row(app, /^Discount ₹400.*₹20,000 due/);

    await app.tap(/^Payment ₹50,000/);
    await app.type('Amount', '49,900');
    await app.tap('Save');
    await row(app, /^Discount ₹400.*₹20,100 due/);
    await app.taps(/^Payment ₹49,900/, 'Leave the other ₹500 as a discount', 'Save');
    await row(app, /^Discount ₹500.*₹20,000 due/);

    await app.tap(/^Bill ₹50,400/);
    await app.type('Amount', '50,100');
    await app.taps('Save', 'Lower it to ₹200');
    await row(app, /^Discount ₹200.*₹20,000 due/);
    await app.taps('Back', 'Dashboard');
    await app.figures({ 'Material cost': '₹0', 'Total spend': '₹69,900' });
  },
);

flow(
  'paying on delivery leaves old dues old, and follows a corrected supplier with its rest',
  async (app) => {
    await firstSite(app);
    await fillDelivery(app);
    await app.type('Paid now', '37,500');
    await app.tap('Save');
    await openNewKhata(app, 'Supplier S', async () => {
      await app.type('Opening balance', '10,000');
      await app.pickDate(/^Standing since:/, '2025-12-01');
      await app.tap('Use that supplier');
      await app.see('Edit supplier');
    });
    await app.see('₹10,500 due', /^Unpaid for 0–30 days₹500$/, /^Unpaid for over 90 days₹10,000$/);
    await app.taps(/^Payment ₹37,500/, 'Leave the other ₹500 as a discount', 'Save');
    await row(app, /^Discount ₹500/);

    await app.tap('Add bill');
    await app.see('Is the bill for these challans?');
    await app.taps(/^14 Mar 2026 ₹38,000/, /^Supplier:/, 'New supplier');
    await app.type('Supplier name', 'Lake Road Cement');
    await app.tap('Save');
    await row(app, 'Supplier: Lake Road Cement');
    await app.taps('Save', 'Yes, add nothing');
    await app.see('No entries at this site');
    await app.taps('Back', /^Lake Road Cement Nothing due/);
    await row(app, /^Discount ₹500/);
  },
);

flow('one amount is split across sites, and the tallied total is guarded', async (app) => {
  await firstSite(app);
  await fillDelivery(app);
  await app.tap('Save');
  await anotherSite(app, 'Tower C');
  await app.taps('Suppliers', /^Supplier S Nothing due/, 'More actions', /^Edit supplier/);
  await app.type('Opening balance', '2,000');
  await app.taps('Save', 'All sites');
  await app.see('₹40,000 due');
  await app.tap('Pay across sites');
  await app.type('Amount', '10,000');
  await app.holds('Share of Tower B', '8,000');
  await app.type('Share of Tower C', '1,500');
  await app.holds('Share of Tower B', '8,500');
  await app.taps('Pay ₹10,000', 'Mark as tallied');
  await app.holds('Agreed balance', '30,000');

  await app.taps('Save', /^Payment ₹8,500.*shared with Tower C/, 'Delete payment', 'Delete');
  await app.see('together with ₹1,500 at Tower C');
  await app.taps('Delete the whole payment', 'Change it');
  await app.see('The khata shows ₹10,000 more owed than was agreed');
  await app.taps('Open tally', 'Agree to the khata’s balance', 'Save');
  await row(app, /^Tallied up to 14 Mar 2026 Agreed: ₹40,000 due$/);
});

flow('a gang’s piece work is billed by the foot, against its agreed amount', async (app) => {
  await firstSite(app);
  await openNewKhata(app, 'Shuttering gang', async () => {
    await app.taps('More details', 'A gang or tradesman');
    await app.type('Agreed amount', '1,20,000');
  });
  await app.tap('Add bill');
  await app.fill({ Quantity: '1,450', Rate: '32,50' });
  await app.tap('Save');
  await app.see('A comma is out of place');
  await app.type('Rate', '32.50');
  await app.holds('Amount', '47,125');
  await app.tap('More details');
  await app.type('Paid now', '20,000');
  await app.give('Gallery', 'assets/icon.png');
  await row(app, 'View photo 1');
  await app.tap('Save');
  await app.see('1,450 sq ft at ₹32.50 · Photo', '₹27,125 due', /^Left to pay₹1,00,000$/);
  await app.taps('Back', 'Dashboard');
  await app.figures({ 'Workforce cost': '₹47,125' });
});

flow(
  'a long khata loads its older pages as it is scrolled',
  async (app) => {
    await app.taps('Suppliers', /^Kaveri Traders/);
    await app.text('Debit (paid)').hover();
    for (let turn = 0; turn < 300 && !(await app.text(/Oct 2025/).count()); turn += 1) {
      await app.page.mouse.wheel(0, 400);
      await app.page.waitForTimeout(50);
    }
    await app.see(/Oct 2025/);
  },
  { query: '?sample=usual&photos=0' },
);
