import assert from 'node:assert/strict';
import { addCrew, fillDelivery, flow } from '../support/flows.js';

/** Runs in the page: notes each word of the wider books that is drawn, but for the controls that ask for them. */
function watchForTheRest() {
  window.met = new Set();
  new MutationObserver(() => {
    const shown = document.body.innerText.replace(/GST, freight|Recover in instalments/g, '');
    for (const word of shown.match(/\b(gang|peshgi|instalment|GST|head|norm)s?\b/gi) ?? [])
      window.met.add(word);
  }).observe(document.body, { subtree: true, childList: true });
}

flow('named workers and one supplier get through a week without meeting the rest', async (app) => {
  await app.tap('Create your first site');
  await app.page.evaluate(watchForTheRest);
  await app.type('Site name', 'Sharma house');
  await app.tap('Save');
  await app.see('Current site');
  assert.equal(await app.control('Back').count(), 0, 'Nothing lies beneath the first screen');
  await app.tap(/^Sharma house/);

  await addCrew(app, ['Salim', 'Mistri', '900'], ['Raju', 'Helper', '500']);
  await app.taps(/^Fri /, 'Mark all present');
  await app.see('13 Mar 2026 is before Sharma house began');
  await app.tap('Mark present');
  await app.see('Wages ₹1,400');
  await app.taps(/^Thu /, 'Half day, Raju', /^Salim/, 'Give kharchi');
  await app.type('Amount', '300');
  await app.taps('Save', 'Today', 'Mark all present');
  await app.see('2 marked present');
  await app.taps('Payday', 'Pay ₹2,750 to 2 workers', 'Pay');
  await app.see('Wages paid');
  await app.tap('Back');

  await fillDelivery(app);
  await app.taps('Save', 'Stock', 'Use Cement');
  await app.type('Quantity', '12');
  await app.taps('Save', 'Suppliers', /^Supplier S/, 'Add payment');
  await app.type('Amount', '20,000');
  await app.tap('Save');
  await app.control(/^Payment/).waitFor();
  await app.taps('Back', 'More', 'Expenses', 'Add expense', 'Transport');
  await app.type('Amount', '350');
  await app.tap('Save');
  await app.figures({ 'Total expenses': '₹350' });
  await app.taps('Back', 'Dashboard');
  await app.figures({ 'Total spend': '₹41,400' });
  assert.deepEqual(await app.page.evaluate(() => [...window.met]), []);
});
