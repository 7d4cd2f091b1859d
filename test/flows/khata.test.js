import assert from 'node:assert/strict';
import { anotherSite, fillDelivery, firstSite, flow } from '../support/flows.js';

flow(
  'a payment lowers the balance, the statement agrees, and a discount closes the account',
  async (app) => {
    await firstSite(app);
    await fillDelivery(app, 'M/s Rao & Sons');
    await app.taps('Save', 'Suppliers', 'Add supplier');
    await app.type('Supplier name', 'm/s rao  & sons');
    await app.taps('Use that supplier', 'Discard', 'Add payment');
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

flow('an opening balance stays at its site, and one payment is split across sites', async (app) => {
  await firstSite(app);
  await fillDelivery(app);
  await app.tap('Save');
  await anotherSite(app, 'Tower C');
  await app.taps('Suppliers', /^Supplier S Nothing due/, 'More actions', 'Edit supplier');
  await app.type('Opening balance', '2,000');
  await app.taps('Save', 'All sites');
  await app.figures({ 'Total for all sites': '₹40,000 due' });
  await app.tap('Fill in every full balance');
  await app.type('Pay for Tower B', '8,000');
  await app.tap('Pay ₹10,000');
  await app.control(/^Payment ₹2,000.*Nothing due/).waitFor();
  await app.tap('All sites');
  await app.figures({ 'Total for all sites': '₹30,000 due' });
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
